import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';

import {tinyFeed} from '../../import/gtfs/__tests__/tinyFeed';
import {createBusService} from '../createBusService';
import {type BusFeed, watchBusFeed} from '../watchBusFeed';
import {encodeFeed} from './liveFeed';

const trip = {tripId: 't'};
const UPDATES = encodeFeed(undefined, [{tripUpdate: {trip, delay: 60}}]);
const POSITIONS = encodeFeed(undefined, [
  {vehicle: {trip, currentStopSequence: 20}},
]);
const NOW = Date.parse('2025-06-10T10:02+02:00');

let answer: (response: ServerResponse) => void;
let requests: string[];
let keys: unknown[];
let lines: string[];
let feed: BusFeed;
let origin: string;
let otherOrigin: string;
const serve: RequestListener = (request, response) => {
  keys.push(request.headers['x-api-key']);
  requests.push(request.url!);
  return request.url!.startsWith('/positions')
    ? response.end(POSITIONS)
    : answer(response);
};
const servers = [createServer(serve), createServer(serve)];

beforeAll(async () => {
  [origin, otherOrigin] = await Promise.all(
    servers.map(async server => {
      await once(server.listen(0, '127.0.0.1'), 'listening');
      return `http://127.0.0.1:${(server.address() as any).port}`;
    }),
  );
});
beforeEach(() => {
  answer = response => response.end(UPDATES);
  requests = [];
  keys = [];
  lines = [];
});
afterEach(() => feed?.stop());
afterAll(() => servers.forEach(server => server.close().closeAllConnections()));

function watch(setting: string | undefined, options = {}) {
  feed = watchBusFeed(setting, line => lines.push(line), {
    now: () => NOW,
    pollMs: 10,
    ...options,
  });
}

async function until(isTrue: () => boolean) {
  while (!isTrue()) {
    await sleep(5);
  }
}
const untilStatus = (status: string) =>
  until(() => feed.current().status === status);

test('with no address there is no feed', () => {
  watch(undefined);
  expect(feed.current()).toEqual({status: 'none', reports: []});
});

test.each([
  'example.org/feed',
  'file:///feed.pb',
  'https://me:secret@example.org',
])('the address %s is refused, and not quoted', address => {
  expect(() => watch(address)).toThrow(
    /^NAVMAP_GTFS_RT_URL must list addresses(?!.*secret)/,
  );
});

test('trip updates and positions are joined, and any number of travellers cost one request of each', async () => {
  watch(`${origin}/updates?lines=1,2, ${origin}/positions`, {pollMs: 1e6});
  const service = createBusService(await tinyFeed(), feed, () => NOW);
  await until(() => feed.current().reports.length === 2);
  for (let traveller = 0; traveller < 100; traveller++) {
    expect(service.arrivals('C')).toMatchObject({
      feed: 'live',
      arrivals: [{etaS: 540, stopsAway: 2}],
    });
  }
  expect(requests.sort()).toEqual(['/positions', '/updates?lines=1,2']);
});

test.each<[string, typeof answer]>([
  ['status 503', response => response.writeHead(503).end()],
  ['not GTFS-Realtime', response => response.end('<html>Sign in</html>')],
  ['not GTFS-Realtime', response => response.end()],
  ['larger than 32 MB', response => response.end(Buffer.alloc(33 * 2 ** 20))],
  [
    'differential',
    response => response.end(encodeFeed(undefined, [], 'DIFFERENTIAL')),
  ],
  ['UND_ERR_SOCKET', response => response.destroy()],
])(
  'a feed that fails (%s) is reported once, without its key, and recovers',
  async (cause, failing) => {
    watch(`${origin}/updates?key=secret`, {header: 'x-api-key: secret'});
    await untilStatus('live');
    const working = answer;
    answer = failing;
    await untilStatus('down');
    const failedAt = requests.length;
    await until(() => requests.length > failedAt);
    expect(feed.current().reports).toHaveLength(1);
    answer = working;
    await untilStatus('live');
    expect(lines).toEqual([
      expect.stringContaining(cause),
      expect.stringContaining('answering again'),
    ]);
    expect(lines.join()).not.toContain('secret');
  },
);

test('a feed that stalls half-way is given up on, and asked again', async () => {
  answer = response => response.write(UPDATES.subarray(0, 3));
  watch(origin, {timeOutMs: 100});
  await until(() => requests.length > 1);
  expect(lines).toEqual([expect.stringContaining('no answer in time')]);
  expect(feed.current().status).toBe('down');
});

test('stopping does not wait for a feed that hangs', async () => {
  answer = () => {};
  watch(origin, {timeOutMs: 1e6});
  await until(() => requests.length > 0);
  await feed.stop();
  expect(lines).toEqual([]);
});

test('a frozen feed with no time of its own goes stale', async () => {
  let now = NOW;
  watch(origin, {now: () => now});
  const service = createBusService(await tinyFeed(), feed, () => now);
  await untilStatus('live');
  now += 100_000;
  const seen = requests.length;
  await until(() => requests.length > seen + 1);
  expect(service.arrivals('C')!.arrivals).toMatchObject([
    {ageS: 100, stale: true},
  ]);
});

test('a key in a header follows a redirect within its origin, and no further', async () => {
  const hops = ['/moved', `${otherOrigin}/positions`];
  answer = response => response.writeHead(302, {location: hops.shift()}).end();
  watch(origin, {header: 'X-Api-Key: se:cret', pollMs: 1e6});
  await untilStatus('live');
  expect(requests).toEqual(['/', '/moved', '/positions']);
  expect(keys).toEqual(['se:cret', 'se:cret', undefined]);
});

test.each(['secret', 'x key: secret', 'a: secret\r\nb: c'])(
  'the header %j is refused, and not quoted',
  header => {
    expect(() => watch(origin, {header})).toThrow(
      /^NAVMAP_GTFS_RT_HEADER must be(?!.*secret)/,
    );
  },
);

test.each([
  ['120', 120],
  [new Date(NOW + 120_000).toUTCString(), 120],
  ['999999999', 3600],
])('Retry-After: %s leaves the feed alone for %d s', async (after, seconds) => {
  let now = NOW;
  const working = answer;
  answer = response => response.writeHead(429, {'retry-after': after}).end();
  watch(origin, {now: () => now});
  await until(() => lines.length > 0);
  answer = working;
  now += seconds * 1000 - 1;
  await sleep(60);
  expect(feed.current().status).toBe('down');
  now += 1;
  await untilStatus('live');
});
