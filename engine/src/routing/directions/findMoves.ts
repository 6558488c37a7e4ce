import {STRAIGHT_UNDER_DEG} from '@navmap/core';

import {findCorners} from './corners';
import type {PathEvent} from './events';
import {measure, SHORTEST_SPAN_M} from './measure';
import {isLift, moveAt, type Move} from './Move';
import type {Trace} from './Trace';

/** Corners this close are one turn, or a jog. */
const SAME_TURN_M = 7;
/** A step between a road's middle and its sidewalk is this long at most, and is no turn for someone on foot. */
const ROAD_JOG_M = 14;
const LONGEST_TURN_M = 10;
/** A corner this soon after the start, or after a lift, is part of setting off. */
const SETTING_OFF_M = 3;
/** Gentler bends in a way with no fork need no word. */
const BEND_DEG = 25;
const FORK_DEG = 50;
const NOTABLE_SHIFT_M = 4;

/** It is dropped where there is something else to say at the same spot. */
const isWeak = ({type}: PathEvent) => type === 'sideStreet';

/** Whether a corner at this spot is still the turn into the event, and not one after it. */
function leadsInto(event: PathEvent, index: number): boolean {
  if (event.type === 'caution') {
    return (
      index <= event.from ||
      event.cautions!.every(({kind}) => kind !== 'barrier')
    );
  }
  return (
    isWeak(event) ||
    index <= event.from ||
    index < (event.crossing?.middle ?? 0)
  );
}

/** How far before an event a corner may be told with it. */
function reachOf(event: PathEvent): number {
  if (isLift(event) || event.crossing?.isStraightOver === false) {
    return -1;
  }
  return event.type === 'unmapped' ? SHORTEST_SPAN_M : SAME_TURN_M;
}

function groupCorners(trace: Trace, events: PathEvent[]) {
  const {spots} = trace;
  const isRoad = (index: number) => spots[index].way.kind === 'road';
  const moves: Move[] = [];
  const joinable = (index: number, reachM: number) => {
    const last = moves.at(-1);
    return last &&
      trace.metres(last.turned, index) <= reachM &&
      trace.metres(last.from, index) <= Math.max(LONGEST_TURN_M, reachM) &&
      // What is told on setting off makes no turn.
      (last.from > 0 || spots[index].atM <= SETTING_OFF_M)
      ? last
      : null;
  };

  let next = 0;
  const takeEventsUpTo = (index: number) => {
    for (; next < events.length && events[next].from <= index; next++) {
      const event = events[next];
      const last = joinable(event.from, reachOf(event));
      if (last && !last.event && !isWeak(event)) {
        last.event = event;
        last.turned = event.from;
      } else if (!(last && isWeak(event))) {
        moves.push(moveAt(event.from, event));
      }
    }
  };
  for (const {index, angleDeg} of findCorners(trace)) {
    takeEventsUpTo(index);
    const previous = moves.at(-1);
    const isRoadJog =
      previous &&
      previous.from > 0 &&
      previous.angleDeg * angleDeg < 0 &&
      isRoad(previous.from - 1) !== isRoad(index);
    const last = joinable(index, isRoadJog ? ROAD_JOG_M : SAME_TURN_M);
    if (
      isLift(previous?.event) &&
      trace.metres(previous!.event!.to, index) <= SETTING_OFF_M
    ) {
      continue;
    }
    if (last && (!last.event || leadsInto(last.event, index))) {
      last.turned = index;
      last.angleDeg += angleDeg;
    } else if (spots[index].atM > SETTING_OFF_M) {
      moves.push(moveAt(index, null, angleDeg));
    }
  }
  takeEventsUpTo(Infinity);
  return moves;
}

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
export function findMoves(
  trace: Trace,
  events: PathEvent[],
  isBlind: boolean,
): Move[] {
  const {spots} = trace;
  const moves = groupCorners(trace, events);
  moves.forEach((move, i) =>
    measure(trace, move, i > 0 ? moves[i - 1] : undefined, moves.at(i + 1)),
  );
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
    const isShift =
      isBlind &&
      size < STRAIGHT_UNDER_DEG &&
      Math.abs(move.shiftM) >= NOTABLE_SHIFT_M &&
      [before, spots[move.from].way, after].every(way => way.kind !== 'road');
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
