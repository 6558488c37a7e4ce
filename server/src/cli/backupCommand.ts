import {existsSync} from 'node:fs';
import {mkdir, open, rename, rm} from 'node:fs/promises';

import {sql} from 'kysely';

import {InputError} from '../InputError';
import {errorKind} from '../log';
import {readSettings} from '../settings';
import {sqliteFile} from '../store/database';
import {findDamage} from '../store/findDamage';
import {createPrivateFile} from '../store/sqlite';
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
    const damage = await findDamage(database);
    if (damage.length > 0) {
      throw new InputError(`No backup was made. ${damage.join(' ')}`);
    }
    await mkdir(folder, {recursive: true, mode: 0o700});
    await rm(unfinished, {force: true});
    createPrivateFile(unfinished);
    await database
      .read(db => sql`vacuum into ${unfinished}`.execute(db))
      .catch(async error => {
        await rm(unfinished, {force: true});
        throw errorKind(error) === 'SQLITE_FULL'
          ? new InputError(`No backup was made. The disk of ${folder} is full.`)
          : error;
      });
  });
  const file = await open(unfinished, 'r+');
  await file.sync().finally(() => file.close());
  await rename(unfinished, copy);
  console.log(`Backed up to ${folder}. To restore it, use it as --data.`);
}
