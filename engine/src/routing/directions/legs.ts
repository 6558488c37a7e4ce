import {turnDeg} from '@navmap/core';

import {bearingBetween} from '../../geometry/plane';
import {SETTING_OFF_M} from './corners';
import {measure} from './measure';
import {moveAt, type Move} from './Move';
import type {Trace} from './Trace';

/** A new name is told where it lasts this long, and does not come right after a turn. */
const NEW_NAME_M = 40;
const SOONEST_NEW_NAME_M = 16;
const FIRST_STRETCH_M = 30;
const OTHER_WAY_DEG = 45;

/** Adds a move wherever the way takes a new name for a good stretch, with no move to tell of it. */
export function withNameChanges(trace: Trace, moves: Move[]): Move[] {
  const {spots, lastMapped} = trace;
  const all: Move[] = [];
  for (let m = 0; m <= moves.length; m++) {
    const legStart =
      m === 0 ? 0 : Math.max(moves[m - 1].turned, moves[m - 1].event?.to ?? 0);
    const legEnd = moves[m]?.from ?? lastMapped;
    let told = spots[mainSpot(trace, legStart, legEnd)].way.name;
    for (let from = legStart, to = from; from < legEnd; from = to) {
      const {name} = spots[from].way;
      while (to < legEnd && spots[to].way.name === name) {
        to++;
      }
      if (
        name !== '' &&
        name !== told &&
        spots[to].atM - spots[from].atM >= NEW_NAME_M &&
        spots[from].atM - spots[legStart].atM >= SOONEST_NEW_NAME_M
      ) {
        const move = moveAt(from);
        measure(trace, [move], 0);
        all.push(move);
        told = name;
      }
    }
    if (m < moves.length) {
      all.push(moves[m]);
    }
  }
  return all;
}

/** The spot whose way best stands for the first stretch of a leg. */
export function mainSpot({spots}: Trace, from: number, to: number): number {
  const limitM = spots[from].atM + FIRST_STRETCH_M;
  let best = from;
  let bestM = 0;
  for (let i = from, end = i; i < to && spots[i].atM < limitM; i = end) {
    const {name, kind} = spots[i].way;
    // Ways of one name may differ in their side, so the longest leg speaks for them.
    let longest = i;
    let longestM = 0;
    while (
      end < to &&
      spots[end].way.name === name &&
      (name !== '' || spots[end].way.kind === kind)
    ) {
      const legM = Math.min(limitM, spots[end + 1].atM) - spots[end].atM;
      if (legM > longestM) {
        longest = end;
        longestM = legM;
      }
      end++;
    }
    const metres = Math.min(limitM, spots[end].atM) - spots[i].atM;
    const weight =
      name !== '' ? 2 : kind === 'crossing' || kind === 'stairs' ? 0.1 : 1;
    if (metres * weight > bestM) {
      best = longest;
      bestM = metres * weight;
    }
  }
  return best;
}

/** Skips a first few paces that lead another way than she is told to head: their name and side would mislead her. */
export function firstSpotHeaded(
  {spots}: Trace,
  bearing: number,
  to: number,
): number {
  let at = 0;
  while (
    at + 1 < to &&
    spots[at + 1].atM <= SETTING_OFF_M &&
    Math.abs(turnDeg(bearing, bearingBetween(spots[at], spots[at + 1]))) >
      OTHER_WAY_DEG
  ) {
    at++;
  }
  return at;
}
