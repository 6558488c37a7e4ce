import {closestFraction} from '@navmap/core';

/** Metres east and north on the city's plane. */
export interface XY {
  x: number;
  y: number;
}

/** West, south, east, north, in metres. */
export type Box = [number, number, number, number];

export const metresBetween = (a: XY, b: XY) =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const between = (a: XY, b: XY, fraction: number): XY => ({
  x: a.x + (b.x - a.x) * fraction,
  y: a.y + (b.y - a.y) * fraction,
});

export const closestOn = (a: XY, b: XY, to: XY) =>
  between(a, b, closestFraction(to.x, to.y, a.x, a.y, b.x, b.y));

export const bearingBetween = (from: XY, to: XY) =>
  ((Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI + 360) % 360;

export function boxOf(points: readonly XY[]): Box {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let at = 0; at < points.length; at++) {
    const {x, y} = points[at];
    west = Math.min(west, x);
    south = Math.min(south, y);
    east = Math.max(east, x);
    north = Math.max(north, y);
  }
  return [west, south, east, north];
}

export const widened = ([west, south, east, north]: Box, byM: number): Box => [
  west - byM,
  south - byM,
  east + byM,
  north + byM,
];

export const boxArea = (box: Box) => (box[2] - box[0]) * (box[3] - box[1]);

export const boxCentre = (box: Box): XY => ({
  x: (box[0] + box[2]) / 2,
  y: (box[1] + box[3]) / 2,
});

export function lengthOf(line: readonly XY[]): number {
  let metres = 0;
  for (let at = 1; at < line.length; at++) {
    metres += metresBetween(line[at - 1], line[at]);
  }
  return metres;
}

export function halfwayAlong(line: readonly XY[]): XY {
  let left = lengthOf(line) / 2;
  for (let at = 1; at < line.length; at++) {
    const metres = metresBetween(line[at - 1], line[at]);
    if (metres > left) {
      return between(line[at - 1], line[at], left / metres);
    }
    left -= metres;
  }
  return line[0];
}

/** Where the rings cross the east-west line at `y`. */
function crossingsAt(rings: readonly XY[][], y: number): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    for (let at = 1; at < ring.length; at++) {
      const a = ring[at - 1];
      const b = ring[at];
      if (a.y > y !== b.y > y) {
        crossings.push(a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x));
      }
    }
  }
  return crossings;
}

export function ringsContain(rings: readonly XY[][], {x, y}: XY) {
  return crossingsAt(rings, y).filter(crossing => crossing > x).length % 2 > 0;
}

/** Unlike a centroid, never in a courtyard or outside an L-shaped building. */
export function pointInside(rings: readonly XY[][], box: Box): XY {
  const centre = boxCentre(box);
  const xs = crossingsAt(rings, centre.y).sort((a, b) => a - b);
  let widest = 0;
  for (let at = 1; at < xs.length; at += 2) {
    if (xs[at] - xs[at - 1] > widest) {
      widest = xs[at] - xs[at - 1];
      centre.x = (xs[at] + xs[at - 1]) / 2;
    }
  }
  return centre;
}

const side = (a: XY, b: XY, p: XY) =>
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);

export const segmentsCross = (a: XY, b: XY, c: XY, d: XY) =>
  side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0;

/** The item with the lowest cost; the first of equals. */
export function lowest<T>(
  items: Iterable<T>,
  cost: (item: T) => number,
): T | undefined {
  let best: T | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const itemCost = cost(item);
    if (itemCost < bestCost) {
      best = item;
      bestCost = itemCost;
    }
  }
  return best;
}
