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
import {BOTTOM_TO_TOP} from './recordRules';
import {isLift, isPrivate, levelsOf} from './tagValues';

const isSpace = ({shape, tags}: MapElement) =>
  shape === 'area' && /^(room|corridor|area|shop)$/.test(tags.indoor ?? '');

const isDoor = (tags: Tags) =>
  (tags.door ?? tags.entrance) !== undefined || tags.indoor === 'door';

const floorsOf = ({tags}: MapElement) => levelsOf(tags).filter(Number.isInteger);

function kindOf(element: MapElement): IndoorKind | undefined {
  const {tags, shape} = element;
  if (isLift(tags) && !isPrivate(tags)) {
    return 'lift';
  }
  if (isToilet(tags) && !isPrivate(tags)) {
    return 'toilet';
  }
  if (
    tags.highway === 'steps' ||
    tags.room === 'stairs' ||
    tags.stairs === 'yes'
  ) {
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
  return tags.indoor === 'area' ? 'area' : 'room';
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
  const name =
    kind === 'outline' ? '' : (element.tags.name ?? element.tags.ref ?? '');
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

/** A plan for each floor of each building that has rooms or corridors mapped on it. */
export function indoorMaps(map: IndexedMap): IndoorMap[] {
  const levelled = map
    .tagged('level repeat_on')
    .filter(element => kindOf(element) && floorsOf(element).length > 0);
  const maps: IndoorMap[] = [];
  for (const [building, inside] of groupBy(levelled, element =>
    map.buildingOf(element),
  )) {
    const levels = [...new Set(inside.filter(isSpace).flatMap(floorsOf))];
    if (building?.shape === 'area' && levels.length > 0) {
      maps.push({
        buildingId: building.id,
        floors: levels
          .sort((a, b) => a - b)
          .map(level => ({
            level,
            name: capitalised(floorWords(level)),
            geojson: floorPlan(
              map,
              building,
              inside.filter(element => floorsOf(element).includes(level)),
            ),
          })),
      });
    }
  }
  return maps;
}
