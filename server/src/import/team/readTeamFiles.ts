import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {Readable} from 'node:stream';

import {InputError} from '../../InputError';
import {megabytes} from '../osm/read/limits';
import {readTable} from '../table/readTable';
import type {Row} from '../table/Row';
import {ALIASES} from './columns';
import {type Shape, shapesIn} from './readShapes';

const MAX_FILE_BYTES = 64 * 1024 * 1024;

/** A row of a CSV, or a feature of a GeoJSON file. Each knows where it is from, for errors. */
export type TeamRow = Row | Shape;

export const isGeoJsonName = (file: string) => /json$/i.test(file);

async function contentOf(file: string, name: string): Promise<Buffer> {
  const unreadable = (error: Error) => {
    throw new InputError(
      `${name}: The file cannot be read (${error.message}).`,
    );
  };
  const {size} = await stat(file).catch(unreadable);
  if (size > MAX_FILE_BYTES) {
    throw new InputError(
      `${name}: The file is ${megabytes(size)}, and the limit is ${megabytes(MAX_FILE_BYTES)}. Split it.`,
    );
  }
  return readFile(file).catch(unreadable);
}

export async function readTeamFiles(files: string[]): Promise<TeamRow[]> {
  const rows: TeamRow[][] = [];
  for (const file of files) {
    const name = path.basename(file);
    const content = await contentOf(file, name);
    if (isGeoJsonName(name)) {
      rows.push(shapesIn(new TextDecoder().decode(content), name));
      continue;
    }
    const table: Row[] = [];
    const shape = {keyColumn: 'id', aliases: ALIASES};
    await readTable(name, Readable.from([content]), shape, row =>
      table.push(row),
    );
    rows.push(table);
  }
  return rows.flat();
}
