import {distanceM} from '../geometry';
import {SIGNAL_WORDS} from '../phrases/guidance';
import type {Position} from '../positioning';
import {pointAlong} from './routeLine';
import {alerting, type GuidanceChange, quietly} from './events';
import {type Guidance, isByHand, type Signal} from './state';

const WORST_USABLE_ACCURACY_M = 25;
const OLDEST_USABLE_FIX_MS = 5000;
/** A fix may be this far from the last, and this much more for each second between them. */
const PLAUSIBLE_JUMP_M = 15;
const PLAUSIBLE_SPEED_MPS = 2;
const FIXES_TO_BELIEVE_A_JUMP = 3;
const OUTAGE_MS = 8000;

const sameFix = (a: Position | null | undefined, b: Position) =>
  a?.at === b.at && a.lat === b.lat && a.lng === b.lng;

/** Which fixes are now to be believed, oldest first: none, this one, or a run of suspects that agree. */
export function vetFix(
  {signal, line, progress, now}: Guidance,
  fix: Position,
): {signal: Signal; believed: Position[]} {
  const {position} = signal;
  const suspect: Position | undefined =
    signal.suspects[signal.suspects.length - 1];
  if (
    now - fix.at > OLDEST_USABLE_FIX_MS ||
    sameFix(position, fix) ||
    sameFix(suspect, fix)
  ) {
    return {signal, believed: []};
  }
  if (fix.accuracyM > WORST_USABLE_ACCURACY_M) {
    return {signal: {...signal, heardAt: now}, believed: []};
  }
  const heard = {...signal, heardAt: now, usableAt: now};
  const believe = (believed: Position[]) => ({
    signal: {...heard, position: fix, suspects: []},
    believed,
  });
  // The first fix is held against the route's start, since it can be wild too.
  const jumpM = distanceM(position ?? pointAlong(line, progress.alongM), fix);
  const elapsedS = position ? (fix.at - position.at) / 1000 : 0;
  if (jumpM <= PLAUSIBLE_JUMP_M + PLAUSIBLE_SPEED_MPS * elapsedS) {
    return believe([fix]);
  }
  const agrees = suspect && distanceM(suspect, fix) < jumpM;
  const suspects = agrees ? [...signal.suspects, fix] : [fix];
  return suspects.length >= FIXES_TO_BELIEVE_A_JUMP
    ? believe(suspects)
    : {signal: {...heard, suspects}, believed: []};
}

const withStatus = (state: Guidance, status: Signal['status']): Guidance => ({
  ...state,
  signal: {...state.signal, status},
});

export function noteSignalGood(state: Guidance): GuidanceChange {
  const {status} = state.signal;
  if (status === 'good') {
    return quietly(state);
  }
  const good = withStatus(state, 'good');
  return status === 'waiting'
    ? quietly(good)
    : alerting(good, 'signal', SIGNAL_WORDS.found);
}

export function noteDenied(state: Guidance): GuidanceChange {
  return state.signal.status === 'denied'
    ? quietly(state)
    : alerting(withStatus(state, 'denied'), 'signal', SIGNAL_WORDS.denied);
}

/** An outage is said once, however it wavers between weak and lost. */
export function noticeOutage(state: Guidance): GuidanceChange {
  const {signal, phase, now} = state;
  const underWay = phase.state === 'active' || phase.state === 'rerouting';
  if (!underWay || isByHand(state) || now - signal.usableAt < OUTAGE_MS) {
    return quietly(state);
  }
  const status = signal.heardAt > signal.usableAt ? 'weak' : 'lost';
  return alerting(withStatus(state, status), 'signal', SIGNAL_WORDS[status]);
}
