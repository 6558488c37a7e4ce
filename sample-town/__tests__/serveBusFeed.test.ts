import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {readGtfs} from '../../server/src/import/gtfs/readGtfs';
import {feedOf} from '../../server/src/transit/__tests__/liveFeed';
import {createBusService} from '../../server/src/transit/createBusService';
import type {Timetable} from '../../server/src/transit/timetable';
import {watchBusFeed} from '../../server/src/transit/watchBusFeed';
import {serveBusFeed} from '../serveBusFeed';
import {simulateBuses} from '../simulateBuses';

let timetable: Timetable;
beforeAll(async () => {
  timetable = await readGtfs(path.join(__dirname, '../files/buses.gtfs.zip'));
});

test('the feed goes through the real proxy, and is labelled as simulated, years from now too', async () => {
  const now = () => Date.parse('2099-03-01T12:00:00+08:00');
  const server = await serveBusFeed({now});
  const feed = watchBusFeed(server.url, () => {}, {now});
  while (feed.current().reports.length === 0) {
    await sleep(5);
  }
  const answer = createBusService(timetable, feed, now).arrivals('market-out')!;
  await feed.stop();
  await server.close();
  expect(answer).toMatchObject({feed: 'simulated', timetableEnded: false});
  expect(answer.arrivals.slice(0, 2)).toMatchObject([
    {lineName: '2', source: 'live', stale: false},
    {lineName: '1', source: 'live', stale: false},
  ]);
});

test('a bus counts down stop by stop, also over midnight, and then leaves the list', () => {
  const startMs = Date.parse('2026-05-01T23:57:10+08:00');
  const counts = Array.from({length: 50}, (_, tick) => {
    const nowMs = startMs + tick * 10_000;
    const feed = feedOf(nowMs / 1000, simulateBuses(timetable, nowMs));
    return createBusService(timetable, feed, () => nowMs)
      .arrivals('library-out')!
      .arrivals.find(({tripId}) => tripId === '2-out@23:57:00')?.stopsAway;
  });
  expect([...new Set(counts)]).toEqual([6, 5, 4, 3, 2, 1, undefined]);
});
