import {turnDeg} from '@navmap/core';

import {TOUCH_M, type WayOut} from '../../geometry/ObstacleMap';
import {
  bearingBetween,
  between,
  metresBetween,
  type XY,
} from '../../geometry/plane';
import {
  leftOf,
  meetingFraction,
  metresBetweenLines,
  sideOf,
  towards,
} from '../../geometry/sightlines';
import {isFlight, isStreet, type NodeFacts} from '../../pack/facts';
import {isOnFloor, nearestFloor} from '../../pack/floors';
import {nodeOf} from '../../pack/network';
import {anchorAt} from '../search/anchors';
import type {IndexedNetwork} from '../search/IndexedNetwork';
import type {NearbyLine} from './lines';

/** A way is drawn as its middle, so a link this close to it is on it. */
export const HALF_WIDTH_M = 0.75;
/** A link may end where stairs begin. */
const LANDING_M = 1;
const FOOTHOLD_M = 0.5;
/** A link that turns more than this stays before a gate, along its fence. */
const ASIDE_DEG = 82;
const TRY_EVERY_M = 1.5;
const MOST_TRIES_PER_LINE = 24;

/** A straight, unmapped way from a position to a point of a line. */
export interface Link {
  line: NearbyLine;
  to: XY;
  metres: number;
  /** Its length plus its line's handicap. */
  score: number;
}

export interface LinkSearch {
  from: XY;
  floor: number | null;
  radiusM: number;
  lines: NearbyLine[];
  wayOut: WayOut;
  /** A street whose middle is nearer than this may be crossed, as the position may be on either side of it. */
  sideKnownFromM: number;
  /** Metres added to a line's distance when choosing. Infinity rules it out. */
  handicapM(line: NearbyLine): number;
  /** Whether a link may end at this point of the line. */
  mayEndAt(line: NearbyLine, at: XY): boolean;
  /** Whether a link to `target` must keep off the line. */
  isInTheWay(line: NearbyLine, target: NearbyLine): boolean;
}

/** A step onto the line. A line that ends at a wall or in a street's middle is on one side of it, and so is a square. */
function footholdsOn(from: XY, {line: {a, b, way}, to, metres}: Link): XY[] {
  const middle = between(a, b, 0.5);
  const isAtEnd =
    Math.min(metresBetween(to, a), metresBetween(to, b)) < FOOTHOLD_M;
  const onLine = isAtEnd ? towards(to, middle, FOOTHOLD_M) : to;
  if (way.kind !== 'square') {
    return [onLine];
  }
  // One step alone can miss the square's fence: at a sharp corner, or from a slant.
  const footholds = [leftOf(onLine, a, b, FOOTHOLD_M), onLine];
  if (sideOf(from, a, b) < 0 && metres > TOUCH_M) {
    footholds.push(between(from, to, 1 + FOOTHOLD_M / metres));
  }
  return footholds;
}

/** The barrier or kerb at which the link's line ends, where the position lies beyond it. */
export function nodePassed(
  {graph}: IndexedNetwork,
  from: XY,
  {line, to}: Link,
): NodeFacts | null {
  const {edge, shape, a, b} = line;
  const {alongM} = anchorAt(graph, edge, shape, to);
  if (alongM > 0 && alongM < graph.edgeLengthM[edge]) {
    return null;
  }
  const node = nodeOf(graph, graph.arcTail[edge * 2 + Number(alongM > 0)]);
  const asideDeg = turnDeg(
    bearingBetween(between(a, b, 0.5), to),
    bearingBetween(to, from),
  );
  return (node.barrier ?? node.kerb) && Math.abs(asideDeg) < ASIDE_DEG
    ? node
    : null;
}

/** Whether one wall or line rules out a link to this point of the target. */
type Shadow = (to: XY, target: NearbyLine) => boolean;

/** Tests links. What hid one point usually hides the next, and is far cheaper to test than the index. */
function sightFrom({obstacles}: IndexedNetwork, search: LinkSearch) {
  const {from, lines, wayOut} = search;
  const shadows: Shadow[] = [];
  const floorOf = ({way}: NearbyLine) => nearestFloor(way, search.floor ?? 0);

  function wallShadow({line, to}: Link): Shadow | 'inside' | null {
    const floor = floorOf(line);
    const wall = obstacles.blocker(from, to, floor, wayOut);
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
    return (
      line.metres < metres &&
      // A link to the foot of a flight must not run down it.
      (line.edge !== target.edge || isFlight(line.way)) &&
      metresBetweenLines(from, towards(to, from, LANDING_M), line.a, line.b) <
        HALF_WIDTH_M &&
      isOnFloor(line.way, floorOf(target)) &&
      search.isInTheWay(line, target)
    );
  }

  function lineShadow({line, to}: Link): Shadow | null {
    const touched = lines.find(other => touches(other, to, line));
    return touched ? (other, target) => touches(touched, other, target) : null;
  }

  function endsOnFarSide(link: Link): boolean {
    const {line: target, metres} = link;
    const footholds = footholdsOn(from, link);
    const foothold = footholds[0];
    if (isStreet(target.way) && foothold === link.to) {
      return false;
    }
    const floor = floorOf(target);
    const isBehindWall = (spot: XY) => {
      const wall =
        spot === link.to ? null : obstacles.blocker(from, spot, floor, wayOut);
      return (
        wall !== null &&
        wall !== 'inside' &&
        metresBetweenLines(link.to, link.to, wall.a, wall.b) < TOUCH_M / 3
      );
    };
    return (
      lines.some(
        ({way, a, b, shape, metres: apartM}) =>
          shape !== target.shape &&
          apartM >= search.sideKnownFromM &&
          apartM <= metres + FOOTHOLD_M &&
          isStreet(way) &&
          meetingFraction(from, foothold, a, b) >= 0 &&
          isOnFloor(way, floor),
      ) || footholds.some(isBehindWall)
    );
  }

  let latest = 0;
  function isHidden({to, line}: Link): boolean {
    for (let i = 0; i < shadows.length; i++) {
      if (shadows[latest](to, line)) {
        return true;
      }
      latest = (latest + 1) % shadows.length;
    }
    return false;
  }

  function isClear(link: Link): boolean {
    if (isHidden(link) || !search.mayEndAt(link.line, link.to)) {
      return false;
    }
    const shadow = wallShadow(link) ?? lineShadow(link);
    if (shadow !== null && shadow !== 'inside') {
      shadows.push(shadow);
    }
    return shadow === null && !endsOnFarSide(link);
  }

  /** A shadow is convex, so one that holds both ends of a line holds it all. */
  const isWhollyHidden = (line: NearbyLine) =>
    shadows.some(hides => hides(line.a, line) && hides(line.b, line));

  return {isClear, isHidden, isWhollyHidden};
}

/** Points spread along the part of a link's line that is within reach. */
function otherPoints({from, radiusM}: LinkSearch, {line, score}: Link): Link[] {
  const lengthM = metresBetween(line.a, line.b);
  const middleM = metresBetween(line.a, line.closest);
  const firstM = Math.max(0, middleM - radiusM);
  const spanM = Math.min(lengthM, middleM + radiusM) - firstM;
  const tries = Math.min(MOST_TRIES_PER_LINE, Math.ceil(spanM / TRY_EVERY_M));
  const links: Link[] = [];
  for (let i = 0; i <= tries && tries > 0; i++) {
    const to = between(
      line.a,
      line.b,
      (firstM + (spanM * i) / tries) / lengthM,
    );
    const metres = metresBetween(from, to);
    if (metres <= radiusM) {
      links.push({line, to, metres, score: score - line.metres + metres});
    }
  }
  return links;
}

/** The best link that crosses nothing. Where a line's nearest point is hidden, others are tried. */
export function findLink(
  network: IndexedNetwork,
  search: LinkSearch,
): Link | null {
  const {isClear, isHidden, isWhollyHidden} = sightFrom(network, search);
  const hidden: Link[] = [];
  let best: Link | null = null;
  const isBetter = (score: number) => score < (best?.score ?? Infinity);
  for (const line of search.lines) {
    const {closest: to, metres} = line;
    if (!isBetter(metres)) {
      break;
    }
    const link = {line, to, metres, score: metres + search.handicapM(line)};
    if (isBetter(link.score)) {
      if (isClear(link)) {
        best = link;
      } else {
        hidden.push(link);
      }
    }
  }
  return (
    hidden
      .filter(({score, line}) => isBetter(score) && !isWhollyHidden(line))
      .flatMap(link =>
        otherPoints(search, link).filter(
          other => isBetter(other.score) && !isHidden(other),
        ),
      )
      .sort((a, b) => a.score - b.score)
      .find(isClear) ?? best
  );
}
