import type {Access} from '@navmap/core';
import {DateTime} from 'luxon';

import {DAY_S} from '../../transit/calendar';
import {type DayNumber, parseClock} from '../../transit/timetable';
import type {Row} from '../table/Row';
import {KNOCK_ON} from './Faults';
import {type FeedArchive, KEY_COLUMNS, type TableName} from './FeedArchive';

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

/** A value that GTFS lacks says nothing, as 0 does. */
export const accessIn = (row: Row, column: string): Access | undefined =>
  ([undefined, 'yes', 'no'] as const)[
    Number(row.cell(column).replace(',', '.'))
  ];

/** Undefined stands for a row that was left out. */
export type ById<T> = Map<string, T | undefined>;

export const wholeRow = (row: Row) =>
  JSON.stringify(row.header.names.map(name => row.cell(name)));

/** Reads a table whose rows each have an id. A row that stands twice is read once. */
export async function readById<T>(
  feed: FeedArchive,
  table: TableName,
  read: (row: Row, id: string) => T,
): Promise<ById<T>> {
  const column = KEY_COLUMNS[table];
  const records: ById<T> = new Map();
  const seen = new Map<string, string>();
  const rows = await feed.read(table, row => {
    const id = row.required(column);
    if (!seen.has(id)) {
      seen.set(id, wholeRow(row));
      records.set(
        id,
        feed.faults.attempt(table, () => read(row, id)),
      );
    } else if (seen.get(id) !== wholeRow(row)) {
      // There is no telling which of the two is right.
      records.set(id, undefined);
      row.reject(column, 'is in an earlier row too, with other values.');
    }
  });
  feed.refuseExcess(table, rows);
  return records;
}

/** What the row refers to in another table. */
export function lookUp<T>(
  row: Row,
  column: string,
  known: ById<T>,
  table: string,
): T {
  const id = row.required(column);
  const found = known.get(id);
  if (found === undefined && known.has(id)) {
    throw KNOCK_ON;
  }
  return found === undefined
    ? row.reject(column, `is not in ${table}.`)
    : found;
}
