import {distanceM} from '../geometry';
import type {Position} from '../positioning';
import type {Guidance} from './state';
import {AT_STEP_M, wanderM} from './whereabouts';

/** Drift seldom carries someone who waits at a lift this far. */
const OUT_OF_LIFT_M = 12;
const LONGEST_RIDE_MS = 60_000;
/** Where the route ends sooner than that, its end will do after a ride this long. */
const SHORTEST_RIDE_MS = 15_000;
const END_OF_ROUTE_M = 2;

export function leaveLift(state: Guidance, ride: 'presumed' | 'over') {
  const {lift} = state;
  return lift?.ride === 'on'
    ? {...state, lift: {...lift, ride}, stepIndex: lift.stepIndex + 1}
    : state;
}

function isOut(state: Guidance, fix: Position): boolean {
  const {line, lift, progress, now} = state;
  const step = line.steps[lift!.stepIndex];
  const awayM = Math.min(progress.alongM - step.alongM, distanceM(step, fix));
  const isAtDoor =
    awayM > AT_STEP_M + 2 * wanderM(state) &&
    line.lengthM - progress.alongM <= END_OF_ROUTE_M &&
    now - lift!.since >= SHORTEST_RIDE_MS;
  return (
    (step.floor !== null && fix.floor === step.floor) ||
    awayM >= OUT_OF_LIFT_M ||
    isAtDoor
  );
}

/** Notices that a lift is reached, and that its ride is over. */
export function followLift(state: Guidance, fix: Position): Guidance {
  const {line, lift, progress, stepIndex, now} = state;
  if (lift?.ride === 'on') {
    if (isOut(state, fix)) {
      const needsTheWay =
        line.lengthM - progress.alongM > END_OF_ROUTE_M &&
        progress.alongM - line.steps[lift.stepIndex].alongM < OUT_OF_LIFT_M;
      return {...leaveLift(state, 'over'), owed: needsTheWay ? 'setOff' : null};
    }
    // The way on was given with the lift's own instruction.
    return now - lift.since >= LONGEST_RIDE_MS
      ? leaveLift(state, 'presumed')
      : state;
  }
  const reached = line.steps.findIndex(
    (step, index) =>
      step.kind === 'lift' &&
      index >= stepIndex &&
      index !== lift?.stepIndex &&
      step.alongM - progress.alongM <= AT_STEP_M &&
      // Where one floor's path runs under another's, the match can leap the lift.
      (progress.alongM - step.alongM <= AT_STEP_M ||
        distanceM(step, fix) < OUT_OF_LIFT_M),
  );
  if (reached >= 0) {
    return {
      ...state,
      stepIndex: reached,
      lift: {stepIndex: reached, since: now, ride: 'on'},
    };
  }
  return lift?.ride === 'presumed' && isOut(state, fix)
    ? {...state, lift: {...lift, ride: 'over'}}
    : state;
}
