import {turnDeg} from '@navmap/core';

import type {DoorLink} from '../ends/joinDoor';
import type {Start} from '../ends/joinStart';
import {
  between,
  bearingBetween,
  metresBetween,
  type XY,
} from '../../geometry/sightlines';
import {PLAIN_POINT} from '../../pack/network';
import {Traffic, type Graph, type Point, type Way} from '../../pack/network';
import {SAME_NODE_M, shapePoint, type Anchor} from '../search/anchors';
import type {Walk} from '../search/PathFinder';

/** Where a path runs this far up to a road's middle with no node, one is put in, so that the crossing is told at the kerb. */
const LONG_APPROACH_M = 15;
const KERB_TO_MIDDLE_M = 5;
/** A shorter link is no more than the door's own step back from the path. */
const SHORTEST_LINK_M = 0.5;

/** One vertex of a route's path, and the way that leads on from it. */
export interface Spot extends XY {
  atM: number;
  point: Point;
  /** Of the graph, or -1. */
  vertex: number;
  way: Way;
  /** The arc that leads on. */
  arc: number;
}

/** A way out of a spot. */
interface Arm {
  arc: number;
  way: Way;
  heading: number;
}

export const isCrossed = ({traffic, rails}: Point) =>
  traffic >= Traffic.service || rails !== null;

const plainSpot = ({x, y}: XY, atM: number, {way, arc}: Spot): Spot => ({
  x,
  y,
  atM,
  point: PLAIN_POINT,
  vertex: -1,
  way,
  arc,
});

/** A walk laid out vertex by vertex. */
export class Trace {
  readonly spots: Spot[] = [];
  /** The last spot on the network. Any beyond it is the door, at the end of an unmapped link. */
  readonly lastMapped: number;

  constructor(
    readonly graph: Graph,
    readonly start: Start,
    private readonly walk: Walk,
    readonly link: DoorLink,
  ) {
    const {door} = link;
    const {from, to, arcs} = walk;
    const {firstShape, shapeX, shapeY, arcTail} = graph;
    this.add(from.x, from.y, -1, arcs[0]);
    arcs.forEach((arc, i) => {
      const first = firstShape[arc >> 1];
      const last = firstShape[(arc >> 1) + 1] - 1;
      const backwards = arc & 1;
      const step = backwards ? -1 : 1;
      const head = backwards ? first : last;
      const isLast = i === arcs.length - 1;
      const begin = i === 0 ? from.shape + backwards : backwards ? last : first;
      const end = isLast ? to.shape + backwards : head;
      for (let shape = begin + step; (end - shape) * step >= 0; shape += step) {
        const vertex = shape === head ? arcTail[arc ^ 1] : -1;
        this.add(
          shapeX[shape],
          shapeY[shape],
          vertex,
          shape === head ? arcs[i + 1] : arc,
        );
      }
    });
    this.add(to.x, to.y, -1, arcs[arcs.length - 1]);
    this.lastMapped = this.spots.length - 1;
    if (this.lastMapped > 0) {
      this.end.way = this.spots[this.lastMapped - 1].way;
    }
    if (this.lastMapped === 0 || metresBetween(to, door) > SAME_NODE_M) {
      const atM = this.end.atM + metresBetween(this.end, door);
      this.spots.push(plainSpot(door, atM, this.end));
    } else {
      Object.assign(this.end, door);
    }
  }

  get end(): Spot {
    return this.spots[this.spots.length - 1];
  }

  get unmappedM(): number {
    const linkM = this.end.atM - this.spots[this.lastMapped].atM;
    return linkM >= SHORTEST_LINK_M ? linkM : 0;
  }

  private add(x: number, y: number, vertex: number, arc: number) {
    const {ways, edgeWay, points, vertexPoint} = this.graph;
    const point = vertex < 0 ? PLAIN_POINT : points[vertexPoint[vertex]];
    const spot = {
      x,
      y,
      atM: 0,
      point,
      vertex,
      way: ways[edgeWay[arc >> 1]],
      arc,
    };
    const last = this.spots.at(-1);
    const gapM = last ? metresBetween(last, spot) : 0;
    spot.atM = (last?.atM ?? 0) + gapM;
    if (last && gapM <= SAME_NODE_M && (vertex < 0 || last.vertex < 0)) {
      // An anchor that stands on a node is that node.
      if (last.vertex < 0 && (vertex >= 0 || this.spots.length === 1)) {
        spot.atM = last.atM;
        this.spots[this.spots.length - 1] = spot;
      }
      return;
    }
    if (
      last &&
      gapM > LONG_APPROACH_M &&
      isCrossed(point) &&
      last.way.kind !== 'road' &&
      last.way.kind !== 'crossing'
    ) {
      const kerb = between(spot, last, KERB_TO_MIDDLE_M / gapM);
      this.spots.push(plainSpot(kerb, spot.atM - KERB_TO_MIDDLE_M, last));
    }
    this.spots.push(spot);
  }

  /** The position this many metres on from a spot, or back where negative. */
  positionFrom(index: number, metres: number): XY {
    const {spots} = this;
    const atM = spots[index].atM + metres;
    let i = Math.min(index, spots.length - 2);
    while (i > 0 && spots[i].atM > atM) {
      i--;
    }
    while (i < spots.length - 2 && spots[i + 1].atM < atM) {
      i++;
    }
    const fraction = (atM - spots[i].atM) / (spots[i + 1].atM - spots[i].atM);
    return between(
      spots[i],
      spots[i + 1],
      Math.max(0, Math.min(1, fraction || 0)),
    );
  }

  headingInto(index: number, overM: number): number {
    return bearingBetween(this.positionFrom(index, -overM), this.spots[index]);
  }

  headingFrom(index: number, overM: number): number {
    return bearingBetween(this.spots[index], this.positionFrom(index, overM));
  }

  private anchorAt(index: number): Anchor {
    return index === 0 ? this.walk.from : this.walk.to;
  }

  /** Of a spot that is a vertex or either end of the walk, which may stand on one. Else -1. */
  private vertexAt(index: number): number {
    const spot = this.spots[index];
    if (spot.vertex >= 0) {
      return spot.vertex;
    }
    const {arcTail, vertexX, vertexY} = this.graph;
    const {edge} = this.anchorAt(index);
    return (
      [arcTail[edge * 2], arcTail[edge * 2 + 1]].find(
        v => metresBetween(spot, {x: vertexX[v], y: vertexY[v]}) <= SAME_NODE_M,
      ) ?? -1
    );
  }

  pointAt(index: number): Point {
    const vertex = this.vertexAt(index);
    const {points, vertexPoint} = this.graph;
    return vertex < 0 ? PLAIN_POINT : points[vertexPoint[vertex]];
  }

  /** Every way out of a vertex, or of either end of the walk. */
  armsAt(index: number): Arm[] {
    const {graph} = this;
    const {firstArc, arcs, arcHeading, ways, edgeWay} = graph;
    const vertex = this.vertexAt(index);
    const arm = (arc: number, heading: number) => ({
      arc,
      way: ways[edgeWay[arc >> 1]],
      heading,
    });
    if (vertex < 0) {
      const {edge, shape} = this.anchorAt(index);
      const heading = bearingBetween(
        shapePoint(graph, shape),
        shapePoint(graph, shape + 1),
      );
      return [arm(edge * 2, heading), arm(edge * 2 + 1, heading + 180)];
    }
    const arms = [];
    for (let slot = firstArc[vertex]; slot < firstArc[vertex + 1]; slot++) {
      arms.push(arm(arcs[slot], arcHeading[arcs[slot]]));
    }
    return arms;
  }

  /** The ways that the route does not take at a vertex, each with its angle from the one it takes: left is negative. */
  otherArms(index: number): {way: Way; angleDeg: number}[] {
    const {arcHeading} = this.graph;
    const {vertex, arc: out} = this.spots[index];
    const back = this.spots[index - 1].arc ^ 1;
    const ahead = arcHeading[back] + 180;
    const taken = turnDeg(ahead, arcHeading[out]);
    return (vertex < 0 ? [] : this.armsAt(index))
      .filter(({arc}) => arc !== out && arc !== back)
      .map(({way, heading}) => ({
        way,
        angleDeg: turnDeg(ahead, heading) - taken,
      }));
  }
}
