import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {colour, textStyle} from '@/constant/theme';
import {useTextScale} from '@/hooks/useTextScale';

import {classes} from './classes';

/** A bare field for a bar, with a name and the text size setting. A form uses `FormField`. */
export default function Input({
  className,
  ...rest
}: TextInputProps & {'aria-label': string; ref?: Ref<TextInput>}) {
  const {lineHeight, ...type} = textStyle('body', useTextScale());
  return (
    <TextInput
      {...rest}
      allowFontScaling={false}
      placeholderTextColor={colour.muted}
      className={classes('min-h-12 rounded-lg py-2', className)}
      // On iOS a line height pushes a single line off centre.
      style={[type, {color: colour.ink}, rest.multiline && {lineHeight}]}
    />
  );
}
