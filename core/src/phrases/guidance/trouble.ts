import type {RouteRefusal} from '../../contract';
import {LOCATION_PROBLEMS, NEEDS_CONNECTION} from '../connection';
import {type Direction, lyingWords, roughDistance} from './bearings';

/** Why a request gave no route. */
export type RouteFailure = RouteRefusal | {code: 'offline' | 'failed'};

export const REROUTING_WORDS = {
  strayed: 'Recalculating',
  elsewhere: 'Finding the route from here',
  otherSide: 'Finding the route from your side',
  blocked: 'Finding a way round',
};
export const NO_ROUTE_FROM_OTHER_SIDE =
  'The route stays on the other side of the street.';
export const BACK_ON_ROUTE = 'Back on the route.';
export const LEAVING_ROUTE = 'Off the route';
export const WRONG_WAY = {title: 'Wrong way', detail: 'Turn around.'};
export const WRONG_WAY_WORDS = `You are going the wrong way. ${WRONG_WAY.detail}`;

const BY_HAND = 'Use Next and Previous to hear the instructions.';
export const SIGNAL_WORDS = {
  weak: `Weak location signal. ${BY_HAND}`,
  lost: `Location signal lost. ${BY_HAND}`,
  denied: `${LOCATION_PROBLEMS.denied.title}. Allow it in Settings, or use Next and Previous to hear the instructions.`,
  found: 'Location signal is back.',
};

const NO_NEW_ROUTE = 'No new route from here';
const FAILURE_TITLES: Record<RouteFailure['code'], string> = {
  offline: NEEDS_CONNECTION,
  no_step_free_route: 'No step-free route from here',
  no_mapped_path: NO_NEW_ROUTE,
  none_nearby: NO_NEW_ROUTE,
  outside_city: 'You are outside the mapped city',
  far_from_path: 'No mapped path near you',
  route_too_long: NO_NEW_ROUTE,
  failed: NO_NEW_ROUTE,
};

export const failureTitle = ({code}: RouteFailure) => FAILURE_TITLES[code];

export const wayBackWords = (distance: number, way: Direction) =>
  `The route is ${roughDistance(distance)} away, ${lyingWords(way)}.`;

export const leavingRouteWords = (wayBack: string) =>
  `${LEAVING_ROUTE}. ${wayBack}`;
