import type {Costs} from './Costs';
import {groupVertices, measureGroups} from './groups';

/** Connected public way of this length is a network in its own right. */
const MAINLAND_M = 1000;

/**
 * Where one profile can get to, so that a refusal needs no search. A region is either a mainland of public ways
 * or a pocket off it, such as grounds behind a private gate. A route may start or end in a pocket, and never passes through one.
 */
export class Regions {
  /** For each vertex. */
  readonly regionOf: Int32Array;
  /** For each region. */
  readonly isMainland: Uint8Array;
  private readonly exits = new Map<number, Set<number>>();
  private readonly entries = new Map<number, Set<number>>();

  constructor(costs: Costs) {
    const {graph} = costs;
    const {arcTail} = graph;
    const isOpen = (arc: number) => costs.ofArc[arc] < Infinity;
    const publicGroup = groupVertices(
      graph,
      edge =>
        isOpen(edge * 2) && isOpen(edge * 2 + 1) && !costs.isPrivate(edge),
    );
    const {metres, largest} = measureGroups(graph, publicGroup);
    const isOnMainland = (vertex: number) =>
      publicGroup[vertex] === largest ||
      metres[publicGroup[vertex]] >= MAINLAND_M;
    const pocket = groupVertices(
      graph,
      edge =>
        !isOnMainland(arcTail[edge * 2]) &&
        !isOnMainland(arcTail[edge * 2 + 1]) &&
        (isOpen(edge * 2) || isOpen(edge * 2 + 1)),
    );
    // A group's number is one of its vertices, so the two kinds cannot clash.
    this.isMainland = Uint8Array.from(pocket, (_, v) =>
      Number(isOnMainland(v)),
    );
    this.regionOf = pocket.map((own, v) =>
      this.isMainland[v] ? publicGroup[v] : own,
    );

    const link = (links: Map<number, Set<number>>, own: number, to: number) =>
      links.set(own, (links.get(own) ?? new Set<number>()).add(to));
    arcTail.forEach((tail, arc) => {
      const from = this.regionOf[tail];
      const to = this.regionOf[arcTail[arc ^ 1]];
      if (this.isMainland[from] !== this.isMainland[to] && isOpen(arc)) {
        if (this.isMainland[to]) {
          link(this.exits, from, to);
        } else {
          link(this.entries, to, from);
        }
      }
    });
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
