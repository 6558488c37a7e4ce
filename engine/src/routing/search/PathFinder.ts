import FlatQueue from 'flatqueue';

import {TURN_FROM_DEG, type Rules} from '../rules/types';
import type {Gate, Walk} from './anchors';
import {NO_DEAD_END} from './deadEnds';
import type {IndexedNetwork} from './IndexedNetwork';
import type {LowerBounds} from './LowerBounds';
import {Concern, toCost} from './prices';
import {NO_POCKET, type Regions} from './regions';
import {
  backIn,
  concernsIn,
  headingIn,
  type SearchTables,
  Slot,
  Vertex,
} from './searchTables';
import {NO_WAY} from './shortcuts';
import type {Tariff} from './Tariff';

const EFFORT_PER_CHECK = 1024;
const NONE = -1;

/** One way of coming to a vertex. An arrival goes by where its fields begin. */
const enum Arrival {
  vertex,
  /** `NO_WAY` once another has made it needless. */
  cost,
  /** Of the rest of the trip. */
  estimate,
  /** The heading behind her. */
  back,
  /** At a start, this is the number of its gate, and `cameFrom` is `NONE`. */
  slot,
  cameFrom,
  /** The one before it at the same vertex. */
  earlier,
  size,
}

/** Whether someone who arrived with `back` as the heading behind her turns, to leave on `heading`. */
const isTurn = (back: number, heading: number) =>
  (back | heading) >= 0 &&
  Math.abs(Math.abs(heading - back) - 180) > TURN_FROM_DEG;

const hasGateIn = (pocket: number, pocketOf: Int32Array, gates: Gate[]) =>
  gates.some(({vertex}) => pocketOf[vertex] === pocket);

/**
 * An exact A*. A turn's cost depends on the way in, so a vertex may have several arrivals; but one that is
 * a whole turn dearer than another is dropped, so most vertices are still left only once.
 */
export class PathFinder {
  private readonly vertices: Int32Array;
  private readonly slots: Int32Array;
  private readonly wayOut: Int32Array;
  private readonly arrivals: Int32Array;
  private readonly queue: FlatQueue;
  private readonly turnCost: number;

  private search = 0;
  private nextArrival = 0;
  /** How many arrivals this search has gone on from. */
  private effort = 0;

  constructor(
    private readonly network: IndexedNetwork,
    {vertices, slots, wayOut}: SearchTables,
    {turnM}: Rules,
    private readonly regions: Regions,
    private readonly bounds: LowerBounds,
  ) {
    this.wayOut = wayOut;
    this.vertices = vertices;
    this.slots = slots;
    this.turnCost = toCost(turnM) | 0;
    // An arc is taken at most twice, with a turn and without; and each may hold a start.
    const mostArrivals = network.arcs.length * 4;
    this.arrivals = new Int32Array(mostArrivals * Arrival.size);
    this.queue = new FlatQueue(mostArrivals, Int32Array, Int32Array);
  }

  private arrive(
    vertex: number,
    cost: number,
    back: number,
    slot: number,
    cameFrom: number,
  ) {
    const {vertices, arrivals, search} = this;
    const own = vertex * Vertex.size;
    const latest =
      vertices[own + Vertex.seenIn] === search
        ? vertices[own + Vertex.arrival]
        : NONE;
    for (
      let other = latest;
      other >= 0;
      other = arrivals[other + Arrival.earlier]
    ) {
      const margin =
        arrivals[other + Arrival.back] === back ? 0 : this.turnCost;
      if (cost >= arrivals[other + Arrival.cost] + margin) {
        return;
      }
      if (arrivals[other + Arrival.cost] >= cost + margin) {
        arrivals[other + Arrival.cost] = NO_WAY;
      }
    }
    const estimate =
      latest < 0
        ? this.bounds.from(vertex)
        : arrivals[latest + Arrival.estimate];
    const arrival = this.nextArrival;
    this.nextArrival += Arrival.size;
    vertices[own + Vertex.tooDear] = Math.min(
      cost + this.turnCost,
      latest < 0 ? NO_WAY : vertices[own + Vertex.tooDear],
    );
    vertices[own + Vertex.seenIn] = search;
    vertices[own + Vertex.arrival] = arrival;
    arrivals[arrival + Arrival.vertex] = vertex;
    arrivals[arrival + Arrival.cost] = cost;
    arrivals[arrival + Arrival.estimate] = estimate;
    arrivals[arrival + Arrival.back] = back;
    arrivals[arrival + Arrival.slot] = slot;
    arrivals[arrival + Arrival.cameFrom] = cameFrom;
    arrivals[arrival + Arrival.earlier] = latest;
    this.queue.push(arrival, cost + estimate);
  }

  /** What the request adds to a slot's cost, or `NO_WAY`. */
  private extraOf(
    slot: number,
    isMarked: boolean,
    tariff: Tariff,
    ends: Gate[],
  ): number {
    const {pocketOf} = this.regions;
    const arc = this.network.arcs[slot / Slot.size];
    const pocket =
      concernsIn(this.slots[slot + Slot.bits]) & Concern.pocket
        ? pocketOf[this.slots[slot + Slot.head]]
        : NO_POCKET;
    const isBarred =
      (pocket !== NO_POCKET && !hasGateIn(pocket, pocketOf, ends)) ||
      (isMarked && tariff.demands.blocks.has(arc >> 1));
    return isBarred ? NO_WAY : Math.min(tariff.extraOf(arc), NO_WAY) | 0;
  }

  private goOn(from: number, isMarked: boolean, tariff: Tariff, ends: Gate[]) {
    const {vertices, slots, arrivals, turnCost, search} = this;
    const own = arrivals[from + Arrival.vertex] * Vertex.size;
    const sofar = arrivals[from + Arrival.cost];
    const back = arrivals[from + Arrival.back];
    const end = vertices[own + Vertex.size + Vertex.firstSlot];
    for (
      let slot = vertices[own + Vertex.firstSlot];
      slot < end;
      slot += Slot.size
    ) {
      const bits = slots[slot + Slot.bits];
      const head = slots[slot + Slot.head];
      const theirs = head * Vertex.size;
      let cost = sofar + slots[slot + Slot.cost];
      const isNeedless =
        vertices[theirs + Vertex.seenIn] === search
          ? cost >= vertices[theirs + Vertex.tooDear]
          : bits & Concern.deadEnd &&
            vertices[theirs + Vertex.markedIn] !== search;
      if (isNeedless) {
        continue;
      }
      cost += isTurn(back, headingIn(bits)) ? turnCost : 0;
      if ((isMarked || concernsIn(bits) & tariff.mask) && cost < NO_WAY) {
        cost += this.extraOf(slot, isMarked, tariff, ends);
      }
      if (cost < NO_WAY) {
        this.arrive(head, cost, backIn(bits), slot, from);
      }
    }
  }

  /** Goes on from the arrivals that may still beat `cost`, and gives the last: at a marked vertex, or after a while. */
  private advance(cost: number, tariff: Tariff, ends: Gate[]): number {
    const {queue, vertices, arrivals} = this;
    while (queue.length > 0 && queue.peekValue()! < cost) {
      const arrival = queue.pop()!;
      if (arrivals[arrival + Arrival.cost] < NO_WAY) {
        const own = arrivals[arrival + Arrival.vertex] * Vertex.size;
        const isMarked = vertices[own + Vertex.markedIn] === this.search;
        this.goOn(arrival, isMarked, tariff, ends);
        if (++this.effort % EFFORT_PER_CHECK === 0 || isMarked) {
          return arrival;
        }
      }
    }
    return NONE;
  }

  private mark(vertex: number) {
    this.vertices[vertex * Vertex.size + Vertex.markedIn] = this.search;
  }

  private setOut({demands}: Tariff, starts: Gate[], ends: Gate[]) {
    const {arcTail} = this.network.graph;
    this.search++;
    this.nextArrival = this.effort = 0;
    this.queue.clear();
    this.bounds.aimAt(ends);
    for (let {vertex} of ends) {
      for (; vertex !== NO_DEAD_END; vertex = this.wayOut[vertex]) {
        this.mark(vertex);
      }
    }
    demands.blocks.forEach((_, edge) => {
      this.mark(arcTail[edge * 2]);
      this.mark(arcTail[edge * 2 + 1]);
    });
    starts.forEach(({vertex, cost}, gate) =>
      this.arrive(vertex, Math.min(cost, NO_WAY) | 0, NONE, gate, NONE),
    );
  }

  /** The cheapest walk from one of the starts to one of the ends, if it beats `best`. `isHopeless` is asked now and then. */
  find(
    tariff: Tariff,
    starts: Gate[],
    ends: Gate[],
    best: Walk | null,
    isHopeless?: (effort: number) => boolean,
  ): Walk | null {
    if (starts.length === 0 || ends.length === 0 || isHopeless?.(0)) {
      return best;
    }
    const {arrivals} = this;
    this.setOut(tariff, starts, ends);
    let cost = (best?.cost ?? NO_WAY) | 0;
    let last = NONE;
    let lastGate = ends[0];
    for (let at; (at = this.advance(cost, tariff, ends)) !== NONE;) {
      if (this.effort % EFFORT_PER_CHECK === 0 && isHopeless?.(this.effort)) {
        return best;
      }
      for (const gate of ends) {
        const whole = arrivals[at + Arrival.cost] + gate.cost;
        if (gate.vertex === arrivals[at + Arrival.vertex] && whole < cost) {
          [cost, last, lastGate] = [whole | 0, at, gate];
        }
      }
    }
    if (last === NONE) {
      return best;
    }
    const arcs = [lastGate.arc];
    for (
      ;
      arrivals[last + Arrival.cameFrom] !== NONE;
      last = arrivals[last + Arrival.cameFrom]
    ) {
      arcs.push(this.network.arcs[arrivals[last + Arrival.slot] / Slot.size]);
    }
    const firstGate = starts[arrivals[last + Arrival.slot]];
    arcs.push(firstGate.arc);
    return {from: firstGate.end, to: lastGate.end, arcs: arcs.reverse(), cost};
  }
}
