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
import {nodesOn, polygonsOf, type Feature} from './ground/features';
import type {Ground} from './ground/Ground';
import {FeatureIndex} from './ground/indexes';
import {oneLine} from './notes';
import {BOTTOM_TO_TOP} from './recordRules';
import {isLift, isPrivate, levelsOf} from './tagValues';

const isSpace = ({shape, tags}: Feature) =>
  shape === 'area' && /^(room|corridor|area|shop)$/.test(tags.indoor ?? '');

const isDoor = (tags: Tags) =>
  (tags.door ?? tags.entrance) !== undefined || tags.indoor === 'door';

const floorsOf = ({tags}: Feature) => levelsOf(tags).filter(Number.isInteger);

function kindOf(feature: Feature): IndoorKind | undefined {
  const {tags, shape} = feature;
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
  if (!isSpace(feature)) {
    return shape === 'area' && tags.indoor === 'level' ? 'outline' : undefined;
  }
  if (tags.indoor === 'corridor' || tags.room === 'corridor') {
    return 'corridor';
  }
  return tags.indoor === 'area' ? 'area' : 'room';
}

function drawn(
  ground: Ground,
  feature: Feature,
  kind: IndoorKind,
): FloorPlan['features'][number] {
  const position = (point: XY) => {
    const {lat, lng} = ground.latLng(point);
    return [lng, lat];
  };
  const polygons = polygonsOf(feature).map(rings =>
    rings.map(ring => ring.map(position)),
  );
  const name =
    kind === 'outline' ? '' : (feature.tags.name ?? feature.tags.ref ?? '');
  return {
    type: 'Feature',
    properties: {kind, name: oneLine(name)},
    geometry:
      polygons.length === 0
        ? {type: 'Point', coordinates: position(feature.point)}
        : polygons.length === 1
          ? {type: 'Polygon', coordinates: polygons[0]}
          : {type: 'MultiPolygon', coordinates: polygons},
  };
}

function floorPlan(
  ground: Ground,
  building: Feature,
  onFloor: Feature[],
): FloorPlan {
  // A door with no level of its own is on the floor of the room that it opens.
  const roomDoors = onFloor
    .filter(isSpace)
    .flatMap(nodesOn)
    .filter(node => isDoor(node.tags) && floorsOf(node).length === 0);
  const byKind = groupBy(new Set([...onFloor, ...roomDoors]), kindOf);
  if (!byKind.has('outline')) {
    byKind.set('outline', [building]);
  }
  // A flight or a lift car inside its drawn shaft needs no second mark.
  const shafts = new FeatureIndex(
    onFloor.filter(({shape}) => shape === 'area'),
  );
  const isMarked = (feature: Feature, kind: IndoorKind) =>
    feature.shape !== 'area' &&
    shafts.holding(feature).some(area => kindOf(area) === kind);
  return {
    type: 'FeatureCollection',
    features: BOTTOM_TO_TOP.flatMap(kind =>
      (byKind.get(kind) ?? [])
        .filter(feature => !isMarked(feature, kind))
        .map(feature => drawn(ground, feature, kind)),
    ),
  };
}

/** A plan for each floor of each building that has rooms or corridors mapped on it. */
export function indoorMaps(ground: Ground): IndoorMap[] {
  const levelled = ground
    .tagged(tags => tags.level ?? tags.repeat_on)
    .filter(feature => kindOf(feature) && floorsOf(feature).length > 0);
  const maps: IndoorMap[] = [];
  for (const [building, inside] of groupBy(levelled, feature =>
    ground.buildingOf(feature),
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
              ground,
              building,
              inside.filter(feature => floorsOf(feature).includes(level)),
            ),
          })),
      });
    }
  }
  return maps;
}
