import {metresToLine, type XY} from '../../geometry/sightlines';
import {isOnFloor} from '../../pack/floors';
import {isFlight, isStreet, wayOf} from '../../pack/network';
import {SAME_NODE_M} from '../search/anchors';
import {
  crossesTramTracks,
  findLink,
  HALF_WIDTH_M,
  linesNear,
  SIDE_KNOWN_FROM_M,
  type Link,
  type NearbyLine,
} from './links';
import type {Terrain} from './Terrain';

const FARTHEST_START_M = 120;
/** Most starts are beside a path, so a small circle is searched first. */
const RADII_M = [15, 45, FARTHEST_START_M];

/** How much nearer such a way must be than an ordinary one before the traveller is taken to be on it. */
const HANDICAP_M = {
  stairs: 3,
  carriageway: 8,
  stranded: 8,
  private: 15,
  fragment: 30,
  bridge: 40,
  otherFloor: 80,
};
/** Nobody is on a bridge, or on another floor, who is not right by its way. */
const OTHER_LEVEL_REACH_M = 12;

export interface Start extends Link {
  from: XY;
  /** The streets whose middle is so near that the traveller may be on either side. */
  streets: NearbyLine[];
  overTramTracks: boolean;
}

/** Where a traveller joins the network: at their own level, through no wall, fence or water, and over no street. */
export function joinStart(
  terrain: Terrain,
  from: XY,
  floor: number | null,
): Start | null {
  const {ground, costs} = terrain;
  let isOwnFloorNear: boolean | undefined;

  function levelHandicapM({way, metres}: NearbyLine): number {
    if (isOnFloor(way, floor)) {
      return 0;
    }
    if (isOnFloor(way, null)) {
      // No path is mapped on the traveller's floor, so the route starts in the street.
      return HANDICAP_M.bridge;
    }
    if (metres > OTHER_LEVEL_REACH_M) {
      return Infinity;
    }
    if (way.tier === 'bridge' && floor === null) {
      return HANDICAP_M.bridge;
    }
    // Someone whom a kerb or a fence keeps from the street is not in the subway beneath it.
    isOwnFloorNear ??= linesNear(ground, from, OTHER_LEVEL_REACH_M).some(line =>
      isOnFloor(line.way, floor),
    );
    return isOwnFloorNear ? Infinity : HANDICAP_M.otherFloor;
  }

  function handicapM(line: NearbyLine): number {
    const {edge, way} = line;
    if (!costs.isUsable(edge) || way.kind === 'lift' || way.oneWay !== 0) {
      return Infinity;
    }
    let metres = levelHandicapM(line);
    if (terrain.isFragment(edge)) {
      metres += HANDICAP_M.fragment;
    } else if (terrain.isStranded(edge)) {
      metres += HANDICAP_M.stranded;
    }
    return (
      metres +
      (isFlight(way) ? HANDICAP_M.stairs : 0) +
      (way.sidewalk === 'separate' ? HANDICAP_M.carriageway : 0) +
      (way.permission === 'private' ? HANDICAP_M.private : 0)
    );
  }

  const isBarrier = ({edge, way}: NearbyLine) =>
    isFlight(way) || !costs.isUsable(edge);

  /** The route is to join such a street, so that its crossing is told. */
  const isStreetBeside = ({edge, way, metres}: NearbyLine) =>
    isStreet(way) && metres >= SIDE_KNOWN_FROM_M && !terrain.isStranded(edge);

  function inTheWayAmong(lines: NearbyLine[]) {
    // A position right on a way that the traveller cannot be on is simply a little off.
    const barriers = lines.filter(line =>
      isBarrier(line) ? line.metres > HALF_WIDTH_M : isStreetBeside(line),
    );
    // Leaving a cut-off path by a straight line would pass whatever cuts it off.
    const withCutOff = barriers.concat(
      lines.filter(
        line =>
          terrain.isStranded(line.edge) &&
          !terrain.isFragment(line.edge) &&
          !isBarrier(line),
      ),
    );
    return ({edge}: NearbyLine) =>
      terrain.isStranded(edge) ? barriers : withCutOff;
  }

  const wayOut = {
    buildings: ground.obstacles.buildingsAround(from),
    withinM: Infinity,
  };
  let start: Start | null = null;
  for (const radiusM of RADII_M) {
    const lines = linesNear(ground, from, radiusM);
    const link = findLink(ground, {
      from,
      floor,
      radiusM,
      lines,
      wayOut,
      handicapM,
      inTheWayOf: inTheWayAmong(lines),
    });
    // A street that the route begins on may go on as a bridge, right by the traveller.
    const own = link && wayOf(ground.network, link.anchor.edge);
    const goesOnAs = ({way, a, b}: NearbyLine) =>
      own &&
      isStreet(own) &&
      (way.name === own.name || metresToLine(link.anchor, a, b) <= SAME_NODE_M);
    const streets = lines.filter(
      line =>
        line.metres < SIDE_KNOWN_FROM_M &&
        isStreet(line.way) &&
        (isOnFloor(line.way, floor) || goesOnAs(line)),
    );
    start = link && {
      anchor: link.anchor,
      metres: link.metres,
      score: link.score,
      from,
      streets,
      overTramTracks: crossesTramTracks(ground, link.anchor, from),
    };
    if (link && link.score <= radiusM) {
      break;
    }
  }
  return start;
}
