import type {Frequency, Service, Timetable} from '../../transit/timetable';
import {clockIn, lookUp, newId, optionIn} from './cells';
import type {FeedArchive} from './FeedArchive';

type Line = Timetable['lines'][number];

export interface FeedTrip {
  id: string;
  line: Line;
  direction: number;
  service: Service;
  headsign: string;
  frequencies?: Frequency[];
}

/** Bus and trolleybus, then the extended types for coaches, buses and trolleybuses. */
const isBus = (type: number) =>
  type === 3 || type === 11 || [2, 7, 8].includes(Math.floor(type / 100));

/** Null stands for a line that is not a bus. */
async function readLines(feed: FeedArchive) {
  const lines = new Map<string, Line | null>();
  await feed.read('routes', row => {
    const id = newId(row, 'route_id', lines);
    const name =
      row.text('route_short_name') || row.text('route_long_name') || id;
    lines.set(
      id,
      isBus(row.integer('route_type', 0, 9999)) ? {id, name} : null,
    );
  });
  return lines;
}

/** Null stands for a trip that is not by bus. */
export async function readTrips(
  feed: FeedArchive,
  services: Map<string, Service>,
) {
  const lines = await readLines(feed);
  const trips = new Map<string, FeedTrip | null>();
  await feed.read('trips', row => {
    const id = newId(row, 'trip_id', trips);
    const line = lookUp(row, 'route_id', lines, 'routes.txt');
    trips.set(
      id,
      line && {
        id,
        line,
        direction: optionIn(row, 'direction_id', 1),
        service: lookUp(row, 'service_id', services, 'either calendar'),
        headsign: row.text('trip_headsign'),
      },
    );
  });
  if (feed.has('frequencies')) {
    await feed.read('frequencies', row => {
      const trip = lookUp(row, 'trip_id', trips, 'trips.txt');
      if (trip) {
        const startS = clockIn(row, 'start_time');
        const endS = clockIn(row, 'end_time');
        if (endS < startS) {
          row.reject('end_time', 'is before start_time.');
        }
        (trip.frequencies ??= []).push({
          startS,
          endS,
          headwayS: row.integer('headway_secs', 1, 1_000_000),
          exact: optionIn(row, 'exact_times', 1) === 1,
        });
      }
    });
  }
  return trips;
}
