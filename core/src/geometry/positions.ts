export interface LatLng {
  lat: number;
  lng: number;
}

export type LngLat = [lng: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];
