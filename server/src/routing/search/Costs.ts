import type {Graph, Point, Way} from '../network/types';
import type {Rules} from '../rules/types';

/** One profile's rule table, applied to a graph. Costs are in metres of easy walking. */
export class Costs {
  /** For each way description. */
  private readonly perMetre: Float32Array;
  /** For each arc, its share of the cost of the spot that it leaves. */
  readonly atTail: Float32Array;
  /** For each arc, the whole of it with both its ends. */
  readonly ofArc: Float32Array;

  constructor(
    readonly graph: Graph,
    readonly rules: Rules,
  ) {
    this.perMetre = Float32Array.from(graph.ways, way =>
      rules.ways.reduce(
        (sum, [, extra, when]) => (when(way) ? sum + extra : sum),
        1,
      ),
    );
    const {arcTail, edgeLengthM} = graph;
    this.atTail = new Float32Array(arcTail.length);
    for (let arc = 0; arc < arcTail.length; arc++) {
      const point = this.pointAt(arcTail[arc]);
      const way = this.wayOf(arc >> 1);
      // Most junctions are plain, and no rule has anything to say of them.
      if (point !== graph.points[0] || way.kind === 'lift') {
        const farPoint = this.pointAt(arcTail[arc ^ 1]);
        for (const rule of rules.points) {
          if (rule[2](point, way, farPoint)) {
            this.atTail[arc] += rule[1] / 2;
          }
        }
      }
    }
    this.ofArc = this.atTail.map(
      (atTail, arc) =>
        atTail + this.along(arc, edgeLengthM[arc >> 1]) + this.atTail[arc ^ 1],
    );
  }

  wayOf(edge: number): Way {
    return this.graph.ways[this.graph.edgeWay[edge]];
  }

  pointAt(vertex: number): Point {
    return this.graph.points[this.graph.vertexPoint[vertex]];
  }

  /** Whether the way itself may be used, whatever stands at its ends. */
  isUsable(edge: number): boolean {
    return this.perMetre[this.graph.edgeWay[edge]] < Infinity;
  }

  isPrivate(edge: number): boolean {
    const {arcTail} = this.graph;
    return (
      this.wayOf(edge).permission === 'private' ||
      this.pointAt(arcTail[edge * 2]).permission === 'private' ||
      this.pointAt(arcTail[edge * 2 + 1]).permission === 'private'
    );
  }

  /** Of part of an arc, with its share of the turns and without its ends. */
  along(arc: number, metres: number): number {
    const {edgeWay, edgeTurns, edgeLengthM} = this.graph;
    const edge = arc >> 1;
    const isAgainst = this.wayOf(edge).oneWay === (arc & 1 ? 1 : -1);
    if (!this.isUsable(edge) || (isAgainst && metres > 0)) {
      return Infinity;
    }
    const turns =
      metres > 0 ? (edgeTurns[edge] * metres) / edgeLengthM[edge] : 0;
    return metres * this.perMetre[edgeWay[edge]] + turns * this.rules.turnM;
  }
}
