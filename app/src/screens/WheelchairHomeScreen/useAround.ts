import {
  boundsAround,
  boundsContain,
  distanceM,
  type LatLng,
  type NamedFacility,
  usableAccess,
  withinRadius,
} from '@navmap/core';
import {useMemo} from 'react';

import {type Camera, type Size, visibleBounds} from '@/components/map/camera';
import {useFacilities} from '@/hooks/useFacilities';

const RADIUS_STEP_M = 50;
/** How far an empty view looks for the nearest. It is loaded ahead, so that a switch needs no request. */
const LEAST_REACH_M = 500;

const NONE: NamedFacility[] = [];

/** The smallest round circle that takes in the view: around the traveller if she is in it, or else around its middle. */
function circleOver(camera: Camera, size: Size, traveller: LatLng | null) {
  const bounds = visibleBounds(camera, size);
  const [west, south, east, north] = bounds;
  const origin =
    traveller && boundsContain(bounds, traveller) ? traveller : camera.centre;
  const farthestM = Math.max(
    ...[south, north].flatMap(lat =>
      [west, east].map(lng => distanceM(origin, {lat, lng})),
    ),
  );
  const radiusM = Math.ceil(farthestM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return {origin, radiusM, reachM: Math.max(radiusM, LEAST_REACH_M)};
}

/** What the list holds. It is a circle, since "nearest first" from a rectangle would skip what lies just beside it. */
export function useAround(
  camera: Camera | null,
  size: Size,
  traveller: LatLng | null,
) {
  const {origin, radiusM, reachM} = camera
    ? circleOver(camera, size, traveller)
    : {origin: null, radiusM: 0, reachM: 0};
  const circle = useFacilities(origin && boundsAround(origin, radiusM));
  const reach = useFacilities(origin && boundsAround(origin, reachM));
  return {
    ...circle,
    origin,
    radiusM,
    aroundTraveller: origin === traveller,
    facilities: useMemo(
      () => (origin ? withinRadius(circle.facilities, origin, radiusM) : NONE),
      [circle.facilities, origin, radiusM],
    ),
    /** Empty unless all of it is at hand, as nothing else can tell which is the nearest. */
    inReach: useMemo(
      () =>
        origin && reach.coverage === 'complete'
          ? withinRadius(reach.facilities, origin, reachM)
          : NONE,
      [reach.facilities, reach.coverage, origin, reachM],
    ),
  };
}

export const nearestFirst = (facilities: NamedFacility[], from: LatLng) =>
  facilities
    .map(facility => ({facility, awayM: distanceM(from, facility)}))
    .sort((a, b) => a.awayM - b.awayM);

export const nearestUsable = (facilities: NamedFacility[], from: LatLng) =>
  nearestFirst(facilities, from).find(
    ({facility}) => usableAccess(facility) !== 'no',
  );
