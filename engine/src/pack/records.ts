import type {
  Beacon,
  Entrance,
  Facility,
  IndoorMap,
  LatLng,
  Place,
  RoadCrossing,
} from '@navmap/core';

/** A spot that the team has closed to every route. */
export interface Closure extends LatLng {
  id: string;
  /** Null closes the spot on every floor. */
  floor: number | null;
  /** It is closed while the clock, in milliseconds, is before this. */
  until: number;
  note: string;
}

export interface CityRecords {
  places: Place[];
  /** Of the records that share a door's id, its owner's comes first. */
  entrances: Entrance[];
  /** Without entrances: their facilities are derived from `entrances` when a city is loaded. */
  facilities: Facility[];
  beacons: Beacon[];
  indoorMaps: IndoorMap[];
  crossings: RoadCrossing[];
  closures: Closure[];
}
