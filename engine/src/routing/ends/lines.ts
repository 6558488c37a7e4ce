import type {Side} from '../../geometry/ObstacleMap';
import {closestOn, metresBetween, type XY} from '../../geometry/plane';
import {sideOf} from '../../geometry/sightlines';
import {isStreet, wayAcross, type Way} from '../../pack/facts';
import {wayOf} from '../../pack/network';
import {
  anchorAt,
  SAME_NODE_M,
  shapePoint,
  type Anchor,
  type End,
} from '../search/anchors';
import {arcsFrom, type IndexedNetwork} from '../search/IndexedNetwork';
import type {Tariff} from '../search/Tariff';

/** Nobody is sent over a street this near to where that is forbidden, or beyond her. */
const BARRED_CROSSING_M = 15;

const TIE_BREAK = 1e-6;

/** One straight piece of a drawn line, as seen from a position. */
export interface NearbyLine extends Side {
  shape: number;
  /** For a street, the side that faces the position. */
  edge: number;
  way: Way;
  closest: XY;
  metres: number;
}

/** Nearest first. */
export function linesNear(
  {graph, shapes, shapeLine}: IndexedNetwork,
  from: XY,
  radiusM: number,
) {
  const lines: NearbyLine[] = [];
  for (const shape of shapes.around(from, radiusM)) {
    const a = shapePoint(graph, shape);
    const b = shapePoint(graph, shape + 1);
    const closest = closestOn(a, b, from);
    const apartM = metresBetween(from, closest);
    if (apartM <= radiusM) {
      // Beyond a bend both its lines are as near, and only the one that is more abreast shows the side.
      const metres = apartM + (apartM - offsetM({a, b}, from) || 0) * TIE_BREAK;
      const first = graph.lineEdge[shapeLine[shape]];
      const edge =
        first + Number(isStreet(wayOf(graph, first)) && sideOf(from, a, b) < 0);
      lines.push({a, b, shape, edge, way: wayOf(graph, edge), closest, metres});
    }
  }
  return lines.sort((p, q) => p.metres - q.metres);
}

/** How far the position is to one side of the line, or of where it would run on. */
export const offsetM = ({a, b}: Side, from: XY) =>
  Math.abs(sideOf(from, a, b)) / metresBetween(a, b);

export const otherSideOf = ({edge, way}: Pick<NearbyLine, 'edge' | 'way'>) =>
  isStreet(way) ? edge - way.side : edge;

function isByBarredCrossing(
  network: IndexedNetwork,
  tariff: Tariff,
  {edge, alongM}: Anchor,
) {
  const {graph} = network;
  const twin = otherSideOf({edge, way: wayOf(graph, edge)});
  return [alongM, graph.edgeLengthM[edge] - alongM].some((metres, end) => {
    const [here, opposite] = [
      graph.arcTail[edge * 2 + end],
      graph.arcTail[twin * 2 + end],
    ];
    return (
      metres < BARRED_CROSSING_M &&
      here !== opposite &&
      !arcsFrom(network, here).some(
        arc => graph.arcTail[arc ^ 1] === opposite && tariff.isOpen(arc),
      )
    );
  });
}

/**
 * The ends that a point of a line offers. On a street, someone whose side is known may also cross to the other there and then;
 * someone whose side is not known may be on either.
 */
export function endsAt(
  network: IndexedNetwork,
  tariff: Tariff,
  line: NearbyLine,
  at: XY,
  isSideKnown: boolean,
): End[] {
  const {edge, way, shape, a, b} = line;
  // So that the path, which leaves out a bend this near, stays on the way.
  const bend = [a, b].find(end => metresBetween(end, at) <= SAME_NODE_M);
  const anchor = anchorAt(network.graph, edge, shape, bend ?? at);
  const ends: End[] = tariff.isUsable(edge)
    ? [{anchor, across: null, passes: null, cost: 0}]
    : [];
  if (!isStreet(way) || !tariff.isUsable(otherSideOf(line))) {
    return ends;
  }
  const opposite = anchorAt(
    network.graph,
    otherSideOf(line),
    shape,
    bend ?? at,
  );
  if (!isSideKnown) {
    ends.push({anchor: opposite, across: null, passes: null, cost: 0});
  } else if (way.crossing && !isByBarredCrossing(network, tariff, anchor)) {
    const across = wayAcross(way.crossing, way.tier);
    ends.push({
      anchor: opposite,
      across,
      passes: null,
      cost: tariff.across(across, network.graph.arcTail[edge * 2]),
    });
  }
  return ends;
}
