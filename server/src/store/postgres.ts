import {Socket} from 'node:net';

import {type Dialect, PostgresDialect} from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 4000;
const IDLE_TIMEOUT_MS = 6000;
/** Longer than an idle connection is kept, and shorter than the app's 10 s. */
const SILENCE_TIMEOUT_MS = 8000;

/** Unlike pg's `query_timeout`, this ends the connection, so a hung one never goes back to the pool. */
function socketThatGivesUp() {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_TIMEOUT_MS, () =>
    socket.destroy(
      Object.assign(new Error('It stopped answering'), {code: 'ETIMEDOUT'}),
    ),
  );
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    stream: socketThatGivesUp,
  });
  // A lost connection fails its next query, and the pool replaces it. Unheard, the event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new PostgresDialect({pool});
}
