import type {Entrance, Place} from '@navmap/core';
import type {CityRecords} from '@navmap/engine';

import {
  at,
  type Spot,
  type TinyMap,
} from '../../import/osm/__tests__/tinyExtract';
import type {Tags} from '../../import/osm/extract';

export const way = (tags: Tags, ...line: (Spot | null)[]) => ({line, tags});
export const path = (...line: (Spot | null)[]) =>
  way({highway: 'footway'}, ...line);
export const stairs = (...line: Spot[]) => way({highway: 'steps'}, ...line);
export const street = (name: string, ...line: Spot[]) =>
  way({highway: 'residential', name}, ...line);
export const node = (spot: Spot, tags: Tags) => ({at: spot, tags});

export const door = (spot: Spot, fields: Partial<Entrance> = {}): Entrance => ({
  id: 'door',
  placeId: 'Library',
  name: 'Main entrance',
  ...at(...spot),
  floor: null,
  access: 'unknown',
  accessible: false,
  stepFree: false,
  approximate: false,
  shared: false,
  note: '',
  ...fields,
});

/** Each door's place is named by its id, and is a building of its own unless `places` says otherwise. */
export function recordsOf(
  entrances: Entrance[],
  facilities: object[] = [],
  places: Partial<Place>[] = [],
) {
  const ids = new Set(entrances.map(({placeId}) => placeId));
  return {
    places: [...ids].map(id => ({
      id,
      name: id,
      buildingId: id,
      access: 'unknown',
      standalone: false,
      ...places.find(place => place.id === id),
    })),
    entrances,
    facilities,
    beacons: [],
    closures: [],
    indoorMaps: [],
  } as unknown as CityRecords;
}

/** A direct way from (0, 0) to (100, 0) whose middle 60 m are under test, and a plain way round that is `extraM` longer. */
export function fork(tags: Tags, nodeTags?: Tags, extraM = 400): TinyMap {
  return {
    nodes: nodeTags ? [node([50, 0], nodeTags)] : [],
    ways: [
      way({highway: 'footway', ...tags}, [20, 0], [50, 0], [80, 0]),
      path([0, 0], [20, 0]),
      path([80, 0], [100, 0]),
      path([20, 0], [20, extraM / 2], [80, extraM / 2], [80, 0]),
    ],
  };
}
