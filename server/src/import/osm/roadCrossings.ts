import type {RoadCrossing} from '@navmap/core';

import type {Tags} from './extract';
import type {IndexedMap} from './indexed/IndexedMap';
import {known} from './places/placeFacts';
import {
  crossingOf,
  forbidsCrossing,
  isPrivate,
  isUnderground,
} from './vocabulary';

const ROAD =
  /^((trunk|primary|secondary|tertiary)(_link)?|residential|unclassified|living_street|busway|road|service)$/;

const isCrossing = (tags: Tags) =>
  [tags.highway, tags.footway, tags.path].includes('crossing') ||
  tags.crossing !== undefined;

/** One for each node at which a mapped crossing meets a road, whether the node or the way has the tags. */
export function roadCrossings(map: IndexedMap): RoadCrossing[] {
  const tagsAt = new Map<number, Tags>();
  // Nodes come first, and a node's own tags stand.
  for (const {nodes, tags} of map.tagged('highway crossing', isCrossing)) {
    if (!ROAD.test(tags.highway ?? '') && tags.foot !== 'no') {
      nodes.forEach(node => tagsAt.set(node, {...tags, ...tagsAt.get(node)}));
    }
  }
  const roads = map.tagged(
    'highway',
    tags =>
      ROAD.test(tags.highway!) && !isPrivate(tags) && !isUnderground(tags),
  );
  const crossings: RoadCrossing[] = [];
  for (const road of roads) {
    for (const node of road.nodes) {
      const tags = tagsAt.get(node);
      // A driveway is worth a row only where its node is mapped as a crossing.
      const isDriveway =
        road.tags.highway === 'service' && tags?.highway !== 'crossing';
      if (tags && !forbidsCrossing(tags) && !isDriveway) {
        tagsAt.delete(node);
        const kind = crossingOf(tags);
        crossings.push({
          id: `n${map.nodes.id[node]}`,
          ...map.latLng(road.pointAt(node)),
          kind: kind === null || kind === 'unmapped' ? 'unknown' : kind,
          ...known({street: road.tags.name}),
        });
      }
    }
  }
  return crossings;
}
