import type {
  Service,
  Timetable,
  TimetableStop,
  Trip,
} from '../../transit/timetable';
import {Numbering} from '../Numbering';
import {FeedArchive} from './FeedArchive';
import {readCalls} from './readCalls';
import {lastDayOf, readServices, readTimeZone} from './readServices';
import {readStops} from './readStops';
import {readTrips} from './readTrips';

const byName = new Intl.Collator('en', {numeric: true}).compare;

/** Reads the buses of a GTFS zip. */
export function readGtfs(file: string): Promise<Timetable> {
  return FeedArchive.use(file, async feed => {
    const timeZone = await readTimeZone(feed);
    const feedTrips = await readTrips(feed, await readServices(feed));
    const read = await readCalls(feed, feedTrips, await readStops(feed));
    const {row: _row, pickup, ...calls} = read.calls;

    const lines = new Numbering<Timetable['lines'][number]>();
    const services = new Numbering<Service>();
    const boardings = read.stops.map((): number[] => []);
    const trips = read.trips.map(({headsign: _headsign, ...trip}): Trip => {
      const lastCall = trip.endCall - 1;
      const terminus = read.stops[calls.stop[lastCall]].name;
      // Nobody gets on at the last stop.
      for (let call = trip.firstCall; call < lastCall; call++) {
        if (!read.headsigns.values[calls.headsign[call]]) {
          calls.headsign[call] = read.headsigns.indexOf(terminus);
        }
        if (pickup[call]) {
          boardings[calls.stop[call]].push(call);
        }
      }
      return {
        ...trip,
        line: lines.indexOf(trip.line),
        service: services.indexOf(trip.service),
      };
    });

    const stops = read.stops.map((stop, index): TimetableStop => {
      const distinct = (nameAt: (call: number) => string) =>
        [...new Set(boardings[index].map(nameAt))].sort(byName);
      return {
        ...stop,
        lineNames: distinct(
          call => lines.values[trips[calls.trip[call]].line].name,
        ),
        headsigns: distinct(
          call => read.headsigns.values[calls.headsign[call]],
        ),
        boardings: Uint32Array.from(boardings[index]),
      };
    });

    function lastArrivalS({firstCall, endCall, frequencies}: Trip) {
      const arrivalS = calls.arrivalS[endCall - 1];
      const ends = frequencies?.map(({endS}) => endS);
      return ends
        ? Math.max(...ends) + arrivalS - calls.departureS[firstCall]
        : arrivalS;
    }

    return {
      timeZone,
      lastDay:
        lastDayOf(services.values) ??
        feed.fail('Its calendar has no day on which a bus runs.'),
      latestS: trips.reduce((s, trip) => Math.max(s, lastArrivalS(trip)), 0),
      stops,
      lines: lines.values,
      headsigns: read.headsigns.values,
      services: services.values,
      trips,
      calls,
    };
  });
}
