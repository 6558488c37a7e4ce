import FlatQueue from 'flatqueue';

import type {Gate} from './anchors';
import {Link, NO_WAY, type Shortcuts} from './shortcuts';

/** What is read together lies together, as a search mostly waits for memory. */
const enum Rank {
  firstLink,
  parent,
  /** The least cost down to an end. */
  down,
  /** The least by any way, or `UNKNOWN`. */
  least,
  size,
}
const UNKNOWN = -1;

/** With no branch, as which of two costs is less cannot be foretold. */
const lesser = (a: number, b: number) => b + ((a - b) & ((a - b) >> 31));

/**
 * What the rest of a trip costs from any vertex, by the profile's prices alone. Turns, limits and blocks only ever add to
 * that, so it is a lower bound for every request, and so tight that a search barely strays from its route.
 */
export class LowerBounds {
  private readonly rankOf: Int32Array;
  private readonly links: Int32Array;
  /** Here a rank goes by where its fields begin. */
  private readonly ranks: Int32Array;
  private readonly core: number;
  /** The ranks below the core that have a cost in this search. */
  private readonly touched: Int32Array;
  private touchedCount = 0;
  private readonly queue: FlatQueue;

  constructor({rankOf, core, parentOf, firstLink, links}: Shortcuts) {
    this.rankOf = rankOf;
    this.links = links;
    this.core = core * Rank.size;
    this.ranks = new Int32Array(firstLink.length * Rank.size);
    firstLink.forEach((link, rank) => {
      this.ranks[rank * Rank.size + Rank.firstLink] = link;
      this.ranks[rank * Rank.size + Rank.parent] =
        (parentOf[rank] ?? core) * Rank.size;
      this.forget(rank * Rank.size);
    });
    this.touched = new Int32Array(core * 2);
    // A rank is queued at most once by itself, and once for each link to it.
    const mostQueued = rankOf.length + links.length - firstLink[core];
    this.queue = new FlatQueue(mostQueued, Int32Array, Int32Array);
  }

  private forget(rank: number) {
    this.ranks[rank + Rank.down] = NO_WAY;
    this.ranks[rank + Rank.least] = UNKNOWN;
  }

  aimAt(ends: Gate[]) {
    const {ranks, core, queue} = this;
    while (this.touchedCount > 0) {
      this.forget(this.touched[--this.touchedCount]);
    }
    for (let rank = core; rank < ranks.length; rank += Rank.size) {
      this.forget(rank);
    }
    queue.clear();
    for (const {vertex, cost} of ends) {
      const rank = this.rankOf[vertex] * Rank.size;
      if (ranks[rank + Rank.down] === NO_WAY && cost < NO_WAY) {
        queue.push(rank, rank);
      }
      ranks[rank + Rank.down] = Math.min(ranks[rank + Rank.down], cost);
    }
    this.spreadUpwards();
    for (let rank = core; rank < ranks.length; rank += Rank.size) {
      if (ranks[rank + Rank.down] < NO_WAY) {
        queue.push(rank, ranks[rank + Rank.down]);
      }
    }
  }

  private spreadUpwards() {
    const {ranks, links, core, queue} = this;
    for (let last = -1; queue.length > 0;) {
      const rank = queue.pop()!;
      if (rank < core && rank !== last) {
        this.touched[this.touchedCount++] = last = rank;
        const cost = ranks[rank + Rank.down];
        const end = ranks[rank + Rank.size + Rank.firstLink];
        for (
          let link = ranks[rank + Rank.firstLink];
          link < end;
          link += Link.size
        ) {
          const down = links[link + Link.to] * Rank.size + Rank.down;
          ranks[down] = lesser(ranks[down], cost + links[link + Link.cost]);
        }
        queue.push(ranks[rank + Rank.parent], ranks[rank + Rank.parent]);
      }
    }
  }

  /** The core is searched outwards from the ends, no further than has been asked about. */
  private leastInCore(goal: number): number {
    const {ranks, links, queue} = this;
    while (ranks[goal + Rank.least] < 0 && queue.length > 0) {
      const rank = queue.pop()!;
      if (ranks[rank + Rank.least] < 0) {
        const least = (ranks[rank + Rank.least] = ranks[rank + Rank.down]);
        const end = ranks[rank + Rank.size + Rank.firstLink];
        for (
          let link = ranks[rank + Rank.firstLink];
          link < end;
          link += Link.size
        ) {
          const to = links[link + Link.to] * Rank.size;
          const cost = least + links[link + Link.cost];
          if (cost < ranks[to + Rank.down]) {
            queue.push(to, (ranks[to + Rank.down] = cost));
          }
        }
      }
    }
    return ranks[goal + Rank.down];
  }

  /** Each link leads to a parent, a parent's parent and so on, so these are worked out from the highest down. */
  private workOut(lowest: number): number {
    const {ranks, links, core, touched, touchedCount} = this;
    let count = touchedCount;
    for (
      let rank = lowest;
      rank < core && ranks[rank + Rank.least] < 0;
      rank = ranks[rank + Rank.parent]
    ) {
      touched[count++] = rank;
    }
    this.touchedCount = count;
    while (count > touchedCount) {
      const rank = touched[--count];
      let least = ranks[rank + Rank.down];
      const end = ranks[rank + Rank.size + Rank.firstLink];
      for (
        let link = ranks[rank + Rank.firstLink];
        link < end;
        link += Link.size
      ) {
        const to = links[link + Link.to] * Rank.size;
        const known = ranks[to + Rank.least];
        const rest = known < 0 ? this.leastInCore(to) : known;
        least = lesser(least, links[link + Link.cost] + rest);
      }
      ranks[rank + Rank.least] = least;
    }
    return ranks[lowest + Rank.least];
  }

  from(vertex: number): number {
    const rank = this.rankOf[vertex] * Rank.size;
    return rank < this.core ? this.workOut(rank) : this.leastInCore(rank);
  }
}
