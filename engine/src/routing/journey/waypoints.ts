import {bearingBetween, metresBetween, type XY} from '../../geometry/plane';
import {PLAIN_NODE, PLAIN_WAY, wayAcross, type Way} from '../../pack/facts';
import {NO_LINE, nodeOf, wayOf, type Graph} from '../../pack/network';
import {
  SAME_NODE_M,
  shapePoint,
  type Anchor,
  type Walk,
} from '../search/anchors';
import {vertexAt} from '../search/IndexedNetwork';
import type {Waypoint} from './types';

const directionOf = (arc: number) => (arc & 1 ? -1 : 1);

/** Lays a walk out leg by leg. The last waypoint is where she stands, and takes each leg as it is added. */
class Layout {
  readonly waypoints: Waypoint[] = [];

  constructor(private readonly graph: Graph) {}

  get here(): Waypoint {
    return this.waypoints[this.waypoints.length - 1];
  }

  /** `floorFrom` is the vertex whose floor the position has, or -1. */
  add({x, y}: XY, vertex: number, floorFrom: number) {
    const {graph} = this;
    const last = this.waypoints.at(-1);
    const floor = floorFrom < 0 ? NaN : graph.vertexFloor[floorFrom];
    this.waypoints.push({
      x,
      y,
      atM: last ? last.atM + metresBetween(last, {x, y}) : 0,
      floor: Number.isNaN(floor) ? null : floor,
      floorIsTagged:
        floorFrom >= 0 && graph.vertexFloorIsTagged[floorFrom] === 1,
      node: vertex < 0 ? PLAIN_NODE : nodeOf(graph, vertex),
      vertex,
      way: last?.way ?? PLAIN_WAY,
      direction: last?.direction ?? 1,
      acrossHeading: -1,
    });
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
    this.waypoints.push({...this.here, node: PLAIN_NODE, acrossHeading: -1});
  }

  /** Within an edge, the floor is known only where both its ends have the same. */
  floorWithin(edge: number): number {
    const {arcTail, vertexFloor, vertexFloorIsTagged} = this.graph;
    const [a, b] = [arcTail[edge * 2], arcTail[edge * 2 + 1]];
    if (vertexFloor[a] !== vertexFloor[b]) {
      return -1;
    }
    return vertexFloorIsTagged[a] ? b : a;
  }

  addAnchor(anchor: Anchor) {
    const {arcTail, edgeLengthM} = this.graph;
    const {edge, alongM} = anchor;
    const isAtEnd = alongM === 0 || alongM === edgeLengthM[edge];
    const vertex = isAtEnd ? arcTail[edge * 2 + Number(alongM > 0)] : -1;
    this.add(
      isAtEnd ? vertexAt(this.graph, vertex) : anchor,
      vertex,
      isAtEnd ? vertex : this.floorWithin(edge),
    );
    // She stands at that node, and does not pass it.
    this.here.node = PLAIN_NODE;
  }

  follow(arc: number, from: Anchor | null, to: Anchor | null) {
    const {graph} = this;
    const edge = arc >> 1;
    const line = graph.edgeLine[edge];
    const way = wayOf(graph, edge);
    const step = directionOf(arc);
    const head = graph.arcTail[arc ^ 1];
    this.setOff(way, step, way.kind === 'across' ? graph.arcHeading[arc] : -1);
    if (line !== NO_LINE) {
      const [first, last] = [
        graph.firstShape[line],
        graph.firstShape[line + 1] - 1,
      ];
      const begin = from ? from.shape + (arc & 1) : arc & 1 ? last : first;
      const end = to ? to.shape + 1 - (arc & 1) : arc & 1 ? first : last;
      const floorFrom = this.floorWithin(edge);
      for (let shape = begin + step; (end - shape) * step > 0; shape += step) {
        const bend = shapePoint(graph, shape);
        if (
          metresBetween(bend, this.here) > SAME_NODE_M &&
          !(to && metresBetween(bend, to) <= SAME_NODE_M)
        ) {
          this.add(bend, -1, floorFrom);
        }
      }
    }
    if (to) {
      this.addAnchor(to);
    } else {
      this.add(vertexAt(graph, head), head, head);
    }
  }
}

/** Whether the second arc goes back along the other side of the street whose end the first has come to. */
const roundsStreetEnd = ({edgeLine}: Graph, before: number, arc: number) =>
  edgeLine[arc >> 1] !== NO_LINE &&
  edgeLine[arc >> 1] === edgeLine[before >> 1] &&
  arc >> 1 !== before >> 1 &&
  (arc & 1) !== (before & 1);

export function waypointsOf(graph: Graph, {from, to, arcs}: Walk): Waypoint[] {
  const layout = new Layout(graph);
  const sideOf = ({edge}: Anchor) => wayOf(graph, edge).side;
  layout.addAnchor(from.anchor);
  layout.setOff(wayOf(graph, arcs[0] >> 1), directionOf(arcs[0]));
  if (from.across) {
    layout.cross(from.across, sideOf(from.anchor), from.anchor.shape);
  }
  arcs.forEach((arc, i) => {
    const edge = arc >> 1;
    const start = i === 0 ? from.anchor : null;
    const stop = i === arcs.length - 1 ? to.anchor : null;
    const [tailM, headM] =
      arc & 1 ? [graph.edgeLengthM[edge], 0] : [0, graph.edgeLengthM[edge]];
    if (
      (start || stop) &&
      Math.abs((start?.alongM ?? tailM) - (stop?.alongM ?? headM)) < SAME_NODE_M
    ) {
      if (!stop) {
        layout.here.node = nodeOf(graph, graph.arcTail[arc ^ 1]);
      }
      return;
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
  });
  if (to.across) {
    layout.cross(to.across, -sideOf(to.anchor), to.anchor.shape);
  }
  return layout.waypoints;
}
