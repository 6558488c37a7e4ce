import FlatQueue from 'flatqueue';

import {
  between,
  closestPoint,
  meetingFraction,
  metresBetween,
  metresBetweenLines,
  searchAround,
  type XY,
} from '../geometry';
import {TOUCH_M, type Side, type WayOut} from '../network/ObstacleMap';
import {floorSpan} from '../network/readTags';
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
      const closest = closestPoint(from, a, b);
      const metres = metresBetween(from, closest);
      if (metres <= radiusM) {
        const way = network.ways[network.edgeWay[edge]];
        lines.push({a, b, shape, edge, way, closest, metres});
      }
    }
  }
  return lines;
}

/** Where the floor is not known, the street's level is meant. */
export function isOnFloor(way: Way, floor: number | null): boolean {
  const [low, high] = floorSpan(way);
  return floor === null
    ? way.tier === 'ground' && low <= 0 && high >= 0
    : low <= floor && high >= floor;
}

export interface LinkSearch {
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
  handicapM: number;
}

/** The best straight link to the network that crosses nothing. Where a line's nearest point is hidden, others are tried. */
export function findLink(ground: Ground, search: LinkSearch): Link | null {
  const {from, lines, radiusM} = search;
  const attempts = new FlatQueue<Attempt>();
  for (const line of lines) {
    const handicapM = search.handicapM(line);
    if (handicapM < Infinity) {
      attempts.push(
        {line, to: line.closest, handicapM},
        line.metres + handicapM,
      );
    }
  }

  // What hid one point usually hides the next, and is far cheaper to test than the index.
  const hiders: (Side & {floor: number})[] = [];
  function isClear({line, to}: Attempt, metres: number): boolean {
    const [low, high] = floorSpan(line.way);
    const floor = Math.max(low, Math.min(high, search.floor ?? 0));
    const isHidden = hiders.some(hider => {
      const atM = meetingFraction(from, to, hider.a, hider.b) * metres;
      return hider.floor === floor && atM > TOUCH_M && atM < metres - TOUCH_M;
    });
    if (isHidden) {
      return false;
    }
    const blocker = ground.obstacles.blocker(from, to, floor, search.wayOut);
    if (blocker !== null) {
      if (blocker !== 'inside') {
        hiders.push({...blocker, floor});
      }
      return false;
    }
    const end = between(to, from, LANDING_M / metres);
    return (
      metres <= LANDING_M ||
      !lines.some(
        other =>
          other.metres < metres &&
          other.edge !== line.edge &&
          isOnFloor(other.way, floor) &&
          search.isInTheWay(other, line) &&
          metresBetweenLines(from, end, other.a, other.b) < HALF_WIDTH_M,
      )
    );
  }

  for (let attempt = attempts.pop(); attempt; attempt = attempts.pop()) {
    const {line, to, handicapM} = attempt;
    const metres = metresBetween(from, to);
    if (isClear(attempt, metres)) {
      const anchor = anchorAt(ground.network, line.shape, to);
      return {anchor, metres, score: metres + handicapM};
    }
    if (to === line.closest) {
      const lengthM = metresBetween(line.a, line.b);
      const middle = metresBetween(line.a, to);
      const firstM = Math.max(0, middle - radiusM);
      const spanM = Math.min(lengthM, middle + radiusM) - firstM;
      const tries = Math.min(
        MOST_TRIES_PER_LINE,
        Math.ceil(spanM / TRY_EVERY_M),
      );
      for (let i = 0; i <= tries && lengthM > 0; i++) {
        const other = between(
          line.a,
          line.b,
          (firstM + (spanM * i) / tries) / lengthM,
        );
        const otherM = metresBetween(from, other);
        if (otherM <= radiusM) {
          attempts.push({line, to: other, handicapM}, otherM + handicapM);
        }
      }
    }
  }
  return null;
}
