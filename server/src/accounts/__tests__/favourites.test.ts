import {randomUUID} from 'node:crypto';

import {favouriteSchema, LIMITS} from '@navmap/core';

import {
  atOnce,
  describeOnEachDatabase,
  eventually,
  newStore,
  serve,
  statuses,
  townFile,
  writeFile,
} from '../../__tests__/testServer';
import {importFiles} from '../../updates/importFiles';
import {listFeedback} from '../feedback';

describeOnEachDatabase('favourites and feedback', engine => {
  let store, call, signIn, library, other;
  beforeAll(async () => {
    store = await newStore(engine);
    ({call, signIn} = await serve(store));
    [library] = (await call('GET /places?q=City+Library')).body.places;
    [other] = (await call('GET /places?category=cafe')).body.places;
  });
  const star = (token, label = 'Books', placeId = library.id) =>
    call('POST /favourites', {token, body: {placeId, label}});
  const list = async token =>
    (await call('GET /favourites', {token})).body.favourites;
  const send = (fields, token?) =>
    call('POST /feedback', {
      token,
      body: {category: 'bug', text: 'It broke', appEdition: 'blind', ...fields},
    });
  const stored = async id =>
    (await listFeedback(store.database)).filter(row => row.id === id);

  test('a place is saved, renamed and deleted', async () => {
    const token = await signIn();
    const {status, body} = await star(token, ' Books ');
    expect(status).toBe(201);
    expect(favouriteSchema.parse(body)).toMatchObject({
      label: 'Books',
      placeName: 'City Library',
    });
    const label = `图书馆 📚 '); --`;
    const path = `/favourites/${body.id}`;
    expect(await call(`PATCH ${path}`, {token, body: {label}})).toMatchObject({
      status: 200,
      body: {...body, label},
    });
    expect(await list(token)).toEqual([{...body, label}]);
    expect((await call(`DELETE ${path}`, {token})).status).toBe(204);
    expect(await list(token)).toEqual([]);
  });

  test('a duplicate is 409, also in a race', async () => {
    const token = await signIn();
    expect(statuses(await atOnce(4, () => star(token)))).toEqual([
      201, 409, 409, 409,
    ]);
    expect(await list(token)).toHaveLength(1);
  });

  test('a bad label or an unknown place is refused, and nothing is kept', async () => {
    const token = await signIn();
    for (const label of [' ', 'x'.repeat(41), 'a\0b', 'a\ud800']) {
      expect((await star(token, label)).status).toBe(400);
    }
    expect((await star(token, 'Nowhere', 'w0')).status).toBe(404);
    expect(await list(token)).toEqual([]);
  });

  test("nobody can read or change another's", async () => {
    const [owner, token] = [await signIn(), await signIn()];
    const {body} = await star(owner);
    const path = `/favourites/${body.id}`;
    expect(await list(token)).toEqual([]);
    expect(
      (await call(`PATCH ${path}`, {token, body: {label: 'Mine'}})).status,
    ).toBe(404);
    expect((await call(`DELETE ${path}`, {token})).status).toBe(404);
    expect(await list(owner)).toEqual([body]);
  });

  test.each([
    'GET /favourites',
    'POST /favourites',
    'PATCH /favourites/1',
    'DELETE /favourites/1',
    'DELETE /account',
  ])('%s needs a token that works', async request => {
    const body = /^P/.test(request)
      ? {placeId: library.id, label: 'A'}
      : undefined;
    expect((await call(request)).status).toBe(401);
    expect((await call(request, {token: 'made-up', body})).status).toBe(401);
  });

  test('one favourite past the limit is refused', async () => {
    const token = await signIn();
    const {userId} = (await star(token)).body;
    const filler = Array.from(
      {length: LIMITS.favouritesPerUser - 1},
      (_, n) => ({
        id: randomUUID(),
        user_id: userId,
        place_id: `p${n}`,
        label: 'A',
        created_at: new Date().toISOString(),
      }),
    );
    await store.database.write(db =>
      db.insertInto('favourites').values(filler).execute(),
    );
    expect((await star(token, 'More', other.id)).body.code).toBe(
      'too_many_favourites',
    );
    expect(await list(token)).toHaveLength(LIMITS.favouritesPerUser);
  });

  test('a retry of feedback is stored once, and other words under its id overwrite nothing', async () => {
    const id = randomUUID();
    expect(statuses(await atOnce(3, () => send({id})))).toEqual([
      204, 204, 204,
    ]);
    const before = await listFeedback(store.database);
    expect(await stored(id)).toMatchObject([{text: 'It broke'}]);
    await atOnce(2, () => send({id, text: 'It broke twice'}));
    expect(await listFeedback(store.database)).toMatchObject([
      ...before,
      {text: 'It broke twice'},
    ]);
  });

  test('feedback keeps the spot where she could not get through', async () => {
    const spot = {lat: 31.2273919, lng: 121.4683067, floor: -1};
    const message = {id: randomUUID(), spot: {...spot, name: 'the lift'}};
    await atOnce(2, () => send(message));
    const all = await listFeedback(store.database);
    expect(all.filter(row => row.spotName === 'the lift')).toMatchObject([
      spot,
    ]);
    expect((await send({spot: {lat: 91, lng: 0}})).status).toBe(400);
  });

  test('feedback with a revoked token is kept, with no user', async () => {
    const id = randomUUID();
    expect((await send({id}, 'revoked')).status).toBe(204);
    expect(await stored(id)).toMatchObject([{userId: null}]);
  });

  test.each([
    [{text: 'abcd'}, 'text: Write at least 5 characters'],
    [{text: 'x'.repeat(1001)}, 'text: Use at most 1,000 characters'],
    [{category: 'praise'}, 'category: '],
  ])('wrong feedback is told why (%#)', async (fields, message) => {
    expect((await send(fields)).body.message).toContain(message);
  });

  test('deleting the account removes its favourites and unlinks its feedback', async () => {
    const token = await signIn('leaver@example.org');
    const {userId} = (await star(token)).body;
    const id = randomUUID();
    await send({id}, token);
    expect(await stored(id)).toMatchObject([{userId}]);

    const [deleted, late] = await Promise.all([
      call('DELETE /account', {token}),
      star(token, 'Late', other.id),
    ]);
    expect(deleted.status).toBe(204);
    expect([201, 401]).toContain(late.status);
    expect((await call('GET /favourites', {token})).status).toBe(401);
    expect(await stored(id)).toMatchObject([{userId: null, text: 'It broke'}]);
    expect(
      await store.database.read(db =>
        db
          .selectFrom('favourites')
          .select('id')
          .where('user_id', '=', userId)
          .execute(),
      ),
    ).toEqual([]);
    expect(await list(await signIn('leaver@example.org'))).toEqual([]);
  });

  test('favourites and feedback outlive an import, and a place that has gone says so', async () => {
    const token = await signIn();
    const id = randomUUID();
    await send({id});
    await star(token);
    await star(token, 'Coffee', other.id);
    await importFiles(store.database, [
      townFile('town.osm'),
      writeFile('places.csv', `id,removed\n${other.id},yes\n`),
    ]);
    await eventually(async () =>
      expect(await list(token)).toMatchObject([
        {placeName: 'City Library'},
        {label: 'Coffee', placeName: null},
      ]),
    );
    expect(await stored(id)).toHaveLength(1);
  });
});
