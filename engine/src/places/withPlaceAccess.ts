import type {Access, Entrance} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
import {
  atOnce,
  filterInSteps,
  mapInSteps,
  type Steps,
} from '../collections/steps';
import type {CityRecords} from '../pack/records';

function takesAccess(door: Entrance, ofPlace: Access, doorCount: number) {
  if (ofPlace === 'no') {
    return door.access === 'unknown';
  }
  const isBetterKnown = door.access === 'yes' && ofPlace === 'limited';
  return (
    doorCount === 1 &&
    !door.shared &&
    (door.access === 'unknown' || isBetterKnown)
  );
}

/**
 * A place's access describes its way in. `no` holds for each door of which nothing is known. `yes` or
 * `limited` holds for its only door, unless that is the building's or is marked worse.
 * Apply it last, so that it follows the team's corrections of both places and doors.
 */
export function* spreadPlaceAccess(records: CityRecords): Steps<CityRecords> {
  const places = yield* filterInSteps(
    records.places,
    ({access, standalone}) => access !== 'unknown' && !standalone,
  );
  const marked = new Map(places.map(({id, access}) => [id, access]));
  const doorsOf = groupBy(
    yield* filterInSteps(records.entrances, ({placeId}) => marked.has(placeId)),
    ({placeId}) => placeId,
  );
  const entrances = yield* mapInSteps(records.entrances, (door): Entrance => {
    const access = marked.get(door.placeId);
    return access &&
      takesAccess(door, access, doorsOf.get(door.placeId)!.length)
      ? {
          // A new key after a spread would give each door a hidden class of its own, which slows every route.
          fromPlace: true,
          ...door,
          access,
          accessible: access === 'yes',
          stepFree: access === 'yes' && !door.approximate,
        }
      : door;
  });
  return {...records, entrances};
}

export const withPlaceAccess = (records: CityRecords) =>
  atOnce(spreadPlaceAccess(records));
