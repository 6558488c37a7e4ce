import type {Ref} from 'react';
import {Text, type TextProps} from 'react-native';

import {type Colour, textTones, type TextVariant} from '@/constant/theme';
import {LookContext} from '@/hooks/lookContext';
import {useProvided} from '@/utils/useProvided';

/** All text goes through here, so that it follows the text size setting. */
export default function Words({
  variant = 'body',
  tone = 'ink',
  style,
  ...rest
}: TextProps & {variant?: TextVariant; tone?: Colour; ref?: Ref<Text>}) {
  const {text} = useProvided(LookContext);
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[text[variant], textTones[tone], style]}
    />
  );
}
