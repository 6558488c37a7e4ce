import {
  distanceM,
  rankEntrances,
  type Entrance,
  type Facility,
  type FacilityType,
  type LatLng,
  type Place,
} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
import {PointIndex} from '../geometry/PointIndex';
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

/** The city's doors and facilities, each with its place. */
export class Destinations {
  private readonly places = new Map<string, Place>();
  private readonly facilities = new Map<string, Facility>();
  private readonly ownerOf = new Map<string, string>();
  private readonly byPlace: Map<string, Entrance[]>;
  private readonly doors: PointIndex<Entrance>;
  private readonly accessibleDoors: PointIndex<Entrance>;
  private readonly facilityIndex: PointIndex<Facility>;

  constructor({places, entrances, facilities}: CityRecords) {
    places.forEach(place => this.places.set(place.id, place));
    facilities.forEach(facility => this.facilities.set(facility.id, facility));
    const doors = entrances.filter(({placeId}) => this.places.has(placeId));
    doors
      .toReversed()
      .forEach(({id, placeId}) => this.ownerOf.set(id, placeId));
    this.byPlace = groupBy(doors, ({placeId}) => placeId);
    this.doors = new PointIndex(doors);
    this.accessibleDoors = new PointIndex(
      doors.filter(({access, placeId}) => {
        const place = this.places.get(placeId)!;
        const isAccessible =
          access === 'yes' || (access === 'unknown' && place.access === 'yes');
        return isAccessible && !place.standalone && place.access !== 'no';
      }),
    );
    this.facilityIndex = new PointIndex(facilities);
  }

  /** The most usable first. */
  doorsOf(placeId: string, from: LatLng | null): Target[] {
    return rankEntrances(this.byPlace.get(placeId) ?? [], from).map(entrance =>
      doorOf(this.places.get(placeId)!, entrance),
    );
  }

  /** Without a place, a shared door is its owner's. */
  door(id: string, placeId = this.ownerOf.get(id) ?? ''): Target | undefined {
    const entrance = this.byPlace.get(placeId)?.find(door => door.id === id);
    return entrance && doorOf(this.places.get(placeId)!, entrance);
  }

  facility(id: string): Facility | undefined {
    return this.facilities.get(id);
  }

  placeOf({placeId}: Facility): Place | undefined {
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
  doorsNear = (from: LatLng, radiusM: number): Target[] => {
    return this.doors
      .within(from, radiusM)
      .map(door => doorOf(this.places.get(door.placeId)!, door));
  };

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
