import type {LesserHazard, Needs, Openness, RefusalCause} from '@navmap/core';

import type {XY} from '../../geometry/plane';
import type {NodeFacts, Period, Way} from '../../pack/facts';
import {nodeOf, wayOf} from '../../pack/network';
import {DISLIKES, hasLimits, limitBroken} from '../rules/limits';
import {costBy} from '../rules/types';
import {vertexAt} from './IndexedNetwork';
import {Concern, toCost, type Prices} from './prices';

/** What may be shut, for all that can be told, costs this many metres. */
const MAYBE_SHUT_M = 300;

/** A spot that the route may not pass, `alongM` from its edge's start. */
export interface Block {
  alongM: number;
  cause: 'avoided' | 'closed' | 'shut';
}

export type Blocks = Map<number, Block[]>;

/** All that one request asks beyond its profile. */
export interface Demands {
  needs: Needs;
  /** How strongly, up to 1, she wants less of each. */
  dislikes: [LesserHazard, number][];
  blocks: Blocks;
  /** At the earliest that she can be there. */
  opennessAt(periods: Period[], at: XY): Openness;
}

/** What each part of the network costs one request. */
export class Tariff {
  /** The concerns that matter to it. */
  readonly mask: number;
  private readonly dislikes: {
    perMetre: number;
    once: number;
    when(facts: Way | NodeFacts): boolean;
  }[] = [];

  constructor(
    readonly prices: Prices,
    readonly demands: Demands,
  ) {
    for (const [hazard, strength] of demands.dislikes) {
      const [perMetre, once, when] = DISLIKES[hazard];
      this.dislikes.push({
        perMetre: perMetre * strength,
        once: once * strength,
        when,
      });
    }
    this.mask = demands.dislikes.reduce(
      (mask, [hazard]) => mask | Concern[hazard],
      (hasLimits(demands.needs) ? Concern.limits : 0) |
        Concern.hours |
        Concern.pocket,
    );
  }

  private opennessOf({periods}: Way | NodeFacts, vertex: number): Openness {
    return periods.length === 0
      ? 'open'
      : this.demands.opennessAt(periods, vertexAt(this.prices.graph, vertex));
  }

  /** Why her own limits, or the hour, keep her from something at this vertex. */
  objectionTo(facts: Way | NodeFacts, vertex: number): RefusalCause | null {
    return (
      limitBroken(facts, this.demands.needs) ??
      (this.opennessOf(facts, vertex) === 'shut' ? {kind: 'shut'} : null)
    );
  }

  private extraFor(
    facts: Way | NodeFacts,
    vertex: number,
    metres: number,
  ): number {
    if (this.objectionTo(facts, vertex)) {
      return Infinity;
    }
    let extraM =
      this.opennessOf(facts, vertex) === 'unknown' ? MAYBE_SHUT_M : 0;
    for (const {perMetre, once, when} of this.dislikes) {
      extraM += when(facts) ? perMetre * metres + once : 0;
    }
    return toCost(extraM);
  }

  private extraOn(edge: number, metres: number): number {
    const {graph, concerns} = this.prices;
    return concerns[edge] & this.mask
      ? this.extraFor(wayOf(graph, edge), graph.arcTail[edge * 2], metres)
      : 0;
  }

  private extraAt(vertex: number): number {
    const {graph} = this.prices;
    return graph.vertexNode[vertex] === 0
      ? 0
      : this.extraFor(nodeOf(graph, vertex), vertex, 0);
  }

  /** On top of its price, for a whole arc and the node that it comes to. */
  extraOf(arc: number): number {
    const {edgeLengthM, arcTail} = this.prices.graph;
    return (
      this.extraOn(arc >> 1, edgeLengthM[arc >> 1]) +
      this.extraAt(arcTail[arc ^ 1])
    );
  }

  /** Blocks apart. */
  isOpen(arc: number): boolean {
    const {ofArc, concerns} = this.prices;
    return (
      ofArc[arc] < Infinity &&
      (!(concerns[arc >> 1] & this.mask) || this.extraOf(arc) < Infinity)
    );
  }

  /** Whether the way itself may be used, whatever stands at its ends. */
  isUsable(edge: number): boolean {
    return this.prices.isUsable(edge) && this.extraOn(edge, 0) < Infinity;
  }

  /** Hours apart. */
  mayPass(node: NodeFacts): boolean {
    return (
      costBy(this.prices.rules.through, node) < Infinity &&
      !limitBroken(node, this.demands.needs)
    );
  }

  comingTo(vertex: number): number {
    return this.prices.halfOf(vertex) + this.extraAt(vertex);
  }

  /** Of part of an arc, between two distances from its edge's start. She may move off a block that she stands on. */
  along(arc: number, fromM: number, toM: number): number {
    const metres = Math.abs(toM - fromM);
    const isBlocked = this.demands.blocks
      .get(arc >> 1)
      ?.some(
        ({alongM}) =>
          alongM !== fromM && (alongM - fromM) * (alongM - toM) <= 0,
      );
    return isBlocked
      ? Infinity
      : this.prices.along(arc, metres) + this.extraOn(arc >> 1, metres);
  }

  /** Of a crossing that is no edge of the network. */
  across(way: Way, vertex: number): number {
    return (
      toCost(costBy(this.prices.rules.onto, way)) +
      this.extraFor(way, vertex, 0)
    );
  }
}
