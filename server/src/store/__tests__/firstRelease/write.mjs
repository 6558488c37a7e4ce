// Has the first release itself write the .gz files beside this one: a SQLite database and a PostgreSQL dump of the
// sample town, what it answered from each, a database of stairs.osm, and both kinds with accounts by phone.
// node write.mjs BUILT_CHECKOUT_OF_ac59dcb URL_OF_AN_EMPTY_POSTGRESQL_DATABASE
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {gzipSync} from 'node:zlib';

const [checkout, postgresUrl] = process.argv.slice(2);
const data = mkdtempSync(path.join(tmpdir(), 'first-release-'));
const navmap = (...args) => ['dist/navmap.mjs', ...args, '--data', data];
const beside = name => fileURLToPath(new URL(name, import.meta.url));
const FILES = [
  ...['town.osm', 'buses.gtfs.zip', 'beacons.csv'].map(
    name => `sample-town/files/${name}`,
  ),
  ...['places', 'entrances', 'facilities', 'beacons'].map(
    kind => `examples/${kind}.csv`,
  ),
  'examples/indoor.geojson',
];
const READS = [
  '/city',
  '/places/w100',
  '/places/w200',
  '/places/green-kiosk',
  '/indoor/w200',
  '/beacons?lat=31.2273919&lng=121.4683067',
  '/bus/stops?lat=31.2278236&lng=121.4682647',
  '/favourites',
];

async function serve(env, files) {
  const options = {cwd: checkout, env};
  execFileSync(process.execPath, navmap('import', ...files), options);
  const server = spawn(
    process.execPath,
    navmap('serve', '--port', '0'),
    options,
  );
  const lines = createInterface(server.stdout)[Symbol.asyncIterator]();
  const lastWord = async () => (await lines.next()).value.split(' ').at(-1);
  const url = await lastWord();
  const kept = {reads: {}, routes: []};
  async function call(target, body, method = body ? 'POST' : 'GET') {
    const headers = {
      'content-type': 'application/json',
      authorization: `Bearer ${kept.token}`,
    };
    const request = {method, headers, body: JSON.stringify(body)};
    return (await fetch(url + target, request)).json().catch(() => {});
  }
  async function signIn(contact, label, placeId = 'w100') {
    await call('/auth/code', {contact});
    const code = await lastWord();
    kept.token = (await call('/auth/verify', {contact, code})).token;
    await call('/favourites', {placeId, label});
  }
  async function stop() {
    server.kill();
    await once(server, 'exit');
  }
  return {kept, call, signIn, stop};
}

async function liveADay(env) {
  const {kept, call, signIn, stop} = await serve(env, FILES);
  await signIn('kept@example.org', 'My library');
  const {token} = kept;
  await signIn('gone@example.org', 'A deleted label');
  await call('/account', undefined, 'DELETE');
  kept.token = token;
  await call('/feedback', {
    category: 'data_error',
    text: 'The lift is out of order.',
    placeId: 'w200',
    appEdition: 'wheelchair',
  });
  for (const target of READS) {
    kept.reads[target] = await call(target);
  }
  const origin = kept.reads['/city'].centre;
  for (const entranceId of ['n102', 'n202', 'n401', 'park-south-gate']) {
    for (const profile of ['wheelchair', 'walk_blind']) {
      const request = {origin, entranceId, profile};
      const {distanceM, code} = await call('/routes', request);
      kept.routes.push({request, distanceM, code});
    }
  }
  await stop();
  return kept;
}

/** One number, of which it makes four accounts, and another's. Gives their tokens. */
async function signInByPhone(env) {
  const {kept, call, signIn, stop} = await serve(env, [beside('shops.osm')]);
  const tokens = [];
  for (const [contact, label, placeId] of [
    ['0241 123456', 'Bread', 'n3'],
    ['+49 241 123456', 'Books', 'n4'],
    ['+49 0241 123456', 'Shoes', 'n5'],
    ['(0049) 241 123456', 'Bread again', 'n3'],
    ['0241 654321', 'Not hers', 'n3'],
  ]) {
    await signIn(contact, label, placeId);
    await call('/feedback', {
      category: 'bug',
      text: label,
      appEdition: 'blind',
    });
    tokens.push(kept.token);
  }
  await stop();
  return tokens;
}

const answers = {
  SQLite: await liveADay({}),
  PostgreSQL: await liveADay({DATABASE_URL: postgresUrl}),
};
function takePostgres() {
  const dump = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', postgresUrl],
    {maxBuffer: Infinity},
  );
  const tables = String(dump).match(/(?<=^CREATE TABLE )\S+/gm);
  execFileSync('psql', ['-c', `drop table ${tables.join()}`, postgresUrl]);
  return dump;
}
function takeSqlite() {
  const bytes = readFileSync(path.join(data, 'navmap.sqlite'));
  rmSync(data, {recursive: true});
  return bytes;
}
const town = takeSqlite();
const dump = takePostgres();
execFileSync(process.execPath, navmap('import', beside('stairs.osm')), {
  cwd: checkout,
  env: {},
});
for (const [name, content] of Object.entries({
  'town.sqlite': town,
  'stairs.sqlite': takeSqlite(),
  'town.sql': dump,
  'answers.json': JSON.stringify(answers),
  'phoneTokens.json': JSON.stringify({
    SQLite: await signInByPhone({}),
    PostgreSQL: await signInByPhone({DATABASE_URL: postgresUrl}),
  }),
  'phones.sqlite': takeSqlite(),
  'phones.sql': takePostgres(),
})) {
  writeFileSync(new URL(`${name}.gz`, import.meta.url), gzipSync(content));
}
