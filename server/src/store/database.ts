import {mkdirSync} from 'node:fs';
import path from 'node:path';

import {Kysely} from 'kysely';

import {InputError} from '../InputError';
import {errorKind} from '../log';
import {Refusal} from '../Refusal';
import {DatabaseDownError} from './DatabaseDownError';
import {migrate} from './migrations';
import {sqliteDialect} from './sqlite';
import type {Tables} from './tables';

export type Queries = Kysely<Tables>;

export interface Database {
  read<T>(work: (db: Queries) => Promise<T>): Promise<T>;
  /** One transaction, which is on disk by the time that this resolves. */
  write<T>(work: (db: Queries) => Promise<T>): Promise<T>;
  /** Why the last write that reached the database failed. A full disk fails writes, but not reads. */
  writeFault(): DatabaseDownError | undefined;
  close(): Promise<void>;
}

interface DatabaseLocation {
  /** PostgreSQL's address. Without it, SQLite in `dataDir` is used. */
  databaseUrl?: string;
  dataDir: string;
}

/** SQLSTATE classes for bad data, broken constraints and bad SQL, and their like in SQLite and JavaScript. */
const OUR_OWN_FAULT =
  /^(22|23|42(?!501)|SQLITE_(CONSTRAINT|ERROR|MISMATCH|RANGE)|TypeError|RangeError)/;

async function tellingOutages<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const isOutage = !(
      error instanceof Refusal ||
      error instanceof InputError ||
      OUR_OWN_FAULT.test(errorKind(error))
    );
    throw isOutage ? new DatabaseDownError(error) : error;
  }
}

export const sqliteFile = (dataDir: string) =>
  path.join(dataDir, 'navmap.sqlite');

/** Creates the tables, or brings them up to date. */
export function openDatabase({
  databaseUrl,
  dataDir,
}: DatabaseLocation): Promise<Database> {
  return tellingOutages(async () => {
    if (!databaseUrl) {
      mkdirSync(dataDir, {recursive: true, mode: 0o700});
    }
    const db = new Kysely<Tables>({
      dialect: databaseUrl
        ? (await import('./postgres')).postgresDialect(databaseUrl)
        : sqliteDialect(sqliteFile(dataDir)),
    });
    try {
      await migrate(db, databaseUrl ? 'bytea' : 'blob');
    } catch (error) {
      await db.destroy();
      throw error;
    }
    let writeFault: DatabaseDownError | undefined;
    return {
      read: work => tellingOutages(() => work(db)),
      async write(work) {
        try {
          const result = await tellingOutages(() =>
            db.transaction().execute(work),
          );
          writeFault = undefined;
          return result;
        } catch (error) {
          writeFault = error instanceof DatabaseDownError ? error : writeFault;
          throw error;
        }
      },
      writeFault: () => writeFault,
      close: () => db.destroy(),
    };
  });
}
