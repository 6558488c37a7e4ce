import {
  bearingBetween,
  between,
  BoxIndex,
  boxOf,
  closestOn,
  groupBy,
  metresBetween,
  sideOf,
  skewDeg,
  type ObstacleMap,
  type Way,
  type XY,
} from '@navmap/engine';
import {turnDeg} from '@navmap/core';

import type {Draft, Segment} from './Draft';
import {isOneWay, type Street} from './readStreet';

const SIDEWALK_REACH_M = 30;
/** A path that is not tagged as a sidewalk must run closer to count as one. */
const PATH_REACH_M = 18;
const PARALLEL_DEG = 25;
/** Shorter pieces are corners and kinks, whose direction says little. */
const KINK_M = 6;
/** What runs along this much of a street's side is taken to run along all of it. */
const COVERED_SHARE = 0.5;

const WIDEST_MEDIAN_M = 30;

const lengthM = ({from, to}: Segment) => metresBetween(from, to);

const middleOf = ({from, to}: Segment) => between(from, to, 0.5);
const headingOf = ({from, to}: Segment) => bearingBetween(from, to);
/** 0 for the left and 1 for the right. */
const sideIndex = (p: XY, {from, to}: Segment) =>
  Number(sideOf(p, from, to) < 0);

const mayBeSidewalk = ({way}: Segment) =>
  way.kind === 'sidewalk' ||
  (way.kind === 'path' && way.name === '' && !way.indoor);

/** The nearest road that runs beside the segment and passes the test. */
function roadBeside(
  roads: BoxIndex<Segment>,
  segment: Segment,
  reachM: number,
  counts: (road: Segment) => boolean = () => true,
) {
  const middle = middleOf(segment);
  const heading = headingOf(segment);
  let nearest: {road: Segment; foot: XY; isInLine: boolean} | null = null;
  for (const road of roads.around(middle, reachM)) {
    const foot = closestOn(road.from, road.to, middle);
    const apartM = metresBetween(middle, foot);
    if (
      apartM < reachM &&
      road.way.tier === segment.way.tier &&
      counts(road) &&
      skewDeg(heading, headingOf(road)) < PARALLEL_DEG
    ) {
      // What carries on from a road's end is parallel to it, but not beside it.
      const isInLine = skewDeg(heading, bearingBetween(middle, foot)) < 45;
      nearest = {road, foot, isInLine};
      reachM = apartM;
    }
  }
  return nearest;
}

/** How many metres of something run along each side of each street. */
class Coverage {
  private readonly metres = new Map<Way, number>();

  add({sides}: Street, side: number, metres: number) {
    this.metres.set(sides[side], (this.metres.get(sides[side]) ?? 0) + metres);
  }

  /** The sides of which `whole` has measured the length, and this enough of it. */
  covered(whole: Coverage): Way[] {
    return [...this.metres]
      .filter(
        ([side, metres]) => metres >= whole.metres.get(side)! * COVERED_SHARE,
      )
      .map(([side]) => side);
  }
}

/** Names the unnamed sidewalks after their streets, and measures how far they run beside them. */
function pairSidewalks(
  draft: Draft,
  roads: BoxIndex<Segment>,
  obstacles: ObstacleMap,
): Coverage {
  function roadOf(segment: Segment): Segment | null {
    const isTagged = segment.way.kind === 'sidewalk';
    const near = roadBeside(
      roads,
      segment,
      isTagged ? SIDEWALK_REACH_M : PATH_REACH_M,
    );
    return near &&
      (isTagged ||
        (!near.isInLine && !obstacles.blocker(middleOf(segment), near.foot, 0)))
      ? near.road
      : null;
  }

  const coverage = new Coverage();
  const byWay = groupBy(draft.segments.filter(mayBeSidewalk), ({way}) => way);
  for (const [way, segments] of byWay) {
    const beside = segments.map(roadOf);
    const named = new Map<string, Way>();
    let last = way.kind === 'sidewalk' ? beside.find(Boolean) : null;
    let side = 0;
    segments.forEach((segment, i) => {
      const keepsLast = beside[i]
        ? last && lengthM(segment) < KINK_M
        : way.kind === 'sidewalk' || lengthM(segment) < KINK_M;
      const road = keepsLast ? last : beside[i];
      last = road;
      if (road?.street && way.permission === 'public') {
        coverage.add(
          road.street,
          sideIndex(middleOf(segment), road),
          lengthM(segment),
        );
      }
      if (road) {
        const name = way.name || road.way.name;
        if (!road.street) {
          side = 0;
        } else if (beside[i] === road) {
          side = sideIndex(
            closestOn(road.from, road.to, middleOf(segment)),
            segment,
          )
            ? -1
            : 1;
        }
        const key = `${side} ${name}`;
        segment.way = named.get(key) ?? {
          ...way,
          name,
          borrowedName: name !== way.name,
          side,
        };
        named.set(key, segment.way);
      }
    });
  }
  return coverage;
}

/** Measures how far each one-way street has the other half of its road, or a roundabout's island, on one side. */
function findMedians(streets: Segment[], roads: BoxIndex<Segment>): Coverage {
  const coverage = new Coverage();
  const flow = (segment: Segment) =>
    headingOf(segment) + (segment.source.tags.oneway === '-1' ? 180 : 0);
  for (const segment of streets.filter(({source}) => isOneWay(source.tags))) {
    const {source, street, way, to} = segment;
    if (source.tags.junction === 'roundabout') {
      const next = to.segments.find(
        other =>
          other.from === to && other.source.tags.junction === 'roundabout',
      );
      if (next) {
        coverage.add(street!, sideIndex(next.to, segment), lengthM(segment));
      }
      continue;
    }
    const other = roadBeside(
      roads,
      segment,
      WIDEST_MEDIAN_M,
      road =>
        road.way.name === way.name &&
        isOneWay(road.source.tags) &&
        Math.abs(turnDeg(flow(segment), flow(road))) > 90,
    );
    if (other && !other.isInLine) {
      coverage.add(street!, sideIndex(other.foot, segment), lengthM(segment));
    }
  }
  return coverage;
}

/** Works out what lies along each side of each street, where its tags do not say. */
export function describeSides(draft: Draft, obstacles: ObstacleMap) {
  const streets = draft.segments.filter(({street}) => street);
  const roads = new BoxIndex(
    draft.segments.filter(
      ({street, way}) => street || (way.kind === 'road' && way.name),
    ),
    ({from, to}) => boxOf([from, to]),
  );
  const whole = new Coverage();
  for (const segment of streets) {
    whole.add(segment.street!, 0, lengthM(segment));
    whole.add(segment.street!, 1, lengthM(segment));
  }
  for (const side of findMedians(streets, roads).covered(whole)) {
    if (side.sidewalk === 'unknown' || side.sidewalk === 'no') {
      side.sidewalk = 'median';
    }
  }
  for (const side of pairSidewalks(draft, roads, obstacles).covered(whole)) {
    if (side.sidewalk === 'unknown' || side.sidewalk === 'yes') {
      side.sidewalk = 'separate';
    }
  }
}
