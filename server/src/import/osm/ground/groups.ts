import {DisjointSets, groupBy} from '@navmap/engine';

import type {Feature, Vertex} from './features';

/** The features that reach one another through shared nodes. */
export function connectedRuns(features: readonly Feature[]): Feature[][] {
  const runs = new DisjointSets(features.length);
  const firstAt = new Map<Vertex, number>();
  features.forEach(({vertices}, at) => {
    for (const vertex of vertices) {
      const other = firstAt.get(vertex);
      if (other === undefined) {
        firstAt.set(vertex, at);
      } else {
        runs.join(at, other);
      }
    }
  });
  return [...groupBy(features.keys(), at => runs.setOf(at)).values()].map(run =>
    run.map(at => features[at]),
  );
}
