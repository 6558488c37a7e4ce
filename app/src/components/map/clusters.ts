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
  type Size,
} from './camera';

/** One marker's worth of facilities. It stands on the first. */
export type Cluster = NamedFacility[];

export const MAX_MARKERS = 64;
/** Far enough that two round 48 dp targets cannot overlap. */
const MARKER_SPACING_DP = 52;
/** In a crowd every marker is only a count, and fewer of them leave the streets in sight. */
const CROWD = {facilities: 500, maxMarkers: 40};
const ZOOM_PER_PRESS = {least: 1, most: 2};

/** Wide enough that even the tightest packing stays within the bound. */
function spacingDp(count: number, {width, height}: Size): number {
  const tightestPacking = (gap: number) =>
    ((width + gap) * (height + gap)) / ((gap * gap * Math.sqrt(3)) / 2);
  const most = count > CROWD.facilities ? CROWD.maxMarkers : MAX_MARKERS;
  let gap = MARKER_SPACING_DP;
  while (Math.min(count, tightestPacking(gap)) > most) {
    gap++;
  }
  return gap;
}

/** How much longer a degree of latitude is drawn than one of longitude. */
const northStretch = ({lat}: LatLng) => 1 / Math.cos((lat * Math.PI) / 180);

function isWithin(a: LatLng, b: LatLng, reachDeg: number, stretch: number) {
  const east = a.lng - b.lng;
  const north = (a.lat - b.lat) * stretch;
  return east * east + north * north <= reachDeg * reachDeg;
}

/**
 * From north to south, with each facility in exactly one. They must already be filtered, and all in view.
 * Those that `before` stood on get the first claim, so that markers stay put through a toggle or a drag.
 * There are so few markers that trying each is quicker than building a spatial index for every toggle.
 */
export function clusterFacilities(
  facilities: readonly NamedFacility[],
  {centre, zoom}: Camera,
  size: Size,
  before: Cluster[],
): Cluster[] {
  const reachDeg = spacingDp(facilities.length, size) / dpPerDegree(zoom);
  const stretch = northStretch(centre);
  const anchors = new Set(before.map(([first]) => first));
  const clusters: Cluster[] = [];
  const join = (facility: NamedFacility) => {
    for (let at = 0; at < clusters.length; at++) {
      if (isWithin(facility, clusters[at][0], reachDeg, stretch)) {
        clusters[at].push(facility);
        return;
      }
    }
    clusters.push([facility]);
  };
  const others: NamedFacility[] = [];
  for (const facility of facilities) {
    if (anchors.has(facility)) {
      join(facility);
    } else {
      others.push(facility);
    }
  }
  others.forEach(join);
  return clusters.sort(([a], [b]) => b.lat - a.lat);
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
