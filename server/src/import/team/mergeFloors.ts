import {
  type Bounds,
  capitalised,
  type FloorPlan,
  floorWords,
} from '@navmap/core';
import {groupBy} from '@navmap/engine';

import {BOTTOM_TO_TOP} from '../osm/recordRules';
import {quoted} from '../table/Row';
import type {Outcome} from './correctRecord';
import type {History} from './History';
import type {Overlay} from './Overlay';
import {positionFault} from './positions';
import {floorContent, floorKey, floorFingerprint} from './fingerprints';
import type {Shape} from './readShapes';
import {marksIn, fingerprintOf} from './stamp';
import {type Floor, innerMap} from './teamRecords';

/** The shapes of a floor take the place of that whole floor. Other floors stay as they are. */
export function mergeFloors(
  overlay: Overlay,
  history: History,
  shapes: Shape[],
  bounds: Bounds,
): Outcome[] {
  const buildings = overlay.buildingIds();
  const floors = groupBy(shapes, one => `${one.level} ${one.buildingId}`);
  return [...floors.values()].map(onFloor => {
    const [{buildingId, level, fail}] = onFloor;
    const atLevel = (floor: Floor) => floor.level === level;
    const before = overlay.floors(buildingId).find(atLevel);
    const after = floorOf(onFloor, before);
    const stamped = stampedAmong(onFloor);
    const inFile = floorFingerprint(after);
    const isTaken =
      !stamped ||
      history.takes({
        ...stamped,
        inFile,
        inCity: floorFingerprint(before),
        cityWords: before ? 'another plan' : 'no plan at all',
        fail: cause => fail('level', cause),
      });
    if (!isTaken) {
      return 'unchanged';
    }
    const isUntouched = inFile === stamped?.exported.fingerprint;
    if (!buildings.has(buildingId) && !before && !isUntouched) {
      fail('buildingId', `no place has the buildingId ${quoted(buildingId)}.`);
    }
    if (floorContent(after) === floorContent(before)) {
      return 'unchanged';
    }
    onFloor.forEach(shape => checkPosition(shape, bounds));
    const levels = innerMap(overlay.team.floors, buildingId);
    const mapped = overlay.mapFloors(buildingId).find(atLevel);
    if (floorContent(after) !== floorContent(mapped)) {
      levels.set(level, after ?? null);
    } else if (levels.delete(level) && levels.size === 0) {
      overlay.team.floors.delete(buildingId);
    }
    return after ? (before ? 'corrected' : 'added') : 'removed';
  });
}

/** Each feature of an exported floor has the floor's stamp. One that was drawn since has none, or another floor's. */
function stampedAmong(shapes: Shape[]) {
  for (const {buildingId, level, file, stamp} of shapes) {
    const key = floorKey(buildingId, level);
    const [exported] = marksIn(key, stamp ?? '') ?? [];
    if (exported) {
      return {key, exported, source: fingerprintOf(`${file} ${stamp}`)};
    }
  }
  return undefined;
}

function floorOf(shapes: Shape[], before?: Floor): Floor | undefined {
  const [{level}] = shapes;
  const features = shapes.flatMap(({drawn}) => drawn ?? []);
  if (features.length === 0) {
    return undefined;
  }
  shapes
    .find(({drawn}) => !drawn)
    ?.fail('removed', 'it removes the whole floor, which other features draw.');
  const name = shapes.find(({floorName}) => floorName)?.floorName;
  shapes
    .find(({floorName}) => floorName && floorName !== name)
    ?.fail(
      'floorName',
      `an earlier feature calls this floor ${quoted(name!)}.`,
    );
  const height = ({properties}: FloorPlan['features'][number]) =>
    BOTTOM_TO_TOP.indexOf(properties.kind);
  return {
    level,
    name: name ?? before?.name ?? capitalised(floorWords(level)),
    geojson: {
      type: 'FeatureCollection',
      features: features.sort((a, b) => height(a) - height(b)),
    },
  };
}

function checkPosition({drawn, fail}: Shape, bounds: Bounds): void {
  const degrees = [drawn?.geometry.coordinates ?? []].flat(4);
  for (let i = 0; i < degrees.length; i += 2) {
    const fault = positionFault({lng: degrees[i], lat: degrees[i + 1]}, bounds);
    if (fault) {
      fail('geometry', `${fault} GeoJSON gives longitude first, in degrees.`);
    }
  }
}
