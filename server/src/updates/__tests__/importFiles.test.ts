import {readFileSync} from 'node:fs';

import {sql} from 'kysely';

import {
  describeOnEachDatabase,
  eventually,
  newStore,
  serve,
  townFile,
  writeFile,
} from '../../__tests__/testServer';
import {CALENDAR, TABLES, zipOf} from '../../import/gtfs/__tests__/tinyFeed';
import {readCity} from '../../store/cityVersions';
import {importFiles} from '../importFiles';

const TOWN = readFileSync(townFile('town.osm'), 'utf8');

const path = (lat: number, lng: number) =>
  writeFile(
    'path.osm',
    `<osm><node id="1" lat="${lat}" lon="${lng}"/><node id="2" lat="${lat + 0.001}" lon="${lng + 0.001}"/>
    <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="path"/></way></osm>`,
  );

describe('an import that loses much', () => {
  let database;
  beforeAll(async () => ({database} = await newStore('SQLite')));

  async function expectRefused(file: string, cause: RegExp) {
    const error = await importFiles(database, [file]).catch(thrown => thrown);
    expect(error.message).toMatch(cause);
    expect(error.message).toContain('--replace');
    expect((await readCity(database)).version).toBe(1);
  }

  /** A feed with five stops in a row, north from the position. */
  async function feed(lat: number, lng: number, days: string) {
    const stops = [...'ABCDE'].map((id, n) => [id, id, lat + n / 1000, lng]);
    const zip = await zipOf({
      ...TABLES,
      'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', ...stops].join('\n'),
      'calendar.txt': `${CALENDAR}\ndaily,1,1,1,1,1,1,1,${days}`,
    });
    return writeFile('feed.zip', zip);
  }

  test('a map of another area is refused', () =>
    expectRefused(path(50, 6), /^path.osm: It is a map of another area/));

  test('so is a scrap of the same one', () =>
    expectRefused(path(31.227, 121.468), /would replace \d+ places with 0/));

  test('and one with its places, but few of its paths', () =>
    expectRefused(
      writeFile(
        'town.osm',
        TOWN.replace(
          /<tag k="highway" v="(footway|residential)"\/>/g,
          '<tag k="a" v="b"/>',
        ),
      ),
      /would replace \d+ streets and paths with \d+/,
    ));

  test.each([
    [50, 6, '20200101,29991231', /timetable of another area/],
    [31.225, 121.468, '29990201,29991231', /not start until 2999-02-01/],
    [31.225, 121.468, '20200101,20201231', /ran out on 2020-12-31/],
    [31.225, 121.468, '20200101,29991231', /replace \d+ bus stops with 5/],
  ])('a timetable at %s, %s for %s is refused', async (lat, lng, days, cause) =>
    expectRefused(await feed(lat, lng, days), cause),
  );

  test('--replace stores it, and a timetable that served nobody here needs none', async () => {
    const far = await feed(50, 6, '20200101,29991231');
    await importFiles(database, [far], {replace: true});
    expect((await readCity(database)).parts.timetable.stops).toHaveLength(5);
    const {parts} = await importFiles(database, [townFile('buses.gtfs.zip')]);
    expect(parts.timetable.lines).toHaveLength(2);
  });
});

test('a name and a time zone outlive the next map, but not a move to another area', async () => {
  const store = await newStore('SQLite', []);
  const run = (files, options?) => importFiles(store.database, files, options);
  await run([path(50, 6)], {choices: {name: 'Ours'}});
  await run([], {choices: {timeZone: 'Asia/Tokyo'}});
  await run([path(50, 6)]);
  const {call} = await serve(store);
  expect((await call('GET /city')).body).toMatchObject({
    name: 'Ours',
    timeZone: 'Asia/Tokyo',
  });
  await run([path(48.85, 2.35)], {replace: true});
  await eventually(async () =>
    expect((await call('GET /city')).body).toMatchObject({
      name: 'path',
      timeZone: 'Europe/Paris',
    }),
  );
});

describeOnEachDatabase('a stored city', engine => {
  let store, said;
  beforeEach(async () => (store = await newStore(engine)));
  const idOf = kind => `(select ${kind} from current_city)`;
  const run = text => store.database.write(db => sql.raw(text).execute(db));
  const start = () => {
    said = [];
    return serve(store, {count: 1, log: line => said.push(line)});
  };
  /** Flips one bit, so that the length stays right. */
  async function damage(kind: string) {
    const where = sql.raw(`part_id = ${idOf(kind)} and position = 0`);
    await store.database.write(async db => {
      const {rows} =
        await sql<any>`select content from city_chunks where ${where}`.execute(
          db,
        );
      const bytes = Buffer.from(rows[0].content);
      bytes[bytes.length >> 1] ^= 1;
      await sql`update city_chunks set content = ${bytes} where ${where}`.execute(
        db,
      );
    });
  }

  test('is built again from its kept files when it is outdated or damaged', async () => {
    await run(`update city_parts set format = 0 where id = ${idOf('map')}`);
    await damage('timetable');
    const {call} = await start();
    expect(said).toEqual(
      expect.arrayContaining([
        'Building the map again, as an older navmap built it.',
        'Building the timetable again, as it is damaged.',
      ]),
    );
    expect((await call('GET /places/w100')).body.name).toBe('City Library');
    expect((await call('GET /bus/stops/market-out/arrivals')).status).toBe(200);
    expect(await readCity(store.database)).toMatchObject({
      version: 2,
      unread: {},
    });
  });

  test('is not served when its map is past that, and an import mends it', async () => {
    await damage('map');
    await damage('map_source');
    const {call} = await start();
    expect(said).toEqual([
      expect.stringContaining('The stored map is damaged'),
    ]);
    expect((await call('GET /health')).status).toBe(503);
    await importFiles(store.database, [townFile('town.osm')]);
    await eventually(async () =>
      expect(
        (await call('GET /beacons?lat=31.23&lng=121.47')).body.beacons,
      ).not.toHaveLength(0),
    );
  });

  test("is not served without the team's damaged records, which only --replace gives up", async () => {
    await damage('team');
    const {call} = await start();
    expect((await call('GET /city')).body.message).toContain('damaged');
    const beacons = [townFile('beacons.csv')];
    await expect(importFiles(store.database, beacons)).rejects.toThrow(
      'Your stored records are damaged',
    );
    await importFiles(store.database, beacons, {replace: true});
    await eventually(async () =>
      expect((await call('GET /city')).status).toBe(200),
    );
  });
});
