import type {LatLng} from '@navmap/core';

import type {NodeFacts, Way} from './facts';

/** Tracks this near to a street's middle lie in its carriageway. */
export const CARRIAGEWAY_HALF_M = 4.5;

/** A crossing this near to a junction is how that arm of it is crossed. */
export const JUNCTION_M = 20;

/** Buildings and rooms have an inside. `edge` is that of a building site, of sand or the like, with nothing known to stand on it; `bank` that of open water. */
export const Shape = {line: 0, edge: 1, bank: 2, building: 3, room: 4} as const;

/** Walls, fences, water, railways and wide stairs, which an unmapped link may not cross. */
export interface Obstacles {
  kind: Uint8Array;
  lowestFloor: Float32Array;
  highestFloor: Float32Array;
  firstSide: Uint32Array;
  /** Four numbers a side: x and y of each end. */
  sides: Float32Array;
}

/** The mapped doors, whether or not a path leads to them. Each array but `facts` is by door. */
export interface Doors {
  facts: NodeFacts[];
  doorFacts: Uint32Array;
  osmId: Float64Array;
  x: Float64Array;
  y: Float64Array;
  /** NaN where it is not tagged. */
  floor: Float32Array;
}

export const NO_LINE = -1;

/**
 * A vertex is a spot, a floor and a side of the street. An edge is whatever leads from one to another: a run of way,
 * a lift, a crossing. Edge e is walked forwards as arc 2e and backwards as arc 2e + 1, so `arc ^ 1` is the way back.
 */
export interface Graph {
  /** Each distinct description, once. */
  ways: Way[];
  /** The first is the plain node. */
  nodes: NodeFacts[];

  vertexNode: Uint32Array;
  vertexOsmId: Float64Array;
  vertexX: Float64Array;
  vertexY: Float64Array;
  /** NaN where it is not known, as on a landing. The street is floor 0. */
  vertexFloor: Float32Array;
  /** 1 where tags give the floor, and 0 where it follows from the street. */
  vertexFloorIsTagged: Uint8Array;
  /** The sides of one spot on one floor are numbered in a row, and each holds the first of their numbers. */
  vertexJoint: Uint32Array;

  arcTail: Uint32Array;
  /** The heading on which the arc leaves its tail, in degrees; -1 for a lift and the like. */
  arcHeading: Int16Array;

  edgeWay: Uint32Array;
  /** A way's id, a relation's with a minus sign, or 0. */
  edgeOsmId: Float64Array;
  edgeLengthM: Float32Array;
  /** How many turns lie within the edge. */
  edgeTurns: Uint16Array;
  /** `NO_LINE` for an edge of no length. */
  edgeLine: Int32Array;

  /** The edge along each drawn line. For a street that is its left side, and the next edge its right. */
  lineEdge: Uint32Array;
  /** Line l runs through shape points `firstShape[l]` up to `firstShape[l + 1]`. */
  firstShape: Uint32Array;
  shapeX: Float64Array;
  shapeY: Float64Array;
}

export const wayOf = ({ways, edgeWay}: Graph, edge: number) =>
  ways[edgeWay[edge]];

export const nodeOf = ({nodes, vertexNode}: Graph, vertex: number) =>
  nodes[vertexNode[vertex]];

export interface Network extends Graph {
  /** Of the plane on which every x and y is measured. */
  origin: LatLng;
  doors: Doors;
  obstacles: Obstacles;
  /** A link may cross these, and the traveller is told. */
  tramTracks: Obstacles;
}
