import type {Route, RouteStep} from '../../contract';
import {spokenDistance} from '../measures';
import {
  arrivalHelp,
  arrivalName,
  GUESSED_DOOR_WORDS,
  isGuessedDoor,
  stepLabel,
} from '../route';
import {handWords, roughDistance} from './bearings';
import {continued} from './prompts';

export const ARRIVED = 'You have arrived';

const GRAIN_M = 5;

/** The end of the route, as the last fix has it. `angleDeg` is from the way that the traveller was walking, right positive. */
interface DoorSighting {
  distanceM: number;
  accuracyM: number;
  angleDeg: number;
  /** A crossing so near that no fix can tell whether she is over it. */
  beyond?: RouteStep;
}

/** Named without the turn that led to it. */
const beyondCrossingWords = (step: RouteStep) =>
  `It lies just beyond the ${continued(stepLabel({...step, turnAngleDeg: 0, shiftM: 0}))}`;

/** Nearer than the fix can be wrong, only the map can say on which hand the door lies. */
function doorWords({destination, steps}: Route, door: DoorSighting): string {
  const {distanceM, accuracyM, angleDeg} = door;
  if (distanceM > accuracyM) {
    return `It is about ${roughDistance(distanceM)} away, ${handWords(angleDeg)}`;
  }
  const {hand, side} = destination;
  const within = spokenDistance(Math.ceil(accuracyM / GRAIN_M) * GRAIN_M);
  const hasTurnedToIt = steps[steps.length - 2].kind === 'unmapped';
  const where =
    hand && !side && !hasTurnedToIt
      ? `, to the ${hand < 0 ? 'left' : 'right'} of the path`
      : '';
  return `It is within about ${within}${where}`;
}

/** With no full stops. That the door is a guess comes first, and a guess gets no distance. */
export function arrivalSentences(route: Route, door: DoorSighting): string[] {
  const {approximate} = route.entrance;
  return [
    ...(isGuessedDoor(route) ? [GUESSED_DOOR_WORDS] : []),
    `${ARRIVED} ${approximate ? 'near' : 'at'} ${arrivalName(route)}`,
    ...(door.beyond ? [beyondCrossingWords(door.beyond)] : []),
    ...(approximate ? [] : [doorWords(route, door)]),
    ...arrivalHelp(route),
  ];
}
