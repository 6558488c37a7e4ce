import type {LatLng} from './positions';
import {METRES_PER_DEGREE, metresPerDegreeLng} from './sphere';

/** A flat map in metres, x east and y north, that is true near its origin. */
export interface LocalPlane {
  x(lng: number): number;
  y(lat: number): number;
  lng(x: number): number;
  lat(y: number): number;
}

export function localPlane(origin: LatLng): LocalPlane {
  const eastScale = metresPerDegreeLng(origin.lat);
  return {
    x: lng => (lng - origin.lng) * eastScale,
    y: lat => (lat - origin.lat) * METRES_PER_DEGREE,
    lng: x => origin.lng + x / eastScale,
    lat: y => origin.lat + y / METRES_PER_DEGREE,
  };
}

/** How far along a to b, from 0 to 1, the point closest to p lies. Takes numbers, as hot loops call it. */
export function closestFraction(
  px: number,
  py: number,
  ax: number,
  ay: number,
  bx: number,
  by: number,
): number {
  const dx = bx - ax;
  const dy = by - ay;
  const lengthSquared = dx * dx + dy * dy;
  if (lengthSquared === 0) {
    return 0;
  }
  return Math.max(
    0,
    Math.min(1, ((px - ax) * dx + (py - ay) * dy) / lengthSquared),
  );
}
