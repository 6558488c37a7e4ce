import {crossingKinds, turnDeg, type Crossing} from '@navmap/core';

import {Traffic} from '../network/types';
import {crossingOf, isRoad, roadsBeside} from './crossingAt';
import type {Spot, Trace} from './Trace';

/** A route that meets a street and leaves it again within this distance goes straight over. */
const STAGGER_M = 12;
/** A gentler change from one street to the next is no turning. */
const TURNING_DEG = 45;
const HEADING_SPAN_M = 8;

const helpAt = ({point}: Spot) =>
  crossingKinds.indexOf(point.crossing ?? 'unmapped');

const isTurning = (trace: Trace, index: number) =>
  Math.abs(
    turnDeg(
      trace.headingInto(index, HEADING_SPAN_M),
      trace.headingFrom(index, HEADING_SPAN_M),
    ),
  ) >= TURNING_DEG;

/** A street may change its name on the way. */
const carriesOn = (trace: Trace, index: number) => {
  const {way} = trace.spots[index];
  return (
    isRoad(way) &&
    (way.name === trace.spots[index - 1].way.name || !isTurning(trace, index))
  );
};

/** The side of a street on which the route joins or leaves it: -1 left, 1 right, 0 where that cannot be told. */
function sideAt(trace: Trace, index: number): number {
  const ways = [trace.spots[index - 1].way, trace.spots[index].way];

  if (
    ways.some(({kind}) => kind === 'crossing') ||
    (ways.every(isRoad) && !isTurning(trace, index))
  ) {
    return 0;
  }
  // The roads not taken lie on the outside of the turn.
  const {left, right} = roadsBeside(trace, index, Traffic.street);
  return Number(left !== null) - Number(right !== null);
}

/**
 * Along a street with no sidewalks of its own on the map, a route that joins on one side and leaves on
 * the other has to cross. Gives the spot to do it at: the best mapped crossing on the way, else the end.
 */
export function sideChanges(trace: Trace): Map<number, Crossing> {
  const {spots, lastMapped} = trace;
  const changes = new Map<number, Crossing>();
  for (let from = 0, to = 1; from < lastMapped; from = to++) {
    if (!isRoad(spots[from].way)) {
      continue;
    }
    while (to < lastMapped && carriesOn(trace, to)) {
      to++;
    }
    if (
      from === 0 ||
      to === lastMapped ||
      spots[to - 1].way.traffic < Traffic.street
    ) {
      continue;
    }
    const leavingSide = sideAt(trace, to);
    if (leavingSide === 0 || sideAt(trace, from) !== -leavingSide) {
      continue;
    }
    const isStagger = spots[to].atM - spots[from].atM <= STAGGER_M;
    let at = isStagger && !changes.has(from) ? from : to;
    for (let i = from + 1; i < to && !isStagger; i++) {
      const isAided = helpAt(spots[i]) < crossingKinds.indexOf('unknown');
      if (
        isAided &&
        !spots[i].point.junction &&
        helpAt(spots[i]) < helpAt(spots[at])
      ) {
        at = i;
      }
    }
    const {point} = spots[at];
    const street = spots[at === to ? at - 1 : at].way;
    const crossing = crossingOf(
      street.traffic,
      [street.name],
      point,
      point.crossing ?? (point.junction ? 'junction' : 'unmapped'),
    );
    crossing.toSide = at === from || at === to ? 0 : leavingSide;
    changes.set(at, crossing);
  }
  return changes;
}
