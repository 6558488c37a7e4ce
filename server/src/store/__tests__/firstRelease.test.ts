// firstRelease/write.mjs says how these databases were made.
import {chmodSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';

import {sql} from 'kysely';
import pg from 'pg';

import {
  afterThisFile,
  describeOnEachDatabase,
  newLocation,
  serve,
  townFile,
} from '../../__tests__/testServer';
import {listFeedback} from '../../accounts/feedback';
import {importFiles} from '../../updates/importFiles';
import {openDatabase, sqliteFile} from '../database';

const fixture = (name: string) =>
  gunzipSync(readFileSync(path.join(__dirname, 'firstRelease', `${name}.gz`)));

async function restore(engine, name = 'town') {
  const location = await newLocation(engine);
  if (engine === 'SQLite') {
    writeFileSync(sqliteFile(location.dataDir), fixture(`${name}.sqlite`));
  } else {
    const client = new pg.Client(location.databaseUrl);
    await client.connect();
    // Lines that start with a backslash are for psql.
    const dump = String(fixture(`${name}.sql`)).replace(/^\\.*/gm, '');
    await client.query(dump).finally(() => client.end());
  }
  return location;
}

async function open(location) {
  const database = await openDatabase(location);
  afterThisFile(database.close);
  return database;
}

async function serveAndListen(location) {
  const said: string[] = [];
  const {call} = await serve(location, {
    count: 1,
    log: line => said.push(line),
  });
  return {call, said};
}

/** What says which record it is and whether it can be used. The wording of notes may change. */
const essentials = answer =>
  JSON.parse(JSON.stringify(answer), (key, value) =>
    /^(note|accessibilityNote)$/.test(key) ? undefined : value,
  );

describeOnEachDatabase('a database of the first release', engine => {
  const before = JSON.parse(String(fixture('answers.json')))[engine];
  const {token} = before;
  let location, call, said;
  beforeAll(async () => {
    location = await restore(engine);
    ({call, said} = await serveAndListen(location));
  });

  const {'/places/green-kiosk': kiosk, ...reads} = before.reads;

  test("keeps the team's own place, whose door now takes its access from it", async () => {
    const {
      facilities: _none,
      entrances: [{lat, lng}],
      ...place
    } = kiosk;
    expect((await call('GET /places/green-kiosk')).body).toMatchObject({
      ...place,
      entrances: [{lat, lng, access: 'yes', fromPlace: true}],
    });
  });

  test.each(Object.keys(reads))('answers %s as it did', async target => {
    expect((await call(`GET ${target}`, {token})).body).toMatchObject(
      essentials(before.reads[target]),
    );
  });

  test('gives the routes and the refusals that it gave', async () => {
    for (const {request, distanceM, code} of before.routes) {
      const {body} = await call('POST /routes', {body: request});
      expect([request, body.code]).toEqual([request, code]);
      // Today's rules may take another side of a street.
      expect(
        Math.abs((body.distanceM ?? 1) / (distanceM ?? 1) - 1),
      ).toBeLessThan(0.15);
    }
  });

  test('keeps its buses and its feedback', async () => {
    const {arrivals} = (await call('GET /bus/stops/market-out/arrivals')).body;
    expect(arrivals.length).toBeGreaterThan(0);
    expect(await listFeedback(await open(location))).toMatchObject([
      {text: 'The lift is out of order.', placeId: 'w200'},
    ]);
  });

  test('says once what needs a fresh import', async () => {
    expect(
      said.filter(line => /Import (the map|it) again/.test(line)),
    ).toHaveLength(2);
    expect((await serveAndListen(location)).said).toEqual([]);
  });

  test('is converted anew by a later release, from what the first one stored', async () => {
    const database = await open(location);
    await database.write(db =>
      sql`update city_parts set format = 0 where id = (select map from current_city)`.execute(
        db,
      ),
    );
    const later = await serveAndListen(location);
    expect((await later.call('GET /city')).body).toMatchObject(
      before.reads['/city'],
    );
  });
});

describeOnEachDatabase("the first release's accounts by phone", engine => {
  const tokens = JSON.parse(String(fixture('phoneTokens.json')))[engine];
  let location, call, signIn;
  beforeAll(async () => {
    location = await restore(engine, 'phones');
    ({call, signIn} = await serve(location, {count: 1}));
  });
  const list = async token =>
    (await call('GET /favourites', {token})).body.favourites;

  test('four of one number become its oldest, with their places, feedback and tokens', async () => {
    const [{userId}] = await list(tokens[0]);
    expect(await list(tokens[1])).toMatchObject([{label: 'Books'}]);
    const joined = await list(await signIn('+49 241 123456'));
    expect(joined).toMatchObject(
      ['Bread', 'Books', 'Shoes'].map(label => ({label, userId})),
    );
    for (const token of [...tokens.slice(0, 4), await signIn('0241/123456')]) {
      expect(await list(token)).toEqual(joined);
    }
    const feedback = await listFeedback(await open(location));
    expect(feedback.map(row => row.userId === userId)).toEqual([
      true,
      true,
      true,
      true,
      false,
    ]);
  });

  test("one made without a country code is reached with the city's, and not with another", async () => {
    const before = await list(tokens[4]);
    expect(before).toMatchObject([{label: 'Not hers'}]);
    expect(await list(await signIn('+43 241 654321'))).toEqual([]);
    expect(await list(await signIn('+49 241 654321'))).toEqual(before);
  });
});

test("the first import after the update is checked against the old city, and keeps the team's records", async () => {
  const location = await restore('SQLite');
  const database = await open(location);
  const elsewhere = path.join(__dirname, 'firstRelease/stairs.osm');
  await expect(importFiles(database, [elsewhere])).rejects.toThrow(
    'another area',
  );
  const {notes} = await importFiles(database, [townFile('town.osm')]);
  expect(notes).toEqual([
    expect.stringContaining('The timetable was converted'),
  ]);
  const {call} = await serve(location);
  expect((await call('GET /places/green-kiosk')).status).toBe(200);
});

test('what the first release left of a deleted account is wiped', async () => {
  const location = await restore('SQLite');
  const isReadable = () =>
    readFileSync(sqliteFile(location.dataDir)).includes('A deleted label');
  expect(isReadable()).toBe(true);
  await open(location);
  expect(isReadable()).toBe(false);
});

test("the first release's file is closed to other users", async () => {
  const location = await restore('SQLite');
  const file = sqliteFile(location.dataDir);
  chmodSync(file, 0o644);
  await open(location);
  expect(statSync(file).mode & 0o777).toBe(0o640);
});

test('a converted map takes no wheelchair to a door that only stairs reach', async () => {
  const {call} = await serve(await restore('SQLite', 'stairs'));
  for (const entranceId of ['n12', 'n22']) {
    const route = async profile =>
      (
        await call('POST /routes', {
          body: {origin: {lat: 50, lng: 6.001}, entranceId, profile},
        })
      ).body;
    expect((await route('wheelchair')).code).toBe('no_step_free_route');
    expect(JSON.stringify((await route('walk_blind')).steps)).toMatch(/stairs/);
  }
});
