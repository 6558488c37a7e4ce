import {crossingKinds, type Crossing} from '@navmap/core';

import {Traffic, type Point, type Way} from '../../pack/network';
import {crossingKind} from '../rules/shared';
import type {Trace} from './Trace';

/** From a road's middle. */
export const FARTHEST_KERB_M = 15;

const ROAD_NOUNS: Crossing['noun'][] = [
  null,
  'cycle path',
  'driveway',
  'service road',
  'road',
  'road',
];

export const crossingOf = (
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
  isOneOf: true,
  isBeforeTurn: false,
  toSide: 0,
  ifOnSide: 0,
});

/** 0 for the most help. */
export const helpRank = (kind: Crossing['kind']) =>
  crossingKinds.indexOf(kind === 'junction' ? 'unmapped' : kind);

export const isRoad = (way: Way) => way.kind === 'road';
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
export function roadsBeside(trace: Trace, index: number, leastTraffic: number) {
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

export const tracksAt = (point: Point) =>
  point.rails && crossingOf(Traffic.none, [], point, 'unmapped');

/** What is crossed at a spot where no street is being followed, if anything. `leastTraffic` is the quietest unmarked road worth telling of. */
export function crossingAt(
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
    return tracksAt(point);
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
