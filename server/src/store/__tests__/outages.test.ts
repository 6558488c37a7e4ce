import {chmodSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {connect, createServer} from 'node:net';
import path from 'node:path';

import {sql} from 'kysely';
import Libsql from 'libsql';

import {
  afterThisFile,
  clientOf,
  describeOnEachDatabase,
  eventually,
  listenOnLoopback,
  newStore,
  POSTGRES,
  scratchFolder,
  serve,
  townFile,
  writeFile,
} from '../../__tests__/testServer';
import {listFeedback} from '../../accounts/feedback';
import {buildApi} from '../../http/buildApi';
import {watchCity} from '../../serving/watchCity';
import {readSettings} from '../../settings';
import {watchBusFeed} from '../../transit/watchBusFeed';
import {importFiles} from '../../updates/importFiles';
import {readCity} from '../cityVersions';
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

describeOnEachDatabase('a full disk', engine => {
  /** SQLite's limit on pages fails a write just as a disk does. PostgreSQL is made to raise its own code for it. */
  async function fill(database) {
    const run = text => database.read(db => sql.raw(text).execute(db));
    if (engine === 'SQLite') {
      await run('vacuum');
      await run('pragma max_page_count = 1');
      return () => run('pragma max_page_count = 1000000');
    }
    await run(`
      create function no_room() returns trigger language plpgsql as
        $$ begin raise 'No space left on device' using errcode = 'disk_full'; end $$;
      create trigger no_room before insert on feedback execute function no_room();
      create trigger no_room before insert on city_chunks execute function no_room();
    `);
    return () => run('drop function no_room cascade');
  }

  test('gets a 503 that names it, and health is degraded until there is room', async () => {
    const {database, dataDir} = await newStore(engine);
    const logged = [];
    const log = line => logged.push(line);
    const busFeed = watchBusFeed(undefined, log);
    const city = await watchCity({database, log, busFeed} as any);
    afterThisFile(city.stop);
    const settings = readSettings({NAVMAP_RATE_LIMIT: '0'});
    const api = await buildApi(
      {settings, database, city, log, print: log},
      {previewDir: dataDir},
    );
    const call = clientOf(await api.listen({host: '127.0.0.1', port: 0}));
    afterThisFile(() => api.close());
    const body = {...FEEDBACK.body, text: '字'.repeat(1000)};
    const send = () => call('POST /feedback', {body});
    const health = async () => (await call('GET /health')).body.status;

    const makeRoom = await fill(database);
    // The first may fit in a page that is already there.
    await send();
    const refused = await send();
    expect([refused.status, refused.body.message]).toEqual([
      503,
      expect.stringContaining('disk is full'),
    ]);
    await eventually(() => expect(logged.join()).toContain('disk is full'));
    expect(await health()).toBe('degraded');
    expect((await call('GET /city')).status).toBe(200);

    await makeRoom();
    await eventually(async () => expect(await health()).toBe('ok'));
    expect((await send()).status).toBe(204);
  });

  test('stops an import by name, and leaves the city and no litter', async () => {
    const {database} = await newStore(engine);
    const parts = () =>
      database.read(db => db.selectFrom('city_parts').select('id').execute());
    const before = await parts();
    await fill(database);
    await expect(importFiles(database, [townFile('town.osm')])).rejects.toThrow(
      "The database's disk is full",
    );
    expect(await readCity(database)).toMatchObject({version: 1, unread: {}});
    expect(await parts()).toHaveLength(before.length);
  });
});

test("a deleted account's text is in none of SQLite's files, while the server still runs", async () => {
  const store = await newStore('SQLite');
  const {call, signIn} = await serve(store);
  const token = await signIn();
  const label = 'My clinic';
  const filesWithLabel = () =>
    readdirSync(store.dataDir).filter(name =>
      readFileSync(path.join(store.dataDir, name)).includes(label),
    );
  await call('POST /favourites', {token, body: {placeId: 'w100', label}});
  expect(filesWithLabel()).not.toEqual([]);
  expect((await call('DELETE /account', {token})).status).toBe(204);
  expect(filesWithLabel()).toEqual([]);
});

test('only its owner can read a database that is made in an open folder', async () => {
  const dataDir = scratchFolder();
  chmodSync(dataDir, 0o755);
  afterThisFile((await openDatabase({dataDir})).close);
  const modes = readdirSync(dataDir).map(
    name => statSync(path.join(dataDir, name)).mode & 0o777,
  );
  expect(modes).toEqual([0o600, 0o600, 0o600]);
});
