import {DateTime} from 'luxon';

import type {DayNumber, Service, Timetable} from './timetable';

export const DAY_S = 24 * 3600;

export interface ServiceDay {
  number: DayNumber;
  /** Monday is 0. */
  weekday: number;
  /** The Unix time that its clock times count from. */
  startS: number;
}

function serviceDay(date: DateTime): ServiceDay {
  return {
    number: date.year * 10_000 + date.month * 100 + date.day,
    weekday: date.weekday - 1,
    // GTFS counts from 12 hours before noon, which is not midnight on a day when the clocks change.
    startS: date.startOf('day').set({hour: 12}).toSeconds() - DAY_S / 2,
  };
}

const localTime = ({timeZone}: Timetable, nowMs: number) =>
  DateTime.fromMillis(nowMs, {zone: timeZone});

/** Every day whose buses may be on the road from now until this time tomorrow. */
export function serviceDaysAround(
  timetable: Timetable,
  nowMs: number,
): ServiceDay[] {
  const today = localTime(timetable, nowMs);
  // One day more than the timetable needs, for a bus that is late.
  const back = Math.floor(timetable.latestS / DAY_S) + 1;
  return Array.from({length: back + 2}, (_, i) =>
    serviceDay(today.plus({days: i - back})),
  );
}

export function runsOn(service: Service, day: ServiceDay): boolean {
  return (
    service.exceptions.get(day.number) ??
    (day.number >= service.firstDay &&
      day.number <= service.lastDay &&
      (service.weekdays & (1 << day.weekday)) !== 0)
  );
}

export function hasRunOut(timetable: Timetable, nowMs: number): boolean {
  return localTime(timetable, nowMs).toISODate()! > timetable.lastDay;
}
