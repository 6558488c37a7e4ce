import {gatesOf, walkWithinEdge, type End} from './anchors';
import type {IndexedNetwork} from './IndexedNetwork';
import {NO_POCKET, type Regions} from './regions';
import type {Tariff} from './Tariff';

/**
 * Where one request can get to, with no search: most of a city is one cell, so it floods from cell to cell and sees few.
 * It knows nothing of blocks, so with them it may say yes wrongly, and never no.
 */
export class Reach {
  private readonly stranded = new Set<number>();

  constructor(
    private readonly network: IndexedNetwork,
    private readonly regions: Regions,
    readonly tariff: Tariff,
  ) {}

  /** Adds cells to `seen`, by open arcs or against them, until one is the goal. It enters no pocket but that. */
  private flood(
    seen: Set<number>,
    against: 0 | 1,
    isGoal: (cell: number) => boolean,
  ): boolean {
    const {arcTail} = this.network.graph;
    const {pocketOf, cellOf, exits} = this.regions;
    for (const cell of seen) {
      if (isGoal(cell)) {
        return true;
      }
      for (const arc of exits.get(cell) ?? []) {
        const next = cellOf[arcTail[arc ^ 1]];
        const mayEnter =
          pocketOf[next] === NO_POCKET ||
          pocketOf[next] === pocketOf[cell] ||
          isGoal(next);
        if (mayEnter && !seen.has(next) && this.tariff.isOpen(arc ^ against)) {
          seen.add(next);
          if (isGoal(next)) {
            return true;
          }
        }
      }
    }
    return false;
  }

  private readonly isInNetwork = (cell: number) =>
    this.regions.isInNetwork[cell] === 1;

  /** Whether anything usable leads from these ends to the city's network. */
  leadsOut(ends: End[]): boolean {
    return gatesOf(this.tariff, ends, 'leaving').some(({vertex}) => {
      const cell = this.regions.cellOf[vertex];
      if (this.isInNetwork(cell) || this.stranded.has(cell)) {
        return this.isInNetwork(cell);
      }
      const seen = new Set([cell]);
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
    const reached = new Set<number>();
    let goesFurther = false;
    for (const {vertex} of gatesOf(tariff, starts, 'leaving')) {
      const seen = new Set([cellOf[vertex]]);
      goesFurther = this.flood(seen, 0, this.isInNetwork) || goesFurther;
      seen.forEach(cell => reached.add(cell));
    }
    const isReached = (cell: number) => reached.has(cell);
    const unreached = new Set<number>();

    const vertex = (goal: number): boolean => {
      const cell = cellOf[goal];
      const isPublic = pocketOf[cell] === NO_POCKET;
      if (
        isReached(cell) ||
        unreached.has(cell) ||
        (isPublic && !goesFurther)
      ) {
        return isReached(cell);
      }
      const seen = new Set([cell]);
      const isFound = this.flood(seen, 1, isReached);
      if (!isFound) {
        seen.forEach(each => unreached.add(each));
      } else if (isPublic) {
        reached.add(cell);
      }
      return isFound;
    };
    const end = (goal: End) =>
      gatesOf(tariff, [goal], 'arriving').some(gate => vertex(gate.vertex)) ||
      walkWithinEdge(tariff, starts, [goal]) !== null;
    return {vertex, end};
  }
}

export type Reached = ReturnType<Reach['from']>;
