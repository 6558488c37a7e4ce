import {transit_realtime as realtime} from 'gtfs-realtime-bindings';
import {DateTime} from 'luxon';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {expectAccessible} from './support/accessibility';
import {expect, SMALL_PHONE, test} from './support/fixtures';
import {startServer, townFiles} from './support/server';

/** Line 1's outward calls, as far as Market Square. */
const CALLS = ['west-out', 'ferry-out', 'park-out', 'market-out'];
const MARKET_SQUARE = /^Market Square, .*East Gate/;

/** A GTFS-Realtime feed with one bus, which is wherever the test puts it. */
async function serveOneBus() {
  const now = DateTime.now().setZone('Asia/Shanghai');
  const start = now.minus({minutes: now.minute % 5});
  const trip = {
    tripId: '1-out',
    startDate: start.toFormat('yyyyMMdd'),
    startTime: start.toFormat("HH:mm:'00'"),
  };
  const bus = {stopsAway: 3};
  const server = createServer((_request, response) => {
    const timestamp = Math.floor(Date.now() / 1000);
    const stopTimeUpdate = CALLS.slice(-bus.stopsAway).map((stopId, ahead) => ({
      stopId,
      arrival: {time: timestamp + 40 + 90 * ahead},
    }));
    const vehicle = {trip, timestamp, stopId: stopTimeUpdate[0].stopId};
    const entity = [
      {id: 'times', tripUpdate: {trip, stopTimeUpdate}},
      {id: 'bus', vehicle},
    ];
    const header = {gtfsRealtimeVersion: '2.0', timestamp};
    response.end(realtime.FeedMessage.encode({header, entity}).finish());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  return {bus, server, url: `http://127.0.0.1:${port}/`};
}

test.use({viewport: SMALL_PHONE});

test('Acceptance check 8: a watched bus that falls to 2 stops is announced', async ({
  page,
  traveller,
}) => {
  const feed = await serveOneBus();
  const town = await startServer(await townFiles(), {
    NAVMAP_GTFS_RT_URL: feed.url,
    NAVMAP_GTFS_RT_INTERVAL: '1',
  });
  try {
    await traveller.open({
      url: town.url,
      stored: {edition: 'blind', textScale: 2},
    });
    await traveller.press('Bus');
    const stop = page.getByRole('button', {name: MARKET_SQUARE});
    await expect(stop).toBeVisible();
    await expectAccessible(page);
    await stop.click();
    await expect(page.getByText('live, 3 stops away')).toBeVisible();
    await traveller.press('Watch line 1 to East Gate');
    await expect
      .poll(traveller.heard)
      .toContainEqual(expect.stringMatching(/^Watching line 1/));

    feed.bus.stopsAway = 2;
    await expectAccessible(page);
    const announcement = 'Bus arriving in 2 stops. Line 1 to East Gate.';
    await expect(page.getByText(`Last said: ${announcement}`)).toBeVisible();
    expect(
      (await traveller.heard()).filter(text => text.startsWith('Bus ')),
    ).toEqual([announcement]);
  } finally {
    await town.stop();
    feed.server.close().closeAllConnections();
  }
});

test('With no live feed the wheelchair edition shows the timetable, and a line can be watched by keyboard', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: {edition: 'wheelchair', textScale: 2}});
  await page.getByRole('button', {name: /^Bus/}).press('Enter');
  await page.getByRole('button', {name: MARKET_SQUARE}).press('Enter');
  await page
    .getByRole('button', {name: 'Watch line 1 to East Gate'})
    .press('Space');
  await expect(
    page.getByRole('button', {name: /^Stop watching/}),
  ).toBeFocused();
  await expect(
    page.getByText('scheduled', {exact: true}).first(),
  ).toBeVisible();
  await expect
    .poll(traveller.heard)
    .toContainEqual(
      expect.stringMatching(
        /scheduled\. Wheelchair access unknown\. With no live data/,
      ),
    );
  await expectAccessible(page);

  await traveller.press('Back');
  await traveller.goOffline();
  await page
    .getByRole('button', {name: /^Church Street/})
    .first()
    .click();
  await expect(
    page.getByRole('heading', {name: 'Needs connection'}),
  ).toBeVisible();
  await expectAccessible(page);
});

test('Where am I speaks the address and the facing, and Repeat follows a turn', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: {edition: 'blind', textScale: 2}});
  await traveller.press('Where am I');
  await expect
    .poll(traveller.heard)
    .toContainEqual(
      expect.stringMatching(/^Near Market Square 1\. Facing north/),
    );
  await traveller.face(45);
  await expect(page.getByText(/^Facing north-east/)).toBeVisible();
  await traveller.press('Repeat');
  await expect
    .poll(traveller.heard)
    .toContainEqual(expect.stringContaining('Facing north-east'));
  await expectAccessible(page);
});
