import {bearingDeg, distanceM, turnDeg} from '../geometry';
import {arrivalSentences} from '../phrases/guidance';
import {causing, type GuidanceChange, quietly} from './events';
import {isStillToTell} from './prompts';
import {bearingUpTo, pointAlong} from './routeLine';
import {type Guidance, isInLift} from './state';
import {AT_STEP_M, wanderM} from './whereabouts';

const NEAR_DOOR_M = 15;
const NEAR_END_M = 20;
const AWAY_AGAIN_M = 2;
const END_OF_ROUTE_M = 1;
/** Drift can hold someone who stands at the door short of the end, so in time the end comes to meet them. */
const END_WAITS_MS = 9000;
const END_WAITS_MS_PER_M = 500;
const END_GROWS_MPS = 3;
const LONGEST_END_M = 15;

/** The last stretch. It begins clear of where people wait, so that waiting is not taken for walking it. */
const homeStretchM = (state: Guidance) =>
  Math.max(
    END_OF_ROUTE_M,
    Math.min(
      NEAR_END_M,
      state.line.lengthM -
        state.line.lastWaitM -
        AT_STEP_M -
        wanderM(state) / 2,
    ),
  );

/** How much of the route counts as its end, after this long on the last stretch. */
function endOfRouteM(stretchM: number, nearForMs: number): number {
  const overdueS =
    (nearForMs - END_WAITS_MS - END_WAITS_MS_PER_M * stretchM) / 1000;
  return Math.max(
    END_OF_ROUTE_M,
    Math.min(END_GROWS_MPS * overdueS, LONGEST_END_M),
  );
}

export function noticeArrival(state: Guidance): GuidanceChange {
  const {line, progress, phase, signal, speaking, now} = state;
  const {position} = signal;
  if (phase.state !== 'active' || signal.status !== 'good' || !position) {
    return quietly(state);
  }
  const {route, lengthM} = line;
  const door = pointAlong(line, lengthM);
  const doorFloor = route.entrance.floor;
  const leftM = lengthM - progress.alongM;
  const onAnotherFloor =
    position.floor !== null &&
    doorFloor !== null &&
    position.floor !== doorFloor;
  const stretchM = homeStretchM(state);
  const nearM = stretchM + (state.nearDoorSince === null ? 0 : AWAY_AGAIN_M);
  if (leftM > nearM || onAnotherFloor) {
    return quietly(
      state.nearDoorSince === null ? state : {...state, nearDoorSince: null},
    );
  }
  const nearDoorSince = state.nearDoorSince ?? now;
  // A step just before the door is told first, even if the match has leapt past it.
  const allTold = line.steps.every(
    ({kind}, index) => kind === 'arrive' || !isStillToTell(state, index),
  );
  if (
    leftM > endOfRouteM(stretchM, now - nearDoorSince) ||
    distanceM(position, door) > NEAR_DOOR_M ||
    isInLift(state) ||
    !allTold ||
    (speaking && !speaking.isAside)
  ) {
    return quietly({...state, nearDoorSince});
  }

  const sentences = arrivalSentences(route, {
    distanceM: distanceM(position, door),
    accuracyM: position.accuracyM,
    beyond: line.crossingByDoor,
    angleDeg: turnDeg(
      bearingUpTo(line, progress.alongM),
      bearingDeg(position, door),
    ),
  });
  return causing(
    {...state, phase: {state: 'arrived', sentences, at: now}, owed: 'repeat'},
    {type: 'vibrate', cue: 'arrival'},
  );
}
