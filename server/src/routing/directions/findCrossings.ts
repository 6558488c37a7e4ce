import {crossingKinds, turnDeg, type Crossing} from '@navmap/core';

import {Traffic, type Point, type Way} from '../network/types';
import {crossingKind} from '../rules/shared';
import {isLevelChange, runsOf, type Feature} from './features';
import {isCrossed, type Trace} from './Trace';

type CrossingFeature = Extract<Feature, {type: 'crossing'}>;

/** A crossing is told from a vertex at least this far before the road's middle, and no farther than that. */
const NEAREST_KERB_M = 2.5;
const FARTHEST_KERB_M = 15;
/** Carriageways and tracks within this span, in one line, are one crossing. */
const WIDEST_CROSSING_M = 22;
const SAME_LINE_DEG = 50;
/** Two marks this close are one carriageway. */
const SAME_CARRIAGEWAY_M = 4;
/** A path that meets a road and leaves it again within this distance goes straight over. */
const STAGGER_M = 12;
const SAME_SIDE_STREET_M = 30;

const ROAD_NOUNS: Crossing['noun'][] = [
  null,
  'cycle path',
  'driveway',
  'service road',
  'road',
  'road',
];

const crossingOf = (
  traffic: number,
  names: string[],
  {rails}: Point,
  kind: Crossing['kind'],
): Crossing => ({
  names: names.filter((name, i) => name !== '' && names.indexOf(name) === i),
  noun: ROAD_NOUNS[traffic],
  rails,
  kind,
  parts: 1,
});

const isRoad = (way: Way) => way.kind === 'road';
const busiest = (ways: Way[]) =>
  ways.reduce<Way | null>(
    (best, way) =>
      !best ||
      way.traffic > best.traffic ||
      (way.traffic === best.traffic && !best.name)
        ? way
        : best,
    null,
  );

/** The busiest road on each side of the route at a spot. */
function roadsBeside(trace: Trace, index: number, leastTraffic: number) {
  const arms = trace
    .otherArms(index)
    .filter(({way}) => way.traffic >= leastTraffic);
  const onSide = (sign: number) =>
    busiest(arms.filter(arm => arm.angleDeg * sign > 0).map(arm => arm.way));
  return {left: onSide(-1), right: onSide(1)};
}

/** A crossing's tags are sometimes on its kerb, a few metres from the road that they speak of. */
function roadNear({spots}: Trace, index: number): Point {
  const near = spots
    .slice(Math.max(0, index - 3), index + 4)
    .find(
      ({point, atM}) =>
        point.traffic >= Traffic.service &&
        Math.abs(atM - spots[index].atM) <= FARTHEST_KERB_M,
    );
  return (near ?? spots[index]).point;
}

/** What is crossed at a spot, if anything. `leastTraffic` is the quietest unmarked road worth telling of. */
function crossingAt(
  trace: Trace,
  index: number,
  leastTraffic: number,
): Crossing | null {
  const {point, way} = trace.spots[index];
  const before = trace.spots[index - 1].way;
  const footway = isRoad(before) ? way : before;
  const isOnCrossing = before.kind === 'crossing' || way.kind === 'crossing';
  const kind = crossingKind(point, way.kind === 'crossing' ? way : footway);

  const over = (traffic: number, ...names: string[]) =>
    crossingOf(traffic, names, point, kind);

  if (isRoad(before) || isRoad(way)) {
    const {left, right} = roadsBeside(trace, index, Traffic.street);
    if (isOnCrossing && point.traffic >= leastTraffic) {
      return over(point.traffic, point.roadName);
    }
    if (left && right) {
      // Where one arm carries on the street that we are on, the other names the crossing.
      const names = [left.name, right.name];
      const others = names.filter(
        name => name !== before.name && name !== way.name,
      );
      return crossingOf(
        Math.max(left.traffic, right.traffic),
        others.some(Boolean) ? others : names,
        point,
        kind === 'unmapped' ? 'junction' : kind,
      );
    }
    return point.rails ? crossingOf(Traffic.none, [], point, 'unmapped') : null;
  }
  if (point.traffic >= leastTraffic) {
    const {left, right} = roadsBeside(trace, index, Traffic.driveway);
    // A road with no arms here was drawn across the path without a node.
    if (!left === !right || kind !== 'unmapped') {
      return over(point.traffic, point.roadName);
    }
  }
  if (point.rails) {
    return over(Traffic.none);
  }
  const isAlongCycleway =
    point.traffic === Traffic.cycles && (before.traffic > 0 || way.traffic > 0);
  if (point.crossing && !isAlongCycleway) {
    const road = point.traffic > 0 ? point : roadNear(trace, index);
    return over(road.traffic || Traffic.street, road.roadName);
  }
  return null;
}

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

/** Where a route joins a road from one side and leaves it on the other, it has to cross. Gives the spot to tell it at. */
function sideChanges(trace: Trace): Map<number, Crossing> {
  const {spots, lastMapped} = trace;
  const changes = new Map<number, Crossing>();
  for (const {from, to} of runsOf(trace, isRoad)) {
    const road = spots[from].way;
    if (from === 0 || to === lastMapped || road.traffic < Traffic.street) {
      continue;
    }
    const joining = roadsBeside(trace, from, Traffic.street);
    const leaving = roadsBeside(trace, to, Traffic.street);
    const isOneStreet = spots
      .slice(from, to)
      .every(({way}) => way.name === road.name);
    const isTold =
      spots[from - 1].way.kind === 'crossing' ||
      spots[to].way.kind === 'crossing';
    // The rest of the road lies on the outside of each turn, so the turns differ where its sides do.
    const changesSide = joining.left
      ? !joining.right && leaving.right && !leaving.left
      : joining.right && leaving.left && !leaving.right;
    if (isOneStreet && changesSide && !isTold) {
      const at = spots[to].atM - spots[from].atM <= STAGGER_M ? from : to;
      const {point} = spots[at];
      changes.set(
        at,
        crossingOf(
          road.traffic,
          [road.name],
          point,
          point.crossing ?? 'unmapped',
        ),
      );
    }
  }
  return changes;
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
      const {point} = spots
        .slice(from, to + 1)
        .reduce((a, b) => (b.point.traffic > a.point.traffic ? b : a));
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
