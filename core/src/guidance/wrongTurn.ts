import {bearingDeg, distanceM} from '../geometry';
import {
  BACK_ON_ROUTE,
  leavingRouteWords,
  wayBackWords,
  WRONG_WAY_WORDS,
} from '../phrases/guidance';
import type {Position} from '../positioning';
import {alerting, type GuidanceChange, quietly} from './events';
import {setOffAgain} from './following';
import {closestOnLine, pointAlong} from './routeLine';
import {type Guidance, isInLift} from './state';
import {courseOverGround, wanderM} from './whereabouts';

const WRONG_WAY_M = 20;
const RIGHT_WAY_AGAIN_M = 6;

/** A wrong turn takes the traveller this far from the route, nearly all of it within the trail, with little progress along it. */
const ASIDE_M = 10.5;
const EDGING_AWAY_M = 5;
const LEAST_STRIDE_M = 0.5;
const ASIDE_BEFORE_M = 1;
const MOST_PROGRESS_PER_M = 0.42;
/** A poorer fix needs more distance before it is believed. */
const ASIDE_PER_ACCURACY = 1.5;
const BESIDE_ROUTE_M = 7;
/** Someone who gets this much farther along is walking beside the route, not away from it. */
const ALONGSIDE_M = 12;

/** Where the route is, from the way that the traveller faces or has been moving. */
export function wayBack(state: Guidance, from: Position): string {
  const {line, heading = null} = state;
  const {alongM, offsetM} = closestOnLine(line, from);
  return wayBackWords(offsetM, {
    bearing: bearingDeg(from, pointAlong(line, alongM)),
    heading,
    course: courseOverGround(state),
  });
}

/** The course over the ground leads away from the route and not along it. A steady offset, as on a wide street, does not. */
function hasMovedAside({progress, trail}: Guidance, asideM: number): boolean {
  const {offsetM, alongM} = progress;
  return (
    offsetM >= asideM &&
    trail.some(then => {
      const movedM = distanceM(then, trail[trail.length - 1]);
      const grownM = Math.min(offsetM - then.offsetM, movedM);
      // The match can leap to a later part of the route, which she is leaving too.
      const onwardM = Math.min(
        alongM - then.alongM,
        Math.sqrt(movedM ** 2 - grownM ** 2),
      );
      return (
        grownM >= asideM - ASIDE_BEFORE_M &&
        onwardM <= MOST_PROGRESS_PER_M * grownM + offsetM - asideM
      );
    })
  );
}

/** It may turn out to be a wrong turn, and then the voice has to be free. */
export const isEdgingAway = (state: Guidance) =>
  hasMovedAside(state, EDGING_AWAY_M);

/** She is still moving off the route, by more than the fixes have been wandering. */
export function isSteppingAway(state: Guidance): boolean {
  const [before, last] = state.trail.slice(-2);
  return (
    last !== undefined &&
    last.offsetM - before.offsetM >= LEAST_STRIDE_M &&
    hasMovedAside(state, ASIDE_BEFORE_M + 2 * wanderM(state))
  );
}

function isHeadingAway(state: Guidance, {accuracyM}: Position): boolean {
  return hasMovedAside(
    state,
    Math.max(ASIDE_M + wanderM(state), ASIDE_PER_ACCURACY * accuracyM),
  );
}

function followAside(state: Guidance): GuidanceChange {
  const {progress, walking} = state;
  const isBack = progress.offsetM <= BESIDE_ROUTE_M;
  const isAlongside =
    progress.alongM - walking.farthestM >= ALONGSIDE_M && !isEdgingAway(state);
  if (!isBack && !isAlongside) {
    return quietly(state);
  }
  const resumed: Guidance = {
    ...state,
    walking: {way: 'on', farthestM: progress.alongM - progress.beforeStartM},
  };
  // A missed turn is not cued again: the traveller comes to it from another side.
  return isBack
    ? alerting({...resumed, owed: 'setOff'}, 'route', BACK_ON_ROUTE)
    : quietly({...resumed, trail: []});
}

/** Tells of a wrong turn, or of walking back, well before a new route is needed. */
export function noticeWrongTurn(
  state: Guidance,
  fix: Position,
): GuidanceChange {
  const {progress, walking} = state;
  const {way, farthestM} = walking;
  if (way === 'aside') {
    return followAside(state);
  }
  if (way === 'on' && isHeadingAway(state, fix)) {
    return alerting(
      {...state, walking: {way: 'aside', farthestM: progress.alongM}},
      'route',
      leavingRouteWords(wayBack(state, fix)),
    );
  }
  const atM = progress.alongM - progress.beforeStartM;
  const lostM = way === 'on' ? farthestM - atM : atM - farthestM;
  if (way === 'back' && lostM >= RIGHT_WAY_AGAIN_M) {
    return quietly(setOffAgain(state));
  }
  if (lostM <= 0 || progress.corrected) {
    return quietly({...state, walking: {way, farthestM: atM}});
  }
  // Drift may have lengthened the farthest that she got, as well as shortened this.
  return way === 'back' ||
    lostM < WRONG_WAY_M + 2 * wanderM(state) ||
    isInLift(state)
    ? quietly(state)
    : alerting(
        {...state, walking: {way: 'back', farthestM: atM}},
        'route',
        WRONG_WAY_WORDS,
      );
}
