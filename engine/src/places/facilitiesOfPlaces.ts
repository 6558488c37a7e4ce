import {
  editions,
  type Entrance,
  type Facility,
  isStop,
  type Place,
} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
import type {CityRecords} from '../pack/records';
import {filterInSteps, mapInSteps, type Steps} from '../collections/steps';

/** A ramp or a parking bay is of use outside a place that cannot be entered. */
const INDOOR_TYPES: Facility['type'][] = ['toilet', 'lift', 'service_desk'];

const canBeEntered = ({access}: Pick<Place, 'access'>) =>
  access === 'yes' || access === 'limited';

function asFacility(door: Entrance, id = door.id): Facility {
  const {placeId, lat, lng, floor, access, accessible, note} = door;
  return {
    id,
    placeId,
    type: 'entrance',
    lat,
    lng,
    floor,
    access,
    accessible,
    note,
    editions: [...editions],
    ...(door.fromPlace && {fromPlace: true}),
  };
}

/** A place that can be entered, at its guessed door, or where it stands if the map does not tell by which door. */
function placeAsFacility(place: Place, only?: Entrance): Facility {
  const {id, lat, lng, access, accessible, floor, accessibilityNote} = place;
  const spot = only ?? {
    id: `${id}-entrance`,
    lat,
    lng,
    approximate: true,
    floor: null,
  };
  return {
    id: spot.id,
    placeId: id,
    type: 'entrance',
    lat: spot.lat,
    lng: spot.lng,
    floor: floor ?? spot.floor,
    access,
    accessible,
    note: accessibilityNote,
    editions: [...editions],
    fromPlace: true,
    ...(spot.approximate && {approximate: true}),
  };
}

/**
 * The stored facilities, and the entrances that follow from doors and places. A door that places share
 * is `listed` for each of them, and `drawn` once. Only `premises` have such entrances.
 */
export function* facilitiesOfPlaces(
  records: CityRecords,
  premises: Place[],
  doorsOf: ReadonlyMap<string, Entrance[]>,
): Steps<{listed: Facility[]; drawn: Facility[]}> {
  const places = new Map(premises.map(place => [place.id, place]));
  const takenIds = new Set(records.facilities.map(({id}) => id));
  const mapped = yield* filterInSteps(records.entrances, door => {
    const place = door.approximate ? undefined : places.get(door.placeId);
    return place !== undefined && !isStop(place);
  });
  // A lift can be a station's door too.
  const doors = yield* mapInSteps(mapped, door =>
    asFacility(door, takenIds.has(door.id) ? `${door.id}-entrance` : door.id),
  );
  yield;
  // The owner's record comes first. What a tenant is marked as says nothing of the building's door.
  const drawnDoors = [...groupBy(doors, ({id}) => id).values()].map(
    views =>
      views.find(door => !door.fromPlace || canBeEntered(door)) ?? views[0],
  );
  yield;
  const shown = new Set(
    drawnDoors.filter(canBeEntered).map(door => door.placeId),
  );
  const drawnIds = new Set(drawnDoors.map(({id}) => id));
  const ofPlaces = premises
    .filter(place => canBeEntered(place) && !shown.has(place.id))
    .map(place => {
      const only = doorsOf.get(place.id)?.find(door => door.fromPlace);
      return placeAsFacility(
        place,
        only && !drawnIds.has(only.id) ? only : undefined,
      );
    });

  const withWayIn = (facility: Facility): Facility =>
    (facility.fromPlace || INDOOR_TYPES.includes(facility.type)) &&
    places.has(facility.placeId) &&
    doorsOf.get(facility.placeId)?.every(({access}) => access === 'no')
      ? {wayInNotAccessible: true, ...facility}
      : facility;
  const others = [...ofPlaces, ...records.facilities].map(withWayIn);
  return {listed: [...doors, ...others], drawn: [...drawnDoors, ...others]};
}
