import {type Basemap, BASEMAP_KINDS, type BasemapKind} from '@navmap/engine';

import {Numbering} from '../Numbering';
import {polygonsOf, type MapElement} from './indexed/MapElement';
import {isBuilding, type IndexedMap} from './indexed/IndexedMap';
import {packLines} from './indexed/packLines';
import {isUnderground} from './vocabulary';

const STREET_KINDS: [RegExp, BasemapKind][] = [
  [/^(motorway|trunk|primary|secondary|tertiary)(_link)?$/, 'major'],
  [
    /^(residential|unclassified|living_street|pedestrian|service|road|busway)$/,
    'minor',
  ],
  [/^(footway|path|cycleway|track|bridleway)$/, 'path'],
  [/^steps$/, 'steps'],
];
const GREEN =
  /^(park|garden|playground|pitch|common|grass|village_green|recreation_ground|cemetery|allotments|meadow|forest|wood|scrub|grassland)$/;

function kindOf({shape, tags}: MapElement): BasemapKind | undefined {
  if (
    shape === 'node' ||
    (tags.indoor ?? 'no') !== 'no' ||
    isUnderground(tags)
  ) {
    return undefined;
  }
  if (shape === 'line') {
    return /^(rail|light_rail|tram|narrow_gauge|funicular)$/.test(
      tags.railway ?? '',
    )
      ? 'rail'
      : STREET_KINDS.find(([pattern]) => pattern.test(tags.highway ?? ''))?.[1];
  }
  if (isBuilding(tags)) {
    return 'buildings';
  }
  if (
    tags.natural === 'water' ||
    tags.waterway === 'riverbank' ||
    tags.landuse === 'reservoir'
  ) {
    return 'water';
  }
  if (tags.highway === 'pedestrian' || tags.highway === 'footway') {
    return 'path';
  }
  return [tags.leisure, tags.landuse, tags.natural].some(value =>
    GREEN.test(value ?? ''),
  )
    ? 'parks'
    : undefined;
}

export function buildBasemap(map: IndexedMap): Basemap {
  const lines: number[][] = [];
  const firstLines = [0];
  const kinds: number[] = [];
  const nameIndices: number[] = [];
  const names = new Numbering<string>();
  // Index 0 stands for no name.
  names.indexOf('');
  for (const element of map.tagged(
    'highway railway building natural waterway landuse leisure',
  )) {
    const kind = kindOf(element);
    if (!kind) {
      continue;
    }
    const name =
      kind === 'buildings' || kind === 'rail' ? '' : (element.tags.name ?? '');
    for (const shape of element.shape === 'area'
      ? polygonsOf(element)
      : [element.nodeLists]) {
      firstLines.push(lines.push(...shape));
      kinds.push(BASEMAP_KINDS.indexOf(kind));
      nameIndices.push(names.indexOf(name));
    }
  }
  return {
    ...packLines(map, lines),
    firstLines: Uint32Array.from(firstLines),
    kinds: Uint8Array.from(kinds),
    nameIndices: Uint32Array.from(nameIndices),
    names: names.values,
  };
}
