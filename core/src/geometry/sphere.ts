import type {Bounds, LatLng, LngLat} from './positions';

const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = 6371008.8 * RADIANS;

export function metresPerDegreeLng(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS);
}

/** The great-circle distance. */
export function distanceM(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return (
    (2 * Math.asin(Math.min(1, Math.sqrt(haversine))) * METRES_PER_DEGREE) /
    RADIANS
  );
}

/** Clockwise from true north, from 0 up to 360. Meant for distances within a city. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * metresPerDegreeLng(from.lat);
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** The change from one bearing to another, from -180 up to 180, right positive. */
export function turnDeg(fromBearing: number, toBearing: number): number {
  const degrees = toBearing - fromBearing + 540;
  return degrees - 360 * Math.floor(degrees / 360) - 180;
}

export function moved(from: LatLng, bearing: number, metres: number): LatLng {
  return {
    lat: from.lat + (metres * Math.cos(bearing * RADIANS)) / METRES_PER_DEGREE,
    lng:
      from.lng +
      (metres * Math.sin(bearing * RADIANS)) / metresPerDegreeLng(from.lat),
  };
}

export function fromLngLat([lng, lat]: LngLat): LatLng {
  return {lat, lng};
}

export function boundsAround({lat, lng}: LatLng, radiusM: number): Bounds {
  const halfHeight = radiusM / METRES_PER_DEGREE;
  const halfWidth = radiusM / metresPerDegreeLng(lat);
  return [lng - halfWidth, lat - halfHeight, lng + halfWidth, lat + halfHeight];
}

export function boundsOf(points: Iterable<LngLat>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function boundsContain(
  [west, south, east, north]: Bounds,
  {lat, lng}: LatLng,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
