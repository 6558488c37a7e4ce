import type {Route, RouteStep} from '../contract';
import {
  RECALCULATING,
  REROUTE_FAILURE_WORDS,
  SIGNAL_WORDS,
  WRONG_WAY,
} from '../phrases/guidance';
import {standingAtM} from './prompts';
import {type Guidance, isByHand, type Phase, type Signal} from './state';

/** What the screen shows of live guidance. */
export interface GuidanceView {
  state: Phase['state'];
  signal: Signal['status'];
  route: Route;
  step: RouteStep;
  toStepM: number;
  remainingM: number;
  floor: number | null;
  /** Stands in the place of the step, which does not hold for now. */
  instead: string | null;
  /** Why the traveller has to step through by hand. */
  signalNote: string | null;
  hasPrevious: boolean;
  hasNext: boolean;
}

function insteadOfStep(state: Guidance): string | null {
  const {phase, walking} = state;
  if (phase.state === 'arrived') {
    return phase.words;
  }
  if (isByHand(state)) {
    return null;
  }
  if (phase.state === 'rerouting') {
    return phase.failure
      ? REROUTE_FAILURE_WORDS[phase.failure.reason]
      : RECALCULATING;
  }
  return walking.way === 'back' ? WRONG_WAY : null;
}

export function guidanceView(state: Guidance): GuidanceView {
  const {course, stepIndex, phase} = state;
  const {status, position} = state.signal;
  const step = course.steps[stepIndex];
  const atM = standingAtM(state);
  const stepping =
    phase.state !== 'arrived' && status !== 'good' && status !== 'waiting';
  const measuredFloor = status === 'good' ? position?.floor : null;
  return {
    state: phase.state,
    signal: status,
    route: course.route,
    step,
    toStepM: Math.max(0, step.alongM - atM),
    remainingM: Math.max(0, course.lengthM - atM),
    floor: measuredFloor ?? course.steps[stepIndex - 1].floor,
    instead: insteadOfStep(state),
    signalNote: stepping ? SIGNAL_WORDS[status] : null,
    hasPrevious: stepping && stepIndex > 1,
    hasNext: stepping && stepIndex < course.steps.length - 1,
  };
}
