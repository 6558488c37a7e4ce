import {crossingKinds, turnDeg, type Crossing} from '@navmap/core';

import {Traffic} from '../network/types';
import {crossingKind} from '../rules/shared';
import {
  crossingAt,
  crossingOf,
  FARTHEST_KERB_M,
  isRoad,
  roadsBeside,
} from './crossingAt';
import {isLevelChange, runsOf, type Feature} from './features';
import {sideChanges} from './sideChanges';
import {isCrossed, type Trace} from './Trace';

type CrossingFeature = Extract<Feature, {type: 'crossing'}>;

/** A crossing is told from a vertex at least this far before the road's middle. */
const NEAREST_KERB_M = 2.5;
/** Carriageways and tracks within this span, in one line, are one crossing. */
const WIDEST_CROSSING_M = 22;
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

const helpRank = ({kind}: Crossing) =>
  crossingKinds.indexOf(kind === 'junction' ? 'unmapped' : kind);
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
  const areRoads = isCarriageway(crossing) && isCarriageway(next);
  const isOtherRoad =
    areRoads &&
    (crossing.noun !== next.noun ||
      !(
        crossing.names.join() === next.names.join() ||
        crossing.names.some(name => next.names.includes(name))
      ));
  if (
    spots[middle].atM - spots[last.from].atM > WIDEST_CROSSING_M ||
    (Math.abs(turn) > SAME_LINE_DEG && gapM > SAME_CARRIAGEWAY_M) ||
    isOtherRoad
  ) {
    return false;
  }
  const rails =
    crossing.rails === 'train' ? 'train' : (next.rails ?? crossing.rails);
  if (areRoads) {
    crossing.parts += Number(
      gapM > SAME_CARRIAGEWAY_M || crossing.rails !== null,
    );
    // The traveller is promised no more help than the worse part gives.
    crossing.kind =
      helpRank(next) > helpRank(crossing) ? next.kind : crossing.kind;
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

/** Every road and track that the route crosses. A blind traveller also hears of service roads and side streets. */
export function findCrossings(trace: Trace, isBlind: boolean): Feature[] {
  const {spots, lastMapped} = trace;
  const leastTraffic = isBlind ? Traffic.service : Traffic.street;
  const changes = sideChanges(trace);
  const crossings: CrossingFeature[] = [];
  const sideStreets: Extract<Feature, {type: 'sideStreet'}>[] = [];
  for (let i = 1; i < lastMapped; i++) {
    const {point} = spots[i];
    if (!isCrossed(point) && point.crossing === null) {
      continue;
    }
    const crossing = changes.get(i) ?? crossingAt(trace, i, leastTraffic);
    const last = crossings.at(-1);
    if (crossing && !(last && extend(trace, last, crossing, i))) {
      const from = kerbBefore(trace, i, last ? last.to + 1 : 0);
      crossings.push({type: 'crossing', from, to: i, middle: i, crossing});
    } else if (!crossing && isBlind && point.traffic >= Traffic.street) {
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
  // A way drawn as a crossing is one, even where the map has no road under it.
  const bare = runsOf(trace, way => way.kind === 'crossing')
    .filter(
      ({from, to}) =>
        !crossings.some(told => told.from <= to && told.to >= from),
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
