import type {Route, RouteRefusal, RouteRequest} from '../contract';
import type {DoorSighting} from '../phrases/guidance/prompts';
import type {Position} from '../positioning';
import type {SpeechOutcome, Utterance} from '../speech';
import {type Course, layOutCourse} from './course';
import {type Progress, progressAt} from './progress';

/** Apart, as a waiting utterance is replaced by the next on its topic. */
export const GUIDANCE_TOPICS = {
  steps: 'guidance',
  route: 'guidance-route',
  wayBack: 'guidance-way-back',
  signal: 'guidance-signal',
} as const;

export type RerouteFailure = RouteRefusal['code'] | 'offline' | 'failed';

export type Phase =
  | {state: 'active'; offRouteSince: number | null}
  | {
      state: 'rerouting';
      /** The only request whose answer is wanted. */
      requestId: number | null;
      retryAt: number;
      /** Why there is no new route yet, and where the way back was last said. */
      failure: {reason: RerouteFailure; toldAt: Position} | null;
    }
  | {state: 'arrived'; door: DoorSighting}
  | {state: 'cancelled'};

export interface Signal {
  status: 'waiting' | 'good' | 'weak' | 'lost' | 'denied';
  /** The last fix that was believed. */
  position: Position | null;
  /** Fixes too far from that one to believe until more bear them out. */
  suspects: readonly Position[];
  /** When a fix accurate enough to use last came, and when any did. */
  usableAt: number;
  heardAt: number;
}

/** A step is `announced` ahead in full, then `cued` briefly at the spot. */
export type Telling = 'untold' | 'announced' | 'cued';

/** What starts afresh with each route. */
interface Journey {
  course: Course;
  progress: Progress;
  /** The step that the traveller is to do next. */
  stepIndex: number;
  told: readonly Telling[];
  /** Said as soon as the voice is free. */
  owed: 'setOff' | 'repeat' | null;
  /** Which way along the course the traveller walks, and the farthest that they have got that way. */
  walking: {way: 'on' | 'back'; farthestM: number};
  /** The last lift reached; `since` is null once it is left. */
  lift: {stepIndex: number; since: number | null} | null;
  /** Where the next reminder on a long leg is due. */
  remindAtM: number;
  nearDoorSince: number | null;
}

export interface Guidance extends Journey {
  phase: Phase;
  signal: Signal;
  announceDistanceM: number;
  /** Undefined until the compass first reports. */
  heading: number | null | undefined;
  startedAt: number;
  now: number;
  /** The one instruction that the speaker holds, and what has been told once it is heard. */
  speaking: {id: number; told: readonly Telling[] | null} | null;
  /** The one route request under way. */
  request: {id: number; at: number} | null;
  lastId: number;
}

export type GuidanceInput =
  | {type: 'position'; position: Position}
  | {type: 'heading'; heading: number | null}
  | {type: 'denied'}
  /** About once a second, so that silence is noticed. */
  | {type: 'tick'}
  | {type: 'spoken'; id: number; outcome: SpeechOutcome}
  | {type: 'routed'; id: number; answer: Route | RerouteFailure}
  | {type: 'repeat' | 'next' | 'previous' | 'end'};

export type GuidanceEvent = GuidanceInput & {at: number};

export type GuidanceEffect =
  /** With an `id`, the outcome is to come back as a `spoken` event. */
  | {type: 'say'; utterance: Utterance; id?: number}
  /** The answer is to come back as a `routed` event. */
  | {type: 'requestRoute'; request: RouteRequest; id: number};

export interface GuidanceChange {
  state: Guidance;
  effects: readonly GuidanceEffect[];
}

export const ON_ROUTE: Phase = {state: 'active', offRouteSince: null};

export const quietly = (state: Guidance): GuidanceChange => ({
  state,
  effects: [],
});

export function alerting(
  state: Guidance,
  topic: keyof typeof GUIDANCE_TOPICS,
  text: string,
): GuidanceChange {
  const utterance: Utterance = {
    text,
    priority: 'alert',
    topic: GUIDANCE_TOPICS[topic],
  };
  return {state, effects: [{type: 'say', utterance}]};
}

/** Runs each stage on the state that the one before left, and gathers their effects. */
export function inTurn(
  state: Guidance,
  ...stages: ((state: Guidance) => GuidanceChange)[]
): GuidanceChange {
  return stages.reduce((sofar, stage) => {
    const change = stage(sofar.state);
    return {state: change.state, effects: sofar.effects.concat(change.effects)};
  }, quietly(state));
}

export function journeyOn(route: Route): Journey {
  const course = layOutCourse(route);
  return {
    course,
    progress: progressAt(0),
    stepIndex: 1,
    told: course.steps.map((_, index) => (index === 0 ? 'cued' : 'untold')),
    owed: 'setOff',
    walking: {way: 'on', farthestM: -Infinity},
    lift: null,
    remindAtM: 0,
    nearDoorSince: null,
  };
}

export function startGuidance(
  route: Route,
  announceDistanceM: number,
  at: number,
): Guidance {
  return {
    ...journeyOn(route),
    phase: ON_ROUTE,
    signal: {
      status: 'waiting',
      position: null,
      suspects: [],
      usableAt: at,
      heardAt: -Infinity,
    },
    announceDistanceM,
    heading: undefined,
    startedAt: at,
    now: at,
    speaking: null,
    request: null,
    lastId: 0,
  };
}

/** With no position to go by, the traveller steps through the instructions. */
export const isByHand = ({signal}: Guidance) =>
  signal.status !== 'good' && signal.status !== 'waiting';
