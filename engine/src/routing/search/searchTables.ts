// A search mostly waits for memory, so what it reads of one thing lies together, and is small.
import {countInSteps, type Steps} from '../../collections/steps';
import {findDeadEnds} from './deadEnds';
import type {IndexedNetwork} from './IndexedNetwork';
import {Concern, type Prices} from './prices';
import {NO_WAY} from './shortcuts';

export const enum Vertex {
  firstSlot,
  /** The last search that had an end here or further into this dead end, or a block on one of its edges. */
  markedIn,
  /** The last search that came here, and its latest arrival. */
  seenIn,
  arrival,
  /** A whole turn more than its cheapest arrival. */
  tooDear,
  size,
}

/** An arc, in the order of `IndexedNetwork.arcs`. A slot goes by where its fields begin. */
export const enum Slot {
  head,
  cost,
  /** Its concerns and its two headings. */
  bits,
  size,
}

export const concernsIn = (bits: number) => bits & 0xff;
/** On which the arc leaves its tail. */
export const headingIn = (bits: number) => (bits << 12) >> 20;
/** On which the way back leaves its head. */
export const backIn = (bits: number) => bits >> 20;

export type SearchTables = Record<'vertices' | 'slots' | 'wayOut', Int32Array>;

export function* layOut(
  network: IndexedNetwork,
  prices: Prices,
): Steps<SearchTables> {
  const {firstArc, arcs} = network;
  const {arcTail, arcHeading} = network.graph;
  const {ofArc, concerns} = prices;
  const wayOut = yield* findDeadEnds(network, prices);
  const vertices = new Int32Array(firstArc.length * Vertex.size);
  yield* countInSteps(firstArc.length, vertex => {
    vertices[vertex * Vertex.size + Vertex.firstSlot] =
      firstArc[vertex] * Slot.size;
  });
  const slots = new Int32Array(arcs.length * Slot.size);
  yield* countInSteps(arcs.length, i => {
    const arc = arcs[i];
    slots[i * Slot.size + Slot.head] = arcTail[arc ^ 1];
    slots[i * Slot.size + Slot.cost] = Math.min(ofArc[arc], NO_WAY);
    slots[i * Slot.size + Slot.bits] =
      (arcHeading[arc ^ 1] << 20) |
      ((arcHeading[arc] & 0xfff) << 8) |
      concerns[arc >> 1] |
      (wayOut[arcTail[arc ^ 1]] === arcTail[arc] ? Concern.deadEnd : 0);
  });
  return {vertices, slots, wayOut};
}
