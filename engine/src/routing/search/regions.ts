import {isFlight} from '../../pack/facts';
import {nodeOf, wayOf, type Graph} from '../../pack/network';
import {joinedBy, type IndexedNetwork} from './IndexedNetwork';
import {Concern, type Prices} from './prices';
import {
  addTo,
  countInSteps,
  fillInSteps,
  type Steps,
} from '../../collections/steps';

/** Connected public way of this length is a network in its own right. */
const NETWORK_M = 1000;
export const NO_POCKET = -1;

/** How the network hangs together for one profile, so that a refusal needs no search. Each array is by vertex. */
export interface Regions {
  /** A pocket lies off the public network, as grounds behind a private gate do. A route may start or end in one, and never passes through. */
  pocketOf: Int32Array;
  /** Within a cell, every request can get from anywhere to anywhere. A cell's number is one of its vertices. */
  cellOf: Int32Array;
  /** By cell, the arcs to other cells that are open one way or the other. */
  exits: Map<number, number[]>;
  /** Its cell is a network in its own right. */
  isInNetwork: Uint8Array;
  /** It is drawn apart from the city's network. */
  isInFragment: Uint8Array;
  /** Its piece of the map holds stairs or a barrier. */
  isInObstructedPiece: Uint8Array;
}

const marks = (setOf: Int32Array, holds: (set: number) => unknown) =>
  fillInSteps(new Uint8Array(setOf.length), vertex =>
    holds(setOf[vertex]) ? 1 : 0,
  );

/** Marks the vertices of the long sets, and of the longest. */
function* inLongSets(
  {edgeLengthM, arcTail}: Graph,
  setOf: Int32Array,
): Steps<Uint8Array> {
  const metres = new Float32Array(setOf.length);
  let longest = 0;
  yield* countInSteps(edgeLengthM.length, edge => {
    const own = setOf[arcTail[edge * 2]];
    if (own === setOf[arcTail[edge * 2 + 1]]) {
      metres[own] += edgeLengthM[edge];
      longest = metres[own] > metres[longest] ? own : longest;
    }
  });
  return yield* marks(
    setOf,
    set => metres[set] >= NETWORK_M || set === longest,
  );
}

/** Also closes, in `prices`, the private short cuts from one part of the public network to another. */
export function* findRegions(
  {graph, pieceOf}: IndexedNetwork,
  prices: Prices,
): Steps<Regions> {
  const {arcTail, edgeWay} = graph;
  const {ofArc, concerns} = prices;
  const isOpen = (edge: number) =>
    Math.min(ofArc[edge * 2], ofArc[edge * 2 + 1]) < Infinity;
  const isPrivate = (edge: number) =>
    wayOf(graph, edge).permission === 'private' ||
    nodeOf(graph, arcTail[edge * 2]).permission === 'private' ||
    nodeOf(graph, arcTail[edge * 2 + 1]).permission === 'private';
  const isPublic = yield* inLongSets(
    graph,
    yield* joinedBy(graph, edge => isOpen(edge) && !isPrivate(edge)),
  );
  const publicEnds = (edge: number) =>
    isPublic[arcTail[edge * 2]] + isPublic[arcTail[edge * 2 + 1]];

  const isPublicPiece = new Uint8Array(pieceOf.length);
  const isObstructedPiece = new Uint8Array(pieceOf.length);
  const isObstructedAt = (arc: number) =>
    ofArc[arc] === Infinity ||
    (nodeOf(graph, arcTail[arc]).barrier ?? 'door') !== 'door';
  yield* countInSteps(edgeWay.length, edge => {
    const piece = pieceOf[arcTail[edge * 2]];
    const ends = publicEnds(edge);
    isPublicPiece[piece] |= Number(ends > 0);
    isObstructedPiece[piece] ||= Number(
      isObstructedAt(edge * 2) ||
        isObstructedAt(edge * 2 + 1) ||
        isFlight(wayOf(graph, edge)),
    );
    if (ends === 1) {
      concerns[edge] |= Concern.pocket;
    } else if (ends === 2 && isPrivate(edge)) {
      ofArc.fill(Infinity, edge * 2, edge * 2 + 2);
    }
  });

  const pocketOf = yield* joinedBy(
    graph,
    edge => isOpen(edge) && publicEnds(edge) === 0,
  );
  const mayClose = Concern.limits | Concern.hours | Concern.pocket;
  const cellOf = yield* joinedBy(
    graph,
    edge =>
      ofArc[edge * 2] + ofArc[edge * 2 + 1] < Infinity &&
      !(concerns[edge] & mayClose),
  );
  const isInNetwork = yield* inLongSets(graph, cellOf);
  yield* countInSteps(isPublic.length, vertex => {
    pocketOf[vertex] = isPublic[vertex] ? NO_POCKET : pocketOf[vertex];
    isInNetwork[vertex] &= isPublic[vertex];
  });
  const exits = new Map<number, number[]>();
  yield* countInSteps(arcTail.length, arc => {
    const cell = cellOf[arcTail[arc]];
    if (cell !== cellOf[arcTail[arc ^ 1]] && isOpen(arc >> 1)) {
      addTo(exits, cell, arc);
    }
  });
  return {
    pocketOf,
    cellOf,
    exits,
    // In a very small map the longest cell may be private, or every way may have a width.
    isInNetwork: isInNetwork.includes(1) ? isInNetwork : isPublic,
    isInFragment: yield* marks(pieceOf, piece => !isPublicPiece[piece]),
    isInObstructedPiece: yield* marks(
      pieceOf,
      piece => isObstructedPiece[piece],
    ),
  };
}
