import {
  type Access,
  type Edition,
  type Facility,
  type FacilityType,
  facilityTypes,
  FAVOURITE_LABEL_MAX,
  isHouseOrStreet,
  type LatLng,
  type FoundPlace,
  type PlaceDetail,
} from '../../contract';
import {bestFacility, rankEntrances} from '../../entrances';
import {distanceM} from '../../geometry';
import {usableAccess} from '../../layers';
import {capitalised, counted, floorWords, writtenDistance} from '../measures';
import {accessWords, FACILITY_NOUNS, placeAccessWords} from './access';
import {categoryWords} from './categories';
import {doorAccessWords} from './doors';
import {hoursLines} from './hours';

export const NO_MATCHING_PLACES = 'No matching places';
export const NO_SAVED_MATCHES = 'No saved places match';

export function missingHouseWords({
  street,
  number,
}: {
  street: string;
  number: string;
}): string {
  return `Number ${number} is not mapped on ${street}. Here is the street.`;
}

/** ["290 m", "Fast food", "Floor minus 1", "Markt 1"]. One that is listed for a facility gives that facility's distance and floor. */
export function placeFacts(place: FoundPlace, from: LatLng | null): string[] {
  const {standalone, category, towards, address, name, facility} = place;
  const floor = facility?.floor ?? place.floor;

  return [
    from ? writtenDistance(distanceM(from, facility ?? place)) : '',
    standalone ? '' : capitalised(categoryWords(category)),
    towards && !name.includes(towards) ? `Towards ${towards}` : '',
    floor ? capitalised(floorWords(floor)) : '',
    address === name ? '' : address,
  ].filter(Boolean);
}

/** Takes a facility's type or a place's category. Wheelchair access says nothing about tactile paving, a house or a street. */
export const hasAccessToTell = (kind: string) =>
  kind !== 'tactile_path' && !isHouseOrStreet({category: kind});

/** The access of what a search result is listed for. Null where there is none to tell: by ear, "unknown" is only noise. */
export function resultAccess(
  {facility, category, standalone, access: ofPlace}: FoundPlace,
  edition: Edition,
): {access: Access; words: string} | null {
  const access = facility ? usableAccess(facility) : ofPlace;
  if (
    !hasAccessToTell(facility?.type ?? category) ||
    (edition === 'blind' && access === 'unknown')
  ) {
    return null;
  }
  const words = accessWords(access, edition);
  if (!facility || standalone || facility.fromPlace) {
    return {access, words};
  }
  const own = `${capitalised(categoryWords(facility.type))}: ${words.toLowerCase()}`;
  return access === 'yes' && (ofPlace === 'limited' || ofPlace === 'no')
    ? {
        access: 'limited',
        words: `${own}. ${placeAccessWords(ofPlace, edition)}`,
      }
    : {access, words: own};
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

/** What else is known of a facility. */
export function facilityNotes(facility: Facility): string[] {
  const {approximate, type, note, openingHours} = facility;
  return [
    approximate
      ? type === 'entrance'
        ? 'Door not mapped'
        : 'Its exact spot is not mapped'
      : '',
    note,
    openingHours ? `Hours: ${hoursLines(openingHours).join('; ')}` : '',
  ].filter(Boolean);
}

/** What the map lacks may still be there. */
const NONE_MAPPED = 'None mapped';

/** The best that a place offers. By ear, one line of what is there beats several of what is not. */
export function accessSummary(place: PlaceDetail, edition: Edition) {
  const [door] = rankEntrances(place.entrances, null);
  const wayIn = {
    subject: place.entrances.length > 1 ? 'Best entrance' : 'Entrance',
    finding:
      !door || door.approximate
        ? 'Door not mapped'
        : (doorAccessWords(door, place, edition) ??
          accessWords('unknown', edition)),
  };
  const bestOf = (type: FacilityType) => bestFacility(place.facilities, type);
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
      finding: best
        ? accessWords(best.wayInNotAccessible ? 'no' : best.access, edition)
        : NONE_MAPPED,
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
