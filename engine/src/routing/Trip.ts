import {
  distanceM,
  LIMITS,
  WHEELCHAIR_NEEDS,
  type Openness,
  type Profile,
  type RefusalCause,
  type RouteRequest,
} from '@navmap/core';

import {metresBetween} from '../geometry/plane';
import type {Passage, Period} from '../pack/facts';
import {nodeOf, wayOf} from '../pack/network';
import type {Target} from './Destinations';
import {addBlocks, spotOn, type BlockedSpot} from './ends/blocks';
import type {Footing} from './ends/Footing';
import {joinDoor, type Approach, type NoApproach} from './ends/joinDoor';
import type {Start} from './ends/joinStart';
import {limitBroken} from './rules/limits';
import {costBy} from './rules/types';
import {
  gatesOf,
  SAME_NODE_M,
  walkWithinEdge,
  type Gate,
  type Walk,
} from './search/anchors';
import {Flood} from './search/Flood';
import {onPlane} from './search/IndexedNetwork';
import {Concern} from './search/prices';
import type {Reached} from './search/Reach';

/** How many vertices around an end are looked at, to see whether it is shut in. */
const FLOOD = {atFirst: 12, shareOfSearch: 1 / 24};

/** What a request means for the network, whatever its destination. */
export interface Terms {
  request: RouteRequest;
  profile: Profile;
  spots: BlockedSpot[];
  /** Once she has gone this far. */
  opennessAfter(periods: Period[], metres: number): Openness;
}

/** A route's path, and how it meets its target. */
export interface Found {
  target: Target;
  approach: Approach;
  walk: Walk;
}

/** One traveller's ways from one start. */
export class Trip {
  readonly reached: Reached;
  private fromStart: Flood | null = null;

  constructor(
    readonly footing: Footing,
    readonly start: Start,
    readonly terms: Terms,
  ) {
    this.reached = footing.reach.from(start.ends);
  }

  /** Why she could not use the door even if she got to it. `anyway` sets aside all but a blocked spot. */
  objectionTo(
    {entrance, facility}: Target,
    anyway = false,
  ): RefusalCause | null {
    const {network, tariff} = this.footing;
    const at = onPlane(network, entrance);
    const spot = spotOn(this.terms.spots, at, at, entrance.floor);
    if (spot || anyway) {
      return spot ? {kind: spot.cause} : null;
    }
    const {needs} = tariff.demands;
    const isWheelchair = this.terms.profile === 'wheelchair';
    if (
      isWheelchair &&
      (entrance.access === 'no' || facility?.access === 'no')
    ) {
      return {kind: 'door'};
    }
    const node = network.doors.around(at, SAME_NODE_M).at(0)?.node;
    if (!node) {
      return null;
    }
    // A record that calls the door usable outweighs its node's tags, but not a limit stricter than the usual.
    const isVouchedFor = entrance.access !== 'unknown' && !entrance.fromPlace;
    const broken = limitBroken(node, needs);
    const isStricter =
      needs.maxKerbCm < WHEELCHAIR_NEEDS.maxKerbCm ||
      needs.maxSlopePercent < WHEELCHAIR_NEEDS.maxSlopePercent ||
      needs.minWidthCm > WHEELCHAIR_NEEDS.minWidthCm;
    if (broken && (!isVouchedFor || isStricter || !isWheelchair)) {
      return broken;
    }
    const isBarred =
      node.permission !== 'closed' &&
      costBy(tariff.prices.rules.through, node) === Infinity;
    return isBarred && isWheelchair && !isVouchedFor ? {kind: 'door'} : null;
  }

  approach({
    entrance,
    facility,
    reachesFacility,
    place,
  }: Target): Approach | NoApproach {
    const at = onPlane(this.footing.network, entrance);
    const isSpot = facility !== null && reachesFacility && !place.standalone;
    return joinDoor(
      this.footing,
      {
        at,
        floor: entrance.floor,
        kind: isSpot ? 'facility' : entrance.approximate ? 'guessed' : 'mapped',
        isKnownAccessible: entrance.access === 'yes' && !entrance.fromPlace,
      },
      end =>
        this.reached.end(end) &&
        !spotOn(this.terms.spots, end.anchor, at, entrance.floor),
    );
  }

  /** The search takes each gate at the earliest that she could be there. This blocks the first that is shut when she is. */
  private blockWhatShuts({arcs, from}: Walk): boolean {
    const {prices, demands} = this.footing.tariff;
    const {graph, concerns} = prices;
    const firstM =
      arcs[0] & 1
        ? from.anchor.alongM
        : graph.edgeLengthM[arcs[0] >> 1] - from.anchor.alongM;
    let metres = metresBetween(this.start.from, from.anchor) + firstM;
    const isShut = ({periods}: Passage) =>
      periods.length > 0 &&
      this.terms.opennessAfter(periods, metres) === 'shut';
    /** Just within the arc, at its tail or its head. */
    const block = (arc: number, isAtHead: boolean) => {
      const lengthM = graph.edgeLengthM[arc >> 1];
      const alongM = isAtHead === Boolean(arc & 1) ? 0 : lengthM;
      const isNew = !demands.blocks
        .get(arc >> 1)
        ?.some(({cause}) => cause === 'shut');
      addBlocks(demands.blocks, [
        [
          arc >> 1,
          {
            alongM: isAtHead ? alongM : Math.abs(alongM - SAME_NODE_M),
            cause: 'shut',
          },
        ],
      ]);
      return isNew;
    };
    for (let i = 1; i < arcs.length; i++) {
      const edge = arcs[i] >> 1;
      if (concerns[edge] & Concern.hours) {
        if (isShut(nodeOf(graph, graph.arcTail[arcs[i]]))) {
          return block(arcs[i - 1], true);
        }
        if (isShut(wayOf(graph, edge))) {
          return block(arcs[i], false);
        }
      }
      metres += graph.edgeLengthM[edge];
    }
    return false;
  }

  /** Blocks may shut either end in. A search alone would flood the city to learn that, and again for each other door. */
  private searchPastBlocks(starts: Gate[], ends: Gate[], direct: Walk | null) {
    const {network, tariff, priced} = this.footing;
    const fromStart = (this.fromStart ??= new Flood(
      network,
      priced.regions,
      tariff,
      starts,
      'leaving',
    ));
    const toEnd = new Flood(network, priced.regions, tariff, ends, 'arriving');
    const walk = priced.finder.find(tariff, starts, ends, direct, effort => {
      const most = FLOOD.atFirst + effort * FLOOD.shareOfSearch;
      return (
        fromStart.fallsShortOf(ends, 0) || toEnd.fallsShortOf(starts, most)
      );
    });
    if (!walk && !toEnd.isWhole) {
      fromStart.spread(Infinity);
    }
    return walk;
  }

  walkTo({ends}: Approach): Walk | null {
    const {tariff, priced} = this.footing;
    const starts = gatesOf(tariff, this.start.ends, 'leaving');
    const gates = gatesOf(tariff, ends, 'arriving').filter(({vertex}) =>
      this.reached.vertex(vertex),
    );
    const direct = walkWithinEdge(tariff, this.start.ends, ends);
    const walk =
      tariff.demands.blocks.size === 0
        ? priced.finder.find(tariff, starts, gates, direct)
        : this.searchPastBlocks(starts, gates, direct);
    return walk && this.blockWhatShuts(walk)
      ? this.walkTo({ends, isInStreet: false})
      : walk;
  }

  private approachIfUsable(target: Target, anyway: boolean): Approach | null {
    const isNear =
      distanceM(this.terms.request.origin, target.entrance) <=
      LIMITS.routeLengthM;
    const approach =
      isNear && !this.objectionTo(target, anyway) && this.approach(target);
    return typeof approach === 'object' ? approach : null;
  }

  find(target: Target, anyway = false): Found | null {
    const approach = this.approachIfUsable(target, anyway);
    const walk = approach && this.walkTo(approach);
    return walk && {target, approach, walk};
  }

  /** With no blocks, this needs no search. */
  canReach(target: Target, anyway = false): boolean {
    return this.footing.tariff.demands.blocks.size === 0
      ? this.approachIfUsable(target, anyway) !== null
      : this.find(target, anyway) !== null;
  }

  /** The same start on another footing, to learn what stands in the way on this one. */
  on(footing: Footing, terms: Partial<Terms> = {}): Trip {
    return new Trip(footing, this.start, {...this.terms, ...terms});
  }
}
