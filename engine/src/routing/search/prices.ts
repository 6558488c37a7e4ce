import {lesserHazards, type LesserHazard} from '@navmap/core';

import {
  countInSteps,
  forEachInSteps,
  mapInSteps,
  type Steps,
} from '../../collections/steps';
import type {NodeFacts, Way} from '../../pack/facts';
import type {Graph} from '../../pack/network';
import {DISLIKES, limitBroken, STRICTEST_NEEDS} from '../rules/limits';
import {costBy, type Rules} from '../rules/types';

/** Costs are whole centimetres of easy walking, so that sums are exact and a search can be proved right. */
export const toCost = (metres: number) => Math.ceil(metres * 100);

/** Why an edge may cost one request more than another. The search looks closer only at these. */
export const Concern: Record<
  LesserHazard | 'limits' | 'hours' | 'pocket' | 'deadEnd',
  number
> = {
  limits: 1,
  hours: 2,
  pocket: 4,
  cobbles: 8,
  rough: 16,
  slopes: 32,
  kerbs: 64,
  deadEnd: 128,
};

function concernsOf(facts: Way | NodeFacts): number {
  let concerns =
    (limitBroken(facts, STRICTEST_NEEDS) ? Concern.limits : 0) |
    (facts.periods.length > 0 ? Concern.hours : 0);
  for (const hazard of lesserHazards) {
    concerns |= DISLIKES[hazard][2](facts) ? Concern[hazard] : 0;
  }
  return concerns;
}

/** One profile's rule tables, applied to a graph. */
export class Prices {
  /** For each arc, the whole of it with half of the node at each end. */
  readonly ofArc: Float64Array;
  /** For each edge, with the nodes at its ends. */
  readonly concerns: Uint8Array;
  private readonly perMetre: Float64Array;
  private readonly once: Float64Array;
  private readonly halfNode: Float64Array;

  private constructor(
    readonly graph: Graph,
    readonly rules: Rules,
  ) {
    this.perMetre = new Float64Array(graph.ways.length);
    this.once = new Float64Array(graph.ways.length);
    this.halfNode = new Float64Array(graph.nodes.length);
    this.ofArc = new Float64Array(graph.arcTail.length);
    this.concerns = new Uint8Array(graph.edgeWay.length);
  }

  static *of(graph: Graph, rules: Rules): Steps<Prices> {
    const prices = new Prices(graph, rules);
    const {ways, nodes, edgeWay, vertexNode, arcTail, edgeLengthM} = graph;
    yield* forEachInSteps(ways, (way, at) => {
      prices.perMetre[at] = 1 + costBy(rules.along, way);
      prices.once[at] = costBy(rules.onto, way);
    });
    yield* forEachInSteps(nodes, (node, at) => {
      prices.halfNode[at] = toCost(costBy(rules.through, node) / 2);
    });
    const ofWay = yield* mapInSteps(ways, concernsOf);
    const ofNode = yield* mapInSteps(nodes, concernsOf);
    yield* countInSteps(arcTail.length, arc => {
      const tail = arcTail[arc];
      const edge = arc >> 1;
      prices.ofArc[arc] =
        prices.halfOf(tail) +
        prices.along(arc, edgeLengthM[edge]) +
        prices.halfOf(arcTail[arc ^ 1]);
      prices.concerns[edge] |= ofWay[edgeWay[edge]] | ofNode[vertexNode[tail]];
    });
    return prices;
  }

  /** Of coming to a vertex, or of leaving it. */
  halfOf(vertex: number): number {
    return this.halfNode[this.graph.vertexNode[vertex]];
  }

  isUsable(edge: number): boolean {
    return this.once[this.graph.edgeWay[edge]] < Infinity;
  }

  /** Of part of an arc, with its share of the turns and without its ends. */
  along(arc: number, metres: number): number {
    const {ways, edgeWay, edgeTurns, edgeLengthM} = this.graph;
    const edge = arc >> 1;
    const way = edgeWay[edge];
    const isWalked = metres > 0 || edgeLengthM[edge] === 0;
    if (isWalked && ways[way].oneWay === (arc & 1 ? 1 : -1)) {
      return Infinity;
    }
    const turns =
      metres > 0 ? (edgeTurns[edge] * metres) / edgeLengthM[edge] : 0;
    return toCost(
      this.once[way] + metres * this.perMetre[way] + turns * this.rules.turnM,
    );
  }
}
