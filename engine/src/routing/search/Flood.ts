import type {Gate} from './anchors';
import type {IndexedNetwork} from './IndexedNetwork';
import type {Tariff} from './Tariff';

/** The vertices that some gates lead to, or that lead to them, past no block. It spreads only as far as it is asked to. */
export class Flood {
  private readonly seen: Set<number>;
  private readonly waiting: number[];

  constructor(
    private readonly network: IndexedNetwork,
    private readonly tariff: Tariff,
    gates: Gate[],
    private readonly direction: 'leaving' | 'arriving',
  ) {
    this.waiting = gates.map(({vertex}) => vertex);
    this.seen = new Set(this.waiting);
  }

  get isWhole(): boolean {
    return this.waiting.length === 0;
  }

  spread(mostVertices: number) {
    const {seen, waiting, tariff} = this;
    const {graph, firstArc, arcs} = this.network;
    const against = Number(this.direction === 'arriving');
    while (!this.isWhole && seen.size < mostVertices) {
      const vertex = waiting.pop()!;
      for (let i = firstArc[vertex]; i < firstArc[vertex + 1]; i++) {
        const next = graph.arcTail[arcs[i] ^ 1];
        if (
          !seen.has(next) &&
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
