import {
  type Access,
  type Entrance,
  type Facility,
  type FacilityType,
  isStop,
  type LatLng,
  type Place,
} from '../contract';
import {distanceM} from '../geometry';

/** Best first. A real door of unknown access beats a guessed spot, and both beat a known barrier. */
const PREFERENCE: readonly ((door: Entrance) => boolean)[] = [
  door => door.access === 'yes' && door.stepFree,
  door => door.access === 'yes',
  door => door.access === 'limited',
  door => door.access === 'unknown' && !door.approximate,
  door => door.access === 'unknown',
  door => door.access === 'no',
];

const rank = (door: Entrance) => PREFERENCE.findIndex(holds => holds(door));

/** The most usable door first, and the nearest of equals. With no position, equals keep their order. */
export function rankEntrances(
  entrances: readonly Entrance[],
  from: LatLng | null,
): Entrance[] {
  return [...entrances].sort(
    (a, b) =>
      rank(a) - rank(b) || (from ? distanceM(from, a) - distanceM(from, b) : 0),
  );
}

/** The door that the traveller came for, as from its marker, or else the best one. */
export function preselectedEntrance(
  entrances: readonly Entrance[],
  from: LatLng | null,
  askedForId?: string,
): Entrance | undefined {
  return (
    entrances.find(({id}) => id === askedForId) ??
    rankEntrances(entrances, from).at(0)
  );
}

const BEST_FIRST: readonly Access[] = ['yes', 'limited', 'unknown', 'no'];

/** The most usable of a place's facilities of one type. */
export function bestFacility(
  facilities: readonly Facility[],
  type: FacilityType,
): Facility | undefined {
  return facilities
    .filter(facility => facility.type === type)
    .sort((a, b) => BEST_FIRST.indexOf(a.access) - BEST_FIRST.indexOf(b.access))
    .at(0);
}

/** A stop, a street or a facility in the open is itself where a route ends. */
export const hasDoors = (place: Place) =>
  !place.standalone && !isStop(place) && place.category !== 'street';
