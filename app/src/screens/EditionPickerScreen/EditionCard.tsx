import type {Edition} from '@navmap/core';
import {View} from 'react-native';

import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';
import {EDITIONS} from '@/constant/editions';

export default function EditionCard({
  edition,
  onPress,
}: {
  edition: Edition;
  onPress: () => void;
}) {
  const {name, summary, icon} = EDITIONS[edition];
  return (
    <Control
      role="button"
      label={name}
      hint={summary}
      onPress={onPress}
      className="min-h-28 flex-row items-center gap-4 rounded-xl bg-action p-5">
      <Icon path={icon} size={40} tone="white" />
      <View className="flex-1 gap-1">
        <Words variant="title" tone="white">
          {name}
        </Words>
        <Words variant="small" tone="white">
          {summary}
        </Words>
      </View>
    </Control>
  );
}
