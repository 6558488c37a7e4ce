import {STRAIGHT_UNDER_DEG} from '@navmap/core';

import {isStreet} from '../../pack/facts';
import {
  DOUBLING_BACK_DEG,
  findCorners,
  TURNING_BACK_DEG,
  type Corner,
} from './corners';
import type {PathEvent} from './events';
import {isLift, isWeak, moveAt, type Move} from './Move';
import type {Trace} from './Trace';

/** Corners this close are one turn, or a jog. */
export const SAME_TURN_M = 7;
/** Gentler bends in a way with no fork need no word. */
export const BEND_DEG = 25;
export const NOTABLE_SHIFT_M = 4;
/** A step between a street's middle and its sidewalk is this long at most, and is no turn for someone on foot. */
const STREET_JOG_M = 10.5;
const LONGEST_TURN_M = 10;
const WIDEST_TURN_DEG = 205;
const AT_LINK_M = 2;

/** Whether a corner at this spot is still the turn into the event, and not one after it. */
const leadsInto = ({from, crossing}: PathEvent, index: number) =>
  index <= from || index < (crossing?.middle ?? 0);

/** There is nothing to do at it, so a turn just after it can be told with it. */
const isOnlyPassed = (event: PathEvent) =>
  isWeak(event) ||
  (event.type === 'caution' &&
    event.cautions!.every(({kind}) => kind !== 'barrier'));

/** How far before an event a corner may be told with it. */
function reachOf(event: PathEvent): number {
  if (isLift(event) || event.crossing?.isStraightOver === false) {
    return -1;
  }
  return event.type === 'unmapped' ? AT_LINK_M : SAME_TURN_M;
}

/** What is told on setting off makes no turn, so nothing joins it. */
const isInReach = (
  trace: Trace,
  {from, turned}: Move,
  index: number,
  reachM: number,
) =>
  from > 0 &&
  trace.metres(turned, index) <= reachM &&
  trace.metres(from, index) <= Math.max(LONGEST_TURN_M, reachM);

const sidewaysShare = (angleDeg: number) =>
  Math.abs(Math.sin((angleDeg * Math.PI) / 180));

/** Its corners cancel out, but leave her well to one side. With one more, that would go untold. */
const isSidestep = (trace: Trace, {from, turned, angleDeg}: Move) =>
  Math.abs(angleDeg) < STRAIGHT_UNDER_DEG &&
  trace.metres(from, turned) >= NOTABLE_SHIFT_M &&
  !isStreet(trace.spots[from - 1].way) &&
  !isStreet(trace.spots[turned].way);

/** Whether one turn can stand for a move and the corner after it. */
function takesCorner(trace: Trace, move: Move, {index, angleDeg}: Corner) {
  const {spots} = trace;
  const {event} = move;
  if (
    move.from === 0 ||
    (!event && isSidestep(trace, move)) ||
    // She must get to the spot itself, such as a door in the wall that she follows.
    (Math.abs(angleDeg) >= DOUBLING_BACK_DEG && move.angleDeg !== 0) ||
    (event && !leadsInto(event, index) && !isOnlyPassed(event))
  ) {
    return false;
  }
  const netDeg = Math.abs(move.angleDeg + angleDeg);
  if (move.angleDeg * angleDeg >= 0) {
    // Told as one, a wide U would send her back along the way that she came.
    const isWideU =
      netDeg >= TURNING_BACK_DEG &&
      trace.metres(move.from, index) >= NOTABLE_SHIFT_M;
    return (
      !isWideU &&
      netDeg <= WIDEST_TURN_DEG &&
      isInReach(trace, move, index, SAME_TURN_M)
    );
  }
  const leavesStreet = isStreet(spots[move.from - 1].way);
  if (leavesStreet !== isStreet(spots[index].way)) {
    return isInReach(
      trace,
      move,
      index,
      netDeg < BEND_DEG ? STREET_JOG_M : SAME_TURN_M,
    );
  }
  // A wide zigzag can be told in one only as a step to the side.
  const asideM =
    trace.metres(move.turned, index) *
    Math.max(sidewaysShare(move.angleDeg), sidewaysShare(angleDeg));
  return (
    isInReach(trace, move, index, SAME_TURN_M) &&
    (leavesStreet || asideM < NOTABLE_SHIFT_M || netDeg < STRAIGHT_UNDER_DEG)
  );
}

function addCorner(trace: Trace, moves: Move[], corner: Corner) {
  const last = moves.at(-1);
  if (last && takesCorner(trace, last, corner)) {
    last.turned = corner.index;
    last.angleDeg += corner.angleDeg;
  } else {
    moves.push(moveAt(corner.index, null, corner.angleDeg));
  }
}

/** `corner` is the next one. Where that is the turn into the event, the two stay together. */
function addEvent(
  trace: Trace,
  moves: Move[],
  event: PathEvent,
  corner?: Corner,
) {
  const last = moves.at(-1);
  const isNear = last && isInReach(trace, last, event.from, reachOf(event));
  if (isNear && isWeak(event)) {
    return;
  }
  if (
    isNear &&
    !last.event &&
    (!corner ||
      !leadsInto(event, corner.index) ||
      takesCorner(trace, last, corner))
  ) {
    last.event = event;
    last.turned = event.from;
  } else {
    moves.push(moveAt(event.from, event));
  }
}

/** Makes one move of the corners and the event that lie close together. */
export function groupCorners(trace: Trace, events: PathEvent[]): Move[] {
  const corners = findCorners(trace, events.filter(isLift));
  const moves: Move[] = [];
  let next = 0;
  for (const corner of corners) {
    while (next < events.length && events[next].from <= corner.index) {
      addEvent(trace, moves, events[next++], corner);
    }
    addCorner(trace, moves, corner);
  }
  while (next < events.length) {
    addEvent(trace, moves, events[next++]);
  }
  return moves;
}
