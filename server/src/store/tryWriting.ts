import {randomBytes, randomUUID} from 'node:crypto';

import type {Database} from './database';

/** More than any request writes, and more than the spare room in a page. */
const TRIAL_BYTES = 32 * 1024;

/** Throws unless the database has room for a write. It leaves nothing behind. */
export const tryWriting = (database: Database) =>
  database.write(async db => {
    const id = randomUUID();
    await db
      .insertInto('city_parts')
      .values({id, format: 0, bytes: 0, created_at: ''})
      .execute();
    await db
      .insertInto('city_chunks')
      .values({part_id: id, position: 0, content: randomBytes(TRIAL_BYTES)})
      .execute();
    await db.deleteFrom('city_parts').where('id', '=', id).execute();
  });
