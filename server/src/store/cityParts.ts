import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {deserialize, serialize} from 'node:v8';

import {InputError} from '../InputError';
import type {Database} from './database';

/**
 * Stored with each part. When a part's shape changes, raise it and convert the older shape in `readPart`.
 * The encoding is V8's, which Node promises to go on reading.
 */
const PART_FORMAT = 1;
const CHUNK_BYTES = 1024 * 1024;
/** SQLite has one write lock, and a server that wants it needs a gap. */
const GAP_BETWEEN_CHUNKS_MS = 3;
/** By then, a part that no city uses was left by an import that was killed. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** Writes in short transactions. No reader looks at a part until `current_city` points to it. */
export async function writePart(
  database: Database,
  value: unknown,
): Promise<string> {
  const id = randomUUID();
  const encoded = serialize(value);
  await database.write(db =>
    db
      .insertInto('city_parts')
      .values({
        id,
        format: PART_FORMAT,
        bytes: encoded.length,
        created_at: new Date().toISOString(),
      })
      .execute(),
  );
  for (let position = 0; position < encoded.length; position += CHUNK_BYTES) {
    const content = encoded.subarray(position, position + CHUNK_BYTES);
    await database.write(db =>
      db
        .insertInto('city_chunks')
        .values({part_id: id, position, content})
        .execute(),
    );
    await sleep(GAP_BETWEEN_CHUNKS_MS);
  }
  return id;
}

/** Undefined when the part is not whole, as when a newer import has just cleared it away. */
export async function readPart(
  database: Database,
  id: string,
): Promise<unknown> {
  const part = await database.read(db =>
    db
      .selectFrom('city_parts')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (part && part.format > PART_FORMAT) {
    throw new InputError(
      'This city was imported by a newer navmap. Update navmap to open it.',
    );
  }
  const chunks = await database.read(db =>
    db
      .selectFrom('city_chunks')
      .select('content')
      .where('part_id', '=', id)
      .orderBy('position')
      .execute(),
  );
  const encoded = Buffer.concat(
    // libsql gives an ArrayBuffer, and pg a Buffer.
    chunks.map(({content}) =>
      Buffer.isBuffer(content) ? content : Buffer.from(content as ArrayBuffer),
    ),
  );
  return encoded.length === part?.bytes ? deserialize(encoded) : undefined;
}

/** Deletes those of `doneWith` that the current city does not use, and whatever killed imports left. */
export async function clearUnusedParts(
  database: Database,
  doneWith: (string | null)[],
) {
  const abandonedBefore = new Date(Date.now() - ABANDONED_AFTER_MS);
  const unused = await database.read(db =>
    db
      .selectFrom('city_parts')
      .leftJoin('current_city', join =>
        join.on(({eb, ref}) =>
          eb('id', 'in', [ref('map'), ref('timetable'), ref('team')]),
        ),
      )
      .select(['id', 'created_at'])
      .where('version', 'is', null)
      .execute(),
  );
  for (const {id, created_at} of unused) {
    if (doneWith.includes(id) || new Date(created_at) < abandonedBefore) {
      await database.write(db =>
        db.deleteFrom('city_parts').where('id', '=', id).execute(),
      );
    }
  }
}
