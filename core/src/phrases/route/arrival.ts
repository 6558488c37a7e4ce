import type {Access, DoorKind, FacilityType, Route} from '../../contract';
import {capitalised, counted, spokenDistance} from '../measures';
import {floorName} from './climbs';
import {sideWord} from './turns';

export type Ending = Pick<Route, 'entrance' | 'placeName' | 'destination'>;

const FACILITY_NOUNS: Record<FacilityType, string> = {
  entrance: 'entrance',
  toilet: 'toilet',
  lift: 'lift',
  ramp: 'ramp',
  parking: 'parking space',
  tactile_path: 'tactile path',
  service_desk: 'service desk',
};

export function accessWarning(access: Exclude<Access, 'yes'>, ending: Ending) {
  const {noDoor} = ending.destination;
  return access === 'no'
    ? `${noDoor ? capitalised(goalName(ending)) : 'The door'} is not wheelchair accessible`
    : `Wheelchair access at ${noDoor ? goalName(ending) : 'the door'} is ${access}`;
}

/** A street's end is approximate too, but there is no door to find. */
export const isGuessedDoor = ({
  entrance,
  destination,
}: Omit<Ending, 'placeName'>) => entrance.approximate && !destination.noDoor;

export const GUESSED_DOOR_WORDS =
  'The door is not mapped, so this spot is approximate';
export const SIDE_UNKNOWN_WORDS =
  'The map does not show which side of the street it is on';

const DOOR_NOUNS: Record<DoorKind, string> = {
  hinged: 'hinged door',
  swinging: 'swing door',
  sliding: 'sliding door',
  folding: 'folding door',
  revolving: 'revolving door',
  open: 'open doorway',
};

/** For a spot that is guessed, or lies beyond the mapped paths. */
export const roughMetres = (metres: number) =>
  Math.max(1, Math.round(metres / 5)) * 5;
const roughDistance = (metres: number) =>
  `about ${spokenDistance(roughMetres(metres))}`;

/** What the path ends at: "the toilet", or the place. */
export const goalName = ({placeName, destination}: Ending) =>
  destination.facility && !destination.remainder
    ? `the ${FACILITY_NOUNS[destination.facility.type]}`
    : placeName;

/** "The toilet is inside, on floor minus 1, about 40 metres on". Null where nothing is left. */
export function remainderWords({placeName, destination}: Ending) {
  const {facility, remainder} = destination;
  if (!remainder) {
    return null;
  }
  const {inside, floor, metres} = remainder;
  const where = [
    inside && 'inside',
    floor !== undefined && `on ${floorName(floor)}`,
    metres !== undefined && `${roughDistance(metres)} on`,
  ].filter(Boolean);
  const subject = facility ? `The ${FACILITY_NOUNS[facility.type]}` : placeName;
  return `${subject} is ${where.join(', ')}`;
}

/** "City Library, Main entrance", "the toilet, on floor minus 1" */
export function arrivalName(ending: Ending): string {
  const {entrance, placeName} = ending;
  const goal = goalName(ending);
  const isNamed =
    goal === placeName && entrance.name !== placeName && !entrance.approximate;
  return [
    goal,
    isNamed && entrance.name,
    ending.destination.remainder?.floor === undefined &&
      entrance.floor &&
      `on ${floorName(entrance.floor)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function whereWords({entrance: {houseNumber}, destination}: Ending) {
  const {street, side, sideUnknown} = destination;
  if (sideUnknown) {
    return SIDE_UNKNOWN_WORDS;
  }
  const where = [
    houseNumber && `number ${houseNumber}`,
    side && `on the ${sideWord(side)} side of ${street ?? 'the street'}`,
  ].filter(Boolean);
  return where.length > 0 && `It is ${where.join(', ')}`;
}

function neighbourWords({destination}: Ending) {
  const {leftNeighbour: left, rightNeighbour: right} = destination;
  const hands = [
    left && `${left} is to its left`,
    right && `${right} is to its right`,
  ].filter(Boolean);
  return hands.length > 0 && `As you face it, ${hands.join(' and ')}`;
}

function doorWords({entrance: {doorKind, opens, stepCount}}: Ending) {
  if (!doorKind && !opens && !stepCount) {
    return null;
  }
  const door = `${opens === 'automatic' ? 'automatic ' : ''}${doorKind ? DOOR_NOUNS[doorKind] : 'door'}`;
  const has = [
    opens === 'button' && 'a push button',
    stepCount && counted(stepCount, 'step'),
  ].filter(Boolean);
  return `${/^[aeiou]/.test(door) ? 'An' : 'A'} ${door}${has.length > 0 ? `, with ${has.join(' and ')}` : ''}`;
}

/** What helps once the path has ended, weightiest first: one utterance each, with no full stop. */
export function arrivalHelp(ending: Ending): string[] {
  const {doorAccess} = ending.destination;
  return [
    doorAccess && accessWarning(doorAccess, ending),
    remainderWords(ending),
    whereWords(ending),
    doorWords(ending),
    neighbourWords(ending),
  ].filter((sentence): sentence is string => Boolean(sentence));
}
