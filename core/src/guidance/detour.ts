import {MOST_AVOIDED_SPOTS} from '../contract';
import {
  goingRoundWords,
  REROUTING_WORDS,
  undoneWords,
} from '../phrases/guidance';
import {
  alerting,
  causing,
  type GuidanceChange,
  hushed,
  inTurn,
  quietly,
} from './events';
import {setOffAgain} from './following';
import {otherSideOrigin} from './origins';
import {needingRoute} from './rerouting';
import {
  type Guidance,
  type Obstacle,
  ON_ROUTE,
  type RouteGoal,
  type RouteState,
  startOf,
} from './state';

/** Closes the route at the obstacle, and asks for a way round it. */
export function goRound(before: Guidance, obstacle: Obstacle): GuidanceChange {
  const {goal, terms, line, progress, stepIndex, signal, now} = before;
  const fresh: RouteState = {...startOf(line.route), progress, stepIndex};
  const avoid = [...(terms.avoid ?? []), obstacle.spot];
  const isOwnDoor = obstacle.kind === 'door' && !goal.facilityId;
  const closed: Guidance = {
    ...before,
    closed: true,
    goal: isOwnDoor ? {placeId: line.route.placeId} : goal,
    terms: {...terms, avoid: avoid.slice(-MOST_AVOIDED_SPOTS)},
    detour: {obstacle, before: {...fresh, goal, terms}},
    // No fixes come after an arrival, and their absence was no outage.
    signal: {...signal, usableAt: now},
    request: null,
  };
  return inTurn(
    needingRoute(closed, 'blocked', obstacle.origin),
    hushed,
    state => causing(state, {type: 'keepSpot', obstacle}),
    state => alerting(state, 'route', goingRoundWords(obstacle)),
  );
}

/** Takes up the route as it was. It needs no connection. */
export function undoGoingRound(state: Guidance): GuidanceChange {
  const {detour} = state;
  if (!detour) {
    return quietly(state);
  }
  const {obstacle, before} = detour;
  return inTurn(
    {...state, ...before, detour: null, phase: ON_ROUTE, request: null},
    hushed,
    next => causing(setOffAgain(next), {type: 'forgetSpot', obstacle}),
    next => alerting(next, 'route', undoneWords(obstacle)),
  );
}

/** Where there is no way round: another door, or back to where the trip began. */
export function headFor(state: Guidance, goal: RouteGoal): GuidanceChange {
  const {phase} = state;
  if (phase.state !== 'rerouting') {
    return quietly(state);
  }
  const asking = {...phase, requestId: null, retryAt: 0, failure: null};
  const terms = {...state.terms, anyway: goal.anyway};
  return inTurn(
    {...state, goal, terms, phase: asking, request: null},
    hushed,
    next => alerting(next, 'route', REROUTING_WORDS.elsewhere),
  );
}

export function takeOtherSide(state: Guidance): GuidanceChange {
  const origin = state.phase.state === 'active' && otherSideOrigin(state);
  return origin
    ? inTurn(
        needingRoute({...state, request: null}, 'otherSide', origin),
        hushed,
        next => alerting(next, 'route', REROUTING_WORDS.otherSide),
      )
    : quietly(state);
}
