import {
  bearingBetween,
  between,
  closestOn,
  indexByBox,
  metresBetween,
  type ObstacleMap,
  searchAround,
  skewDeg,
  Traffic,
  type Way,
} from '@navmap/engine';

import type {Draft, Segment} from './Draft';

const SIDEWALK_REACH_M = 30;
/** A path that is not tagged as a sidewalk must run closer to count as one. */
const PATH_REACH_M = 18;
const PARALLEL_DEG = 25;
/** Shorter pieces are corners and kinks, whose direction says little. */
const KINK_M = 6;
/** A road has its sidewalk mapped where one runs along this much of it. */
const COVERED_SHARE = 0.5;

const lengthM = ({from, to}: Segment) => metresBetween(from, to);

const isStreet = ({way}: Segment) =>
  way.kind === 'road' && (way.name !== '' || way.traffic >= Traffic.street);

const mayBeSidewalk = ({way}: Segment) =>
  way.kind === 'sidewalk' ||
  (way.kind === 'path' && way.name === '' && !way.indoor);

/** Gives each unnamed sidewalk its street's name, and marks the roads whose sidewalks are mapped beside them. */
export function pairSidewalks(draft: Draft, obstacles: ObstacleMap) {
  const streets = draft.segments.filter(isStreet);
  const boxes = indexByBox(streets, ({from, to}) => [from, to]);

  function streetBeside(segment: Segment): Way | null {
    const {from, to, way} = segment;
    const middle = between(from, to, 0.5);
    const heading = bearingBetween(from, to);
    let reachM = way.kind === 'sidewalk' ? SIDEWALK_REACH_M : PATH_REACH_M;
    let nearest: Segment | null = null;
    for (const index of searchAround(boxes, middle, middle, reachM)) {
      const street = streets[index];
      const apartM = metresBetween(
        middle,
        closestOn(street.from, street.to, middle),
      );
      if (
        apartM < reachM &&
        street.way.tier === way.tier &&
        skewDeg(heading, bearingBetween(street.from, street.to)) < PARALLEL_DEG
      ) {
        nearest = street;
        reachM = apartM;
      }
    }
    if (!nearest) {
      return null;
    }
    const foot = closestOn(nearest.from, nearest.to, middle);
    // A path that carries on from a street's end is parallel to it, but not beside it.
    const isInLine = skewDeg(heading, bearingBetween(middle, foot)) < 45;
    return way.kind === 'sidewalk' ||
      (!isInLine && !obstacles.blocker(middle, foot, 0))
      ? nearest.way
      : null;
  }

  const segmentsOf = new Map<Way, Segment[]>();
  for (const segment of draft.segments.filter(mayBeSidewalk)) {
    const known = segmentsOf.get(segment.way);
    if (known) {
      known.push(segment);
    } else {
      segmentsOf.set(segment.way, [segment]);
    }
  }

  const sidewalkM = new Map<Way, number>();
  for (const [way, segments] of segmentsOf) {
    const beside = segments.map(streetBeside);
    const named = new Map<string, Way>();
    let last = way.kind === 'sidewalk' ? beside.find(Boolean) : null;
    segments.forEach((segment, i) => {
      const keepsLast = beside[i]
        ? last && lengthM(segment) < KINK_M
        : way.kind === 'sidewalk' || lengthM(segment) < KINK_M;
      const street = keepsLast ? last : beside[i];
      last = street;
      if (street && way.permission === 'public') {
        sidewalkM.set(street, (sidewalkM.get(street) ?? 0) + lengthM(segment));
      }
      if (street?.name && way.name === '') {
        const {name} = street;
        segment.way = named.get(name) ?? {...way, name, borrowedName: true};
        named.set(name, segment.way);
      }
    });
  }

  const roadM = new Map<Way, number>();
  for (const segment of streets) {
    roadM.set(segment.way, (roadM.get(segment.way) ?? 0) + lengthM(segment));
  }
  for (const [road, totalM] of roadM) {
    if ((sidewalkM.get(road) ?? 0) >= totalM * COVERED_SHARE) {
      road.sidewalk = road.sidewalk === 'no' ? 'no' : 'separate';
    }
  }
}
