import {STRAIGHT_UNDER_DEG} from '@navmap/core';

import {isStreet} from '../../pack/facts';
import type {PathEvent} from './events';
import {
  BEND_DEG,
  groupCorners,
  NOTABLE_SHIFT_M,
  SAME_TURN_M,
} from './groupCorners';
import {measure} from './measure';
import {isWeak, type Move} from './Move';
import type {Trace} from './Trace';

/** Stairs and lifts are narrow, so a smaller step aside would miss them. */
const SHIFT_TO_CLIMB_M = 2;
const FORK_DEG = 50;

function hasFork(trace: Trace, {from, turned}: Move): boolean {
  for (let i = from; i <= turned; i++) {
    if (
      trace
        .otherArms(i)
        .some(
          ({way, angleDeg}) =>
            way.kind !== 'square' && Math.abs(angleDeg) < FORK_DEG,
        )
    ) {
      return true;
    }
  }
  return false;
}

/** The turns and events worth telling, in order. `events` must be in order too. */
export function findMoves(trace: Trace, events: PathEvent[]): Move[] {
  const {spots} = trace;
  const moves = groupCorners(trace, events);
  moves.forEach((_, i) => measure(trace, moves, i));
  return moves.filter((move, i) => {
    const size = Math.abs(move.angleDeg);
    const next = moves.at(i + 1);
    // A side street that is part of the same junction as the next step is not told apart from it.
    const isAtNextStep =
      next &&
      (next.event || Math.abs(next.angleDeg) >= BEND_DEG) &&
      trace.metres(move.from, next.from) <= SAME_TURN_M * 2;
    if (
      move.event &&
      isWeak(move.event) &&
      (size >= BEND_DEG || isAtNextStep)
    ) {
      move.event = null;
    }
    const before = spots[Math.max(0, move.from - 1)].way;
    const after = spots[move.turned].way;
    const isAtClimb =
      move.event?.climb ??
      (next?.event?.climb &&
        trace.metres(move.turned, next.from) <= SAME_TURN_M);
    const isShift =
      size < STRAIGHT_UNDER_DEG &&
      Math.abs(move.shiftM) >=
        (isAtClimb ? SHIFT_TO_CLIMB_M : NOTABLE_SHIFT_M) &&
      // A street's middle may jog where its sidewalk does not, and a sidestep there would be into the traffic.
      !isStreet(before) &&
      !isStreet(after);
    move.shiftM = isShift ? move.shiftM : 0;
    return (
      move.event !== null ||
      isShift ||
      size >= BEND_DEG ||
      (size >= STRAIGHT_UNDER_DEG &&
        (before.name !== after.name || hasFork(trace, move)))
    );
  });
}
