import type {RouteStep} from '../../contract';
import {briefTurn, isStraight, sideWord} from './turns';
import {wayName} from './ways';

/** Once a crossing is behind the traveller: "Turn right. Now on Markt, with the traffic on your right". */
export function afterCrossingWords({onward, side, crossing}: RouteStep) {
  const turnAngleDeg = crossing?.turnAfterDeg;
  const traffic = side ? `, with the traffic on your ${sideWord(-side)}` : '';
  const words = [
    turnAngleDeg && briefTurn({turnAngleDeg}),
    onward && (onward.name || side) && `Now on ${wayName(onward)}${traffic}`,
  ];
  return words.filter(Boolean).join('. ') || null;
}

/** A step in the fewest words, to follow "then" or "next": "Turn left", "Crossing of Markt". */
export function stepLabel(step: RouteStep): string {
  const {crossing} = step;
  if (!crossing) {
    return step.brief;
  }
  const {road, names, beforeTurn, toSide} = crossing;
  if (!beforeTurn && !toSide && !isStraight(step)) {
    return `${briefTurn(step)}, to the ${road ? 'crossing' : 'tracks'}`;
  }
  return road ? `Crossing of ${names[0] ?? `a ${road}`}` : 'Tracks';
}
