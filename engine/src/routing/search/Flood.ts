import type {Gate} from './anchors';
import type {IndexedNetwork} from './IndexedNetwork';
import {NO_POCKET, type Regions} from './regions';
import type {Tariff} from './Tariff';

/** The vertices that some gates lead to, or that lead to them, past no block. It spreads only as far as it is asked to. */
export class Flood {
  private readonly seen: Set<number>;
  private readonly waiting: number[];
  /** No route passes through any other pocket. */
  private readonly mayLeave: number[];

  constructor(
    private readonly network: IndexedNetwork,
    private readonly regions: Regions,
    private readonly tariff: Tariff,
    gates: Gate[],
    private readonly direction: 'leaving' | 'arriving',
  ) {
    this.waiting = gates.map(({vertex}) => vertex);
    this.seen = new Set(this.waiting);
    this.mayLeave = [
      NO_POCKET,
      ...this.waiting.map(vertex => regions.pocketOf[vertex]),
    ];
  }

  get isWhole(): boolean {
    return this.waiting.length === 0;
  }

  spread(mostVertices: number) {
    const {seen, waiting, tariff} = this;
    const {graph, firstArc, arcs} = this.network;
    const {pocketOf} = this.regions;
    const against = Number(this.direction === 'arriving');
    while (!this.isWhole && seen.size < mostVertices) {
      const vertex = waiting.pop()!;
      for (let i = firstArc[vertex]; i < firstArc[vertex + 1]; i++) {
        const next = graph.arcTail[arcs[i] ^ 1];
        if (
          !seen.has(next) &&
          (pocketOf[next] === pocketOf[vertex] ||
            this.mayLeave.includes(pocketOf[vertex])) &&
          !tariff.demands.blocks.has(arcs[i] >> 1) &&
          tariff.isOpen(arcs[i] ^ against)
        ) {
          seen.add(next);
          waiting.push(next);
        }
      }
    }
  }

  /** Whether it runs dry within so many vertices, short of all of these gates. */
  fallsShortOf(gates: Gate[], mostVertices: number): boolean {
    this.spread(mostVertices);
    return this.isWhole && !gates.some(({vertex}) => this.seen.has(vertex));
  }
}
