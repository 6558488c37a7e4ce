import {distanceM, turnDeg, bearingDeg} from '../geometry';
import type {Fix} from '../positioning';
import {
  driftOver,
  farthestDrift,
  type FixError,
  learnError,
  loneVariance,
  UNKNOWN_ERROR,
} from './fixError';
import {ANY_GAIT, changeGaits, GAIT_SPEEDS_MPS} from './gaits';
import {type Guess, medianM, type Tally, tallyFrom} from './guesses';
import {bearingOnward, type RouteLine, pointAlong} from './routeLine';

/** Only this stretch of the route, around where the traveller was, is matched. */
const WINDOW_BEHIND_M = 50;
const WINDOW_AHEAD_M = 50;
/** A path may wind this many times the straight distance between two fixes. */
const WINDING_FACTOR = 3;
const BRISK_SPEED_MPS = 1.5;
const LEAST_CORRECTION_M = 4;
/** That a fix's error has nothing to do with the last one's. */
const JUMP_CHANCE = 2e-3;
/** That she cuts across to a later metre, where the route doubles back. */
const SHORT_CUT_CHANCE_PER_S = 2e-5;

/**
 * Where along the route the traveller is: a hidden Markov filter over her metre and her gait.
 * Drift lasts, so a fix counts by how it moved from the last more than by where it lies. One
 * that drifts inside a corner then neither holds her before the corner nor carries her round it.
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
  guesses: readonly Guess[];
  error: FixError;
}

export function progressAt(alongM: number, fix: Fix | null = null): Progress {
  return {
    alongM,
    lostM: 0,
    offsetM: 0,
    beforeStartM: 0,
    corrected: false,
    fix,
    guesses: [{alongM, byGait: ANY_GAIT}],
    error: UNKNOWN_ERROR,
  };
}

/** A fix against the last one, and against the stretch of the route that it is matched to. */
function measure(line: RouteLine, before: Progress, fix: Fix) {
  const {plane, xs, ys} = line;
  const movedM = distanceM(before.fix ?? pointAlong(line, before.alongM), fix);
  const elapsedS = before.fix ? Math.max(0, fix.at - before.fix.at) / 1000 : 0;
  // The move may have gone round a corner.
  const reachM = Math.ceil(
    Math.max(Math.SQRT2 * movedM, BRISK_SPEED_MPS * elapsedS),
  );
  const fromM = Math.max(
    0,
    Math.floor(before.alongM - WINDOW_BEHIND_M - movedM),
  );
  // What looks like going back may be going on, where the route doubles back.
  const toM = Math.min(
    xs.length - 1,
    before.alongM + 2 * before.lostM + WINDOW_AHEAD_M + WINDING_FACTOR * reachM,
  );
  const x = plane.x(fix.lng);
  const y = plane.y(fix.lat);
  const squaredTo = (metre: number) =>
    (xs[metre] - x) ** 2 + (ys[metre] - y) ** 2;
  let closest = Infinity;
  for (let metre = fromM; metre <= toM; metre++) {
    closest = Math.min(closest, squaredTo(metre));
  }
  const variance = loneVariance(before.error, fix);
  const drift = farthestDrift(before.error, fix);
  // What drift cannot explain is her being off the route, which is held against no metre of it.
  const astray = Math.max(0, closest - drift);
  const farthest = drift + astray;
  return {
    x,
    y,
    elapsedS,
    reachM,
    fromM,
    toM,
    squaredTo,
    closest,
    farthest,
    astray,
    variance,
  };
}

type Measured = ReturnType<typeof measure>;

function between(values: Float64Array, at: number): number {
  const below = Math.floor(at);
  return values[below] + (values[Math.ceil(at)] - values[below]) * (at - below);
}

/** Moves each guess on in each gait, and weighs it by how little the drift has to have changed. */
function addStrides(
  tally: Tally,
  {plane, xs, ys, waitingPlaces}: RouteLine,
  {fix: last, guesses, error}: Progress,
  {x, y, elapsedS, fromM, toM, squaredTo, farthest, variance}: Measured,
) {
  if (!last) {
    return;
  }
  const {kept, added} = driftOver(error, elapsedS);
  for (const {alongM, byGait} of guesses) {
    const trueX = x - kept * (plane.x(last.lng) - xs[alongM]);
    const trueY = y - kept * (plane.y(last.lat) - ys[alongM]);
    const chances = changeGaits(byGait, elapsedS, waitingPlaces.has(alongM));
    chances.forEach((chance, gait) => {
      const strideM = GAIT_SPEEDS_MPS[gait] * elapsedS;
      const atM = Math.max(fromM, Math.min(toM, alongM + strideM));
      const surprise =
        (trueX - between(xs, atM)) ** 2 + (trueY - between(ys, atM)) ** 2;
      const excess = Math.max(0, squaredTo(Math.round(atM)) - farthest);
      const fit = Math.exp(-(surprise / added + excess / variance) / 2) / added;
      tally.add(atM, gait, chance * fit);
    });
  }
}

/** Weighs each metre by this fix alone, and by how far she would have had to leap. */
function addBreaks(
  tally: Tally,
  {alongM}: Progress,
  {elapsedS, reachM, fromM, toM, squaredTo, astray, variance}: Measured,
) {
  for (let metre = fromM; metre <= toM; metre++) {
    const leapM = Math.max(0, alongM - metre, metre - alongM - reachM);
    const fit = Math.exp((astray - squaredTo(metre)) / variance / 2) / variance;
    const shortCut = metre > alongM ? SHORT_CUT_CHANCE_PER_S * elapsedS : 0;
    const weight = fit * (JUMP_CHANCE * Math.exp(-leapM) + shortCut);
    if (tally.matters(weight)) {
      ANY_GAIT.forEach((share, gait) => tally.add(metre, gait, share * weight));
    }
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
  const measured = measure(line, before, fix);
  const tally = tallyFrom(measured.fromM);
  addStrides(tally, line, before, measured);
  addBreaks(tally, before, measured);
  const guesses = tally.guesses();
  const alongM = medianM(guesses);
  const offsetM = Math.sqrt(measured.closest);
  const changeM = before.fix ? offsetM - before.offsetM : 0;
  return {
    alongM,
    lostM: Math.min(
      WINDOW_BEHIND_M,
      Math.max(0, before.lostM + before.alongM - alongM),
    ),
    offsetM,
    beforeStartM: alongM === 0 ? metresBeforeStart(line, fix) : 0,
    corrected:
      Math.abs(alongM - before.alongM) > measured.reachM + LEAST_CORRECTION_M,
    fix,
    guesses,
    error: learnError(before.error, offsetM, changeM, measured.elapsedS),
  };
}
