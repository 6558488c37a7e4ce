// The shape of a customisable contraction hierarchy. It depends on no rule, so both profiles share it.

import type {Graph} from '../../pack/network';
import {
  countInSteps,
  forEachInSteps,
  type Steps,
} from '../../collections/steps';

/** The work of removing a vertex grows with the square of its neighbours. What has more than this stays, as the core. */
const MOST_NEIGHBOURS = 64;
const LINKS_PER_STEP = 10_000;

/**
 * Vertices are removed one by one, and the neighbours of each are linked to one another. A vertex's rank is its turn.
 * Its links lead to the neighbours that it then had, all of higher rank; in the core, to every neighbour.
 */
export interface Hierarchy {
  rankOf: Int32Array;
  /** The lowest rank in the core. */
  core: number;
  /** The links of rank r lead to `linkTo[firstLink[r]]` up to `linkTo[firstLink[r + 1]]`, in ascending order. */
  firstLink: Int32Array;
  linkTo: Int32Array;
}

function* neighboursOf({vertexNode, arcTail}: Graph): Steps<number[][]> {
  const neighbours: number[][] = [];
  yield* countInSteps(vertexNode.length, () => neighbours.push([]));
  yield* countInSteps(arcTail.length, arc => {
    const tail = arcTail[arc];
    const head = arcTail[arc ^ 1];
    if (head !== tail && !neighbours[tail].includes(head)) {
      neighbours[tail].push(head);
    }
  });
  return neighbours;
}

/** Removes the vertex with the fewest neighbours, again and again. Gives them in order. */
function* removeInTurn(neighbours: number[][]): Steps<number[]> {
  const order: number[] = [];
  const isRemoved = new Uint8Array(neighbours.length);
  const knownIn = new Float64Array(neighbours.length);
  // By how many neighbours each had when it was filed.
  const waiting = Array.from({length: MOST_NEIGHBOURS + 1}, (): number[] => []);
  yield* forEachInSteps(neighbours, ({length}, vertex) =>
    waiting[length]?.push(vertex),
  );
  let turn = 0;
  let links = 0;
  for (let count = 0; count <= MOST_NEIGHBOURS;) {
    const vertex = waiting[count].pop();
    if (vertex === undefined) {
      count++;
      continue;
    }
    const own = neighbours[vertex];
    if (isRemoved[vertex] || own.length !== count) {
      continue;
    }
    isRemoved[vertex] = 1;
    order.push(vertex);
    for (const neighbour of own) {
      const theirs = neighbours[neighbour];
      theirs[theirs.indexOf(vertex)] = theirs[theirs.length - 1];
      theirs.pop();
      knownIn[neighbour] = ++turn;
      for (let i = 0; i < theirs.length; i++) {
        knownIn[theirs[i]] = turn;
      }
      for (let i = 0; i < own.length; i++) {
        if (knownIn[own[i]] !== turn) {
          theirs.push(own[i]);
        }
      }
      waiting[theirs.length]?.push(neighbour);
      count = Math.min(count, theirs.length);
      links += theirs.length;
    }
    if (links > LINKS_PER_STEP) {
      links = 0;
      yield;
    }
  }
  return order;
}

/**
 * A vertex's parent is the first of its neighbours to be removed after it. Any order that has each before its parent gives
 * the same links. This one keeps each family together, so that a search reads nearby memory.
 */
function* byFamily(order: number[], neighbours: number[][]): Steps<number[]> {
  const turnOf = new Int32Array(neighbours.length).fill(order.length);
  yield* forEachInSteps(order, (vertex, turn) => (turnOf[vertex] = turn));
  const parentOf = new Int32Array(order.length).fill(order.length);
  const sizeOf = new Int32Array(order.length + 1).fill(1);
  yield* forEachInSteps(order, (vertex, turn) => {
    for (const neighbour of neighbours[vertex]) {
      parentOf[turn] = Math.min(parentOf[turn], turnOf[neighbour]);
    }
    sizeOf[parentOf[turn]] += sizeOf[turn];
  });
  // Each family takes the last free places before its parent.
  const freeUntil = new Int32Array(order.length + 1).fill(order.length);
  const grouped = order.slice();
  for (let turn = order.length - 1; turn >= 0; turn--) {
    freeUntil[turn] = freeUntil[parentOf[turn]] - 1;
    freeUntil[parentOf[turn]] -= sizeOf[turn];
    grouped[freeUntil[turn]] = order[turn];
  }
  return grouped;
}

export function* buildHierarchy(graph: Graph): Steps<Hierarchy> {
  const neighbours = yield* neighboursOf(graph);
  yield;
  const order = yield* byFamily(yield* removeInTurn(neighbours), neighbours);
  const core = order.length;
  const rankOf = new Int32Array(neighbours.length).fill(core);
  yield* forEachInSteps(order, (vertex, rank) => (rankOf[vertex] = rank));
  yield* countInSteps(rankOf.length, vertex => {
    const rank = rankOf[vertex];
    rankOf[vertex] = rank < core ? rank : order.push(vertex) - 1;
  });
  const firstLink = new Int32Array(order.length + 1);
  yield* forEachInSteps(
    order,
    (vertex, rank) =>
      (firstLink[rank + 1] = firstLink[rank] + neighbours[vertex].length),
  );
  const linkTo = new Int32Array(firstLink[order.length]);
  yield* forEachInSteps(order, (vertex, rank) => {
    const own = neighbours[vertex];
    const links = linkTo.subarray(firstLink[rank], firstLink[rank + 1]);
    for (let i = 0; i < own.length; i++) {
      links[i] = rankOf[own[i]];
    }
    links.sort();
  });
  return {rankOf, core, firstLink, linkTo};
}
