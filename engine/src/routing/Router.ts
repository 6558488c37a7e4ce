import {
  boundsContain,
  distanceM,
  LIMITS,
  type Bounds,
  type Openness,
  type Profile,
  type Route,
  type RouteRefusal,
  type RouteRequest,
} from '@navmap/core';

import {metresBetween} from '../geometry/plane';
import type {Period} from '../pack/facts';
import {firstFound, gentler, nearestFacility, targetsFor} from './choices';
import type {Destinations, Target} from './Destinations';
import {
  addBlocks,
  blockedSpot,
  blocksOf,
  type BlockedSpot,
} from './ends/blocks';
import {findStart} from './ends/findStart';
import {Footing} from './ends/Footing';
import {refusal, refuse, refuseStart} from './refusals';
import {LOOSEST_NEEDS, needsOf} from './rules/limits';
import {onPlane, type IndexedNetwork} from './search/IndexedNetwork';
import type {PricedNetwork} from './search/PricedNetwork';
import type {Block, Demands} from './search/Tariff';
import {toRoute} from './toRoute';
import {Trip, type Terms} from './Trip';

/** What a router holds of one city. */
interface RoutedCity {
  network: IndexedNetwork;
  priced: Record<Profile, PricedNetwork>;
  destinations: Destinations;
  bounds: Bounds;
  /** The team's. */
  closures: {spot: BlockedSpot; blocks: [number, Block][]; until: number}[];
  opennessOf(periods: Period[], atMs: number): Openness;
  now(): number;
}

export class Router {
  constructor(private readonly city: RoutedCity) {}

  private termsOf(request: RouteRequest): [Terms, Demands] {
    const {network, priced, opennessOf, destinations} = this.city;
    const {profile, origin} = request;
    const nowMs = this.city.now();
    const {speedMps} = priced[profile].prices.rules;
    const opennessAfter = (periods: Period[], metres: number) =>
      opennessOf(periods, nowMs + (metres / speedMps) * 1000);
    const closures = this.city.closures.filter(({until}) => nowMs < until);
    const avoided = (request.avoid ?? []).map(spot =>
      blockedSpot(network, spot, 'avoided', destinations.doorsNear),
    );
    const needs = needsOf(request);
    const from = onPlane(network, origin);
    return [
      {
        request,
        profile,
        opennessAfter,
        spots: [...closures.map(({spot}) => spot), ...avoided],
      },
      {
        needs,
        dislikes: needs.avoidCobbles ? [['cobbles', 1]] : [],
        blocks: addBlocks(new Map(), [
          ...closures.flatMap(({blocks}) => blocks),
          ...avoided.flatMap(spot => blocksOf(network, spot)),
        ]),
        opennessAt: (periods, at) =>
          opennessAfter(periods, metresBetween(from, at)),
      },
    ];
  }

  /** Her ways from where she is, or why she has none. */
  setOut(request: RouteRequest): Trip | RouteRefusal {
    const {network, priced, bounds} = this.city;
    const {origin, profile} = request;
    const [terms, demands] = this.termsOf(request);
    const footing = new Footing(network, priced[profile], demands);
    const start = findStart(footing, origin, terms.spots);
    if (start && start !== 'barred') {
      return new Trip(footing, start, terms);
    }
    // There may be paths all round, and none that she can use.
    const onFoot = new Footing(network, priced.walk_blind, {
      ...demands,
      needs: LOOSEST_NEEDS,
    });
    if (start === 'barred' || findStart(onFoot, origin)) {
      return refuseStart(footing, terms);
    }
    // The bounds run through the outermost paths, so someone just beyond them may still be beside one.
    return refusal(
      boundsContain(bounds, origin) ? 'far_from_path' : 'outside_city',
    );
  }

  /** The doors that a request names, best first. A facility that is a door is that door. */
  private doorsAskedFor({
    entranceId,
    facilityId,
    placeId,
    origin,
  }: RouteRequest): Target[] {
    const {destinations} = this.city;
    const id = entranceId ?? facilityId;
    if (id === undefined) {
      return destinations.doorsOf(placeId ?? '', origin);
    }
    const door =
      destinations.door(id, placeId) ??
      destinations.door(id.replace(/-entrance$/, ''), placeId);
    if (door || entranceId !== undefined) {
      return door ? [door] : [];
    }
    // An accessible place with no known door stands in the layers under its own id.
    return destinations.doorsOf(id.replace(/-entrance$/, ''), origin);
  }

  /** Null for a destination that the city does not have. */
  route = (request: RouteRequest): Route | RouteRefusal | null => {
    const {destinations, priced} = this.city;
    const {origin, nearest, facilityId, anyway} = request;
    const facility =
      facilityId === undefined ? undefined : destinations.facility(facilityId);
    const doors = facility || nearest ? [] : this.doorsAskedFor(request);
    const goal = facility ?? doors.at(0)?.entrance;
    if (!goal && !nearest) {
      return null;
    }
    const trip = this.setOut(request);
    if ('code' in trip) {
      return trip;
    }
    if (!goal) {
      const found = nearestFacility(
        trip,
        destinations,
        priced.walk_blind,
        destinations.facilitiesNear(origin, nearest!),
      );
      if (found) {
        return toRoute(trip, destinations, gentler(trip, found));
      }
      return trip.footing.reach.leadsOut(trip.start.ends)
        ? refusal('none_nearby')
        : refuseStart(trip.footing, trip.terms);
    }
    if (distanceM(origin, goal) > LIMITS.routeLengthM) {
      return refusal('route_too_long');
    }
    const targets = facility
      ? targetsFor(trip, destinations, priced.walk_blind, facility)
      : doors;
    if (targets.length === 0) {
      return null;
    }
    const found =
      firstFound(trip, targets) ??
      (anyway ? firstFound(trip, targets, true) : null);
    return found
      ? toRoute(trip, destinations, gentler(trip, found))
      : refuse(trip, destinations, priced.walk_blind, targets);
  };
}
