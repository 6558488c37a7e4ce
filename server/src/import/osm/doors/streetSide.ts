import {
  between,
  closestOn,
  lowest,
  metresBetween,
  ringsContain,
  type XY,
} from '@navmap/engine';

import type {MapElement} from '../indexed/MapElement';
import {type IndexedMap, isBuilding} from '../indexed/IndexedMap';

/** Off the wall, so that the spot is plainly outdoors. */
const STAND_OFF_M = 0.5;
/** A spot on a corner would face no street in particular. */
const CORNER_MARGIN_M = 1.5;
const SPOT_SPACING_M = 15;
const AT_RAILING_M = 5;
const SHORT_LINK_M = 10;
const LONGEST_LINK_M = 30;
const FARTHEST_OWN_STREET_M = 48;
const FARTHEST_PATH_M = 200;
/** What a metre between the place and its spot costs, where a metre of link costs 1. */
const COST_PER_METRE_FROM_PLACE = {node: 1, line: 0.3, area: 0.3};
const BACK_WAY_COST_M = 10;
const OTHER_STREET_COST_M = 15;

/** A point on the wall from `a` to `b`. */
interface Spot {
  onWall: XY;
  a: XY;
  b: XY;
}

/** Spots along the outer walls: one facing the place on each, and more on long ones. */
function spotsAround(outline: MapElement, place: XY) {
  const spots: Spot[] = [];
  for (const ring of outline.parts.slice(0, outline.outerRings || undefined)) {
    for (let at = 1; at < ring.length; at++) {
      const a = ring[at - 1];
      const b = ring[at];
      const metres = metresBetween(a, b);
      if (metres > 0) {
        const margin = Math.min(0.5, CORNER_MARGIN_M / metres);
        const facing = closestOn(
          between(a, b, margin),
          between(b, a, margin),
          place,
        );
        spots.push({onWall: facing, a, b});
        const count = Math.floor(metres / SPOT_SPACING_M);
        for (let step = 0.5; step < count; step++) {
          spots.push({onWall: between(a, b, step / count), a, b});
        }
      }
    }
  }
  return spots;
}

function stepOutside(outline: MapElement, {onWall, a, b}: Spot) {
  const scale = STAND_OFF_M / metresBetween(a, b);
  const dx = (b.y - a.y) * scale;
  const dy = (a.x - b.x) * scale;
  const right = {x: onWall.x + dx, y: onWall.y + dy};
  return ringsContain(outline.parts, right)
    ? {x: onWall.x - dx, y: onWall.y - dy}
    : right;
}

/** A place in the open air is reached where it stands, unless that is on the tracks or in the water. */
export function openAirSpot(map: IndexedMap, {point}: {point: XY}): XY {
  const link = map.pathIndex.nearest(point, FARTHEST_PATH_M);
  const isInReach =
    link && link.distanceM <= SHORT_LINK_M && map.isClear(point, link.point);
  return link && !isInReach ? link.point : point;
}

/**
 * The spot just outside `outline` where a door of `place` is likeliest: close to the place, with a
 * short, clear link to a path, on the street of its address if it has one.
 */
export function streetSide(
  map: IndexedMap,
  place: MapElement,
  outline: MapElement,
  street: string | undefined,
  passed: MapElement[] = [],
): XY {
  const spots = spotsAround(outline, place.point)
    .map(spot => ({
      spot,
      cost:
        metresBetween(spot.onWall, place.point) *
        COST_PER_METRE_FROM_PLACE[place.shape],
    }))
    .sort((one, other) => one.cost - other.cost);

  let best: {point: XY; cost: number} | undefined;
  for (const {spot, cost: costSoFar} of spots) {
    const toBeat = best?.cost ?? Infinity;
    if (costSoFar >= toBeat) {
      break;
    }
    const point = stepOutside(outline, spot);
    const link = map.pathIndex.nearest(
      point,
      Math.min(LONGEST_LINK_M, toBeat - costSoFar),
    );
    if (link && map.isClear(point, link.point) && !map.buildingAt(point)) {
      const isBackWay = /^(service|track)$/.test(link.line.tags.highway ?? '');
      const cost =
        costSoFar +
        link.distanceM +
        (isBackWay ? BACK_WAY_COST_M : 0) +
        (street && map.streetAt(point) !== street ? OTHER_STREET_COST_M : 0);
      best = cost < toBeat ? {point, cost} : best;
    }
  }
  if (best || spots.length === 0) {
    return best?.point ?? place.point;
  }
  const path = map.pathIndex.nearest(place.point, FARTHEST_PATH_M);
  const facing = path?.point ?? place.point;
  const nearest = lowest(spots, ({spot}) =>
    metresBetween(spot.onWall, facing),
  )!;
  const point = stepOutside(outline, nearest.spot);
  // What lies within or behind another building is entered by that one's front.
  const outer = map.buildingAt(point);
  if (!outer || outer === outline) {
    // A fountain behind a railing is reached at the railing.
    const beside = isBuilding(outline.tags)
      ? undefined
      : map.pathIndex.nearest(point, AT_RAILING_M);
    return beside?.point ?? point;
  }
  return passed.includes(outer)
    ? facing
    : streetSide(map, place, outer, street, [...passed, outline]);
}

/**
 * As `streetSide`, for a house, with the street that the spot faces. Most houses plainly face the
 * street of their address, which spares the search round their walls.
 */
export function frontOf(
  map: IndexedMap,
  house: MapElement,
  outline: MapElement,
  street: string | undefined,
): {point: XY; street: string | undefined} {
  const ahead = map.streetIndex.nearest(
    house.point,
    FARTHEST_OWN_STREET_M,
    ({tags}) => tags.name === street,
  )?.point;
  const front =
    ahead &&
    lowest(
      spotsAround(outline, house.point),
      ({onWall}) =>
        metresBetween(onWall, ahead) +
        metresBetween(onWall, house.point) * COST_PER_METRE_FROM_PLACE.area,
    );
  const spot = front && stepOutside(outline, front);
  if (
    spot &&
    metresBetween(spot, ahead) <= LONGEST_LINK_M &&
    map.isClear(spot, ahead)
  ) {
    return {point: spot, street};
  }
  const point = streetSide(map, house, outline, street);
  return {point, street: map.streetAt(point, LONGEST_LINK_M)};
}
