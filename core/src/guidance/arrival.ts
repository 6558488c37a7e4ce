import type {StepKind} from '../contract';
import {bearingDeg, distanceM, turnDeg} from '../geometry';
import {arrivalWords} from '../phrases/guidance/prompts';
import type {Utterance} from '../speech';
import {bearingUpTo, type Course, pointAlong} from './course';
import {AT_STEP_M, isInLift} from './following';
import {isStillToTell} from './prompts';
import {
  type Guidance,
  GUIDANCE_TOPICS,
  type GuidanceChange,
  quietly,
} from './state';

const NEAR_DOOR_M = 15;
const NEAR_END_M = 20;
const AWAY_AGAIN_M = 30;
const END_OF_ROUTE_M = 1;
/** Drift can hold someone who stands at the door short of the end, so in time the end comes to meet them. */
const END_WAITS_MS = 17_000;
const END_GROWS_MPS = 2.5;
const LONGEST_END_M = 15;
const WAITING_PLACES: StepKind[] = ['crossing', 'lift'];
/** From closer than this, the bearing to the door is all error. */
const SHORTEST_BEARING_M = 2;

/** How much of the course counts as its end. It stops short of a kerb or a lift, where people wait. */
function endOfRouteM({steps, lengthM}: Course, nearForMs: number): number {
  const grownM = (END_GROWS_MPS * (nearForMs - END_WAITS_MS)) / 1000;
  const clearM = steps
    .filter(({kind}) => WAITING_PLACES.includes(kind))
    .map(({alongM}) => lengthM - alongM - AT_STEP_M);
  return Math.max(END_OF_ROUTE_M, Math.min(grownM, LONGEST_END_M, ...clearM));
}

export function noticeArrival(state: Guidance): GuidanceChange {
  const {course, progress, phase, signal, now} = state;
  const {position} = signal;
  if (phase.state !== 'active' || signal.status !== 'good' || !position) {
    return quietly(state);
  }
  const {entrance} = course.route;
  const leftM = course.lengthM - progress.alongM;
  const doorM = distanceM(position, entrance);
  const onAnotherFloor =
    position.floor !== null &&
    entrance.floor !== null &&
    position.floor !== entrance.floor;
  const nearM = state.nearDoorSince === null ? NEAR_END_M : AWAY_AGAIN_M;
  if (leftM > nearM || onAnotherFloor || isInLift(state)) {
    return quietly(
      state.nearDoorSince === null ? state : {...state, nearDoorSince: null},
    );
  }
  const nearDoorSince = state.nearDoorSince ?? now;
  const endM = endOfRouteM(course, now - nearDoorSince);
  // A step just before the door is told first, even if the match has leapt past it.
  const allTold = course.steps.every(
    ({kind}, index) => kind === 'arrive' || !isStillToTell(state, index),
  );
  if (leftM > endM || doorM > NEAR_DOOR_M || !allTold || state.speaking) {
    return quietly({...state, nearDoorSince});
  }

  const from =
    doorM < SHORTEST_BEARING_M
      ? pointAlong(course, course.lengthM - SHORTEST_BEARING_M)
      : position;
  const door = {
    distanceM: doorM,
    angleDeg: turnDeg(
      bearingUpTo(course, progress.alongM),
      bearingDeg(from, entrance),
    ),
  };
  const utterance: Utterance = {
    text: arrivalWords(course.route, door),
    priority: 'turn',
    topic: GUIDANCE_TOPICS.steps,
  };
  return {
    state: {...state, phase: {state: 'arrived', door}, owed: null},
    effects: [{type: 'say', utterance}],
  };
}
