import {connect, createServer} from 'node:net';
import path from 'node:path';

import Libsql from 'libsql';

import {
  eventually,
  listenOnLoopback,
  newStore,
  POSTGRES,
  scratchFolder,
  serve,
  writeFile,
} from '../../__tests__/testServer';
import {listFeedback} from '../../accounts/feedback';
import {openDatabase, sqliteFile} from '../database';

const FEEDBACK = {
  body: {category: 'bug', text: 'It broke', appEdition: 'blind'},
};

/** A cable between the server and PostgreSQL that a test can pull. */
async function cableTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = [];
  let isPulled = false;
  const relay = createServer(client => {
    if (isPulled) {
      return client.destroy();
    }
    const database = connect(target);
    sockets.push(client, database);
    client.on('error', () => {}).pipe(database);
    database.on('error', () => {}).pipe(client);
  });
  url.host = `127.0.0.1:${await listenOnLoopback(relay)}`;
  return {
    url: url.href,
    pull() {
      isPulled = true;
      sockets.splice(0).forEach(socket => socket.destroy());
    },
    plugIn: () => (isPulled = false),
  };
}

(POSTGRES ? describe : describe.skip)('a dead PostgreSQL', () => {
  test('gives a clear error, leaves the map working, and recovers', async () => {
    const store = await newStore('PostgreSQL');
    const cable = await cableTo(store.databaseUrl);
    const {call, signIn, logged} = await serve(
      {...store, databaseUrl: cable.url},
      {count: 1},
    );
    const token = await signIn('ada@example.org');
    const expectHealth = status =>
      eventually(async () =>
        expect((await call('GET /health')).body.status).toBe(status),
      );

    cable.pull();
    for (const answer of [
      await call('POST /feedback', FEEDBACK),
      await call('GET /favourites?lat=31.2345', {token}),
      await call('POST /auth/code', {body: {contact: 'ada@example.org'}}),
    ]) {
      expect(answer).toMatchObject({
        status: 503,
        body: {code: 'database_unavailable'},
      });
    }
    await expectHealth('degraded');
    expect((await call('GET /places?q=library')).body.places).not.toEqual([]);

    cable.plugIn();
    await expectHealth('ok');
    expect((await call('GET /favourites', {token})).status).toBe(200);
    expect(logged.at(-1)).toBe('The database is available again.');
    expect(logged.join()).not.toMatch(new RegExp(`ada@|31\\.2345|${token}`));
  });
});

test('while another process holds the SQLite lock, the map answers and a write waits', async () => {
  const store = await newStore('SQLite');
  const {call} = await serve(store);
  const other = new Libsql(sqliteFile(store.dataDir));
  other.exec('begin immediate');
  const write = call('POST /feedback', FEEDBACK);
  for (let n = 0; n < 5; n++) {
    expect((await call('GET /city')).status).toBe(200);
  }
  expect(await listFeedback(store.database)).toEqual([]);
  other.exec('commit');
  other.close();
  expect((await write).status).toBe(204);
});

test('a database that cannot be opened is named with the cause, and no password', async () => {
  const dataDir = scratchFolder();
  const hangsUp = await listenOnLoopback(createServer(socket => socket.end()));
  const databaseUrl = `postgres://team:secret@127.0.0.1:${hangsUp}/city`;
  await expect(openDatabase({dataDir, databaseUrl})).rejects.toThrow(
    /^The database is not available: Connection terminated unexpectedly$/,
  );
  const notADatabase = writeFile('navmap.sqlite', 'x'.repeat(4096));
  await expect(
    openDatabase({dataDir: path.dirname(notADatabase)}),
  ).rejects.toThrow('file is not a database');
});

test('SQLite waits for the disk on another thread, so a slow one holds up no other request', async () => {
  const database = await openDatabase({dataDir: scratchFolder()});
  let isOnDisk = false;
  const writing = database
    .write(db => db.deleteFrom('feedback').execute())
    .then(() => (isOnDisk = true));
  // Enough turns for any write that never leaves this thread.
  for (let turn = 0; turn < 1000; turn++) {
    await Promise.resolve();
  }
  expect(isOnDisk).toBe(false);
  await writing;
  expect(isOnDisk).toBe(true);
  await database.close();
});
