import {
  bearingBetween,
  between,
  indexByBox,
  meetingFraction,
  metresBetween,
  PLAIN_POINT,
  type Point,
  searchAround,
  skewDeg,
  Traffic,
  type Way,
  type XY,
} from '@navmap/engine';

import {MISSING_NODE, type OsmExtract, type OsmWay} from '../osm/extract';
import {amend, otherEnd, type Draft, type Joint, type Segment} from './Draft';
import {isRailway} from './obstacles';
import {kerbOf, tierOf} from './readTags';

/** Lines that meet at less than this run along each other. */
const CROSSING_SKEW_DEG = 25;
const SAME_SPOT_M = 0.05;

function railsOf({tags}: OsmWay): Point['rails'] {
  if (tags.railway === 'tram') {
    return 'tram';
  }
  return isRailway(tags.railway) ? 'train' : null;
}

/** The joints at which a way of the network crosses the line, rather than runs along it. */
function jointsAcross(draft: Draft, {nodes}: OsmWay): Joint[] {
  const line = nodes.map(node => draft.find(node));
  return line.filter((joint, i): joint is Joint => {
    const arms = joint?.segments.filter(segment => {
      const next = otherEnd(segment, joint);
      return next !== line[i - 1] && next !== line[i + 1];
    });
    return arms !== undefined && arms.length > 1;
  });
}

/** Marks the nodes that ways share with rails, and with kerbs drawn as lines. */
function markSharedNodes(draft: Draft, {ways}: OsmExtract) {
  for (const way of ways) {
    const rails = railsOf(way);
    const kerb = way.tags.barrier && !way.tags.highway && kerbOf(way.tags);
    if (rails || kerb) {
      for (const joint of jointsAcross(draft, way)) {
        amend(joint, kerb ? {kerb: joint.point.kerb ?? kerb} : {rails});
      }
    }
  }
}

function markRoads(joint: Joint) {
  const {segments, point} = joint;
  if (segments.length < 3 && point === PLAIN_POINT) {
    return;
  }
  let busiest: Way | null = null;
  let streetArms = 0;
  for (const {way} of segments) {
    streetArms += Number(way.traffic >= Traffic.street);
    if (
      way.kind !== 'crossing' &&
      way.traffic + (way.name ? 0.5 : 0) > (busiest?.traffic ?? 0.5)
    ) {
      busiest = way;
    }
  }
  if (busiest) {
    amend(joint, {
      traffic: busiest.traffic,
      roadName: busiest.name,
      junction: streetArms > 2,
      roadEnds:
        point.crossing === null &&
        segments.filter(({way}) => way.kind === 'road').length === 1,
    });
  }
}

const isAtStreetLevel = (way: Way) =>
  way.tier === 'ground' &&
  !way.indoor &&
  way.floors.every(floor => floor === 0);

interface Crossed {
  from: XY;
  to: XY;
  facts: Partial<Point>;
}

function* linesToCross(draft: Draft, {ways}: OsmExtract): Generator<Crossed> {
  for (const {from, to, way} of draft.segments) {
    if (way.traffic >= Traffic.street && isAtStreetLevel(way)) {
      yield {from, to, facts: {traffic: way.traffic, roadName: way.name}};
    }
  }
  for (const way of ways) {
    const rails = railsOf(way);
    const kerb = way.tags.barrier && kerbOf(way.tags) === 'raised';
    if ((rails || kerb) && tierOf(way.tags) === 'ground') {
      for (let i = 1; i < way.nodes.length; i++) {
        const ends = way.nodes.slice(i - 1, i + 1);
        if (!ends.includes(MISSING_NODE)) {
          const [from, to] = ends.map(node => draft.positionOf(node));
          yield {from, to, facts: rails ? {rails} : {kerb: 'raised'}};
        }
      }
    }
  }
}

/** A road, rails or a raised kerb is crossed whether or not the mapper drew a node there. */
function markUndrawnCrossings(draft: Draft, extract: OsmExtract) {
  const indexed = (lines: Crossed[]) => ({
    lines,
    boxes: indexByBox(lines, ({from, to}) => [from, to]),
  });
  const forPaths = indexed([...linesToCross(draft, extract)]);
  const forRoads = indexed(forPaths.lines.filter(({facts}) => facts.rails));
  const walked = draft.segments.filter(
    ({way}) => way.permission !== 'closed' && isAtStreetLevel(way),
  );
  for (const segment of walked) {
    const {from, to, way} = segment;
    const {lines, boxes} = way.kind === 'road' ? forRoads : forPaths;
    const margin = SAME_SPOT_M / metresBetween(from, to);
    const crossings: {fraction: number; facts: Partial<Point>}[] = [];
    for (const index of searchAround(boxes, from, to)) {
      const line = lines[index];
      const fraction = meetingFraction(from, to, line.from, line.to);
      if (
        fraction > margin &&
        fraction < 1 - margin &&
        skewDeg(bearingBetween(from, to), bearingBetween(line.from, line.to)) >
          CROSSING_SKEW_DEG
      ) {
        crossings.push({fraction, facts: line.facts});
      }
    }
    let rest: Segment = segment;
    for (const {fraction, facts} of crossings.sort(
      (a, b) => a.fraction - b.fraction,
    )) {
      const point = {...PLAIN_POINT, ...facts};
      rest = draft.split(
        rest,
        draft.addJoint(between(from, to, fraction), point),
      );
    }
  }
}

/** Tells each joint which road, rails or kerb passes through it. */
export function markCrossings(draft: Draft, extract: OsmExtract) {
  markSharedNodes(draft, extract);
  draft.joints.forEach(markRoads);
  markUndrawnCrossings(draft, extract);
}
