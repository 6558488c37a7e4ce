import FlatQueue from 'flatqueue';

import type {Gate} from './anchors';
import {NO_WAY, type Shortcuts} from './shortcuts';

/**
 * What the rest of a trip costs from any vertex, by the profile's prices alone. Turns, limits and blocks only ever add to
 * that, so it is a lower bound for every request, and so tight that a search barely strays from its route.
 */
export class LowerBounds {
  private search = 0;
  /** By rank: the least cost down to an end, where one has been found in this search. */
  private readonly down: Int32Array;
  private readonly downIn: Uint32Array;
  private readonly least: Int32Array;
  private readonly leastIn: Uint32Array;
  private readonly below: FlatQueue;
  private readonly inCore: FlatQueue;

  constructor(private readonly hierarchy: Shortcuts) {
    const {
      rankOf: {length},
      core,
    } = hierarchy;
    this.below = new FlatQueue(length + 1);
    // A rank is queued at most once for each link to it, and for each end.
    this.inCore = new FlatQueue(
      hierarchy.linkTo.filter(rank => rank >= core).length + length,
    );
    this.down = new Int32Array(length);
    this.downIn = new Uint32Array(length);
    this.least = new Int32Array(length);
    this.leastIn = new Uint32Array(length);
  }

  private lower(rank: number, cost: number) {
    const isNew = this.downIn[rank] !== this.search;
    if (cost < (isNew ? NO_WAY : this.down[rank])) {
      this.downIn[rank] = this.search;
      this.down[rank] = cost;
      if (rank >= this.hierarchy.core) {
        this.inCore.push(rank, cost);
      } else if (isNew) {
        this.below.push(rank, rank);
      }
    }
  }

  private spreadFrom(rank: number) {
    const {firstLink, linkTo, costs} = this.hierarchy;
    const {down, downIn, search} = this;
    const cost = down[rank];
    for (
      let link = firstLink[rank], end = firstLink[rank + 1];
      link < end;
      link++
    ) {
      const to = linkTo[link];
      if (downIn[to] !== search || cost + costs[link] < down[to]) {
        this.lower(to, cost + costs[link]);
      }
    }
  }

  aimAt(ends: Gate[]) {
    this.search++;
    this.inCore.clear();
    ends.forEach(({vertex, cost}) =>
      this.lower(this.hierarchy.rankOf[vertex], cost),
    );
    while (this.below.length > 0) {
      this.spreadFrom(this.below.pop()!);
    }
  }

  /** The core is searched outwards from the ends, no further than has been asked about. */
  private leastInCore(goal: number): number {
    const {inCore, leastIn, search} = this;
    while (leastIn[goal] !== search && inCore.length > 0) {
      const rank = inCore.pop()!;
      if (leastIn[rank] !== search) {
        leastIn[rank] = search;
        this.least[rank] = this.down[rank];
        this.spreadFrom(rank);
      }
    }
    return leastIn[goal] === search ? this.least[goal] : NO_WAY;
  }

  private workOut(rank: number): number {
    const {firstLink, linkTo, costs, core} = this.hierarchy;
    if (rank >= core) {
      return this.leastInCore(rank);
    }
    const {least, leastIn, search} = this;
    let best = this.downIn[rank] === search ? this.down[rank] : NO_WAY;
    for (
      let link = firstLink[rank], end = firstLink[rank + 1];
      link < end;
      link++
    ) {
      const cost = costs[link];
      if (cost < best) {
        const to = linkTo[link];
        best = Math.min(
          best,
          cost + (leastIn[to] === search ? least[to] : this.workOut(to)),
        );
      }
    }
    leastIn[rank] = search;
    least[rank] = best;
    return best;
  }

  from(vertex: number): number {
    const rank = this.hierarchy.rankOf[vertex];
    return this.leastIn[rank] === this.search
      ? this.least[rank]
      : this.workOut(rank);
  }
}
