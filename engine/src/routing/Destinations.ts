import {
  distanceM,
  rankEntrances,
  type Entrance,
  type Facility,
  type FacilityType,
  type LatLng,
  type Place,
} from '@navmap/core';

import {forEachInSteps, type Steps} from '../collections/steps';
import {PointIndex} from '../geometry/PointIndex';
import {placesById} from '../pack/byId';
import type {CityRecords} from '../pack/records';

/** How far from the door that was asked for another building is looked for, in widening circles. */
const ALTERNATIVE_RADII_M = [200, 1000];
const FARTHEST_FACILITY_M = 3000;
/** A door on another floor than the facility is as good as one this much farther from it. */
const OTHER_FLOOR_M = 50;

/** Where a route ends. */
export interface Target {
  place: Place;
  entrance: Entrance;
  facility: Facility | null;
  reachesFacility: boolean;
}

const doorOf = (place: Place, entrance: Entrance): Target => ({
  place,
  entrance,
  facility: null,
  reachesFacility: false,
});

const isAccessibleWayIn = ({access}: Entrance, place: Place) =>
  (access === 'yes' || (access === 'unknown' && place.access === 'yes')) &&
  !place.standalone &&
  place.access !== 'no';

/** The city's doors and facilities, each with its place. */
export class Destinations {
  private readonly facilities: Map<string, Facility>;
  private readonly facilityIndex: PointIndex<Facility>;

  private constructor(
    private readonly places: ReadonlyMap<string, Place>,
    private readonly ownerOf: Map<string, string>,
    private readonly byPlace: ReadonlyMap<string, Entrance[]>,
    private readonly doors: PointIndex<Entrance>,
    private readonly accessibleDoors: PointIndex<Entrance>,
    facilities: Facility[],
  ) {
    this.facilities = new Map(facilities.map(one => [one.id, one]));
    this.facilityIndex = new PointIndex(facilities);
  }

  static *of(records: CityRecords): Steps<Destinations> {
    const {places, entrancesOf} = yield* placesById(records);
    const ownerOf = new Map<string, string>();
    const doors: Entrance[] = [];
    const accessibleDoors: Entrance[] = [];
    yield* forEachInSteps(records.entrances, door => {
      const place = places.get(door.placeId);
      if (place) {
        doors.push(door);
        if (!ownerOf.has(door.id)) {
          ownerOf.set(door.id, place.id);
        }
        if (isAccessibleWayIn(door, place)) {
          accessibleDoors.push(door);
        }
      }
    });
    yield;
    return new Destinations(
      places,
      ownerOf,
      entrancesOf,
      yield* PointIndex.of(doors),
      new PointIndex(accessibleDoors),
      records.facilities,
    );
  }

  /** The most usable first. */
  doorsOf(placeId: string, from: LatLng | null): Target[] {
    const place = this.places.get(placeId);
    const doors = rankEntrances(this.byPlace.get(placeId) ?? [], from);
    return place ? doors.map(entrance => doorOf(place, entrance)) : [];
  }

  /** Without a place, a shared door is its owner's. */
  door(id: string, placeId = this.ownerOf.get(id) ?? ''): Target | undefined {
    const entrance = this.byPlace.get(placeId)?.find(door => door.id === id);
    const place = this.places.get(placeId);
    return entrance && place && doorOf(place, entrance);
  }

  facility(id: string): Facility | undefined {
    return this.facilities.get(id);
  }

  placeOf({placeId}: Facility | Entrance): Place | undefined {
    return this.places.get(placeId);
  }

  /** The facility itself, where its own spot is mapped. */
  spotOf(facility: Facility): Target | undefined {
    const place = this.placeOf(facility);
    if (!place || place.standalone || facility.approximate) {
      return undefined;
    }
    const {id, placeId, lat, lng, floor, access, accessible} = facility;
    const spot = {id, placeId, lat, lng, floor, access, accessible};
    const entrance = {
      ...spot,
      name: place.name,
      stepFree: false,
      approximate: false,
      shared: false,
      note: '',
    };
    return {place, entrance, facility, reachesFacility: true};
  }

  /** The doors of a facility's place, the best for it first. */
  doorsFor(facility: Facility): Target[] {
    const rank = ({entrance}: Target) =>
      ['yes', 'limited', 'unknown', 'no'].indexOf(entrance.access);
    const away = ({entrance}: Target) =>
      distanceM(entrance, facility) +
      ((entrance.floor ?? 0) === (facility.floor ?? 0) ? 0 : OTHER_FLOOR_M);
    return this.doorsOf(facility.placeId, null)
      .sort((a, b) => rank(a) - rank(b) || away(a) - away(b))
      .map(target => ({
        ...target,
        facility,
        reachesFacility: target.place.standalone,
      }));
  }

  /** Nearest first. */
  facilitiesNear(from: LatLng, type: FacilityType): Facility[] {
    return this.facilityIndex
      .within(from, FARTHEST_FACILITY_M)
      .filter(facility => facility.type === type);
  }

  /** Nearest first. */
  doorsNear = (from: LatLng, radiusM: number): Entrance[] =>
    this.doors.within(from, radiusM);

  /** The accessible doors of other buildings, nearest first. */
  *accessibleNear({place, entrance}: Target): Generator<Target> {
    const seen = new Set(this.byPlace.get(place.id)?.map(({id}) => id));
    for (const radiusM of ALTERNATIVE_RADII_M) {
      for (const door of this.accessibleDoors.within(entrance, radiusM)) {
        const other = this.places.get(door.placeId)!;
        const isSameBuilding =
          place.buildingId !== null && other.buildingId === place.buildingId;
        if (!isSameBuilding && !seen.has(door.id)) {
          seen.add(door.id);
          yield doorOf(other, door);
        }
      }
    }
  }
}
