import {localPlane, type LatLng, type LocalPlane} from '@navmap/core';

import {DisjointSets} from '../../collections/DisjointSets';
import {BoxIndex} from '../../geometry/BoxIndex';
import {ObstacleMap} from '../../geometry/ObstacleMap';
import type {XY} from '../../geometry/plane';
import {nodeLike, wayLike} from '../../pack/alike';
import {PLAIN_NODE, Traffic, type NodeFacts} from '../../pack/facts';
import {NO_LINE, wayOf, type Graph, type Network} from '../../pack/network';
import {
  countInSteps,
  fillInSteps,
  mapInSteps,
  type Steps,
} from '../../collections/steps';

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
export function* joinedBy(graph: Graph, joins: (edge: number) => boolean) {
  const {arcTail, vertexNode, edgeWay} = graph;
  const sets = new DisjointSets(vertexNode.length);
  yield* countInSteps(edgeWay.length, edge => {
    if (joins(edge)) {
      sets.join(arcTail[edge * 2], arcTail[edge * 2 + 1]);
    }
  });
  return yield* fillInSteps(new Int32Array(vertexNode.length), vertex =>
    sets.setOf(vertex),
  );
}

function* adjacency({arcTail, vertexNode}: Graph) {
  const firstArc = new Uint32Array(vertexNode.length + 1);
  yield* countInSteps(arcTail.length, arc => firstArc[arcTail[arc] + 1]++);
  yield* countInSteps(
    vertexNode.length,
    vertex => (firstArc[vertex + 1] += firstArc[vertex]),
  );
  const arcs = new Uint32Array(arcTail.length);
  const nextSlot = firstArc.slice();
  yield* countInSteps(
    arcTail.length,
    arc => (arcs[nextSlot[arcTail[arc]]++] = arc),
  );
  return {firstArc, arcs};
}

function* countRoadArms(graph: Graph) {
  const {arcTail, lineEdge, vertexJoint} = graph;
  const counts = new Uint8Array(vertexJoint.length);
  yield* countInSteps(lineEdge.length, line => {
    const edge = lineEdge[line];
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
  // Every shape point but the last of each line.
  const starts = new Int32Array(shapeX.length - graph.lineEdge.length);
  yield* countInSteps(graph.lineEdge.length, line => {
    for (
      let shape = firstShape[line];
      shape < firstShape[line + 1] - 1;
      shape++
    ) {
      shapeLine[shape] = line;
      starts[shape - line] = shape;
    }
  });
  const shapes = yield* BoxIndex.inSteps(starts, shape => [
    Math.min(shapeX[shape], shapeX[shape + 1]),
    Math.min(shapeY[shape], shapeY[shape + 1]),
    Math.max(shapeX[shape], shapeX[shape + 1]),
    Math.max(shapeY[shape], shapeY[shape + 1]),
  ]);
  const {firstArc, arcs} = yield* adjacency(graph);
  return {
    graph,
    plane: localPlane(graph.origin),
    firstArc,
    arcs,
    roadArms: yield* countRoadArms(graph),
    shapeLine,
    shapes,
    pieceOf: yield* joinedBy(graph, () => true),
    doors: yield* BoxIndex.inSteps(mappedDoors(graph), ({at: {x, y}}) => [
      x,
      y,
      x,
      y,
    ]),
    obstacles: yield* ObstacleMap.of(graph.obstacles),
    tramTracks: yield* ObstacleMap.of(graph.tramTracks),
  };
}
