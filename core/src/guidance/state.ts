import type {LatLng, Route, RouteRequest, Spot} from '../contract';
import type {ObstacleKind, RouteFailure} from '../phrases/guidance';
import type {Position} from '../positioning';
import {type Progress, progressAt} from './progress';
import {layOutRoute, type RouteLine} from './routeLine';

export type Origin = RouteRequest['origin'];
export type RouteGoal = Pick<
  RouteRequest,
  'entranceId' | 'placeId' | 'facilityId' | 'anyway'
>;
/** What every route of the trip has to respect. */
export type RouteTerms = Pick<
  RouteRequest,
  'profile' | 'needs' | 'avoid' | 'anyway' | 'lessOf'
>;

/** What may be in the traveller's way, and where a way round it would start. */
export interface Obstacle {
  kind: ObstacleKind;
  name: string;
  spot: Spot;
  origin: Origin;
}

/** Something that the traveller's layers show. */
export interface Sight extends LatLng {
  id: string;
  kind: string;
  name: string;
  floor: number | null;
}

export interface Rerouting {
  state: 'rerouting';
  /** `elsewhere`: the trip began away from the route's start. */
  reason: 'strayed' | 'elsewhere' | 'otherSide' | 'blocked';
  origin: Origin;
  /** Where the fixes put the traveller when that origin was chosen. */
  chosenAt: LatLng | null;
  /** The only request whose answer is wanted. */
  requestId: number | null;
  retryAt: number;
  failure: RouteFailure | null;
  /** Where the way back was last said. */
  toldAt: LatLng | null;
}

export type Phase =
  | {state: 'active'; offRouteSince: number | null}
  | Rerouting
  | {state: 'arrived'; sentences: readonly string[]; at: number}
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

/** A recent fix, and how it lay to the route. */
export interface Footprint extends LatLng {
  at: number;
  alongM: number;
  offsetM: number;
  /** The mean offset over the minute before. */
  usualM: number;
}

/** A step is `announced` ahead in full, then `cued` briefly at the spot. */
export type StepStatus = 'untold' | 'announced' | 'cued';

/** What the traveller has heard of the route. */
export interface Heard {
  told: readonly StepStatus[];
  /** The step that the last utterance was about, so that "then" may follow it. */
  justTold: number | null;
  /** The last step that was heard by Next, Previous or Repeat. */
  heardByHand: number;
  /** The last crossing whose far side was confirmed. */
  confirmed: number;
  /** How many of the hazards are dealt with. */
  hazardsTold: number;
  /** Where the next reminder on a long leg is due. */
  remindAtM: number;
}

/** What starts afresh with each route. */
export interface RouteState extends Heard {
  line: RouteLine;
  /** The route passes a spot that the traveller cannot, so it is never rejoined. */
  closed: boolean;
  progress: Progress;
  /** The step that the traveller is to do next. */
  stepIndex: number;
  /** The last step that the phone vibrated for. */
  felt: number;
  /** Which way the traveller walks, and the farthest along the route that they have got that way. */
  walking: {way: 'on' | 'back' | 'aside'; farthestM: number};
  /** The last lift reached. A ride is `presumed` over when nothing showed its end. */
  lift: {
    stepIndex: number;
    since: number;
    ride: 'on' | 'presumed' | 'over';
  } | null;
  /** Where the traveller was told which way to head, until they face that way or walk on. */
  turningAtM: number | null;
  nearDoorSince: number | null;
  /** Those still to pass, in order. */
  sights: readonly (Sight & {alongM: number; kindCount: number})[];
}

/** Said as soon as the voice is free. */
export type Owed = 'setOff' | 'repeat' | 'whereAmI';

export interface GuidanceSettings {
  announceDistanceM: number;
  speechRate: number;
}

export interface Guidance extends RouteState {
  phase: Phase;
  goal: RouteGoal;
  terms: RouteTerms;
  /** Where the traveller first set off. */
  began: LatLng;
  settings: GuidanceSettings;
  signal: Signal;
  trail: readonly Footprint[];
  /** Undefined until the compass first reports. */
  heading: number | null | undefined;
  /** The last obstacle, and the trip as it was before it. */
  detour: {
    obstacle: Obstacle;
    before: RouteState & Pick<Guidance, 'goal' | 'terms'>;
  } | null;
  sightsTold: {ids: readonly string[]; lastAt: LatLng | null};
  owed: Owed | null;
  /** The one utterance that the speaker holds. */
  speaking: {
    id: number;
    /** What follows it, where the words are too many for one. */
    rest: readonly string[];
    /** What is known once all of it is heard, and what is owed if it is not. */
    heard: Partial<Heard>;
    owed: Owed | null;
    /** An aside gives way to any instruction. */
    isAside: boolean;
  } | null;
  /** Something went unheard, and the next try waits until then, or for a press. */
  mutedUntil: number;
  /** How many utterances in a row went unheard. */
  unheard: number;
  spokenMs: number;
  startedAt: number;
  now: number;
  /** The one route request under way. */
  request: {id: number; at: number} | null;
  lastId: number;
}

export const ON_ROUTE: Phase = {state: 'active', offRouteSince: null};

export function startOf(route: Route): RouteState {
  const line = layOutRoute(route);
  return {
    line,
    closed: false,
    progress: progressAt(0),
    stepIndex: 1,
    told: line.steps.map((_, index) => (index === 0 ? 'cued' : 'untold')),
    justTold: null,
    heardByHand: 0,
    confirmed: 0,
    hazardsTold: 0,
    felt: 0,
    walking: {way: 'on', farthestM: -Infinity},
    lift: null,
    turningAtM: null,
    remindAtM: 0,
    nearDoorSince: null,
    sights: [],
  };
}

/** What a route leads to, so that the next one leads to the same. */
export const goalOf = ({destination, entranceId, placeId}: Route): RouteGoal =>
  destination.facility
    ? {facilityId: destination.facility.id}
    : {entranceId, placeId};

/** With no position to go by, the traveller steps through the instructions. */
export const isByHand = ({signal}: Guidance) =>
  signal.status !== 'good' && signal.status !== 'waiting';

export const isInLift = ({lift}: Guidance) => lift?.ride === 'on';

export const isOnRoute = ({phase, walking}: Guidance) =>
  phase.state === 'active' &&
  phase.offRouteSince === null &&
  walking.way === 'on';
