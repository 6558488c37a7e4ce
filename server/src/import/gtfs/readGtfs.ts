import {groupBy} from '@navmap/engine';

import {
  type Line,
  NO_PICKUP,
  type Service,
  type Timetable,
  type TimetableStop,
  type Trip,
} from '../../transit/timetable';
import {Numbering} from '../Numbering';
import {FeedArchive} from './FeedArchive';
import {readCalls} from './readCalls';
import {lastDayOf, readAgencies, readServices} from './readServices';
import {readStops} from './readStops';
import {readTrips} from './readTrips';

const byName = new Intl.Collator('en', {numeric: true}).compare;

const commonestFirst = (names: string[]) =>
  [...groupBy(names.filter(Boolean), name => name)]
    .sort(([a, as], [b, bs]) => bs.length - as.length || byName(a, b))
    .map(([name]) => name);

/** Reads the buses of a GTFS zip, without its faulty rows. */
export async function readGtfs(file: string): Promise<Timetable> {
  const feed = await FeedArchive.open(file);
  const {timeZone, onlyAgencyId} = await readAgencies(feed);
  const feedTrips = await readTrips(
    feed,
    await readServices(feed),
    onlyAgencyId,
  );
  const read = await readCalls(feed, feedTrips, await readStops(feed));
  const {row: _row, pickup, ...calls} = read.calls;

  const lines = new Numbering<Line>();
  const services = new Numbering<Service>();
  const boardings = read.stops.map((): number[] => []);
  const trips = read.trips.map(
    ({headsign: _headsign, hasGaps, ...trip}): Trip => {
      const lastCall = trip.endCall - 1;
      // With rows left out, its last stop may not be its end.
      const terminus = hasGaps ? '' : read.stops[calls.stop[lastCall]].name;
      // Nobody gets on at the last stop.
      for (let call = trip.firstCall; call < lastCall; call++) {
        if (!read.headsigns.values[calls.headsign[call]]) {
          calls.headsign[call] = read.headsigns.indexOf(terminus);
        }
        if (pickup[call] !== NO_PICKUP) {
          boardings[calls.stop[call]].push(call);
        }
      }
      return {
        ...trip,
        line: lines.indexOf(trip.line),
        service: services.indexOf(trip.service),
      };
    },
  );

  const stops = read.stops.map((stop, index): TimetableStop => {
    const own = boardings[index];
    const lineNames = own.map(
      call => lines.values[trips[calls.trip[call]].line].name,
    );
    return {
      ...stop,
      lineNames: [...new Set(lineNames)].sort(byName),
      headsigns: commonestFirst(
        own.map(call => read.headsigns.values[calls.headsign[call]]),
      ),
      boardings: Uint32Array.from(own),
    };
  });

  function lastArrivalS({firstCall, endCall, frequencies}: Trip) {
    const arrivalS = calls.arrivalS[endCall - 1];
    const ends = frequencies?.map(({endS}) => endS);
    return ends
      ? Math.max(...ends) + arrivalS - calls.departureS[firstCall]
      : arrivalS;
  }

  const {leftOut} = feed.faults;
  return {
    timeZone,
    lastDay:
      lastDayOf(services.values) ??
      feed.refuse('Its calendar has no day on which a bus runs.'),
    latestS: trips.reduce((s, trip) => Math.max(s, lastArrivalS(trip)), 0),
    stops,
    lines: lines.values,
    headsigns: read.headsigns.values,
    services: services.values,
    trips,
    calls: {...calls, pickup: Uint8Array.from(pickup)},
    ...(leftOut && {leftOut}),
  };
}
