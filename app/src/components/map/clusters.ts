import {boundsOf, type FacilityType, type NamedFacility} from '@navmap/core';
import Supercluster from 'supercluster';

import {
  type Camera,
  cameraFitting,
  dpPerDegree,
  MAX_ZOOM,
  type Size,
} from './camera';

/** One marker's worth of facilities. It stands on the first. */
export type Cluster = NamedFacility[];

export const MAX_MARKERS = 120;
/** Far enough that two round 48 dp targets cannot overlap. */
const MARKER_SPACING_DP = 52;
const ZOOM_PER_PRESS = {least: 1, most: 2};

/** Wider on a large screen, so that even the tightest packing stays within MAX_MARKERS. */
function spacingDp({width, height}: Size): number {
  const tightestPacking = (gap: number) =>
    ((width + gap) * (height + gap)) / ((gap * gap * Math.sqrt(3)) / 2);
  let gap = MARKER_SPACING_DP;
  while (tightestPacking(gap) > MAX_MARKERS) {
    gap++;
  }
  return gap;
}

/**
 * Supercluster keeps 32-bit coordinates, which are metres wide at street level. So it is given the
 * screen instead of the globe: dp from the middle, laid on the equator, and clustered at one zoom.
 */
const DEGREES_PER_DP = 0.001;

/** Each facility is in exactly one cluster. They must already be filtered, and all in view. */
export function clusterFacilities(
  facilities: readonly NamedFacility[],
  {centre, zoom}: Camera,
  size: Size,
): Cluster[] {
  const eastScale = dpPerDegree(zoom) * DEGREES_PER_DP;
  const northScale = eastScale / Math.cos((centre.lat * Math.PI) / 180);
  return new Supercluster<NamedFacility, {members: Cluster}>({
    maxZoom: 0,
    extent: 360 / DEGREES_PER_DP,
    radius: spacingDp(size),
    map: facility => ({members: [facility]}),
    reduce: (cluster, {members}) => cluster.members.push(members[0]),
  })
    .load(
      facilities.map(facility => ({
        type: 'Feature',
        properties: facility,
        geometry: {
          type: 'Point',
          coordinates: [
            (facility.lng - centre.lng) * eastScale,
            (facility.lat - centre.lat) * northScale,
          ],
        },
      })),
    )
    .getClusters([-180, -85, 180, 85], 0)
    .map(({properties}) =>
      'members' in properties ? properties.members : [properties],
    );
}

/** How many of each type a cluster holds, the commonest first. */
export function holdingsOf(cluster: Cluster) {
  const counts = new Map<FacilityType, number>();
  for (const {type} of cluster) {
    counts.set(type, (counts.get(type) ?? 0) + 1);
  }
  return [...counts]
    .map(([type, count]) => ({type, count}))
    .sort((a, b) => b.count - a.count);
}

/** True when zooming in would never part the cluster, as with toilets on three floors. */
export function isOneSpot(
  cluster: Cluster,
  {zoom}: Camera,
  size: Size,
): boolean {
  const [first] = cluster;
  const reachDeg = spacingDp(size) / dpPerDegree(MAX_ZOOM);
  const stretch = 1 / Math.cos((first.lat * Math.PI) / 180);
  return (
    zoom >= MAX_ZOOM ||
    cluster.every(
      ({lat, lng}) =>
        Math.hypot(lng - first.lng, (lat - first.lat) * stretch) <= reachDeg,
    )
  );
}

export function cameraOpening(
  cluster: Cluster,
  from: Camera,
  size: Size,
): Camera {
  const {centre, zoom} = cameraFitting(
    boundsOf(cluster.map(({lng, lat}) => [lng, lat])),
    size,
    {x: MARKER_SPACING_DP, y: MARKER_SPACING_DP},
  );
  const step = Math.min(
    ZOOM_PER_PRESS.most,
    Math.max(ZOOM_PER_PRESS.least, zoom - from.zoom),
  );
  return {centre, zoom: Math.min(MAX_ZOOM, from.zoom + step)};
}
