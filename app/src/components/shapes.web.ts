// The browser's own elements. With a screen full of rows, react-native-svg's wrappers slow a layer switch.
export const Path = 'path';
export const Svg = 'svg';
export const Text = 'text';
