import type {Entrance, Place} from '@navmap/core';

import {PointIndex} from '../city/PointIndex';
import type {CityRecords} from '../city/records';

/** How far from the door that was asked for another building is looked for, in widening circles. */
const ALTERNATIVE_RADII_M = [200, 1000];

export interface Door {
  place: Place;
  entrance: Entrance;
}

/** The city's entrances, each with its place. */
export class Doors {
  private readonly byId = new Map<string, Door[]>();
  private readonly byPlace = new Map<string, Door[]>();
  private readonly accessible: PointIndex<Door & {lat: number; lng: number}>;

  constructor({places, entrances}: CityRecords) {
    const placeById = new Map(places.map(place => [place.id, place]));
    const doors = entrances.flatMap(entrance => {
      const place = placeById.get(entrance.placeId);
      return place ? {place, entrance} : [];
    });
    const file = (groups: Map<string, Door[]>, key: string, door: Door) =>
      groups.get(key)?.push(door) ?? groups.set(key, [door]);
    for (const door of doors) {
      file(this.byId, door.entrance.id, door);
      file(this.byPlace, door.place.id, door);
    }
    this.accessible = new PointIndex(
      doors
        .filter(
          ({place, entrance}) =>
            entrance.access === 'yes' &&
            !place.standalone &&
            place.access !== 'no',
        )
        .map(door => ({
          ...door,
          lat: door.entrance.lat,
          lng: door.entrance.lng,
        })),
    );
  }

  /** Without a place, a shared door is its owner's. */
  find(entranceId: string, placeId?: string): Door | undefined {
    return this.byId
      .get(entranceId)
      ?.find(({place}) => placeId === undefined || place.id === placeId);
  }

  othersOf({place, entrance}: Door): Entrance[] {
    return (this.byPlace.get(place.id) ?? [])
      .map(door => door.entrance)
      .filter(({id}) => id !== entrance.id);
  }

  /** The accessible doors of other buildings, nearest first. */
  *accessibleNear({place, entrance}: Door): Generator<Door> {
    const seen = new Set(
      [entrance, ...this.othersOf({place, entrance})].map(({id}) => id),
    );
    for (const radiusM of ALTERNATIVE_RADII_M) {
      for (const other of this.accessible.within(entrance, radiusM)) {
        const isSameBuilding =
          place.buildingId !== null &&
          other.place.buildingId === place.buildingId;
        if (!isSameBuilding && !seen.has(other.entrance.id)) {
          seen.add(other.entrance.id);
          yield {place: other.place, entrance: other.entrance};
        }
      }
    }
  }
}
