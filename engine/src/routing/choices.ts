// Which of several doors or facilities a request leads to.
import {
  distanceM,
  type Edition,
  type Facility,
  type LatLng,
} from '@navmap/core';

import type {Destinations, Target} from './Destinations';
import type {Found, Trip} from './Trip';
import {lengthOfWalk} from './search/anchors';
import type {PricedNetwork} from './search/PricedNetwork';
import {Footing} from './ends/Footing';
import {LOOSEST_NEEDS} from './rules/limits';

/** This many nearer ones that cannot be reached mean that the start is what is cut off. */
export const MOST_TRIED = 20;

const LONGEST_GENTLER_WAY = 4 / 3;
const STRENGTHS = [1, 0.5, 0.25, 0.12];

/** For `lessOf`, the way with the least of that hazard that is found within a third more distance. */
export function gentler(trip: Trip, found: Found): Found {
  const {lessOf} = trip.terms.request;
  const {
    network,
    priced,
    tariff: {demands},
  } = trip.footing;
  const longestM =
    lengthOfWalk(network.graph, found.walk) * LONGEST_GENTLER_WAY;
  for (const strength of lessOf ? STRENGTHS : []) {
    const footing = new Footing(network, priced, {
      ...demands,
      dislikes: [...demands.dislikes, [lessOf!, strength]],
    });
    const walk = trip.on(footing).walkTo(found.approach);
    if (walk && lengthOfWalk(network.graph, walk) <= longestM) {
      return {...found, walk};
    }
  }
  return found;
}

export function firstFound(
  trip: Trip,
  targets: Target[],
  anyway = false,
): Found | null {
  for (const target of targets) {
    const found = trip.find(target, anyway);
    if (found) {
      return found;
    }
  }
  return null;
}

/**
 * The facility itself where paths reach it, and else its place's doors. Where they reach it only by stairs or the like,
 * a route to the door would lead to the foot of them.
 */
export function targetsFor(
  trip: Trip,
  destinations: Destinations,
  onFoot: PricedNetwork,
  facility: Facility,
): Target[] {
  const spot = destinations.spotOf(facility);
  const isOnPaths = (on: Trip) =>
    spot !== undefined && on.approach(spot) !== 'unreached';
  const walking = () => {
    const {network, tariff} = trip.footing;
    return trip.on(
      new Footing(network, onFoot, {
        ...tariff.demands,
        needs: LOOSEST_NEEDS,
        blocks: new Map(),
      }),
      {spots: []},
    );
  };
  const doors = destinations.doorsFor(facility);
  return spot && (doors.length === 0 || isOnPaths(trip) || isOnPaths(walking()))
    ? [spot]
    : doors;
}

function isUsableBy(
  trip: Trip,
  destinations: Destinations,
  facility: Facility,
): boolean {
  const {profile, request, opennessAfter} = trip.terms;
  const edition: Edition = profile === 'wheelchair' ? 'wheelchair' : 'blind';
  const when =
    facility.openingHours ?? destinations.placeOf(facility)?.openingHours;
  return (
    facility.editions.includes(edition) &&
    (edition === 'blind' ||
      (facility.access === 'yes' && !facility.wayInNotAccessible)) &&
    (when === undefined ||
      opennessAfter(
        [{when, shuts: false}],
        distanceM(request.origin, facility),
      ) !== 'shut')
  );
}

/** Of the facilities around a position that she can use and that are not shut, the nearest to her by route. */
export function nearestFacility(
  trip: Trip,
  destinations: Destinations,
  onFoot: PricedNetwork,
  facilities: Facility[],
): Found | null {
  const origin: LatLng = trip.terms.request.origin;
  let best: Found | null = null;
  let bestM = Infinity;
  let tries = 0;
  for (const facility of facilities) {
    if (distanceM(origin, facility) >= bestM || tries === MOST_TRIED) {
      break;
    }
    if (isUsableBy(trip, destinations, facility)) {
      tries++;
      const found = firstFound(
        trip,
        targetsFor(trip, destinations, onFoot, facility),
      );
      const metres = found
        ? lengthOfWalk(trip.footing.network.graph, found.walk) +
          distanceM(found.target.entrance, facility)
        : Infinity;
      if (metres < bestM) {
        [best, bestM] = [found, metres];
      }
    }
  }
  return best;
}
