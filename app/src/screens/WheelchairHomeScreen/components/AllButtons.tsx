import type {Layer} from '@navmap/core';
import {memo} from 'react';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Words from '@/components/Words';

const BUTTONS = [
  {title: 'All on', on: true, end: 'rounded-l-xl'},
  {title: 'All off', on: false, end: 'rounded-r-xl'},
];

/** Both are always there, so that one press reaches either state from any other. */
export default memo(function AllButtons({
  layers,
  onTurn,
}: {
  layers: readonly Layer[];
  onTurn: (layers: readonly Layer[], on: boolean) => void;
}) {
  return (
    <View className="grow flex-row gap-0.5">
      {BUTTONS.map(({title, on, end}) => (
        <Control
          key={title}
          role="button"
          label={title}
          onPress={() => onTurn(layers, on)}
          className={classes('grow items-center bg-field px-1', end)}>
          <Words variant="tag">{title}</Words>
        </Control>
      ))}
    </View>
  );
});
