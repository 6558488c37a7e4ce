import {
  type Access,
  type Edition,
  type Entrance,
  type Facility,
  type FacilityType,
  FAVOURITE_LABEL_MAX,
  type Place,
  type PlaceDetail,
} from '../contract';
import {rankEntrances} from '../entrances';
import {accessWords, FACILITY_NOUNS} from './access';
import {capitalised, counted, floorWords} from './measures';

export const NO_MATCHING_PLACES = 'No matching places';

/** "Fast food" */
export function categoryWords({category}: Pick<Place, 'category'>): string {
  return capitalised(category.replaceAll('_', ' '));
}

/** "3 places". A list that the limit has cut is never given as the whole. */
export function placeCountWords(count: number, limit = Infinity): string {
  return count < limit ? counted(count, 'place') : `First ${count} places`;
}

/** "Toilet, floor 2" */
export function facilityWords({type, floor}: Facility): string {
  const noun = capitalised(FACILITY_NOUNS[type]);
  return floor === null ? noun : `${noun}, ${floorWords(floor)}`;
}

/** A guessed spot has no access of its own, so it says what is known of its place instead. */
export function doorAccessWords(
  door: Entrance,
  place: Place | undefined,
  edition: Edition,
): string {
  if (!door.approximate) {
    return accessWords(door.access, edition);
  }
  if (place?.access !== 'yes') {
    return 'Door not mapped';
  }
  const access = accessWords('yes', edition).toLowerCase();
  return `Place ${access}; door not mapped`;
}

/** What else is known of a door. The ground floor goes without saying. */
export function doorFacts({approximate, floor, note}: Entrance): string[] {
  return [
    approximate ? 'Approximate spot on the street side' : '',
    floor ? capitalised(floorWords(floor)) : '',
    note,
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
    return 'This entrance is marked not accessible. Expect steps or another barrier.';
  }
  return place?.access === 'no'
    ? 'This place is marked not accessible. You may not get in.'
    : null;
}

const BEST_FIRST: readonly Access[] = ['yes', 'limited', 'unknown', 'no'];

/** The best that a place offers of what travellers ask about first. What the map lacks may still be there. */
export function accessSummary(place: PlaceDetail, edition: Edition) {
  const [door] = rankEntrances(place.entrances, null);
  const bestOf = (type: FacilityType) => {
    const best = BEST_FIRST.find(state =>
      place.facilities.some(one => one.type === type && one.access === state),
    );
    return best ? accessWords(best, edition) : 'None mapped';
  };
  return [
    {
      subject: place.entrances.length > 1 ? 'Best entrance' : 'Entrance',
      finding: door ? doorAccessWords(door, place, edition) : 'None mapped',
    },
    {subject: 'Toilet', finding: bestOf('toilet')},
    {subject: 'Lift', finding: bestOf('lift')},
  ];
}

/** A place's name, cut to fit a favourite's label without splitting a surrogate pair. */
export function favouriteLabel(name: string): string {
  if (name.length <= FAVOURITE_LABEL_MAX) {
    return name;
  }
  const start = name.slice(0, FAVOURITE_LABEL_MAX - 1);
  return `${start.replace(/[\ud800-\udbff]$/, '').trimEnd()}…`;
}
