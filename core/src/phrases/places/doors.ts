import {
  type Access,
  type Edition,
  type Entrance,
  isStop,
  type Place,
  type PlaceDetail,
} from '../../contract';
import {capitalised, floorWords} from '../measures';
import {accessWords, placeAccessWords} from './access';

/** A street has no door to guess at: its entrance is simply its middle. */
const isGuess = (door: Entrance, place: Place | undefined) =>
  door.approximate && place?.category !== 'street';

/** A guess is said first, and never under a name that sounds like a door's. */
export function doorTitle(door: Entrance, place: Place | undefined): string {
  if (!isGuess(door, place)) {
    return door.name;
  }
  return place && isStop(place)
    ? 'Side of the street not mapped'
    : 'Door not mapped';
}

/** Null where there is nothing to say: a street has no access, and by ear "unknown" is only noise. */
export function doorAccessWords(
  door: Entrance,
  place: Place | undefined,
  edition: Edition,
): string | null {
  if (door.access !== 'unknown') {
    return door.fromPlace || door.approximate
      ? placeAccessWords(door.access, edition)
      : accessWords(door.access, edition);
  }
  return edition === 'blind' || place?.category === 'street'
    ? null
    : accessWords('unknown', edition);
}

/** What else is known of a door. The ground floor goes without saying. */
export function doorFacts(door: Entrance, place: Place | undefined): string[] {
  const spot =
    door.floor || (place && isStop(place))
      ? 'Approximate spot'
      : 'Approximate spot on the street side';
  return [
    isGuess(door, place) ? spot : '',
    door.floor ? capitalised(floorWords(door.floor)) : '',
    door.note,
  ].filter(Boolean);
}

/** What a wheelchair user must know before setting off for this door. */
export function doorWarning(
  door: Entrance,
  place: Place | undefined,
  edition: Edition,
): string | null {
  if (edition !== 'wheelchair') {
    return null;
  }
  if (door.access === 'no') {
    return 'Expect steps or a barrier.';
  }
  return place?.access === 'no' ? 'This place is marked not accessible.' : null;
}

const letsIn = (access: Access) => access === 'yes' || access === 'limited';

/** For a place that is marked as having a way in, where no door is known to be it. */
export function whichDoorWords(
  {access, entrances}: PlaceDetail,
  edition: Edition,
): string | null {
  if (!letsIn(access) || entrances.some(door => letsIn(door.access))) {
    return null;
  }
  const marked =
    access === 'yes'
      ? accessWords('yes', edition).toLowerCase()
      : 'partly accessible';
  return `This place is marked ${marked}, but the map does not tell by which door.`;
}

/** "On floor minus 1". Null on the ground floor, and where the door says the same. */
export function placeFloorWords(
  {floor}: Place,
  door?: Entrance,
): string | null {
  return floor && floor !== door?.floor ? `On ${floorWords(floor)}` : null;
}
