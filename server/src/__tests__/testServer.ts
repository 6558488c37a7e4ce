import {randomUUID} from 'node:crypto';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {json, text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';

import pg from 'pg';
import {SMTPServer} from 'smtp-server';

import {startServer} from '../http/startServer';
import {keepFile} from '../import/sourceFile';
import {readSettings} from '../settings';
import {changeCity} from '../store/cityVersions';
import {openDatabase} from '../store/database';
import {importFiles} from '../updates/importFiles';
import {runHere} from '../updates/jobs';

const TOWN = path.resolve(__dirname, '../../../sample-town/files');
export const townFile = (name: string) => path.join(TOWN, name);
const TOWN_FILES = readdirSync(TOWN)
  .filter(name => /\.(osm|zip|csv|geojson)$/.test(name))
  .map(townFile);

export const POSTGRES = process.env.NAVMAP_TEST_DATABASE_URL;
type Engine = 'SQLite' | 'PostgreSQL';

const cleanUps: (() => unknown)[] = [];
export const afterThisFile = (cleanUp: () => unknown) => cleanUps.push(cleanUp);
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) {
    await cleanUp();
  }
});

export function describeOnEachDatabase(
  name: string,
  body: (e: Engine) => void,
) {
  describe(`${name}, on SQLite`, () => body('SQLite'));
  (POSTGRES ? describe : describe.skip)(`${name}, on PostgreSQL`, () =>
    body('PostgreSQL'),
  );
}

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'navmap-test-'));
  afterThisFile(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

export function writeFile(name: string, content: string | Buffer) {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, content);
  return file;
}

async function onPostgres(statement: string) {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Where a database of the test's own is, with no tables in it yet. */
export async function newLocation(engine: Engine) {
  const dataDir = scratchFolder();
  if (engine === 'SQLite') {
    return {dataDir, databaseUrl: undefined};
  }
  const name = `navmap_test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  afterThisFile(() => onPostgres(`drop database ${name} with (force)`));
  const url = new URL(POSTGRES);
  url.pathname = name;
  return {dataDir, databaseUrl: url.href};
}

/** Built once for a test file, and stored as often as needed. */
let townParts;

export async function newStore(engine: Engine, files = TOWN_FILES) {
  const location = await newLocation(engine);
  const database = await openDatabase(location);
  afterThisFile(database.close);
  if (files === TOWN_FILES && townParts) {
    await changeCity(database, () => townParts);
  } else if (files === TOWN_FILES) {
    townParts = {
      ...(await importFiles(database, files)).parts,
      map_source: await keepFile(townFile('town.osm')),
      timetable_source: await keepFile(townFile('buses.gtfs.zip')),
    };
  } else if (files.length > 0) {
    await importFiles(database, files);
  }
  return {...location, database};
}

/** Calls the servers in turn, so that a test of several shows that they share everything. */
export function clientOf(...urls: string[]) {
  let turn = 0;
  return async (call: string, {body, token, headers}: any = {}) => {
    const [method, target] = call.split(/ (.*)/s);
    const response = await fetch(urls[turn++ % urls.length] + target, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const content = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && content ? JSON.parse(content) : content,
    };
  };
}

/** Real servers on loopback: two on PostgreSQL, unless `count` says otherwise. */
export async function serve(store: any, {env, count, ...options}: any = {}) {
  const logged: string[] = [];
  const printed: string[] = [];
  const servers = [];
  while (servers.length < (count ?? (store.databaseUrl ? 2 : 1))) {
    const server = await startServer({
      settings: readSettings({
        DATABASE_URL: store.databaseUrl,
        NAVMAP_RATE_LIMIT: '0',
        ...env,
      }),
      dataDir: store.dataDir,
      host: '127.0.0.1',
      port: 0,
      previewDir: path.join(store.dataDir, 'preview'),
      tileThread: path.join(__dirname, 'tileThread.cjs'),
      runJob: runHere,
      log: line => logged.push(line),
      print: line => printed.push(line),
      ...options,
    });
    afterThisFile(server.stop);
    servers.push(server);
  }
  // What they say as they start is not what a test is about.
  logged.length = 0;
  const call = clientOf(...servers.map(({url}) => url));
  const lastCode = () => /^Sign-in code: (\d{6})$/.exec(printed.at(-1))[1];
  async function signIn(contact = `${randomUUID()}@example.org`) {
    await call('POST /auth/code', {body: {contact}});
    const body = {contact, code: lastCode()};
    return (await call('POST /auth/verify', {body})).body.token;
  }
  return {servers, call, logged, printed, lastCode, signIn};
}

export async function listenOnLoopback(server: any, port = 0): Promise<number> {
  await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
  afterThisFile(() => void server.close());
  return (server.server ?? server).address().port;
}

export async function mailServer(port = 0) {
  const inbox = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, done) =>
      done(address.startsWith('nobody') ? new Error(`No ${address}`) : null),
    async onData(stream, {envelope}, done) {
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({address}) => address),
        code: /code is (\d{6})/.exec(await text(stream))[1],
      });
      done();
    },
  });
  const bound = await listenOnLoopback(server, port);
  const close = () => new Promise(resolve => server.close(resolve));
  return {inbox, close, port: bound, url: `smtp://127.0.0.1:${bound}`};
}

/** Stands in for a team's SMS gateway. Replace `answer` to make it slow or refuse. */
export async function smsGateway() {
  const gateway = {sent: [], url: '', answer: async () => 200};
  const port = await listenOnLoopback(
    createServer(async (request, response) => {
      const body: any = await json(request);
      gateway.sent.push({...body, login: request.headers.authorization});
      response.writeHead(await gateway.answer()).end();
    }),
  );
  gateway.url = `http://127.0.0.1:${port}/send`;
  return gateway;
}

export async function eventually(check: () => unknown) {
  for (let triesLeft = 600; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) {
        throw error;
      }
      await sleep(25);
    }
  }
}

export const statuses = (answers: {status: number}[]) =>
  answers.map(({status}) => status).sort();

export const atOnce = (times: number, call: (n: number) => Promise<any>) =>
  Promise.all(Array.from({length: times}, (_, n) => call(n)));
