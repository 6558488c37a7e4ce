import type {Access, CrossingKind, LatLng, Profile} from '@navmap/core';

import type {Prices} from '../routing/search/prices';

export type Permission = 'public' | 'private' | 'closed';
export type Kerb = 'low' | 'unknown' | 'raised';

/** What traffic a way carries, from none to most. */
export const Traffic = {
  none: 0,
  cycles: 1,
  driveway: 2,
  service: 3,
  street: 4,
  big: 5,
} as const;

/** The lift, ramp or door that this is, as imported. The team may have corrected it since. */
export interface RecordLink {
  id: string;
  access: Access;
}

interface Passage {
  permission: Permission;
  wheelchair: Access;
  widthM: number | null;
  kerb: Kerb | null;
  crossing: CrossingKind | null;
  tactile: boolean;
  floors: number[];
  record: RecordLink | null;
}

/** What the map says of a stretch of way. The rule tables judge it. */
export interface Way extends Passage {
  kind:
    | 'path'
    | 'sidewalk'
    | 'crossing'
    | 'square'
    | 'platform'
    | 'road'
    | 'stairs'
    | 'escalator'
    | 'travelator'
    | 'lift';
  name: string;
  /** The name is that of the street alongside. */
  borrowedName: boolean;
  traffic: number;
  sidewalk: 'yes' | 'no' | 'separate' | 'unknown';
  /** -1 or 1 where only the left or the right, in the way's own direction, has a sidewalk. */
  sidewalkSide: number;
  /** A big one-way road with nothing said of its sidewalks, which is often half of a divided road. */
  mayBeDivided: boolean;
  /** They run along its carriageway. */
  hasTramTracks: boolean;
  surface: 'firm' | 'cobbles' | 'rough' | 'soft';
  slopePercent: number;
  /** The slope lasts more than a few metres, here or together with the ways it joins. */
  longSlope: boolean;
  /** 1 where the way climbs in its own direction, -1 where it falls, 0 where unknown. */
  rise: number;
  /** 1 or -1 where it may be walked only with or against its direction. */
  oneWay: number;
  tier: 'ground' | 'bridge' | 'tunnel';
  indoor: boolean;
  stepCount: number | null;
}

export const isStreet = ({traffic}: Way) => traffic >= Traffic.street;

export const isFlight = ({kind}: Way) =>
  kind === 'stairs' || kind === 'escalator';

/** What the map says of one spot on the network. */
export interface Point extends Passage {
  barrier:
    | 'step'
    | 'stile'
    | 'turnstile'
    | 'kissing gate'
    | 'revolving door'
    | 'gate'
    | 'chicane'
    | 'door'
    | null;
  lift: boolean;
  /** The busiest road through this spot. */
  traffic: number;
  roadName: string;
  /** Three or more arms of street meet here. */
  junction: boolean;
  /** The road ends here, so a path that meets it does not cross it. */
  roadEnds: boolean;
  rails: 'tram' | 'train' | null;
}

/** Walls, fences, water and railways, which an unmapped link may not cross. */
export interface Obstacles {
  /** A Flatbush of the shapes. */
  boxes: ArrayBuffer;
  isBuilding: Uint8Array;
  lowestFloor: Float32Array;
  highestFloor: Float32Array;
  firstSide: Uint32Array;
  /** Four numbers a side: x and y of each end. */
  sides: Float32Array;
}

/**
 * Vertices are junctions and spots with something to know; an edge is the whole run between two of them.
 * Edge e is walked forwards as arc 2e and backwards as arc 2e + 1, so `arc ^ 1` is the way back.
 */
export interface Graph {
  /** Each distinct description, once. */
  ways: Way[];
  /** The first is the plain point, of which nothing is known. */
  points: Point[];
  vertexPoint: Uint32Array;
  vertexX: Float32Array;
  vertexY: Float32Array;
  /** The arcs that leave vertex v are `arcs[firstArc[v]]` up to `arcs[firstArc[v + 1]]`. */
  firstArc: Uint32Array;
  arcs: Uint32Array;
  arcTail: Uint32Array;
  /** The heading on which the arc leaves its tail, in degrees. */
  arcHeading: Uint16Array;
  edgeWay: Uint32Array;
  edgeLengthM: Float32Array;
  /** How many turns lie within the edge. */
  edgeTurns: Uint16Array;
  /** 1 where the edge, or a spot at its end, is private. */
  edgeIsPrivate: Uint8Array;
  /** 1 where the edge is stairs, or has a barrier other than a door at its end. */
  edgeIsObstructed: Uint8Array;
  /** The edges that are, or end at, something that the team can correct. */
  recordEdges: Uint32Array;
  /** Edge e runs through shape points `firstShape[e]` up to `firstShape[e + 1]`. */
  firstShape: Uint32Array;
  shapeX: Float64Array;
  shapeY: Float64Array;
  shapeEdge: Uint32Array;
  /** A Flatbush of the line from each shape point to the next. */
  shapeBoxes: ArrayBuffer;
}

export const wayOf = ({ways, edgeWay}: Graph, edge: number) =>
  ways[edgeWay[edge]];

export interface Network extends Graph {
  /** Of the plane on which every x and y is measured. */
  origin: LatLng;
  obstacles: Obstacles;
  /** A link may cross these, and the traveller is told. */
  tramTracks: Obstacles;
  /** For each vertex, the piece of the map that it is drawn as part of, usable or not. */
  pieceOf: Int32Array;
  /** Before the team's corrections. */
  prices: Record<Profile, Prices>;
  /** The cost from each vertex to each landmark. */
  landmarks: Record<Profile, Float32Array>;
}

/** Tracks this near to a street's middle lie in its carriageway. */
export const CARRIAGEWAY_HALF_M = 4.5;

/** A spot of which nothing is known. */
export const PLAIN_POINT: Point = {
  permission: 'public',
  wheelchair: 'unknown',
  widthM: null,
  kerb: null,
  crossing: null,
  tactile: false,
  floors: [],
  record: null,
  barrier: null,
  lift: false,
  traffic: Traffic.none,
  roadName: '',
  junction: false,
  roadEnds: false,
  rails: null,
};
