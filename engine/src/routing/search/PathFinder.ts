import FlatQueue from 'flatqueue';

import {TURN_FROM_DEG} from '../rules/types';
import type {Gate, Walk} from './anchors';
import type {IndexedNetwork} from './IndexedNetwork';
import type {LowerBounds} from './LowerBounds';
import {Concern, toCost, type Prices} from './prices';
import {NO_POCKET, type Regions} from './regions';
import {NO_WAY} from './shortcuts';
import type {Tariff} from './Tariff';

const MOST_START_GATES = 16;

/** Whether someone who arrived with `back` as the heading behind her turns, to leave on `heading`. */
const isTurn = (back: number, heading: number) =>
  back >= 0 &&
  heading >= 0 &&
  Math.abs(Math.abs(heading - back) - 180) > TURN_FROM_DEG;

/** The open arcs, side by side in the order of the vertices that they leave. Spare slots follow for a search's start. */
function openSlots(
  {graph, firstArc, arcs}: IndexedNetwork,
  {ofArc, concerns}: Prices,
) {
  const {arcTail, arcHeading} = graph;
  const size = arcs.length + MOST_START_GATES;
  const slots = {
    first: new Uint32Array(firstArc.length),
    arc: new Uint32Array(size),
    head: new Uint32Array(size),
    cost: new Int32Array(size),
    concerns: new Uint8Array(size),
    heading: new Int16Array(size),
    back: new Int16Array(size).fill(-1),
  };
  for (let vertex = 0, slot = 0; vertex < firstArc.length - 1; vertex++) {
    for (let i = firstArc[vertex]; i < firstArc[vertex + 1]; i++) {
      const arc = arcs[i];
      if (ofArc[arc] < Infinity) {
        slots.arc[slot] = arc;
        slots.head[slot] = arcTail[arc ^ 1];
        slots.cost[slot] = ofArc[arc];
        slots.concerns[slot] = concerns[arc >> 1];
        slots.heading[slot] = arcHeading[arc];
        slots.back[slot++] = arcHeading[arc ^ 1];
      }
    }
    slots.first[vertex + 1] = slot;
  }
  return slots;
}

/**
 * An exact A*. A turn's cost depends on the way in, so it is arcs that are reached; but an arc that comes to
 * a vertex a whole turn dearer than another is dropped, so most vertices are still seen once. Its scratch arrays are stamped
 * with the search's number, and so never cleared.
 */
export class PathFinder {
  private readonly slots: ReturnType<typeof openSlots>;
  private readonly turnCost: number;
  private readonly queue: FlatQueue;

  private search = 0;
  private readonly vertexSeenIn: Uint32Array;
  private readonly isEndIn: Uint32Array;
  private readonly cheapest: Int32Array;
  private readonly estimate: Int32Array;
  private readonly slotSeenIn: Uint32Array;
  private readonly costVia: Int32Array;
  private readonly cameFrom: Int32Array;

  constructor(
    network: IndexedNetwork,
    prices: Prices,
    private readonly regions: Regions,
    private readonly bounds: LowerBounds,
  ) {
    const vertices = network.graph.vertexNode.length;
    this.slots = openSlots(network, prices);
    const {length} = this.slots.arc;
    this.turnCost = toCost(prices.rules.turnM);
    this.queue = new FlatQueue(length * 2);
    this.vertexSeenIn = new Uint32Array(vertices);
    this.isEndIn = new Uint32Array(vertices);
    this.cheapest = new Int32Array(vertices);
    this.estimate = new Int32Array(vertices);
    this.slotSeenIn = new Uint32Array(length);
    this.costVia = new Int32Array(length);
    this.cameFrom = new Int32Array(length);
  }

  private reach(slot: number, cost: number, cameFrom: number) {
    const {search, cheapest} = this;
    const vertex = this.slots.head[slot];
    if (this.vertexSeenIn[vertex] !== search) {
      this.vertexSeenIn[vertex] = search;
      this.estimate[vertex] = this.bounds.from(vertex);
      cheapest[vertex] = cost;
    } else if (
      cost >= cheapest[vertex] + this.turnCost ||
      (this.slotSeenIn[slot] === search && cost >= this.costVia[slot])
    ) {
      return;
    } else if (cost < cheapest[vertex]) {
      cheapest[vertex] = cost;
    }
    this.slotSeenIn[slot] = search;
    this.costVia[slot] = cost;
    this.cameFrom[slot] = cameFrom;
    this.queue.push(slot, cost + this.estimate[vertex]);
  }

  private entersOtherPocket(slot: number, ends: Gate[]): boolean {
    const {pocketOf} = this.regions;
    const pocket = pocketOf[this.slots.head[slot]];
    return (
      pocket !== NO_POCKET &&
      !ends.some(({vertex}) => pocketOf[vertex] === pocket)
    );
  }

  private expand(via: number, tariff: Tariff, ends: Gate[]) {
    const {slots, search, turnCost} = this;
    const {mask} = tariff;
    const {blocks} = tariff.demands;
    const vertex = slots.head[via];
    for (
      let slot = slots.first[vertex];
      slot < slots.first[vertex + 1];
      slot++
    ) {
      const head = slots.head[slot];
      let cost = this.costVia[via] + slots.cost[slot];
      if (
        this.vertexSeenIn[head] === search &&
        cost >= this.cheapest[head] + turnCost
      ) {
        continue;
      }
      const concerns = slots.concerns[slot] & mask;
      if (concerns !== 0) {
        const isBarred =
          concerns & Concern.pocket && this.entersOtherPocket(slot, ends);
        const extra = isBarred ? Infinity : tariff.extraOf(slots.arc[slot]);
        if (extra === Infinity) {
          continue;
        }
        cost += extra | 0;
      }
      if (blocks.size === 0 || !blocks.has(slots.arc[slot] >> 1)) {
        this.reach(
          slot,
          cost + (isTurn(slots.back[via], slots.heading[slot]) ? turnCost : 0),
          via,
        );
      }
    }
  }

  /** The cheapest walk from one of the starts to one of the ends, if it beats `best`. */
  find(
    tariff: Tariff,
    starts: Gate[],
    ends: Gate[],
    best: Walk | null,
  ): Walk | null {
    if (starts.length === 0 || ends.length === 0) {
      return best;
    }
    const {queue, slots, costVia, cheapest, estimate} = this;
    const search = ++this.search;
    const firstSpare = slots.arc.length - MOST_START_GATES;
    queue.clear();
    this.bounds.aimAt(ends);
    ends.forEach(({vertex}) => (this.isEndIn[vertex] = search));
    starts.slice(0, MOST_START_GATES).forEach(({vertex, arc, cost}, i) => {
      slots.head[firstSpare + i] = vertex;
      slots.arc[firstSpare + i] = arc;
      this.reach(firstSpare + i, cost, -1);
    });

    let cost = best?.cost ?? NO_WAY;
    let last = -1;
    let lastGate = ends[0];
    while (queue.length > 0 && queue.peekValue()! < cost) {
      const key = queue.peekValue()!;
      const via = queue.pop()!;
      const vertex = slots.head[via];
      if (
        key > costVia[via] + estimate[vertex] ||
        costVia[via] >= cheapest[vertex] + this.turnCost
      ) {
        continue;
      }
      for (let i = 0; this.isEndIn[vertex] === search && i < ends.length; i++) {
        if (ends[i].vertex === vertex && costVia[via] + ends[i].cost < cost) {
          [cost, last, lastGate] = [costVia[via] + ends[i].cost, via, ends[i]];
        }
      }
      this.expand(via, tariff, ends);
    }
    if (last < 0) {
      return best;
    }
    const arcs = [lastGate.arc];
    for (; last < firstSpare; last = this.cameFrom[last]) {
      arcs.push(slots.arc[last]);
    }
    arcs.push(slots.arc[last]);
    return {
      from: starts[last - firstSpare].end,
      to: lastGate.end,
      arcs: arcs.reverse(),
      cost,
    };
  }
}
