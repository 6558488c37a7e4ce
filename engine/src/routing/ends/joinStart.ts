import type {WayOut} from '../../geometry/ObstacleMap';
import {bearingBetween, metresBetween, type XY} from '../../geometry/plane';
import {leftOf, skewDeg} from '../../geometry/sightlines';
import {isFlight, isStreet, type Way} from '../../pack/facts';
import {isOnFloor} from '../../pack/floors';
import {wayOf} from '../../pack/network';
import type {End} from '../search/anchors';
import {spotOn, type BlockedSpot} from './blocks';
import type {Footing} from './Footing';
import {linesNear, offsetM, type NearbyLine} from './lines';
import {findLink, HALF_WIDTH_M, nodePassed, type Link} from './links';

/** Most starts are beside a path, so a small circle is searched first. */
const RADII_M = [15, 45, 120];
/** A position nearer than this to a street's middle does not tell which side of it the traveller is on. */
const SIDE_KNOWN_FROM_M = 2.5;

/** How much nearer such a way must be than an ordinary one before the traveller is taken to be on it. */
const HANDICAP_M = {
  stairs: 3,
  carriageway: 8,
  stranded: 8,
  private: 15,
  fragment: 30,
  bridge: 40,
  otherFloor: 80,
  /** More than the farthest start, so that any way on the floor that she names comes first. */
  street: 150,
};
/** Nobody is on a bridge, or on another floor, who is not right by its way. */
const OTHER_LEVEL_REACH_M = 12;
/** A way is plainly the one that she stands on where a link is twice as long as the way is far, and this much more. */
const PLAINLY_ON_M = {path: 12, road: 30};

/** Someone this near to a blocked spot stands at it, and may move off. From farther, she is not led up to it. */
const AT_SPOT_M = 8;

/** Where a traveller joins the network. */
export interface Start {
  from: XY;
  ends: End[];
  /** She is in a building or its yard, and `from` is its door; or it has no mapped door that leads anywhere. */
  leaves: 'door' | 'building' | null;
  isSideKnown: boolean;
  /** The streets whose middle is so near that she may be on either side. */
  doubtfulStreets: Way[];
}

interface Standing {
  from: XY;
  floor: number | null;
  /** Else that is not known. */
  isOnBridge: boolean;
}

/** Her own word puts her on one side of the street, wherever her position is. */
export function onOwnSide(
  footing: Footing,
  from: XY,
  floor: number | null,
  bearingDeg: number,
): Standing {
  const {network} = footing;
  const standing = {from, floor, isOnBridge: false};
  // The other side of a street on a bridge is on that bridge, whatever lies under it.
  const start = joinStart(footing, standing, {from: [], withinM: 0}, []);
  const tier =
    start && start !== 'barred'
      ? wayOf(network.graph, start.ends[0].anchor.edge).tier
      : 'ground';
  const street = linesNear(network, from, RADII_M[0]).find(
    ({way, a, b}) =>
      isStreet(way) &&
      way.tier === tier &&
      skewDeg(bearingBetween(a, b), bearingDeg) > 45,
  );
  if (!street) {
    return standing;
  }
  const {a, b, closest} = street;
  const isLeft =
    Math.sin(((bearingDeg - bearingBetween(a, b)) * Math.PI) / 180) < 0;
  const isThere =
    street.metres >= SIDE_KNOWN_FROM_M && isLeft === street.way.side < 0;
  return {
    from: isThere
      ? from
      : leftOf(closest, a, b, (SIDE_KNOWN_FROM_M + 0.5) * (isLeft ? 1 : -1)),
    floor,
    isOnBridge: tier === 'bridge',
  };
}

const isBridgeInReach = ({way, metres}: NearbyLine) =>
  way.tier === 'bridge' && metres <= OTHER_LEVEL_REACH_M;

function handicapsFor(footing: Footing, {from, floor, isOnBridge}: Standing) {
  let isOwnFloorNear: boolean | undefined;

  function levelHandicapM(line: NearbyLine): number {
    const {way, metres} = line;
    if (isOnBridge ? way.tier === 'bridge' : isOnFloor(way, floor)) {
      return 0;
    }
    if (isOnFloor(way, null)) {
      return HANDICAP_M.street;
    }
    if (metres > OTHER_LEVEL_REACH_M || floor) {
      return Infinity;
    }
    if (way.tier === 'bridge') {
      const isAbreast = metres - offsetM(line, from) < SIDE_KNOWN_FROM_M;
      return isAbreast ? HANDICAP_M.bridge : Infinity;
    }
    // Someone whom a kerb or a fence keeps from the street is not in the subway beneath it.
    isOwnFloorNear ??= linesNear(
      footing.network,
      from,
      OTHER_LEVEL_REACH_M,
    ).some(near => isOnFloor(near.way, floor));
    return isOwnFloorNear ? Infinity : HANDICAP_M.otherFloor;
  }

  return (line: NearbyLine): number => {
    const {way} = line;
    const isRidden =
      way.kind === 'lift' ||
      way.kind === 'escalator' ||
      way.kind === 'travelator';
    let metres = isRidden ? Infinity : levelHandicapM(line);
    if (
      metres === Infinity ||
      footing.endsAt(
        line,
        line.closest,
        offsetM(line, from) >= SIDE_KNOWN_FROM_M,
      ).length === 0
    ) {
      return Infinity;
    }
    if (footing.isFragment(line)) {
      metres += HANDICAP_M.fragment;
    } else if (footing.isStranded(line)) {
      metres += HANDICAP_M.stranded;
    }
    return (
      metres +
      (isFlight(way) ? HANDICAP_M.stairs : 0) +
      (way.sidewalk === 'separate' ? HANDICAP_M.carriageway : 0) +
      (way.permission === 'private' ? HANDICAP_M.private : 0)
    );
  };
}

/**
 * Joins a position to the network: at its own level, through no wall, fence or water, and over no street.
 * `barred` where she stands on a way that she cannot use, far from any that she can.
 */
export function joinStart(
  footing: Footing,
  standing: Standing,
  wayOut: WayOut,
  spots: BlockedSpot[],
): Start | 'barred' | null {
  const {network} = footing;
  const {from, floor} = standing;
  const handicapM = handicapsFor(footing, standing);

  const spotsAhead = spots.filter(
    spot => metresBetween(from, spot.at) > AT_SPOT_M,
  );

  function isInTheWay(line: NearbyLine, target: NearbyLine): boolean {
    if (isFlight(line.way) || !footing.isUsable(line)) {
      // A position right on a way that she cannot be on is simply a little off.
      return line.metres > HALF_WIDTH_M;
    }
    // Leaving a cut-off path by a straight line would pass whatever cuts it off.
    return footing.isStranded(line)
      ? !footing.isFragment(line) && !footing.isStranded(target)
      : isStreet(line.way) && line.metres >= SIDE_KNOWN_FROM_M;
  }

  let lines: NearbyLine[] = [];
  let link: Link | null = null;
  for (const radiusM of RADII_M) {
    lines = linesNear(network, from, radiusM);
    link = findLink(network, {
      from,
      floor,
      radiusM,
      lines,
      // Someone who is over water by a bridge is on the bridge.
      wayOut: lines.some(isBridgeInReach) ? {...wayOut, ashoreM: 0} : wayOut,
      sideKnownFromM: SIDE_KNOWN_FROM_M,
      handicapM,
      mayEndAt: (line, to) =>
        (line.metres < SIDE_KNOWN_FROM_M ||
          footing.isEnteredAt(line, to, floor)) &&
        !spotOn(spotsAhead, from, to, floor),
      isInTheWay,
    });
    if (link && link.score <= radiusM) {
      break;
    }
  }
  if (!link) {
    return null;
  }
  const {line, to, metres} = link;
  const underfoot = lines.find(({way}) => isOnFloor(way, floor));
  if (
    underfoot &&
    !footing.isUsable(underfoot) &&
    metres >
      underfoot.metres * 2 +
        PLAINLY_ON_M[underfoot.way.kind === 'road' ? 'road' : 'path']
  ) {
    return 'barred';
  }
  const isSideKnown = offsetM(line, from) >= SIDE_KNOWN_FROM_M;
  const isOwn = ({name}: Way) => isStreet(line.way) && name === line.way.name;
  const ends = footing.endsAt(line, to, isSideKnown);
  if (
    metres >= SIDE_KNOWN_FROM_M &&
    !footing.passThrough(ends, nodePassed(network, from, link))
  ) {
    return 'barred';
  }
  return ends.length === 0
    ? null
    : {
        from,
        ends,
        leaves: null,
        isSideKnown,
        doubtfulStreets: lines
          .filter(
            near =>
              near.metres < SIDE_KNOWN_FROM_M &&
              isStreet(near.way) &&
              isOnFloor(near.way, floor),
          )
          .map(({way}) => way)
          .filter(way => !isOwn(way)),
      };
}
