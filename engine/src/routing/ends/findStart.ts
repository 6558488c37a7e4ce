import type {RouteRequest} from '@navmap/core';

import {between, metresBetween, type XY} from '../../geometry/plane';
import {meetingFraction} from '../../geometry/sightlines';
import {isStreet} from '../../pack/facts';
import {isOnFloor} from '../../pack/floors';
import {onPlane, type IndexedNetwork} from '../search/IndexedNetwork';
import {spotOn, type BlockedSpot} from './blocks';
import type {Footing} from './Footing';
import {joinDoor} from './joinDoor';
import {joinStart, onOwnSide, type Start} from './joinStart';
import {linesNear} from './lines';

/** A position this far inside a wall is as likely to be a poor fix outside it. */
const POOR_FIX_M = 3;
const OFFSHORE_M = 10;
/** A yard belongs to the buildings this near. */
const YARD_M = 40;
const FARTHEST_DOOR_M = 150;
const DOOR_IN_WALL_M = 2;
const MOST_DOORS_TRIED = 8;

/** The house opposite is near her yard, and is no way out of it. */
const isAcrossStreet = (network: IndexedNetwork, from: XY, to: XY) =>
  linesNear(network, between(from, to, 0.5), metresBetween(from, to) / 2).some(
    ({way, a, b}) =>
      isStreet(way) &&
      isOnFloor(way, null) &&
      meetingFraction(from, to, a, b) >= 0,
  );

/** The nearest door of these buildings, in their order, that she can pass and that leads anywhere. */
function leaveByDoor(
  footing: Footing,
  from: XY,
  buildings: number[],
  spots: BlockedSpot[],
): Start | null {
  const {network, reach, tariff} = footing;
  const doors = network.doors
    .around(from, buildings.length > 0 ? FARTHEST_DOOR_M : 0)
    .filter(({floor, node}) => !floor && tariff.mayPass(node))
    .sort((a, b) => metresBetween(from, a.at) - metresBetween(from, b.at));
  const candidates = buildings.flatMap(building =>
    doors.filter(
      door =>
        network.obstacles.metresToWall(building, door.at) < DOOR_IN_WALL_M,
    ),
  );
  for (const {at, floor, node} of candidates.slice(0, MOST_DOORS_TRIED)) {
    if (isAcrossStreet(network, from, at)) {
      continue;
    }
    const approach = joinDoor(
      footing,
      {
        at,
        floor,
        kind: 'mapped',
        isKnownAccessible: node.wheelchair === 'yes',
      },
      end => reach.leadsOut([end]) && !spotOn(spots, at, end.anchor, floor),
    );
    if (typeof approach !== 'string') {
      return {
        from: at,
        ends: approach.ends,
        leaves: 'door',
        isSideKnown: !approach.isInStreet,
        doubtfulStreets: [],
      };
    }
  }
  return null;
}

/** Where the traveller sets off: from the path beside her or, in a building or its yard, from that building's door. */
export function findStart(
  footing: Footing,
  origin: RouteRequest['origin'],
  spots: BlockedSpot[] = [],
): Start | 'barred' | null {
  const {network, reach} = footing;
  const {obstacles} = network;
  const floor = origin.floor ?? null;
  const position = onPlane(network, origin);
  const standing =
    origin.sideBearingDeg === undefined
      ? {from: position, floor, isOnBridge: false}
      : onOwnSide(footing, position, floor, origin.sideBearingDeg);
  const {from} = standing;
  const around = obstacles.enclosuresAround(from, floor ?? 0);
  const buildings =
    (floor ?? 0) < 0 ? [] : around.filter(shape => obstacles.isBuilding(shape));
  const isIndoors = buildings.length > 0;

  const beside = joinStart(
    footing,
    standing,
    {
      from: around,
      withinM: isIndoors ? POOR_FIX_M : Infinity,
      ashoreM: OFFSHORE_M,
    },
    spots,
  );
  if (beside === 'barred' && !isIndoors) {
    return beside;
  }
  const start = beside === 'barred' ? null : beside;
  // A path that she is on, and that is cut off, is no yard: to leave it she would have to pass whatever cuts it off.
  const isOnPath =
    start &&
    !isIndoors &&
    !footing.priced.regions.isInFragment[
      network.graph.arcTail[start.ends[0].anchor.edge * 2]
    ] &&
    metresBetween(from, start.ends[0].anchor) < YARD_M;
  if (start && (isOnPath || reach.leadsOut(start.ends))) {
    return start;
  }
  const own = isIndoors
    ? buildings
    : obstacles
        .buildingsNear(from, (floor ?? 0) < 0 ? 0 : YARD_M)
        .map(shape => ({shape, metres: obstacles.metresToWall(shape, from)}))
        .sort((a, b) => a.metres - b.metres)
        .map(({shape}) => shape);
  const byDoor = leaveByDoor(footing, from, own, spots);
  if (byDoor || own.length === 0) {
    return byDoor ?? start;
  }
  // With no door on the map, the route begins at the path outside.
  for (const walls of isIndoors
    ? [own, obstacles.buildingsNear(from, YARD_M)]
    : [own]) {
    const outside = joinStart(
      footing,
      standing,
      {
        from: [...around, ...walls],
        withinM: Infinity,
      },
      spots,
    );
    if (outside && outside !== 'barred' && reach.leadsOut(outside.ends)) {
      return {...outside, leaves: 'building'};
    }
  }
  return start;
}
