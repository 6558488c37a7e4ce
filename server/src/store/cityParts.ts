import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';

import {DamagedPackError, decodePack, PACK_VERSION} from '@navmap/engine';

import {InputError} from '../InputError';
import type {Database} from './database';
import {DatabaseDownError} from './DatabaseDownError';
import {PART_KINDS} from './parts';
import {blocksOf} from './readyPacks';

/** SQLite has one write lock, so a transaction is short, and a server that wants the lock gets a gap after it. */
const CHUNKS_PER_WRITE = 8;
const GAP_BETWEEN_WRITES_MS = 3;
const CHUNKS_PER_READ = 4;
/** By then, a part that no city uses was left by an import that was killed. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** Writes in short transactions. No reader looks at a part until `current_city` points to it. */
export async function writePart(
  database: Database,
  value: unknown,
  id: string = randomUUID(),
): Promise<string> {
  const created_at = new Date().toISOString();
  await database.write(db =>
    db
      .insertInto('city_parts')
      .values({id, format: PACK_VERSION, bytes: 0, created_at})
      .execute(),
  );
  let chunks: {part_id: string; position: number; content: Uint8Array}[] = [];
  async function flush() {
    await database.write(db =>
      db.insertInto('city_chunks').values(chunks).execute(),
    );
    chunks = [];
  }
  let position = 0;
  // The next blocks are made while the disk takes the last ones.
  const blocks: AsyncIterable<Uint8Array> = Readable.from(blocksOf(value), {
    highWaterMark: CHUNKS_PER_WRITE,
  });
  for await (const block of blocks) {
    if (chunks.length === CHUNKS_PER_WRITE) {
      await flush();
      await sleep(GAP_BETWEEN_WRITES_MS);
    }
    const content = Buffer.from(block.buffer, block.byteOffset, block.length);
    chunks.push({part_id: id, position: position++, content});
  }
  await flush();
  return id;
}

/** The part's version. */
export async function formatOf(database: Database, id: string) {
  const part = await database.read(db =>
    db
      .selectFrom('city_parts')
      .select('format')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (!part) {
    throw new DamagedPackError('it is missing');
  }
  if (part.format > PACK_VERSION) {
    throw new InputError(
      'This city was imported by a newer navmap. Update navmap to open it.',
    );
  }
  return part.format;
}

/** A few at a time, so that requests are answered between them. */
export async function* chunksOf(database: Database, id: string) {
  for (let last = -1; ;) {
    const chunks = await database
      .read(db =>
        db
          .selectFrom('city_chunks')
          .select(['position', 'content'])
          .where('part_id', '=', id)
          .where('position', '>', last)
          .orderBy('position')
          .limit(CHUNKS_PER_READ)
          .execute(),
      )
      .catch(error => {
        throw error instanceof DatabaseDownError && error.isDamaged
          ? new DamagedPackError('the database cannot read it')
          : error;
      });
    if (chunks.length === 0) {
      return;
    }
    for (const {position, content} of chunks) {
      last = position;
      // libsql gives an ArrayBuffer, and pg a Buffer.
      yield ArrayBuffer.isView(content) ? content : new Uint8Array(content);
    }
  }
}

/** Throws a `DamagedPackError` when the part is not whole, as when a newer import has just cleared it away. */
export const readPart = (database: Database, id: string) =>
  decodePack(chunksOf(database, id), ([key], bytes) =>
    // The thread that cuts tiles reads the base map in place.
    key === 'basemap' ? new SharedArrayBuffer(bytes) : new ArrayBuffer(bytes),
  );

async function deletePart(database: Database, id: string) {
  const deleteSomeChunks = () =>
    database.write(db =>
      db
        .deleteFrom('city_chunks')
        .where('part_id', '=', id)
        .where(
          'position',
          'in',
          db
            .selectFrom('city_chunks')
            .select('position')
            .where('part_id', '=', id)
            .limit(4 * CHUNKS_PER_WRITE),
        )
        .executeTakeFirstOrThrow(),
    );
  while ((await deleteSomeChunks()).numDeletedRows) {
    await sleep(GAP_BETWEEN_WRITES_MS);
  }
  await database.write(db =>
    db.deleteFrom('city_parts').where('id', '=', id).execute(),
  );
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
          eb(
            'id',
            'in',
            PART_KINDS.map(kind => ref(kind)),
          ),
        ),
      )
      .select(['id', 'created_at'])
      .where('version', 'is', null)
      .execute(),
  );
  for (const {id, created_at} of unused) {
    if (doneWith.includes(id) || new Date(created_at) < abandonedBefore) {
      // One that is too damaged to delete must not keep the others.
      await deletePart(database, id).catch(() => {});
    }
  }
}
