import {noticeWords, type LngLat, type Route} from '@navmap/core';
import {v4 as uuid} from 'uuid';

import type {Journey} from '../journey/types';
import {LIFT_S, RULES} from '../rules/profiles';
import {describeDestination} from './destination';
import {eventOver, type PathCrossing, type PathEvent} from './events';
import {findCautions, findStartCautions} from './findCautions';
import {findClimbs} from './findClimbs';
import {findCrossings} from './findCrossings';
import {findHazards} from './findHazards';
import {findNotices} from './findNotices';
import {findSideStreets} from './junctions';
import {withNameChanges} from './legs';
import {findMoves} from './findMoves';
import {measureStretches} from './stretches';
import {toDecimetre, Trace} from './Trace';
import {startsFrom, wholeFloor, writeSteps} from './writeSteps';

/** As OpenStreetMap stores positions, so that a vertex reads exactly as its node does. */
const toSevenDecimals = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

/** Of the events that begin at one spot, each is done before the next. */
function rankAtSpot({type, from, crossing}: PathEvent): number {
  if (type === 'startCaution') {
    return 0;
  }
  return crossing?.middle === from ? 1 : 2;
}

function findEvents(
  trace: Trace,
  crossings: PathCrossing[],
  isBlind: boolean,
): PathEvent[] {
  const events = findStartCautions(trace, crossings, isBlind);
  const climbs = findClimbs(trace);
  for (const event of findCautions(trace, isBlind)) {
    // A lift's key, or a flight's gate, is told with it.
    const climb = climbs.find(({from}) => from === event.from);
    if (climb) {
      climb.cautions = event.cautions;
    } else {
      events.push(event);
    }
  }
  crossings.forEach(crossing => {
    const event = eventOver('crossing', crossing.from, crossing.to);
    event.crossing = crossing;
    event.junction = crossing.junction;
    events.push(event);
  });
  return events
    .concat(
      climbs,
      isBlind ? findSideStreets(trace) : [],
      trace.unmappedM > 0 ? [eventOver('unmapped', trace.lastMapped)] : [],
    )
    .sort((a, b) => a.from - b.from || rankAtSpot(a) - rankAtSpot(b));
}

function pathOf({spots, journey: {plane}}: Trace) {
  const path: LngLat[] = [];
  const pathFloors: Route['pathFloors'] = [];
  for (const {x, y, floor} of spots) {
    path.push([toSevenDecimals(plane.lng(x)), toSevenDecimals(plane.lat(y))]);
    pathFloors.push(wholeFloor(floor));
  }
  return {path, pathFloors};
}

export function describeRoute(journey: Journey): Route {
  const {profile, origin} = journey;
  const {entrance, place} = journey.end;
  const isBlind = profile === 'walk_blind';
  const trace = new Trace(journey);
  const {end} = trace;
  const {path, pathFloors} = pathOf(trace);

  const crossings = findCrossings(trace, isBlind);
  const events = findEvents(trace, crossings, isBlind);
  const moves = withNameChanges(trace, findMoves(trace, events));
  const destination = describeDestination(trace);
  const ending = {entrance, placeName: place.name, destination};
  const steps = writeSteps(trace, moves, path, ending);
  const start = {
    from: startsFrom(journey),
    gapM: toDecimetre(journey.start.gapM),
    side: steps[0].side,
  } as const;

  const lengths = measureStretches(trace);
  const hazards = findHazards(trace, lengths, crossings, isBlind);
  const noticeFacts = findNotices(trace, lengths, {
    profile,
    entrance,
    start,
    destination,
    steps,
    hazards,
  });
  const lifts = steps.filter(({kind}) => kind === 'lift').length;
  return {
    id: uuid(),
    originLat: origin.lat,
    originLng: origin.lng,
    entranceId: entrance.id,
    entrance,
    placeId: place.id,
    placeName: place.name,
    profile,
    distanceM: toDecimetre(end.atM),
    durationS: Math.round(end.atM / RULES[profile].speedMps + lifts * LIFT_S),
    start,
    destination,
    steps,
    path,
    pathFloors,
    hazards,
    notices: noticeFacts.map(notice => noticeWords(notice, ending)),
    noticeFacts,
  };
}
