import FlatQueue from 'flatqueue';

import type {Graph} from '../../pack/network';
import {joinedBy, type IndexedNetwork, type Steps} from './IndexedNetwork';
import type {Prices} from './prices';

export const LANDMARKS = 12;
const VERTICES_PER_STEP = 20_000;
const UNREACHED = 2 ** 31 - 1;

/** Dijkstra's search over edges that are as cheap both ways as they are one way. */
class Flood {
  readonly cost: Int32Array;
  private readonly queue: FlatQueue;

  constructor(
    private readonly firstArc: Uint32Array,
    private readonly heads: Uint32Array,
    private readonly costs: Float64Array,
  ) {
    this.cost = new Int32Array(firstArc.length - 1);
    this.queue = new FlatQueue(heads.length + 1);
  }

  startAt(source: number) {
    this.cost.fill(UNREACHED)[source] = 0;
    this.queue.push(source, 0);
  }

  /** False once it has reached all that it can. */
  spread(): boolean {
    const {cost, queue, firstArc, heads, costs} = this;
    for (let left = VERTICES_PER_STEP; left > 0 && queue.length > 0; left--) {
      const reached = queue.peekValue()!;
      const vertex = queue.pop()!;
      const last = reached > cost[vertex] ? 0 : firstArc[vertex + 1];
      for (let slot = firstArc[vertex]; slot < last; slot++) {
        const total = reached + costs[slot];
        if (total < cost[heads[slot]]) {
          cost[heads[slot]] = total;
          queue.push(heads[slot], total);
        }
      }
    }
    return queue.length > 0;
  }
}

function largestSet(setOf: Int32Array): Int32Array {
  const sizes = new Uint32Array(setOf.length);
  let largest = 0;
  for (const set of setOf) {
    largest = ++sizes[set] > sizes[largest] ? set : largest;
  }
  return setOf
    .map((_, vertex) => vertex)
    .filter(vertex => setOf[vertex] === largest);
}

function farthestOut(
  {vertexX, vertexY}: Graph,
  vertices: Int32Array,
  radians: number,
): number {
  const [east, north] = [Math.sin(radians), Math.cos(radians)];
  const reach = (v: number) => vertexX[v] * east + vertexY[v] * north;
  return vertices.reduce((best, v) => (reach(v) > reach(best) ? v : best));
}

/**
 * The cost from every vertex to each of a few far-flung ones, `LANDMARKS` numbers a vertex. The difference between two
 * vertices' costs is a lower bound on the cost between them, under any limits. Vertices off the main network get zeros,
 * which bound nothing.
 */
export function* buildLandmarks(
  {graph, firstArc, arcs}: IndexedNetwork,
  {ofArc}: Prices,
): Steps<Int32Array> {
  const cheaper = (arc: number) => Math.min(ofArc[arc], ofArc[arc ^ 1]);
  const flood = new Flood(
    firstArc,
    arcs.map(arc => graph.arcTail[arc ^ 1]),
    new Float64Array(arcs).map(cheaper),
  );
  const main = largestSet(
    joinedBy(graph, edge => cheaper(edge * 2) < Infinity),
  );
  const table = new Int32Array(graph.vertexNode.length * LANDMARKS);
  for (let landmark = 0; landmark < LANDMARKS && main.length > 0; landmark++) {
    yield;
    flood.startAt(
      farthestOut(graph, main, (landmark / LANDMARKS) * 2 * Math.PI),
    );
    while (flood.spread()) {
      yield;
    }
    for (let i = 0; i < main.length; i++) {
      table[main[i] * LANDMARKS + landmark] = flood.cost[main[i]];
    }
  }
  return table;
}
