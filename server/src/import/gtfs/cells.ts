import {DateTime} from 'luxon';

import {DAY_S} from '../../transit/calendar';
import {type DayNumber, parseClock} from '../../transit/timetable';
import type {Row} from '../table/Row';

const LONGEST_SERVICE_DAY_S = 7 * DAY_S;

export function clockIn(row: Row, column: string): number {
  const seconds = parseClock(row.required(column));
  return seconds !== undefined && seconds < LONGEST_SERVICE_DAY_S
    ? seconds
    : row.reject(column, 'is not a time like 08:05:00 or 25:10:00.');
}

export function dayIn(row: Row, column: string): DayNumber {
  const text = row.required(column);
  return /^\d{4}-?\d\d-?\d\d$/.test(text) &&
    DateTime.fromISO(text, {zone: 'utc'}).isValid
    ? Number(text.replaceAll('-', ''))
    : row.reject(column, 'is not a date like 20250608.');
}

/** One of GTFS's numbered options. Blank stands for 0, and a spreadsheet may have saved 1 as 1.0. */
export const optionIn = (row: Row, column: string, highest: number) =>
  row.cell(column) ? row.integer(column, 0, highest) : 0;

/** The row's id, which no earlier row may have. */
export function newId(row: Row, column: string, seen: Map<string, unknown>) {
  const id = row.required(column);
  return seen.has(id) ? row.reject(column, 'is in an earlier row too.') : id;
}

/** What the row refers to in another table. */
export function lookUp<T>(
  row: Row,
  column: string,
  known: Map<string, T>,
  table: string,
): T {
  const found = known.get(row.required(column));
  return found === undefined
    ? row.reject(column, `is not in ${table}.`)
    : found;
}
