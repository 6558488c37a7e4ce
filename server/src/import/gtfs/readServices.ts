import {IANAZone} from 'luxon';

import type {Service} from '../../transit/timetable';
import {dayIn, newId} from './cells';
import type {FeedArchive} from './FeedArchive';

// prettier-ignore
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const ADDED = 1;

export async function readTimeZone(feed: FeedArchive): Promise<string> {
  const column = 'agency_timezone';
  let zone: string | undefined;
  await feed.read('agency', row => {
    const own = row.required(column);
    if (!IANAZone.isValidZone(own)) {
      row.reject(column, 'is not a time zone like Europe/Berlin.');
    }
    zone ??= own;
    if (own !== zone) {
      row.reject(column, `differs from ${zone}. A feed has one time zone.`);
    }
  });
  return zone ?? feed.fail('Its agency.txt names no agency.');
}

export async function readServices(feed: FeedArchive) {
  if (!feed.has('calendar') && !feed.has('calendar_dates')) {
    feed.fail('It has neither calendar.txt nor calendar_dates.txt.');
  }
  const services = new Map<string, Service>();
  if (feed.has('calendar')) {
    await feed.read('calendar', row => {
      const firstDay = dayIn(row, 'start_date');
      const lastDay = dayIn(row, 'end_date');
      if (lastDay < firstDay) {
        row.reject('end_date', 'is before start_date.');
      }
      services.set(newId(row, 'service_id', services), {
        weekdays: WEEKDAYS.reduce(
          (bits, day, i) => bits | (row.integer(day, 0, 1) << i),
          0,
        ),
        firstDay,
        lastDay,
        exceptions: new Map(),
      });
    });
  }
  if (feed.has('calendar_dates')) {
    await feed.read('calendar_dates', row => {
      const id = row.required('service_id');
      const service = services.get(id) ?? {
        weekdays: 0,
        firstDay: 0,
        lastDay: 0,
        exceptions: new Map(),
      };
      services.set(id, service);
      const runs = row.integer('exception_type', 1, 2) === ADDED;
      service.exceptions.set(dayIn(row, 'date'), runs);
    });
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
