import {cssInterop} from 'nativewind';
import {
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  Platform,
  type PressableProps,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {colour, paperSettings} from '@/constant/theme';
import {ReadingPlaceContext} from '@/hooks/useReadingPlace';

import {classes} from './classes';

const Ripple = cssInterop(TouchableRipple, {className: 'style'});

/** Under a mouse, Paper would replace the control's own colour, and white words would vanish. */
const KEEP_COLOUR = Platform.select({
  web: {backgroundColor: null} as unknown as ViewStyle,
});

const WITHOUT_RIPPLE = 'select-none transition-none active:opacity-60';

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
  style,
  onPress,
  children,
  ref,
  ...rest
}: RoleAndState &
  Pick<
    PressableProps,
    'onLayout' | 'onFocus' | 'onBlur' | 'testID' | 'aria-expanded'
  > & {
    label: string;
    hint?: string;
    disabled?: boolean;
    className?: string;
    style?: ViewProps['style'];
    onPress: () => void;
    children?: ReactNode;
    ref?: Ref<View>;
  }) {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current!, []);
  const place = use(ReadingPlaceContext);
  return (
    <Ripple
      {...rest}
      ref={view}
      borderless
      // Paper would otherwise work these out in each render.
      rippleColor={colour.pressed}
      underlayColor={colour.pressed}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => {
        place?.notePress(view);
        onPress();
      }}
      style={[KEEP_COLOUR, style]}
      className={classes(
        'min-h-12 min-w-12 justify-center',
        !paperSettings.rippleEffectEnabled && WITHOUT_RIPPLE,
        disabled && 'opacity-50',
        className,
      )}>
      <>{children}</>
    </Ripple>
  );
}
