import Flatbush from 'flatbush';

import {
  between,
  bearingBetween,
  boxOf,
  closestOn,
  metresBetween,
  type XY,
} from './plane';

export {between, bearingBetween, closestOn, metresBetween, type XY};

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

const NOWHERE_M = 1e9;

/** Indexes each item by the box around its points. */
export function indexByBox<T>(
  items: readonly T[],
  pointsOf: (item: T, index: number) => readonly XY[],
): Flatbush {
  // Flatbush cannot be empty.
  const boxes = new Flatbush(items.length || 1, 16, Float32Array);
  if (items.length === 0) {
    boxes.add(NOWHERE_M, NOWHERE_M);
  }
  items.forEach((item, index) => {
    boxes.add(...boxOf(pointsOf(item, index)));
  });
  boxes.finish();
  return boxes;
}

export const searchAround = (boxes: Flatbush, a: XY, b: XY, marginM = 0) =>
  boxes.search(
    Math.min(a.x, b.x) - marginM,
    Math.min(a.y, b.y) - marginM,
    Math.max(a.x, b.x) + marginM,
    Math.max(a.y, b.y) + marginM,
  );
