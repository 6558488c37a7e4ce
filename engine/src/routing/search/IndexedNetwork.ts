import {localPlane, type LatLng, type LocalPlane} from '@navmap/core';

import {DisjointSets} from '../../collections/DisjointSets';
import {BoxIndex} from '../../geometry/BoxIndex';
import {ObstacleMap} from '../../geometry/ObstacleMap';
import type {XY} from '../../geometry/plane';
import {nodeLike, wayLike} from '../../pack/alike';
import {PLAIN_NODE, Traffic, type NodeFacts} from '../../pack/facts';
import {NO_LINE, wayOf, type Graph, type Network} from '../../pack/network';
import {mapInSteps, type Steps} from '../../collections/steps';

export interface MappedDoor {
  at: XY;
  floor: number | null;
  node: NodeFacts;
}

/** The network with the indexes that every profile shares. */
export interface IndexedNetwork {
  graph: Graph;
  plane: LocalPlane;
  /** The arcs that leave vertex v are `arcs[firstArc[v]]` up to `arcs[firstArc[v + 1]]`. */
  firstArc: Uint32Array;
  arcs: Uint32Array;
  /** How many arms of street or service road meet at each `vertexJoint`. */
  roadArms: Uint8Array;
  /** The line that goes on from each shape point, or `NO_LINE` from its last. */
  shapeLine: Int32Array;
  shapes: BoxIndex<number>;
  /** For each vertex, the piece of the map that it is drawn as part of, usable or not. */
  pieceOf: Int32Array;
  doors: BoxIndex<MappedDoor>;
  obstacles: ObstacleMap;
  tramTracks: ObstacleMap;
}

export const onPlane = ({plane}: IndexedNetwork, {lat, lng}: LatLng): XY => ({
  x: plane.x(lng),
  y: plane.y(lat),
});

export const arcsFrom = ({firstArc, arcs}: IndexedNetwork, vertex: number) =>
  arcs.subarray(firstArc[vertex], firstArc[vertex + 1]);

export const vertexAt = ({vertexX, vertexY}: Graph, vertex: number): XY => ({
  x: vertexX[vertex],
  y: vertexY[vertex],
});

/** The set that each vertex is in, when joined by the edges that pass the test. */
export function joinedBy(graph: Graph, joins: (edge: number) => boolean) {
  const {arcTail, vertexNode, edgeWay} = graph;
  const sets = new DisjointSets(vertexNode.length);
  for (let edge = 0; edge < edgeWay.length; edge++) {
    if (joins(edge)) {
      sets.join(arcTail[edge * 2], arcTail[edge * 2 + 1]);
    }
  }
  return sets.toArray();
}

function adjacency({arcTail, vertexNode}: Graph) {
  const firstArc = new Uint32Array(vertexNode.length + 1);
  for (let arc = 0; arc < arcTail.length; arc++) {
    firstArc[arcTail[arc] + 1]++;
  }
  for (let vertex = 0; vertex < vertexNode.length; vertex++) {
    firstArc[vertex + 1] += firstArc[vertex];
  }
  const arcs = new Uint32Array(arcTail.length);
  const nextSlot = firstArc.slice();
  for (let arc = 0; arc < arcTail.length; arc++) {
    arcs[nextSlot[arcTail[arc]]++] = arc;
  }
  return {firstArc, arcs};
}

function countRoadArms(graph: Graph) {
  const {arcTail, lineEdge, vertexJoint} = graph;
  const counts = new Uint8Array(vertexJoint.length);
  lineEdge.forEach(edge => {
    if (wayOf(graph, edge).traffic >= Traffic.service) {
      counts[vertexJoint[arcTail[edge * 2]]]++;
      counts[vertexJoint[arcTail[edge * 2 + 1]]]++;
    }
  });
  return counts;
}

function mappedDoors({doors: {doorFacts, facts, x, y, floor}}: Network) {
  const nodes = facts.map(nodeLike);
  return Array.from(doorFacts, (own, door): MappedDoor => ({
    at: {x: x[door], y: y[door]},
    floor: Number.isNaN(floor[door]) ? null : floor[door],
    node: nodes[own],
  }));
}

export function* indexNetwork(stored: Network): Steps<IndexedNetwork> {
  const graph = {
    ...stored,
    ways: yield* mapInSteps(stored.ways, wayLike),
    // The directions know the plain node by identity.
    nodes: [PLAIN_NODE, ...stored.nodes.slice(1).map(nodeLike)],
  };
  const {firstShape, shapeX, shapeY} = graph;
  const shapeLine = new Int32Array(shapeX.length).fill(NO_LINE);
  for (let line = 0; line < graph.lineEdge.length; line++) {
    shapeLine.fill(line, firstShape[line], firstShape[line + 1] - 1);
  }
  const starts = shapeLine
    .map((_, shape) => shape)
    .filter(shape => shapeLine[shape] !== NO_LINE);
  yield;
  const shapes = new BoxIndex(starts, shape => [
    Math.min(shapeX[shape], shapeX[shape + 1]),
    Math.min(shapeY[shape], shapeY[shape + 1]),
    Math.max(shapeX[shape], shapeX[shape + 1]),
    Math.max(shapeY[shape], shapeY[shape + 1]),
  ]);
  yield;
  const obstacles = new ObstacleMap(graph.obstacles);
  yield;
  const {firstArc, arcs} = adjacency(graph);
  const pieceOf = joinedBy(graph, () => true);
  yield;
  return {
    graph,
    plane: localPlane(graph.origin),
    firstArc,
    arcs,
    roadArms: countRoadArms(graph),
    shapeLine,
    shapes,
    pieceOf,
    doors: new BoxIndex(mappedDoors(graph), ({at: {x, y}}) => [x, y, x, y]),
    obstacles,
    tramTracks: new ObstacleMap(graph.tramTracks),
  };
}
