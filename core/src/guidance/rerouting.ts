import type {Route, RouteRequest} from '../contract';
import {bearingDeg, distanceM} from '../geometry';
import {
  BACK_ON_ROUTE,
  RECALCULATING,
  REROUTE_FAILURE_WORDS,
  wayBackWords,
} from '../phrases/guidance/prompts';
import type {Position} from '../positioning';
import {closestOnCourse, pointAlong} from './course';
import {setOffAgain} from './following';
import {matchFix, progressAt} from './progress';
import {
  alerting,
  type Guidance,
  type GuidanceChange,
  journeyOn,
  ON_ROUTE,
  quietly,
  type RerouteFailure,
} from './state';

const OFF_ROUTE_M = 25;
const OFF_ROUTE_MS = 3000;
const BACK_ON_ROUTE_M = 12;
/** Past the API's own time-out, in case that never fires. */
const REQUEST_TIME_LIMIT_MS = 12_000;
const RETRY_OFFLINE_MS = 10_000;
const RETRY_REFUSED_MS = 30_000;
/** The way back is said again once the traveller has moved on, but not while they stand. */
const WAY_BACK_EVERY_M = 15;

export function wayBack({course, heading}: Guidance, from: Position): string {
  const {alongM, offsetM} = closestOnCourse(course, from);
  const bearing = bearingDeg(from, pointAlong(course, alongM));
  return wayBackWords(offsetM, bearing, heading ?? null);
}

/** Only notices. `requestRoute` acts on it. */
export function noticeDeviation(
  state: Guidance,
  fix: Position,
): GuidanceChange {
  const {phase, progress} = state;
  if (phase.state !== 'active') {
    return quietly(state);
  }
  if (progress.offsetM <= OFF_ROUTE_M) {
    return quietly({...state, phase: ON_ROUTE});
  }
  const offRouteSince = phase.offRouteSince ?? fix.at;
  if (fix.at - offRouteSince < OFF_ROUTE_MS) {
    return quietly({...state, phase: {...phase, offRouteSince}});
  }
  return alerting(
    {
      ...state,
      phase: {state: 'rerouting', requestId: null, retryAt: 0, failure: null},
    },
    'route',
    RECALCULATING,
  );
}

/** The traveller may rejoin the old route anywhere; until then they hear the way to it. */
export function noticeReturn(state: Guidance, fix: Position): GuidanceChange {
  const {phase, course} = state;
  if (phase.state !== 'rerouting') {
    return quietly(state);
  }
  const closest = closestOnCourse(course, fix);
  if (closest.offsetM <= BACK_ON_ROUTE_M) {
    const nearWhereItLeft = state.progress.offsetM <= BACK_ON_ROUTE_M;
    const progress = nearWhereItLeft
      ? state.progress
      : progressAt(closest.alongM, fix);
    const rejoined = setOffAgain({...state, phase: ON_ROUTE, progress});
    return alerting(rejoined, 'route', BACK_ON_ROUTE);
  }
  const {failure} = phase;
  if (!failure || distanceM(failure.toldAt, fix) < WAY_BACK_EVERY_M) {
    return quietly(state);
  }
  return alerting(
    {...state, phase: {...phase, failure: {...failure, toldAt: fix}}},
    'wayBack',
    wayBack(state, fix),
  );
}

function requestFrom({lat, lng, floor}: Position, route: Route): RouteRequest {
  return {
    origin: floor === null ? {lat, lng} : {lat, lng, floor},
    entranceId: route.entranceId,
    placeId: route.entrance.placeId,
    profile: route.profile,
  };
}

export function requestRoute(state: Guidance): GuidanceChange {
  const {phase, request, signal, course, now} = state;
  if (request && now - request.at >= REQUEST_TIME_LIMIT_MS) {
    return takeAnswer(state, request.id, 'offline');
  }
  if (
    phase.state !== 'rerouting' ||
    request ||
    now < phase.retryAt ||
    signal.status !== 'good' ||
    !signal.position
  ) {
    return quietly(state);
  }
  const id = state.lastId + 1;
  return {
    state: {
      ...state,
      phase: {...phase, requestId: id},
      request: {id, at: now},
      lastId: id,
    },
    effects: [
      {
        type: 'requestRoute',
        id,
        request: requestFrom(signal.position, course.route),
      },
    ],
  };
}

export function takeAnswer(
  before: Guidance,
  id: number,
  answer: Route | RerouteFailure,
): GuidanceChange {
  if (before.request?.id !== id) {
    return quietly(before);
  }
  const state = {...before, request: null};
  const {phase, speaking} = state;
  const {position} = state.signal;
  if (phase.state !== 'rerouting' || phase.requestId !== id || !position) {
    return quietly(state);
  }
  if (typeof answer !== 'string') {
    const journey = journeyOn(answer);
    return quietly({
      ...state,
      ...journey,
      progress: matchFix(journey.course, journey.progress, position),
      phase: ON_ROUTE,
      speaking: speaking && {...speaking, told: null},
    });
  }
  const retryAt =
    state.now + (answer === 'offline' ? RETRY_OFFLINE_MS : RETRY_REFUSED_MS);
  if (phase.failure?.reason === answer) {
    return quietly({...state, phase: {...phase, retryAt}});
  }
  const failure = {reason: answer, toldAt: position};
  return alerting(
    {...state, phase: {...phase, retryAt, failure}},
    'wayBack',
    `${REROUTE_FAILURE_WORDS[answer]}. ${wayBack(state, position)}`,
  );
}
