import type {Route, RouteStep} from '../contract';
import {
  ARRIVED,
  doorWords,
  RECALCULATING,
  REROUTE_FAILURE_WORDS,
  SIGNAL_WORDS,
  WRONG_WAY,
} from '../phrases/guidance/prompts';
import {AT_STEP_M} from './following';
import {standingAtM} from './prompts';
import {wayBack} from './rerouting';
import {type Guidance, isByHand, type Phase} from './state';

/** What the screen shows of live guidance. */
export interface GuidanceView {
  state: Phase['state'];
  route: Route;
  step: RouteStep;
  upcoming: readonly RouteStep[];
  /** Null when the step is at hand. */
  toStepM: number | null;
  remainingM: number;
  floor: number | null;
  /** Stands in the place of the step, which does not hold for now. */
  instead: {title: string; detail?: string} | null;
  /** Set while there is no position to go by. */
  byHand: {
    note: string;
    denied: boolean;
    hasPrevious: boolean;
    hasNext: boolean;
  } | null;
}

function insteadOfStep(state: Guidance): GuidanceView['instead'] {
  const {phase, walking, course} = state;
  const {position} = state.signal;
  if (phase.state === 'arrived') {
    return {title: ARRIVED, detail: doorWords(course.route, phase.door)};
  }
  if (isByHand(state) || !position) {
    return null;
  }
  if (phase.state !== 'rerouting') {
    return walking.way === 'back' ? WRONG_WAY : null;
  }
  return phase.failure
    ? {
        title: REROUTE_FAILURE_WORDS[phase.failure.reason],
        detail: wayBack(state, position),
      }
    : {title: RECALCULATING};
}

function byHand(state: Guidance): GuidanceView['byHand'] {
  const {course, stepIndex, phase} = state;
  const {status} = state.signal;
  if (phase.state === 'arrived' || status === 'good' || status === 'waiting') {
    return null;
  }
  return {
    note: SIGNAL_WORDS[status],
    denied: status === 'denied',
    hasPrevious: stepIndex > 1,
    hasNext: stepIndex < course.steps.length - 1,
  };
}

export function guidanceView(state: Guidance): GuidanceView {
  const {course, stepIndex, phase, signal} = state;
  const step = course.steps[stepIndex];
  const atM = standingAtM(state);
  const measuredFloor = isByHand(state) ? null : signal.position?.floor;
  return {
    state: phase.state,
    route: course.route,
    step,
    upcoming: course.steps.slice(stepIndex + 1),
    toStepM: step.alongM - atM > AT_STEP_M ? step.alongM - atM : null,
    remainingM: Math.max(0, course.lengthM - atM),
    floor: measuredFloor ?? course.steps[stepIndex - 1].floor,
    instead: insteadOfStep(state),
    byHand: byHand(state),
  };
}
