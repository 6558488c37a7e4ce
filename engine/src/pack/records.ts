import type {Beacon, Entrance, Facility, IndoorMap, Place} from '@navmap/core';

export interface CityRecords {
  places: Place[];
  /** Of the records that share a door's id, its owner's comes first. */
  entrances: Entrance[];
  /** Without entrances: their facilities are derived from `entrances` when a city is loaded. */
  facilities: Facility[];
  beacons: Beacon[];
  indoorMaps: IndoorMap[];
}
