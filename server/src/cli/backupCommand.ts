import {existsSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';

import {InputError} from '../InputError';
import {errorKind} from '../log';
import {readSettings} from '../settings';
import {copyDatabase} from '../store/copyDatabase';
import {sqliteFile} from '../store/database';
import {findDamage} from '../store/findDamage';
import {createPrivateFile} from '../store/sqlite';
import {withExistingDatabase} from './withDatabase';

/** Copying the file of a database in use can miss its last writes, or tear it. Copying its rows does neither. */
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
    await copyDatabase(database, unfinished).catch(async error => {
      await rm(unfinished, {force: true});
      throw errorKind(error) === 'SQLITE_FULL'
        ? new InputError(`No backup was made. The disk of ${folder} is full.`)
        : error;
    });
  });
  await rename(unfinished, copy);
  console.log(`Backed up to ${folder}. To restore it, use it as --data.`);
}
