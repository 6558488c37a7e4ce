import type {NearbyAnswer, Route, RouteStep, WayAhead} from '../../contract';
import {compassPoint} from '../measures';
import {
  floorName,
  goalName,
  stepLabel,
  STRAIGHT_UNDER_DEG,
  wayName,
} from '../route';
import {AHEAD_DEG, handWords, roughDistance} from './bearings';
import {continued, metres} from './prompts';

/** "on Markt", "in the tunnel" */
function onWay(way: WayAhead): string {
  const isIn = !way.name && (way.noun === 'tunnel' || way.noun === 'corridor');
  return `${isIn ? 'in' : 'on'} ${wayName(way)}`;
}

/** "Continue on Markt for 250 metres" */
export function continueWords(distance: number, way?: WayAhead): string {
  return `Continue${way ? ` ${onWay(way)}` : ''} for ${metres(distance)}`;
}

export function crossingName({crossing}: RouteStep): string {
  const [street] = crossing?.names ?? [];
  return `the crossing${street ? ` of ${street}` : ''}`;
}

function nextWords(next: RouteStep): string {
  const {kind, crossing, turnAngleDeg, shiftM, onward, junction} = next;
  const goesOn = Math.abs(turnAngleDeg) < STRAIGHT_UNDER_DEG && !shiftM;
  if (crossing?.road) {
    return `to ${crossingName(next)}`;
  }
  if (goesOn && junction?.side) {
    return 'to a side street';
  }
  return kind === 'turn' && goesOn && onward?.name && !onward.staying
    ? `to ${onward.name}`
    : `then ${continued(stepLabel(next))}`;
}

/** "Continue on Markt for 250 metres, then turn left." */
export function reminderWords(
  distance: number,
  way: WayAhead | undefined,
  next: RouteStep,
): string {
  return `${continueWords(distance, way)}, ${nextWords(next)}.`;
}

/** "Accessible toilet on your right, 10 metres." */
export function sightWords(name: string, distance: number, angle: number) {
  const hand = Math.abs(angle) < AHEAD_DEG ? angle : Math.sign(angle) * 90;
  return `${name} ${handWords(hand)}, ${roughDistance(distance)}.`;
}

function legWords(leg: RouteStep, isCrossing: boolean) {
  const {onward, side} = leg;
  if (isCrossing) {
    return `at ${crossingName(leg)}`;
  }
  const traffic = side
    ? `, with the traffic on your ${side < 0 ? 'right' : 'left'}`
    : '';
  return `${onward ? onWay(onward) : 'on the route'}${traffic}`;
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
