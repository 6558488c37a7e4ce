// The browser's own elements. With a map full of markers, react-native-svg's wrappers slow a layer switch.
export const Circle = 'circle';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
export const Text = 'text';
