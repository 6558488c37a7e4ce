import {sql} from 'kysely';

import type {Database, Queries} from './database';
import {PART_KINDS} from './parts';

interface Definition {
  type: 'table' | 'index';
  name: string;
  text: string;
}

const PART_COLUMN: Partial<Record<string, string>> = {
  city_parts: 'id',
  city_chunks: 'part_id',
};

async function copyRows(db: Queries) {
  const {rows} = await sql<Definition>`
    select type, name, sql as text from main.sqlite_master where sql is not null order by type desc
  `.execute(db);
  const partsInUse = sql.raw(
    PART_KINDS.map(kind => `select ${kind} from main.current_city`).join(
      ' union ',
    ),
  );
  for (const {type, name, text} of rows) {
    await sql
      .raw(text.replace(/^create (unique )?\w+ /i, '$&copy.'))
      .execute(db);
    const column = PART_COLUMN[name];
    if (type === 'table') {
      await sql`
        insert into ${sql.id('copy', name)} select * from ${sql.id('main', name)}
        ${column ? sql`where ${sql.id(column)} in (${partsInUse})` : sql``}
      `.execute(db);
    }
  }
}

/**
 * Copies a SQLite database, as it is at one moment, into an empty file. Unlike `vacuum into`, it leaves out the parts
 * that no city uses: one that an import has mended may be too damaged to read or to delete.
 */
export const copyDatabase = (database: Database, file: string) =>
  database.read(pool =>
    pool.connection().execute(async db => {
      await sql`attach ${file} as copy`.execute(db);
      // A plain transaction takes no lock that a server would wait for.
      await sql`begin`.execute(db);
      await sql`pragma defer_foreign_keys = on`.execute(db);
      await copyRows(db);
      await sql`commit`.execute(db);
      await sql`detach copy`.execute(db);
    }),
  );
