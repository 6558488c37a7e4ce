import type {Route} from '@navmap/core';

import {metresBetween} from '../geometry/plane';
import type {Destinations} from './Destinations';
import {describeRoute} from './directions/describeRoute';
import {
  armsAt,
  beginOnFloor,
  crossedByLink,
  endAtDoor,
  junctionNear,
  markUncertainHours,
} from './journey/details';
import type {Journey} from './journey/types';
import {waypointsOf} from './journey/waypoints';
import {onPlane} from './search/IndexedNetwork';
import type {Found, Trip} from './Trip';

function journeyOf(
  {footing: {network}, start, terms}: Trip,
  destinations: Destinations,
  {target, approach, walk}: Found,
): Journey {
  const {origin} = terms.request;
  const at = onPlane(network, target.entrance);
  const waypoints = waypointsOf(network, walk);
  markUncertainHours(waypoints, terms.opennessAfter);
  beginOnFloor(waypoints, origin.floor);
  endAtDoor(waypoints, at);
  const position = onPlane(network, origin);
  const byWayOf = start.leaves === 'door' ? start.from : position;
  return {
    profile: terms.profile,
    origin,
    plane: network.plane,
    waypoints,
    armsAt: vertex => armsAt(network, vertex),
    junctionNear: vertex => junctionNear(network, vertex),
    start: {
      from: start.from,
      isDoor: start.leaves === 'door',
      isInBuilding: start.leaves !== null,
      gapM:
        metresBetween(position, byWayOf) +
        metresBetween(byWayOf, walk.from.anchor),
      isSideKnown: start.isSideKnown,
      doubtfulStreets: start.doubtfulStreets,
      link: crossedByLink(network, walk.from.anchor, start.from),
    },
    end: {
      place: target.place,
      entrance: target.entrance,
      facility: target.facility,
      reachesFacility: target.reachesFacility,
      at,
      isInStreet: approach.isInStreet,
      link: crossedByLink(network, walk.to.anchor, at),
    },
    doorsNear: radiusM => destinations.doorsNear(target.entrance, radiusM),
    placeOf: door => destinations.placeOf(door)!,
  };
}

export function toRoute(
  trip: Trip,
  destinations: Destinations,
  found: Found,
): Route {
  return describeRoute(journeyOf(trip, destinations, found));
}
