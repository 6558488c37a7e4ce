import type {Edition} from '@navmap/core';

import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';
import {EDITIONS} from '@/constant/editions';

export default function EditionButton({
  edition,
  onPress,
}: {
  edition: Edition;
  onPress: () => void;
}) {
  const {name, icon} = EDITIONS[edition];
  return (
    <Control
      role="button"
      label={name}
      onPress={onPress}
      className="min-h-20 flex-row items-center gap-4 rounded-xl bg-action px-5 py-3">
      <Icon path={icon} size={40} tone="white" />
      <Words variant="title" tone="white" className="flex-1">
        {name}
      </Words>
    </Control>
  );
}
