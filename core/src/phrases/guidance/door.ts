import type {Route} from '../../contract';
import {spokenDistance} from '../measures';
import {
  arrivalHelp,
  arrivalName,
  GUESSED_DOOR_WORDS,
  isGuessedDoor,
} from '../route';
import {handWords, roughDistance} from './bearings';

export const ARRIVED = 'You have arrived';

const GRAIN_M = 5;

/** The end of the route, as the last fix has it. `angleDeg` is from the way that the traveller was walking, right positive. */
export interface DoorSighting {
  distanceM: number;
  accuracyM: number;
  angleDeg: number;
}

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
  const name = arrivalName(route);
  return [
    ...(isGuessedDoor(route) ? [GUESSED_DOOR_WORDS] : []),
    ...(route.entrance.approximate
      ? [`${ARRIVED} near ${name}`]
      : [`${ARRIVED} at ${name}`, doorWords(route, door)]),
    ...arrivalHelp(route),
  ];
}
