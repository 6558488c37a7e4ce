
import {DisjointSets, groupBy} from '@navmap/engine';

import type {MapElement} from './MapElement';

/** The elements that reach one another through shared nodes. */
export function connectedRuns(elements: readonly MapElement[]): MapElement[][] {
  const runs = new DisjointSets(elements.length);
  const firstAt = new Map<number, number>();
  elements.forEach(({nodes}, at) => {
    for (const node of nodes) {
      const other = firstAt.get(node);
      if (other === undefined) {
        firstAt.set(node, at);
      } else {
        runs.join(at, other);
      }
    }
  });
  return [...groupBy(elements.keys(), at => runs.setOf(at)).values()].map(run =>
    run.map(at => elements[at]),
  );
}
