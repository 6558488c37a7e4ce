// Walls, kerbs, rails and roads that the network meets without being drawn along them.
import {
  bearingBetween,
  between,
  BoxIndex,
  boxOf,
  isFlight,
  meetingFraction,
  metresBetween,
  PLAIN_CROSSING,
  shareAFloor,
  skewDeg,
  type Crossing,
  type NodeFacts,
  type Way,
  type XY,
} from '@navmap/engine';

import {MISSING_NODE, type OsmExtract, type Tags} from '../osm/extract';
import {
  kerbOf,
  levelsOf,
  lineBarrierOf,
  railsOf,
  tierOf,
} from '../osm/vocabulary';
import type {Draft, Joint, Segment} from './Draft';
import {readNode} from './readPassage';
import {remembered} from './remembered';

/** Lines that meet at less than this run along each other. */
const CROSSING_SKEW_DEG = 25;
const SAME_SPOT_M = 0.05;

/** What it takes to get over a line: a crossing, or passing a barrier or a kerb. */
export interface Line extends Pick<Way, 'floors' | 'tier'> {
  crossing: Crossing | null;
  barrier: NodeFacts | null;
}

/** One half of a line, as it leaves a joint. */
export interface Ray {
  line: Line;
  heading: number;
  /** 1 where the line runs away from the joint, and -1 where it runs towards it. */
  direction: number;
}

/** A quick test that passes over buildings and land. */
const mayBeLine = (tags: Tags) =>
  (tags.barrier ??
    tags.railway ??
    tags.natural ??
    tags.indoor ??
    tags.fenced) !== undefined;

function readLine(tags: Tags): Line | null {
  if (tags.highway && tags.barrier) {
    return null;
  }
  const rails = railsOf(tags);
  const barrier = lineBarrierOf(tags);
  const isKerb = tags.barrier !== undefined && kerbOf(tags).kerb !== null;
  if (!rails && !barrier && !isKerb) {
    return null;
  }
  // An enclosure's other tags are about what lies within it.
  const {height, kerb, curb} = tags;
  // `fenced` does not say where the gaps are, so a path through it is open, and the fence is told.
  const foot = tags.fenced && !tags.barrier ? 'yes' : tags.foot;
  const own = barrier === 'gate' || isKerb ? tags : {foot, height, kerb, curb};
  return {
    floors: levelsOf(tags),
    tier: tags.natural ? 'ground' : tierOf(tags),
    crossing: rails && {...PLAIN_CROSSING, rails},
    barrier: rails
      ? null
      : readNode({...own, barrier: tags.barrier ?? barrier!}),
  };
}

interface Piece {
  from: XY;
  to: XY;
  line: Line;
}

/** Bridges and tunnels pass over one another at heights that the map does not give. */
const hasKnownHeight = ({tier, floors}: Pick<Way, 'floors' | 'tier'>) =>
  tier === 'ground' || floors.length === 1;

function meets({way}: Segment, line: Line): boolean {
  if (
    !shareAFloor(way, line) ||
    way.tier !== line.tier ||
    !hasKnownHeight(line) ||
    way.kind === 'lift'
  ) {
    return false;
  }
  if (line.crossing?.traffic) {
    return !way.indoor;
  }
  // Stairs are how a wall is got over, and nobody who follows a road crosses its kerb.
  return line.barrier
    ? !isFlight(way) && !(way.kind === 'road' && !line.barrier.barrier)
    : !way.indoor || line.floors.length > 0;
}

/** The lines at each joint. One is crossed whether or not the mapper drew a node there, so joints are added. */
export function findLinesMet(
  draft: Draft,
  {ways}: OsmExtract,
): Map<Joint, Ray[]> {
  const rays = new Map<Joint, Ray[]>();
  const addRay = (
    joint: Joint | undefined,
    {from, to, line}: Piece,
    direction: number,
  ) => {
    if (joint) {
      const heading =
        direction > 0 ? bearingBetween(from, to) : bearingBetween(to, from);
      rays.set(joint, [...(rays.get(joint) ?? []), {line, heading, direction}]);
    }
  };

  const lineOf = remembered(readLine);
  const roads = new Map<Way, Line>();
  const pieces: Piece[] = [];
  for (const {from, to, way, street} of draft.segments) {
    if (street) {
      const {floors, tier} = way;
      const line = roads.get(way) ?? {
        floors,
        tier,
        crossing: street.crossing,
        barrier: null,
      };
      roads.set(way, line);
      pieces.push({from, to, line});
    }
  }
  for (const {nodes, tags} of ways) {
    const line = mayBeLine(tags) ? lineOf(tags) : null;
    for (let i = 1; line && i < nodes.length; i++) {
      const [a, b] = [nodes[i - 1], nodes[i]];
      if (a !== MISSING_NODE && b !== MISSING_NODE && a !== b) {
        const piece = {
          from: draft.positionOf(a),
          to: draft.positionOf(b),
          line,
        };
        pieces.push(piece);
        addRay(draft.find(a), piece, 1);
        addRay(draft.find(b), piece, -1);
      }
    }
  }

  const index = new BoxIndex(pieces, ({from, to}) => boxOf([from, to]));
  for (const segment of draft.segments.slice()) {
    const {from, to, way} = segment;
    const found: {fraction: number; piece: Piece}[] = [];

    for (const piece of hasKnownHeight(way) && way.permission !== 'closed'
      ? index.along(from, to)
      : []) {
      const fraction = meetingFraction(from, to, piece.from, piece.to);
      if (
        fraction > 0 &&
        Math.min(fraction, 1 - fraction) * metresBetween(from, to) >
          SAME_SPOT_M &&
        meets(segment, piece.line) &&
        (piece.line.barrier?.barrier ||
          skewDeg(
            bearingBetween(from, to),
            bearingBetween(piece.from, piece.to),
          ) > CROSSING_SKEW_DEG)
      ) {
        found.push({fraction, piece});
      }
    }
    let rest = segment;
    for (const {fraction, piece} of found.sort(
      (a, b) => a.fraction - b.fraction,
    )) {
      const at = between(from, to, fraction);
      // Two pieces of one line meet the segment at the node that they share.
      if (metresBetween(rest.from, at) > SAME_SPOT_M) {
        rest = draft.cut(rest, at);
        addRay(rest.from, piece, 1);
        addRay(rest.from, piece, -1);
      }
    }
  }
  return rays;
}
