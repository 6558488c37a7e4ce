import {
  boundsOf,
  facilityTypes,
  type LatLng,
  type NamedFacility,
} from '@navmap/core';

import {
  type Camera,
  cameraFitting,
  dpPerDegree,
  MAX_ZOOM,
  northStretch,
  type Size,
} from './camera';

/** One marker's worth of facilities. It stands on the first. */
export type Cluster = NamedFacility[];

/** Half of them are for entrances, and half for everything else. */
export const MAX_MARKERS = 64;
/** Far enough that two round 48 dp targets cannot overlap. */
const MARKER_SPACING_DP = 52;
const WIDER_BY = 1.2;
/** In a crowd every marker is only a count, and fewer of them leave the streets in sight. */
const CROWD = {facilities: 250, maxMarkers: 20};
const ZOOM_PER_PRESS = {least: 1, most: 2};

function isWithin(a: LatLng, b: LatLng, reachDeg: number, stretch: number) {
  const east = a.lng - b.lng;
  const north = (a.lat - b.lat) * stretch;
  return east * east + north * north <= reachDeg * reachDeg;
}

/** Null as soon as it would take more than `most`. There are so few that trying each is quicker than a spatial index. */
function gather(
  facilities: readonly NamedFacility[],
  anchors: readonly NamedFacility[],
  reachDeg: number,
  stretch: number,
  most: number,
): Cluster[] | null {
  const clusters: Cluster[] = [];
  // Plain numbers, as each is read thousands of times.
  const easts: number[] = [];
  const norths: number[] = [];
  function clusterOf(facility: NamedFacility) {
    const east = facility.lng / reachDeg;
    const north = (facility.lat * stretch) / reachDeg;
    for (let at = 0; at < clusters.length; at++) {
      const across = east - easts[at];
      const up = north - norths[at];
      if (across * across + up * up <= 1) {
        return clusters[at];
      }
    }
    easts.push(east);
    norths.push(north);
    return clusters[clusters.push([facility]) - 1];
  }
  anchors.forEach(clusterOf);
  for (let at = 0; at < facilities.length && clusters.length <= most; at++) {
    const cluster = clusterOf(facilities[at]);
    if (cluster[0] !== facilities[at]) {
      cluster.push(facilities[at]);
    }
  }
  return clusters.length <= most ? clusters : null;
}

/**
 * From north to south, with each facility in exactly one, and no wider apart than the bound on markers needs.
 * Those that `before` stood on get the first claim, so that markers stay put through a toggle or a drag.
 */
export function clusterFacilities(
  facilities: readonly NamedFacility[],
  {centre, zoom}: Camera,
  before: readonly Cluster[],
): Cluster[] {
  const anchors = before
    .map(([first]) => first)
    .filter(first => facilities.includes(first));
  const stretch = northStretch(centre);
  const most =
    facilities.length > CROWD.facilities ? CROWD.maxMarkers : MAX_MARKERS / 2;
  for (let gapDp = MARKER_SPACING_DP; ; gapDp *= WIDER_BY) {
    const reachDeg = gapDp / dpPerDegree(zoom);
    const clusters = gather(facilities, anchors, reachDeg, stretch, most);
    if (clusters) {
      return clusters.sort(([a], [b]) => b.lat - a.lat);
    }
  }
}

/** How many of each type a cluster holds, in the order of the chips. */
export function holdingsOf(cluster: Cluster) {
  const holdings = facilityTypes.map(type => ({type, count: 0}));
  for (const {type} of cluster) {
    holdings[facilityTypes.indexOf(type)].count++;
  }
  return holdings.filter(({count}) => count > 0);
}

/** True when zooming in would never part the cluster, as with toilets on three floors. */
export function isOneSpot(cluster: Cluster, {zoom}: Camera): boolean {
  const [first] = cluster;
  const reachDeg = MARKER_SPACING_DP / dpPerDegree(MAX_ZOOM);
  const stretch = northStretch(first);
  return (
    zoom >= MAX_ZOOM ||
    cluster.every(one => isWithin(one, first, reachDeg, stretch))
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
