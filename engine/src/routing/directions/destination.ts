import {
  distanceM,
  isHouseOrStreet,
  isStop,
  turnDeg,
  type RouteDestination,
} from '@navmap/core';

import {bearingBetween} from '../../geometry/plane';
import {isStreet} from '../../pack/facts';
import {sideAt, signOf, toDecimetre, type Trace} from './Trace';

const NEIGHBOUR_REACH_M = 25;
/** A neighbour's door lies to one side, in about the same wall. */
const NEAREST_NEIGHBOUR_M = 2;
const SAME_WALL_M = 4;
/** A door within this of straight ahead is on neither hand. */
const AHEAD_DEG = 30;
const APPROACH_M = 5;

/** The floor that the path ends on. */
export const endFloor = ({spots, lastMapped, journey}: Trace) =>
  spots[lastMapped].floor ?? journey.end.entrance.floor;

function remainderOf(trace: Trace): RouteDestination['remainder'] {
  const {place, entrance, facility, reachesFacility} = trace.journey.end;
  const isLeft = facility !== null && !reachesFacility;
  const goalFloor = facility ? facility.floor : (place.floor ?? entrance.floor);
  const floor =
    goalFloor !== null && goalFloor !== (endFloor(trace) ?? 0)
      ? goalFloor
      : undefined;
  if (!isLeft) {
    return floor === undefined ? undefined : {floor};
  }
  return {
    inside: !place.standalone || facility.approximate || undefined,
    floor,
    metres: facility.approximate
      ? undefined
      : Math.round(distanceM(entrance, facility)),
  };
}

/** A place is often mapped twice, once by a longer name. */
const isNamesake = (a: string, b: string) => a.includes(b) || b.includes(a);

/** Only where the last stretch shows which way someone at the door faces. */
function neighboursOf(trace: Trace): (string | undefined)[] {
  const {journey, spots, lastMapped, end} = trace;
  const {place, entrance} = journey.end;
  const runsPast = end.way.side !== 0 || end.way.kind === 'square';
  if (isStop(place) || (trace.unmappedM === 0 && runsPast)) {
    return [];
  }
  const facing =
    trace.unmappedM > 0
      ? bearingBetween(spots[lastMapped], end)
      : trace.headingInto(lastMapped, APPROACH_M);
  const east = Math.sin((facing * Math.PI) / 180);
  const north = Math.cos((facing * Math.PI) / 180);
  const names: (string | undefined)[] = [];
  for (const door of journey.doorsNear(NEIGHBOUR_REACH_M)) {
    const dx = journey.plane.x(door.lng) - end.x;
    const dy = journey.plane.y(door.lat) - end.y;
    const rightM = dx * north - dy * east;
    const other =
      Math.abs(rightM) >= NEAREST_NEIGHBOUR_M &&
      Math.abs(dx * east + dy * north) <= SAME_WALL_M &&
      !door.shared &&
      journey.placeOf(door);
    if (
      other &&
      !other.standalone &&
      !isHouseOrStreet(other) &&
      !isStop(other) &&
      (other.floor ?? door.floor ?? 0) === (entrance.floor ?? 0) &&
      !isNamesake(other.name, place.name) &&
      !names.includes(other.name)
    ) {
      names[rightM < 0 ? 0 : 1] ??= other.name;
    }
  }
  return names;
}

export function describeDestination(trace: Trace): RouteDestination {
  const {journey, spots, lastMapped, unmappedM} = trace;
  const {place, entrance, facility, reachesFacility, isInStreet} = journey.end;
  const isBlind = journey.profile === 'walk_blind';
  const last = spots[lastMapped];
  const offDeg =
    unmappedM > 0 && lastMapped > 0
      ? turnDeg(
          trace.headingInto(lastMapped, APPROACH_M),
          bearingBetween(last, trace.end),
        )
      : 0;
  const hand = Math.abs(offDeg) < AHEAD_DEG ? undefined : signOf(offDeg);
  // A street may be crossed at the very end, so there the door's own hand tells its side.
  const side = isInStreet
    ? undefined
    : isStreet(last.way)
      ? hand
      : sideAt(last);
  const neighbours = isBlind ? neighboursOf(trace) : [];
  const {access} = entrance;
  return {
    facility: facility ?? undefined,
    remainder: remainderOf(trace),
    noDoor:
      isStop(place) ||
      place.category === 'street' ||
      (facility !== null && facility.type !== 'entrance' && reachesFacility) ||
      undefined,
    unmappedM: toDecimetre(unmappedM) || undefined,
    doorAccess:
      !isBlind && (access === 'no' || access === 'limited')
        ? access
        : undefined,
    hand,
    street: (side && last.way.name) || undefined,
    side,
    sideUnknown: isInStreet || undefined,
    leftNeighbour: neighbours[0],
    rightNeighbour: neighbours[1],
  };
}
