import {screen} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace} from '@testing/actions';
import {openApp, press} from '@testing/openApp';
import {act} from 'react';
import {Dimensions} from 'react-native';
import MapView from 'react-native-maps';

import {deviceStorage} from '@/atoms/storedAtom';

async function openSettings(stored = {}) {
  const app = await openApp({stored: {edition: 'blind', ...stored}});
  await press('Settings');
  return app;
}

function setSystemTextScale(fontScale: number) {
  act(() => Dimensions.set({window: {...Dimensions.get('window'), fontScale}}));
}

afterEach(() => setSystemTextScale(1));

test('a changed setting is spoken, and survives a restart', async () => {
  const {phone, restart} = await openSettings();
  await press('Increase announcement distance');
  expect(phone.heard).toEqual(['Announcement distance 40 metres']);
  await restart();
  await press('Settings');
  expect(screen.getByText('40 metres')).toBeOnTheScreen();
});

test('a setting stops at the end of its range', async () => {
  await openSettings({radarRadiusM: 500});
  await press('Increase radar radius, at its limit');
  expect(screen.getByText('500 metres')).toBeOnTheScreen();
});

test('a new speech rate is heard at that rate', async () => {
  const {phone} = await openSettings();
  await press('Increase speech rate');
  expect(phone.heard).toEqual(['Speech rate 125%']);
  expect(phone.voice.rate).toBe(1.25);
});

test('a damaged setting falls back alone', async () => {
  deviceStorage.set('speechRate', '{broken');
  await openSettings({
    announceDistanceM: 5000,
    radarRadiusM: 350,
    textScale: 1.5,
  });
  for (const value of ['100%', '30 metres', '350 metres', '150%']) {
    expect(screen.getByText(value)).toBeOnTheScreen();
  }
});

test.each([
  [1.5, 1.25, 24],
  [1.25, 2, 32],
  [3.1, 1, 32],
  [0.8, 1, 16],
])(
  'system text size %s with the setting at %s gives %s dp',
  async (system, textScale, fontSize) => {
    setSystemTextScale(system);
    await openSettings({textScale});
    expect(screen.getByText('Text size')).toHaveStyle({fontSize});
  },
);

test.each(['off', 'denied'] as const)(
  'Settings says that beacons are skipped when Bluetooth is %s',
  async state => {
    const {phone} = await openSettings();
    expect(screen.queryByText(/beacons are skipped/)).toBeNull();
    phone.setBluetooth(state);
    expect(screen.getByText(/beacons are skipped/)).toBeOnTheScreen();
  },
);

test('Acceptance check 1: a fresh install opens on the Edition picker, and Wheelchair leads to the map with layer chips', async () => {
  const {restart} = await openApp();
  expect(screen.getByRole('button', {name: 'Blind edition'})).toBeOnTheScreen();
  await press('Wheelchair edition');
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(5);
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  await restart();
  expect(screen.queryByRole('button', {name: 'Blind edition'})).toBeNull();
});

test('the edition can be changed in Settings', async () => {
  await openSettings();
  await press('Wheelchair edition', 'radio');
  await press('Back');
  expect(screen.getByRole('checkbox', {name: /^Toilets/})).toBeOnTheScreen();
});

async function openNeeds() {
  const app = await openApp({stored: {edition: 'wheelchair'}});
  await press('Menu');
  await press('Settings');
  return app;
}
const chosenAid = () =>
  screen.queryByRole('radio', {checked: true, name: /Kerbs up to/});

test('My needs starts at the manual chair, and an aid sets all four limits', async () => {
  await openNeeds();
  expect(chosenAid()).toHaveAccessibleName(/^Manual wheelchair/);
  expectShown('My needs', '3 cm', '8.3%', '90 cm');
  await press(/^Walking frame/, 'radio');
  expectShown('3 cm', '6%', '80 cm');
  expect(screen.getByRole('switch', {name: 'Avoid cobbles'})).toBeChecked();
  expectGone('Avoid stairs');
});

test('a limit of her own leaves no aid chosen, and reaches the router after a restart', async () => {
  const {backend, restart} = await openNeeds();
  await press('Decrease steepest slope');
  expect(chosenAid()).toBeNull();
  await restart();
  await openPlace();
  await press('Go');
  await press('Show route');
  expect(
    backend.calls.findLast(({name}) => name === 'route')?.args,
  ).toMatchObject([
    {needs: {maxKerbCm: 3, maxSlopePercent: 8, minWidthCm: 90}},
  ]);
});

test('the blind edition asks only to avoid stairs, whatever the wheelchair limits are', async () => {
  const {backend} = await openSettings();
  expectGone('Highest kerb');
  await press('Avoid stairs', 'switch');
  await press('Back');
  await openPlace();
  await press('Go');
  await press('Show route');
  const [request]: any[] = backend.calls.findLast(
    ({name}) => name === 'route',
  )!.args;
  expect(request.needs).toEqual({avoidStairs: true});
});
