import {measure} from './measure';
import {moveAt, type Move} from './Move';
import type {Trace} from './Trace';

/** A new name is told where it lasts this long, and does not come right after a turn. */
const NEW_NAME_M = 40;
const SOONEST_NEW_NAME_M = 16;
const FIRST_STRETCH_M = 30;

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
        measure(trace, move);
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
    while (
      end < to &&
      spots[end].way.name === name &&
      (name !== '' || spots[end].way.kind === kind)
    ) {
      end++;
    }
    const metres = Math.min(limitM, spots[end].atM) - spots[i].atM;
    const weight =
      name !== '' ? 2 : kind === 'crossing' || kind === 'stairs' ? 0.1 : 1;
    if (metres * weight > bestM) {
      best = i;
      bestM = metres * weight;
    }
  }
  return best;
}
