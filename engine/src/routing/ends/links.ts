import {
  between,
  closestOn,
  meetingFraction,
  metresBetween,
  metresBetweenLines,
  searchAround,
  type XY,
} from '../../geometry/sightlines';
import {TOUCH_M, type Side, type WayOut} from '../../geometry/ObstacleMap';
import {isOnFloor, nearestFloor} from '../../pack/floors';
import {CARRIAGEWAY_HALF_M} from '../../pack/network';
import {isStreet, type Way, wayOf} from '../../pack/network';
import {anchorAt, shapePoint, type Anchor} from '../search/anchors';
import type {Ground} from './Terrain';

/** A way is drawn as its middle, so a link this close to it is on it. */
export const HALF_WIDTH_M = 0.75;
/** A position nearer than this to a street's middle does not tell which side of it the traveller is on. */
export const SIDE_KNOWN_FROM_M = 2.5;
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
        const way = wayOf(network, edge);
        lines.push({a, b, shape, edge, way, closest, metres});
      }
    }
  }
  return lines;
}

/** Tracks in the street that the link joins do not count: they are crossed only with that street. */
export function crossesTramTracks(
  {network, tramTracks}: Ground,
  anchor: Anchor,
  end: XY,
): boolean {
  const way = wayOf(network, anchor.edge);
  const kerbM = isStreet(way) ? CARRIAGEWAY_HALF_M : 0;
  const metres = metresBetween(anchor, end);
  return (
    metres > kerbM &&
    tramTracks.blocker(
      between(anchor, end, kerbM / metres),
      end,
      nearestFloor(way, 0),
    ) !== null
  );
}

interface LinkSearch {
  from: XY;
  floor: number | null;
  radiusM: number;
  lines: NearbyLine[];
  wayOut: WayOut;
  /** Metres added to a line's distance when choosing. Infinity rules it out. */
  handicapM(line: NearbyLine): number;
  /** The lines that a link to `target` must keep off. */
  inTheWayOf(target: NearbyLine): NearbyLine[];
}

interface Attempt {
  line: NearbyLine;
  to: XY;
  metres: number;
  score: number;
}

const byScore = (a: Attempt, b: Attempt) => a.score - b.score;

/** Whether one wall or line rules out a link to this point of the target. */
type Shadow = (to: XY, target: NearbyLine) => boolean;

/** Tests links. What hid one point usually hides the next, and is far cheaper to test than the index. */
function sightFrom(ground: Ground, search: LinkSearch) {
  const {from} = search;
  const shadows: Shadow[] = [];
  const floorOf = ({way}: NearbyLine) => nearestFloor(way, search.floor ?? 0);

  function wallShadow({line, to}: Attempt): Shadow | 'inside' | null {
    const floor = floorOf(line);
    const wall = ground.obstacles.blocker(from, to, floor, search.wayOut);
    if (wall === null || wall === 'inside') {
      return wall;
    }
    return (other, target) => {
      const fraction = meetingFraction(from, other, wall.a, wall.b);
      return (
        fraction > 0 &&
        Math.min(fraction, 1 - fraction) * metresBetween(from, other) >
          TOUCH_M &&
        floorOf(target) === floor
      );
    };
  }

  function touches(line: NearbyLine, to: XY, target: NearbyLine): boolean {
    const metres = metresBetween(from, to);
    if (line.metres >= metres || line.edge === target.edge) {
      return false;
    }
    const end = between(to, from, Math.min(1, LANDING_M / metres));
    return (
      metresBetweenLines(from, end, line.a, line.b) < HALF_WIDTH_M &&
      isOnFloor(line.way, floorOf(target))
    );
  }

  function lineShadow({line, to}: Attempt): Shadow | null {
    const lines = search.inTheWayOf(line);
    const touched = lines.find(other => touches(other, to, line));
    return touched
      ? (other, target) =>
          touches(touched, other, target) && search.inTheWayOf(target) === lines
      : null;
  }

  let latest = 0;
  function isHidden({to, line}: Attempt): boolean {
    for (let i = 0; i < shadows.length; i++) {
      if (shadows[latest](to, line)) {
        return true;
      }
      latest = (latest + 1) % shadows.length;
    }
    return false;
  }

  function isClear(attempt: Attempt): boolean {
    if (isHidden(attempt)) {
      return false;
    }
    const shadow = wallShadow(attempt) ?? lineShadow(attempt);
    if (shadow !== null && shadow !== 'inside') {
      shadows.push(shadow);
    }
    return shadow === null;
  }

  /** A shadow is convex, so one that holds both ends of a line holds it all. */
  const isWhollyHidden = (line: NearbyLine) =>
    shadows.some(hides => hides(line.a, line) && hides(line.b, line));

  return {isClear, isHidden, isWhollyHidden};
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
  const {isClear, isHidden, isWhollyHidden} = sightFrom(ground, search);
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
      .filter(hidden => isBetter(hidden) && !isWhollyHidden(hidden.line))
      .flatMap(hidden =>
        otherPoints(search, hidden).filter(
          other => isBetter(other) && !isHidden(other),
        ),
      )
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
