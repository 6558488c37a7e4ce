import {boundsContain, type CityInfo} from '@navmap/core';
import {
  boxCentre,
  boxOf,
  groupBy,
  lengthOf,
  lowest,
  metresBetween,
  type XY,
} from '@navmap/engine';

import type {OsmExtract} from './extract';
import type {Feature} from './ground/features';
import type {Ground} from './ground/Ground';
import {connectedRuns} from './ground/groups';
import {LineIndex} from './ground/indexes';
import type {Sites} from './places/findSites';
import {zoneAndCountry} from './zoneAndCountry';

const OSM_CREDIT = '© OpenStreetMap contributors';
/** How much farther from the middle a start may be, to be among people and not among cars. */
const DETOUR_FOR_A_FOOTWAY_M = 100;

function commonest(ground: Ground, key: string): string | undefined {
  const addressed = ground.tagged(tags => tags[key]);
  const byValue = groupBy(addressed, ({tags}) => tags[key]);
  return lowest(byValue, ([, features]) => -features.length)?.[0];
}

function middleOf(ground: Ground, sites: Sites): XY {
  const points = sites.all.map(site => site.feature.point);
  if (points.length === 0) {
    return boxCentre(boxOf(ground.openPaths.map(path => path.point)));
  }
  const median = (axis: keyof XY) =>
    Float64Array.from(points, point => point[axis]).sort()[points.length >> 1];
  return {x: median('x'), y: median('y')};
}

/** The spot near `middle` from which most of the city can be reached without stairs. */
function startNear(ground: Ground, middle: XY): XY | undefined {
  const length = (run: Feature[]) =>
    run.reduce((sum, path) => sum + lengthOf(path.vertices), 0);
  const network =
    lowest(connectedRuns(ground.openPaths), run => -length(run)) ?? [];
  const isFootway = ({tags}: Feature) =>
    /^(pedestrian|footway|living_street)$/.test(tags.highway ?? '') &&
    tags.footway !== 'crossing';
  const nearest = lowest(
    network,
    path =>
      Math.min(...path.vertices.map(vertex => metresBetween(vertex, middle))) +
      (isFootway(path) ? 0 : DETOUR_FOR_A_FOOTWAY_M),
  );
  return nearest && new LineIndex([nearest]).nearest(middle, Infinity)?.point;
}

export function cityInfo(
  ground: Ground,
  sites: Sites,
  {bounds, copyright}: OsmExtract,
  givenName: string,
): CityInfo {
  const settlements = ground
    .tagged(tags => tags.place && tags.name)
    .filter(
      ({shape, point}) =>
        shape === 'node' && boundsContain(bounds, ground.latLng(point)),
    );
  const ofRank = (rank: string) =>
    settlements.find(({tags}) => tags.place === rank);
  const town = ofRank('city') ?? ofRank('town');
  const start = startNear(ground, town?.point ?? middleOf(ground, sites));
  const centre = start
    ? ground.latLng(start)
    : {lat: (bounds[1] + bounds[3]) / 2, lng: (bounds[0] + bounds[2]) / 2};
  return {
    name:
      town?.tags.name ??
      commonest(ground, 'addr:city') ??
      ofRank('village')?.tags.name ??
      givenName,
    bounds,
    centre,
    ...zoneAndCountry(centre, commonest(ground, 'addr:country')),
    attribution:
      copyright && !copyright.includes('OpenStreetMap')
        ? copyright
        : OSM_CREDIT,
  };
}
