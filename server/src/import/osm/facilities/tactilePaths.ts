import {spokenDistance} from '@navmap/core';
import {lowest} from '@navmap/engine';

import type {Tags} from '../extract';
import {type MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {connectedRuns} from '../indexed/groups';
import {finding, isOpenToAll, type Finding} from './finding';

const SHORTEST_LENGTH_WORTH_SAYING_M = 10;

/** `incorrect` paving misleads, so it is left out. */
const isPaved = (tags: Tags) =>
  /^(yes|contrasted|primitive|partial)$/.test(tags.tactile_paving ?? '');

const isCrossing = (tags: Tags) =>
  [tags.highway, tags.footway, tags.cycleway, tags.path].includes('crossing') ||
  tags.crossing !== undefined;

function settingWords(tags: Tags) {
  if (tags.highway === 'steps') {
    return 'At stairs';
  }
  if (tags.highway === 'bus_stop') {
    return 'At a bus stop';
  }
  if (
    [tags.public_transport, tags.railway, tags.highway].includes('platform')
  ) {
    return 'On a platform';
  }
  return isCrossing(tags)
    ? 'At a crossing'
    : (tags.kerb ?? tags.barrier === 'kerb') && 'At a kerb';
}

const pathLength = (way: MapElement) =>
  way.shape === 'line' && way.tags.highway !== 'steps' ? way.lengthM : 0;

function tactileRun(run: MapElement[]): Finding {
  const paved = run.filter(({tags}) => isPaved(tags));
  const longest = lowest(paved, element => -pathLength(element))!;
  const metres = paved.reduce((sum, element) => sum + pathLength(element), 0);
  const {tags, parts} = longest;
  const settings = new Set(run.map(element => settingWords(element.tags)));
  if (settings.has('At a crossing')) {
    settings.delete('At a kerb');
  }
  return {
    ...finding(
      'tactile_path',
      longest,
      'unknown',
      {level: tags.level},
      ...settings,
      metres >= SHORTEST_LENGTH_WORTH_SAYING_M &&
        `About ${spokenDistance(metres)} long`,
      paved.some(element => element.tags.tactile_paving === 'partial') &&
        'Only partly paved',
    ),
    members: paved,
    point: tags.highway === 'steps' ? parts[0][0] : longest.point,
  };
}

export function mappedTactilePaths(map: IndexedMap): Finding[] {
  const hasPavedNode = (way: MapElement) =>
    way.taggedNodes.some(({tags}) => isPaved(tags));
  const pieces = map
    .tagged('tactile_paving highway footway cycleway path crossing')
    .filter(element =>
      isPaved(element.tags)
        ? isOpenToAll(element.tags)
        : // A crossing joins the paving on its two kerbs into one run.
          element.shape === 'line' &&
          isCrossing(element.tags) &&
          hasPavedNode(element),
    );
  return connectedRuns(pieces)
    .filter(run => run.some(({tags}) => isPaved(tags)))
    .map(tactileRun);
}
