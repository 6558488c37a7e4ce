import type {ReactNode, Ref} from 'react';
import {Pressable, type PressableProps, type View} from 'react-native';

import {classes} from './classes';

type RoleAndState =
  | {role: 'button' | 'link'; checked?: never}
  | {role: 'checkbox' | 'radio' | 'switch'; checked: boolean};

/** Everything that can be pressed: it has a role, a name, a state and a 48 dp target. */
export default function Control({
  label,
  hint,
  checked,
  disabled,
  className,
  onPress,
  ...rest
}: RoleAndState &
  Pick<
    PressableProps,
    'style' | 'onLayout' | 'onFocus' | 'onBlur' | 'testID' | 'aria-expanded'
  > & {
    label: string;
    hint?: string;
    disabled?: boolean;
    className?: string;
    onPress: () => void;
    children?: ReactNode;
    ref?: Ref<View>;
  }) {
  return (
    <Pressable
      {...rest}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        'min-h-12 min-w-12 justify-center active:opacity-60',
        disabled && 'opacity-50',
        className,
      )}
    />
  );
}
