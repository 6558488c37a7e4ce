import {turnDeg} from '@navmap/core';

import {bearingBetween, metresBetween} from '../../geometry/plane';
import type {PathCrossing} from './events';
import {isLift, type Move} from './Move';
import {signOf, type Trace} from './Trace';

/** Headings are taken over this much of the path on each side of a turn. */
const HEADING_SPAN_M = 10;
export const SHORTEST_SPAN_M = 2;
/** A gentler turn leads on along a street, and not over it or off it. */
const TURNING_DEG = 45;

const span = (metres: number) =>
  Math.max(SHORTEST_SPAN_M, Math.min(HEADING_SPAN_M, metres));

/** The move's crossing, if it has no length in the path and lies on this spot. */
const crossingOn = (index: number, move?: Move) =>
  move?.event?.from === index && move.event.crossing?.middle === index
    ? move.event.crossing
    : null;

/** The path shows one turn where a street's middle is followed, but she may turn before the crossing, beyond it, or both. */
function placeTurn(
  {told, heading}: PathCrossing,
  before: number,
  after: number,
) {
  const toKerb = turnDeg(before, heading);
  const fromKerb = turnDeg(heading, after);
  const least = Math.min(Math.abs(toKerb), Math.abs(fromKerb));
  if (least >= TURNING_DEG) {
    told.toSide = signOf(toKerb);
    told.turnAfterDeg = Math.round(fromKerb);
  } else if (
    Math.abs(fromKerb) > Math.abs(toKerb) &&
    Math.abs(turnDeg(before, after)) >= TURNING_DEG
  ) {
    told.beforeTurn = true;
    told.turnAfterDeg = Math.round(turnDeg(before, after));
  }
}

/** Sets the move's angle and shift from the path on each side of it, as far as its neighbours allow. */
export function measure(
  trace: Trace,
  move: Move,
  previous?: Move,
  following?: Move,
) {
  const {spots} = trace;
  const {from, turned, event} = move;
  if (isLift(event)) {
    move.angleDeg = 0;
    return;
  }
  const crossing = crossingOn(turned, move);
  const last = spots.length - 1;
  const onward =
    turned === last
      ? (crossing?.heading ?? trace.headingInto(last, SHORTEST_SPAN_M))
      : trace.headingFrom(
          turned,
          span(
            trace.metres(
              turned,
              following && following.from > turned ? following.from : last,
            ),
          ),
        );
  const after =
    crossing && crossingOn(turned, following) ? crossing.heading : onward;

  const sinceM = trace.metres(
    isLift(previous?.event) ? previous!.event!.to : (previous?.turned ?? 0),
    from,
  );
  // Of two moves at one spot, the first makes the turn. Setting off and leaving a lift are told by the compass.
  const isTurned = from === 0 || (previous !== undefined && sinceM === 0);
  const before =
    (crossing && crossingOn(from, previous)?.heading) ??
    (isTurned
      ? from === turned
        ? onward
        : trace.headingFrom(from, SHORTEST_SPAN_M)
      : trace.headingInto(from, span(sinceM)));

  const angleDeg = turnDeg(before, after);
  // Round a hairpin, the corners know which way the path turns.
  const isHairpin = !crossing && Math.abs(angleDeg - move.angleDeg) > 270;
  move.angleDeg = isHairpin
    ? Math.sign(move.angleDeg) * 180
    : Math.round(angleDeg) || 0;
  if (crossing) {
    placeTurn(crossing, before, after);
  } else if (turned > from) {
    const offDeg = turnDeg(before, bearingBetween(spots[from], spots[turned]));
    move.shiftM =
      metresBetween(spots[from], spots[turned]) *
      Math.sin((offDeg * Math.PI) / 180);
  }
}
