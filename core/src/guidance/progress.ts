import {distanceM, turnDeg, bearingDeg} from '../geometry';
import type {Fix} from '../positioning';
import {bearingOnward, type RouteLine, pointAlong} from './routeLine';

/** Only this stretch of the route, around where the traveller was, is matched. */
const WINDOW_BEHIND_M = 50;
const WINDOW_AHEAD_M = 50;
/** A path may wind this many times the straight distance between two fixes. */
const WINDING_FACTOR = 3;
const BRISK_SPEED_MPS = 1.5;
const TYPICAL_ERROR_M = 4;
/** In the units of a fix's own cost, which is 0.5 at one typical error from the path. */
const LEAP_COST_PER_M = 1;
const BACKWARD_COST_PER_M = 2;

/**
 * Where along the route the traveller is. Every metre of the window keeps the cost of the
 * likeliest walk that ends on it (Viterbi). Walking on is free, so at a hairpin the way back
 * beats walking backwards on the way out, and cannot be reached without passing the bend.
 */
export interface Progress {
  alongM: number;
  /** How far the match has fallen back from the farthest that it got. */
  lostM: number;
  /** From the last fix to the closest point of the window. */
  offsetM: number;
  /** How far the last fix was behind the start of the route. */
  beforeStartM: number;
  /** The match has just changed its mind, by more than the traveller moved. */
  corrected: boolean;
  fix: Fix | null;
  windowFromM: number;
  costs: Float64Array;
}

export function progressAt(alongM: number, fix: Fix | null = null): Progress {
  return {
    alongM,
    lostM: 0,
    offsetM: 0,
    beforeStartM: 0,
    corrected: false,
    fix,
    windowFromM: alongM,
    costs: Float64Array.of(0),
  };
}

/** Turns the cost of having been at each metre into the cost of being there one move later. */
function spread(costs: Float64Array, freeM: number) {
  // Each pass doubles the stretch that the minimum is taken over.
  for (let covered = 0; covered < freeM;) {
    const shift = Math.min(covered + 1, freeM - covered);
    for (let i = costs.length - 1; i >= shift; i--) {
      costs[i] = Math.min(costs[i], costs[i - shift]);
    }
    covered += shift;
  }
  for (let i = 1; i < costs.length; i++) {
    costs[i] = Math.min(costs[i], costs[i - 1] + LEAP_COST_PER_M);
  }
  for (let i = costs.length - 2; i >= 0; i--) {
    costs[i] = Math.min(costs[i], costs[i + 1] + BACKWARD_COST_PER_M);
  }
}

function metresBeforeStart(line: RouteLine, fix: Fix): number {
  const start = pointAlong(line, 0);
  const angle = turnDeg(bearingOnward(line, 0), bearingDeg(start, fix));
  return Math.max(
    0,
    -distanceM(start, fix) * Math.cos((angle * Math.PI) / 180),
  );
}

export function matchFix(
  line: RouteLine,
  before: Progress,
  fix: Fix,
): Progress {
  const {plane, xs, ys} = line;
  const movedM = distanceM(before.fix ?? pointAlong(line, before.alongM), fix);
  const elapsedS = before.fix ? Math.max(0, fix.at - before.fix.at) / 1000 : 0;
  // A stride longer than drift may have gone round a corner.
  const cornerM = Math.max(0, movedM - TYPICAL_ERROR_M) * (Math.SQRT2 - 1);
  const freeM = Math.ceil(
    Math.max(movedM + cornerM, BRISK_SPEED_MPS * elapsedS),
  );
  const fromM = Math.max(
    0,
    Math.floor(before.alongM - WINDOW_BEHIND_M - movedM),
  );
  // What looks like going back may be going on, where the route doubles back.
  const toM = Math.min(
    xs.length - 1,
    before.alongM + 2 * before.lostM + WINDOW_AHEAD_M + WINDING_FACTOR * freeM,
  );

  const costs = new Float64Array(toM - fromM + 1);
  for (let i = 0; i < costs.length; i++) {
    costs[i] = before.costs[fromM + i - before.windowFromM] ?? Infinity;
  }
  spread(costs, Math.min(freeM, costs.length));

  const x = plane.x(fix.lng);
  const y = plane.y(fix.lat);
  const weight = 0.5 / Math.max(TYPICAL_ERROR_M, fix.accuracyM / 2) ** 2;
  let best = 0;
  let closest = Infinity;
  for (let i = 0; i < costs.length; i++) {
    const dx = xs[fromM + i] - x;
    const dy = ys[fromM + i] - y;
    const squared = dx * dx + dy * dy;
    closest = Math.min(closest, squared);
    costs[i] += weight * squared;
    if (costs[i] < costs[best]) {
      best = i;
    }
  }
  const alongM = fromM + best;
  return {
    alongM,
    lostM: Math.min(
      WINDOW_BEHIND_M,
      Math.max(0, before.lostM + before.alongM - alongM),
    ),
    offsetM: Math.sqrt(closest),
    beforeStartM: alongM === 0 ? metresBeforeStart(line, fix) : 0,
    corrected: Math.abs(alongM - before.alongM) > freeM + TYPICAL_ERROR_M,
    fix,
    windowFromM: fromM,
    costs,
  };
}
