import {expectShown} from '@testing/actions';
import {aPlace, CENTRE, spot} from '@testing/fixtures';
import {openApp, pass, press, settle} from '@testing/openApp';
import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {checked, FACILITIES, facilityRows, names} from './views';

const BAKERY = aPlace({
  id: 'p2',
  name: 'Bakery',
  category: 'bakery',
  ...spot(0, -50),
});

async function open(title, {stored = {}, data = {}, ...rest} = {}) {
  const app = await openApp({
    stored: {edition: 'blind', ...stored},
    data: {facilities: FACILITIES, places: [BAKERY], ...data},
    ...rest,
  });
  await press(title);
  await pass(1000);
  return app;
}
const listed = () => names('button', /, \d+ m, /);
const order = () => listed().map(name => name.replace(/, \d+ m, .*/, ''));

beforeEach(() =>
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false),
);

describe('Settings', () => {
  it('Acceptance check 3: the blind edition has layer toggles in Settings and no chips on Home', async () => {
    await open('Settings');
    expect(checked('switch')).toEqual([
      'Entrances in Radar, 2 within 200 metres',
      'Toilets in Radar, 3 within 200 metres',
      'Lifts in Radar, 1 within 200 metres',
      'Ramps in Radar, 1 within 200 metres',
      'Tactile paths in Radar, 1 within 200 metres',
      'Service desks in Radar, 1 within 200 metres',
    ]);
    expect(
      screen
        .getAllByRole('heading')
        .slice(1, 3)
        .map(one => one.props.children),
    ).toEqual(['Edition', 'Layers']);
    await press('Back');
    expect(screen.getByRole('button', {name: 'Radar'})).toBeOnTheScreen();
    expect([...names('switch'), ...names('checkbox')]).toEqual([]);
  });

  it('speaks a toggle once, on the same element, and asks nothing of the network', async () => {
    const {phone, backend} = await open('Settings', {stored: {layersOn: []}});
    const row = screen.getByRole('switch', {name: /^Toilets/});
    backend.calls.length = 0;
    fireEvent.press(row);
    await pass(5000);
    expect(phone.heard).toEqual(['Toilets on, 3 within 200 metres']);
    expect(screen.getByRole('switch', {checked: true})).toBe(row);
    expect(backend.calls).toEqual([]);
  });

  it('speaks only the latest of quick toggles', async () => {
    const {phone} = await open('Settings');
    for (const name of [/^Toilets/, /^Lifts/, /^Ramps/]) {
      await press(name, 'switch');
      await pass(200);
    }
    await pass(5000);
    expect(phone.heard).toEqual(['Ramps off']);
  });

  it('turns all off and all on', async () => {
    const {phone} = await open('Settings');
    await press('All off');
    await pass(2000);
    expect(checked('switch')).toEqual([]);
    await press('All on');
    await pass(2000);
    expect(checked('switch')).toHaveLength(6);
    expect(phone.heard).toEqual([
      'All layers off',
      'All layers on, 9 within 200 metres',
    ]);
  });

  it('gives no count with no position', async () => {
    const {phone} = await open('Settings', {
      at: 'denied',
      stored: {layersOn: []},
    });
    await press('Toilets in Radar, count not known', 'switch');
    await pass(2000);
    expect(phone.heard).toEqual(['Toilets on, count not known']);
    expectShown('Your position is not known');
  });
});

describe('Radar', () => {
  it('Acceptance check 11: a toilet 40 m due east, at heading 0, reads "40 m, 3 o\'clock"', async () => {
    await open('Radar', {heading: 0});
    expect(listed()[0]).toBe(
      "Toilet, Cafe, 40 m, 3 o'clock, Step-free, floor 1",
    );
    expectShown("40 m, 3 o'clock");
  });

  it('follows the heading without speaking again, and uses compass points with none', async () => {
    const {phone} = await open('Radar');
    phone.face(180);
    expectShown("40 m, 9 o'clock");
    phone.face(null);
    expectShown('40 m, east');
    await pass(2000);
    expect(phone.heard).toHaveLength(1);
  });

  it('keeps to the radius that is set', async () => {
    await open('Radar', {stored: {radarRadiusM: 55}});
    expect(order()).toEqual(['Toilet, Cafe', 'Bakery']);
  });

  it('announces the nearest few, then only new ones, and all again on Repeat', async () => {
    const {phone} = await open('Radar');
    for (const at of [spot(0, -10), spot(0, 60), CENTRE]) {
      phone.moveTo(at);
      await settle();
      await pass(2000);
    }
    const opening =
      "10 within 200 metres. Toilet, Cafe, 40 metres, 3 o'clock. Bakery, 50 metres, 6 o'clock. Toilet, Park, 60 metres, 9 o'clock.";
    expect(phone.heard).toEqual([
      opening,
      "Toilet, Pub, 55 metres, 6 o'clock.",
      "Lift, Station, 20 metres, 12 o'clock.",
    ]);
    await press('Repeat');
    expect(phone.heard.at(-1)).toBe(opening);
  });

  it('keeps ordinary places with all off, says what is hidden, and links to the layers', async () => {
    const {phone} = await open('Radar', {stored: {layersOn: []}});
    expect(order()).toEqual(['Bakery']);
    expect(phone.heard).toEqual([
      "1 within 200 metres. 9 hidden by your layers. Bakery, 50 metres, 6 o'clock.",
    ]);
    await press(/^9 hidden by your layers/, 'link');
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
    await press(/^Lifts/, 'switch');
    await press('Back');
    expect(order()).toEqual(['Bakery', 'Lift, Station']);
    expect(phone.heard.at(-1)).toBe(
      "2 within 200 metres. 8 hidden by your layers. Lift, Station, 80 metres, 12 o'clock.",
    );
  });

  const TOILETS = {stored: {layersOn: ['blind.toilets']}, data: {places: []}};
  const AT_FIRST = ['Toilet, Cafe', 'Toilet, Park', 'Toilet, Pub'];
  const FROM_THE_WEST = ['Toilet, Park', 'Toilet, Pub', 'Toilet, Cafe'];

  it('sorts again as the traveller moves', async () => {
    const {phone} = await open('Radar', TOILETS);
    phone.moveTo(spot(-40, 0));
    await settle();
    expect(order()).toEqual(FROM_THE_WEST);
  });

  it('keeps its order under a screen reader, with fresh distances, until the traveller walks on', async () => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValue(true);
    const {phone} = await open('Radar', TOILETS);
    phone.moveTo(spot(-40, 0));
    await settle();
    expect(order()).toEqual(AT_FIRST);
    expectShown("20 m, 9 o'clock");
    phone.moveTo(spot(-70, 0));
    await settle();
    expect(order()).toEqual(FROM_THE_WEST);
  });

  it('keeps its order for as long as a row has the focus', async () => {
    const {phone} = await open('Radar', TOILETS);
    // Focus bubbles to the list, which is where the test renderer has to be given it.
    fireEvent(screen.getByText('3 within 200 metres'), 'focus');
    phone.moveTo(spot(-170, 0));
    await settle();
    expect(order()).toEqual(AT_FIRST);
  });

  it('opens Place detail', async () => {
    const {backend} = await open('Radar');
    await press(/^Bakery/);
    expect(backend.calls).toContainEqual({
      name: 'place',
      args: ['p2', 'blind'],
    });
  });

  it('works after an offline restart, and says so', async () => {
    const app = await open('Radar');
    app.backend.network.offline = true;
    await app.restart();
    await press('Radar');
    await pass(2000);
    expect(listed()).toHaveLength(10);
    expectShown('Offline, showing saved data');
    expect(app.phone.heard.at(-1)).toMatch(/^Offline, showing saved data/);
  });

  it('does not take an unsaved area for an empty one', async () => {
    const {backend, phone} = await open('Radar');
    backend.network.offline = true;
    phone.moveTo(spot(1500, 1500));
    await settle();
    expect(facilityRows()).toEqual([]);
    expectShown('What is within 200 metres is not known');
    expect(phone.heard.at(-1)).toMatch(/Needs connection/);
  });

  it('says why when location is denied', async () => {
    const {phone} = await open('Radar', {at: 'denied'});
    expectShown('Location is not allowed');
    expect(phone.heard.at(-1)).toMatch(/^Location is not allowed/);
  });
});
