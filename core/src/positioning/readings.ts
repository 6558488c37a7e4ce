import type {Beacon, LatLng} from '../contract';

export interface Fix extends LatLng {
  accuracyM: number;
  /** Milliseconds since the epoch. */
  at: number;
}

export interface BeaconSighting {
  id: Beacon['id'];
  distanceM: number;
  at: number;
}

/** The best that the satellites and the beacons know together. */
export interface Position extends Fix {
  source: 'gnss' | 'beacon';
  floor: number | null;
  /** The nearest beacon in range. */
  beacon: Beacon | null;
}
