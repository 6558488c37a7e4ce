import {countInSteps, fillInSteps, type Steps} from '../../collections/steps';
import type {Hierarchy} from './hierarchy';
import type {Prices} from './prices';

/** Far more than any route costs, and small enough that two can be added. */
export const NO_WAY = 1 << 29;
const LINKS_PER_STEP = 2000;

export const enum Link {
  to,
  /** In whichever direction is cheaper. */
  cost,
  size,
}

/** A hierarchy with one profile's costs, and only the links that a cheapest way can use. */
export interface Shortcuts extends Omit<Hierarchy, 'linkTo'> {
  links: Int32Array;
  /** For each rank below the core. One with no neighbours has `core`. */
  parentOf: Int32Array;
}

const linkBetween = (
  {firstLink, linkTo}: Hierarchy,
  from: number,
  to: number,
) => linkTo.indexOf(to, firstLink[from]);

/** Visits each two links of a rank whose far ends are linked too. */
function forEachTriangle(
  {firstLink, linkTo}: Hierarchy,
  rank: number,
  visit: (one: number, other: number, third: number) => void,
) {
  const end = firstLink[rank + 1];
  for (let one = firstLink[rank]; one < end; one++) {
    const last = firstLink[linkTo[one] + 1];
    for (
      let other = one + 1, third = firstLink[linkTo[one]];
      other < end && third < last;
    ) {
      const order = linkTo[other] - linkTo[third];
      if (order === 0) {
        visit(one, other, third);
      }
      other += order <= 0 ? 1 : 0;
      third += order >= 0 ? 1 : 0;
    }
  }
}

function* forEachRank(
  {firstLink}: Hierarchy,
  from: number,
  to: number,
  visit: (rank: number) => void,
): Steps<void> {
  for (
    let rank = from, pausedAt = firstLink[from];
    rank !== to;
    rank += to > from ? 1 : -1
  ) {
    if (Math.abs(firstLink[rank] - pausedAt) > LINKS_PER_STEP) {
      pausedAt = firstLink[rank];
      yield;
    }
    visit(rank);
  }
}

/** Each link's least cost by way of lower ranks. */
function* priceUpwards(
  hierarchy: Hierarchy,
  {graph: {arcTail}, ofArc}: Prices,
): Steps<Int32Array> {
  const {rankOf, core, firstLink, linkTo} = hierarchy;
  const costs = new Int32Array(linkTo.length).fill(NO_WAY);
  yield* countInSteps(arcTail.length, arc => {
    const from = rankOf[arcTail[arc]];
    const to = rankOf[arcTail[arc ^ 1]];
    if (from < to) {
      const link = linkBetween(hierarchy, from, to);
      costs[link] = Math.min(costs[link], ofArc[arc], ofArc[arc ^ 1]);
    }
  });
  const passThrough = (one: number, other: number, third: number) => {
    costs[third] = Math.min(costs[third], costs[one] + costs[other]);
  };
  yield* forEachRank(hierarchy, 0, core, rank =>
    forEachTriangle(hierarchy, rank, passThrough),
  );
  for (let rank = core; rank < rankOf.length; rank++) {
    for (
      let link = firstLink[rank];
      link < firstLink[rank + 1] && linkTo[link] < rank;
      link++
    ) {
      costs[link] = costs[linkBetween(hierarchy, linkTo[link], rank)];
    }
  }
  return costs;
}

export function* findShortcuts(
  hierarchy: Hierarchy,
  prices: Prices,
): Steps<Shortcuts> {
  const {rankOf, core, firstLink, linkTo} = hierarchy;
  const costs = yield* priceUpwards(hierarchy, prices);
  const cheapest = costs.slice();
  const goRound = (one: number, other: number, third: number) => {
    cheapest[one] = Math.min(cheapest[one], cheapest[other] + cheapest[third]);
    cheapest[other] = Math.min(
      cheapest[other],
      cheapest[one] + cheapest[third],
    );
  };
  yield* forEachRank(hierarchy, rankOf.length - 1, -1, rank =>
    forEachTriangle(hierarchy, rank, goRound),
  );

  const firstKept = new Int32Array(firstLink.length);
  const links = new Int32Array(linkTo.length * Link.size);
  let end = 0;
  yield* forEachRank(hierarchy, 0, rankOf.length, rank => {
    for (let link = firstLink[rank]; link < firstLink[rank + 1]; link++) {
      if (costs[link] === cheapest[link] && costs[link] < NO_WAY) {
        links[end + Link.to] = linkTo[link];
        links[end + Link.cost] = costs[link];
        end += Link.size;
      }
    }
    firstKept[rank + 1] = end;
  });
  return {
    rankOf,
    core,
    parentOf: yield* fillInSteps(new Int32Array(core), rank =>
      firstLink[rank] < firstLink[rank + 1] ? linkTo[firstLink[rank]] : core,
    ),
    firstLink: firstKept,
    links: links.slice(0, end),
  };
}
