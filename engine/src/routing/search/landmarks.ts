import FlatQueue from 'flatqueue';

import type {Graph} from '../../pack/network';
import {corrected} from '../rules/corrections';
import type {Rules} from '../rules/types';
import {groupVertices, measureGroups} from './groups';
import {repriced, type Prices} from './prices';

export const LANDMARKS = 12;

function costsFrom(
  {firstArc, arcs, arcTail, vertexPoint}: Graph,
  edgeCost: Float64Array,
  source: number,
): Float64Array {
  const cost = new Float64Array(vertexPoint.length).fill(Infinity);
  const queue = new FlatQueue(arcs.length + 1);
  cost[source] = 0;
  queue.push(source, 0);
  while (queue.length > 0) {
    const reached = queue.values[0];
    const vertex = queue.ids[0];
    queue.pop();
    if (reached > cost[vertex]) {
      continue;
    }
    for (let slot = firstArc[vertex]; slot < firstArc[vertex + 1]; slot++) {
      const arc = arcs[slot];
      const next = arcTail[arc ^ 1];
      const total = reached + edgeCost[arc >> 1];
      if (total < cost[next]) {
        cost[next] = total;
        queue.push(next, total);
      }
    }
  }
  return cost;
}

function farthestOut(
  {vertexX, vertexY}: Graph,
  vertices: Int32Array,
  radians: number,
): number {
  const east = Math.sin(radians);
  const north = Math.cos(radians);
  const reach = (v: number) => vertexX[v] * east + vertexY[v] * north;
  return vertices.reduce((best, v) => (reach(v) > reach(best) ? v : best));
}

/**
 * The cost from every vertex to each of a few far-flung ones, `LANDMARKS` numbers a vertex. The difference between
 * two vertices' costs is a lower bound on the cost between them. Every door, lift and ramp counts as open, so
 * that the bound holds whatever the team corrects. Vertices off the main network get zeros, which bound nothing.
 */
export function buildLandmarks(
  graph: Graph,
  rules: Rules,
  prices: Prices,
): Float32Array {
  const {ofArc} = repriced(
    corrected(graph, () => 'yes'),
    rules,
    prices,
  );
  const edgeCost = Float64Array.from(graph.edgeLengthM, (_, edge) =>
    Math.min(ofArc[edge * 2], ofArc[edge * 2 + 1]),
  );
  const group = groupVertices(
    graph,
    Uint8Array.from(edgeCost, cost => Number(cost < Infinity)),
  );
  const {largest} = measureGroups(graph, group);
  const main = group.map((_, v) => v).filter(v => group[v] === largest);

  const table = new Float32Array(group.length * LANDMARKS);
  for (let landmark = 0; landmark < LANDMARKS && main.length > 0; landmark++) {
    const source = farthestOut(
      graph,
      main,
      (landmark / LANDMARKS) * 2 * Math.PI,
    );
    const cost = costsFrom(graph, edgeCost, source);
    main.forEach(v => (table[v * LANDMARKS + landmark] = cost[v]));
  }
  return table;
}
