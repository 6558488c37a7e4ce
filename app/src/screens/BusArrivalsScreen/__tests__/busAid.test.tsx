import type {Arrival, Edition} from '@navmap/core';
import {act, screen} from '@testing-library/react-native';
import {expectShown} from '@testing/actions';
import {spot} from '@testing/fixtures';
import {openApp, pass, press, settle} from '@testing/openApp';
import {AppState} from 'react-native';

const STOP = {
  ...spot(40, 0),
  access: 'unknown',
  id: 's1',
  name: 'Market Square',
  distanceM: 42,
  lineNames: ['7'],
  headsigns: ['Harbour'],
};
const bus = (stopsAway: number | null, etaS: number, rest = {}): Arrival => ({
  lineId: 'L7',
  lineName: '7',
  headsign: 'Harbour',
  tripId: 't1',
  access: 'unknown',
  stopsAway,
  etaS,
  source: 'live',
  ageS: 0,
  stale: false,
  ...rest,
});
const HERE = bus(1, 0, {atStop: true});
const WATCH = 'Watch line 7 to Harbour';
const TWO_STOPS = 'Bus arriving in 2 stops. Line 7 to Harbour.';
const POLL_MS = 6000;

const openHome = (arrivals: Arrival[], edition: Edition = 'blind') =>
  openApp({stored: {edition}, data: {stops: [STOP], arrivals}});

async function openStop() {
  await press(/^Bus/);
  await press(/^Market Square/);
}

function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() =>
    calls.forEach(([event, listener]) => event === 'change' && listener(state)),
  );
  return settle();
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

describe('Bus aid', () => {
  test.each(['blind', 'wheelchair'] as const)(
    'Acceptance check 8: a watched bus that falls to 2 stops is announced, in the %s edition',
    async edition => {
      const {backend, phone} = await openHome([bus(4, 250)], edition);
      await openStop();
      expect(screen.getByText('4 minutes')).toBeVisible();
      expect(screen.getByText('live, 4 stops away')).toBeVisible();
      await press(WATCH);
      await pass(POLL_MS);
      expect(phone.heard).not.toContain(TWO_STOPS);

      backend.data.arrivals = [bus(2, 120)];
      await pass(POLL_MS);
      await pass(POLL_MS);
      expect(phone.heard.filter(text => text === TWO_STOPS)).toHaveLength(1);
      expect(screen.getByText(`Last said: ${TWO_STOPS}`)).toBeVisible();
    },
  );

  test('A watch goes on in a pocket, and lets the phone sleep once the bus has gone', async () => {
    const {backend, phone} = await openHome([bus(4, 250)]);
    await openStop();
    expect(phone.held).toEqual([]);
    await press(WATCH);
    await setAppState('background');
    expect(phone.held).toEqual(['background bus']);
    for (const arrivals of [
      [bus(2, 120)],
      [HERE],
      [bus(9, 900, {tripId: 't2'})],
    ]) {
      backend.data.arrivals = arrivals;
      await pass(POLL_MS);
      await pass(1000);
    }
    expect(phone.heard.slice(-3)).toEqual([
      TWO_STOPS,
      'Bus arriving now. Line 7 to Harbour.',
      'Stopped watching line 7 to Harbour.',
    ]);
    expect(phone.held).toEqual([]);
    const asked = backend.calls.length;
    await pass(60_000);
    expect(backend.calls).toHaveLength(asked);
  });

  test('Offline, times age on the phone: they turn stale, the loss is said once, and no arrival is announced', async () => {
    const {backend, phone} = await openHome([bus(1, 100, {ageS: 60})]);
    await openStop();
    await press(WATCH);
    backend.network.offline = true;
    for (let round = 0; round < 9; round++) {
      await pass(10_000);
    }
    expect(screen.getByText('stale')).toBeVisible();
    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(phone.heard.filter(text => /data is lost/.test(text))).toHaveLength(
      1,
    );
    expect(phone.heard.join()).not.toMatch(/arriving now/);
  });

  test.each(['blind', 'wheelchair'] as const)(
    'A watch outlives its page, and the %s Home leads back to it and stops it',
    async edition => {
      const {backend, phone} = await openHome([bus(4, 250)], edition);
      await openStop();
      await press(WATCH);
      await press('Back');
      await press('Back');
      backend.data.arrivals = [bus(2, 120)];
      await pass(POLL_MS);
      expect(phone.heard.at(-1)).toBe(TWO_STOPS);
      await press('Watching line 7 to Harbour at Market Square');
      expect(screen.getByText(`Last said: ${TWO_STOPS}`)).toBeVisible();
      await press('Back');
      await press('Stop watching line 7 to Harbour at Market Square');
      backend.data.arrivals = [HERE];
      await pass(POLL_MS);
      expect(phone.heard.at(-1)).toBe('Stopped watching line 7 to Harbour.');
      expect(phone.held).not.toContain('background bus');
    },
  );

  test('A second watch leaves the first running, and a double tap undoes neither', async () => {
    const eight = {lineId: 'L8', lineName: '8', tripId: 't8'};
    const {backend, phone} = await openHome([bus(4, 250), bus(4, 250, eight)]);
    await openStop();
    await press(WATCH);
    await press(/^Stop watching/);
    await pass(1000);
    await press('Watch line 8 to Harbour');
    backend.data.arrivals = [bus(2, 120), bus(2, 120, eight)];
    await pass(POLL_MS);
    await press('Stop watching line 8 to Harbour');
    backend.data.arrivals = [HERE, {...HERE, ...eight}];
    await pass(POLL_MS);
    expect(phone.heard.slice(-4)).toEqual([
      TWO_STOPS,
      'Bus arriving in 2 stops. Line 8 to Harbour.',
      'Stopped watching line 8 to Harbour.',
      'Bus arriving now. Line 7 to Harbour.',
    ]);
  });

  test('Access, booking and a line with no service are shown, and the name is given for speech', async () => {
    const {backend} = await openHome([], 'wheelchair');
    backend.data.stops = [
      {...STOP, name: 'Mkt Sq', spokenName: 'Market Square', access: 'no'},
    ];
    backend.answers.arrivals = async () => ({
      arrivals: [
        bus(4, 250, {access: 'no', boarding: 'book'}),
        bus(9, 900, {tripId: 't2'}),
      ],
      noService: ['9'],
      feed: 'live',
      timetableEnded: false,
    });
    await press(/^Bus/);
    await press(/^Market Square, .*no wheelchair boarding/);
    expect(
      screen.getByRole('heading', {name: 'Market Square'}),
    ).toHaveTextContent('Mkt Sq');
    expectShown(
      'No wheelchair boarding',
      'Not wheelchair accessible',
      'Wheelchair access unknown',
      'Must be booked with the operator',
      /no service for buses of line 9/,
    );
  });

  test('The list says where each stop is and that it is cut short, and Go leads to a stop on the map', async () => {
    const {backend} = await openHome([]);
    const offMap = {...STOP, id: 's2', name: 'Far Lane'};
    backend.answers.busStops = async () => ({
      stops: [{...STOP, placeId: 'p1'}, offMap],
      more: 3,
    });
    await press(/^Bus/);
    expectShown(/^These are the nearest 2. 3 more stops/);
    expect(
      screen.getByRole('button', {
        name: "Market Square, towards Harbour, line 7, 40 m, 3 o'clock",
      }),
    ).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Go to Far Lane/})).toBeNull();
    await press('Go to Market Square, towards Harbour');
    await pass(1000);
    expect(
      screen.getByRole('button', {name: /^Start navigation/}),
    ).toBeVisible();
  });

  test('A city with no timetable does not claim to have no stops', async () => {
    const {backend, phone} = await openHome([]);
    backend.answers.busStops = async () => ({stops: [], noTimetable: true});
    await press(/^Bus/);
    expect(phone.heard.at(-1)).toBe(
      'This city has no bus timetable in the app',
    );
  });

  test('Timetable times are marked scheduled, and a simulated or failing feed is labelled', async () => {
    const {backend} = await openHome([]);
    const arrivals = [bus(null, 630, {source: 'scheduled', ageS: null})];
    let feed: 'simulated' | 'down' = 'simulated';
    backend.answers.arrivals = async () => ({
      arrivals,
      feed,
      timetableEnded: false,
    });
    await openStop();
    expect(screen.getByText('scheduled')).toBeVisible();
    expect(screen.getByText(/^Simulated feed/)).toBeVisible();
    feed = 'down';
    await pass(POLL_MS);
    expect(screen.getByText('The live feed is not answering.')).toBeVisible();
  });

  test.each([
    [false, 'No buses are due'],
    [true, 'The timetable has run out'],
  ])(
    'With no arrivals and timetableEnded %s, it says "%s"',
    async (timetableEnded, words) => {
      const {backend, phone} = await openHome([]);
      backend.answers.arrivals = async () => ({
        arrivals: [],
        feed: 'none',
        timetableEnded,
      });
      await openStop();
      expect(screen.getByText(words)).toBeVisible();
      expect(phone.heard).toContain(words);
    },
  );

  test('Both screens show that they are loading, need a connection, and can try again', async () => {
    const {backend} = await openHome([bus(4, 250)]);
    for (const [control, loading] of [
      [/^Bus/, 'Finding bus stops'],
      [/^Market Square/, 'Loading arrivals'],
    ] as const) {
      Object.assign(backend.network, {offline: true, delayMs: 1000});
      await press(control);
      expect(screen.getByRole('progressbar', {name: loading})).toBeVisible();
      await pass(1100);
      expect(screen.getByText('Needs connection')).toBeVisible();
      Object.assign(backend.network, {offline: false, delayMs: 0});
      await press('Try again');
    }
    expect(screen.getByRole('button', {name: WATCH})).toBeVisible();
  });

  test('With no stops near, or with location denied, the list says why', async () => {
    const {phone} = await openApp({stored: {edition: 'blind'}});
    await press(/^Bus/);
    expect(phone.heard).toContain('No bus stops nearby');
    phone.losePosition('denied');
    await press(/^Settings/);
    expect(screen.getByText('Location is not allowed')).toBeVisible();
    expect(phone.device.openSystemSettings).toHaveBeenCalled();
  });
});
