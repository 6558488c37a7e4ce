import {screen} from '@testing-library/react-native';
import {expectGone, expectShown} from '@testing/actions';
import {CENTRE, spot} from '@testing/fixtures';
import {openApp, pass, press, settle} from '@testing/openApp';

const stored = {edition: 'blind'};
const beacon = {
  ...CENTRE,
  id: 'uuid:1:5',
  placeId: 'p1',
  floor: 1,
  announceText: 'Reading room',
};

async function ask() {
  await press('Where am I');
  await pass(1000);
}

async function askOnTwoStreets() {
  const app = await openApp({stored});
  app.backend.answers.nearby = async ({lat}) => ({
    here: {
      address: lat > spot(0, 50).lat ? 'Hof 1' : 'Markt 43',
      street: null,
      streetPoint: null,
    },
    places: [],
    facilities: [],
    truncated: false,
  });
  await ask();
  return app;
}

describe('Where am I', () => {
  test('It says the address and the facing once, and Repeat says them as they are now', async () => {
    const {phone} = await openApp({stored, heading: 40});
    await ask();
    phone.face(180);
    phone.moveTo(spot(0, -10));
    await pass(2000);
    expect(phone.heard).toEqual([
      'Near 2 Market Street. Facing north-east, road ahead: Market Street.',
    ]);
    expect(
      screen.getByText('Facing south, road behind you: Market Street'),
    ).toBeVisible();
    await press('Repeat');
    expect(phone.heard[1]).toBe(
      'Near 2 Market Street. Facing south, road behind you: Market Street.',
    );
    await press('Back');
    expect(phone.voice.speaking).toBe(false);
    expect(phone.held).toEqual([]);
  });

  test('With no compass it says the position alone', async () => {
    const {phone} = await openApp({stored, heading: null});
    await ask();
    expect(phone.heard).toEqual(['Near 2 Market Street.']);
  });

  test('It waits a moment for a compass that is slow to start', async () => {
    const {phone} = await openApp({stored, heading: null});
    await press('Where am I');
    phone.face(0);
    await pass(1000);
    expect(phone.heard).toEqual([
      'Near 2 Market Street. Facing north, road ahead: Market Street.',
    ]);
  });

  test('Indoors it says the floor and the zone, with no connection too', async () => {
    const {backend, phone} = await openApp({
      stored,
      at: 'unavailable',
      data: {beacons: [beacon]},
    });
    backend.network.offline = true;
    await ask();
    phone.sightBeacon(beacon.id);
    await settle();
    await pass(2000);
    expect(phone.heard).toContain('Floor 1, Reading room. Facing north.');
  });

  test('Offline it still gives the facing, and Repeat finds the address once it can', async () => {
    const {backend, phone} = await openApp({stored});
    Object.assign(backend.network, {offline: true, delayMs: 1500});
    await ask();
    expect(screen.getByRole('progressbar')).toBeVisible();
    await pass(1000);
    await settle();
    expect(phone.heard).toEqual([
      'Needs connection to find the address. Facing north.',
    ]);
    Object.assign(backend.network, {offline: false, delayMs: 0});
    await press('Repeat');
    expect(phone.heard.at(-1)).toBe(
      'Near 2 Market Street. Facing north, road ahead: Market Street.',
    );
  });

  test('An address is not given 150 m on, and the right one is said when the network is back', async () => {
    const {backend, phone} = await askOnTwoStreets();
    Object.assign(backend.network, {offline: true, delayMs: 3000});
    phone.moveTo(spot(0, 150));
    for (let second = 0; second < 40; second++) {
      await pass(1000);
      expectGone(/Markt/);
    }
    backend.network.offline = false;
    await pass(20_000);
    await pass(1000);
    expect(phone.heard).toEqual([
      'Near Markt 43. Facing north.',
      'Needs connection to find the address. Facing north.',
      'Near Hof 1. Facing north.',
    ]);
  });

  test('Repeat on a slow network never gives the last address, and the new one follows', async () => {
    const {backend, phone} = await askOnTwoStreets();
    backend.network.delayMs = 5000;
    phone.moveTo(spot(0, 150));
    await settle();
    await press('Repeat');
    await pass(5000);
    await pass(1000);
    expect(phone.heard.slice(1)).toEqual([
      'Finding the address. Facing north.',
      'Near Hof 1. Facing north.',
    ]);
  });

  test('10 m from a beacon it still says the floor', async () => {
    const {phone} = await openApp({stored, data: {beacons: [beacon]}});
    phone.sightBeacon(beacon.id);
    await pass(8000);
    phone.moveTo(spot(10, 0));
    await ask();
    expect(phone.heard.at(-1)).toMatch(/^Floor 1\. Near 2 Market Street\./);
  });

  test('Radar, opened again after a while, waits for a new position', async () => {
    const {phone} = await openApp({stored});
    await press('Radar');
    await press(/^Toilet/);
    await pass(60_000);
    jest.spyOn(phone.device.position, 'watch').mockReturnValue(() => {});
    await press('Back');
    expectShown('Finding your position');
    expectGone(/40 m/);
  });

  test('Denied location is shown and spoken, with a Settings button', async () => {
    const {phone} = await openApp({stored, at: 'denied'});
    await ask();
    expect(phone.heard).toEqual([
      expect.stringMatching(/^Location is not allowed/),
    ]);
    await press(/^Settings/);
    expect(phone.device.openSystemSettings).toHaveBeenCalled();
  });
});
