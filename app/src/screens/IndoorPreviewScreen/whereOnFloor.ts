import {
  boundsOf,
  distanceM,
  type Edition,
  type Facility,
  fromLandingWords,
  holderWords,
  type IndoorKind,
  type Landing,
  type LatLng,
  type NamedFacility,
  type Place,
} from '@navmap/core';

import {cornersOf, type Floor, roomName, type Shape} from './floorContents';

const ROOM_BESIDE_M = 15;

function middleOf(shape: Shape): LatLng {
  const [west, south, east, north] = boundsOf(cornersOf(shape));
  return {lat: (south + north) / 2, lng: (west + east) / 2};
}

const nearestFirst = (shapes: Shape[], to: LatLng) =>
  shapes
    .map(shape => ({shape, awayM: distanceM(middleOf(shape), to)}))
    .sort((a, b) => a.awayM - b.awayM);

/** The nearest lift or stairs. In a wheelchair she comes by lift, however near the stairs are. */
function landingNear(
  at: LatLng,
  {geojson: {features}}: Floor,
  edition: Edition,
): Landing | undefined {
  const ofKind = (kind: IndoorKind) =>
    features.filter(({properties}) => properties.kind === kind);
  const lifts = ofKind('lift');
  const comesByLift = edition === 'wheelchair' && lifts.length > 0;
  const nearest = nearestFirst(
    comesByLift ? lifts : [...lifts, ...ofKind('stairs')],
    at,
  ).at(0);
  if (!nearest) {
    return undefined;
  }
  const spot = middleOf(nearest.shape);
  const kind = lifts.includes(nearest.shape) ? 'lift' : 'stairs';
  const room = nearestFirst(ofKind('room').filter(roomName), spot).find(
    ({awayM}) => awayM <= ROOM_BESIDE_M,
  );
  return {
    ...spot,
    kind,
    isOnly: ofKind(kind).length === 1,
    room: room && roomName(room.shape),
  };
}

/** Whose a facility is, and where it lies on its floor. */
export function whereOnFloor(
  facility: Facility | NamedFacility,
  place: Place,
  floor: Floor | undefined,
  edition: Edition,
): string[] {
  const {type, approximate} = facility;
  // Of the place's own, only a toilet needs saying.
  const holder =
    'placeName' in facility
      ? !facility.standalone && facility.placeName
      : type === 'toilet' && !place.standalone && place.name;
  const landing =
    floor &&
    type !== 'lift' &&
    !approximate &&
    landingNear(facility, floor, edition);
  return [
    holder ? holderWords(facility, holder) : '',
    landing ? fromLandingWords(facility, landing) : '',
  ].filter(Boolean);
}
