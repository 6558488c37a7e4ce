import {mdiRadioboxBlank, mdiRadioboxMarked} from '@mdi/js';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {classes} from './classes';
import Control from './Control';
import Icon from './Icon';
import Words from './Words';

/** One option of a `radiogroup`. */
export default function Choice({
  title,
  label = title,
  checked,
  onPress,
  children,
}: {
  title: string;
  label?: string;
  checked: boolean;
  onPress: () => void;
  children?: ReactNode;
}) {
  return (
    <Control
      role="radio"
      label={label}
      checked={checked}
      onPress={onPress}
      className={classes(
        'min-h-14 flex-row items-center gap-3 rounded-xl border px-4 py-3',
        checked ? 'border-brand bg-tint' : 'border-hairline',
      )}>
      <Icon
        path={checked ? mdiRadioboxMarked : mdiRadioboxBlank}
        tone={checked ? 'action' : 'outline'}
      />
      <View className="flex-1 gap-1">
        <Words variant="label">{title}</Words>
        {children}
      </View>
    </Control>
  );
}
