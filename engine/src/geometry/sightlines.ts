import {between, closestOn, metresBetween, type XY} from './plane';

// Math.hypot is several times slower, and these run in hot loops.
export const hypot = (dx: number, dy: number) => Math.sqrt(dx * dx + dy * dy);

export const metresToLine = (p: XY, a: XY, b: XY) =>
  metresBetween(p, closestOn(a, b, p));

/** Positive where p lies left of the line from a to b. */
export const sideOf = (p: XY, a: XY, b: XY) =>
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);

/** How far along a to b, from 0 to 1, it meets c to d. Negative where they do not meet. */
export function meetingFraction(a: XY, b: XY, c: XY, d: XY): number {
  const fromSide = sideOf(a, c, d);
  const toSide = sideOf(b, c, d);
  return fromSide === toSide ||
    fromSide * toSide > 0 ||
    sideOf(c, a, b) * sideOf(d, a, b) > 0
    ? -1
    : fromSide / (fromSide - toSide);
}

export function metresBetweenLines(a: XY, b: XY, c: XY, d: XY): number {
  return meetingFraction(a, b, c, d) >= 0
    ? 0
    : Math.min(
        metresToLine(a, c, d),
        metresToLine(b, c, d),
        metresToLine(c, a, b),
        metresToLine(d, a, b),
      );
}

/** Whether a ray due east from p crosses a to b. A point inside an outline crosses an odd number of its sides. */
export const rayCrosses = (p: XY, a: XY, b: XY) =>
  a.y > p.y !== b.y > p.y &&
  p.x < a.x + ((p.y - a.y) / (b.y - a.y)) * (b.x - a.x);

/** From 0 for parallel lines to 90, whichever way each runs. */
export function skewDeg(heading: number, otherHeading: number): number {
  const apart = Math.abs(heading - otherHeading) % 180;
  return Math.min(apart, 180 - apart);
}

/** The point this far to the left of `at`, for someone who heads from a to b. */
export function leftOf(at: XY, a: XY, b: XY, metres: number): XY {
  const scale = metres / (metresBetween(a, b) || 1);
  return {x: at.x - (b.y - a.y) * scale, y: at.y + (b.x - a.x) * scale};
}

/** The point this far from a towards b, and no further than b. */
export const towards = (a: XY, b: XY, metres: number) =>
  between(a, b, Math.min(1, metres / (metresBetween(a, b) || 1)));
