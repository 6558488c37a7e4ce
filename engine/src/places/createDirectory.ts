import {
  type Bounds,
  distanceM,
  type Edition,
  type Entrance,
  type Facility,
  type FoundPlace,
  isHouseOrStreet,
  type LatLng,
  LIMITS,
  type NamedFacility,
  type NearbyQuery,
  type Place,
  type PlaceDetail,
  rankEntrances,
  type SearchAnswer,
  type SearchQuery,
  type SurroundingPlace,
} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
import {PointIndex} from '../geometry/PointIndex';
import {placesById} from '../pack/byId';
import type {HoursReader} from '../pack/hours';
import type {CityRecords} from '../pack/records';
import {facilitiesOfPlaces} from './facilitiesOfPlaces';
import {buildPlaceSearch} from './search/buildPlaceSearch';
import {atOnce, filterInSteps, mapInSteps} from '../collections/steps';

const inEdition = (edition?: Edition) => (facility: Facility) =>
  !edition || facility.editions.includes(edition);

const withDistanceFrom = (from: LatLng) => (place: FoundPlace) => ({
  distanceM: Math.round(distanceM(from, place.facility ?? place) * 10) / 10,
  // Last: V8 makes a new class for each object that gains a key after a leading spread.
  ...place,
});

/** Beyond this, a building's door no longer tells where a tenant is: all of a station's shops would stand on one spot. */
const SHARED_DOOR_REACH_M = 25;

function atBestDoor(place: Place, doors: Entrance[]): SurroundingPlace {
  const {id, name, category, access, towards, floor = null} = place;
  const [door] = rankEntrances(doors, place);
  const isDeepInside =
    door.shared && distanceM(door, place) > SHARED_DOOR_REACH_M;
  const {lat, lng} = isDeepInside ? place : door;
  return {
    id,
    name,
    category,
    access,
    towards,
    floor,
    lat,
    lng,
    entranceId: door.id,
    approximate: door.approximate,
  };
}

interface DirectoryOptions {
  /** Searches may add it to a name or an address. */
  cityName?: string;
  readHours?: HoursReader;
  now?: () => number;
}

/** Answers every question about a city's records from memory. */
export function* buildDirectory(
  records: CityRecords,
  centre: LatLng,
  {cityName, readHours, now = Date.now}: DirectoryOptions = {},
) {
  const {places, entrancesOf} = yield* placesById(records);
  const told = yield* filterInSteps(
    records.places,
    place => !place.standalone && !isHouseOrStreet(place),
  );
  const {listed, drawn} = yield* facilitiesOfPlaces(records, told, entrancesOf);
  yield;
  const facilitiesOf = groupBy(listed, ({placeId}) => placeId);
  yield;
  const facilityIndex = new PointIndex(
    yield* mapInSteps(drawn, (facility): NamedFacility => {
      const place = places.get(facility.placeId);
      return {
        placeName: place?.name ?? '',
        placeCategory: place?.category ?? '',
        standalone: place?.standalone ?? false,
        ...facility,
      };
    }),
  );
  yield;

  const placeIndex = yield* PointIndex.of(told);
  const doorIndex = yield* PointIndex.of(
    yield* mapInSteps(
      told.filter(({id}) => entrancesOf.has(id)),
      place => atBestDoor(place, entrancesOf.get(place.id)!),
    ),
  );
  yield;
  const crossingIndex = new PointIndex(records.crossings);
  const beaconIndex = new PointIndex(records.beacons);
  const indoorMaps = new Map(
    records.indoorMaps.map(map => [map.buildingId, map]),
  );
  const searchPlaces = yield* buildPlaceSearch(
    records.places,
    ({id}) => facilitiesOf.get(id) ?? [],
    cityName,
  );

  return {
    placeName: (id: string) => places.get(id)?.name ?? null,

    place(id: string, edition?: Edition): PlaceDetail | undefined {
      const place = places.get(id);
      return (
        place && {
          ...place,
          facilities: facilitiesOf.get(id)?.filter(inEdition(edition)) ?? [],
          entrances: entrancesOf.get(id) ?? [],
          ...(place.openingHours && {
            openNow: readHours?.(place.openingHours)?.(now()) ?? 'unknown',
          }),
          hasIndoorMap:
            place.buildingId !== null && indoorMaps.has(place.buildingId),
        }
      );
    },

    search({lat, lng, ...query}: SearchQuery): SearchAnswer {
      if (lat === undefined || lng === undefined) {
        return searchPlaces(query, centre);
      }
      const from = {lat, lng};
      const answer = searchPlaces(query, from);
      return {...answer, places: answer.places.map(withDistanceFrom(from))};
    },

    nearby({radius, edition, lat, lng}: NearbyQuery) {
      const from = {lat, lng};
      const near = placeIndex.within(from, radius);
      return {
        places: near.slice(0, LIMITS.nearbyPlaces).map(withDistanceFrom(from)),
        facilities: facilityIndex
          .within(from, radius)
          .filter(inEdition(edition)),
        truncated: near.length > LIMITS.nearbyPlaces,
      };
    },

    facilities: (box: Bounds, edition?: Edition) =>
      facilityIndex.touching(box).filter(inEdition(edition)),

    surroundings: (box: Bounds) => ({
      places: doorIndex.touching(box),
      crossings: crossingIndex.touching(box),
    }),

    beacons: (from: LatLng) => beaconIndex.within(from, LIMITS.beaconRadiusM),

    indoorMap: (buildingId: string) => indoorMaps.get(buildingId),
  };
}

export const createDirectory = (...given: Parameters<typeof buildDirectory>) =>
  atOnce(buildDirectory(...given));
