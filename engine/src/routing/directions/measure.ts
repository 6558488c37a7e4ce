import {turnDeg} from '@navmap/core';

import {bearingBetween, metresBetween} from '../../geometry/plane';
import {STEEPEST_SLANT_DEG} from './carriageways';
import {DOUBLING_BACK_DEG} from './corners';
import type {PathCrossing} from './events';
import {isLift, type Move} from './Move';
import {signOf, type Trace} from './Trace';

/** Headings are taken over this much of the path on each side of a turn. */
const HEADING_SPAN_M = 10;
const SHORTEST_SPAN_M = 0.5;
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
  {told, heading, squareHeading}: PathCrossing,
  before: number,
  after: number,
) {
  const toKerb = turnDeg(before, heading);
  const fromKerb = turnDeg(heading, after);
  const least = Math.min(Math.abs(toKerb), Math.abs(fromKerb));
  const slant = (own: number) => Math.abs(turnDeg(squareHeading, own));
  if (least >= TURNING_DEG) {
    told.toSide = signOf(toKerb);
    told.turnAfterDeg = Math.round(fromKerb);
  } else if (
    (Math.abs(fromKerb) > Math.abs(toKerb) &&
      Math.abs(turnDeg(before, after)) >= TURNING_DEG) ||
    // Where a street forks off sharply, even a slight turn would face her along it.
    slant(after) > Math.max(slant(before), STEEPEST_SLANT_DEG)
  ) {
    told.beforeTurn = true;
    told.turnAfterDeg = Math.round(turnDeg(before, after));
  }
}

/** A lift's door is often in the wall beside the path, too near it to make a corner. */
function turnToLift(trace: Trace, index: number, sinceM: number): number {
  const entering =
    trace.metres(index, index + 1) > SHORTEST_SPAN_M
      ? trace.headingFrom(index, SHORTEST_SPAN_M)
      : trace.headingInto(index, SHORTEST_SPAN_M);
  const angleDeg = turnDeg(trace.headingInto(index, span(sinceM)), entering);
  return Math.abs(angleDeg) < TURNING_DEG ? 0 : Math.round(angleDeg);
}

/** The first spot beyond a move at which there is another, or else the end. */
function nextSpot({spots}: Trace, moves: Move[], index: number): number {
  const {atM} = spots[moves[index].turned];
  for (let next = index + 1; next < moves.length; next++) {
    const {from, turned} = moves[next];
    if (spots[turned].atM > atM) {
      return spots[from].atM > atM ? from : turned;
    }
  }
  return spots.length - 1;
}

/** Sets a move's angle and shift from the path on each side of it, as far as its neighbours allow. */
export function measure(trace: Trace, moves: Move[], index: number) {
  const move = moves[index];
  const previous = index > 0 ? moves[index - 1] : undefined;
  const following = moves.at(index + 1);
  const {spots} = trace;
  const {from, turned, event} = move;
  const sinceM = trace.metres(
    isLift(previous?.event) ? previous!.event!.to : (previous?.turned ?? 0),
    from,
  );
  if (isLift(event)) {
    move.angleDeg = sinceM > 0 ? turnToLift(trace, from, sinceM) : 0;
    return;
  }
  const crossing = crossingOn(turned, move);
  const last = spots.length - 1;
  const onward =
    turned === last
      ? (crossing?.heading ?? trace.headingInto(last, SHORTEST_SPAN_M))
      : trace.headingFrom(
          turned,
          span(trace.metres(turned, nextSpot(trace, moves, index))),
        );
  const after =
    crossing && crossingOn(turned, following) ? crossing.heading : onward;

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
  } else if (turned === from && Math.abs(angleDeg) >= DOUBLING_BACK_DEG) {
    // A square's ground is on the left of its outline, so she turns about the wall on the right.
    const {way, direction} = spots[from];
    move.angleDeg =
      way.kind === 'square'
        ? Math.abs(move.angleDeg) * direction
        : move.angleDeg;
  } else if (turned > from) {
    const offDeg = turnDeg(before, bearingBetween(spots[from], spots[turned]));
    move.shiftM =
      metresBetween(spots[from], spots[turned]) *
      Math.sin((offDeg * Math.PI) / 180);
  }
}
