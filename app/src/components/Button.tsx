import {ActivityIndicator} from 'react-native-paper';

import {colour} from '@/constant/theme';

import {classes} from './classes';
import Control from './Control';
import Icon from './Icon';
import Words from './Words';

const LOOKS = {
  primary: {surface: 'bg-action', tone: 'white'},
  secondary: {surface: 'bg-tint', tone: 'deep'},
  plain: {surface: 'border border-hairline bg-white', tone: 'ink'},
  danger: {surface: 'bg-bad-tint', tone: 'bad'},
} as const;

export default function Button({
  title,
  label = title,
  icon,
  look = 'primary',
  busy = false,
  disabled,
  className,
  onPress,
}: {
  title: string;
  /** Where the title alone is not enough for a screen reader. It starts with the title. */
  label?: string;
  icon?: string;
  look?: keyof typeof LOOKS;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}) {
  const {surface, tone} = LOOKS[look];
  return (
    <Control
      role="button"
      label={label}
      disabled={disabled || busy}
      onPress={onPress}
      className={classes(
        'min-h-14 flex-row items-center gap-2 rounded-xl px-4 py-2',
        surface,
        className,
      )}>
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={colour[tone]} />
      ) : (
        icon && <Icon path={icon} tone={tone} />
      )}
      <Words variant="label" tone={tone} className="shrink text-center">
        {title}
      </Words>
    </Control>
  );
}
