import {
  accessStates,
  editions,
  facilityTypes,
  floorSchema,
  idSchema,
} from '@navmap/core';
import {DateTime} from 'luxon';

import {oneLine} from '../osm/notes';
import {columnKey, type Row} from '../table/Row';
import {unguardText} from './spreadsheetCsv';
import type {Field, Fields} from './teamRecords';

/** A blank cell changes nothing, so this word stands for "no value". */
export const NONE = '(none)';

const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 1000;
/** About a centimetre, and as much as a spreadsheet keeps. */
const DEGREE_DECIMALS = 7;

/** With the words that spreadsheets in other languages save for TRUE and FALSE. */
const YES = /^(yes|y|true|1([.,]0+)?|wahr|vrai|verdadero|vero|waar|tosi)$/i;
const NO = /^(no|n|false|0([.,]0+)?|falsch|faux|falso|onwaar|epätosi)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|REF!|VALUE!|DIV\/0!|NUM!|ERROR!|#+)$/;
const BEACON_ID =
  /^([\da-f]{8})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{12})[-:+_/ ](\d+)[-:+_/ ](\d+)$/i;
const MAX_BEACON_NUMBER = 65_535;

/** A cell that holds one of a few words, which an input method may have typed in full-width letters. */
export const keywordIn = (row: Row, column: string) =>
  row.cell(column).normalize('NFKC').toLowerCase();

export const isNone = (row: Row, column: string) =>
  keywordIn(row, column) === NONE;

export function yesOrNo(row: Row, column: string): boolean {
  const cell = keywordIn(row, column);
  return (
    YES.test(cell) ||
    (NO.test(cell) ? false : row.reject(column, 'is not yes or no.'))
  );
}

export function oneOf<T extends string>(
  row: Row,
  column: string,
  choices: readonly T[],
): T {
  const key = columnKey(keywordIn(row, column));
  return (
    choices.find(choice => columnKey(choice) === key) ??
    row.reject(column, `is not one of: ${choices.join(', ')}.`)
  );
}

function text(row: Row, column: string, maxLength: number): string {
  const value = oneLine(unguardText(row.text(column))).normalize();
  if (SPREADSHEET_ERROR.test(value)) {
    row.reject(column, "is a spreadsheet's error, not a value.");
  }
  if (isNone(row, column) || value === '') {
    row.fail(column, 'It cannot be emptied.');
  }
  return value.length <= maxLength
    ? value
    : row.reject(column, `is longer than ${maxLength} characters.`);
}

const name = (row: Row, column: string) => text(row, column, MAX_NAME_LENGTH);
const note = (row: Row, column: string) =>
  isNone(row, column) ? '' : text(row, column, MAX_NOTE_LENGTH);

export function idIn(row: Row, column: string): string {
  if (/^\d[.,]\d+e\+\d+$/i.test(row.required(column))) {
    row.reject(column, 'is a long number that a spreadsheet has rounded.');
  }
  // Room is left for the ending that an unmapped door's id gets.
  return text(row, column, idSchema.maxLength! - '-door'.length);
}

/** In the form that phones report: `uuid:major:minor`. */
export function beaconIdOf(id: string): string | undefined {
  const parts = BEACON_ID.exec(id)?.slice(1) ?? [];
  const numbers = parts.splice(-2).map(Number);
  return parts.length > 0 && Math.max(...numbers) <= MAX_BEACON_NUMBER
    ? [parts.join('-').toLowerCase(), ...numbers].join(':')
    : undefined;
}

function editionsIn(row: Row, column: string) {
  const words: string[] = keywordIn(row, column).match(/\p{L}+/gu) ?? [];
  const named = editions.filter(
    edition => words.includes(edition) || words.includes('both'),
  );
  const known = [...editions, 'both', 'and'];
  return named.length > 0 && words.every(word => known.includes(word))
    ? named
    : row.reject(column, 'is not blind, wheelchair or both.');
}

function accessIn(row: Row, column: string) {
  const cell = keywordIn(row, column);
  if (YES.test(cell) || NO.test(cell)) {
    return YES.test(cell) ? 'yes' : 'no';
  }
  return oneOf(row, column, accessStates);
}

/** As spreadsheets save a date. No country writes the month first with dots. */
const DAY_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy.M.d',
  'd.M.yyyy',
  'd/M/yyyy',
  'M/d/yyyy',
  'd-M-yyyy',
  'M-d-yyyy',
  'd MMM yyyy',
  'd MMMM yyyy',
];

function dayIn(row: Row, column: string): string {
  const cell = keywordIn(row, column).replace(/^'|[ t]00:00(:00)?$/g, '');
  const [day, other] = new Set(
    DAY_FORMATS.flatMap(
      format =>
        DateTime.fromFormat(cell, format, {
          zone: 'utc',
          locale: 'en',
        }).toISODate() ?? [],
    ),
  );
  const fault = other
    ? `could be ${day} or ${other}, so write the year first`
    : 'is not a date like 2027-01-31';
  return day && !other
    ? day
    : row.reject(
        column,
        `${fault}. In a spreadsheet, put an apostrophe before it.`,
      );
}

const degrees = (value: number) => Number(value.toFixed(DEGREE_DECIMALS));
const floors = floorSchema.unwrap();

type Readers = {
  [F in Exclude<Field, 'updatedAt'>]: (row: Row, column: F) => Fields[F];
};

/** How a cell that is not blank is read. */
export const READERS: Readers = {
  placeId: idIn,
  type: (row, column) => oneOf(row, column, facilityTypes),
  name,
  address: note,
  category: (row, column) =>
    name(row, column)
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\d]+/gu)
      ?.join('_') ?? row.reject(column, 'is not a word like library.'),
  buildingId: (row, column) => (isNone(row, column) ? null : idIn(row, column)),
  floor: (row, column) =>
    isNone(row, column)
      ? null
      : row.integer(column, floors.minValue!, floors.maxValue!) + 0,
  lat: (row, column) => degrees(row.latitude(column)),
  lng: (row, column) => degrees(row.longitude(column)),
  access: accessIn,
  stepFree: yesOrNo,
  editions: editionsIn,
  note,
  accessibilityNote: note,
  announceText: name,
  until: dayIn,
  removed: yesOrNo,
};

/** A value as `READERS` takes it back. */
export function cellOf(value: Fields[Field]): string | number {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  if (typeof value === 'number') {
    return degrees(value);
  }
  return Array.isArray(value) ? value.join(' ') : value || NONE;
}
