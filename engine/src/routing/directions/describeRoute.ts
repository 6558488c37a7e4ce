import {
  noticeWords,
  type LngLat,
  type LocalPlane,
  type Route,
} from '@navmap/core';

import type {Way} from '../../pack/facts';
import type {Journey} from '../journey/types';
import {LIFT_S, RULES} from '../rules/profiles';
import {describeDestination} from './destination';
import type {CrossingEvent, PathEvent} from './events';
import {findCautions, findStartCautions} from './findCautions';
import {findClimbs} from './findClimbs';
import {findCrossings} from './findCrossings';
import {findHazards} from './findHazards';
import {findNotices} from './findNotices';
import {findSideStreets} from './junctions';
import {withNameChanges} from './legs';
import {findMoves} from './findMoves';
import {toDecimetre, Trace} from './Trace';
import {startsFrom, wholeFloor, writeSteps} from './writeSteps';

type Description = Omit<
  Route,
  | 'id'
  | 'originLat'
  | 'originLng'
  | 'entranceId'
  | 'entrance'
  | 'placeId'
  | 'placeName'
  | 'profile'
>;

/** As OpenStreetMap stores positions, so that a vertex reads exactly as its node does. */
const toSevenDecimals = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

function findEvents(
  trace: Trace,
  crossings: CrossingEvent[],
  isBlind: boolean,
): PathEvent[] {
  const {lastMapped} = trace;
  const climbs = findClimbs(trace);
  // A lift's key, or a flight's gate, is told with it.
  const cautions = findCautions(trace, isBlind).filter(event => {
    const climb = climbs.find(({from}) => from === event.from);
    if (climb) {
      climb.cautions = event.cautions;
    }
    return !climb;
  });
  const link: PathEvent = {type: 'unmapped', from: lastMapped, to: lastMapped};
  // Of those that begin at one spot, each is done before the next.
  return [
    ...findStartCautions(trace, isBlind),
    ...crossings.filter(({from, middle}) => from === middle),
    ...cautions,
    ...crossings.filter(({from, middle}) => from < middle),
    ...climbs,
    ...(isBlind ? findSideStreets(trace) : []),
    ...(trace.unmappedM > 0 ? [link] : []),
  ].sort((a, b) => a.from - b.from);
}

function metresByWay(trace: Trace): Map<Way, number> {
  const metresOn = new Map<Way, number>();
  for (let i = 0; i < trace.lastMapped; i++) {
    const {way} = trace.spots[i];
    metresOn.set(way, (metresOn.get(way) ?? 0) + trace.metres(i, i + 1));
  }
  return metresOn;
}

/** All that a route says of its path. */
export function describeRoute(
  journey: Journey,
  plane: LocalPlane,
): Description {
  const {profile} = journey;
  const {entrance, place} = journey.end;
  const isBlind = profile === 'walk_blind';
  const trace = new Trace(journey);
  const {spots, end} = trace;
  const path = spots.map(({x, y}): LngLat => [
    toSevenDecimals(plane.lng(x)),
    toSevenDecimals(plane.lat(y)),
  ]);

  const crossings = findCrossings(trace, isBlind);
  const events = findEvents(trace, crossings, isBlind);
  const moves = withNameChanges(trace, findMoves(trace, events, isBlind));
  const destination = describeDestination(trace);
  const ending = {entrance, placeName: place.name, destination};
  const steps = writeSteps(trace, moves, path, ending);
  const start = {
    from: startsFrom(journey),
    gapM: toDecimetre(journey.start.gapM),
    side: steps[0].side,
  } as const;

  const metresOn = metresByWay(trace);
  const hazards = findHazards(trace, [...metresOn.keys()], crossings, isBlind);
  const noticeFacts = findNotices(
    {profile, entrance, start, destination, steps, hazards},
    metresOn,
    spots.some(({node}) => node.permission === 'private'),
  );
  const lifts = steps.filter(({kind}) => kind === 'lift').length;
  return {
    distanceM: toDecimetre(end.atM),
    durationS: Math.round(end.atM / RULES[profile].speedMps + lifts * LIFT_S),
    start,
    destination,
    steps,
    path,
    pathFloors: spots.map(({floor}) => wholeFloor(floor)),
    hazards,
    notices: noticeFacts.map(notice => noticeWords(notice, ending)),
    noticeFacts,
  };
}
