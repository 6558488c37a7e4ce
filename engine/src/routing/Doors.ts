import type {Entrance, Place} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
import {PointIndex} from '../geometry/PointIndex';
import type {CityRecords} from '../pack/records';

/** How far from the door that was asked for another building is looked for, in widening circles. */
const ALTERNATIVE_RADII_M = [200, 1000];

export interface Door {
  place: Place;
  entrance: Entrance;
}

/** The city's entrances, each with its place. */
export class Doors {
  private readonly places = new Map<string, Place>();
  private readonly ownerOf = new Map<string, string>();
  private readonly byPlace: Map<string, Entrance[]>;
  private readonly accessible: PointIndex<Entrance>;

  constructor({places, entrances}: CityRecords) {
    places.forEach(place => this.places.set(place.id, place));
    const accessible: Entrance[] = [];
    entrances.forEach(entrance => {
      const place = this.places.get(entrance.placeId);
      if (place && !this.ownerOf.has(entrance.id)) {
        this.ownerOf.set(entrance.id, place.id);
      }
      if (
        place &&
        entrance.access === 'yes' &&
        !place.standalone &&
        place.access !== 'no'
      ) {
        accessible.push(entrance);
      }
    });
    this.byPlace = groupBy(entrances, ({placeId}) => placeId);
    this.accessible = new PointIndex(accessible);
  }

  /** Without a place, a shared door is its owner's. */
  find(
    entranceId: string,
    placeId = this.ownerOf.get(entranceId) ?? '',
  ): Door | undefined {
    const place = this.places.get(placeId);
    const entrance = this.byPlace
      .get(placeId)
      ?.find(({id}) => id === entranceId);
    return place && entrance && {place, entrance};
  }

  othersOf({place, entrance}: Door): Entrance[] {
    return (this.byPlace.get(place.id) ?? []).filter(
      ({id}) => id !== entrance.id,
    );
  }

  /** The accessible doors of other buildings, nearest first. */
  *accessibleNear({place, entrance}: Door): Generator<Door> {
    const seen = new Set(
      [entrance, ...this.othersOf({place, entrance})].map(({id}) => id),
    );
    for (const radiusM of ALTERNATIVE_RADII_M) {
      for (const other of this.accessible.within(entrance, radiusM)) {
        const door = this.find(other.id, other.placeId);
        const isSameBuilding =
          place.buildingId !== null &&
          door?.place.buildingId === place.buildingId;
        if (door && !isSameBuilding && !seen.has(other.id)) {
          seen.add(other.id);
          yield door;
        }
      }
    }
  }
}
