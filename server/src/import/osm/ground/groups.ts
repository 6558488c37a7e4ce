import {groupBy} from '../../../city/groupBy';
import type {Feature, Vertex} from './features';

/** The features that reach one another through shared nodes. */
export function connectedRuns(features: readonly Feature[]): Feature[][] {
  const parents = features.map((_, at) => at);
  const rootOf = (start: number) => {
    let at = start;
    while (parents[at] !== at) {
      at = parents[at] = parents[parents[at]];
    }
    return at;
  };
  const firstAt = new Map<Vertex, number>();
  features.forEach(({vertices}, at) => {
    for (const vertex of vertices) {
      const other = firstAt.get(vertex);
      if (other === undefined) {
        firstAt.set(vertex, at);
      } else {
        parents[rootOf(at)] = rootOf(other);
      }
    }
  });
  return [...groupBy(features.keys(), rootOf).values()].map(run =>
    run.map(at => features[at]),
  );
}
