import {type Box, DisjointSets, groupBy} from '@navmap/engine';

import type {MapElement} from './MapElement';

const membersOf = <T>(items: readonly T[], sets: DisjointSets): T[][] =>
  [...groupBy(items.keys(), at => sets.setOf(at)).values()].map(members =>
    members.map(at => items[at]),
  );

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
  return membersOf(elements, runs);
}

const gapM = (a: Box, b: Box) =>
  Math.max(a[0] - b[2], b[0] - a[2], a[1] - b[3], b[1] - a[3]);

/** The elements that reach one another across short gaps. Every pair is tried, so it is for few. */
export function nearbyGroups(
  elements: MapElement[],
  widestGapM: number,
): MapElement[][] {
  if (elements.length === 1) {
    return [elements];
  }
  const groups = new DisjointSets(elements.length);
  elements.forEach(({box}, at) => {
    for (let other = 0; other < at; other++) {
      if (gapM(box, elements[other].box) <= widestGapM) {
        groups.join(at, other);
      }
    }
  });
  return membersOf(elements, groups);
}
