import {atOnce, newStore, serve, statuses} from '../../__tests__/testServer';

describe('the rate limit', () => {
  let store;
  beforeAll(async () => {
    store = await newStore('SQLite');
  });
  const limited = (env = {}) =>
    serve(store, {count: 1, env: {NAVMAP_RATE_LIMIT: '2', ...env}});
  const from = (api, address) =>
    api.call('GET /city', {headers: {'x-forwarded-for': address}});

  test('covers all calls together, but not tiles, the preview or health', async () => {
    const api = await limited();
    await api.call('GET /city');
    await api.call('GET /places');
    const {status, body, headers} = await api.call('POST /feedback');
    expect([status, body.code]).toEqual([429, 'too_many_requests']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    for (const free of ['/health', '/basemap/14/0/0', '/', '/assets/a.js']) {
      expect((await api.call(`GET ${free}`)).status).not.toBe(429);
    }
  });

  test('takes no address from a header unless a proxy is trusted, and says so once', async () => {
    const api = await limited();
    expect(statuses(await atOnce(3, n => from(api, `203.0.113.${n}`)))).toEqual(
      [200, 200, 429],
    );
    expect(api.logged).toEqual([expect.stringContaining('NAVMAP_TRUST_PROXY')]);
  });

  test('behind a proxy is for each client, whatever the client claims', async () => {
    const api = await limited({NAVMAP_TRUST_PROXY: 'loopback'});
    const claims = await atOnce(3, n =>
      from(api, `198.51.100.${n}, 203.0.113.1`),
    );
    expect(statuses(claims)).toEqual([200, 200, 429]);
    expect((await from(api, '203.0.113.2')).status).toBe(200);
  });
});
