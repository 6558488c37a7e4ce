import type {Layer} from '@navmap/core';
import {memo} from 'react';

import Control from '@/components/Control';
import Words from '@/components/Words';

const BUTTONS = [
  {title: 'All on', on: true},
  {title: 'All off', on: false},
];

/** Both are always there, so that one press reaches either state from any other. */
export default memo(function AllButtons({
  layers,
  onTurn,
}: {
  layers: readonly Layer[];
  onTurn: (layers: readonly Layer[], on: boolean) => void;
}) {
  return BUTTONS.map(({title, on}) => (
    <Control
      key={title}
      role="button"
      label={title}
      onPress={() => onTurn(layers, on)}
      className="items-center rounded-full bg-field px-1">
      <Words variant="tag">{title}</Words>
    </Control>
  ));
});
