import {bearingDeg, distanceM, turnDeg} from '../geometry';
import {arrivalWords} from '../phrases/guidance';
import type {Utterance} from '../speech';
import {bearingUpTo, pointAlong} from './course';
import {isInLift} from './following';
import {
  type Guidance,
  GUIDANCE_TOPICS,
  type GuidanceChange,
  quietly,
} from './state';

const NEAR_DOOR_M = 14;
const END_OF_ROUTE_M = 2;
/** Drift can hold someone who stands at the door short of the end, so the end comes to meet them. */
const END_GROWS_MPS = 0.4;
/** From closer than this, the bearing to the door is all error. */
const SHORTEST_BEARING_M = 2;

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
  if (leftM > NEAR_DOOR_M || onAnotherFloor || isInLift(state)) {
    return quietly(
      state.nearDoorSince === null ? state : {...state, nearDoorSince: null},
    );
  }
  const nearDoorSince = state.nearDoorSince ?? now;
  const endM = END_OF_ROUTE_M + (END_GROWS_MPS * (now - nearDoorSince)) / 1000;
  // A crossing or stairs just before the door is told first.
  const allTold = state.told.every(
    (told, index) =>
      told !== 'untold' ||
      index < state.stepIndex ||
      course.steps[index].kind === 'arrive',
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
