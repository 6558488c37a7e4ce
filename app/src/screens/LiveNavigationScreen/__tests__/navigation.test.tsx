import {act, screen} from '@testing-library/react-native';
import {CENTRE, spot} from '@testing/fixtures';
import {openApp, pass, press, settle} from '@testing/openApp';
import {SPEECH_MS} from '@testing/standInDevice';
import {AppState} from 'react-native';

import {resume, setOff} from './setOff';

const TURN = 'Turn right about 90 degrees onto Book Lane';
const BEACON = {
  id: 'f7826da6-4fa2-4e98-8024-bc5b71e0893e:1:2',
  placeId: 'p1',
  floor: 1,
  announceText: 'City Library, floor 1, by the lift',
  ...spot(0, 0),
};

async function putApp(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(state)),
  );
  await settle();
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('Live navigation', () => {
  test('Acceptance check 5: with 50 m set, the turn is spoken about 50 m before it, with its angle', async () => {
    const {phone, north} = await setOff('Start navigation', {
      stored: {announceDistanceM: 50},
    });
    await north(0, 140);
    await north(142, 148, 2);
    expect(phone.heard[0]).toMatch(/^Head towards 12 o'clock/);
    expect(phone.heard.join()).not.toMatch(/Book Lane/);
    await north(150, 150);
    const words = 'In 50 metres, turn right about 90 degrees onto Book Lane.';
    expect(phone.heard.at(-1)).toBe(words);
    for (const text of [TURN, 'In 50 m', '250 m to go', `“${words}”`]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    await press('Repeat');
    expect(phone.heard.slice(-2)).toEqual([words, words]);
  });

  test('Acceptance check 6: 30 m off the route it reroutes, says "Recalculating" and loads a new route', async () => {
    const {phone, backend, stand} = await resume();
    backend.network.delayMs = 1500;
    await stand(1, -10, 0);
    await stand(1, -20, 0);
    await stand(4, -30, 0);
    expect(phone.heard.at(-1)).toBe('Recalculating');
    expect(screen.getByText('Recalculating')).toBeOnTheScreen();
    await stand(1, -30, 0);
    expect(backend.calls.findLast(({name}) => name === 'route')!.args).toEqual([
      {
        origin: spot(-30, 0),
        entranceId: 'e2',
        placeId: 'p1',
        profile: 'walk_blind',
      },
    ]);
    expect(screen.getByText('430 m to go')).toBeOnTheScreen();
    expect(phone.heard.at(-2)).toMatch(/^Head towards/);
  });

  test('with no connection it keeps the route, and says and shows the way back', async () => {
    const {phone, backend, stand} = await resume();
    backend.network.offline = true;
    await stand(6, -30, 0);
    const wayBack = "The route is 30 metres away, at 3 o'clock.";
    expect(phone.heard.at(-1)).toBe(`Needs connection. ${wayBack}`);
    expect(screen.getByText(wayBack)).toBeOnTheScreen();
  });

  test('a 401 in the middle of guidance opens no Sign in', async () => {
    const {backend, stand} = await resume();
    backend.network.unauthorised = true;
    await stand(6, -30, 0);
    expect(screen.getByText('No new route from here')).toBeOnTheScreen();
  });

  test('it goes on in a pocket, and at the door it names the entrance and lets the sensors go', async () => {
    const {phone, north, stand} = await resume();
    await putApp('background');
    expect([...phone.held].sort()).toEqual(['background guidance', 'guidance']);
    await north(0, 200);
    for (let eastM = 10; eastM <= 200; eastM += 10) {
      await stand(1, eastM, 200);
    }
    expect(phone.heard.at(-1)).toMatch(
      /^You have arrived at City Library, Side entrance on Book Lane\./,
    );
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    expect(phone.held).toEqual([]);
    expect(phone.felt).toEqual(['turn', 'arrival']);
    await press('Done');
    expect(phone.heard.at(-1)).toMatch(/^You have arrived/);
  });

  test('End says so, falls silent and releases the phone', async () => {
    const {phone} = await resume();
    await press('Repeat');
    await press('End');
    expect(phone.held).toEqual([]);
    await pass(20_000);
    expect(phone.heard.slice(1)).toEqual(['Guidance ended']);
  });

  test('with the position lost, Next and Previous step through by hand', async () => {
    const {phone} = await resume();
    expect(screen.queryByRole('button', {name: 'Next'})).toBeNull();
    await pass(10_000);
    expect(screen.getByRole('button', {name: 'Previous'})).toBeDisabled();
    await press('Next');
    await pass(2 * SPEECH_MS);
    expect(phone.heard.at(-1)).toMatch(/turn right about 90/);
    await press('Next');
    expect(phone.heard.at(-1)).toMatch(
      /^In 200 metres, arrive at Side entrance/,
    );
    await press('Previous');
    expect(screen.getByText(TURN)).toBeOnTheScreen();
  });

  test('denied location is shown and spoken once, with a Settings button', async () => {
    const {phone, stand} = await resume({at: 'denied'});
    await pass(20_000);
    expect(phone.heard.filter(text => /not allowed/.test(text))).toHaveLength(
      1,
    );
    expect(screen.getByText(/^Location is not allowed/)).toBeOnTheScreen();
    await press(/^Settings/);
    expect(phone.device.openSystemSettings).toHaveBeenCalled();
    await stand(1, 0, 0);
    expect(screen.queryByText(/^Location is not allowed/)).toBeNull();
  });

  test('the wheelchair edition shows the map and takes its floor from a beacon, unannounced', async () => {
    const {phone} = await resume({
      stored: {edition: 'wheelchair'},
      data: {beacons: [BEACON]},
    });
    phone.sightBeacon(BEACON.id);
    await pass(2000);
    expect(screen.getByRole('button', {name: 'Zoom in'})).toBeOnTheScreen();
    expect(phone.held).toContain('screen');
    expect(screen.getByText('Floor 1')).toBeOnTheScreen();
    expect(phone.heard).not.toContain(BEACON.announceText);
  });
});

describe('Simulated navigation', () => {
  test('Acceptance check 7: with location off every step is spoken in order, and Pause stops speech', async () => {
    const {phone} = await setOff('Simulate', {at: 'denied'});
    await pass(SPEECH_MS);
    await press('Pause');
    expect(phone.voice.speaking).toBe(false);
    await pass(10_000);
    expect(phone.heard).toHaveLength(2);
    await press('Resume');
    await pass(SPEECH_MS);
    await pass(SPEECH_MS);
    const turn = `${TURN}. Continue for 200 metres.`;
    expect(phone.heard).toEqual([
      expect.stringMatching(/centre.*Head north/),
      turn,
      turn,
      'Arrive at Side entrance on Book Lane.',
    ]);
    expect(screen.getByRole('button', {name: 'Replay'})).toBeOnTheScreen();
  });

  test('it watches no position, Skip moves on at once, and leaving silences it', async () => {
    const {phone} = await setOff('Simulate');
    expect(phone.held).toEqual(['screen']);
    await press('Skip');
    expect(phone.heard.at(-1)).toMatch(/^Turn right/);
    await press('Back');
    await pass(5000);
    expect(phone.heard).toHaveLength(2);
  });

  test('the last known position outlives a restart', async () => {
    const {phone, backend, restart} = await openApp({
      stored: {edition: 'blind'},
      at: spot(0, 50),
    });
    phone.losePosition('denied');
    await restart();
    for (const name of [/^Search/, /^City Library/, 'Go', 'Show route']) {
      await press(name);
    }
    expect(
      backend.calls.find(({name}) => name === 'route')!.args,
    ).toMatchObject([{origin: spot(0, 50)}]);
  });
});

describe('beacons', () => {
  const nearBeacon = {
    stored: {edition: 'blind'},
    data: {beacons: [BEACON]},
    at: CENTRE,
  };

  test('Acceptance check 9: a registered beacon is spoken, and not again within 60 s', async () => {
    const {phone} = await openApp(nearBeacon);
    phone.sightBeacon('00000000-0000-0000-0000-000000000000:1:1');
    phone.sightBeacon(BEACON.id);
    expect(
      screen.getByText(`Beacon: ${BEACON.announceText}`),
    ).toBeOnTheScreen();
    for (let second = 1; second < 60; second++) {
      await pass(1000);
      phone.sightBeacon(BEACON.id);
    }
    expect(phone.heard).toEqual([BEACON.announceText]);
    await pass(1000);
    phone.sightBeacon(BEACON.id);
    expect(phone.heard).toHaveLength(2);
  });

  test('a beacon waits for a turn instruction to end', async () => {
    const {phone} = await resume(nearBeacon);
    phone.sightBeacon(BEACON.id);
    expect(phone.heard).toEqual([expect.stringMatching(/^Head/)]);
    await pass(SPEECH_MS);
    expect(phone.heard[1]).toBe(BEACON.announceText);
  });

  test('the blind Home keeps no position watch, and scanning stops when the app is put away', async () => {
    const {phone} = await openApp(nearBeacon);
    expect(phone.held).toEqual([]);
    await putApp('background');
    phone.sightBeacon(BEACON.id);
    expect(phone.heard).toEqual([]);
  });
});
