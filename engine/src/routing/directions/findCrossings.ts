import {turnDeg, type Crossing} from '@navmap/core';

import type {DoorLink} from '../ends/joinDoor';
import {PLAIN_POINT} from '../../pack/network';
import {isStreet, Traffic} from '../../pack/network';
import {crossingKind} from '../rules/shared';
import {
  crossingAt,
  crossingOf,
  FARTHEST_KERB_M,
  helpRank,
  isRoad,
  roadsBeside,
  tracksAt,
} from './crossingAt';
import {isLevelChange, isStraightOver, runsOf, type Feature} from './features';
import type {Sides} from './planSides';
import {isCrossed, type Trace} from './Trace';

type CrossingFeature = Extract<Feature, {type: 'crossing'}>;

/** A crossing is told from a vertex at least this far before the road's middle. */
const NEAREST_KERB_M = 2.5;
/** Carriageways and tracks within this span, in one line, are one crossing. */
const WIDEST_CROSSING_M = 22;
/** The same along a street, where it runs from middle to middle, and not from the kerb. */
const WIDEST_JUNCTION_M = 14;
const SAME_LINE_DEG = 50;
/** Two marks this close are one carriageway. */
const SAME_CARRIAGEWAY_M = 4;
const SAME_SIDE_STREET_M = 30;

/** The vertex at which to tell of a crossing whose middle is at `middle`. */
function kerbBefore({spots}: Trace, middle: number, earliest: number): number {
  const backM = (i: number) => spots[middle].atM - spots[i].atM;
  let from = middle;
  while (
    from > earliest &&
    !spots[from].point.lift &&
    !isRoad(spots[from - 1].way) &&
    !isLevelChange(spots[from - 1].way)
  ) {
    const isCrossingWay = spots[from - 1].way.kind === 'crossing';
    const isFarEnough = isCrossingWay
      ? from < middle && backM(from - 1) > FARTHEST_KERB_M
      : backM(from) >= NEAREST_KERB_M || backM(from - 1) > FARTHEST_KERB_M;
    if (isFarEnough) {
      break;
    }
    from--;
  }
  return from;
}

const isCarriageway = ({noun}: Crossing) =>
  noun !== null && noun !== 'cycle path';

/** Takes the next carriageway or track into a crossing, where the two are walked as one. */
function extend(
  trace: Trace,
  last: CrossingFeature,
  next: Crossing,
  middle: number,
): boolean {
  const {spots} = trace;
  const {crossing} = last;
  const gapM = spots[middle].atM - spots[last.to].atM;
  const turn = turnDeg(
    trace.headingInto(last.middle, 3),
    trace.headingFrom(middle, 3),
  );
  const widestM = isStreet(spots[last.from].way)
    ? WIDEST_JUNCTION_M
    : WIDEST_CROSSING_M;
  const areRoads = isCarriageway(crossing) && isCarriageway(next);
  const isOtherRoad =
    areRoads &&
    (crossing.noun !== next.noun ||
      !(
        crossing.names.join() === next.names.join() ||
        (next.names.length > 0 &&
          next.names.every(name => crossing.names.includes(name)))
      ));
  if (
    spots[middle].atM - spots[last.from].atM > widestM ||
    (Math.abs(turn) > SAME_LINE_DEG && gapM > SAME_CARRIAGEWAY_M) ||
    isOtherRoad ||
    crossing.ifOnSide !== next.ifOnSide ||
    !isStraightOver(crossing) ||
    !isStraightOver(next)
  ) {
    return false;
  }
  const rails =
    crossing.rails === 'train' ? 'train' : (next.rails ?? crossing.rails);
  if (areRoads) {
    crossing.parts +=
      next.parts -
      1 +
      Number(gapM > SAME_CARRIAGEWAY_M || crossing.rails !== null);
    // The traveller is promised no more help than the worse part gives.
    crossing.kind =
      helpRank(next.kind) > helpRank(crossing.kind) ? next.kind : crossing.kind;
  } else if (
    isCarriageway(next) ||
    (crossing.noun === null && next.noun !== null)
  ) {
    last.crossing = next;
  }
  last.crossing.rails = rails;
  last.to = middle;
  return true;
}

function crossingsToDoor({streets, overTramTracks}: DoorLink): Crossing[] {
  const crossings = streets.map(({traffic, name}) =>
    crossingOf(traffic, [name], PLAIN_POINT, 'unmapped'),
  );
  if (overTramTracks) {
    crossings[0] ??= crossingOf(Traffic.none, [], PLAIN_POINT, 'unmapped');
    crossings[0].rails = 'tram';
  }
  return crossings;
}

/** Every road and track that the route crosses. A blind traveller also hears of service roads and side streets. */
export function findCrossings(
  trace: Trace,
  sides: Sides,
  isBlind: boolean,
): Feature[] {
  const {spots, lastMapped} = trace;
  const leastTraffic = isBlind ? Traffic.service : Traffic.street;
  const crossings: CrossingFeature[] = [];
  const sideStreets: Extract<Feature, {type: 'sideStreet'}>[] = [];

  function add(crossing: Crossing, middle: number) {
    const last = crossings.at(-1);
    if (!(last && extend(trace, last, crossing, middle))) {
      const from =
        crossing.toSide === 0
          ? kerbBefore(trace, middle, last ? last.to + 1 : 0)
          : middle;
      // From a kerb, the turn that follows is an instruction of its own.
      crossing.isBeforeTurn &&= from === middle;
      crossings.push({type: 'crossing', from, to: middle, middle, crossing});
    }
  }

  for (let i = 0; i <= lastMapped; i++) {
    const {point, way} = spots[i];
    const isEnd = i === 0 || i === lastMapped;
    if (
      !sides.crossings.has(i) &&
      !isCrossed(point) &&
      point.crossing === null
    ) {
      continue;
    }
    const isPlanned = isEnd || isStreet(way) || isStreet(spots[i - 1].way);
    const crossing = isPlanned
      ? sides.crossings.get(i)
      : crossingAt(trace, i, leastTraffic);
    if (crossing) {
      add(crossing, i);
    }
    const isToldToAll = crossing?.rails && crossing.ifOnSide === 0;
    const tracks = isPlanned && !isEnd && !isToldToAll && tracksAt(point);
    if (tracks) {
      add(tracks, i);
    }
    if (
      !crossing &&
      !tracks &&
      !isEnd &&
      isBlind &&
      point.traffic >= Traffic.street
    ) {
      const {left, right} = roadsBeside(trace, i, Traffic.street);
      const name = (left ?? right)?.name;
      const told = sideStreets.at(-1);
      if (
        name !== undefined &&
        isRoad(spots[i - 1].way) === isRoad(spots[i].way) &&
        !(
          told?.name === name &&
          spots[i].atM - spots[told.from].atM < SAME_SIDE_STREET_M
        )
      ) {
        sideStreets.push({
          type: 'sideStreet',
          from: i,
          to: i,
          name,
          angleDeg: left ? -90 : 90,
        });
      }
    }
  }
  for (const crossing of crossingsToDoor(trace.link)) {
    crossings.push({
      type: 'crossing',
      from: lastMapped,
      to: lastMapped,
      middle: lastMapped,
      crossing,
    });
  }
  // A way drawn as a crossing is one, even where the map has no road under it, unless it only leads to a street that is followed.
  const bare = runsOf(trace, way => way.kind === 'crossing')
    .filter(
      ({from, to}) =>
        !crossings.some(told => told.from <= to && told.to >= from) &&
        !isStreet(spots[to].way) &&
        !(from > 0 && isStreet(spots[from - 1].way)),
    )
    .map(({from, to}): CrossingFeature => {
      // A route may start beyond the road's middle.
      const {points, vertexPoint, arcTail} = trace.graph;
      const point = spots
        .slice(from, to + 1)
        .reduce(
          (best, spot) =>
            spot.point.traffic > best.traffic ? spot.point : best,
          points[vertexPoint[arcTail[spots[from].arc]]],
        );
      return {
        type: 'crossing',
        from,
        to,
        middle: from,
        crossing: crossingOf(
          point.traffic || Traffic.street,
          [point.roadName],
          point,
          crossingKind(point, spots[from].way),
        ),
      };
    });
  return [...crossings, ...bare, ...sideStreets];
}
