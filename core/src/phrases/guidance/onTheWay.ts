import type {NearbyAnswer, Route, RouteStep, WayAhead} from '../../contract';
import {compassPoint} from '../measures';
import {floorName, goalName, stepLabel, wayName} from '../route';
import {AHEAD_DEG, handWords, roughDistance} from './bearings';
import {continued, metres} from './prompts';

/** "Continue on Markt for 250 metres" */
export function continueWords(distance: number, way?: WayAhead): string {
  return `Continue${way ? ` on ${wayName(way)}` : ''} for ${metres(distance)}`;
}

/** "Continue on Markt for 250 metres, then turn left." */
export function reminderWords(
  distance: number,
  way: WayAhead | undefined,
  next: RouteStep,
): string {
  return `${continueWords(distance, way)}, then ${continued(stepLabel(next))}.`;
}

/** "Accessible toilet on your right, 10 metres." */
export function sightWords(name: string, distance: number, angle: number) {
  const hand = Math.abs(angle) < AHEAD_DEG ? angle : Math.sign(angle) * 90;
  return `${name} ${handWords(hand)}, ${roughDistance(distance)}.`;
}

function legWords({onward, side, crossing}: RouteStep, isCrossing: boolean) {
  if (isCrossing) {
    const [street] = crossing?.names ?? [];
    return `at the crossing${street ? ` of ${street}` : ''}`;
  }
  const traffic = side
    ? `, with the traffic on your ${side < 0 ? 'right' : 'left'}`
    : '';
  return `on ${onward ? wayName(onward) : 'the route'}${traffic}`;
}

/** Where am I, from the route alone. Without a position, it never passes as the current one. */
export function onRouteWords(place: {
  isKnown: boolean;
  leg: RouteStep;
  isCrossing: boolean;
  floor: number | null;
  heading: number | null;
  remainingM: number;
  route: Route;
}): string {
  const {isKnown, leg, isCrossing, floor, heading, remainingM, route} = place;
  const where = `${legWords(leg, isCrossing)}${floor ? `, on ${floorName(floor)}` : ''}`;
  return [
    isKnown
      ? `You are ${where}.`
      : `Your position is not known. This step is ${where}.`,
    heading !== null && `Facing ${compassPoint(heading)}.`,
    isKnown && `${roughDistance(remainingM)} to ${goalName(route)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function nearAddressWords(here: NearbyAnswer['here']): string | null {
  const name = here?.address ?? here?.street;
  return name ? `Near ${name}.` : null;
}
