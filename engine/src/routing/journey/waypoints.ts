import {bearingBetween, type XY} from '../../geometry/plane';
import {hypot} from '../../geometry/sightlines';
import {PLAIN_NODE, PLAIN_WAY, wayAcross, type Way} from '../../pack/facts';
import {NO_LINE, nodeOf, wayOf, type Graph} from '../../pack/network';
import {
  SAME_NODE_M,
  shapePoint,
  type Anchor,
  type Walk,
} from '../search/anchors';
import type {IndexedNetwork} from '../search/IndexedNetwork';
import type {Waypoint} from './types';

const NOTHING_CROSSED: readonly never[] = [];

const directionOf = (arc: number) => (arc & 1 ? -1 : 1);

const nodeAt = (graph: Graph, vertex: number) =>
  vertex < 0 ? PLAIN_NODE : nodeOf(graph, vertex);

/** A mere bend on a waypoint's leg. */
export const bendAt = ({x, y}: XY, atM: number, leg: Waypoint): Waypoint => ({
  x,
  y,
  atM,
  floor: leg.floor,
  floorIsTagged: leg.floorIsTagged,
  node: PLAIN_NODE,
  vertex: -1,
  roadArms: 0,
  way: leg.way,
  line: leg.line,
  direction: leg.direction,
  acrossHeading: -1,
  across: NOTHING_CROSSED,
});

/** Lays a walk out leg by leg. The last waypoint is where she stands, and takes each leg as it is added. */
class Layout {
  readonly waypoints: Waypoint[] = [];

  constructor(
    private readonly graph: Graph,
    private readonly roadArms: Uint8Array,
  ) {}

  get here(): Waypoint {
    return this.waypoints[this.waypoints.length - 1];
  }

  /** `floorFrom` is the vertex whose floor the position has, or -1. */
  add(x: number, y: number, vertex: number, floorFrom: number) {
    const {graph} = this;
    const last = this.waypoints.at(-1);
    const floor = floorFrom < 0 ? NaN : graph.vertexFloor[floorFrom];
    this.waypoints.push({
      x,
      y,
      atM: last ? last.atM + hypot(x - last.x, y - last.y) : 0,
      floor: Number.isNaN(floor) ? null : floor,
      floorIsTagged:
        floorFrom >= 0 && graph.vertexFloorIsTagged[floorFrom] === 1,
      node: nodeAt(graph, vertex),
      vertex,
      roadArms: vertex < 0 ? 0 : this.roadArms[graph.vertexJoint[vertex]],
      way: last?.way ?? PLAIN_WAY,
      line: last?.line ?? NO_LINE,
      direction: last?.direction ?? 1,
      acrossHeading: -1,
      across: NOTHING_CROSSED,
    });
  }

  addVertex(vertex: number) {
    const {vertexX, vertexY} = this.graph;
    this.add(vertexX[vertex], vertexY[vertex], vertex, vertex);
  }

  setOff(way: Way, direction: number, acrossHeading = -1) {
    const {here} = this;
    here.way = way;
    here.direction = direction;
    here.acrossHeading = acrossHeading;
  }

  /** A change of side that is no edge. `toSide` is in the direction of the line from `shape`. */
  cross(way: Way, toSide: number, shape: number) {
    const along = bearingBetween(
      shapePoint(this.graph, shape),
      shapePoint(this.graph, shape + 1),
    );
    this.setOff(way, toSide, (along + 90 * toSide + 360) % 360);
    const {x, y, vertex, floor, floorIsTagged} = this.here;
    this.add(x, y, vertex, -1);
    this.here.floor = floor;
    this.here.floorIsTagged = floorIsTagged;
    this.here.node = PLAIN_NODE;
  }

  /** Within an edge, the floor is known only where both its ends have the same. */
  floorWithin(edge: number): number {
    const {arcTail, vertexFloor, vertexFloorIsTagged} = this.graph;
    const a = arcTail[edge * 2];
    const b = arcTail[edge * 2 + 1];
    if (vertexFloor[a] !== vertexFloor[b]) {
      return -1;
    }
    return vertexFloorIsTagged[a] ? b : a;
  }

  addAnchor(anchor: Anchor) {
    const {arcTail, edgeLengthM} = this.graph;
    const {edge, alongM} = anchor;
    if (alongM === 0 || alongM === edgeLengthM[edge]) {
      this.addVertex(arcTail[edge * 2 + Number(alongM > 0)]);
      // She stands at that node, and does not pass it.
      this.here.node = PLAIN_NODE;
    } else {
      this.add(anchor.x, anchor.y, -1, this.floorWithin(edge));
    }
  }

  private addBends(arc: number, from: Anchor | null, to: Anchor | null) {
    const {edgeLine, firstShape, shapeX, shapeY} = this.graph;
    const edge = arc >> 1;
    const step = directionOf(arc);
    const first = firstShape[edgeLine[edge]];
    const last = firstShape[edgeLine[edge] + 1] - 1;
    const begin = from ? from.shape + (arc & 1) : arc & 1 ? last : first;
    const end = to ? to.shape + 1 - (arc & 1) : arc & 1 ? first : last;
    for (let shape = begin + step; (end - shape) * step > 0; shape += step) {
      const x = shapeX[shape];
      const y = shapeY[shape];
      if (
        hypot(x - this.here.x, y - this.here.y) > SAME_NODE_M &&
        !(to && hypot(x - to.x, y - to.y) <= SAME_NODE_M)
      ) {
        this.add(x, y, -1, this.floorWithin(edge));
      }
    }
  }

  follow(arc: number, from: Anchor | null, to: Anchor | null) {
    const {graph} = this;
    const edge = arc >> 1;
    const way = wayOf(graph, edge);
    this.setOff(
      way,
      directionOf(arc),
      way.kind === 'across' ? graph.arcHeading[arc] : -1,
    );
    this.here.line = graph.edgeLine[edge];
    if (this.here.line !== NO_LINE) {
      this.addBends(arc, from, to);
    }
    if (to) {
      this.addAnchor(to);
    } else {
      this.addVertex(graph.arcTail[arc ^ 1]);
    }
  }
}

/** Whether the second arc goes back along the other side of the street whose end the first has come to. */
const roundsStreetEnd = ({edgeLine}: Graph, before: number, arc: number) =>
  edgeLine[arc >> 1] !== NO_LINE &&
  edgeLine[arc >> 1] === edgeLine[before >> 1] &&
  arc >> 1 !== before >> 1 &&
  (arc & 1) !== (before & 1);

export function waypointsOf(
  {graph, roadArms}: IndexedNetwork,
  {from, to, arcs}: Walk,
): Waypoint[] {
  const layout = new Layout(graph, roadArms);
  const sideOf = ({edge}: Anchor) => wayOf(graph, edge).side;
  layout.addAnchor(from.anchor);
  layout.here.node = from.passes ?? PLAIN_NODE;
  layout.setOff(wayOf(graph, arcs[0] >> 1), directionOf(arcs[0]));
  if (from.across) {
    layout.cross(from.across, sideOf(from.anchor), from.anchor.shape);
  }
  for (let i = 0; i < arcs.length; i++) {
    const arc = arcs[i];
    const edge = arc >> 1;
    const start = i === 0 ? from.anchor : null;
    const stop = i === arcs.length - 1 ? to.anchor : null;
    const tailM = arc & 1 ? graph.edgeLengthM[edge] : 0;
    const headM = graph.edgeLengthM[edge] - tailM;
    if (
      (start || stop) &&
      Math.abs((start?.alongM ?? tailM) - (stop?.alongM ?? headM)) < SAME_NODE_M
    ) {
      if (!stop) {
        layout.here.node = nodeAt(graph, graph.arcTail[arc ^ 1]);
      }
      continue;
    }
    const way = wayOf(graph, edge);
    if (i > 0 && way.crossing && roundsStreetEnd(graph, arcs[i - 1], arc)) {
      const {firstShape, edgeLine} = graph;
      const shape =
        arc & 1
          ? firstShape[edgeLine[edge] + 1] - 2
          : firstShape[edgeLine[edge]];
      layout.cross(wayAcross(way.crossing, way.tier), way.side, shape);
    }
    layout.follow(arc, start, stop);
  }
  layout.here.node = to.passes ?? layout.here.node;
  if (to.across) {
    layout.cross(to.across, -sideOf(to.anchor), to.anchor.shape);
  }
  return layout.waypoints;
}
