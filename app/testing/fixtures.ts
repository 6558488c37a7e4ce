import {
  type Access,
  bearingDeg,
  boundsAround,
  distanceM,
  type Entrance,
  type FacilityType,
  type LatLng,
  moved,
  type NamedFacility,
  type Place,
  type Profile,
  rankEntrances,
  type Route,
  type RouteRequest,
  type RouteStep,
} from '@navmap/core';

export const CENTRE: LatLng = {lat: 31.2282, lng: 121.4679};

/** The point this many metres east and north of the centre. */
export const spot = (eastM: number, northM: number) =>
  moved(moved(CENTRE, 0, northM), 90, eastM);

export const CITY = {
  name: 'Test Town',
  bounds: boundsAround(CENTRE, 2000),
  centre: CENTRE,
  attribution: 'Fictional data',
  timeZone: 'Asia/Shanghai',
  country: 'CN',
};

const withAccess = (access: Access = 'yes') => ({
  access,
  accessible: access === 'yes',
});

export const aPlace = (
  fields: Partial<Place> & Pick<Place, 'id' | 'name'>,
): Place => ({
  address: '1 Book Lane',
  ...CENTRE,
  category: 'library',
  buildingId: null,
  accessibilityNote: '',
  standalone: false,
  updatedAt: '2026-01-01T00:00:00.000Z',
  ...fields,
  ...withAccess(fields.access),
});

export const anEntrance = (
  fields: Partial<Entrance> & Pick<Entrance, 'id' | 'name'>,
): Entrance => ({
  placeId: 'p1',
  ...CENTRE,
  floor: null,
  stepFree: (fields.access ?? 'yes') === 'yes',
  approximate: false,
  shared: false,
  note: '',
  ...fields,
  ...withAccess(fields.access),
});

export const aFacility = (
  type: FacilityType,
  fields: Partial<NamedFacility> & Pick<NamedFacility, 'id'>,
): NamedFacility => ({
  type,
  placeId: 'p1',
  placeName: 'City Library',
  placeCategory: 'library',
  standalone: false,
  ...CENTRE,
  floor: null,
  note: '',
  editions:
    type === 'parking'
      ? ['wheelchair']
      : type === 'tactile_path'
        ? ['blind']
        : ['blind', 'wheelchair'],
  ...fields,
  ...withAccess(fields.access),
});

export const LIBRARY = aPlace({
  id: 'p1',
  name: 'City Library',
  lat: 31.23,
  lng: 121.47,
  buildingId: 'b1',
});
export const STEPPED_DOOR = anEntrance({
  id: 'e1',
  name: 'Main entrance',
  access: 'no',
  ...spot(180, 195),
});
export const LEVEL_DOOR = anEntrance({
  id: 'e2',
  name: 'Side entrance on Book Lane',
  ...spot(200, 200),
});

/** North to the door's latitude, then a right turn to the door. */
export function aRoute(
  origin: LatLng,
  entrance: Entrance,
  profile: Profile,
): Route {
  const corner = {lat: entrance.lat, lng: origin.lng};
  const points = [origin, corner, entrance];
  const step = (
    pathIndex: number,
    kind: RouteStep['kind'],
    instruction: string,
    brief: string,
  ): RouteStep => ({
    kind,
    instruction,
    brief,
    pathIndex,
    floor: null,
    lat: points[pathIndex].lat,
    lng: points[pathIndex].lng,
    distanceM:
      kind === 'arrive'
        ? 0
        : distanceM(points[pathIndex], points[pathIndex + 1]),
    turnAngleDeg:
      kind === 'turn' ? Math.round(bearingDeg(corner, entrance)) : 0,
  });
  const steps = [
    step(0, 'depart', 'Head north on Market Street', 'Head north'),
    step(1, 'turn', 'Turn right about 90 degrees onto Book Lane', 'Turn right'),
    step(2, 'arrive', `Arrive at ${entrance.name}`, 'Arrive'),
  ];
  const lengthM = steps[0].distanceM + steps[1].distanceM;
  return {
    id: `route-from-${origin.lat}-${origin.lng}`,
    originLat: origin.lat,
    originLng: origin.lng,
    entranceId: entrance.id,
    entrance,
    placeId: entrance.placeId,
    placeName: LIBRARY.name,
    profile,
    distanceM: lengthM,
    durationS: lengthM / 0.9,
    start: {from: 'path', gapM: 0},
    destination: {},
    steps,
    path: points.map(({lat, lng}) => [lng, lat]),
    pathFloors: points.map(() => null),
    hazards: [],
    notices: [],
    noticeFacts: [],
  };
}

/** As the router chooses: the facility or the door asked for, or else the place's best door. */
export function aRouteFor(
  {origin, profile, placeId, entranceId, facilityId, nearest}: RouteRequest,
  {entrances, facilities}: {entrances: Entrance[]; facilities: NamedFacility[]},
): Route | undefined {
  const facility = facilities.find(
    ({id, type}) => id === facilityId || type === nearest,
  );
  if (facility) {
    const {id, lat, lng, floor, access} = facility;
    const end = {id, placeId: facility.placeId, lat, lng, floor, access};
    return {
      ...aRoute(origin, anEntrance({...end, name: 'Toilet'}), profile),
      destination: {facility},
    };
  }
  const [door] = rankEntrances(entrances, origin).filter(one =>
    entranceId ? one.id === entranceId : one.placeId === placeId,
  );
  return door && aRoute(origin, door, profile);
}
