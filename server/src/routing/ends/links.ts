import {
  between,
  closestOn,
  meetingFraction,
  metresBetween,
  metresBetweenLines,
  searchAround,
  type XY,
} from '../geometry';
import {TOUCH_M, type Side, type WayOut} from '../network/ObstacleMap';
import {isOnFloor, nearestFloor} from '../network/readTags';
import type {Way} from '../network/types';
import {anchorAt, shapePoint, type Anchor} from '../search/anchors';
import type {Ground} from './Terrain';

/** A way is drawn as its middle, so a link this close to it is on it. */
export const HALF_WIDTH_M = 0.75;
/** A link may end where stairs begin. */
const LANDING_M = 1;
const TRY_EVERY_M = 1.5;
const MOST_TRIES_PER_LINE = 24;

/** One straight piece of an edge, as seen from a position. */
export interface NearbyLine extends Side {
  shape: number;
  edge: number;
  way: Way;
  closest: XY;
  metres: number;
}

export interface Link {
  anchor: Anchor;
  metres: number;
  /** Its length plus its line's handicap. */
  score: number;
}

export function linesNear(ground: Ground, from: XY, radiusM: number) {
  const {network} = ground;
  const lines: NearbyLine[] = [];
  for (const shape of searchAround(ground.shapeBoxes, from, from, radiusM)) {
    const edge = network.shapeEdge[shape];
    if (network.shapeEdge[shape + 1] === edge) {
      const a = shapePoint(network, shape);
      const b = shapePoint(network, shape + 1);
      const closest = closestOn(a, b, from);
      const metres = metresBetween(from, closest);
      if (metres <= radiusM) {
        const way = network.ways[network.edgeWay[edge]];
        lines.push({a, b, shape, edge, way, closest, metres});
      }
    }
  }
  return lines;
}

interface LinkSearch {
  from: XY;
  floor: number | null;
  radiusM: number;
  lines: NearbyLine[];
  wayOut: WayOut;
  /** Metres added to a line's distance when choosing. Infinity rules it out. */
  handicapM(line: NearbyLine): number;
  /** Whether a link to `target` must keep off `line`. */
  isInTheWay(line: NearbyLine, target: NearbyLine): boolean;
}

interface Attempt {
  line: NearbyLine;
  to: XY;
  metres: number;
  score: number;
}

const byScore = (a: Attempt, b: Attempt) => a.score - b.score;

function clearanceTest(ground: Ground, search: LinkSearch) {
  const {from, lines} = search;
  // What hid one point usually hides the next, and is far cheaper to test than the index.
  const hiders: {side: Side; floor: number}[] = [];
  return ({line, to, metres}: Attempt): boolean => {
    const floor = nearestFloor(line.way, search.floor ?? 0);
    const isHidden = hiders.some(({side, floor: own}) => {
      const atM = meetingFraction(from, to, side.a, side.b) * metres;
      return own === floor && atM > TOUCH_M && atM < metres - TOUCH_M;
    });
    if (isHidden) {
      return false;
    }
    const blocker = ground.obstacles.blocker(from, to, floor, search.wayOut);
    if (blocker !== null) {
      if (blocker !== 'inside') {
        hiders.push({side: blocker, floor});
      }
      return false;
    }
    const end = between(to, from, Math.min(1, LANDING_M / metres));
    return !lines.some(
      other =>
        other.metres < metres &&
        other.edge !== line.edge &&
        isOnFloor(other.way, floor) &&
        metresBetweenLines(from, end, other.a, other.b) < HALF_WIDTH_M &&
        search.isInTheWay(other, line),
    );
  };
}

/** Points spread along the part of an attempt's line that is within reach. */
function otherPoints(
  {from, radiusM}: LinkSearch,
  {line, score}: Attempt,
): Attempt[] {
  const lengthM = metresBetween(line.a, line.b);
  const middleM = metresBetween(line.a, line.closest);
  const firstM = Math.max(0, middleM - radiusM);
  const spanM = Math.min(lengthM, middleM + radiusM) - firstM;
  const tries = Math.min(MOST_TRIES_PER_LINE, Math.ceil(spanM / TRY_EVERY_M));
  const attempts: Attempt[] = [];
  for (let i = 0; i <= tries && tries > 0; i++) {
    const to = between(
      line.a,
      line.b,
      (firstM + (spanM * i) / tries) / lengthM,
    );
    const metres = metresBetween(from, to);
    if (metres <= radiusM) {
      attempts.push({line, to, metres, score: score - line.metres + metres});
    }
  }
  return attempts;
}

/** The best straight link to the network that crosses nothing. Where a line's nearest point is hidden, others are tried. */
export function findLink(ground: Ground, search: LinkSearch): Link | null {
  const isClear = clearanceTest(ground, search);
  const nearest = search.lines
    .map(line => ({
      line,
      to: line.closest,
      metres: line.metres,
      score: line.metres + search.handicapM(line),
    }))
    .filter(({score}) => score < Infinity)
    .sort(byScore);
  const plain = nearest.find(isClear);
  const isBetter = ({score}: Attempt) => score < (plain?.score ?? Infinity);
  const best =
    nearest
      .filter(isBetter)
      .flatMap(hidden => otherPoints(search, hidden).filter(isBetter))
      .sort(byScore)
      .find(isClear) ?? plain;
  return best
    ? {
        anchor: anchorAt(ground.network, best.line.shape, best.to),
        metres: best.metres,
        score: best.score,
      }
    : null;
}
