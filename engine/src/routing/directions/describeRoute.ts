import {
  routeNotices,
  type Entrance,
  type LngLat,
  type LocalPlane,
  type Profile,
  type Route,
} from '@navmap/core';

import {LIFT_S, RULES} from '../rules/profiles';
import {findCorners} from './corners';
import {
  findCautions,
  findFlights,
  findLifts,
  wholeFloor,
  type Feature,
} from './features';
import {findCrossings} from './findCrossings';
import {withNameChanges} from './legs';
import {findMoves} from './moves';
import {planSides} from './planSides';
import {routeFacts} from './routeFacts';
import type {Trace} from './Trace';
import {findUnknownSide} from './unknownSide';
import {toDecimetre, writeSteps} from './writeSteps';

/** As OpenStreetMap stores positions, so that a vertex reads exactly as its node does. */
const toSevenDecimals = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

interface Trip {
  profile: Profile;
  entrance: Entrance;
  placeName: string;
}

/** All that a route says of its path. */
export function describeRoute(
  trace: Trace,
  plane: LocalPlane,
  {profile, entrance, placeName}: Trip,
): Omit<
  Route,
  | 'id'
  | 'originLat'
  | 'originLng'
  | 'entranceId'
  | 'entrance'
  | 'placeName'
  | 'profile'
> {
  const {spots, lastMapped, end} = trace;
  const isBlind = profile === 'walk_blind';

  const sides = planSides(trace, isBlind);
  const crossings = findCrossings(trace, sides, isBlind);
  const features: Feature[] = [
    // Of those that begin at one spot, each is done before the next.
    ...(trace.start.overTramTracks
      ? [{type: 'tracksAtStart', from: 0, to: 0} as const]
      : []),
    ...(isBlind ? findUnknownSide(trace, crossings) : []),
    ...findLifts(trace),
    ...crossings,
    ...findFlights(trace),
    ...(isBlind ? findCautions(trace) : []),
    ...(trace.unmappedM > 0
      ? [{type: 'unmapped', from: lastMapped, to: lastMapped} as const]
      : []),
  ].sort((a, b) => a.from - b.from);
  const moves = withNameChanges(
    trace,
    findMoves(trace, findCorners(trace), features, isBlind),
  );
  const facts = routeFacts(trace, features);
  const path = spots.map(({x, y}): LngLat => [
    toSevenDecimals(plane.lng(x)),
    toSevenDecimals(plane.lat(y)),
  ]);
  return {
    distanceM: toDecimetre(end.atM),
    durationS: Math.round(
      end.atM / RULES[profile].speedMps + facts.lifts * LIFT_S,
    ),
    steps: writeSteps(trace, moves, path, {
      entrance,
      placeName,
      startSide: isBlind ? sides.startSide : 0,
    }),
    path,
    notices: routeNotices(facts, profile, entrance),
    placeId: entrance.placeId,
    start: {from: 'path', gapM: toDecimetre(trace.start.metres)},
    destination: {},
    pathFloors: spots.map(({way}) => wholeFloor(way)),
    hazards: [],
    noticeFacts: [],
  };
}
