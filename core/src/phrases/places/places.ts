import {
  type Access,
  type Edition,
  type Entrance,
  type Facility,
  type FacilityType,
  facilityTypes,
  FAVOURITE_LABEL_MAX,
  type LatLng,
  type Place,
  type PlaceDetail,
} from '../../contract';
import {rankEntrances} from '../../entrances';
import {distanceM} from '../../geometry';
import {accessWords, FACILITY_NOUNS} from './access';
import {capitalised, counted, floorWords, writtenDistance} from '../measures';

export const NO_MATCHING_PLACES = 'No matching places';

/** ["290 m", "Fast food", "Markt 1"] */
export function placeFacts(place: Place, from: LatLng | null): string[] {
  return [
    from ? writtenDistance(distanceM(from, place)) : '',
    place.standalone ? '' : capitalised(place.category.replaceAll('_', ' ')),
    place.address,
  ].filter(Boolean);
}

/** Takes a facility's type or a place's category. Wheelchair access says nothing about tactile paving. */
export const hasAccessToTell = (kind: string) => kind !== 'tactile_path';

/** "3 places". A list that the limit has cut is never given as the whole. */
export function placeCountWords(count: number, limit = Infinity): string {
  return count < limit ? counted(count, 'place') : `First ${count} places`;
}

/** "Toilet, floor 2" */
export function facilityWords({type, floor}: Facility): string {
  const noun = capitalised(FACILITY_NOUNS[type]);
  return floor === null ? noun : `${noun}, ${floorWords(floor)}`;
}

/** A note, less the floor where that is shown beside it anyway. */
export function noteWords({note, floor}: Facility | Entrance): string {
  return floor === null
    ? note
    : note
        .replace(`${capitalised(floorWords(floor))}.`, '')
        .replace('  ', ' ')
        .trim();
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
export function doorFacts(door: Entrance): string[] {
  const {approximate, floor} = door;
  return [
    approximate ? 'Approximate spot on the street side' : '',
    floor ? capitalised(floorWords(floor)) : '',
    noteWords(door),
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
    return 'Not accessible. Expect steps or a barrier.';
  }
  return place?.access === 'no' ? 'This place is marked not accessible.' : null;
}

const BEST_FIRST: readonly Access[] = ['yes', 'limited', 'unknown', 'no'];
/** What the map lacks may still be there. */
const NONE_MAPPED = 'None mapped';

/** The best that a place offers. By ear, one line of what is there beats several of what is not. */
export function accessSummary(place: PlaceDetail, edition: Edition) {
  const [door] = rankEntrances(place.entrances, null);
  const wayIn = {
    subject: place.entrances.length > 1 ? 'Best entrance' : 'Entrance',
    finding: door ? doorAccessWords(door, place, edition) : NONE_MAPPED,
  };
  const bestOf = (type: FacilityType) =>
    BEST_FIRST.find(state =>
      place.facilities.some(one => one.type === type && one.access === state),
    );
  if (edition === 'blind') {
    const kinds = facilityTypes
      .filter(type => type !== 'entrance' && bestOf(type))
      .map(type => FACILITY_NOUNS[type])
      .join(', ');
    return kinds
      ? [wayIn, {subject: 'Has', finding: capitalised(kinds)}]
      : [wayIn];
  }
  const rows = (['toilet', 'lift'] as const).map(type => {
    const best = bestOf(type);
    return {
      subject: capitalised(FACILITY_NOUNS[type]),
      finding: best ? accessWords(best, edition) : NONE_MAPPED,
    };
  });
  return [wayIn, ...rows];
}

/** A place's name, cut to fit a favourite's label without splitting a surrogate pair. */
export function favouriteLabel(name: string): string {
  if (name.length <= FAVOURITE_LABEL_MAX) {
    return name;
  }
  const start = name.slice(0, FAVOURITE_LABEL_MAX - 1);
  return `${start.replace(/[\ud800-\udbff]$/, '').trimEnd()}…`;
}
