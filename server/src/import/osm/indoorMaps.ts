import {
  capitalised,
  floorWords,
  type FloorPlan,
  type IndoorKind,
  type IndoorMap,
} from '@navmap/core';
import {groupBy, type XY} from '@navmap/engine';

import type {Tags} from './extract';
import {isToilet} from './facilities/toilets';
import {polygonsOf, type MapElement} from './indexed/MapElement';
import type {IndexedMap} from './indexed/IndexedMap';
import {ElementIndex} from './indexed/indexes';
import {oneLine} from './notes';
import {isStation, useOf} from './places/categories';
import type {Sites} from './places/findSites';
import {BOTTOM_TO_TOP} from './recordRules';
import {isDoor, isLift, isPrivate, isStairwell, levelsOf} from './vocabulary';

/** A station's halls and platforms are often mapped only as surfaces on a level. */
const isConcourse = (tags: Tags) =>
  /^(pedestrian|footway|platform)$/.test(tags.highway ?? tags.railway ?? '') ||
  tags.public_transport === 'platform';

const isSpace = ({shape, tags}: MapElement) =>
  shape === 'area' &&
  (/^(room|corridor|area|shop)$/.test(tags.indoor ?? '') ||
    (tags.indoor === 'yes' &&
      !tags.building &&
      (isConcourse(tags) || useOf(tags) !== undefined)));

const floorsOf = ({tags}: MapElement) =>
  levelsOf(tags).filter(Number.isInteger);

function kindOf(element: MapElement): IndoorKind | undefined {
  const {tags, shape} = element;
  if (isLift(tags) && !isPrivate(tags)) {
    return 'lift';
  }
  if (isToilet(tags) && !isPrivate(tags)) {
    return 'toilet';
  }
  if (tags.highway === 'steps' || isStairwell(tags)) {
    return 'stairs';
  }
  if (shape === 'node') {
    return isDoor(tags) ? 'door' : undefined;
  }
  if (!isSpace(element)) {
    return shape === 'area' && tags.indoor === 'level' ? 'outline' : undefined;
  }
  if (tags.indoor === 'corridor' || tags.room === 'corridor') {
    return 'corridor';
  }
  return tags.indoor === 'area' || isConcourse(tags) ? 'area' : 'room';
}

function labelOf({name, ref, railway}: Tags): string {
  return ref && railway === 'platform'
    ? `Platform ${ref.replaceAll(';', ' and ')}`
    : (name ?? ref ?? '');
}

function drawn(
  map: IndexedMap,
  element: MapElement,
  kind: IndoorKind,
): FloorPlan['features'][number] {
  const position = (point: XY) => {
    const {lat, lng} = map.latLng(point);
    return [lng, lat];
  };
  const polygons = polygonsOf(element).map(rings =>
    rings.map(ring => ring.map(node => position(element.pointAt(node)))),
  );
  const name = kind === 'outline' ? '' : labelOf(element.tags);
  return {
    type: 'Feature',
    properties: {kind, name: oneLine(name)},
    geometry:
      polygons.length === 0
        ? {type: 'Point', coordinates: position(element.point)}
        : polygons.length === 1
          ? {type: 'Polygon', coordinates: polygons[0]}
          : {type: 'MultiPolygon', coordinates: polygons},
  };
}

function floorPlan(
  map: IndexedMap,
  building: MapElement,
  onFloor: MapElement[],
): FloorPlan {
  // A door with no level of its own is on the floor of the room that it opens.
  const roomDoors = onFloor
    .filter(isSpace)
    .flatMap(({taggedNodes}) => taggedNodes)
    .filter(node => isDoor(node.tags) && floorsOf(node).length === 0);
  const byKind = groupBy(new Set([...onFloor, ...roomDoors]), kindOf);
  if (!byKind.has('outline')) {
    byKind.set('outline', [building]);
  }
  // A flight or a lift car inside its drawn shaft needs no second mark.
  const shafts = new ElementIndex(
    onFloor.filter(({shape}) => shape === 'area'),
  );
  const isMarked = (element: MapElement, kind: IndoorKind) =>
    element.shape !== 'area' &&
    shafts.holding(element).some(area => kindOf(area) === kind);
  return {
    type: 'FeatureCollection',
    features: BOTTOM_TO_TOP.flatMap(kind =>
      (byKind.get(kind) ?? [])
        .filter(element => !isMarked(element, kind))
        .map(element => drawn(map, element, kind)),
    ),
  };
}

/** The stations that are mapped as their grounds. Their floors reach far beyond any one building. */
export const stationsOf = (sites: Sites) =>
  new ElementIndex(
    sites.all
      .filter(({category, building}) => category === 'station' && !building)
      .map(({element}) => element)
      .filter(({shape}) => shape === 'area'),
  );

/** A plan for each floor of each building or station that has rooms, halls or corridors mapped on it. */
export function indoorMaps(
  map: IndexedMap,
  stations: ElementIndex,
): IndoorMap[] {
  const levelled = map
    .tagged('level floor repeat_on')
    .filter(element => kindOf(element) && floorsOf(element).length > 0);
  const holders = [
    ...groupBy(levelled, element => map.buildingOf(element)),
    ...groupBy(levelled, element => stations.holding(element).at(-1)),
  ];
  return holders.flatMap(([holder, inside]) => {
    const spaces = inside.filter(isSpace);
    if (holder?.shape !== 'area' || spaces.length === 0) {
      return [];
    }
    const levels = new Set(spaces.flatMap(floorsOf));
    // Where a station's lifts and stairs come out matters, even with no hall mapped there.
    if (isStation(holder.tags) && inside.flatMap(floorsOf).includes(0)) {
      levels.add(0);
    }
    return {
      buildingId: holder.id,
      floors: [...levels]
        .sort((a, b) => a - b)
        .map(level => ({
          level,
          name: capitalised(floorWords(level)),
          geojson: floorPlan(
            map,
            holder,
            inside.filter(element => floorsOf(element).includes(level)),
          ),
        })),
    };
  });
}
