import {Text, type TextProps} from 'react-native';

import {
  type Colour,
  colour,
  textStyle,
  type TextVariant,
} from '@/constant/theme';
import {useTextScale} from '@/hooks/useTextScale';

/** All text goes through here, so that it follows the text size setting. */
export default function Words({
  variant = 'body',
  tone = 'ink',
  style,
  ...rest
}: TextProps & {variant?: TextVariant; tone?: Colour}) {
  const scale = useTextScale();
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[textStyle(variant, scale), {color: colour[tone]}, style]}
    />
  );
}
