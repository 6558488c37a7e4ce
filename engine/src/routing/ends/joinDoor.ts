import {between, metresBetween, type XY} from '../../geometry/plane';
import {isFlight, isStreet} from '../../pack/facts';
import {isOnFloor} from '../../pack/floors';
import {SAME_NODE_M, type End} from '../search/anchors';
import type {Footing} from './Footing';
import {linesNear, offsetM, type NearbyLine} from './lines';
import {
  findLink,
  HALF_WIDTH_M,
  nodePassed,
  type Link,
  type LinkSearch,
} from './links';

export const LONGEST_LINK_M = 30;
/** Most doors are beside a path, so a small circle is searched first. */
const RADII_M = [12, LONGEST_LINK_M];
/** A door may be drawn this far inside its building's wall. */
const WALL_SLACK_M = 5;
/** A way is plainly the door's own where every other is twice as far, and this much more. */
const PLAINLY_NEARER_M = 4;
const KERBSIDE_M = 3;
/** Of two ways that are about as near, the public one is taken. */
const PRIVATE_M = 1;

/** A door, or a facility, as the network needs it. */
interface Doorway {
  at: XY;
  floor: number | null;
  /** `guessed` is somewhere in its building; `facility` stands where it is drawn, so no outer wall is passed to reach it. */
  kind: 'mapped' | 'guessed' | 'facility';
  isKnownAccessible: boolean;
}

/** The ends by which a doorway is reached. */
export interface Approach {
  ends: End[];
  isInStreet: boolean;
}

/** `obstructed` where steps or a barrier are known to be the cause. */
export type NoApproach = 'obstructed' | 'unreached';

/** A parking bay or a stop is often drawn on a carriageway that is closed to walkers, and lies at its edge. */
const isKerbside = ({way, metres}: NearbyLine) =>
  way.kind === 'road' && way.permission === 'closed' && metres < KERBSIDE_M;

function wayOutOf({network: {obstacles}}: Footing, {at, floor, kind}: Doorway) {
  const from = obstacles.enclosuresAround(at, floor ?? 0);
  return {
    from,
    withinM: kind === 'guessed' ? Infinity : WALL_SLACK_M,
    overEdgesM: RADII_M[0],
    staysIn:
      kind === 'facility'
        ? from.filter(shape => obstacles.isBuilding(shape))
        : [],
  };
}

function linkDoor(
  footing: Footing,
  doorway: Doorway,
  isJoined: (end: End) => boolean,
): Approach | NoApproach {
  const {network} = footing;
  const {at} = doorway;
  const floor = doorway.floor || null;
  // On a hillside, a door in the outer wall one floor up or down opens on the street.
  const mayOpenOnStreet =
    Math.abs(floor ?? 0) === 1 &&
    doorway.kind !== 'facility' &&
    network.obstacles.isOnWall(at);
  const isLevel = ({way}: NearbyLine) =>
    isOnFloor(way, floor) || (mayOpenOnStreet && isOnFloor(way, null));
  const isSideKnown = (line: NearbyLine) => offsetM(line, at) >= HALF_WIDTH_M;
  const endsOf = (line: NearbyLine, to: XY) =>
    footing.endsAt(line, to, isSideKnown(line)).filter(isJoined);
  const isReachable = (line: NearbyLine) =>
    endsOf(line, line.closest).length > 0;
  const isCutOff = (line: NearbyLine) =>
    !footing.isFragment(line) && !isReachable(line);

  const wayOut = wayOutOf(footing, doorway);
  // From within a building, a square that is drawn up to its wall is reached only by a door.
  const isOutside = ({way, a, b}: NearbyLine) =>
    wayOut.staysIn.length > 0 &&
    floor === null &&
    !way.indoor &&
    network.obstacles.buildingsAround(between(a, b, 0.5)).length === 0;
  let search: LinkSearch | undefined;
  let link: Link | null = null;
  for (let i = 0; i < RADII_M.length && !link; i++) {
    search = {
      from: at,
      floor,
      radiusM: RADII_M[i],
      lines: linesNear(network, at, RADII_M[i]),
      wayOut,
      sideKnownFromM: KERBSIDE_M,
      mayEndAt: (line, to) =>
        (floor === null && line.metres < HALF_WIDTH_M) ||
        footing.isEnteredAt(line, to, floor),
      handicapM: line =>
        isLevel(line) &&
        line.way.kind !== 'lift' &&
        line.way.oneWay === 0 &&
        !line.way.hidesFloorChange &&
        !isOutside(line) &&
        isReachable(line)
          ? Number(line.way.permission === 'private') * PRIVATE_M
          : Infinity,
      isInTheWay: line =>
        isFlight(line.way) ||
        (!isKerbside(line) && (!footing.isUsable(line) || isCutOff(line))),
    };
    link = findLink(network, search);
  }
  const ends = link ? endsOf(link.line, link.to) : [];
  if (!link || !search || ends.length === 0) {
    return 'unreached';
  }
  if (
    link.metres > HALF_WIDTH_M &&
    !footing.passThrough(ends, nodePassed(network, at, link))
  ) {
    return 'obstructed';
  }
  // A longer link must not stand in for the stairs or the cut-off terrace that plainly serves the door.
  const isPlainlyNearer = ({metres}: {metres: number}) =>
    metres * 2 + PLAINLY_NEARER_M < link.metres;
  const ownWay =
    !doorway.isKnownAccessible &&
    doorway.kind !== 'guessed' &&
    findLink(network, {
      ...search,
      handicapM: line =>
        isPlainlyNearer(line) &&
        isLevel(line) &&
        line.way.permission === 'public' &&
        isCutOff(line)
          ? 0
          : Infinity,
      mayEndAt: () => true,
      isInTheWay: () => false,
    });
  return ownWay && isPlainlyNearer(ownWay)
    ? 'obstructed'
    : {ends, isInStreet: isStreet(link.line.way) && !isSideKnown(link.line)};
}

/** The lines that have the door as a node, less those of other floors that share it. */
function linesThrough({network}: Footing, {at, floor}: Doorway) {
  const lines = linesNear(network, at, SAME_NODE_M).filter(
    ({a, b}) =>
      Math.min(metresBetween(at, a), metresBetween(at, b)) <= SAME_NODE_M,
  );
  const level = lines.filter(
    ({way}) => isOnFloor(way, floor) || way.floors.length === 0,
  );
  // A hall is not the way to a door that is tagged with another floor.
  return level.length > 0
    ? level
    : lines.filter(({way}) => floor === null || way.kind !== 'square');
}

/** How a doorway meets the network, by the ends that pass the test. */
export function joinDoor(
  footing: Footing,
  doorway: Doorway,
  isJoined: (end: End) => boolean,
): Approach | NoApproach {
  const own = linesThrough(footing, doorway);
  const ends = own
    .flatMap(line => footing.endsAt(line, line.closest, false))
    .filter(isJoined);
  if (ends.length > 0) {
    return {ends, isInStreet: own.every(({way}) => isStreet(way))};
  }
  // A corridor behind a street door is not the way to it.
  const isStreetDoor =
    own.length > 0 && footing.network.obstacles.isOnWall(doorway.at);
  const blocked = own.find(
    line =>
      !isKerbside(line) &&
      !(isStreetDoor && line.way.indoor && isOnFloor(line.way, null)) &&
      (footing.isInObstructedPiece(line) ||
        !footing.isFragment(line) ||
        !footing.isUsable(line)),
  );
  if (!blocked) {
    return linkDoor(footing, doorway, isJoined);
  }
  return footing.isFragment(blocked) ? 'obstructed' : 'unreached';
}
