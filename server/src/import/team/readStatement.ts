import {z} from 'zod';

import type {Row} from '../table/Row';
import {cellOf, isNone, READERS, yesOrNo} from './cells';
import type {Subject} from './columns';
import {unguardText} from './spreadsheetCsv';
import {type Correction, FIELDS} from './teamRecords';

export interface Statement {
  subject: Subject;
  stated: Correction;
  /** The `updatedAt` that the row asks for. */
  time?: string;
  /** Of a row from an export, only what is new is stated. */
  origin: 'typed' | 'edited' | 'untouched';
}

/** What a row says, field by field. `current` is the record before this import. */
export function readStatement(
  {row, kind, id}: Subject,
  current: Correction = {},
): Correction {
  const stated: Record<string, unknown> = {};
  for (const field of FIELDS[kind].all) {
    const cell = unguardText(row.cell(field));
    const value = current[field];
    if (!cell || field === 'updatedAt') {
      continue;
    }
    if (value !== undefined && cell === String(cellOf(value))) {
      // The map may hold what a row could not add, such as a very long note.
      stated[field] = value;
    } else if (
      kind === 'facility' &&
      field === 'placeId' &&
      isNone(row, field)
    ) {
      stated[field] = id;
    } else if (typeof value === 'string' && hasLostLetters(cell, value)) {
      row.reject(field, 'has lost letters. Save the file as "CSV UTF-8".');
    } else {
      const read = READERS[field] as (from: Row, column: string) => unknown;
      stated[field] = read(row, field);
    }
  }
  return withAccessible(row, stated);
}

/** Saving in a code page turns each letter that it lacks into a question mark. */
function hasLostLetters(cell: string, before: string): boolean {
  const [letters, earlier] = [[...cell], [...before]];
  return (
    letters.length === earlier.length &&
    letters.every(
      (letter, i) =>
        letter === earlier[i] || (letter === '?' && earlier[i] > '\x7f'),
    )
  );
}

/** `accessible` is the short form of `access`, and must agree with it where a row has both. */
function withAccessible(row: Row, stated: Correction): Correction {
  if (!row.cell('accessible')) {
    return stated;
  }
  const accessible = yesOrNo(row, 'accessible');
  if (stated.access && accessible !== (stated.access === 'yes')) {
    row.reject(
      'accessible',
      `contradicts access, which is ${stated.access}. Leave one of them blank.`,
    );
  }
  return {access: accessible ? 'yes' : 'no', ...stated};
}

/** The row's own `updatedAt`, where it is a whole time that no spreadsheet has reworded. */
export const statedTime = (row: Row) =>
  z.iso.datetime({offset: true}).safeParse(row.cell('updatedAt')).data;
