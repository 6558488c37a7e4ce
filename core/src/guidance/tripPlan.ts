import {z} from 'zod';

import {latLngSchema, routeRequestSchema, routeSchema} from '../contract';
import {setOffAgain} from './following';
import {originAt} from './origins';
import {progressAt} from './progress';
import {needingRoute} from './rerouting';
import {pointAlong} from './routeLine';
import {
  goalOf,
  type Guidance,
  type GuidanceSettings,
  ON_ROUTE,
  startOf,
} from './state';
import {AT_STEP_M, believedFloor, standingAtM} from './whereabouts';

/** All that guidance needs to start, or to go on after the app was killed. */
export const tripPlanSchema = z.object({
  route: routeSchema,
  request: routeRequestSchema,
  /** Where the traveller first set off, if not at this route's start. */
  beganAt: latLngSchema.optional(),
  /** How far along the route they have come. */
  alongM: z.int().min(0).optional(),
  /** The route passes a spot that the traveller cannot. */
  closed: z.boolean().optional(),
});
export type TripPlan = z.infer<typeof tripPlanSchema>;

export function startGuidance(
  {route, request, beganAt, alongM = 0, closed = false}: TripPlan,
  settings: GuidanceSettings,
  at: number,
): Guidance {
  const {origin, profile, needs, avoid, anyway, lessOf} = request;
  const {entranceId, placeId, facilityId} = request;
  const state: Guidance = {
    ...startOf(route),
    closed,
    phase: ON_ROUTE,
    goal: closed ? {entranceId, placeId, facilityId} : goalOf(route),
    terms: {profile, needs, avoid, anyway, lessOf},
    began: beganAt ?? {lat: route.originLat, lng: route.originLng},
    settings,
    signal: {
      status: 'waiting',
      position: null,
      suspects: [],
      usableAt: at,
      heardAt: -Infinity,
    },
    trail: [],
    heading: undefined,
    detour: null,
    sightsTold: {ids: [], lastAt: null},
    owed: 'setOff',
    speaking: null,
    mutedUntil: at,
    unheard: 0,
    spokenMs: 0,
    startedAt: at,
    now: at,
    request: null,
    lastId: 0,
  };
  if (closed) {
    return needingRoute(state, 'blocked', origin);
  }
  return alongM > 0
    ? setOffAgain({...state, progress: progressAt(alongM)})
    : state;
}

/** The trip as it stands, from where the traveller is believed to be. */
export function planOf(state: Guidance): TripPlan {
  const {line, phase, terms, goal, began, closed} = state;
  const atM = standingAtM(state);
  const origin =
    phase.state === 'rerouting'
      ? phase.origin
      : originAt(pointAlong(line, atM), believedFloor(state));
  return {
    route: line.route,
    request: {...terms, ...goal, origin},
    beganAt: began,
    // Short of a step that is at hand, so that it is told again.
    alongM: Math.max(0, Math.floor(atM) - AT_STEP_M),
    closed,
  };
}
