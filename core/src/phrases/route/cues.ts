import type {RouteStep, Side, WayAhead} from '../../contract';
import {briefTurn, isStraight, sideWord} from './turns';

/** "Markt", "the path along Markt", "the corridor" */
export function wayName({noun, name, alongside}: WayAhead): string {
  if (!name) {
    return `the ${noun}`;
  }
  return alongside ? `the ${noun} along ${name}` : name;
}

/** The side of the street, in terms that can be checked by ear. */
export const keepTrafficWords = (side: Side) =>
  `Keep the traffic on your ${sideWord(-side)}`;

/** Once a crossing is behind the traveller: "Now on Markt, with the traffic on your right". */
export function afterCrossingWords({onward, side}: RouteStep): string | null {
  if (!onward?.name && !side) {
    return null;
  }
  const traffic = side ? `, with the traffic on your ${sideWord(-side)}` : '';
  return `Now on ${onward ? wayName(onward) : 'the sidewalk'}${traffic}`;
}

/** A step in the fewest words, to follow "then" or "next": "Turn left", "Crossing of Markt". */
export function stepLabel(step: RouteStep): string {
  const {crossing, turnAngleDeg, shiftM = 0} = step;
  if (!crossing) {
    return step.brief;
  }
  const turn = {angleDeg: turnAngleDeg, shiftM};
  const label = crossing.road
    ? `Crossing${crossing.names.length > 0 ? ` of ${crossing.names[0]}` : ''}`
    : 'Tracks';
  return isStraight(turn) || crossing.beforeTurn
    ? label
    : `${briefTurn(turn)}, to the ${crossing.road ? 'crossing' : 'tracks'}`;
}
