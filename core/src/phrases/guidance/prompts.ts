import type {Route, RouteStep} from '../../contract';
import type {RerouteFailure} from '../../guidance/state';
import {LOCATION_PROBLEMS, NEEDS_CONNECTION} from '../connection';
import {
  clockHour,
  compassPoint,
  directionWords,
  spokenDistance,
} from '../measures';

/** Under this, the distance between two steps is not worth its words. */
const SHORTEST_SPOKEN_GAP_M = 4;
const AHEAD_DEG = 25;
const ABEAM_DEG = 60;
const BEHIND_DEG = 135;

export const RECALCULATING = 'Recalculating';
export const BACK_ON_ROUTE = 'Back on the route.';
export const ARRIVED = 'You have arrived';
export const WRONG_WAY = {title: 'Wrong way', detail: 'Turn around.'};
export const WRONG_WAY_WORDS = `You are going the wrong way. ${WRONG_WAY.detail}`;

const BY_HAND = 'Use Next and Previous to hear the instructions.';
export const SIGNAL_WORDS = {
  weak: `Weak location signal. ${BY_HAND}`,
  lost: `Location signal lost. ${BY_HAND}`,
  denied: `${LOCATION_PROBLEMS.denied.title}. ${LOCATION_PROBLEMS.denied.reason}`,
  found: 'Location signal is back.',
};

const NO_NEW_ROUTE = 'No new route from here';
export const REROUTE_FAILURE_WORDS: Record<RerouteFailure, string> = {
  offline: NEEDS_CONNECTION,
  no_step_free_route: 'No step-free route from here',
  no_mapped_path: NO_NEW_ROUTE,
  outside_city: 'You are outside the mapped city',
  far_from_path: 'No mapped path near you',
  route_too_long: NO_NEW_ROUTE,
  failed: NO_NEW_ROUTE,
};

const continued = (command: string) =>
  command.charAt(0).toLowerCase() + command.slice(1);

const metres = (distance: number) => spokenDistance(Math.max(1, distance));

/** "In 50 metres, bear left about 30 degrees onto Markt." With no distance, it is for now. */
export function aheadWords(distance: number | null, command: string): string {
  return distance === null
    ? `${command}.`
    : `In ${metres(distance)}, ${continued(command)}.`;
}

export function thenWords(gap: number, command: string): string {
  return gap < SHORTEST_SPOKEN_GAP_M
    ? `Then ${continued(command)}.`
    : `Then after ${metres(gap)}, ${continued(command)}.`;
}

export function reminderWords(distance: number): string {
  return `Continue for ${metres(distance)}.`;
}

/** "Head towards 2 o'clock. Follow Markt.", or "Head north-east." with no compass. */
export function setOffWords(
  bearing: number,
  heading: number | null,
  depart: RouteStep | null,
): string {
  const way =
    heading === null
      ? compassPoint(bearing)
      : `towards ${clockHour(bearing, heading)} o'clock`;
  return depart ? `Head ${way}. ${depart.brief}.` : `Head ${way}.`;
}

/** By the compass, since the traveller may turn round in the lift. */
export function leavingLiftWords(bearing: number): string {
  return `When you leave it, head ${compassPoint(bearing)}.`;
}

/** For a start that is some way from the first mapped path. */
export function approachSteps(bearing: number, depart: RouteStep) {
  const unmapped = 'The way to the first path is not mapped';
  const join = `Join the path and ${continued(depart.instruction)}`;
  return {
    approach: {
      instruction: `Head ${compassPoint(bearing)}. ${unmapped}`,
      brief: unmapped,
    },
    join: {instruction: join, brief: join},
  };
}

export function wayBackWords(
  distance: number,
  bearing: number,
  heading: number | null,
): string {
  const where = heading === null ? 'to the' : 'at';
  return `The route is ${metres(distance)} away, ${where} ${directionWords(bearing, heading)}.`;
}

function sideWords(angle: number): string {
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size < AHEAD_DEG) {
    return 'straight ahead';
  }
  if (size < ABEAM_DEG) {
    return `ahead on your ${side}`;
  }
  return size < BEHIND_DEG ? `on your ${side}` : 'behind you';
}

/** `angleDeg` is from the way that the traveller was walking, right positive. */
export interface DoorSighting {
  distanceM: number;
  angleDeg: number;
}

export function doorWords({entrance}: Route, door: DoorSighting): string {
  const where = `${entrance.name} is ${metres(door.distanceM)} away, ${sideWords(door.angleDeg)}.`;
  return entrance.approximate
    ? `${where} The door is not mapped, so this spot is approximate.`
    : where;
}

export function arrivalWords(route: Route, door: DoorSighting): string {
  const {placeName, entrance} = route;
  const place = entrance.name === placeName ? '' : ` at ${placeName}`;
  return `${ARRIVED}${place}. ${doorWords(route, door)}`;
}
