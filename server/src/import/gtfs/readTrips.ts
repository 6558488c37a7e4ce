import type {Access} from '@navmap/core';

import type {Frequency, Line, Service} from '../../transit/timetable';
import type {Row} from '../table/Row';
import {
  accessIn,
  type ById,
  clockIn,
  lookUp,
  optionIn,
  readById,
  wholeRow,
} from './cells';
import type {FeedArchive} from './FeedArchive';

export interface FeedTrip {
  id: string;
  line: Line;
  direction: number;
  service: Service;
  headsign: string;
  access?: Access;
  frequencies?: Frequency[];
}

/** Bus and trolleybus, then the extended types for coaches, buses and trolleybuses. */
const isBus = (type: number) =>
  type === 3 || type === 11 || [2, 7, 8].includes(Math.floor(type / 100));

/** Null stands for a line that is not a bus. */
const readLines = (feed: FeedArchive, onlyAgencyId: string) =>
  readById(feed, 'routes', (row, id): Line | null => {
    const type = row.integer('route_type', 0, 9999);
    if (!isBus(type)) {
      return null;
    }
    const text = (column: string) => feed.faults.text('routes', row, column);
    const name = text('route_short_name') || text('route_long_name') || id;
    const agencyId = row.cell('agency_id') || onlyAgencyId;
    return {id, name, type, ...(agencyId && {agencyId})};
  });

function frequencyIn(row: Row): Frequency {
  const startS = clockIn(row, 'start_time');
  const endS = clockIn(row, 'end_time');
  if (endS < startS) {
    row.reject('end_time', 'is before start_time.');
  }
  return {
    startS,
    endS,
    headwayS: row.integer('headway_secs', 1, 1_000_000),
    exact: optionIn(row, 'exact_times', 1) === 1,
  };
}

async function addFrequencies(feed: FeedArchive, trips: ById<FeedTrip | null>) {
  const seen = new Set<string>();
  const rows = await feed.read('frequencies', row => {
    const trip = lookUp(row, 'trip_id', trips, 'trips.txt');
    if (trip && !seen.has(wholeRow(row))) {
      seen.add(wholeRow(row));
      trip.frequencies ??= [];
      trip.frequencies.push(frequencyIn(row));
    }
  });
  feed.refuseExcess('frequencies', rows);
  // Its stop times are only a pattern, and would be taken for a bus.
  for (const [id, trip] of trips) {
    if (trip?.frequencies?.length === 0) {
      trips.set(id, undefined);
    }
  }
}

/** Null stands for a trip that is not by bus. */
export async function readTrips(
  feed: FeedArchive,
  services: ById<Service>,
  onlyAgencyId: string,
) {
  const lines = await readLines(feed, onlyAgencyId);
  const trips = await readById(feed, 'trips', (row, id): FeedTrip | null => {
    const line = lookUp(row, 'route_id', lines, 'routes.txt');
    const access = accessIn(row, 'wheelchair_accessible');
    return (
      line && {
        id,
        line,
        direction: optionIn(row, 'direction_id', 1),
        service: lookUp(row, 'service_id', services, 'either calendar'),
        headsign: feed.faults.text('trips', row, 'trip_headsign'),
        ...(access && {access}),
      }
    );
  });
  if (feed.has('frequencies')) {
    await addFrequencies(feed, trips);
  }
  return trips;
}
