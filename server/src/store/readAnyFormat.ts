import {chunksOf, formatOf, readPart} from './cityParts';
import {FIRST_FORMAT, readFirstFormat} from './convertFirstRelease';
import type {Database} from './database';

/** A part as it was stored, by whichever release. */
export async function readAnyFormat(database: Database, id: string) {
  return (await formatOf(database, id)) === FIRST_FORMAT
    ? {isFirst: true, value: await readFirstFormat(chunksOf(database, id))}
    : {isFirst: false, value: await readPart(database, id)};
}
