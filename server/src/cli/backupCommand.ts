import {existsSync} from 'node:fs';
import {mkdir, open, rename, rm} from 'node:fs/promises';

import {sql} from 'kysely';

import {InputError} from '../InputError';
import {readSettings} from '../settings';
import {sqliteFile} from '../store/database';
import {withExistingDatabase} from './withDatabase';

/** Copying the file of a database in use can miss its last writes, or tear it. SQLite's own copy does neither. */
export async function backupCommand(folder: string, {data}: {data: string}) {
  if (readSettings(process.env).databaseUrl) {
    throw new InputError('DATABASE_URL is set: back it up with pg_dump.');
  }
  const copy = sqliteFile(folder);
  if (existsSync(copy)) {
    throw new InputError(
      `${folder} already holds a database. Name a new folder.`,
    );
  }
  const unfinished = `${copy}.unfinished`;
  await withExistingDatabase(data, async database => {
    await mkdir(folder, {recursive: true, mode: 0o700});
    await rm(unfinished, {force: true});
    await database.read(db => sql`vacuum into ${unfinished}`.execute(db));
  });
  const file = await open(unfinished, 'r+');
  await file.sync().finally(() => file.close());
  await rename(unfinished, copy);
  console.log(`Backed up to ${folder}. To restore it, use it as --data.`);
}
