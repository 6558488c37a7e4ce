import {type Bounds, boundsOf, type LatLng} from '@navmap/core';

/** North is always up. At zoom 0 the world is 256 dp wide, as Google counts it. */
export interface Camera {
  centre: LatLng;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 11;
export const STREET_ZOOM = 17;
export const MAX_ZOOM = 20;

const RADIANS = Math.PI / 180;

export const clampZoom = (zoom: number) =>
  Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

export const dpPerDegree = (zoom: number) => (256 * 2 ** zoom) / 360;

/** How much longer a degree of latitude is drawn than one of longitude. */
export const northStretch = ({lat}: LatLng) => 1 / Math.cos(lat * RADIANS);

/** Web Mercator's northing, in degrees of longitude. */
const northing = (lat: number) => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const latitudeAt = (north: number) =>
  Math.atan(Math.sinh(north * RADIANS)) / RADIANS;

export function visibleBounds({centre, zoom}: Camera, size: Size): Bounds {
  const halfWidth = size.width / 2 / dpPerDegree(zoom);
  const halfHeight = size.height / 2 / dpPerDegree(zoom);
  return [
    centre.lng - halfWidth,
    latitudeAt(northing(centre.lat) - halfHeight),
    centre.lng + halfWidth,
    latitudeAt(northing(centre.lat) + halfHeight),
  ];
}

/** The closest camera that shows all of `bounds` with a margin on every side. */
export function cameraFitting(
  [west, south, east, north]: Bounds,
  size: Size,
  marginDp: {x: number; y: number},
): Camera {
  const room = (side: number, margin: number) =>
    Math.max(side - 2 * margin, side / 3);
  const scale = Math.min(
    room(size.width, marginDp.x) / (east - west),
    room(size.height, marginDp.y) / (northing(north) - northing(south)),
  );
  return {
    centre: {
      lat: latitudeAt((northing(south) + northing(north)) / 2),
      lng: (west + east) / 2,
    },
    zoom: clampZoom(Math.log2(scale / dpPerDegree(0))),
  };
}

/** Shows these spots with room for their markers, from no closer than street level. */
export function cameraShowing(spots: LatLng[], size: Size): Camera {
  const {centre, zoom} = cameraFitting(
    boundsOf(spots.map(({lng, lat}) => [lng, lat])),
    size,
    {x: 48, y: 48},
  );
  return {centre, zoom: Math.min(zoom, STREET_ZOOM)};
}

/** True when the two differ by less than the eye can see. */
export function sameView(a: Camera, b: Camera): boolean {
  const apartDeg = Math.hypot(
    a.centre.lng - b.centre.lng,
    northing(a.centre.lat) - northing(b.centre.lat),
  );
  return Math.abs(a.zoom - b.zoom) < 0.01 && apartDeg * dpPerDegree(a.zoom) < 1;
}
