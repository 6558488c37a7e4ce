import type {Entrance, Place} from '@navmap/core';

import {addTo, forEachInSteps, type Steps} from '../collections/steps';
import type {CityRecords} from './records';

export interface PlacesById {
  places: ReadonlyMap<string, Place>;
  entrancesOf: ReadonlyMap<string, Entrance[]>;
}

/** The directory and the router share one. */
const known = new WeakMap<CityRecords, PlacesById>();

export function* placesById(records: CityRecords): Steps<PlacesById> {
  if (!known.has(records)) {
    const places = new Map<string, Place>();
    const entrancesOf = new Map<string, Entrance[]>();
    yield* forEachInSteps(records.places, place => places.set(place.id, place));
    yield* forEachInSteps(records.entrances, door =>
      addTo(entrancesOf, door.placeId, door),
    );
    known.set(records, {places, entrancesOf});
  }
  return known.get(records)!;
}
