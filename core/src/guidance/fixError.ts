import type {Fix} from '../positioning';

const TYPICAL_ERROR_M = 4;
const FINEST_FIX_M = 2.5;
const FARTHEST_DEVIATIONS = 3.5;
const REMEMBERED_S = 180;
/** The route is matched to the metre, so no fix counts as finer than this. */
const LEAST_VARIANCE = 0.25;
/** Taking an error to last longer would trust her pace for too long. */
const LONGEST_DRIFT_S = 20;
/** More than these is a detour or a jump, and says nothing of the receiver. */
const MOST_OFFSET_M = 10;
const MOST_CHANGE_M = 4;

/** How the fixes err, learnt from how they lie across the route. In square metres. */
export interface FixError {
  variance: number;
  /** Of the change from one fix to the next. */
  changeVariance: number;
  learntS: number;
}

export const UNKNOWN_ERROR: FixError = {
  variance: 0,
  changeVariance: 0,
  learntS: 0,
};

export function learnError(
  before: FixError,
  offsetM: number,
  changeM: number,
  elapsedS: number,
): FixError {
  const learntS = Math.min(REMEMBERED_S, before.learntS + elapsedS);
  const weight = elapsedS >= learntS ? 1 : elapsedS / learntS;
  const mean = (old: number, metres: number, mostM: number) =>
    old + weight * (Math.min(metres ** 2, mostM ** 2) - old);
  return {
    variance: mean(before.variance, offsetM, MOST_OFFSET_M),
    changeVariance: mean(before.changeVariance, changeM, MOST_CHANGE_M),
    learntS,
  };
}

/** The share of the last fix's error that the next keeps, and the variance of what it adds. */
export function driftOver(error: FixError, elapsedS: number) {
  const variance = error.variance + LEAST_VARIANCE;
  const lasting = Math.max(0, error.variance - error.changeVariance / 2);
  const kept = Math.min(
    lasting / variance,
    Math.exp(-elapsedS / LONGEST_DRIFT_S),
  );
  return {kept, added: variance * (1 - kept ** 2)};
}

/** Of a fix's whole error, with nothing known of the last one's. */
export const loneVariance = ({variance}: FixError, {accuracyM}: Fix) =>
  Math.max(variance, FINEST_FIX_M ** 2, (accuracyM / 2) ** 2);

/** The square of the farthest that drift carries a fix. A calm spell does not shorten it. */
export const farthestDrift = (error: FixError, fix: Fix) =>
  FARTHEST_DEVIATIONS ** 2 *
  Math.max(TYPICAL_ERROR_M ** 2, loneVariance(error, fix));
