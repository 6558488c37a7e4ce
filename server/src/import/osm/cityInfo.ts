import {boundsContain, type CityInfo} from '@navmap/core';
import {
  boxCentre,
  boxOf,
  groupBy,
  lowest,
  metresBetween,
  type XY,
} from '@navmap/engine';

import type {OsmExtract} from './extract';
import type {MapElement} from './indexed/MapElement';
import type {IndexedMap} from './indexed/IndexedMap';
import {connectedRuns} from './indexed/groups';
import {LineIndex} from './indexed/indexes';
import type {Sites} from './places/findSites';
import {zoneAndCountry} from './zoneAndCountry';

const OSM_CREDIT = '© OpenStreetMap contributors';
/** How much farther from the middle a start may be, to be among people and not among cars. */
const DETOUR_FOR_A_FOOTWAY_M = 100;

function commonest(map: IndexedMap, key: string): string | undefined {
  const addressed = map.tagged(key);
  const byValue = groupBy(addressed, ({tags}) => tags[key]);
  return lowest(byValue, ([, elements]) => -elements.length)?.[0];
}

function middleOf(map: IndexedMap, sites: Sites): XY {
  const points = sites.all.map(site => site.element.point);
  if (points.length === 0) {
    return boxCentre(boxOf(map.openPaths.map(path => path.point)));
  }
  const median = (axis: keyof XY) =>
    Float64Array.from(points, point => point[axis]).sort()[points.length >> 1];
  return {x: median('x'), y: median('y')};
}

/** The spot near `middle` from which most of the city can be reached without stairs. */
function startNear(map: IndexedMap, middle: XY): XY | undefined {
  const length = (run: MapElement[]) =>
    run.reduce((sum, path) => sum + path.lengthM, 0);
  const network =
    lowest(connectedRuns(map.openPaths), run => -length(run)) ?? [];
  const isFootway = ({tags}: MapElement) =>
    /^(pedestrian|footway|living_street)$/.test(tags.highway ?? '') &&
    tags.footway !== 'crossing';
  const nearest = lowest(
    network,
    path =>
      Math.min(
        ...path.nodes.map(node => metresBetween(path.pointAt(node), middle)),
      ) + (isFootway(path) ? 0 : DETOUR_FOR_A_FOOTWAY_M),
  );
  return nearest && new LineIndex([nearest]).nearest(middle, Infinity)?.point;
}

export function cityInfo(
  map: IndexedMap,
  sites: Sites,
  {bounds, copyright}: Pick<OsmExtract, 'bounds' | 'copyright'>,
  givenName: string,
): CityInfo {
  const settlements = map
    .tagged('place', tags => tags.name)
    .filter(
      ({shape, point}) =>
        shape === 'node' && boundsContain(bounds, map.latLng(point)),
    );
  const ofRank = (rank: string) =>
    settlements.find(({tags}) => tags.place === rank);
  const town = ofRank('city') ?? ofRank('town');
  const start = startNear(map, town?.point ?? middleOf(map, sites));
  const centre = start
    ? map.latLng(start)
    : {lat: (bounds[1] + bounds[3]) / 2, lng: (bounds[0] + bounds[2]) / 2};
  return {
    name:
      town?.tags.name ??
      commonest(map, 'addr:city') ??
      ofRank('village')?.tags.name ??
      givenName,
    bounds,
    centre,
    ...zoneAndCountry(centre, commonest(map, 'addr:country')),
    attribution:
      copyright && !copyright.includes('OpenStreetMap')
        ? copyright
        : OSM_CREDIT,
  };
}
