import {closestFraction, turnDeg} from '@navmap/core';

import {bearingBetween} from '../../geometry/plane';
import {hypot} from '../../geometry/sightlines';
import type {Span, Spot, Trace} from './Trace';

/** A path that keeps this close to a straight line is straight. */
const WOBBLE_M = 1.5;
/** A corner this soon after the start, or after a lift, is part of setting off. */
export const SETTING_OFF_M = 3;

export const TURNING_BACK_DEG = 135;
/** The path goes back along itself, so its shape does not show which way round. */
export const DOUBLING_BACK_DEG = 170;

export interface Corner {
  index: number;
  /** Between the straight stretches on each side. */
  angleDeg: number;
}

/** Douglas and Peucker's simplification: the spots between two others that shape the path. */
function collect(spots: Spot[], first: number, last: number, kept: number[]) {
  const {x: ax, y: ay} = spots[first];
  const {x: bx, y: by} = spots[last];
  let farthest = -1;
  let farthestM = WOBBLE_M;
  for (let i = first + 1; i < last; i++) {
    const {x, y} = spots[i];
    const fraction = closestFraction(x, y, ax, ay, bx, by);
    const offM = hypot(
      ax + (bx - ax) * fraction - x,
      ay + (by - ay) * fraction - y,
    );
    if (offM > farthestM) {
      farthest = i;
      farthestM = offM;
    }
  }
  if (farthest >= 0) {
    collect(spots, first, farthest, kept);
    kept.push(farthest);
    collect(spots, farthest, last, kept);
  }
}

function addCorners(
  spots: Spot[],
  first: number,
  last: number,
  corners: Corner[],
) {
  const kept = [first];
  collect(spots, first, last, kept);
  kept.push(last);
  let before = bearingBetween(spots[first], spots[kept[1]]);
  for (let i = 1; i < kept.length - 1; i++) {
    const after = bearingBetween(spots[kept[i]], spots[kept[i + 1]]);
    if (spots[kept[i]].atM - spots[first].atM > SETTING_OFF_M) {
      corners.push({index: kept[i], angleDeg: turnDeg(before, after)});
    }
    before = after;
  }
}

/** A lift ends one walk and begins another, since its doors may face any way. */
export function findCorners(
  {spots, lastMapped}: Trace,
  lifts: Span[],
): Corner[] {
  const corners: Corner[] = [];
  let first = 0;
  for (const {from, to} of lifts) {
    addCorners(spots, first, from, corners);
    first = to;
  }
  addCorners(spots, first, lastMapped, corners);
  return corners;
}
