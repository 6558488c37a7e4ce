// Most of a city is one cell, so these floods look at a few vertices near each end and no more.
import {gatesOf, walkWithinEdge, type End, type Gate} from './anchors';
import {arcsFrom, type IndexedNetwork} from './IndexedNetwork';
import {NO_POCKET, type Regions} from './regions';
import type {Tariff} from './Tariff';

/** Blocks that shut a door in do so close to it. */
const MOST_VERTICES_SHUT_IN = 300;

/** Where one request can get to, with no search. It knows nothing of blocks, so it may say yes wrongly, and never no. */
export class Reach {
  private readonly stranded = new Set<number>();

  constructor(
    private readonly network: IndexedNetwork,
    private readonly regions: Regions,
    readonly tariff: Tariff,
  ) {}

  /** Adds to `seen`, by open arcs or against them, until a vertex is the goal. It enters no pocket. */
  private flood(
    seen: Set<number>,
    against: 0 | 1,
    isGoal: (vertex: number) => boolean,
    isBlocked?: (edge: number) => boolean,
  ): boolean {
    const {network, tariff} = this;
    const {pocketOf} = this.regions;
    if ([...seen].some(isGoal)) {
      return true;
    }
    for (const vertex of seen) {
      for (const arc of arcsFrom(network, vertex)) {
        const next = network.graph.arcTail[arc ^ 1];
        if (
          !seen.has(next) &&
          tariff.isOpen(arc ^ against) &&
          !isBlocked?.(arc >> 1)
        ) {
          const isGoalNext = isGoal(next);
          if (
            isGoalNext ||
            pocketOf[next] === NO_POCKET ||
            pocketOf[next] === pocketOf[vertex]
          ) {
            seen.add(next);
          }
          if (isGoalNext) {
            return true;
          }
        }
      }
    }
    return false;
  }

  private readonly isInNetwork = (vertex: number) =>
    this.regions.isInNetwork[vertex] === 1;

  /** Whether anything usable leads from these ends to the city's network. */
  leadsOut(ends: End[]): boolean {
    return gatesOf(this.tariff, ends, 'leaving').some(({vertex}) => {
      if (this.isInNetwork(vertex) || this.stranded.has(vertex)) {
        return this.isInNetwork(vertex);
      }
      const seen = new Set([vertex]);
      const isOut = this.flood(seen, 0, this.isInNetwork);
      if (!isOut) {
        seen.forEach(each => this.stranded.add(each));
      }
      return isOut;
    });
  }

  /** Tests of what can be reached from the starts. */
  from(starts: End[]) {
    const {tariff} = this;
    const {cellOf, pocketOf} = this.regions;
    const reachedCells = new Set<number>();
    for (const {vertex} of gatesOf(tariff, starts, 'leaving')) {
      const seen = new Set([vertex]);
      this.flood(seen, 0, this.isInNetwork);
      seen.forEach(each => reachedCells.add(cellOf[each]));
    }
    const isReached = (vertex: number) => reachedCells.has(cellOf[vertex]);
    const unreached = new Set<number>();

    const vertex = (goal: number): boolean => {
      if (isReached(goal) || unreached.has(goal)) {
        return isReached(goal);
      }
      const seen = new Set([goal]);
      const isFound = this.flood(seen, 1, isReached);
      if (!isFound) {
        seen.forEach(each => unreached.add(each));
      } else if (pocketOf[goal] === NO_POCKET) {
        reachedCells.add(cellOf[goal]);
      }
      return isFound;
    };
    const end = (goal: End) =>
      gatesOf(tariff, [goal], 'arriving').some(gate => vertex(gate.vertex)) ||
      walkWithinEdge(tariff, starts, [goal]) !== null;
    return {vertex, end};
  }

  /** Whether blocks cut the ends off from the starts, where that is quick to see. A search would first flood the city. */
  isShutIn(starts: Gate[], ends: Gate[]): boolean {
    const {blocks} = this.tariff.demands;
    const {pocketOf} = this.regions;
    const seen = new Set(ends.map(({vertex}) => vertex));
    const isGoal = (vertex: number) =>
      seen.size > MOST_VERTICES_SHUT_IN ||
      starts.some(
        start =>
          start.vertex === vertex ||
          (pocketOf[vertex] !== NO_POCKET &&
            pocketOf[vertex] === pocketOf[start.vertex]),
      );
    return (
      blocks.size > 0 && !this.flood(seen, 1, isGoal, edge => blocks.has(edge))
    );
  }
}

export type Reached = ReturnType<Reach['from']>;
