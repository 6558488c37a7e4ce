import {
  type Beacon,
  type Entrance,
  type Facility,
  isHouseOrStreet,
  type Place,
} from '@navmap/core';
import {
  atOnce,
  type CityRecords,
  type Closure,
  filterInSteps,
  forEachInSteps,
  mapInSteps,
  type Steps,
} from '@navmap/engine';
import {DateTime} from 'luxon';

import {accessFields} from '../osm/notes';
import {asSharedDoor} from '../osm/recordRules';
import {indexRecords, Overlay} from './Overlay';
import type {Fields, Kind, TeamRecords} from './teamRecords';

type Places = Map<string, Place>;

/** The map's records with the team's laid over them. A closure ends at midnight in `timeZone`. */
export function* layTeamRecords(
  map: CityRecords,
  team: TeamRecords | undefined,
  timeZone: string,
): Steps<CityRecords> {
  if (!team) {
    return map;
  }
  const overlay = new Overlay(map, team, yield* indexRecords(map));
  const closures = standing(overlay, 'closure').map(
    ({id, lat, lng, floor, until, note}): Closure => ({
      id,
      lat,
      lng,
      floor,
      until: DateTime.fromISO(until, {zone: timeZone})
        .plus({days: 1})
        .toMillis(),
      note,
    }),
  );
  return {...(yield* correctRecords(overlay)), closures};
}

export const applyTeamRecords = (...given: Parameters<typeof layTeamRecords>) =>
  atOnce(layTeamRecords(...given));

export const correctedRecords = (overlay: Overlay) =>
  atOnce(correctRecords(overlay));

/** What belongs to a place that has gone is left out. */
function* correctRecords(overlay: Overlay): Steps<CityRecords> {
  const places: Places = new Map();
  yield* forEachInSteps(overlay.ids('place'), id => {
    const place = placeOf(overlay, id);
    if (place) {
      places.set(id, place);
    }
  });
  const inAPlace = (kind: Kind) =>
    standing(overlay, kind).filter(({placeId}) => places.has(placeId));
  const doors: Entrance[] = [];
  yield* forEachInSteps(overlay.ids('entrance'), id => {
    for (const door of standing(overlay, 'entrance', [id])) {
      doors.push(...entrancesAt(overlay, id, door, places));
    }
  });
  const spots = yield* spotsFor(overlay, places, doors);
  yield;
  return {
    ...overlay.map,
    places: [...places.values()],
    entrances: doors.concat(spots),
    facilities: inAPlace('facility').map((one): Facility => ({
      ...one,
      ...accessFields(one.access),
    })),
    beacons: inAPlace('beacon') satisfies Beacon[],
    indoorMaps: overlay
      .buildingsWithFloors()
      .map(buildingId => ({buildingId, floors: overlay.floors(buildingId)}))
      .filter(({floors}) => floors.length > 0),
  };
}

function standing(overlay: Overlay, kind: Kind, ids = overlay.ids(kind)) {
  return ids.flatMap(id => {
    const record = overlay.current(kind, id);
    if (!record || record.removed) {
      return [];
    }
    const {removed: _removed, ...fields} = record;
    return {...fields, id};
  });
}

type Standing = Omit<Fields, 'removed'>;

const withFloor = (floor: number | null | undefined) =>
  typeof floor === 'number' && {floor};

function placeOf(overlay: Overlay, id: string): Place | undefined {
  const mapped = overlay.mapPlaces.get(id);
  if (mapped && !mapped.standalone && !overlay.team.corrections.place.has(id)) {
    return mapped;
  }
  const record = overlay.current('place', id);
  if (!record || record.removed) {
    return undefined;
  }
  const {floor, removed: _removed, ...fields} = record;
  const place: Place = {
    ...fields,
    id,
    ...accessFields(fields.access),
    standalone: overlay.standsAlone(id),
  };
  if (!place.standalone) {
    // Its facility has been put inside another place.
    return mapped?.standalone ? undefined : {...place, ...withFloor(floor)};
  }
  const facility = overlay.current('facility', id)!;
  const {lat, lng, type, access, note, removed} = facility;
  return removed
    ? undefined
    : {
        ...place,
        lat,
        lng,
        category: type,
        ...withFloor(facility.floor),
        ...accessFields(access),
        accessibilityNote: note,
        // One that the team added has no time of its own, and takes the map's.
        updatedAt: place.updatedAt ?? overlay.map.places[0]?.updatedAt ?? '',
      };
}

/** A record for each place that the door serves. The one that tells the door as it is comes first, and a house's last. */
function entrancesAt(
  overlay: Overlay,
  id: string,
  door: Standing,
  places: Places,
): Entrance[] {
  const {corrections} = overlay.team;
  const correction = corrections.entrance.get(id);
  const rankOf = ({access, placeId}: Entrance) =>
    isHouseOrStreet(places.get(placeId)!) ? 2 : Number(access !== door.access);
  return overlay
    .usersOf(id)
    .filter(placeId => places.has(placeId))
    .map((placeId): Entrance => {
      const mapped = overlay.mapDoors
        .get(id)
        ?.find(one => one.placeId === placeId);
      if (mapped && !correction && !corrections.place.get(placeId)?.access) {
        return mapped;
      }
      const shared = mapped?.shared ?? placeId !== door.placeId;
      return {
        ...door,
        id,
        placeId,
        name: correction?.name ?? mapped?.name ?? door.name,
        approximate: false,
        shared,
        ...accessFields(door.access),
        ...(shared && asSharedDoor(door, places.get(placeId)!.access)),
      };
    })
    .sort((a, b) => rankOf(a) - rankOf(b));
}

/** The map's spots by place, for the places that have not been moved. */
function* keptMapSpots(overlay: Overlay): Steps<Map<string, Entrance>> {
  const {map, team} = overlay;
  const isMoved = (id: string) =>
    team.corrections[overlay.standsAlone(id) ? 'facility' : 'place'].get(id)
      ?.lat !== undefined;
  const spots = new Map<string, Entrance>();
  yield* forEachInSteps(map.entrances, spot => {
    if (!overlay.mapDoors.has(spot.id) && !isMoved(spot.placeId)) {
      spots.set(spot.placeId, spot);
    }
  });
  return spots;
}

/** The places with no door that the team has added or moved, or taken the last door from. */
export function placesToGuessDoorsFor(
  map: CityRecords,
  team: TeamRecords,
): Place[] {
  const overlay = new Overlay(map, team);
  const {places, entrances} = correctedRecords(overlay);
  const mapSpots = atOnce(keptMapSpots(overlay));
  const doorless = new Set(
    entrances.filter(door => door.approximate).map(door => door.placeId),
  );
  return places.filter(({id}) => doorless.has(id) && !mapSpots.has(id));
}

/** Where to lead a traveller to each place that has no door. */
function* spotsFor(overlay: Overlay, places: Places, doors: Entrance[]) {
  const served = new Set(doors.map(({placeId}) => placeId));
  const mapSpots = yield* keptMapSpots(overlay);
  const doorless = yield* filterInSteps(
    [...places.values()],
    ({id}) => !served.has(id),
  );
  return yield* mapInSteps(doorless, (place): Entrance => {
    const {id, standalone} = place;
    const mapped = mapSpots.get(id);
    if (mapped && !standalone) {
      return mapped;
    }
    const access = standalone ? place.access : 'unknown';
    const {lat, lng} = mapped ?? overlay.team.guessedDoors.get(id) ?? place;
    return {
      id: standalone ? id : `${id}-door`,
      placeId: id,
      name: standalone ? place.name : 'Entrance',
      lat,
      lng,
      floor: standalone ? overlay.current('facility', id)!.floor : null,
      ...accessFields(access),
      stepFree: access === 'yes',
      approximate: !standalone,
      shared: false,
      note: '',
    };
  });
}
