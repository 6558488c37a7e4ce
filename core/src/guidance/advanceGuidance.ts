import {distanceM} from '../geometry';
import {REROUTING_WORDS} from '../phrases/guidance';
import type {Position} from '../positioning';
import {noticeArrival} from './arrival';
import {goRound, headFor, takeOtherSide, undoGoingRound} from './detour';
import {
  alerting,
  type GuidanceChange,
  type GuidanceEvent,
  hushed,
  inTurn,
  quietly,
} from './events';
import {follow, stepByHand} from './following';
import {originAt} from './origins';
import {
  needingRoute,
  noticeDeviation,
  noticeReturn,
  OFF_ROUTE_M,
  requestRoute,
  takeAnswer,
} from './rerouting';
import {pointAlong} from './routeLine';
import {placeSights} from './sights';
import {noteDenied, noteSignalGood, noticeOutage, vetFix} from './signal';
import {noteSpoken, speakNext} from './speaking';
import {type Guidance, isByHand} from './state';
import {vibrateAtStep} from './vibration';
import {believedFloor} from './whereabouts';
import {askWhereAmI, sayAddress} from './whereAmI';
import {noticeWrongTurn} from './wrongTurn';

/** A first fix this near to where the traveller was last believed to be is taken to be on that floor. */
const SAME_FLOOR_M = 60;

const ASKS_FOR_WORDS = new Set<GuidanceEvent['type']>([
  'repeat',
  'whereAmI',
  'next',
  'previous',
]);

/** Guidance starts from where the traveller is, whatever start the route was planned from. */
function startFromFirstFix(state: Guidance, fix: Position): GuidanceChange {
  const {line, progress, phase} = state;
  const awayM = distanceM(fix, pointAlong(line, progress.alongM));
  if (phase.state !== 'active' || awayM <= OFF_ROUTE_M) {
    return quietly(state);
  }
  const floor = awayM <= SAME_FLOOR_M ? believedFloor(state) : fix.floor;
  const origin = originAt(fix, floor);
  return inTurn(needingRoute(state, 'elsewhere', origin), hushed, next =>
    alerting(next, 'route', REROUTING_WORDS.elsewhere),
  );
}

function takeFix(before: Guidance, fix: Position): GuidanceChange {
  return inTurn(
    follow(before, fix),
    noteSignalGood,
    state => noticeReturn(state, fix),
    state => noticeDeviation(state, fix),
    state =>
      state.phase.state === 'active' && state.phase.offRouteSince === null
        ? noticeWrongTurn(state, fix)
        : quietly(state),
  );
}

function takePosition(before: Guidance, position: Position): GuidanceChange {
  const {signal, believed} = vetFix(before, position);
  const isFirst = believed.length > 0 && !before.signal.position;
  return inTurn(
    {...before, signal},
    state => (isFirst ? startFromFirstFix(state, position) : quietly(state)),
    ...believed.map(fix => (state: Guidance) => takeFix(state, fix)),
  );
}

function take(state: Guidance, event: GuidanceEvent): GuidanceChange {
  const over = state.phase.state === 'arrived';
  switch (event.type) {
    case 'position':
      return over ? quietly(state) : takePosition(state, event.position);
    case 'heading':
      return quietly({...state, heading: event.heading});
    case 'denied':
      return over ? quietly(state) : noteDenied(state);
    case 'tick':
      return quietly(state);
    case 'spoken':
      return noteSpoken(state, event.id, event.outcome);
    case 'routed':
      return takeAnswer(state, event.id, event.answer);
    case 'located':
      return sayAddress(state, event.spot, event.here);
    case 'sights':
      return quietly(placeSights(state, event.sights));
    case 'blocked':
      return goRound(state, event.obstacle);
    case 'undoBlocked':
      return undoGoingRound(state);
    case 'headFor':
      return headFor(state, event.goal);
    case 'otherSide':
      return takeOtherSide(state);
    case 'repeat':
      return quietly({...state, owed: 'repeat'});
    case 'whereAmI':
      return askWhereAmI(state);
    case 'next':
    case 'previous':
      return quietly(
        isByHand(state) && !state.closed
          ? stepByHand(state, event.type === 'next' ? 1 : -1)
          : state,
      );
    case 'end':
      return hushed({...state, phase: {state: 'cancelled'}});
  }
}

/** Live guidance: a state and an event in; a state and things to do out. Any event will do as its clock. */
export function advanceGuidance(
  before: Guidance,
  event: GuidanceEvent,
): GuidanceChange {
  if (before.phase.state === 'cancelled') {
    return quietly(before);
  }
  const mutedUntil = ASKS_FOR_WORDS.has(event.type) ? 0 : before.mutedUntil;
  return inTurn(
    {...before, now: event.at, mutedUntil},
    state => take(state, event),
    noticeOutage,
    requestRoute,
    vibrateAtStep,
    noticeArrival,
    speakNext,
  );
}
