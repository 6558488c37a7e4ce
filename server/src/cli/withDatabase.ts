import {existsSync} from 'node:fs';

import {InputError} from '../InputError';
import {readSettings} from '../settings';
import {type Database, openDatabase, sqliteFile} from '../store/database';

type Work<T> = (database: Database) => Promise<T>;

export async function withDatabase<T>(dataDir: string, work: Work<T>) {
  const database = await openDatabase({...readSettings(process.env), dataDir});
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** For commands that only read: a mistyped folder must not pass for an empty database. */
export function withExistingDatabase<T>(dataDir: string, work: Work<T>) {
  const {databaseUrl} = readSettings(process.env);
  if (!databaseUrl && !existsSync(sqliteFile(dataDir))) {
    throw new InputError(
      `There is no database in ${dataDir}. Name its folder with --data.`,
    );
  }
  return withDatabase(dataDir, work);
}
