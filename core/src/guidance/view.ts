import type {LatLng, Route, RouteStep} from '../contract';
import {distanceM} from '../geometry';
import {type RouteFailure, SIGNAL_WORDS} from '../phrases/guidance';
import {isStepHeard} from './following';
import {pointAlong} from './routeLine';
import {type Guidance, type Obstacle, type Phase} from './state';
import {type Trouble, troubleOf} from './trouble';
import {AT_STEP_M, believedFloor, currentLeg, standingAtM} from './whereabouts';

/** Going round can be undone until the traveller is this far from where they were stopped, or on another floor. */
const UNDO_WITHIN_M = 50;

/** What the screen shows of live guidance. */
export interface GuidanceView {
  state: Phase['state'];
  route: Route;
  step: RouteStep;
  upcoming: readonly RouteStep[];
  /** Null when the step is at hand. */
  toStepM: number | null;
  /** Null while there is no route from where the traveller is. */
  remainingM: number | null;
  floor: number | null;
  position: LatLng | null;
  /** Stands in the place of the step, which does not hold for now. */
  trouble: Trouble | null;
  /** What is said at the door. */
  arrival: readonly string[] | null;
  /** Set while there is no position to go by. */
  byHand: {
    note: string;
    denied: boolean;
    canStep: boolean;
    hasPrevious: boolean;
    hasNext: boolean;
  } | null;
  /** The route follows one side of a street here. */
  hasSide: boolean;
  /** The route cannot be followed, and the way round is not found yet. */
  closed: boolean;
  /** There is no way round. */
  deadEnd: {failure: RouteFailure; began: LatLng} | null;
  /** What is being gone round, while that can be undone. */
  avoiding: Obstacle | null;
}

function byHand(state: Guidance): GuidanceView['byHand'] {
  const {line, stepIndex, phase, closed} = state;
  const {status} = state.signal;
  if (phase.state === 'arrived' || status === 'good' || status === 'waiting') {
    return null;
  }
  return {
    note: SIGNAL_WORDS[status],
    denied: status === 'denied',
    canStep: !closed,
    hasPrevious: stepIndex > 1,
    hasNext: stepIndex < line.steps.length - 1 || !isStepHeard(state),
  };
}

export function guidanceView(state: Guidance): GuidanceView {
  const {line, stepIndex, phase, signal, closed, detour, began} = state;
  const step = line.steps[stepIndex];
  const atM = standingAtM(state);
  const trouble = troubleOf(state);
  const rerouting = phase.state === 'rerouting' ? phase : null;
  const failure = closed ? rerouting?.failure : null;
  const canUndo =
    detour &&
    (closed ||
      (phase.state !== 'arrived' &&
        (believedFloor(state) ?? 0) === (detour.obstacle.origin.floor ?? 0) &&
        distanceM(detour.obstacle.origin, pointAlong(line, atM)) <=
          UNDO_WITHIN_M));
  return {
    state: phase.state,
    route: line.route,
    step,
    upcoming: line.steps.slice(stepIndex + 1),
    toStepM: step.alongM - atM > AT_STEP_M ? step.alongM - atM : null,
    remainingM: rerouting && trouble ? null : Math.max(0, line.lengthM - atM),
    floor: rerouting ? (rerouting.origin.floor ?? null) : believedFloor(state),
    position: signal.position,
    trouble,
    arrival: phase.state === 'arrived' ? phase.sentences : null,
    byHand: byHand(state),
    hasSide: phase.state === 'active' && currentLeg(state).side !== undefined,
    closed,
    deadEnd: failure && failure.code !== 'offline' ? {failure, began} : null,
    avoiding: canUndo ? detour.obstacle : null,
  };
}
