import type {Graph} from '../../pack/network';
import type {Rules} from '../rules/types';
import {costAlong, type Prices} from './prices';

/** A graph with one profile's prices. */
export class Costs {
  readonly atTail: Float32Array;
  readonly ofArc: Float32Array;

  constructor(
    readonly graph: Graph,
    readonly rules: Rules,
    private readonly prices: Prices,
  ) {
    this.atTail = prices.atTail;
    this.ofArc = prices.ofArc;
  }

  /** Whether the way itself may be used, whatever stands at its ends. */
  isUsable(edge: number): boolean {
    return this.prices.perMetre[this.graph.edgeWay[edge]] < Infinity;
  }

  along(arc: number, metres: number): number {
    return costAlong(this.graph, this.rules, this.prices, arc, metres);
  }
}
