import {readSettings} from '../settings';
import {type Database, openDatabase} from '../store/database';

export async function withDatabase<T>(
  dataDir: string,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase({...readSettings(process.env), dataDir});
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
