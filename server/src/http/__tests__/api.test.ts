import {mkdirSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';

import * as core from '@navmap/core';

import {
  atOnce,
  describeOnEachDatabase,
  eventually,
  listenOnLoopback,
  newStore,
  serve,
  townFile,
  writeFile,
} from '../../__tests__/testServer';
import {importFiles} from '../../updates/importFiles';

const AT = 'lat=31.23&lng=121.47';
const boxOf = (sideM: number) =>
  core.boundsAround({lat: 31.23, lng: 121.47}, sideM / 2).join();

describeOnEachDatabase('the API', engine => {
  let store, call, library;
  beforeAll(async () => {
    store = await newStore(engine);
    ({call} = await serve(store));
    const [{id}] = (await call('GET /places?q=city+library')).body.places;
    library = (await call(`GET /places/${id}`)).body;
  });

  /** The server does not check its own answers, so this does: no field is missing, and none is extra. */
  async function expectAnswer(request, schema, options = {}) {
    const {body} = await call(request, options);
    expect(schema.parse(body)).toEqual(body);
    return body;
  }
  const routeTo = (entranceId, origin) => ({
    body: {origin, entranceId, profile: 'wheelchair'},
  });

  test('the city, its places and its surroundings keep to the contract', async () => {
    expect(await expectAnswer('GET /health', core.healthAnswerSchema)).toEqual({
      status: 'ok',
      cityVersion: 1,
    });
    const {bounds} = await expectAnswer('GET /city', core.cityInfoSchema);
    expect(core.boundsContain(bounds, library)).toBe(true);

    const {places} = await expectAnswer(
      `GET /places?category=toilet&${AT}`,
      core.searchAnswerSchema,
    );
    expect(places[0].distanceM).toBeLessThan(places.at(-1).distanceM);
    const {facilities} = await expectAnswer(
      `GET /facilities?bbox=${boxOf(12_000)}`,
      core.facilitiesAnswerSchema,
    );
    expect(new Set(facilities.map(({type}) => type))).toEqual(
      new Set(core.facilityTypes),
    );
    expect(new Set(facilities.map(({id}) => id)).size).toBe(facilities.length);
    const nearby = await expectAnswer(
      `GET /nearby?${AT}&radius=1000`,
      core.nearbyAnswerSchema,
    );
    expect(nearby.here.street).not.toBeNull();
    expect(nearby.places[0].name).toBe('City Library');
    for (const {id} of nearby.places) {
      await expectAnswer(`GET /places/${id}`, core.placeDetailSchema);
    }
  });

  test('indoor maps, beacons and buses keep to the contract', async () => {
    const {floors} = await expectAnswer(
      `GET /indoor/${library.buildingId}`,
      core.indoorMapSchema,
    );
    expect(floors).toHaveLength(3);
    const {beacons} = await expectAnswer(
      `GET /beacons?${AT}`,
      core.beaconsAnswerSchema,
    );
    expect(beacons).not.toEqual([]);
    const {stops} = await expectAnswer(
      `GET /bus/stops?${AT}`,
      core.busStopsAnswerSchema,
    );
    const {arrivals} = await expectAnswer(
      `GET /bus/stops/${stops[0].id}/arrivals`,
      core.arrivalsAnswerSchema,
    );
    expect(arrivals[0].source).toBe('scheduled');
  });

  test('a route ends on its door, and a refusal is 422', async () => {
    const {centre} = (await call('GET /city')).body;
    const door = library.entrances.find(({accessible}) => accessible);
    const route = await expectAnswer(
      'POST /routes',
      core.routeSchema,
      routeTo(door.id, centre),
    );
    expect(
      core.distanceM(core.fromLngLat(route.path.at(-1)), door),
    ).toBeLessThan(0.5);
    expect(
      await call('POST /routes', routeTo(door.id, {lat: 0, lng: 0})),
    ).toMatchObject({
      status: 422,
      body: {code: 'outside_city'},
    });
    expect((await call('POST /routes', routeTo('n0', centre))).status).toBe(
      404,
    );
  });

  test('a distance is given only with a position, and any text comes back as it is', async () => {
    const name = 'Tür "图书馆" 📚';
    const other = await newStore(engine, [
      townFile('town.osm'),
      writeFile(
        'places.csv',
        `id,name\n${library.id},"${name.replaceAll('"', '""')}"\n`,
      ),
    ]);
    const api = await serve(other, {count: 1});
    const first = async query =>
      (await api.call(`GET /places?q=tuer${query}`)).body.places[0];
    const {lat, lng} = core.moved(library, 0, 120);
    expect(await first(`&lat=${lat}&lng=${lng}`)).toMatchObject({
      name,
      distanceM: 120,
    });
    expect(await first('')).not.toHaveProperty('distanceM');
  });

  test('an edition gets its own facilities alone', async () => {
    const types = async edition =>
      (
        await call(`GET /facilities?bbox=${boxOf(3000)}&edition=${edition}`)
      ).body.facilities.map(({type}) => type);
    expect(await types('blind')).not.toContain('parking');
    expect(await types('wheelchair')).not.toContain('tactile_path');
  });

  test('the base map has tiles over the town, and none elsewhere', async () => {
    const {status, headers} = await call('GET /basemap/14/13720/6694');
    expect([status, headers.get('content-type')]).toEqual([
      200,
      'application/vnd.mapbox-vector-tile',
    ]);
    expect(headers.get('cache-control')).toContain('stale-while-revalidate');
    expect((await call('GET /basemap/14/0/0')).status).toBe(204);
  });

  test.each([
    ['/nearby?lat=&lng=121.47', 400, 'lat: Give one number'],
    ['/nearby?lat=0x1f&lng=121.47', 400, 'lat: Give one number'],
    ['/nearby?lat=1&lat=2&lng=1', 400, 'lat: Give one number'],
    ['/nearby?lat=121.47&lng=31.23', 400, 'lat: Too big'],
    [`/nearby?${AT}&radius=1001`, 400, 'radius: Use at most 1000 m'],
    ['/places?lat=31', 400, 'Give both lat and lng'],
    [`/places?q=${'a'.repeat(201)}`, 400, 'q: Use at most 200 characters'],
    [`/places?q=${'a'.repeat(20_000)}`, 431, 'over the limit'],
    ['/places?edition=deaf', 400, 'edition: '],
    [`/facilities?bbox=${boxOf(25_100)}`, 400, 'at most 25 km a side'],
    ['/facilities?bbox=2,2,1,1', 400, 'in that order'],
    ['/facilities?bbox=1,1,,1', 400, 'Give one number'],
    ['/facilities', 400, 'bbox: Give west,south,east,north'],
    ['/basemap/1/2/0', 400, 'no such tile'],
    ['/places/%zz', 400, 'not a valid url'],
    ['/places/w0', 404, 'no such place'],
    ['/indoor/w0', 404, 'no such indoor map'],
    ['/bus/stops/a%2Fb/arrivals', 404, 'no such bus stop'],
    ['/nowhere', 404, 'no such call'],
  ])('a wrong request is told why (%#)', async (target, status, cause) => {
    const answer = await call(`GET ${target}`);
    expect([answer.status, answer.body]).toEqual([
      status,
      {code: expect.any(String), message: expect.stringContaining(cause)},
    ]);
  });

  test('a body that is too large, broken or not JSON is refused', async () => {
    const post = async options =>
      (await call('POST /routes', options)).body.code;
    expect(await post({body: {pad: 'x'.repeat(core.LIMITS.bodyBytes)}})).toBe(
      'body_too_large',
    );
    expect(await post({body: '{"origin":'})).toBe('invalid_request');
    expect(
      await post({body: 'a', headers: {'content-type': 'text/plain'}}),
    ).toBe('not_json');
  });

  test('the OpenAPI document has every call, with its parameters', async () => {
    const {paths} = (await call('GET /openapi.json')).body;
    expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(22);
    expect(
      paths['/places'].get.parameters.map(({name}) => name).sort(),
    ).toEqual(['access', 'category', 'edition', 'lat', 'lng', 'q']);
    expect(Object.keys(paths['/routes'].post.responses)).toEqual([
      '200',
      '422',
      'default',
    ]);
  });

  test('the preview is served once it is built, and nothing beside it', async () => {
    expect((await call('GET /')).body.code).toBe('no_preview');
    const preview = path.join(store.dataDir, 'preview');
    mkdirSync(path.join(preview, 'assets'), {recursive: true});
    writeFileSync(path.join(preview, 'index.html'), '<h1>Map</h1>');
    writeFileSync(path.join(preview, 'assets', 'main 1.js'), 'run()');
    expect((await call('GET /')).body).toBe('<h1>Map</h1>');
    expect((await call('GET /assets/main%201.js')).body).toBe('run()');
    for (const outside of [
      '..%2Findex.html',
      '..%2F..%2Fnavmap.sqlite',
      '',
      'no.js',
    ]) {
      expect([403, 404]).toContain(
        (await call(`GET /assets/${outside}`)).status,
      );
    }
  });

  test('a dead bus feed leaves the timetable, and says so', async () => {
    const port = await listenOnLoopback(
      createServer((_, response) => response.writeHead(503).end()),
    );
    const api = await serve(store, {
      count: 1,
      env: {NAVMAP_GTFS_RT_URL: `http://127.0.0.1:${port}/?key=secret`},
    });
    const [stop] = (await api.call(`GET /bus/stops?${AT}`)).body.stops;
    const {body} = await api.call(`GET /bus/stops/${stop.id}/arrivals`);
    expect([body.feed, body.arrivals[0].source]).toEqual(['down', 'scheduled']);
  });

  test('every running server picks up a correction, which outlives a new map', async () => {
    const door = library.entrances.find(({accessible}) => accessible);
    // Both servers then hold an answer for this box, which must not outlive its city.
    await atOnce(2, () => call(`GET /facilities?bbox=${boxOf(500)}`));
    await importFiles(store.database, [
      writeFile('entrances.csv', `id,access\n${door.id},no\n`),
    ]);
    await importFiles(store.database, [townFile('town.osm')]);
    await eventually(async () => {
      for (const {body} of await atOnce(2, () => call('GET /health'))) {
        expect(body.cityVersion).toBe(3);
      }
    });
    const closed = expect.objectContaining({id: door.id, access: 'no'});
    expect(
      (await call(`GET /places/${library.id}`)).body.entrances,
    ).toContainEqual(closed);
    expect(
      (await call(`GET /facilities?bbox=${boxOf(500)}`)).body.facilities,
    ).toContainEqual(closed);
    expect((await call(`GET /bus/stops?${AT}`)).body.stops).not.toEqual([]);
  });

  test('a server with no city says so, and serves the first that is imported', async () => {
    const empty = await newStore(engine, []);
    const api = await serve(empty, {count: 1});
    expect(await api.call('GET /health')).toMatchObject({
      status: 503,
      body: {code: 'no_city'},
    });
    await importFiles(empty.database, [townFile('town.osm')]);
    await eventually(async () =>
      expect((await api.call('GET /city')).status).toBe(200),
    );
  });
});
