import {boundsOf, facilityTypes, type NamedFacility} from '@navmap/core';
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

export const MAX_MARKERS = 64;
/** Far enough that two round 48 dp targets cannot overlap. */
const MARKER_SPACING_DP = 52;
const ZOOM_PER_PRESS = {least: 1, most: 2};

/** Wider for a crowd, so that even the tightest packing stays within MAX_MARKERS. */
function spacingDp(count: number, {width, height}: Size): number {
  const tightestPacking = (gap: number) =>
    ((width + gap) * (height + gap)) / ((gap * gap * Math.sqrt(3)) / 2);
  let gap = MARKER_SPACING_DP;
  while (Math.min(count, tightestPacking(gap)) > MAX_MARKERS) {
    gap++;
  }
  return gap;
}

/**
 * Supercluster keeps 32-bit coordinates, which are metres wide at street level. So it is given the
 * screen instead of the globe: dp from the middle, laid on the equator, and clustered at one zoom.
 */
const DEGREES_PER_DP = 0.001;

/**
 * From north to south, with each facility in exactly one. They must already be filtered, and all in view.
 * Those that `before` stood on get the first claim, so that markers stay put through a toggle or a drag.
 */
export function clusterFacilities(
  facilities: readonly NamedFacility[],
  {centre, zoom}: Camera,
  size: Size,
  before: Cluster[],
): Cluster[] {
  const anchors = new Set(before.map(([first]) => first));
  const [kept, others]: NamedFacility[][] = [[], []];
  for (const facility of facilities) {
    (anchors.has(facility) ? kept : others).push(facility);
  }
  const eastScale = dpPerDegree(zoom) * DEGREES_PER_DP;
  const northScale = eastScale / Math.cos((centre.lat * Math.PI) / 180);
  return new Supercluster<NamedFacility, {members: Cluster}>({
    maxZoom: 0,
    extent: 360 / DEGREES_PER_DP,
    radius: spacingDp(facilities.length, size),
    map: facility => ({members: [facility]}),
    reduce: (cluster, {members}) => cluster.members.push(members[0]),
  })
    .load(
      kept.concat(others).map(facility => ({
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
    )
    .sort(([a], [b]) => b.lat - a.lat);
}

/** How many of each type a cluster holds, in the order of the chips. */
export function holdingsOf(cluster: Cluster) {
  return facilityTypes
    .map(type => ({
      type,
      count: cluster.reduce((sum, one) => sum + Number(one.type === type), 0),
    }))
    .filter(({count}) => count > 0);
}

/** True when zooming in would never part the cluster, as with toilets on three floors. */
export function isOneSpot(cluster: Cluster, {zoom}: Camera): boolean {
  const [first] = cluster;
  const reachDeg = MARKER_SPACING_DP / dpPerDegree(MAX_ZOOM);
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
