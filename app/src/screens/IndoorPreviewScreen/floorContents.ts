import {
  distanceM,
  type Facility,
  type FacilityType,
  fromLngLat,
  type IndoorKind,
  type IndoorMap,
  type LatLng,
  type LngLat,
} from '@navmap/core';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

export type Floor = IndoorMap['floors'][number];
export type Shape = Floor['geojson']['features'][number];

const SAME_SPOT_M = 1;

/** A station's few toilets must not come after its many lifts and doors. */
const LISTED: FacilityType[] = [
  'toilet',
  'service_desk',
  'lift',
  'ramp',
  'parking',
  'entrance',
  'tactile_path',
];

/** How a plan draws these facilities. */
const DRAWN_AS: Partial<Record<FacilityType, IndoorKind>> = {
  entrance: 'door',
  lift: 'lift',
  toilet: 'toilet',
};

/** Each polygon as its rings. A point has none. */
export function polygonsOf({geometry}: Shape): LngLat[][][] {
  if (geometry.type === 'Point') {
    return [];
  }
  const {type, coordinates} = geometry;
  return (type === 'Polygon' ? [coordinates] : coordinates) as LngLat[][][];
}

export function cornersOf(shape: Shape): LngLat[] {
  return shape.geometry.type === 'Point'
    ? [shape.geometry.coordinates as LngLat]
    : polygonsOf(shape).flat(2);
}

export const shapesOf = (floors: Floor[]) =>
  floors.flatMap(floor => floor.geojson.features);

function covers({geometry}: Shape, at: LatLng): boolean {
  return geometry.type === 'Point'
    ? distanceM(fromLngLat(geometry.coordinates as LngLat), at) <= SAME_SPOT_M
    : booleanPointInPolygon([at.lng, at.lat], geometry);
}

/** The place's own facilities, and those of other places under the same roof. */
export function facilitiesIndoors(
  floors: Floor[],
  own: Facility[],
  around: Facility[],
): Facility[] {
  const shapes = shapesOf(floors);
  const others = around.filter(
    facility =>
      !own.some(({id}) => id === facility.id) &&
      shapes.some(shape => covers(shape, facility)),
  );
  return [...own, ...others].sort(
    (a, b) => LISTED.indexOf(a.type) - LISTED.indexOf(b.type),
  );
}

/** A lift, or a facility with no floor of its own, is on each floor whose plan draws it. */
export function isOnFloor(facility: Facility, {level, geojson}: Floor) {
  const {type, floor} = facility;
  return (
    floor === level ||
    ((floor === null || type === 'lift') &&
      geojson.features.some(
        shape =>
          shape.properties.kind === DRAWN_AS[type] && covers(shape, facility),
      ))
  );
}

/** Toilets and lifts are left to their layers. */
export function roomName({properties: {kind, name}}: Shape): string {
  return kind === 'room' || kind === 'area' || kind === 'corridor' ? name : '';
}

export function roomsOf({geojson: {features}}: Floor) {
  const ofKind = (kind: IndoorKind) =>
    features.filter(({properties}) => properties.kind === kind);
  return {
    names: [...new Set(features.map(roomName).filter(Boolean))].sort((a, b) =>
      a.localeCompare(b, 'en', {numeric: true}),
    ),
    unnamed: ofKind('room').filter(shape => !roomName(shape)).length,
    hasStairs: ofKind('stairs').length > 0,
  };
}

/** The ground floor, or the one nearest to it. */
export const startingFloor = (floors: Floor[]) =>
  floors.reduce((best, floor) =>
    Math.abs(floor.level) <= Math.abs(best.level) ? floor : best,
  );
