import type {Graph} from '../../pack/network';
import type {Costs} from './Costs';
import {groupVertices, measureGroups} from './groups';

/** Connected public way of this length is a network in its own right. */
const MAINLAND_M = 1000;

/** Marks the edges that anyone may walk both ways. */
function publicEdges({graph: {edgeIsPrivate}, ofArc}: Costs): Uint8Array {
  const isPublic = new Uint8Array(edgeIsPrivate.length);
  for (let edge = 0; edge < isPublic.length; edge++) {
    if (
      !edgeIsPrivate[edge] &&
      ofArc[edge * 2] + ofArc[edge * 2 + 1] < Infinity
    ) {
      isPublic[edge] = 1;
    }
  }
  return isPublic;
}

function markMainlands(graph: Graph, group: Int32Array): Uint8Array {
  const {metres, largest} = measureGroups(graph, group);
  const isMainland = new Uint8Array(group.length);
  for (let v = 0; v < group.length; v++) {
    if (metres[group[v]] >= MAINLAND_M || group[v] === largest) {
      isMainland[v] = 1;
    }
  }
  return isMainland;
}

/** Marks the open edges within pockets too. Gives the open arcs between a pocket and a mainland. */
function joinPockets(
  {graph: {arcTail}, ofArc}: Costs,
  isMainland: Uint8Array,
  joins: Uint8Array,
): number[] {
  const shores: number[] = [];
  for (let arc = 0; arc < arcTail.length; arc++) {
    if (!joins[arc >> 1] && ofArc[arc] < Infinity) {
      if (isMainland[arcTail[arc]] !== isMainland[arcTail[arc ^ 1]]) {
        shores.push(arc);
      } else if (!isMainland[arcTail[arc]]) {
        joins[arc >> 1] = 1;
      }
    }
  }
  return shores;
}

/**
 * Where one profile can get to, so that a refusal needs no search. A region is either a mainland of public ways
 * or a pocket off it, such as grounds behind a private gate. A route may start or end in a pocket, and never passes through one.
 */
export class Regions {
  /** For each vertex. */
  readonly regionOf: Int32Array;
  /** For each vertex, and so for each region: a region's number is one of its vertices. */
  readonly isMainland: Uint8Array;
  private readonly exits = new Map<number, Set<number>>();
  private readonly entries = new Map<number, Set<number>>();

  constructor(costs: Costs) {
    const {graph} = costs;
    const joins = publicEdges(costs);
    this.isMainland = markMainlands(graph, groupVertices(graph, joins));
    const shores = joinPockets(costs, this.isMainland, joins);
    this.regionOf = groupVertices(graph, joins);

    const link = (links: Map<number, Set<number>>, own: number, to: number) =>
      links.set(own, (links.get(own) ?? new Set<number>()).add(to));
    for (const arc of shores) {
      const from = this.regionOf[graph.arcTail[arc]];
      const to = this.regionOf[graph.arcTail[arc ^ 1]];
      if (this.isMainland[to]) {
        link(this.exits, from, to);
      } else {
        link(this.entries, to, from);
      }
    }
  }

  private mainlands(links: Map<number, Set<number>>, vertex: number) {
    const region = this.regionOf[vertex];
    return this.isMainland[region] ? [region] : [...(links.get(region) ?? [])];
  }

  isStranded(vertex: number): boolean {
    const region = this.regionOf[vertex];
    return !this.isMainland[region] && !this.exits.has(region);
  }

  connects(from: number, to: number): boolean {
    if (this.regionOf[from] === this.regionOf[to]) {
      return true;
    }
    const entries = this.mainlands(this.entries, to);
    return this.mainlands(this.exits, from).some(own => entries.includes(own));
  }
}
