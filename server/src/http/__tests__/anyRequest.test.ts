import {errorSchema, facilityTypes} from '@navmap/core';
import fc from 'fast-check';

import {
  describeOnEachDatabase,
  newStore,
  serve,
} from '../../__tests__/testServer';

const RUNS = Number(process.env.NAVMAP_TEST_RUNS ?? 30);

const oddText = fc.oneof(
  fc.string({unit: 'binary', maxLength: 30}),
  fc.string({
    unit: fc.constantFrom(
      '\0',
      '\ud800',
      '\udfff',
      "'",
      '%',
      '\\',
      '\n',
      'a',
      '字',
    ),
    minLength: 1,
    maxLength: 8,
  }),
  fc.constantFrom(
    '',
    '__proto__',
    'constructor',
    'NaN',
    '1e999',
    '-0',
    '../',
    'x'.repeat(300),
    '\u0301',
  ),
);
const oddValue = fc.oneof(oddText, fc.double(), fc.jsonValue({maxDepth: 2}));
const between = (min: number, max: number) =>
  fc.integer({min: 0, max: 1e6}).map(step => min + ((max - min) * step) / 1e6);
/** Mostly right, so that requests get past validation and into the code behind it. */
const mostly = (right: fc.Arbitrary<unknown>) =>
  fc.oneof({arbitrary: right, weight: 5}, {arbitrary: oddValue, weight: 1});
const oneOf = (...values: unknown[]) => mostly(fc.constantFrom(...values));
const inUrl = (value: unknown) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );

describeOnEachDatabase('any request', engine => {
  let api, token, calls;
  beforeAll(async () => {
    api = await serve(await newStore(engine));
    token = await api.signIn();
    const get = async target => (await api.call(`GET ${target}`)).body;
    const {bounds, centre} = await get('/city');
    const at = `lat=${centre.lat}&lng=${centre.lng}`;
    const {places, facilities} = await get(`/nearby?${at}&radius=1000`);
    const {stops} = await get(`/bus/stops?${at}`);
    const body = {placeId: places[0].id, label: 'A'};
    const favourite = (await api.call('POST /favourites', {token, body})).body;

    const axis = (min, max, end) =>
      mostly(
        fc.oneof(
          {arbitrary: between(min, max), weight: 5},
          fc.constantFrom(-end, 0, end),
        ),
      );
    const position = {
      lat: axis(bounds[1], bounds[3], 90),
      lng: axis(bounds[0], bounds[2], 180),
    };
    const edition = oneOf('blind', 'wheelchair');
    const placeId = oneOf(...places.map(({id}) => id));
    const contact = fc.oneof(
      oddValue,
      oddText.map(text => `${text}a@example.org`),
      fc.constant('+49241123456'),
    );
    const tile = zoom => mostly(fc.oneof(fc.constant(zoom), fc.nat(30)));
    calls = {
      'GET /places': {
        query: {
          q: fc.oneof(oddText, fc.constant('libr')),
          category: oneOf('', 'place', ...facilityTypes),
          edition,
          ...position,
        },
      },
      'GET /places/:': {parts: [placeId], query: {edition}},
      'GET /nearby': {
        query: {...position, radius: mostly(between(0, 1000)), edition},
      },
      'GET /facilities': {
        query: {
          edition,
          bbox: mostly(
            fc
              .tuple(position.lng, position.lat)
              .map(corner => [...corner, ...bounds.slice(2)].map(inUrl).join()),
          ),
        },
      },
      'GET /indoor/:': {parts: [placeId]},
      'GET /beacons': {query: position},
      'GET /basemap/:/:/:': {parts: [tile(14), tile(13720), tile(6694)]},
      'GET /assets/:': {parts: [oddText]},
      'GET /bus/stops': {query: position},
      'GET /bus/stops/:/arrivals': {parts: [oneOf(...stops.map(({id}) => id))]},
      'POST /routes': {
        body: {
          origin: mostly(
            fc.record(
              {...position, floor: oneOf(null, -1, 0, 2, 200)},
              {requiredKeys: ['lat', 'lng']},
            ),
          ),
          entranceId: oneOf(...facilities.map(({id}) => id)),
          placeId: fc.option(placeId, {nil: undefined, freq: 2}),
          profile: oneOf('wheelchair', 'walk_blind'),
        },
      },
      'POST /auth/code': {body: {contact}},
      'POST /auth/verify': {body: {contact, code: oneOf('123456')}},
      'POST /favourites': {body: {placeId, label: oddText}},
      'PATCH /favourites/:': {
        parts: [oneOf(favourite.id)],
        body: {label: oddText},
      },
      'DELETE /favourites/:': {parts: [oddText]},
      'POST /feedback': {
        body: {
          id: mostly(fc.uuid()),
          category: oneOf('bug'),
          text: oddText.map(text => `Hello${text}`),
          placeId: fc.oneof(placeId, oddText),
          appEdition: edition,
        },
      },
    };
  });

  test('gets an answer or a clear refusal, never a 500, and leaves nothing in the log', async () => {
    const accepted = new Set();
    for (const [name, {parts = [], query = {}, body}] of Object.entries<any>(
      calls,
    )) {
      await fc.assert(
        fc.asyncProperty(
          fc.tuple(...parts),
          fc.record(query),
          body
            ? mostly(fc.record(body)).map(value => JSON.stringify(value))
            : fc.constant(undefined),
          async (partValues, queryValues, json) => {
            let part = 0;
            const target = name.replaceAll(':', () =>
              inUrl(partValues[part++]),
            );
            const search = Object.entries(queryValues).map(
              ([key, value]) => `${key}=${inUrl(value)}`,
            );
            const answer = await api.call(`${target}?${search.join('&')}`, {
              token,
              body: json,
            });
            expect(answer.status).toBeLessThan(500);
            if (answer.status < 400) {
              accepted.add(name);
            } else {
              errorSchema.parse(answer.body);
            }
          },
        ),
        {seed: 7, numRuns: RUNS},
      );
    }
    expect(api.logged).toEqual([]);
    // These need a file, a code or an id that is not made up. The rest got past validation.
    expect(
      Object.keys(calls).filter(
        name =>
          !accepted.has(name) && !/assets|verify|DELETE|indoor/.test(name),
      ),
    ).toEqual([]);
  });
});
