import {distanceM} from '../geometry';
import {WRONG_WAY_WORDS} from '../phrases/guidance/prompts';
import type {Position} from '../positioning';
import {matchFix} from './progress';
import {alerting, type Guidance, type GuidanceChange, quietly} from './state';

/** A step is at hand from this far before it, and done this far after it. */
export const AT_STEP_M = 4;
export const PAST_STEP_M = 2;
/** Drift moves a standing traveller back and forth, so going back has to be plain. */
const BACK_BEFORE_STEP_M = 15;
const WRONG_WAY_M = 20;
const RIGHT_WAY_AGAIN_M = 6;
const OUT_OF_LIFT_M = 12;
const LONGEST_LIFT_RIDE_MS = 60_000;
const FIRST_REMINDER_AFTER_M = 8;

export const isInLift = ({lift}: Guidance) => lift?.since != null;

function leaveLift(state: Guidance): Guidance {
  const {lift} = state;
  return lift?.since == null
    ? state
    : {...state, lift: {...lift, since: null}, stepIndex: lift.stepIndex + 1};
}

function followLift(state: Guidance, fix: Position): Guidance {
  const {course, lift, progress, stepIndex, now} = state;
  if (lift?.since != null) {
    const step = course.steps[lift.stepIndex];
    const onItsFloor = step.floor !== null && fix.floor === step.floor;
    const awayM = Math.min(progress.alongM - step.alongM, distanceM(step, fix));
    if (onItsFloor || awayM >= OUT_OF_LIFT_M) {
      return {...leaveLift(state), owed: 'setOff'};
    }
    // Nothing shows that the ride is over. The way on was given with the lift's own instruction.
    return now - lift.since >= LONGEST_LIFT_RIDE_MS ? leaveLift(state) : state;
  }
  const reached = course.steps.findIndex(
    (step, index) =>
      step.kind === 'lift' &&
      index >= stepIndex &&
      index !== lift?.stepIndex &&
      Math.abs(step.alongM - progress.alongM) <= AT_STEP_M,
  );
  return reached < 0
    ? state
    : {...state, stepIndex: reached, lift: {stepIndex: reached, since: now}};
}

function followSteps(state: Guidance): Guidance {
  const {steps} = state.course;
  const {alongM} = state.progress;
  let index = state.stepIndex;
  while (index > 1 && alongM < steps[index - 1].alongM - BACK_BEFORE_STEP_M) {
    index--;
  }
  while (
    index < steps.length - 1 &&
    alongM >= steps[index].alongM + PAST_STEP_M
  ) {
    index++;
  }
  return index === state.stepIndex
    ? state
    : {
        ...state,
        stepIndex: index,
        remindAtM: steps[index - 1].alongM + FIRST_REMINDER_AFTER_M,
      };
}

/** Moves the traveller along the course. */
export function follow(state: Guidance, fix: Position): Guidance {
  const progress = matchFix(state.course, state.progress, fix);
  const matched = followLift({...state, progress}, fix);
  return isInLift(matched) ? matched : followSteps(matched);
}

/** What lies ahead is to be told afresh, starting with the way to set off. */
export function setOffAgain(state: Guidance): Guidance {
  const {course, progress, speaking} = state;
  const placed = followSteps({...state, stepIndex: 1});
  return {
    ...placed,
    told: course.steps.map((_, index) =>
      index < placed.stepIndex ? 'cued' : 'untold',
    ),
    speaking: speaking && {...speaking, told: null},
    walking: {way: 'on', farthestM: progress.alongM - progress.beforeStartM},
    lift: null,
    owed: 'setOff',
  };
}

export function noticeWrongWay(state: Guidance): GuidanceChange {
  const {way, farthestM} = state.walking;
  const atM = state.progress.alongM - state.progress.beforeStartM;
  const lostM = way === 'on' ? farthestM - atM : atM - farthestM;
  if (lostM <= 0 || state.progress.corrected) {
    return quietly({...state, walking: {way, farthestM: atM}});
  }
  if (way === 'back') {
    return quietly(lostM >= RIGHT_WAY_AGAIN_M ? setOffAgain(state) : state);
  }
  if (lostM < WRONG_WAY_M || isInLift(state)) {
    return quietly(state);
  }
  const walking = {way: 'back', farthestM: atM} as const;
  return alerting({...state, walking}, 'route', WRONG_WAY_WORDS);
}

/** Next and Previous. The matcher stays where it was, and takes over when the signal is back. */
export function stepByHand(state: Guidance, by: 1 | -1): Guidance {
  const {steps} = state.course;
  const stepIndex = Math.max(
    1,
    Math.min(steps.length - 1, state.stepIndex + by),
  );
  return {...leaveLift(state), stepIndex, owed: 'repeat'};
}
