import type {Position} from '../positioning';
import {noticeArrival} from './arrival';
import {follow, noticeWrongWay, stepByHand} from './following';
import {
  noticeDeviation,
  noticeReturn,
  requestRoute,
  takeAnswer,
} from './rerouting';
import {noteDenied, noteSignalGood, noticeOutage, vetFix} from './signal';
import {noteSpoken, speakNext} from './speaking';
import {
  type Guidance,
  type GuidanceChange,
  type GuidanceEvent,
  inTurn,
  isByHand,
  quietly,
} from './state';

const isOnRoute = ({phase}: Guidance) =>
  phase.state === 'active' && phase.offRouteSince === null;

function takeFix(before: Guidance, fix: Position): GuidanceChange {
  return inTurn(
    follow(before, fix),
    noteSignalGood,
    state => noticeReturn(state, fix),
    state => noticeDeviation(state, fix),
    state => (isOnRoute(state) ? noticeWrongWay(state) : quietly(state)),
  );
}

function take(state: Guidance, event: GuidanceEvent): GuidanceChange {
  const over = state.phase.state === 'arrived';
  switch (event.type) {
    case 'position': {
      const {signal, believed} = vetFix(state, event.position);
      return over
        ? quietly(state)
        : inTurn(
            {...state, signal},
            ...believed.map(fix => (next: Guidance) => takeFix(next, fix)),
          );
    }
    case 'heading':
      return quietly({...state, heading: event.heading});
    case 'denied':
      return over ? quietly(state) : noteDenied(state);
    case 'tick':
      return over ? quietly(state) : noticeOutage(state);
    case 'spoken':
      return quietly(noteSpoken(state, event.id, event.outcome));
    case 'routed':
      return takeAnswer(state, event.id, event.answer);
    case 'repeat':
      return quietly({...state, owed: 'repeat'});
    case 'next':
    case 'previous':
      return quietly(
        isByHand(state)
          ? stepByHand(state, event.type === 'next' ? 1 : -1)
          : state,
      );
    case 'end':
      return quietly({...state, phase: {state: 'cancelled'}, owed: null});
  }
}

/** Live guidance: a state and an event in; a state, things to say and route requests out. */
export function advanceGuidance(
  before: Guidance,
  event: GuidanceEvent,
): GuidanceChange {
  if (before.phase.state === 'cancelled') {
    return quietly(before);
  }
  return inTurn(
    {...before, now: event.at},
    state => take(state, event),
    requestRoute,
    noticeArrival,
    speakNext,
  );
}
