import {chmodSync, existsSync, statSync, writeFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';

import {
  type CompiledQuery,
  type DatabaseConnection,
  DeleteQueryNode,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import Libsql from 'libsql/promise';

import {errorKind} from '../log';

const LOCK_WAIT_MS = 5000;
/** SQLite's own wait looks so seldom that it misses the gaps between an import's writes. */
const LOCK_RETRY_MS = 2;

/** A file that only its owner can read. SQLite gives the files beside it the same mode. */
export const createPrivateFile = (file: string) =>
  writeFileSync(file, '', {flag: 'a', mode: 0o600});

/** Release 0.1.0 left its files open to every user. What their owner has granted to a group stays. */
function closeToOthers(file: string) {
  const stats = statSync(file, {throwIfNoEntry: false});
  if (stats && stats.uid === process.getuid?.() && stats.mode & 0o007) {
    chmodSync(file, stats.mode & 0o770);
  }
}

/** One connection, which callers take in turn. libsql waits for locks and for the disk on another thread. */
class LibsqlDriver implements Driver, DatabaseConnection {
  private readonly database: Libsql & {inTransaction: boolean};
  private lastInLine = Promise.resolve();
  private endTurn = () => {};
  private logHoldsDeletedRows = false;

  constructor(file: string) {
    this.database = new Libsql(file, {timeout: LOCK_WAIT_MS}) as never;
  }

  async init() {
    await this.whenUnlocked('pragma journal_mode = wal');
    await this.database.exec(`
      pragma synchronous = full;
      pragma foreign_keys = on;
      pragma secure_delete = on;
    `);
  }

  async acquireConnection() {
    const turnBefore = this.lastInLine;
    let endTurn!: () => void;
    this.lastInLine = new Promise(resolve => (endTurn = resolve));
    await turnBefore;
    this.endTurn = endTurn;
    return this;
  }

  async releaseConnection() {
    this.endTurn();
  }

  beginTransaction() {
    return this.whenUnlocked('begin immediate');
  }

  async commitTransaction() {
    await this.database.exec('commit');
    if (this.logHoldsDeletedRows) {
      // `secure_delete` blanks the main file only. If a backup is in the way, the next deletion empties the log.
      await this.database
        .exec('pragma wal_checkpoint(truncate)')
        .catch(() => {});
      this.logHoldsDeletedRows = false;
    }
  }

  async rollbackTransaction() {
    // On a full disk SQLite has rolled back already, and the complaint about that would hide the cause.
    if (this.database.inTransaction) {
      await this.database.exec('rollback');
    }
  }

  async destroy() {
    await this.acquireConnection();
    this.database.close();
  }

  async executeQuery<Row>(compiled: CompiledQuery): Promise<QueryResult<Row>> {
    const {sql, parameters, query} = compiled;
    this.logHoldsDeletedRows ||= DeleteQueryNode.is(query);
    const statement = await this.database.prepare(sql);
    return statement.reader
      ? {rows: await statement.all(parameters)}
      : {rows: [], numAffectedRows: BigInt(statement.run(parameters).changes)};
  }

  async *streamQuery<Row>(compiled: CompiledQuery) {
    yield this.executeQuery<Row>(compiled);
  }

  private async whenUnlocked(statement: string) {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        await this.database.exec(`pragma busy_timeout = 0; ${statement}`);
        return;
      } catch (error) {
        if (
          !errorKind(error).startsWith('SQLITE_BUSY') ||
          performance.now() > deadline
        ) {
          throw error;
        }
      } finally {
        await this.database.exec(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
      }
      await sleep(LOCK_RETRY_MS);
    }
  }
}

/** Puts migrations in a transaction, so that neither a kill nor a second process leaves half of one. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  // Closing a file drops every lock that this process holds on it, so one that exists is left alone.
  if (!existsSync(file)) {
    createPrivateFile(file);
  }
  [file, `${file}-wal`].forEach(closeToOthers);
  return {
    createDriver: () => new LibsqlDriver(file),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
