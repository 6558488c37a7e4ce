import FlatQueue from 'flatqueue';

import {
  gatesOf,
  walkWithinEdge,
  type End,
} from '../../../../engine/src/routing/search/anchors';
import {arcsFrom} from '../../../../engine/src/routing/search/IndexedNetwork';
import type {Trip} from '../../../../engine/src/routing/Trip';

/** The least cost to any of the ends, over every arc in turn: no bounds, no pruning, no regions but the private ones. */
export function leastCost({footing, start}: Trip, ends: End[]): number {
  const {network, tariff, priced} = footing;
  const {arcTail, arcHeading} = network.graph;
  const {pocketOf} = priced.regions;
  const goals = gatesOf(tariff, ends, 'arriving');
  const settled = new Set<number>();
  const queue = new FlatQueue<{arc: number; vertex: number}>();
  gatesOf(tariff, start.ends, 'leaving').forEach(({vertex, cost}, i) =>
    queue.push({arc: -1 - i, vertex}, cost),
  );

  let least = walkWithinEdge(tariff, start.ends, ends)?.cost ?? Infinity;
  while (queue.length > 0 && queue.peekValue()! < least) {
    const cost = queue.peekValue()!;
    const {arc: came, vertex} = queue.pop()!;
    if (settled.has(came)) {
      continue;
    }
    settled.add(came);
    for (const goal of goals.filter(each => each.vertex === vertex)) {
      least = Math.min(least, cost + goal.cost);
    }
    for (const arc of arcsFrom(network, vertex)) {
      const head = arcTail[arc ^ 1];
      const isTrespass =
        pocketOf[vertex] < 0 &&
        pocketOf[head] >= 0 &&
        !goals.some(goal => pocketOf[goal.vertex] === pocketOf[head]);
      const [back, ahead] = [arcHeading[came ^ 1] ?? -1, arcHeading[arc]];
      const turns =
        back >= 0 &&
        ahead >= 0 &&
        Math.abs(((ahead - back + 360) % 360) - 180) > 40;
      const more =
        tariff.prices.ofArc[arc] +
        tariff.extraOf(arc) +
        (turns ? tariff.prices.rules.turnM * 100 : 0);
      if (
        more < Infinity &&
        !isTrespass &&
        !tariff.demands.blocks.has(arc >> 1)
      ) {
        queue.push({arc, vertex: head}, cost + more);
      }
    }
  }
  return least;
}
