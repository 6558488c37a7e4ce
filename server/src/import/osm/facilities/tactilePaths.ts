import {spokenDistance} from '@navmap/core';
import {lengthOf, lowest} from '@navmap/engine';

import type {Tags} from '../extract';
import {nodesOn, type Feature} from '../ground/features';
import type {Ground} from '../ground/Ground';
import {connectedRuns} from '../ground/groups';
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

const pathLength = ({shape, tags, parts}: Feature) =>
  shape === 'line' && tags.highway !== 'steps'
    ? parts.reduce((sum, part) => sum + lengthOf(part), 0)
    : 0;

function tactileRun(run: Feature[]): Finding {
  const paved = run.filter(({tags}) => isPaved(tags));
  const longest = lowest(paved, feature => -pathLength(feature))!;
  const metres = paved.reduce((sum, feature) => sum + pathLength(feature), 0);
  const {tags, vertices} = longest;
  const settings = new Set(run.map(feature => settingWords(feature.tags)));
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
      paved.some(feature => feature.tags.tactile_paving === 'partial') &&
        'Only partly paved',
    ),
    members: paved,
    point: tags.highway === 'steps' ? vertices[0] : longest.point,
  };
}

export function mappedTactilePaths(ground: Ground): Finding[] {
  const hasPavedNode = (way: Feature) =>
    nodesOn(way).some(({tags}) => isPaved(tags));
  const pieces = ground.features.filter(feature =>
    isPaved(feature.tags)
      ? isOpenToAll(feature.tags)
      : // A crossing joins the paving on its two kerbs into one run.
        feature.shape === 'line' &&
        isCrossing(feature.tags) &&
        hasPavedNode(feature),
  );
  return connectedRuns(pieces)
    .filter(run => run.some(({tags}) => isPaved(tags)))
    .map(tactileRun);
}
