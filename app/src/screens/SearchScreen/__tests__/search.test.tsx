import {fireEvent, screen} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace, type} from '@testing/actions';
import {aPlace, LIBRARY, spot} from '@testing/fixtures';
import {onMap} from '@testing/onMap';
import {openApp, pass, press, settle} from '@testing/openApp';
import {AccessibilityInfo} from 'react-native';

import {ApiError} from '@/api/ApiError';
import {deviceStorage} from '@/atoms/storedAtom';

const DAY_MS = 24 * 60 * 60 * 1000;
const CAFE = aPlace({
  id: 'p2',
  name: 'Café Müller',
  category: 'ice_cream',
  address: '',
  access: 'unknown',
  ...spot(0, 50),
});
const places = [LIBRARY, CAFE];

describe.each(['blind', 'wheelchair'])('in the %s edition', edition => {
  const open = (options = {}) =>
    openApp({stored: {edition}, data: {places}, ...options});

  test('a result gives its distance, kind and access, and unknown is neither yes nor no', async () => {
    const {phone} = await open();
    await press('Search');
    await type('Search', 'café');
    const access = edition === 'blind' ? '' : ', Access unknown';
    expectGone('City Library');
    expect(phone.heard).toEqual(edition === 'blind' ? ['1 place'] : []);
    await press(`Café Müller, 50 m, Ice cream${access}`);
    expect(
      screen.getByRole('heading', {name: 'Café Müller'}),
    ).toBeOnTheScreen();
  });

  test('with no results it says "No matching places" and offers to clear the filter', async () => {
    await open();
    await press('Search');
    await press(/^Filter/);
    await press('Toilets', 'radio');
    expectShown('City Library');
    await type('Search', 'café');
    expectShown('No matching places');
    await press('Clear filter');
    expectShown('Café Müller');
  });

  test('it shows that it is loading, and then keeps the last results while the next load', async () => {
    const {backend} = await open();
    backend.network.delayMs = 2000;
    await press('Search');
    expectShown('Looking for places');
    await pass(2000);
    await type('Search', 'café');
    expectShown('Searching', 'City Library');
    await pass(2000);
    expectGone('Searching', 'City Library');
  });

  test('offline it says "Needs connection", and still finds and opens the saved places', async () => {
    const {backend, restart} = await open();
    await openPlace('Café');
    backend.network.offline = true;
    await restart();
    await press('Search');
    await type('Search', 'museum');
    expectShown('Needs connection');
    expectGone('No matching places', 'Offline, showing saved data');
    await type('Search', 'MULLER cafe');
    expectShown('Needs connection', 'Offline, showing saved data');
    await press(/^Café/);
    expectShown('Offline, showing saved data', 'Accessibility');
  });

  test('the nearest toilet needs no search: guidance starts in two presses from Home', async () => {
    const {backend} = await open();
    await press(/^Nearest toilet/);
    await press('Start navigation');
    expect(
      backend.calls.find(({name}) => name === 'route').args[0],
    ).toMatchObject({nearest: 'toilet'});
    expect(screen.getByRole('button', {name: 'Repeat'})).toBeOnTheScreen();
  });

  test('with location denied it works, and gives no distance', async () => {
    await open({at: 'denied'});
    await press('Search');
    expectShown('In the city centre', 'Ice cream');
  });
});

const open = () => openApp({stored: {edition: 'blind'}, data: {places}});

test('a saved place lasts 7 days and no longer', async () => {
  const {backend, restart} = await open();
  const savedAt = Date.now();
  await openPlace();
  backend.network.offline = true;
  jest.setSystemTime(savedAt + 7 * DAY_MS - 60_000);
  await restart();
  await openPlace();
  expectShown('Offline, showing saved data', 'Main entrance');

  jest.setSystemTime(savedAt + 7 * DAY_MS + 60_000);
  await pass(16_000);
  expectShown('Needs connection');
  expectGone('Main entrance');
  await restart();
  await press('Search');
  await type('Search', 'library');
  expectGone('City Library');
});

test('the filter applies to saved places too', async () => {
  const {backend, restart} = await open();
  await openPlace();
  await press('Back');
  await press(/^Café/);
  backend.network.offline = true;
  await restart();
  await press('Search');
  expectShown('Café Müller');
  await press(/^Filter/);
  await press('Lifts', 'radio');
  expectShown('City Library');
  expectGone('Café Müller');
});

test('"Needs connection" is said once through the automatic tries, and again after Try again', async () => {
  const {backend, phone} = await open();
  Object.assign(backend.network, {offline: true, delayMs: 1000});
  await press('Search');
  for (let second = 0; second < 40; second++) {
    await pass(1000);
  }
  expect(phone.heard).toEqual(['Needs connection']);
  await press('Try again');
  await pass(1000);
  expect(phone.heard).toEqual(['Needs connection', 'Needs connection']);
  backend.network.offline = false;
  await pass(17_000);
  expectShown('City Library');
});

test('a refusal is shown in its own words, and never as no matches', async () => {
  const {backend} = await open();
  backend.answers.search = () =>
    Promise.reject(
      new ApiError(400, {code: 'invalid', message: 'Too many words'}),
    );
  await press('Search');
  expectShown('Too many words');
  expectGone('No matching places');
});

test('walking on updates the distances without a new search', async () => {
  const {backend, phone} = await open();
  await press('Search');
  const asked = backend.calls.filter(({name}) => name === 'search').length;
  phone.moveTo(spot(0, 20));
  await settle();
  expectShown('30 m · Ice cream');
  expect(backend.calls.filter(({name}) => name === 'search')).toHaveLength(
    asked,
  );
});

test('a tactile path is listed and opened with no word of wheelchairs', async () => {
  const path = aPlace({
    id: 'p3',
    name: 'Tactile path',
    category: 'tactile_path',
    standalone: true,
    address: '',
    access: 'unknown',
    ...spot(0, 50),
  });
  await openApp({stored: {edition: 'blind'}, data: {places: [path]}});
  await press('Search');
  await press('Tactile path, 50 m');
  expectGone(/wheelchair/i);
});

test('in the wheelchair edition the screen reader, and not the app, says a notice', async () => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  const {backend, phone, restart} = await openApp({
    stored: {edition: 'wheelchair'},
  });
  await openPlace();
  backend.network.offline = true;
  await restart();
  await press('Search');
  expect(announce).toHaveBeenCalledWith('Offline, showing saved data');
  expect(phone.heard).toEqual([]);
});

const searches = ({backend}: any) =>
  backend.calls
    .filter(({name}: any) => name === 'search')
    .map(({args}: any) => args[0]);

test('far from where it was asked, the list is asked for again', async () => {
  const app = await open();
  await press('Search');
  app.phone.moveTo(spot(0, 150));
  await settle();
  expect(searches(app).at(-1).near).toEqual(spot(0, 150));
});

test('an empty Search offers kinds in one tap', async () => {
  const app = await open();
  await press('Search');
  await press('Pharmacy');
  await pass(300);
  expect(searches(app).at(-1).q).toBe('Pharmacy');
  expectGone('Groceries');
});

test('recent places outlast a restart, are listed once, and can be cleared', async () => {
  const {restart} = await open();
  await openPlace('Café');
  await restart();
  await press('Search');
  expectShown('Recent', 'Café Müller');
  await press('Clear recent places');
  expectGone('Recent');
  await restart();
  await press('Search');
  expectGone('Recent');
});

test('a house number that is not mapped is said to be missing, and the street is offered', async () => {
  const {backend, phone} = await open();
  await press('Search');
  const street = aPlace({
    id: 's',
    name: 'Markt',
    category: 'street',
    address: '',
    access: 'unknown',
  });
  backend.answers.search = async () => ({
    places: [street],
    missingHouse: {street: 'Markt', number: '99'},
  });
  await type('Search', 'Markt 99');
  const words = 'Number 99 is not mapped on Markt. Here is the street.';
  expectShown(words, 'Markt');
  expect(phone.heard).toContain(words);
});

test('Accessible only leaves out the unknown, on the map too, where a marker opens its place', async () => {
  await openApp({
    stored: {edition: 'wheelchair', layersOn: []},
    data: {places},
  });
  await press('Search');
  await press('Accessible only', 'checkbox');
  expectShown('City Library');
  expectGone('Café Müller');
  await press('Map view');
  const markers = onMap('marker').filter(
    ({props}) => props.accessibilityRole === 'button',
  );
  expect(markers.map(({props}) => props.accessibilityLabel)).toEqual([
    'City Library, Accessible, Library',
  ]);
  fireEvent.press(markers[0]);
  await settle();
  expectShown('Entrances');
});

test('offline it finds, as online, a place saved in the other edition, and speaks its count', async () => {
  const {backend, phone, restart} = await openApp({
    stored: {edition: 'wheelchair'},
    data: {places},
  });
  await openPlace('Café');
  backend.network.offline = true;
  deviceStorage.set('edition', '"blind"');
  await restart();
  await press('Search');
  await type('Search', 'cafe mueller');
  await pass(5000);
  expect(phone.heard).toContain('1 place');
  await press(/^Café Müller/);
  expectShown('Offline, showing saved data', 'Go');
});

test('a place that was found for its toilet leads to the toilet', async () => {
  const {backend} = await open();
  backend.answers.search = async () => ({
    places: [{...LIBRARY, facility: backend.data.facilities[0]}],
  });
  await press('Search');
  await press('City Library, 40 m, Library, 1 Book Lane, Toilet: step-free');
  expectShown('40 m');
  await press('Go');
  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    /^Toilet, ground floor/,
  );
});

test('offline a word for a kind leads to the facility, and no match is said too', async () => {
  const {backend, phone, restart} = await open();
  await openPlace();
  backend.network.offline = true;
  await restart();
  await press('Search');
  await type('Search', 'museum');
  await pass(5000);
  expect(phone.heard).toContain('No saved places match');
  await type('Search', 'restroom');
  await press(/^City Library/);
  await press('Go');
  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    /^Toilet/,
  );
});

test('a list for where she was is not headed "Nearby" while the next one loads', async () => {
  const {backend, phone} = await open();
  await press('Search');
  backend.network.delayMs = 2000;
  phone.moveTo(spot(0, 900));
  await settle();
  expectGone('Nearby');
  await pass(2000);
  expectShown('Nearby');
});
