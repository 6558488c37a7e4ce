import {bearingDeg, distanceM} from '../geometry';
import {floorAlong, type PlacedStep} from './routeLine';
import {type Footprint, type Guidance, isByHand} from './state';

/** A step is at hand from this far before it, and done this far after it. */
export const AT_STEP_M = 4;
export const PAST_STEP_M = 2;
/** Over less than this, the course over the ground is mostly drift. */
const SHORTEST_COURSE_M = 11;
const TURNED_ROUND_M = 5;
const MOST_WANDER_M = 3;

/** Where the traveller is taken to be. On a leg reached by hand, that is its start. */
export function standingAtM(state: Guidance): number {
  const {line, progress, stepIndex} = state;
  const fromM = line.steps[stepIndex - 1].alongM;
  const onThisLeg =
    progress.alongM >= fromM &&
    progress.alongM < line.steps[stepIndex].alongM + PAST_STEP_M;
  return onThisLeg || !isByHand(state) ? progress.alongM : fromM;
}

/** The step that began the stretch now walked, and so knows its way and its side. */
export function currentLeg({line, stepIndex}: Guidance): PlacedStep {
  let index = stepIndex - 1;
  while (line.steps[index].kind === 'start_caution') {
    index--;
  }
  return line.steps[index];
}

/** A beacon's, or else the route's. It changes at a lift only once the ride is over. */
export function believedFloor(state: Guidance): number | null {
  const {line, lift, signal} = state;
  const measured = isByHand(state) ? null : signal.position?.floor;
  if (lift?.ride === 'on') {
    return measured ?? floorAlong(line, line.steps[lift.stepIndex].alongM);
  }
  const leg = currentLeg(state);
  const atM = standingAtM(state);
  const isJustOut = leg.kind === 'lift' && atM <= leg.alongM + AT_STEP_M;
  return measured ?? (isJustOut ? leg.floor : floorAlong(line, atM));
}

/** Where she turned round, or else the first of these. */
function lastTurningPoint(trail: readonly Footprint[]): Footprint {
  const outM = trail.map(footprint => distanceM(trail[0], footprint));
  const farthestM = Math.max(...outM);
  return farthestM - outM[outM.length - 1] >= TURNED_ROUND_M
    ? trail[outM.indexOf(farthestM)]
    : trail[0];
}

/** The way that the traveller has just been moving, for a phone in a pocket. */
export function courseOverGround({trail}: Guidance): number | null {
  const last = trail[trail.length - 1];
  for (let index = trail.length - 2; index >= 0; index--) {
    if (distanceM(trail[index], last) >= SHORTEST_COURSE_M) {
      return bearingDeg(lastTurningPoint(trail.slice(index)), last);
    }
  }
  return null;
}

/** How far the fixes have been lying from the route, before the last few seconds. */
export const wanderM = ({trail}: Guidance) =>
  Math.min(MOST_WANDER_M, trail[0]?.usualM ?? 0);
