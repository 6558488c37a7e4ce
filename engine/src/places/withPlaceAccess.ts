import type {Access, Entrance} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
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
export function withPlaceAccess(records: CityRecords): CityRecords {
  const marked = new Map(
    records.places
      .filter(({access, standalone}) => access !== 'unknown' && !standalone)
      .map(({id, access}) => [id, access]),
  );
  const doorsOf = groupBy(
    records.entrances.filter(({placeId}) => marked.has(placeId)),
    ({placeId}) => placeId,
  );
  const entrances = records.entrances.map((door): Entrance => {
    const access = marked.get(door.placeId);
    return access &&
      takesAccess(door, access, doorsOf.get(door.placeId)!.length)
      ? {
          ...door,
          access,
          accessible: access === 'yes',
          stepFree: access === 'yes' && !door.approximate,
          fromPlace: true,
        }
      : door;
  });
  return {...records, entrances};
}
