import type {Colour} from '@/constant/theme';
import tokens from '@/constant/tokens.json';

/** An SVG path, in dp from the middle of its face unless `place` moves it. */
export interface Shape {
  path: string;
  fill: Colour;
  opacity?: number;
  rim?: {tone: Colour; widthDp: number};
  place?: {x: number; y: number; scale: number};
}

/** What a marker looks like, as plain data, so that SVG and a canvas draw the same picture. */
export interface Face {
  /** Faces of one look have the same shapes. */
  look: string;
  sideDp: number;
  /** Draws it smaller inside the same square. */
  scale?: number;
  shapes: Shape[];
  count?: {value: number; baseline: number; sizeDp: number; tone: Colour};
}

export const COUNT_FONT = tokens.font.bold;

const ICON_SIDE = 24;

export const circle = (radius: number, x = 0, y = 0) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

export function roundedBox(width: number, height: number, radius: number) {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (x: number, y: number) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return `M${-across / 2} ${-height / 2}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
}

/** An icon from `@mdi/js`, centred on `x`, `y`. */
export const glyph = (
  path: string,
  fill: Colour,
  sizeDp: number,
  x = 0,
  y = 0,
): Shape => ({
  path,
  fill,
  place: {x: x - sizeDp / 2, y: y - sizeDp / 2, scale: sizeDp / ICON_SIDE},
});
