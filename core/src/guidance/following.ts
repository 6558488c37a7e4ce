import type {Position} from '../positioning';
import {followLift, leaveLift} from './lift';
import {matchFix} from './progress';
import {type Guidance, isInLift} from './state';
import {PAST_STEP_M} from './whereabouts';

/** Drift moves a standing traveller back and forth, so going back has to be plain. */
const BACK_BEFORE_STEP_M = 15;
const FIRST_REMINDER_AFTER_M = 8;
const TRAIL_MS = 25_000;
const USUAL_OVER_MS = 60_000;

function followSteps(state: Guidance): Guidance {
  const {steps} = state.line;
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
        remindAtM: steps[index - 1].endM + FIRST_REMINDER_AFTER_M,
      };
}

/** Moves the traveller along the route. */
export function follow(state: Guidance, fix: Position): Guidance {
  const progress = matchFix(state.line, state.progress, fix);
  const {lat, lng, at} = fix;
  const last = state.trail[state.trail.length - 1];
  const weight = last ? Math.min(1, (at - last.at) / USUAL_OVER_MS) : 1;
  const usualM = weight * progress.offsetM + (1 - weight) * (last?.usualM ?? 0);
  const trail = [
    ...state.trail.filter(footprint => at - footprint.at <= TRAIL_MS),
    {lat, lng, at, alongM: progress.alongM, offsetM: progress.offsetM, usualM},
  ];
  const matched = followLift({...state, progress, trail, heardByHand: 0}, fix);
  return isInLift(matched) ? matched : followSteps(matched);
}

/** What lies ahead is to be told afresh, starting with the way to set off. */
export function setOffAgain(state: Guidance): Guidance {
  const {line, progress, speaking} = state;
  const placed = followSteps({...state, stepIndex: 1});
  const done = placed.stepIndex - 1;
  return {
    ...placed,
    told: line.steps.map((_, index) => (index <= done ? 'cued' : 'untold')),
    confirmed: done,
    felt: done,
    hazardsTold: 0,
    speaking: speaking && {...speaking, heard: {}},
    walking: {way: 'on', farthestM: progress.alongM - progress.beforeStartM},
    lift: null,
    owed: 'setOff',
  };
}

/** Whether Next may go on. Being announced from afar is not enough: the step may be a road crossing. */
export const isStepHeard = ({told, stepIndex, heardByHand}: Guidance) =>
  heardByHand >= stepIndex || told[stepIndex] === 'cued';

/** Next and Previous. The matcher stays where it was, and takes over when the signal is back. */
export function stepByHand(state: Guidance, by: 1 | -1): Guidance {
  const {line, speaking} = state;
  if (by === 1 && !isStepHeard(state)) {
    const isBeingSaid = speaking?.heard.heardByHand === state.stepIndex;
    return isBeingSaid ? state : {...state, owed: 'repeat'};
  }
  const stepIndex = Math.max(
    1,
    Math.min(line.steps.length - 1, state.stepIndex + by),
  );
  return {...leaveLift(state, 'presumed'), stepIndex, owed: 'repeat'};
}
