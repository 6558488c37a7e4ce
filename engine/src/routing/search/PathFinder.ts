import FlatQueue from 'flatqueue';

import {hypot} from '../../geometry/sightlines';
import {TURN_FROM_DEG} from '../rules/types';
import {arcBetween, gatesOf, type Anchor, type Gate} from './anchors';
import type {Costs} from './Costs';
import {LANDMARKS} from './landmarks';
import type {Regions} from './Regions';

/** Of the landmarks, the few that best bound this trip guide its search. */
const GUIDES = 8;
/** Overstating what is left by this much halves the search, and costs a route under half a percent on average. */
const HASTE = 1.1;

/** Arcs in order. The first is walked from `from`, and the last as far as `to`. */
export interface Walk {
  from: Anchor;
  to: Anchor;
  arcs: number[];
}

/** The open arcs, in the order of the vertices that they leave. */
function openSlots({graph, ofArc}: Costs, {isMainland}: Regions) {
  const {firstArc, arcs, arcTail, arcHeading, edgeIsPrivate} = graph;
  const firstSlot = new Uint32Array(firstArc.length);
  const slotArc = new Uint32Array(arcs.length);
  const slotHead = new Uint32Array(arcs.length);
  const slotCost = new Float32Array(arcs.length);
  const slotHeading = new Uint16Array(arcs.length);
  const slots = {firstSlot, slotArc, slotHead, slotCost, slotHeading};
  for (let v = 0, slot = 0; v < isMainland.length; v++) {
    for (let i = firstArc[v]; i < firstArc[v + 1]; i++) {
      const arc = arcs[i];
      const head = arcTail[arc ^ 1];
      const isPrivateShortCut =
        edgeIsPrivate[arc >> 1] & isMainland[v] & isMainland[head];
      if (ofArc[arc] < Infinity && !isPrivateShortCut) {
        slotArc[slot] = arc;
        slotHead[slot] = head;
        slotCost[slot] = ofArc[arc];
        slotHeading[slot++] = arcHeading[arc];
      }
    }
    firstSlot[v + 1] = slot;
  }
  return slots;
}

/** A* with landmarks. Its scratch arrays are stamped with the search's number, and so never cleared. */
export class PathFinder {
  private readonly slots: ReturnType<typeof openSlots>;

  private search = 0;
  private readonly reachedIn: Uint32Array;
  private readonly settledIn: Uint32Array;
  private readonly cost: Float64Array;
  private readonly estimate: Float32Array;
  /** The arc that led here, or for a start gate -1 less its index. */
  private readonly cameBy: Int32Array;
  private readonly queue: FlatQueue;

  private readonly guide = new Uint8Array(GUIDES);
  private readonly guideLow = new Float64Array(GUIDES);
  private readonly guideHigh = new Float64Array(GUIDES);

  constructor(
    private readonly costs: Costs,
    private readonly regions: Regions,
    private readonly landmarks: Float32Array,
  ) {
    const vertices = costs.graph.vertexPoint.length;
    this.slots = openSlots(costs, regions);
    this.reachedIn = new Uint32Array(vertices);
    this.settledIn = new Uint32Array(vertices);
    this.cost = new Float64Array(vertices);
    this.estimate = new Float32Array(vertices);
    this.cameBy = new Int32Array(vertices);
    this.queue = new FlatQueue(costs.ofArc.length + 2);
  }

  private chooseGuides(start: number, ends: Gate[]) {
    const bounds = [];
    for (let landmark = 0; landmark < LANDMARKS; landmark++) {
      let low = Infinity;
      let high = -Infinity;
      for (const {vertex, cost} of ends) {
        const own = this.landmarks[vertex * LANDMARKS + landmark];
        low = Math.min(low, own + cost);
        high = Math.max(high, own - cost);
      }
      const own = this.landmarks[start * LANDMARKS + landmark];
      bounds.push({landmark, low, high, gain: Math.max(low - own, own - high)});
    }
    bounds.sort((a, b) => b.gain - a.gain);
    for (let i = 0; i < GUIDES; i++) {
      this.guide[i] = bounds[i].landmark;
      this.guideLow[i] = bounds[i].low;
      this.guideHigh[i] = bounds[i].high;
    }
  }

  private reach(vertex: number, cost: number, cameBy: number, goal: Anchor) {
    if (this.reachedIn[vertex] !== this.search) {
      const {vertexX, vertexY} = this.costs.graph;
      let bound = hypot(vertexX[vertex] - goal.x, vertexY[vertex] - goal.y);
      for (let i = 0; i < GUIDES; i++) {
        const own = this.landmarks[vertex * LANDMARKS + this.guide[i]];
        const before = this.guideLow[i] - own;
        const beyond = own - this.guideHigh[i];
        const apart = before > beyond ? before : beyond;
        bound = apart > bound ? apart : bound;
      }
      this.reachedIn[vertex] = this.search;
      this.estimate[vertex] = bound * HASTE;
    } else if (cost >= this.cost[vertex]) {
      return;
    }
    this.cost[vertex] = cost;
    this.cameBy[vertex] = cameBy;
    this.queue.push(vertex, cost + this.estimate[vertex]);
  }

  private expand(vertex: number, starts: Gate[], ends: Gate[]) {
    const {regionOf, isMainland} = this.regions;
    const {firstSlot, slotArc, slotHead, slotCost, slotHeading} = this.slots;
    const {turnM} = this.costs.rules;
    const cameBy = this.cameBy[vertex];
    // The heading back the way we came: a turn is a departure from its opposite.
    const back = cameBy < 0 ? -1 : this.costs.graph.arcHeading[cameBy ^ 1];
    const region = regionOf[vertex];
    const {search, settledIn, reachedIn, cost} = this;
    const lastSlot = firstSlot[vertex + 1];
    for (let slot = firstSlot[vertex]; slot < lastSlot; slot++) {
      const head = slotHead[slot];
      const straightCost = cost[vertex] + slotCost[slot];
      if (
        settledIn[head] === search ||
        (reachedIn[head] === search && straightCost >= cost[head])
      ) {
        continue;
      }
      if (regionOf[head] !== region) {
        const isAllowed = isMainland[head]
          ? isMainland[vertex] || this.holdsOneOf(region, starts)
          : this.holdsOneOf(regionOf[head], ends);
        if (!isAllowed) {
          continue;
        }
      }
      const isTurn =
        back >= 0 &&
        Math.abs(Math.abs(slotHeading[slot] - back) - 180) > TURN_FROM_DEG;
      this.reach(
        head,
        straightCost + (isTurn ? turnM : 0),
        slotArc[slot],
        ends[0].anchor,
      );
    }
  }

  private holdsOneOf(region: number, gates: Gate[]): boolean {
    return gates.some(({vertex}) => this.regions.regionOf[vertex] === region);
  }

  private walkTo(end: Gate, starts: Gate[]): Walk {
    const arcs = [end.arc];
    let cameBy = this.cameBy[end.vertex];
    while (cameBy >= 0) {
      arcs.push(cameBy);
      cameBy = this.cameBy[this.costs.graph.arcTail[cameBy]];
    }
    const start = starts[-1 - cameBy];
    arcs.push(start.arc);
    return {from: start.anchor, to: end.anchor, arcs: arcs.reverse()};
  }

  /** The cheapest walk to any of the anchors, which all stand at one position. */
  find(from: Anchor, targets: Anchor[]): Walk | null {
    let best: Walk | null = null;
    let bestCost = Infinity;
    for (const to of targets) {
      const {arc, cost} = arcBetween(this.costs, from, to);
      if (cost < bestCost) {
        best = {from, to, arcs: [arc]};
        bestCost = cost;
      }
    }
    const allStarts = gatesOf(this.costs, from, 'leaving');
    const ends = targets
      .flatMap(to => gatesOf(this.costs, to, 'arriving'))
      .filter(end =>
        allStarts.some(start =>
          this.regions.connects(start.vertex, end.vertex),
        ),
      );
    const starts = allStarts.filter(start =>
      ends.some(end => this.regions.connects(start.vertex, end.vertex)),
    );
    if (starts.length === 0) {
      return best;
    }

    const {queue} = this;
    this.search++;
    queue.clear();
    this.chooseGuides(starts[0].vertex, ends);
    starts.forEach(({vertex, cost}, index) =>
      this.reach(vertex, cost, -1 - index, ends[0].anchor),
    );
    let bestEnd: Gate | null = null;
    while (queue.length > 0 && queue.values[0] < bestCost) {
      const vertex = queue.ids[0];
      queue.pop();
      if (this.settledIn[vertex] === this.search) {
        continue;
      }
      this.settledIn[vertex] = this.search;
      for (let i = 0; i < ends.length; i++) {
        const end = ends[i];
        if (end.vertex === vertex && this.cost[vertex] + end.cost < bestCost) {
          bestCost = this.cost[vertex] + end.cost;
          bestEnd = end;
        }
      }
      this.expand(vertex, starts, ends);
    }
    return bestEnd ? this.walkTo(bestEnd, starts) : best;
  }
}
