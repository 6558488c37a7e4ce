import {
  REFUSAL_WORDS,
  type RefusalCause,
  type RouteRefusal,
} from '@navmap/core';

import {diagnose, nearestUsablePath} from './causes';
import {MOST_TRIED, nearestFacility} from './choices';
import type {Destinations, Target} from './Destinations';
import type {Footing} from './ends/Footing';
import {onPlane} from './search/IndexedNetwork';
import type {PricedNetwork} from './search/PricedNetwork';
import type {Terms, Trip} from './Trip';

export const refusal = <Code extends RouteRefusal['code'], Details = object>(
  code: Code,
  details = {} as Details,
) => ({
  code,
  message: REFUSAL_WORDS[code],
  ...details,
});

function cutOffStart(
  footing: Footing,
  {request: {origin}}: Terms,
  by: RefusalCause | null = null,
): RefusalCause {
  const nearestPath = nearestUsablePath(
    footing,
    onPlane(footing.network, origin),
    origin.floor ?? null,
  );
  return by && !nearestPath
    ? by
    : {kind: 'start', nearestPath, ...(by && 'found' in by && {limit: by})};
}

/** For a traveller who can get onto no path. */
export function refuseStart(footing: Footing, terms: Terms): RouteRefusal {
  const offers = {
    cause: cutOffStart(footing, terms),
    otherEntrances: [],
    alternative: null,
  };
  return terms.profile === 'wheelchair'
    ? refusal('no_step_free_route', {canGoAnyway: false, ...offers})
    : refusal('no_mapped_path', offers);
}

function alternativeTo(
  trip: Trip,
  destinations: Destinations,
  onFoot: PricedNetwork,
  target: Target,
) {
  const {facility} = target;
  if (facility) {
    const others = destinations
      .facilitiesNear(trip.terms.request.origin, facility.type)
      .filter(({id}) => id !== facility.id);
    const found = nearestFacility(trip, destinations, onFoot, others)?.target;
    return found
      ? {
          place: found.place,
          entrance: found.entrance,
          facility: found.facility!,
        }
      : null;
  }
  let tries = 0;
  for (const other of destinations.accessibleNear(target)) {
    if (trip.canReach(other)) {
      return {place: other.place, entrance: other.entrance};
    }
    if (++tries === MOST_TRIED) {
      break;
    }
  }
  return null;
}

/** Why none of the targets has a route, and what has one. The first of them is the one that she wanted most. */
export function refuse(
  trip: Trip,
  destinations: Destinations,
  onFoot: PricedNetwork,
  targets: Target[],
): RouteRefusal {
  const {footing, terms, start} = trip;
  const [target] = targets;
  const anyway = terms.request.anyway ?? false;
  const canGoAnyway =
    !anyway &&
    targets.some(each => trip.objectionTo(each) && trip.canReach(each, true));
  const objection = trip.objectionTo(target, anyway);
  const {cause: onTheWay, isWalkable} = canGoAnyway
    ? {cause: null, isWalkable: true}
    : diagnose(trip, target, onFoot);
  const isCutOff = !canGoAnyway && !footing.reach.leadsOut(start.ends);
  const isAboutHour =
    onTheWay?.kind === 'shut' ||
    onTheWay?.kind === 'avoided' ||
    onTheWay?.kind === 'closed';
  const cause =
    isCutOff && !isAboutHour
      ? cutOffStart(footing, terms, onTheWay)
      : (objection ?? onTheWay ?? undefined);

  const otherEntrances = target.facility
    ? []
    : destinations
        .doorsOf(target.place.id, terms.request.origin)
        .filter(
          other =>
            !targets.some(({entrance}) => entrance === other.entrance) &&
            trip.canReach(other),
        )
        .map(({entrance}) => entrance);
  const isAboutSteps =
    terms.profile === 'wheelchair'
      ? isWalkable ||
        objection?.kind === 'door' ||
        trip.approach(target) === 'obstructed'
      : cause?.kind === 'stairs';
  const alternative =
    (isAboutSteps || target.facility) && !isCutOff
      ? alternativeTo(trip, destinations, onFoot, target)
      : null;
  const offers = {cause, otherEntrances, alternative};
  return isAboutSteps
    ? refusal('no_step_free_route', {canGoAnyway, ...offers})
    : refusal('no_mapped_path', offers);
}
