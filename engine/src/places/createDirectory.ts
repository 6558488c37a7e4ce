import {
  type Bounds,
  distanceM,
  isHouseOrStreet,
  rankEntrances,
  type SearchAnswer,
  type SurroundingPlace,
  type Edition,
  editions,
  type Entrance,
  type Facility,
  facilityTypes,
  type LatLng,
  LIMITS,
  type NamedFacility,
  type NearbyQuery,
  offersFacility,
  type Place,
  type PlaceDetail,
  type SearchQuery,
} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
import {PointIndex} from '../geometry/PointIndex';
import type {HoursReader} from '../pack/hours';
import type {CityRecords} from '../pack/records';
import {createPlaceSearch} from './search/createPlaceSearch';

function doorAsFacility(door: Entrance, takenIds: Set<string>): Facility {
  const {id, placeId, lat, lng, floor, access, accessible, note} = door;
  return {
    // A lift can be a station's door too.
    id: takenIds.has(id) ? `${id}-entrance` : id,
    placeId,
    type: 'entrance',
    lat,
    lng,
    floor,
    access,
    accessible,
    note,
    editions: [...editions],
  };
}

const inEdition = (edition?: Edition) => (facility: Facility) =>
  !edition || facility.editions.includes(edition);

const withDistanceFrom = (from: LatLng) => (place: Place) => ({
  ...place,
  distanceM: Math.round(distanceM(from, place) * 10) / 10,
});

interface DirectoryOptions {
  cityName?: string;
  readHours?: HoursReader;
  now?: () => number;
}

/** Answers every question about a city's records from memory. */
export function createDirectory(
  records: CityRecords,
  centre: LatLng,
  {readHours, now = Date.now}: DirectoryOptions = {},
) {
  const places = new Map(records.places.map(place => [place.id, place]));
  const indoorMaps = new Map(
    records.indoorMaps.map(map => [map.buildingId, map]),
  );
  const facilityIds = new Set(records.facilities.map(({id}) => id));
  // A guessed spot is no door, and a stand-alone facility's spot is that facility.
  const doors = records.entrances
    .filter(door => !door.approximate && !places.get(door.placeId)?.standalone)
    .map(door => doorAsFacility(door, facilityIds));
  const entrancesOf = groupBy(records.entrances, ({placeId}) => placeId);
  const facilitiesOf = groupBy(
    [...doors, ...records.facilities],
    ({placeId}) => placeId,
  );
  // A door that places share is drawn once, as its owner's, whose record comes first.
  const ownDoors = [...groupBy(doors, ({id}) => id).values()].map(
    ([owners]) => owners,
  );
  const named = [...ownDoors, ...records.facilities].map(
    (facility): NamedFacility => ({
      ...facility,
      placeName: places.get(facility.placeId)?.name ?? '',
      placeCategory: places.get(facility.placeId)?.category ?? '',
      standalone: places.get(facility.placeId)?.standalone ?? false,
    }),
  );
  const facilityIndexes = new Map(
    [undefined, ...editions].map(edition => [
      edition,
      new PointIndex(named.filter(inEdition(edition))),
    ]),
  );
  const placeIndex = new PointIndex(
    records.places.filter(
      place => !place.standalone && !isHouseOrStreet(place),
    ),
  );
  const doorIndex = new PointIndex(
    records.places
      .filter(place => !place.standalone && !isHouseOrStreet(place))
      .map(({id, name, category, access, towards, floor}): SurroundingPlace => {
        const [{lat, lng, approximate, id: entranceId}] = rankEntrances(
          entrancesOf.get(id) ?? [],
          null,
        ).concat({...places.get(id)!, approximate: true} as never);
        return {
          id,
          name,
          category,
          access,
          towards,
          lat,
          lng,
          floor: floor ?? null,
          entranceId,
          approximate,
        };
      }),
  );
  const crossingIndex = new PointIndex(records.crossings);
  const beaconIndex = new PointIndex(records.beacons);
  const searchPlaces = createPlaceSearch(records.places);

  const facilitiesIn = (place: Place, edition?: Edition) =>
    facilitiesOf.get(place.id)?.filter(inEdition(edition)) ?? [];

  function filterFor({category, edition}: SearchQuery) {
    if (category && facilityTypes.some(type => type === category)) {
      return (place: Place) =>
        offersFacility(facilitiesIn(place, edition), category, edition);
    }
    if (category === 'place') {
      return (place: Place) => !place.standalone;
    }
    return (place: Place) =>
      (!category || place.category === category) &&
      (!place.standalone || facilitiesIn(place, edition).length > 0);
  }

  const categories = new Set([
    '',
    'place',
    ...facilityTypes,
    ...records.places.map(({category}) => category),
  ]);
  const candidates = new Map<string, Set<Place>>();
  function candidatesFor(query: SearchQuery): Set<Place> {
    const {edition, category = ''} = query;
    // Only real categories are remembered, so made-up ones cannot fill the memory.
    if (!categories.has(category)) {
      return new Set();
    }
    const key = `${edition} ${category}`;
    if (!candidates.has(key)) {
      candidates.set(key, new Set(records.places.filter(filterFor(query))));
    }
    return candidates.get(key)!;
  }

  return {
    placeName: (id: string) => places.get(id)?.name ?? null,

    place(id: string, edition?: Edition): PlaceDetail | undefined {
      const place = places.get(id);
      return (
        place && {
          ...place,
          facilities: facilitiesIn(place, edition),
          entrances: entrancesOf.get(id) ?? [],
          ...(place.openingHours && {
            openNow: readHours?.(place.openingHours)?.(now()) ?? 'unknown',
          }),
          hasIndoorMap:
            place.buildingId !== null && indoorMaps.has(place.buildingId),
        }
      );
    },

    search(query: SearchQuery): SearchAnswer {
      const {q = '', lat, lng, access} = query;
      const from =
        lat === undefined || lng === undefined ? undefined : {lat, lng};
      const among = candidatesFor(query);
      const found = searchPlaces({
        text: q,
        from: from ?? centre,
        among: access
          ? new Set([...among].filter(place => access.includes(place.access)))
          : among,
      });
      return {places: from ? found.map(withDistanceFrom(from)) : found};
    },

    nearby({radius, edition, lat, lng}: NearbyQuery) {
      const from = {lat, lng};
      const near = placeIndex.within(from, radius);
      return {
        places: near.slice(0, LIMITS.nearbyPlaces).map(withDistanceFrom(from)),
        facilities: facilityIndexes.get(edition)!.within(from, radius),
        truncated: near.length > LIMITS.nearbyPlaces,
      };
    },

    facilities: (box: Bounds, edition?: Edition) =>
      facilityIndexes.get(edition)!.touching(box),

    surroundings: (box: Bounds) => ({
      places: doorIndex.touching(box),
      crossings: crossingIndex.touching(box),
    }),

    beacons: (from: LatLng) => beaconIndex.within(from, LIMITS.beaconRadiusM),

    indoorMap: (buildingId: string) => indoorMaps.get(buildingId),
  };
}
