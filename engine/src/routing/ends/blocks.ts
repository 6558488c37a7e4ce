import type {LatLng, Spot} from '@navmap/core';

import {metresBetween, type XY} from '../../geometry/plane';
import {metresToLine} from '../../geometry/sightlines';
import {isOnFloor} from '../../pack/floors';
import {NO_LINE, wayOf} from '../../pack/network';
import {anchorAt} from '../search/anchors';
import {
  arcsFrom,
  onPlane,
  vertexAt,
  type IndexedNetwork,
} from '../search/IndexedNetwork';
import type {Block, Blocks} from '../search/Tariff';
import {linesNear, otherSideOf} from './lines';

/** A spot closes all that passes this near to it. */
export const SPOT_RADIUS_M = 2;
/** Where nothing does, and it is no door, it closes the nearest way within this, and of a street only its own side. */
const FARTHEST_SPOT_M = 15;

/** A spot that is not to be passed. Without a floor, it is on every floor. */
export interface BlockedSpot {
  at: XY;
  floor: number | null;
  cause: Block['cause'];
  isAtDoor(): boolean;
}

const isOnSpotsFloor = (spot: BlockedSpot, floor: number | null) =>
  spot.floor === null || spot.floor === (floor ?? 0);

/** The first of the spots that a straight line passes. */
export const spotOn = (
  spots: BlockedSpot[],
  a: XY,
  b: XY,
  floor: number | null,
) =>
  spots.find(
    spot =>
      isOnSpotsFloor(spot, floor) &&
      metresToLine(spot.at, a, b) <= SPOT_RADIUS_M,
  );

export const blockedSpot = (
  network: IndexedNetwork,
  spot: Spot,
  cause: Block['cause'],
  doorsNear: (at: LatLng, radiusM: number) => unknown[],
): BlockedSpot => ({
  at: onPlane(network, spot),
  floor: spot.floor ?? null,
  cause,
  isAtDoor: () => doorsNear(spot, SPOT_RADIUS_M).length > 0,
});

/** The edges that a spot closes, and where along each. */
export function blocksOf(
  network: IndexedNetwork,
  spot: BlockedSpot,
): [edge: number, Block][] {
  const {graph} = network;
  const {floor, cause} = spot;
  const near = (radiusM: number) =>
    linesNear(network, spot.at, radiusM).filter(
      ({way}) =>
        floor === null ||
        isOnFloor(way, floor) ||
        (floor === 0 && way.floors.length === 0),
    );
  const within = near(SPOT_RADIUS_M);
  const blocks: [number, Block][] = [];
  const vertices = new Set<number>();
  for (const line of within.length > 0 || spot.isAtDoor()
    ? within
    : near(FARTHEST_SPOT_M).slice(0, 1)) {
    const {alongM} = anchorAt(graph, line.edge, line.shape, line.closest);
    for (const edge of new Set([
      line.edge,
      within.length > 0 ? otherSideOf(line) : line.edge,
    ])) {
      blocks.push([edge, {alongM, cause}]);
      for (const vertex of [
        graph.arcTail[edge * 2],
        graph.arcTail[edge * 2 + 1],
      ]) {
        if (metresBetween(spot.at, vertexAt(graph, vertex)) <= SPOT_RADIUS_M) {
          vertices.add(vertex);
        }
      }
    }
  }
  // Crossings and lifts have no line. A lift that is broken on one floor is broken on all.
  const atSpot = new Set(vertices);
  for (const vertex of vertices) {
    for (const arc of arcsFrom(network, vertex)) {
      const isLift = wayOf(graph, arc >> 1).kind === 'lift';
      if (
        isLift ||
        (atSpot.has(vertex) && graph.edgeLine[arc >> 1] === NO_LINE)
      ) {
        blocks.push([arc >> 1, {alongM: 0, cause}]);
      }
      if (isLift) {
        vertices.add(graph.arcTail[arc ^ 1]);
      }
    }
  }
  return blocks;
}

export function addBlocks(blocks: Blocks, more: [number, Block][]): Blocks {
  more.forEach(([edge, block]) =>
    blocks.set(edge, [...(blocks.get(edge) ?? []), block]),
  );
  return blocks;
}
