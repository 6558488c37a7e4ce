import type {Route} from '../contract';
import {distanceM} from '../geometry';
import {
  BACK_ON_ROUTE,
  failureTitle,
  NO_ROUTE_FROM_OTHER_SIDE,
  noWayRoundWords,
  REROUTING_WORDS,
  type RouteFailure,
  wayRoundWords,
} from '../phrases/guidance';
import type {Position} from '../positioning';
import {alerting, causing, type GuidanceChange, quietly} from './events';
import {setOffAgain} from './following';
import {originAt, startsOpposite, strayOrigin} from './origins';
import {matchFix, progressAt} from './progress';
import {closestOnLine} from './routeLine';
import {
  goalOf,
  type Guidance,
  isByHand,
  ON_ROUTE,
  type Origin,
  type Rerouting,
  startOf,
} from './state';
import {wayBack} from './wrongTurn';

export const OFF_ROUTE_M = 25;
const OFF_ROUTE_MS = 3000;
const BACK_ON_ROUTE_M = 12;
/** Past the API's own time-out, in case that never fires. */
const REQUEST_TIME_LIMIT_MS = 12_000;
const RETRY_OFFLINE_MS = 10_000;
const RETRY_REFUSED_MS = 30_000;
/** The way back is said again, and the origin chosen again, once the traveller has moved on this far. */
const MOVED_ON_M = 15;

/** Only notes the need. `requestRoute` acts on it. */
export function needingRoute(
  state: Guidance,
  reason: Rerouting['reason'],
  origin: Origin,
): Guidance {
  const phase: Rerouting = {
    state: 'rerouting',
    reason,
    origin,
    chosenAt: state.signal.position,
    requestId: null,
    retryAt: 0,
    failure: null,
    toldAt: null,
  };
  return {...state, phase};
}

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
    needingRoute(state, 'strayed', strayOrigin(state, fix)),
    'route',
    REROUTING_WORDS.strayed,
  );
}

/** The traveller may rejoin the old route anywhere; until then they hear the way to it. */
export function noticeReturn(state: Guidance, fix: Position): GuidanceChange {
  const {phase, line} = state;
  if (
    phase.state !== 'rerouting' ||
    state.closed ||
    (phase.reason !== 'strayed' && !phase.failure)
  ) {
    return quietly(state);
  }
  const closest = closestOnLine(line, fix);
  if (closest.offsetM <= BACK_ON_ROUTE_M) {
    const nearWhereItLeft = state.progress.offsetM <= BACK_ON_ROUTE_M;
    const progress = nearWhereItLeft
      ? state.progress
      : progressAt(closest.alongM, fix);
    const rejoined = setOffAgain({...state, phase: ON_ROUTE, progress});
    return alerting(rejoined, 'route', BACK_ON_ROUTE);
  }
  if (!phase.toldAt || distanceM(phase.toldAt, fix) < MOVED_ON_M) {
    return quietly(state);
  }
  return alerting(
    {...state, phase: {...phase, toldAt: fix}},
    'wayBack',
    wayBack(state, fix),
  );
}

/** The chosen origin knows the side of the street and of an obstacle, so it holds until the traveller moves on. */
function originNow({signal}: Guidance, {origin, chosenAt}: Rerouting): Origin {
  const {position} = signal;
  return position && distanceM(chosenAt ?? origin, position) > MOVED_ON_M
    ? originAt(position, position.floor ?? origin.floor)
    : origin;
}

export function requestRoute(state: Guidance): GuidanceChange {
  const {phase, request, now} = state;
  if (request && now - request.at >= REQUEST_TIME_LIMIT_MS) {
    return takeAnswer(state, request.id, {code: 'offline'});
  }
  if (
    phase.state !== 'rerouting' ||
    request ||
    now < phase.retryAt ||
    (phase.reason === 'strayed' && isByHand(state))
  ) {
    return quietly(state);
  }
  const id = state.lastId + 1;
  return causing(
    {
      ...state,
      phase: {...phase, requestId: id},
      request: {id, at: now},
      lastId: id,
    },
    {
      type: 'requestRoute',
      id,
      request: {...state.terms, ...state.goal, origin: originNow(state, phase)},
    },
  );
}

function takeRoute(state: Guidance, route: Route): Guidance {
  const {speaking, signal} = state;
  const start = startOf(route);
  const byHand = isByHand(state);
  return {
    ...state,
    ...start,
    progress:
      signal.position && !byHand
        ? matchFix(start.line, start.progress, signal.position)
        : start.progress,
    goal: goalOf(route),
    phase: ON_ROUTE,
    speaking: speaking && {...speaking, heard: {}},
    owed: byHand ? 'repeat' : 'setOff',
  };
}

/** Why there is no route, and what the traveller can do. */
export function failureWords(state: Guidance, failure: RouteFailure) {
  const {position} = state.signal;
  return state.closed
    ? noWayRoundWords(failure, state.detour?.obstacle ?? null)
    : {
        title: failureTitle(failure),
        detail: position ? wayBack(state, position) : '',
      };
}

function takeFailure(state: Guidance, phase: Rerouting, failure: RouteFailure) {
  const {position} = state.signal;
  if (phase.reason === 'otherSide') {
    const words = `${failureTitle(failure)}. ${NO_ROUTE_FROM_OTHER_SIDE}`;
    return alerting({...state, phase: ON_ROUTE}, 'wayBack', words);
  }
  const retryAt =
    state.now +
    (failure.code === 'offline' ? RETRY_OFFLINE_MS : RETRY_REFUSED_MS);
  const failed = {...phase, retryAt, failure};
  if (phase.failure?.code === failure.code) {
    return quietly({...state, phase: failed});
  }
  const next = {...state, phase: {...failed, toldAt: position}};
  // A trip that is resumed on its route needs no connection.
  const rejoined = position && noticeReturn(next, position);
  if (rejoined?.state.phase.state === 'active') {
    return rejoined;
  }
  const {title, detail} = failureWords(state, failure);
  return alerting(next, 'wayBack', `${title}. ${detail}`);
}

export function takeAnswer(
  before: Guidance,
  id: number,
  answer: Route | RouteFailure,
): GuidanceChange {
  if (before.request?.id !== id) {
    return quietly(before);
  }
  const state = {...before, request: null};
  const {phase} = state;
  if (phase.state !== 'rerouting' || phase.requestId !== id) {
    return quietly(state);
  }
  if ('code' in answer) {
    return takeFailure(state, phase, answer);
  }
  if (phase.reason === 'otherSide' && startsOpposite(answer, phase.origin)) {
    return takeFailure(state, phase, {code: 'failed'});
  }
  const next = takeRoute(state, answer);
  return phase.reason === 'blocked'
    ? alerting(next, 'route', wayRoundWords(answer, next.line.lengthM))
    : quietly(next);
}
