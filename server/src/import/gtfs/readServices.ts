import {IANAZone} from 'luxon';

import type {Service} from '../../transit/timetable';
import type {Row} from '../table/Row';
import {type ById, dayIn, readById} from './cells';
import {KNOCK_ON} from './Faults';
import type {FeedArchive} from './FeedArchive';

// prettier-ignore
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const ADDED = 1;

/** Every time depends on the zone, so a fault here is not passed over. */
export async function readAgencies(feed: FeedArchive) {
  const column = 'agency_timezone';
  const rows: Row[] = [];
  await feed.read('agency', row => rows.push(row));
  const [first = feed.refuse('Its agency.txt names no agency.')] = rows;
  const timeZone = first.required(column);
  if (!IANAZone.isValidZone(timeZone)) {
    first.reject(column, 'is not a time zone like Europe/Berlin.');
  }
  rows
    .find(row => row.cell(column) !== timeZone)
    ?.reject(column, `differs from ${timeZone}. A feed has one time zone.`);
  return {
    timeZone,
    onlyAgencyId: rows.length === 1 ? first.cell('agency_id') : '',
  };
}

function weeklyService(row: Row): Service {
  const firstDay = dayIn(row, 'start_date');
  const lastDay = dayIn(row, 'end_date');
  if (lastDay < firstDay) {
    row.reject('end_date', 'is before start_date.');
  }
  const weekdays = WEEKDAYS.reduce(
    (bits, day, i) => bits | (row.integer(day, 0, 1) << i),
    0,
  );
  return {weekdays, firstDay, lastDay, exceptions: new Map()};
}

export async function readServices(feed: FeedArchive) {
  if (!feed.has('calendar') && !feed.has('calendar_dates')) {
    feed.fail('It has neither calendar.txt nor calendar_dates.txt.');
  }
  const services: ById<Service> = feed.has('calendar')
    ? await readById(feed, 'calendar', weeklyService)
    : new Map();
  if (feed.has('calendar_dates')) {
    const rows = await feed.read('calendar_dates', row => {
      const id = row.required('service_id');
      const runs = row.integer('exception_type', 1, 2) === ADDED;
      const day = dayIn(row, 'date');
      if (services.has(id) && !services.get(id)) {
        throw KNOCK_ON;
      }
      const service = services.get(id) ?? {
        weekdays: 0,
        firstDay: 0,
        lastDay: 0,
        exceptions: new Map(),
      };
      services.set(id, service);
      service.exceptions.set(day, runs);
    });
    feed.refuseExcess('calendar_dates', rows);
  }
  return services;
}

/** As an ISO date, or undefined where none of them ever runs. */
export function lastDayOf(services: Service[]): string | undefined {
  const last = services
    .flatMap(({weekdays, lastDay, exceptions}) => [
      weekdays ? lastDay : 0,
      ...[...exceptions].map(([day, runs]) => (runs ? day : 0)),
    ])
    .reduce((a, b) => Math.max(a, b), 0);
  return last ? String(last).replace(/(..)(..)$/, '-$1-$2') : undefined;
}
