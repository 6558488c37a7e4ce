import {configureFonts, MD3LightTheme} from 'react-native-paper';

import tokens from './tokens.json';

export const colour = tokens.colour;
export type Colour = keyof typeof colour;

export const TARGET_DP = tokens.targetDp;

export type TextVariant = keyof typeof tokens.type;

export function textStyle(variant: TextVariant, scale: number) {
  const {size, line, weight} = tokens.type[variant];
  return {
    fontFamily: tokens.font[weight as keyof typeof tokens.font],
    fontSize: size * scale,
    lineHeight: line * scale,
  };
}

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 8,
  fonts: configureFonts({config: {fontFamily: tokens.font.regular}}),
  colors: {
    ...MD3LightTheme.colors,
    primary: colour.action,
    background: colour.white,
    surface: colour.white,
    surfaceVariant: colour.field,
    onSurface: colour.ink,
    onSurfaceVariant: colour.muted,
    outline: colour.outline,
    outlineVariant: colour.hairline,
    error: colour.bad,
  },
};
