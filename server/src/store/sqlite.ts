import {setTimeout as sleep} from 'node:timers/promises';

import {type Dialect, SqliteAdapter, SqliteDialect, SqliteDriver} from 'kysely';
import Libsql from 'libsql';
import AsyncLibsql from 'libsql/promise';

import {errorKind} from '../log';

const LOCK_WAIT_MS = 5000;
const LOCK_RETRY_MS = 2;

/** Waits for the write lock, and for the disk, without blocking the requests that need no database. */
class PatientDriver extends SqliteDriver {
  constructor(private readonly database: Libsql.Database) {
    super({database});
  }

  override async beginTransaction() {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        this.database.exec('pragma busy_timeout = 0; begin immediate');
        return;
      } catch (error) {
        if (
          !errorKind(error).startsWith('SQLITE_BUSY') ||
          performance.now() > deadline
        ) {
          throw error;
        }
      } finally {
        this.database.exec(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
      }
      await sleep(LOCK_RETRY_MS);
    }
  }

  override async commitTransaction() {
    // Both of libsql's classes wrap the same handle. This one's `exec` runs on another thread.
    await AsyncLibsql.prototype.exec.call(this.database, 'commit');
  }
}

/** Puts migrations in a transaction, so that neither a kill nor a second process leaves half of one. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Libsql(file, {timeout: LOCK_WAIT_MS});
  database.exec(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
  `);
  return Object.assign(new SqliteDialect({database}), {
    createDriver: () => new PatientDriver(database),
    createAdapter: () => new TransactionalAdapter(),
  });
}
