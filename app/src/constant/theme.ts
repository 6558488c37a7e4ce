import {Platform, StyleSheet} from 'react-native';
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

function styleSheetOf<Name extends string, Style extends object>(
  names: Record<Name, unknown>,
  styleOf: (name: Name) => Style,
) {
  const styles = (Object.keys(names) as Name[]).map(name => [
    name,
    styleOf(name),
  ]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, Style>);
}

/** Made ahead, since the browser would otherwise work out each text's style as it is drawn. */
export const textStyles = (scale: number) =>
  styleSheetOf(tokens.type, variant => textStyle(variant, scale));
export const textTones = styleSheetOf(colour, tone => ({color: colour[tone]}));

/** A phone draws the ripple itself. In a browser it is script and layout, which delay what the press asked for. */
export const paperSettings = {rippleEffectEnabled: Platform.OS !== 'web'};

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
