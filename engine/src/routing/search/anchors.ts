import {hypot, type XY} from '../../geometry/sightlines';
import type {Graph} from '../../pack/network';
import type {Costs} from './Costs';

/** Closer than this, two positions are the same node. */
export const SAME_NODE_M = 0.05;

/** A position on an edge, on the line from shape point `shape` to the next. */
export interface Anchor extends XY {
  edge: number;
  shape: number;
  alongM: number;
}

/** A vertex at which a search starts or ends, and the part of an arc between it and an anchor. */
export interface Gate {
  vertex: number;
  anchor: Anchor;
  arc: number;
  cost: number;
}

export const shapePoint = ({shapeX, shapeY}: Graph, shape: number): XY => ({
  x: shapeX[shape],
  y: shapeY[shape],
});

export function anchorAt(graph: Graph, shape: number, {x, y}: XY): Anchor {
  const {shapeX, shapeY} = graph;
  const edge = graph.shapeEdge[shape];
  let alongM = hypot(x - shapeX[shape], y - shapeY[shape]);
  for (let i = graph.firstShape[edge]; i < shape; i++) {
    alongM += hypot(shapeX[i + 1] - shapeX[i], shapeY[i + 1] - shapeY[i]);
  }
  return {x, y, edge, shape, alongM};
}

/** The vertices that can be reached from the anchor along its edge, or from which it can be reached. */
export function gatesOf(
  costs: Costs,
  anchor: Anchor,
  direction: 'leaving' | 'arriving',
): Gate[] {
  const {arcTail, edgeLengthM} = costs.graph;
  const gates: Gate[] = [];
  for (const inward of [anchor.edge * 2, anchor.edge * 2 + 1]) {
    const metres =
      inward & 1 ? edgeLengthM[anchor.edge] - anchor.alongM : anchor.alongM;
    const arc = direction === 'arriving' ? inward : inward ^ 1;
    const cost =
      costs.along(arc, metres < SAME_NODE_M ? 0 : metres) +
      costs.atTail[inward];
    if (cost < Infinity) {
      gates.push({vertex: arcTail[inward], anchor, arc, cost});
    }
  }
  return gates;
}

/** The arc that leads from one anchor straight to the other, where they share an edge. */
export function arcBetween(costs: Costs, from: Anchor, to: Anchor) {
  const arc = from.edge * 2 + Number(to.alongM < from.alongM);
  const cost =
    from.edge === to.edge
      ? costs.along(arc, Math.abs(to.alongM - from.alongM))
      : Infinity;
  return {arc, cost};
}
