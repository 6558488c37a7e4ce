import type {Colour} from '@/constant/theme';

import {classes} from './classes';
import Control from './Control';
import Icon from './Icon';

export default function IconButton({
  label,
  icon,
  tone,
  disabled,
  className,
  onPress,
}: {
  label: string;
  icon: string;
  tone?: Colour;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}) {
  return (
    <Control
      role="button"
      label={label}
      disabled={disabled}
      onPress={onPress}
      className={classes('items-center rounded-full', className)}>
      <Icon path={icon} tone={tone} />
    </Control>
  );
}
