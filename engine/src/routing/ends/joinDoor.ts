import type {Entrance} from '@navmap/core';

import {
  meetingFraction,
  metresBetween,
  type XY,
} from '../../geometry/sightlines';
import {TOUCH_M} from '../../geometry/ObstacleMap';
import {isOnFloor, nearestFloor} from '../../pack/floors';
import {isFlight, isStreet, type Way, wayOf} from '../../pack/network';
import {anchorAt, SAME_NODE_M, type Anchor} from '../search/anchors';
import {crossesTramTracks, findLink, linesNear, type NearbyLine} from './links';
import type {Ground, Terrain} from './Terrain';

const LONGEST_LINK_M = 30;
/** A door may be drawn this far inside its building's wall. */
const WALL_SLACK_M = 5;
/** A way is plainly the door's own where every other is twice as far, and this much more. */
const PLAINLY_NEARER_M = 4;
const KERBSIDE_M = 3;

/** The anchors by which a door is reached, or why there are none: `obstructed` where steps or a barrier are known to be the cause. */
export type Approach = Anchor[] | 'obstructed' | 'unreached';

/** A parking bay or a stop is often drawn on a carriageway that is closed to walkers, and lies at its edge. */
const isKerbside = ({way, metres}: NearbyLine) =>
  way.kind === 'road' && way.permission === 'closed' && metres < KERBSIDE_M;

function linkDoor(
  terrain: Terrain,
  start: Anchor,
  entrance: Entrance,
  door: XY,
): Approach {
  const {ground, costs} = terrain;
  const {obstacles, network} = ground;
  const canReach = terrain.reachFrom(start);
  const lines = linesNear(ground, door, LONGEST_LINK_M);
  const floor = entrance.floor || null;
  // On a hillside, a door in the outer wall one floor up or down opens on the street.
  const mayOpenOnStreet =
    Math.abs(floor ?? 0) === 1 && obstacles.isOnWall(door);
  const isLevel = ({way}: NearbyLine) =>
    isOnFloor(way, floor) || (mayOpenOnStreet && isOnFloor(way, null));
  const isConnected = ({edge}: NearbyLine) =>
    terrain.pieceOf(edge) === terrain.pieceOf(start.edge);
  const reachable = new Set(
    lines.filter(line => canReach(anchorAt(network, line.shape, line.closest))),
  );
  const isReachable = (line: NearbyLine) => reachable.has(line);
  const search = {
    from: door,
    floor,
    radiusM: LONGEST_LINK_M,
    lines,
    wayOut: {
      buildings: obstacles.buildingsAround(door),
      withinM: entrance.approximate ? Infinity : WALL_SLACK_M,
    },
  };

  const inTheWay = lines.filter(
    line =>
      isFlight(line.way) ||
      (!isKerbside(line) &&
        (!costs.isUsable(line.edge) ||
          (isConnected(line) && !isReachable(line)))),
  );
  const link = findLink(ground, {
    ...search,
    handicapM: line =>
      isReachable(line) &&
      isLevel(line) &&
      line.way.kind !== 'lift' &&
      line.way.oneWay === 0
        ? 0
        : Infinity,
    inTheWayOf: () => inTheWay,
  });
  if (!link) {
    return 'unreached';
  }
  // A longer link must not stand in for the stairs or the cut-off terrace that plainly serves the door.
  const ownWay =
    entrance.access !== 'yes' &&
    !entrance.approximate &&
    findLink(ground, {
      ...search,
      handicapM: line =>
        line.metres * 2 + PLAINLY_NEARER_M < link.metres &&
        !isReachable(line) &&
        isConnected(line) &&
        isLevel(line) &&
        line.way.permission === 'public'
          ? 0
          : Infinity,
      inTheWayOf: () => [],
    });
  return ownWay && ownWay.metres * 2 + PLAINLY_NEARER_M < link.metres
    ? 'obstructed'
    : [link.anchor];
}

/** The lines that have the door as a node, less those of halls on other floors that share it. */
function linesThrough(ground: Ground, door: XY, floor: number | null) {
  const lines = linesNear(ground, door, SAME_NODE_M).filter(
    ({a, b}) =>
      Math.min(metresBetween(door, a), metresBetween(door, b)) <= SAME_NODE_M,
  );
  const isAtDoor = ({way}: NearbyLine) => isOnFloor(way, floor);
  return lines.some(isAtDoor)
    ? lines.filter(
        line =>
          isAtDoor(line) ||
          line.way.kind !== 'square' ||
          line.way.floors.length === 0,
      )
    : lines;
}

function isBarredAt({costs}: Terrain, {edge}: NearbyLine, door: XY): boolean {
  const {arcTail, vertexX, vertexY} = costs.graph;
  return [edge * 2, edge * 2 + 1].some(
    arc =>
      costs.atTail[arc] === Infinity &&
      metresBetween(door, {
        x: vertexX[arcTail[arc]],
        y: vertexY[arcTail[arc]],
      }) <= SAME_NODE_M,
  );
}

/** How a traveller who starts at `start` gets to the door. */
export function joinDoor(
  terrain: Terrain,
  start: Anchor,
  entrance: Entrance,
  door: XY,
): Approach {
  const {ground} = terrain;
  const own = linesThrough(ground, door, entrance.floor);
  // A raised kerb or a turnstile at the door itself counts, unless its record says that the door can be used.
  if (
    entrance.access === 'unknown' &&
    own.length > 0 &&
    own.every(line => isBarredAt(terrain, line, door))
  ) {
    return 'obstructed';
  }
  const anchors = own
    .map(({shape, closest}) => anchorAt(ground.network, shape, closest))
    .filter(terrain.reachFrom(start));
  if (anchors.length > 0) {
    return anchors;
  }
  // A corridor behind a street door is not the way to it.
  const isStreetDoor = ground.obstacles.isOnWall(door);
  const blocked = own.find(
    line =>
      !isKerbside(line) &&
      !(isStreetDoor && line.way.indoor && isOnFloor(line.way, null)) &&
      terrain.isObstructed(line.edge),
  );
  if (!blocked) {
    return linkDoor(terrain, start, entrance, door);
  }
  return terrain.isFragment(blocked.edge) ? 'obstructed' : 'unreached';
}

export interface DoorLink {
  door: XY;
  /** The streets whose middle it crosses. They are closed to walkers or cut off, or the link would end on them. */
  streets: Way[];
  overTramTracks: boolean;
}

export function linkFrom(ground: Ground, end: Anchor, door: XY): DoorLink {
  const metres = metresBetween(end, door);
  const floor = nearestFloor(wayOf(ground.network, end.edge), 0);
  const streets = linesNear(ground, door, Math.max(0, metres - TOUCH_M))
    .filter(
      ({way, a, b}) =>
        isStreet(way) &&
        isOnFloor(way, floor) &&
        meetingFraction(door, end, a, b) * metres > TOUCH_M,
    )
    .map(({way}) => way);
  return {door, streets, overTramTracks: crossesTramTracks(ground, end, door)};
}
