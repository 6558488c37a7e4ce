import {STRAIGHT_UNDER_DEG, turnDeg} from '@navmap/core';

import {bearingBetween, metresBetween} from '../../geometry/sightlines';
import type {Corner} from './corners';
import {isStraightOver, type Feature} from './features';
import type {Trace} from './Trace';

/** Headings are taken over this much of the path on each side of a turn. */
const HEADING_SPAN_M = 10;
const SHORTEST_SPAN_M = 2;
/** Corners this close are one turn, or a jog. */
const SAME_TURN_M = 7;
/** A step between a road's middle and its sidewalk is this long at most, and is no turn for someone on foot. */
const ROAD_JOG_M = 14;
const LONGEST_TURN_M = 16;
/** A corner this soon after the start is part of setting off. */
const SETTING_OFF_M = 3;
/** Gentler bends in a way with no fork need no word. */
const BEND_DEG = 25;
const FORK_DEG = 50;
const NOTABLE_SHIFT_M = 4;

/** One thing that the traveller does: a turn, a feature, or both at one spot. */
export interface Move {
  /** The spots at which it begins, and at which its turning is done. */
  from: number;
  turned: number;
  feature: Feature | null;
  angleDeg: number;
  /** How far right the path steps where it carries on as before, if that is to be told. */
  shiftM: number;
}

export const moveAt = (
  index: number,
  feature: Feature | null = null,
  angleDeg = 0,
): Move => ({from: index, turned: index, feature, angleDeg, shiftM: 0});

/** The spot up to which a corner is still the turn into the feature, not one after it. */
const entryOf = (feature: Feature) =>
  feature.type === 'crossing'
    ? Math.max(feature.from, feature.middle - 1)
    : feature.from;

function groupCorners(trace: Trace, corners: Corner[], features: Feature[]) {
  const {spots} = trace;
  const gapM = (from: number, to: number) => spots[to].atM - spots[from].atM;
  const isRoad = (index: number) => spots[index].way.kind === 'road';
  const moves: Move[] = [];
  const joinable = (index: number, reachM: number) => {
    const last = moves.at(-1);
    return last &&
      gapM(last.turned, index) <= reachM &&
      gapM(last.from, index) <= LONGEST_TURN_M
      ? last
      : null;
  };

  let next = 0;
  const takeFeaturesUpTo = (index: number) => {
    for (; features[next]?.from <= index; next++) {
      const feature = features[next];
      const last =
        feature.type === 'lift' ||
        (feature.type === 'crossing' && !isStraightOver(feature.crossing))
          ? null
          : joinable(
              feature.from,
              feature.type === 'unmapped' ? SHORTEST_SPAN_M : SAME_TURN_M,
            );
      if (last && !last.feature && !isWeak(feature)) {
        last.feature = feature;
        last.turned = feature.from;
      } else if (!(last && isWeak(feature))) {
        moves.push(moveAt(feature.from, feature));
      }
    }
  };
  for (const {index, angleDeg} of corners) {
    takeFeaturesUpTo(index);
    const previous = moves.at(-1);
    const isRoadJog =
      previous &&
      previous.from > 0 &&
      previous.angleDeg * angleDeg < 0 &&
      isRoad(previous.from - 1) !== isRoad(index);
    const last = joinable(index, isRoadJog ? ROAD_JOG_M : SAME_TURN_M);
    if (
      previous?.feature?.type === 'lift' &&
      gapM(previous.feature.to, index) <= SETTING_OFF_M
    ) {
      continue;
    }
    if (
      last &&
      (!last.feature ||
        isPassing(last.feature) ||
        index <= entryOf(last.feature))
    ) {
      last.turned = index;
      last.angleDeg += angleDeg;
    } else if (spots[index].atM > SETTING_OFF_M) {
      moves.push(moveAt(index, null, angleDeg));
    }
  }
  takeFeaturesUpTo(Infinity);
  return moves;
}

/** It is dropped where there is something else to say at the same spot. */
const isWeak = ({type}: Feature) => type === 'sideStreet';
/** It holds for a stretch, so a turn just inside it can be told with it. */
const isPassing = ({type}: Feature) =>
  type === 'sideStreet' || type === 'noSidewalk' || type === 'platform';

function hasFork(trace: Trace, {from, turned}: Move): boolean {
  for (let i = from; i <= turned; i++) {
    if (
      trace.spots[i].vertex >= 0 &&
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

/** Sets the move's angle and shift from the path on each side of it, as far as its neighbours allow. */
export function measure(
  trace: Trace,
  move: Move,
  previous?: Move,
  following?: Move,
) {
  const {spots} = trace;
  const span = (metres: number) =>
    Math.max(SHORTEST_SPAN_M, Math.min(HEADING_SPAN_M, metres));
  if (move.feature?.type === 'lift' || (move.from === 0 && move.turned === 0)) {
    move.angleDeg = 0;
    return;
  }
  const start = spots[move.from];
  const end = spots[move.turned];
  const lastTurned =
    previous?.feature?.type === 'lift'
      ? previous.feature.to
      : (previous?.turned ?? 0);
  // Of two moves at one spot, the first makes the turn.
  const isTurned =
    move.from === 0 ||
    (previous?.turned === move.from && previous.feature?.type !== 'lift');
  const before = isTurned
    ? trace.headingFrom(move.from, SHORTEST_SPAN_M)
    : trace.headingInto(move.from, span(start.atM - spots[lastTurned].atM));
  const after = trace.headingFrom(
    move.turned,
    span((following ? spots[following.from] : trace.end).atM - end.atM),
  );
  const angleDeg = turnDeg(before, after);
  // Round a hairpin, the corners know which way the path turns.
  const isHairpin = Math.abs(angleDeg - move.angleDeg) > 270;
  move.angleDeg = isHairpin
    ? Math.sign(move.angleDeg) * 180
    : Math.round(angleDeg) || 0;
  const offDeg = turnDeg(before, bearingBetween(start, end));
  move.shiftM = metresBetween(start, end) * Math.sin((offDeg * Math.PI) / 180);
}

/** The turns and features worth telling, in order. `features` must be in order too. */
export function findMoves(
  trace: Trace,
  corners: Corner[],
  features: Feature[],
  isBlind: boolean,
): Move[] {
  const {spots} = trace;
  const moves = groupCorners(trace, corners, features);
  moves.forEach((move, i) => measure(trace, move, moves[i - 1], moves[i + 1]));
  return moves.filter((move, i) => {
    const size = Math.abs(move.angleDeg);
    const next = moves[i + 1];
    // A side street that is part of the same junction as the next turn is not told apart from it.
    const isAtNextTurn =
      next &&
      Math.abs(next.angleDeg) >= BEND_DEG &&
      spots[next.from].atM - spots[move.from].atM <= SAME_TURN_M * 2;
    if (
      move.feature &&
      isWeak(move.feature) &&
      (size >= BEND_DEG || isAtNextTurn)
    ) {
      move.feature = null;
    }
    const ways = [Math.max(0, move.from - 1), move.from, move.turned].map(
      index => spots[index].way,
    );
    const isShift =
      isBlind &&
      size < STRAIGHT_UNDER_DEG &&
      Math.abs(move.shiftM) >= NOTABLE_SHIFT_M &&
      ways.every(way => way.kind !== 'road');
    move.shiftM = isShift ? move.shiftM : 0;
    return (
      move.feature !== null ||
      isShift ||
      size >= BEND_DEG ||
      (size >= STRAIGHT_UNDER_DEG &&
        (ways[0].name !== ways[2].name || hasFork(trace, move)))
    );
  });
}
