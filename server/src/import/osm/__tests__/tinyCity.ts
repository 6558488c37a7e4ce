import {isHouseOrStreet} from '@navmap/core';

import {buildOsmCity} from '../buildOsmCity';
import type {OsmRelation, Tags} from '../extract';
import {box, tinyExtract, type Spot, type TinyMap} from './tinyExtract';

/** High Street runs along y = -10, and Mill Lane along x = 100. */
export function tinyCity(map: TinyMap, relations: OsmRelation[] = []) {
  const street = (id: number, name: string, ...line: Spot[]) => ({
    id,
    line,
    tags: {highway: 'residential', name},
  });
  const extract = tinyExtract({
    ...map,
    ways: [
      ...(map.ways ?? []),
      street(901, 'High Street', [-200, -10], [100, -10], [200, -10]),
      street(902, 'Mill Lane', [100, -200], [100, -10], [100, 200]),
    ],
  });
  return buildOsmCity({
    ...extract,
    relations: [...extract.relations, ...relations],
  });
}

/** Without the houses and streets, which most tests are not about. */
export function recordsOf(map: TinyMap) {
  const {records} = tinyCity(map);
  const places = records.places.filter(place => !isHouseOrStreet(place));
  const entrances = records.entrances.filter(({placeId}) =>
    places.some(({id}) => id === placeId),
  );
  return {...records, places, entrances};
}

export const node = (x: number, y: number, tags: Tags) => ({
  at: [x, y] as Spot,
  tags,
});

export const line = (tags: Tags, ...spots: (Spot | null)[]) => ({
  line: spots,
  tags,
});

/** 40 by 20 m beside High Street, with nodes for doors at x = 10, 20 and 30 on its street wall. */
export const building = (tags: Tags = {}) => ({
  line: box(0, 0, 40, 20, [10, 20, 30]),
  tags: {building: 'yes', ...tags},
});

export const library = (tags: Tags = {}) =>
  building({amenity: 'library', name: 'Library', ...tags});
