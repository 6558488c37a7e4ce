import type {XY} from '../../geometry/plane';
import {hypot} from '../../geometry/sightlines';
import type {NodeFacts, Way} from '../../pack/facts';
import type {Graph} from '../../pack/network';
import type {Tariff} from './Tariff';

/** Closer than this, two positions are the same node. */
export const SAME_NODE_M = 0.05;

/** A position on an edge, on the line from shape point `shape` to the next. */
export interface Anchor extends XY {
  edge: number;
  shape: number;
  alongM: number;
}

/** Where a route may begin or end on the network. */
export interface End {
  anchor: Anchor;
  /** The crossing between the anchor's side of the street and the traveller's, or the door's. */
  across: Way | null;
  /** The barrier or kerb at the anchor, where the link goes through it. */
  passes: NodeFacts | null;
  cost: number;
}

/** A vertex at which a search starts or stops, and the part of an arc between it and an end. */
export interface Gate {
  vertex: number;
  end: End;
  arc: number;
  cost: number;
}

export const shapePoint = ({shapeX, shapeY}: Graph, shape: number): XY => ({
  x: shapeX[shape],
  y: shapeY[shape],
});

export function anchorAt(
  graph: Graph,
  edge: number,
  shape: number,
  {x, y}: XY,
): Anchor {
  const {shapeX, shapeY} = graph;
  const lengthM = graph.edgeLengthM[edge];
  let alongM = hypot(x - shapeX[shape], y - shapeY[shape]);
  for (let i = graph.firstShape[graph.edgeLine[edge]]; i < shape; i++) {
    alongM += hypot(shapeX[i + 1] - shapeX[i], shapeY[i + 1] - shapeY[i]);
  }
  if (Math.min(alongM, lengthM - alongM) < SAME_NODE_M) {
    alongM = alongM < lengthM / 2 ? 0 : lengthM;
  }
  return {x, y, edge, shape, alongM};
}

/** The vertices that can be reached from the ends along their edges, or from which they can be reached. */
export function gatesOf(
  tariff: Tariff,
  ends: End[],
  direction: 'leaving' | 'arriving',
): Gate[] {
  const {prices} = tariff;
  const {arcTail, edgeLengthM} = prices.graph;
  const gates: Gate[] = [];
  for (const end of ends) {
    const {edge, alongM} = end.anchor;
    for (let inward = edge * 2; inward <= edge * 2 + 1; inward++) {
      const vertex = arcTail[inward];
      const vertexM = inward & 1 ? edgeLengthM[edge] : 0;
      const arc = direction === 'arriving' ? inward : inward ^ 1;
      const cost =
        direction === 'arriving'
          ? prices.halfOf(vertex) + tariff.along(arc, vertexM, alongM)
          : tariff.along(arc, alongM, vertexM) + tariff.comingTo(vertex);
      if (cost < Infinity) {
        gates.push({vertex, end, arc, cost: cost + end.cost});
      }
    }
  }
  return gates;
}

/** Arcs in order. The first is walked from `from`, and the last as far as `to`. */
export interface Walk {
  from: End;
  to: End;
  arcs: number[];
  cost: number;
}

/** The cheapest walk that stays on one edge. */
export function walkWithinEdge(
  tariff: Tariff,
  starts: End[],
  ends: End[],
): Walk | null {
  let best: Walk | null = null;
  for (const from of starts) {
    for (const to of ends) {
      const [a, b] = [from.anchor, to.anchor];
      const arc = a.edge * 2 + Number(b.alongM < a.alongM);
      const cost =
        a.edge === b.edge
          ? from.cost + tariff.along(arc, a.alongM, b.alongM) + to.cost
          : Infinity;
      if (cost < (best?.cost ?? Infinity)) {
        best = {from, to, arcs: [arc], cost};
      }
    }
  }
  return best;
}

export function lengthOfWalk(
  {edgeLengthM}: Graph,
  {from, to, arcs}: Walk,
): number {
  const fromTail = (arc: number, {edge, alongM}: Anchor) =>
    arc & 1 ? edgeLengthM[edge] - alongM : alongM;
  return arcs
    .slice(0, -1)
    .reduce(
      (metres, arc) => metres + edgeLengthM[arc >> 1],
      fromTail(arcs[arcs.length - 1], to.anchor) -
        fromTail(arcs[0], from.anchor),
    );
}
