import {
  type Edition,
  type Facility,
  isStop,
  type NamedFacility,
  type RoadCrossing,
} from '../../contract';
import {isPlace, type Landmark} from '../../layers';
import {capitalised, floorWords} from '../measures';
import {accessWords, FACILITY_NOUNS} from '../places/access';
import {categoryWords} from '../places/categories';

export const WAY_IN_NOT_ACCESSIBLE = 'Way in not accessible';

const CROSSING_NAMES: Record<RoadCrossing['kind'], string> = {
  sound: 'Crossing at signals with sound',
  signals: 'Crossing at signals',
  zebra: 'Zebra crossing',
  marked: 'Marked crossing',
  unknown: 'Crossing of unknown kind',
  unmarked: 'Unmarked crossing',
};

/** "Toilet, City Library". It is the name alone where that says what it is, or where it stands for a place and not a door. */
export function facilityTitle(facility: NamedFacility): string {
  const {type, placeName, standalone, fromPlace} = facility;
  return standalone || fromPlace
    ? placeName
    : `${capitalised(FACILITY_NOUNS[type])}, ${placeName}`;
}

/** "Limited access". A barrier on the way in outweighs the facility's own access. */
export function facilityAccessWords(
  {access, wayInNotAccessible}: Facility,
  edition: Edition,
): string {
  if (!wayInNotAccessible) {
    return accessWords(access, edition);
  }
  return edition === 'blind'
    ? 'Way in not wheelchair accessible'
    : WAY_IN_NOT_ACCESSIBLE;
}

/** ["Bakery", "door not known", "floor 2"] */
export function facilityFacts(facility: NamedFacility): string[] {
  const {fromPlace, placeCategory, approximate, type, floor} = facility;
  return [
    fromPlace ? capitalised(categoryWords(placeCategory)) : '',
    approximate && type === 'entrance' && !isStop({category: placeCategory})
      ? 'door not known'
      : '',
    floor === null ? '' : floorWords(floor),
  ].filter(Boolean);
}

/** "Corner Bakery", "Toilet, City Library", "Zebra crossing, Market Street" */
export function landmarkTitle(landmark: Landmark): string {
  if (isPlace(landmark)) {
    return landmark.name;
  }
  return landmark.type === 'crossing'
    ? [CROSSING_NAMES[landmark.kind], landmark.street]
        .filter(Boolean)
        .join(', ')
    : facilityTitle({...landmark, fromPlace: undefined});
}

/** ["bar"] for Barbarossa, and nothing for Corner Bar or for what is no place. */
export function untoldKind(landmark: Landmark): string[] {
  if (!isPlace(landmark)) {
    return [];
  }
  const spaced = (text: string) =>
    ` ${text.toLowerCase().replaceAll(',', '')} `;
  const kind = categoryWords(landmark.category);
  return spaced(landmark.name).includes(spaced(kind)) ? [] : [kind];
}

/** What kind of place it is, or a facility's access where that is known. */
export function landmarkFacts(landmark: Landmark): string[] {
  if (isPlace(landmark)) {
    const {towards} = landmark;
    return [
      ...untoldKind(landmark),
      ...(towards ? [`towards ${towards}`] : []),
    ];
  }
  return landmark.type === 'crossing' ||
    (landmark.access === 'unknown' && !landmark.wayInNotAccessible)
    ? []
    : [facilityAccessWords(landmark, 'blind')];
}

/** What to call it in passing: "Accessible toilet", "Zebra crossing", "Corner Bakery". */
export function passingName(landmark: Landmark, edition: Edition): string {
  if (isPlace(landmark)) {
    return landmark.name;
  }
  if (landmark.type === 'crossing') {
    return CROSSING_NAMES[landmark.kind];
  }
  const {type, access, placeName} = landmark;
  const noun = FACILITY_NOUNS[type];
  if (type === 'entrance') {
    return `Entrance of ${placeName}`;
  }
  if (edition === 'blind' || type === 'parking') {
    return capitalised(noun);
  }
  return {
    yes: `Accessible ${noun}`,
    limited: `${capitalised(noun)} with limited access`,
    no: `Inaccessible ${noun}`,
    unknown: `${capitalised(noun)} of unknown access`,
  }[access];
}
