import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {text} from 'node:stream/consumers';

import {parse} from 'csv-parse/sync';
import {sql} from 'kysely';

import {
  afterThisFile,
  atOnce,
  clientOf,
  describeOnEachDatabase,
  eventually,
  newLocation,
  newStore,
  scratchFolder,
  serve,
  smsGateway,
  townFile,
  writeFile,
} from '../../__tests__/testServer';
import {listFeedback} from '../../accounts/feedback';
import {readCity} from '../../store/cityVersions';
import {openDatabase, sqliteFile} from '../../store/database';
import {importFiles} from '../../updates/importFiles';
import {runInProcesses} from '../../updates/runInProcesses';

const ROOT = path.resolve(__dirname, '../../../..');
const PAGE_BYTES = 4096;
let bundle: string;

beforeAll(() => {
  // Inside the project, where the bundle finds its libraries.
  mkdirSync(path.join(ROOT, 'build'), {recursive: true});
  const folder = mkdtempSync(path.join(ROOT, 'build', 'navmap-'));
  afterThisFile(() => rmSync(folder, {recursive: true}));
  execFileSync(process.execPath, ['server/bundle.mjs', folder], {cwd: ROOT});
  bundle = path.join(folder, 'navmap.mjs');
});

function start({dataDir, databaseUrl}, args: string[], env = {}) {
  const child = spawn(process.execPath, [bundle, ...args, '--data', dataDir], {
    env: {DATABASE_URL: databaseUrl, ...env},
  });
  afterThisFile(() => child.kill('SIGKILL'));
  return child;
}

async function navmap(location, ...args: string[]) {
  const child = start(location, args);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return {stdout, stderr, status};
}

async function startServing(location, env = {}) {
  const child = start(location, ['serve', '--port', '0'], env);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const ready = /^Ready at (http:\/\/127\.0\.0\.1:\d+)$/m;
  await eventually(() => expect(output).toMatch(ready));
  return {child, call: clientOf(ready.exec(output)[1]), output: () => output};
}

const feedback = (words: string) => ({
  body: {category: 'bug', text: words, appEdition: 'blind'},
});

describeOnEachDatabase('the navmap command', engine => {
  test('two imports into a new database both land, with progress and a closing count', async () => {
    const location = await newLocation(engine);
    const [map, buses] = await Promise.all([
      navmap(
        location,
        'import',
        townFile('town.osm'),
        townFile('beacons.csv'),
        '--name',
        'Our town',
      ),
      navmap(location, 'import', townFile('buses.gtfs.zip')),
    ]);
    expect([map.status, buses.status]).toEqual([0, 0]);
    expect(map.stderr).toContain('Reading town.osm\n');
    expect(map.stdout).toMatch(
      /Our town.*\d+ places.*\d+ entrances.*\d+ toilets.*\d+ beacons/s,
    );
    expect(buses.stdout).toMatch(/\d+ bus stops, 2 lines/);
    const database = await openDatabase(location);
    afterThisFile(database.close);
    expect(Object.keys((await readCity(database)).parts)).toEqual([
      'map',
      'timetable',
      'team',
      'choices',
    ]);
  });

  test('every write that was acknowledged survives kill -9, and the output holds nothing private', async () => {
    const store = await newStore(engine);
    const {child, call, output} = await startServing(store);
    await call('GET /nearby?lat=31.2312&lng=121.4712');
    await call('GET /nearby?lat=31.2312');
    await call('POST /auth/code', {body: {contact: 'ada@example.org'}});
    const code = await eventually(
      () => /^Sign-in code: (\d{6})$/m.exec(output())[1],
    );
    const {token} = (
      await call('POST /auth/verify', {
        body: {contact: 'ada@example.org', code},
      })
    ).body;

    const acknowledged = [];
    await atOnce(40, async n => {
      const answer = await call('POST /feedback', feedback(`Note ${n}`)).catch(
        () => null,
      );
      if (answer?.status === 204 && acknowledged.push(`Note ${n}`) === 10) {
        child.kill('SIGKILL');
      }
    });
    expect(child.killed).toBe(true);
    const kept = (await listFeedback(store.database)).map(row => row.text);
    expect(kept).toEqual(expect.arrayContaining(acknowledged));
    const next = await serve(store, {count: 1});
    expect((await next.call('GET /favourites', {token})).status).toBe(200);
    expect(output()).toMatch(/^Ready at \S+\nSign-in code: \d{6}\n$/);
  });

  test('an import killed half-way through storing leaves the old city whole', async () => {
    const store = await newStore(engine);
    const before = await readCity(store.database);
    const isPostgres = engine === 'PostgreSQL';
    const run = statement =>
      store.database.write(db => sql.raw(statement).execute(db));
    async function killBeforeItsLastStep() {
      const child = start(store, [
        'import',
        townFile('town.osm'),
        '--name',
        'Half',
      ]);
      await eventually(async () => {
        const parts = await store.database.read(db =>
          db.selectFrom('city_chunks').select('part_id').distinct().execute(),
        );
        // The five that were there, and a map, its file and a name.
        expect(parts).toHaveLength(8);
      });
      child.kill('SIGKILL');
      expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
    }
    // The last step, which moves the pointer, is held up: by a row lock, or by a trigger that never ends.
    if (isPostgres) {
      await store.database.write(async db => {
        await db.selectFrom('current_city').selectAll().forUpdate().execute();
        await killBeforeItsLastStep();
      });
    } else {
      await run(`create trigger hold after update on current_city begin
        select count(*) from (with recursive n as (select 1 union all select 1 from n) select * from n);
      end`);
      await killBeforeItsLastStep();
      await run('drop trigger hold');
    }
    const after = await readCity(store.database);
    expect([after.version, after.ids]).toEqual([1, before.ids]);
    expect(after.parts.map.info).toEqual(before.parts.map.info);
    await importFiles(store.database, [townFile('beacons.csv')]);
    expect((await readCity(store.database)).version).toBe(2);
  });
});

test('shut-down finishes the request in hand', async () => {
  const gateway = await smsGateway();
  const {child, call} = await startServing(await newLocation('SQLite'), {
    NAVMAP_SMS_URL: gateway.url,
  });
  const exit = once(child, 'exit');
  gateway.answer = async () => {
    child.kill('SIGTERM');
    await eventually(() => expect(call('GET /health')).rejects.toThrow());
    return 200;
  };
  const body = {contact: '+49241123456'};
  expect((await call('POST /auth/code', {body})).status).toBe(204);
  expect(await exit).toEqual([0, null]);
});

describe("the team's commands", () => {
  let store, call;
  beforeAll(async () => {
    store = await newStore('SQLite');
    ({call} = await serve(store));
  });

  test('export prints or saves records, which import again unchanged', async () => {
    const file = path.join(scratchFolder(), 'records.csv');
    expect(await navmap(store, 'export', file)).toMatchObject({
      status: 0,
      stdout: '',
    });
    expect((await navmap(store, 'import', file)).status).toBe(0);
    const {stdout} = await navmap(store, 'export');
    expect(stdout).toContain('City Library');
    expect(stdout.trim()).toBe(readFileSync(file, 'utf8').trim());
    const indoor = await navmap(store, 'export', '--only', 'indoor');
    expect(JSON.parse(indoor.stdout).type).toBe('FeatureCollection');
  });

  test('export keeps an edited file, unless it is told to replace it', async () => {
    const file = writeFile('records.csv', 'a day of edits');
    expect((await navmap(store, 'export', file)).stderr).toContain('--replace');
    expect(readFileSync(file, 'utf8')).toBe('a day of edits');

    const limited = spawn(
      'sh',
      [
        '-c',
        // No file may grow past 4 KB.
        'ulimit -f 8; exec "$@"',
        'sh',
        ...[process.execPath, bundle, 'export', file, '--replace'],
        ...['--data', store.dataDir],
      ],
      {env: {}},
    );
    expect(await text(limited.stderr)).toMatch(/^navmap: EFBIG/);
    expect(readFileSync(file, 'utf8')).toBe('a day of edits');
    expect(readdirSync(path.dirname(file))).toEqual(['records.csv']);

    expect((await navmap(store, 'export', file, '--replace')).status).toBe(0);
    expect(readFileSync(file, 'utf8')).toContain('City Library');
  });

  test("feedback is CSV in which a traveller's text stays text", async () => {
    await call('POST /feedback', feedback('=1+1, "really"\nTür'));
    const {body} = feedback('hello;=1+1\t"@x\x1b[2J\x9b\u202e\r+2');
    await call('POST /feedback', {body: {...body, placeId: 'w100'}});
    const {stdout} = await navmap(store, 'feedback');
    expect(parse(stdout, {bom: true, columns: true})).toMatchObject([
      {category: 'bug', text: `'=1+1, "really"\nTür`, userId: ''},
      {
        text: `hello;'=1+1\t'"@x\ufffd[2J\ufffd\ufffd\n'+2`,
        placeName: 'City Library',
      },
    ]);
  });

  test('a backup of a running server is a data folder that serves the same', async () => {
    const {call: live, signIn} = await serve(store);
    const token = await signIn();
    const dataDir = path.join(scratchFolder(), 'monday');
    expect((await navmap(store, 'backup', dataDir)).status).toBe(0);
    expect((await navmap(store, 'backup', dataDir)).stderr).toContain(
      'already holds a database',
    );
    expect(statSync(sqliteFile(dataDir)).mode & 0o077).toBe(0);
    const restored = await serve({dataDir});
    expect((await restored.call('GET /favourites', {token})).status).toBe(200);
    expect((await restored.call('GET /city')).body).toEqual(
      (await live('GET /city')).body,
    );
  });

  test('no backup is made of a damaged file, until an import has mended it', async () => {
    const damaged = {dataDir: path.join(scratchFolder(), 'damaged')};
    await navmap(store, 'backup', damaged.dataDir);
    const file = sqliteFile(damaged.dataDir);
    const bytes = readFileSync(file);
    // A whole page in the middle of the map, with the number of the page that follows it.
    const page = bytes.indexOf('Garden Street 100') & -PAGE_BYTES;
    writeFileSync(file, bytes.fill(0xff, page, page + PAGE_BYTES));

    const folder = scratchFolder();
    expect(await navmap(damaged, 'backup', folder)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('The stored map is damaged'),
    });
    expect(readdirSync(folder)).toEqual([]);

    const database = await openDatabase(damaged);
    afterThisFile(database.close);
    await importFiles(database, [townFile('town.osm')]);
    expect((await navmap(damaged, 'backup', folder)).status).toBe(0);
  });

  test('a mistake gets one line that names its cause, and status 1', async () => {
    const missing = {dataDir: path.join(scratchFolder(), 'typo')};
    const {servers} = await serve(store);
    for (const [location, args, cause] of [
      [
        store,
        ['import', writeFile('city.osm.pbf', '')],
        'city.osm.pbf: The file is empty',
      ],
      [
        store,
        [
          'export',
          '--only',
          'indoor',
          path.join(missing.dataDir, 'floors.csv'),
        ],
        'could not be imported again',
      ],
      [missing, ['feedback'], 'There is no database in'],
      [
        store,
        ['feedback', path.join(missing.dataDir, 'out.csv')],
        'no such file or directory',
      ],
      [store, ['serve', '--port', new URL(servers[0].url).port], 'is in use'],
    ]) {
      const {status, stderr} = await navmap(location, ...args);
      expect([status, stderr.trim().split('\n').at(-1)]).toEqual([
        1,
        expect.stringMatching(`^navmap: .*${cause}`),
      ]);
    }
    expect(existsSync(missing.dataDir)).toBe(false);
  });
});

test('too little memory is a message, and the process lives on', async () => {
  const taskFile = path.join(path.dirname(bundle), 'commands/taskProcess.mjs');
  const {database} = await newStore('SQLite', []);
  await expect(
    importFiles(database, [townFile('town.osm')], {
      runJob: runInProcesses(taskFile, () => 8),
    }),
  ).rejects.toThrow('too little memory for this map: 8 MB is free');
});
