import {mkdirSync, writeFileSync} from 'node:fs';
import {connect} from 'node:net';
import path from 'node:path';
import {text} from 'node:stream/consumers';

import {atOnce, newStore, serve, statuses} from '../../__tests__/testServer';

let store, call;
beforeAll(async () => {
  store = await newStore('SQLite');
  ({call} = await serve(store));
});

test('a request whose body stalls is ended at the limit, and not a minute later', async () => {
  const {servers} = await serve(store, {slowRequestMs: 300});
  const url = new URL(servers[0].url);
  const socket = connect(url.port, url.hostname);
  socket.write(
    'POST /routes HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
  );
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408 .*too long to arrive/s);
}, 20_000);

test('the preview may be framed by nobody, and may run only its own scripts', async () => {
  mkdirSync(path.join(store.dataDir, 'preview'));
  writeFileSync(path.join(store.dataDir, 'preview/index.html'), '<h1>Map</h1>');
  const {headers} = await call('GET /');
  expect(headers.get('x-frame-options')).toBe('DENY');
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(headers.get('content-security-policy')).not.toContain('script-src');
});

test('tiles wait in a line of limited length, and other calls do not wait for them', async () => {
  let tilesAnswered = 0;
  const tiles = atOnce(300, n =>
    call(`GET /basemap/16/${n}/0`).then(answer => {
      tilesAnswered += Number(answer.status === 204);
      return answer;
    }),
  );
  expect((await call('GET /city')).status).toBe(200);
  expect(tilesAnswered).toBe(0);
  expect(new Set(statuses(await tiles))).toEqual(new Set([204, 503]));
});
