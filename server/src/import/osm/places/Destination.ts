import type {Entrance, Place} from '@navmap/core';
import type {XY} from '@navmap/engine';

import type {IndexedMap} from '../indexed/IndexedMap';

/** A place with its ways in. Its `updatedAt` is filled in at the end of the import. */
export interface Destination {
  place: Place;
  entrances: Entrance[];
}

/** A place of which nothing more is known. */
export function plainPlace(
  map: IndexedMap,
  point: XY,
  {
    id,
    name,
    address,
    category,
  }: Pick<Place, 'id' | 'name' | 'address' | 'category'>,
): Place {
  const {lat, lng} = map.latLng(point);
  return {
    id,
    name,
    address,
    lat,
    lng,
    category,
    buildingId: null,
    access: 'unknown',
    accessible: false,
    accessibilityNote: '',
    standalone: false,
    updatedAt: '',
  };
}

/** Where to lead a traveller to a place that has no mapped door. */
export function guessedEntrance(
  map: IndexedMap,
  placeId: string,
  name: string,
  point: XY,
): Entrance {
  const {lat, lng} = map.latLng(point);
  return {
    id: `${placeId}-door`,
    placeId,
    name,
    lat,
    lng,
    floor: null,
    access: 'unknown',
    accessible: false,
    stepFree: false,
    approximate: true,
    shared: false,
    note: '',
  };
}
