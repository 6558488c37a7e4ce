import {
  boundsAround,
  closestFraction,
  type LatLng,
  type LocalPlane,
  localPlane,
  type NearbyAnswer,
} from '@navmap/core';

import {BoxIndex, numbersBelow} from '../geometry/BoxIndex';
import {lowest, ringsContain, type XY} from '../geometry/plane';
import type {Addresses, Streets} from '../pack/addresses';
import {type Basemap, BASEMAP_KINDS} from '../pack/basemap';
import {boundsOfLines, type PackedLines} from '../pack/lines';
import {atOnce, countInSteps} from '../collections/steps';

/** Farther than these, an address or a street is no longer "here". */
const ADDRESS_REACH_M = 50;
const STREET_REACH_M = 60;
/** A door's address lies on the wall, give or take the rounding. */
const WALL_THICKNESS_M = 0.1;

/** This close to a door with a number of its own, that number is meant. */
const AT_A_DOOR_M = 2;

const HERE: XY = {x: 0, y: 0};
const lengthTo = ({x, y}: XY) => Math.sqrt(x * x + y * y);

function lineOn(
  plane: LocalPlane,
  {starts, points}: PackedLines,
  line: number,
) {
  const onPlane: XY[] = [];
  for (let at = starts[line]; at < starts[line + 1]; at++) {
    onPlane.push({x: plane.x(points[2 * at]), y: plane.y(points[2 * at + 1])});
  }
  return onPlane;
}

/** From `to`, to the closest point of the lines. */
function offsetTo(lines: XY[][], to: XY): XY {
  let nearest = {x: Infinity, y: Infinity};
  for (const line of lines) {
    for (let at = 1; at < line.length; at++) {
      const [a, b] = [line[at - 1], line[at]];
      const along = closestFraction(to.x, to.y, a.x, a.y, b.x, b.y);
      const offset = {
        x: a.x + (b.x - a.x) * along - to.x,
        y: a.y + (b.y - a.y) * along - to.y,
      };
      nearest = lengthTo(offset) < lengthTo(nearest) ? offset : nearest;
    }
  }
  return nearest;
}

const metresToWalls = (rings: XY[][], from: XY) =>
  ringsContain(rings, from) ? 0 : lengthTo(offsetTo(rings, from));

function* streetFinder(streets: Streets) {
  const index = yield* BoxIndex.inSteps(
    numbersBelow(streets.names.length),
    line => boundsOfLines(streets, line),
  );
  return (from: LatLng, plane: LocalPlane) => {
    const near = index
      .touching(boundsAround(from, STREET_REACH_M))
      .map(line => ({
        name: streets.names[line],
        point: offsetTo([lineOn(plane, streets, line)], HERE),
      }));
    const nearest = lowest(near, ({point}) => lengthTo(point));
    return nearest && lengthTo(nearest.point) < STREET_REACH_M
      ? nearest
      : undefined;
  };
}

/** An address is as near as the walls of its building. The building's own comes before those of the doors and shops in it. */
function* addressFinder(
  {labels, points, ofBuilding}: Addresses,
  basemap: Basemap,
) {
  const addressIndex = yield* BoxIndex.inSteps(
    numbersBelow(labels.length),
    at => {
      const [lng, lat] = [points[2 * at], points[2 * at + 1]];
      return [lng, lat, lng, lat];
    },
  );
  const {firstLines, kinds} = basemap;
  const buildingKind = BASEMAP_KINDS.indexOf('buildings');
  const buildings: number[] = [];
  yield* countInSteps(
    kinds.length,
    at => kinds[at] === buildingKind && buildings.push(at),
  );
  const boundsOf = (shape: number) => boundsOfLines(basemap, firstLines[shape]);
  const buildingIndex = yield* BoxIndex.inSteps(buildings, boundsOf);

  return (from: LatLng, plane: LocalPlane) => {
    const pointOf = (at: number) => ({
      x: plane.x(points[2 * at]),
      y: plane.y(points[2 * at + 1]),
    });
    const metresTo = (at: number) => lengthTo(pointOf(at));
    const reach = boundsAround(from, ADDRESS_REACH_M);
    const byPoint = lowest(addressIndex.touching(reach), metresTo);
    const byPointM = byPoint === undefined ? Infinity : metresTo(byPoint);
    const reachM = Math.min(byPointM, ADDRESS_REACH_M);

    const nearer = buildingIndex
      .touching(boundsAround(from, reachM))
      .map(shape => {
        const rings = Array.from(
          {length: firstLines[shape + 1] - firstLines[shape]},
          (_, ring) => lineOn(plane, basemap, firstLines[shape] + ring),
        );
        return {shape, rings, awayM: metresToWalls(rings, HERE)};
      })
      .filter(({awayM}) => awayM < reachM - WALL_THICKNESS_M)
      .sort((a, b) => a.awayM - b.awayM);
    for (const {shape, rings} of nearer) {
      const own = lowest(
        addressIndex
          .touching(boundsOf(shape))
          .filter(at => metresToWalls(rings, pointOf(at)) <= WALL_THICKNESS_M),
        at => (ofBuilding[at] ? AT_A_DOOR_M : metresTo(at)),
      );
      if (own !== undefined) {
        return labels[own];
      }
    }
    return byPointM <= ADDRESS_REACH_M ? labels[byPoint!] : null;
  };
}

/** Says which address and street a position is at. The base map has the buildings' walls. */
export function* buildLocator(
  addresses: Addresses,
  streets: Streets,
  basemap: Basemap,
) {
  const streetAt = yield* streetFinder(streets);
  yield;
  const addressAt = yield* addressFinder(addresses, basemap);
  return (position: LatLng): NearbyAnswer['here'] => {
    const plane = localPlane(position);
    const street = streetAt(position, plane);
    return {
      address: addressAt(position, plane),
      street: street?.name ?? null,
      streetPoint: street
        ? {lat: plane.lat(street.point.y), lng: plane.lng(street.point.x)}
        : null,
    };
  };
}

export const createLocator = (...given: Parameters<typeof buildLocator>) =>
  atOnce(buildLocator(...given));
