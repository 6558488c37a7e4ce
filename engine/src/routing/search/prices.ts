import type {Graph, Way} from '../../pack/network';
import type {Rules} from '../rules/types';

/** One profile's rule table, applied to a graph. Costs are in metres of easy walking. */
export interface Prices {
  /** For each way description. */
  perMetre: Float32Array;
  /** For each arc, its share of the cost of the spot that it leaves. */
  atTail: Float32Array;
  /** For each arc, the whole of it with both its ends. */
  ofArc: Float32Array;
}

/** Of part of an arc, with its share of the turns and without its ends. */
export function costAlong(
  {ways, edgeWay, edgeTurns, edgeLengthM}: Graph,
  {turnM}: Rules,
  {perMetre}: Prices,
  arc: number,
  metres: number,
): number {
  const edge = arc >> 1;
  const way = edgeWay[edge];
  const isAgainst = ways[way].oneWay === (arc & 1 ? 1 : -1);
  if (perMetre[way] === Infinity || (isAgainst && metres > 0)) {
    return Infinity;
  }
  const turns = metres > 0 ? (edgeTurns[edge] * metres) / edgeLengthM[edge] : 0;
  return metres * perMetre[way] + turns * turnM;
}

function costAtTail(graph: Graph, rules: Rules, arc: number): number {
  const {points, vertexPoint, arcTail} = graph;
  const point = points[vertexPoint[arcTail[arc]]];
  const way = graph.ways[graph.edgeWay[arc >> 1]];
  let metres = 0;
  // Most junctions are plain, and no rule has anything to say of them.
  if (point !== points[0] || way.kind === 'lift') {
    const farPoint = points[vertexPoint[arcTail[arc ^ 1]]];
    for (const rule of rules.points) {
      metres += rule[2](point, way, farPoint) ? rule[1] / 2 : 0;
    }
  }
  return metres;
}

const costPerMetre = (rules: Rules, way: Way) =>
  rules.ways.reduce(
    (sum, [, extra, when]) => (when(way) ? sum + extra : sum),
    1,
  );

function priceEdge(graph: Graph, rules: Rules, prices: Prices, edge: number) {
  const {atTail, ofArc} = prices;
  const forwards = edge * 2;
  atTail[forwards] = costAtTail(graph, rules, forwards);
  atTail[forwards + 1] = costAtTail(graph, rules, forwards + 1);
  for (let arc = forwards; arc <= forwards + 1; arc++) {
    ofArc[arc] =
      atTail[arc] +
      costAlong(graph, rules, prices, arc, graph.edgeLengthM[edge]) +
      atTail[arc ^ 1];
  }
}

export function priceGraph(graph: Graph, rules: Rules): Prices {
  const prices = {
    perMetre: Float32Array.from(graph.ways, way => costPerMetre(rules, way)),
    atTail: new Float32Array(graph.arcTail.length),
    ofArc: new Float32Array(graph.arcTail.length),
  };
  graph.edgeWay.forEach((_, edge) => priceEdge(graph, rules, prices, edge));
  return prices;
}

/** The prices of a corrected graph, from those of the graph as imported. Only what a record can change is judged again. */
export function repriced(graph: Graph, rules: Rules, imported: Prices): Prices {
  const prices = {
    perMetre: imported.perMetre.slice(),
    atTail: imported.atTail.slice(),
    ofArc: imported.ofArc.slice(),
  };
  for (const edge of graph.recordEdges) {
    const way = graph.edgeWay[edge];
    prices.perMetre[way] = costPerMetre(rules, graph.ways[way]);
    priceEdge(graph, rules, prices, edge);
  }
  return prices;
}
