import type {FacilityType, Route} from '../../contract';
import {counted, floorWords, spokenDistance} from '../measures';
import {sideWord} from './turns';

type Ending = Pick<Route, 'entrance' | 'placeName' | 'destination'>;

const FACILITY_NOUNS: Record<FacilityType, string> = {
  entrance: 'entrance',
  toilet: 'toilet',
  lift: 'lift',
  ramp: 'ramp',
  parking: 'parking space',
  tactile_path: 'tactile path',
  service_desk: 'service desk',
};

export const DOOR_ACCESS_WORDS = {
  limited: 'Wheelchair access at the door is limited',
  no: 'The door is not wheelchair accessible',
};

export const floorName = (floor: number) =>
  `${floor === 0 ? 'the ' : ''}${floorWords(floor)}`;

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
    metres !== undefined && `about ${spokenDistance(metres)} on`,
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
    entrance.floor && `on ${floorName(entrance.floor)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const GUESSED_DOOR_WORDS =
  'The door is not mapped, so this spot is approximate';

function whereWords({destination}: Ending) {
  const {houseNumber, street, side, sideUnknown} = destination;
  if (sideUnknown) {
    return 'The map does not show which side of the street it is on';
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

function doorWords({destination: {doorKind, stepCount}}: Ending) {
  const steps = stepCount ? counted(stepCount, 'step') : '';
  if (doorKind) {
    return `The door is ${doorKind}${steps && `, with ${steps}`}`;
  }
  return steps && `The door has ${steps}`;
}

/** What helps once the path has ended, weightiest first: one utterance each, with no full stop. */
export function arrivalHelp(ending: Ending): string[] {
  const {doorAccess} = ending.destination;
  return [
    doorAccess && DOOR_ACCESS_WORDS[doorAccess],
    remainderWords(ending),
    whereWords(ending),
    doorWords(ending),
    neighbourWords(ending),
  ].filter((sentence): sentence is string => Boolean(sentence));
}
