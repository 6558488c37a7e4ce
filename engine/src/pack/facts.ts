// What the map says of the walking network. Nothing here is a cost or a verdict: the rule tables judge it.
import type {Access, CrossingKind} from '@navmap/core';

import {crossingLike, nodeLike, wayLike} from './alike';

/** What traffic a way carries, from none to most. */
export const Traffic = {
  none: 0,
  cycles: 1,
  driveway: 2,
  service: 3,
  street: 4,
  big: 5,
} as const;

/** From low to high. `raised` includes rolled kerbs. */
export const kerbs = ['low', 'unknown', 'raised'] as const;
export type Kerb = (typeof kerbs)[number];

/** Each is also its name in plain words. `unknown` is a kind that the importer does not know. */
export type Barrier =
  | 'block'
  | 'bollard'
  | 'boom barrier'
  | 'bus trap'
  | 'cattle grid'
  | 'chain'
  | 'checkpoint'
  | 'chicane'
  | 'concrete barrier'
  | 'crossbar'
  | 'debris'
  | 'ditch'
  | 'door'
  | 'fence'
  | 'gate'
  | 'hedge'
  | 'kissing gate'
  | 'log'
  | 'motorcycle barrier'
  | 'planter'
  | 'railing'
  | 'revolving door'
  | 'rope'
  | 'spikes'
  | 'step'
  | 'stile'
  | 'swing gate'
  | 'turnstile'
  | 'wall'
  | 'unknown';

/** `hazard` is any other that the map marks on a path. */
export type Danger =
  'ford' | 'stepping_stones' | 'tide' | 'ladder' | 'climbing' | 'hazard';

/** What she must have or be to pass. `hours`: it is shut at times that cannot be told exactly. */
export type Condition = 'key' | 'fee' | 'customers' | 'hours';

export const seasons = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof seasons)[number];

/** Opening hours, or seasons, during which something is open; or, with `shuts`, during which it is not. */
export interface Period {
  when: string | Season[];
  shuts: boolean;
}

export interface Passage {
  permission: 'public' | 'private' | 'closed';
  wheelchair: Access;
  widthM: number | null;
  kerb: Kerb | null;
  kerbCm: number | null;
  /** Null where the map gives no figure. */
  slopePercent: number | null;
  tactile: boolean;
  danger: Danger | null;
  conditions: Condition[];
  periods: Period[];
}

/** One carriageway, or one line of rails, as someone who crosses it meets it. Its kerb is that of the `Way` or node that holds it. */
export interface Crossing {
  /** `Traffic.none` where only rails are crossed. */
  traffic: number;
  name: string;
  kind: CrossingKind;
  /** It is over one arm of a junction of streets. */
  atJunction: boolean;
  button: boolean;
  vibration: boolean;
  island: boolean;
  cycleLane: boolean;
  rails: 'tram' | 'train' | null;
  /** The hand from which one-way traffic comes, crossing in the edge's own direction: -1 left, 1 right, 0 both. */
  trafficFrom: number;
}

/** What the map says of a stretch of way. For a street, that is of one of its sides. */
export interface Way extends Passage {
  kind:
    | 'path'
    | 'sidewalk'
    /** A path drawn from kerb to kerb. What it passes over is an edge of its own, of kind `across`. */
    | 'crossing'
    /** From one side of a street or of rails to the other. It has no length, and holds `crossing`. */
    | 'across'
    | 'square'
    | 'platform'
    | 'pier'
    | 'road'
    | 'stairs'
    | 'escalator'
    | 'travelator'
    | 'lift';
  name: string;
  /** The name is that of the street alongside. */
  borrowedName: boolean;
  traffic: number;
  /** The side of a street that this is, or is drawn along, in its own direction: -1 left, 1 right. Else 0. */
  side: number;
  /** On this side. `separate` is drawn as a way of its own; `median` is the strip between two carriageways, or a roundabout's island. */
  sidewalk: 'yes' | 'no' | 'separate' | 'median' | 'unknown';
  /** The street's other side has a sidewalk. */
  sidewalkOpposite: boolean;
  /** What a change of side meets, from left to right, anywhere along a street. Null where that is forbidden, or this is no street. */
  crossing: Crossing | null;
  surface: 'firm' | 'cobbles' | 'rough' | 'soft';
  /** It is known to slope, by however much. */
  slopes: boolean;
  /** The steepness that lasts for more than 3 m, here or together with the ways it joins. */
  sustainedPercent: number;
  /** 1 where the way climbs in its own direction, -1 where it falls, 0 where unknown. */
  rise: number;
  /** 1 or -1 where it may be walked only with or against its direction. */
  oneWay: number;
  tier: 'ground' | 'bridge' | 'tunnel';
  indoor: boolean;
  stepCount: number | null;
  /** As tagged, or as the ways that it joins give them; lowest first. The floor that a traveller is on is her vertex's. */
  floors: number[];
  /** Its ends are on different floors, and it is no lift, flight or slope. */
  hidesFloorChange: boolean;
}

/** What the map says of one node that a route may pass through. */
export interface NodeFacts extends Passage {
  barrier: Barrier | null;
  /** A mapped crossing of a service road, a cycle path, or a road that is not drawn. Whoever follows that road passes it by. */
  crossing: Crossing | null;
  /** Streets meet here under traffic signals, which need not serve walkers. */
  signals: boolean;
}

const PLAIN_PASSAGE: Passage = {
  permission: 'public',
  wheelchair: 'unknown',
  widthM: null,
  kerb: null,
  kerbCm: null,
  slopePercent: null,
  tactile: false,
  danger: null,
  conditions: [],
  periods: [],
};

/** A node of which nothing is known. */
export const PLAIN_NODE = nodeLike({
  ...PLAIN_PASSAGE,
  barrier: null,
  crossing: null,
  signals: false,
});

/** A path of which nothing is known. */
export const PLAIN_WAY = wayLike({
  ...PLAIN_PASSAGE,
  kind: 'path',
  name: '',
  borrowedName: false,
  traffic: Traffic.none,
  side: 0,
  sidewalk: 'unknown',
  sidewalkOpposite: false,
  crossing: null,
  surface: 'firm',
  slopes: false,
  sustainedPercent: 0,
  rise: 0,
  oneWay: 0,
  tier: 'ground',
  indoor: false,
  stepCount: null,
  floors: [],
  hidesFloorChange: false,
});

export const PLAIN_CROSSING = crossingLike({
  traffic: Traffic.none,
  name: '',
  kind: 'unmapped',
  atJunction: false,
  button: false,
  vibration: false,
  island: false,
  cycleLane: false,
  rails: null,
  trafficFrom: 0,
});

/** A street has two sides, and its carriageway between them. A minor road is walked down its middle. */
export const isStreet = ({kind, traffic}: Way) =>
  kind === 'road' && traffic >= Traffic.street;

export const isFlight = ({kind}: Way) =>
  kind === 'stairs' || kind === 'escalator';

export const isSlope = ({slopes}: Way) => slopes;

/** Kerbs are taken to be there, of unknown height, until the map says more. */
export function wayAcross(crossing: Crossing, tier: Way['tier']): Way {
  const way = wayLike(PLAIN_WAY);
  way.kind = 'across';
  way.kerb = crossing.traffic >= Traffic.street ? 'unknown' : null;
  way.crossing = crossing;
  way.tier = tier;
  return way;
}
