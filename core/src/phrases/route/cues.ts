import type {RouteStep} from '../../contract';
import {briefTurn, isStraight, sideWord} from './turns';
import {wayName} from './ways';

/** Once a crossing is behind the traveller: "Now on Markt, with the traffic on your right". */
export function afterCrossingWords({onward, side}: RouteStep): string | null {
  if (!onward || (!onward.name && !side)) {
    return null;
  }
  const traffic = side ? `, with the traffic on your ${sideWord(-side)}` : '';
  return `Now on ${wayName(onward)}${traffic}`;
}

/** A step in the fewest words, to follow "then" or "next": "Turn left", "Crossing of Markt". */
export function stepLabel(step: RouteStep): string {
  const {crossing} = step;
  if (!crossing) {
    return step.kind === 'unmapped' ? briefTurn(step) : step.brief;
  }
  const {road, names, beforeTurn, toSide} = crossing;
  if (!beforeTurn && !toSide && !isStraight(step)) {
    return `${briefTurn(step)}, to the ${road ? 'crossing' : 'tracks'}`;
  }
  return road ? `Crossing of ${names[0] ?? `a ${road}`}` : 'Tracks';
}
