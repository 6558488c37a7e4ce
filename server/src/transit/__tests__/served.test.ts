import {once} from 'node:events';
import {createServer} from 'node:http';

import {distanceM} from '@navmap/core';

import {newStore, serve} from '../../__tests__/testServer';
import {encodeFeed} from './liveFeed';

let store;
beforeAll(async () => {
  store = await newStore('SQLite');
});

test("a stop's placeId gives a route to that stop, and not to the one across the street", async () => {
  const {call} = await serve(store);
  const {centre} = (await call('GET /city')).body;
  const {stops} = (
    await call(`GET /bus/stops?lat=${centre.lat}&lng=${centre.lng}`)
  ).body;
  for (const id of ['market-out', 'market-back']) {
    const stop = stops.find(one => one.id === id);
    const place = (await call(`GET /places/${stop.placeId}`)).body;
    expect([stop.access, place.access]).toEqual(['yes', 'yes']);
    const {body} = await call('POST /routes', {
      body: {
        origin: centre,
        entranceId: place.entrances[0].id,
        profile: 'wheelchair',
      },
    });
    const [lng, lat] = body.path.at(-1);
    expect(distanceM({lat, lng}, stop)).toBeLessThan(3);
  }
});

test('the feed is asked with the header, and as often, as the settings say', async () => {
  const operator = createServer((_, response) =>
    response.end(encodeFeed(undefined, [])),
  );
  await once(operator.listen(0, '127.0.0.1'), 'listening');
  const asked = once(operator, 'request');
  const timers = jest.spyOn(globalThis, 'setInterval');
  await serve(store, {
    env: {
      NAVMAP_GTFS_RT_URL: `http://127.0.0.1:${(operator.address() as any).port}`,
      NAVMAP_GTFS_RT_HEADER: 'Authorization: Bearer secret',
      NAVMAP_GTFS_RT_INTERVAL: '47',
    },
  });
  const [request] = await asked;
  operator.close().closeAllConnections();
  expect(request.headers.authorization).toBe('Bearer secret');
  expect(timers).toHaveBeenCalledWith(expect.anything(), 47_000);
});
