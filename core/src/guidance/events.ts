import type {LatLng, NearbyAnswer, Route, RouteRequest} from '../contract';
import type {RouteFailure} from '../phrases/guidance';
import type {Position} from '../positioning';
import type {SpeechOutcome, Utterance} from '../speech';
import type {Guidance, Obstacle, RouteGoal, Sight} from './state';

/** Apart, as a waiting utterance is replaced by the next on its topic. */
export const GUIDANCE_TOPICS = {
  steps: 'guidance',
  route: 'guidance-route',
  wayBack: 'guidance-way-back',
  signal: 'guidance-signal',
  address: 'guidance-address',
} as const;

export type GuidanceInput =
  | {type: 'position'; position: Position}
  | {type: 'heading'; heading: number | null}
  | {type: 'denied'}
  /** Only needed to notice that no fix comes at all. */
  | {type: 'tick'}
  | {type: 'spoken'; id: number; outcome: SpeechOutcome}
  | {type: 'routed'; id: number; answer: Route | RouteFailure}
  | {type: 'located'; spot: LatLng; here: NearbyAnswer['here']}
  | {type: 'sights'; sights: readonly Sight[]}
  | {type: 'blocked'; obstacle: Obstacle}
  | {type: 'headFor'; goal: RouteGoal}
  | {type: 'undoBlocked' | 'otherSide'}
  | {type: 'repeat' | 'whereAmI' | 'next' | 'previous' | 'end'};

export type GuidanceEvent = GuidanceInput & {at: number};

export type GuidanceEffect =
  /** With an `id`, the outcome is to come back as a `spoken` event. */
  | {type: 'say'; utterance: Utterance; id?: number}
  /** What is being said no longer holds. */
  | {type: 'hush'}
  | {type: 'vibrate'; cue: 'turn' | 'crossing' | 'arrival'}
  /** The answer is to come back as a `routed` event. */
  | {type: 'requestRoute'; request: RouteRequest; id: number}
  /** The address is to come back as a `located` event. */
  | {type: 'locate'; spot: LatLng}
  | {type: 'keepSpot' | 'forgetSpot'; obstacle: Obstacle};

export interface GuidanceChange {
  state: Guidance;
  effects: readonly GuidanceEffect[];
}

export const quietly = (state: Guidance): GuidanceChange => ({
  state,
  effects: [],
});

export const causing = (
  state: Guidance,
  ...effects: GuidanceEffect[]
): GuidanceChange => ({state, effects});

export const alerting = (
  state: Guidance,
  topic: keyof typeof GUIDANCE_TOPICS,
  text: string,
) =>
  causing(state, {
    type: 'say',
    utterance: {text, priority: 'alert', topic: GUIDANCE_TOPICS[topic]},
  });

export const hushed = (state: Guidance) =>
  causing({...state, speaking: null, owed: null}, {type: 'hush'});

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
