import {ALL_LAYER_IDS} from '@navmap/core';
import {expectShown} from '@testing/actions';
import {aFacility, anEntrance, aPlace, CENTRE, spot} from '@testing/fixtures';
import {openApp, pass, settle} from '@testing/openApp';
import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {
  aUsablePlace,
  BAKERY,
  checked,
  controls,
  FACILITIES,
  names,
  press,
} from './views';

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
/** A choice made with every layer in sight. */
const only = (...keys) => ({
  layersOn: keys.map(key => `blind.${key}`),
  layersSeen: ALL_LAYER_IDS,
});
const switchesOn = () =>
  checked('switch').filter(name => / in Radar/.test(name));
const listed = () => names('button', /, \d+ m, /);
const order = () => listed().map(name => name.replace(/, \d+ m, .*/, ''));

beforeEach(() =>
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false),
);

describe('Settings', () => {
  it('Acceptance check 3: the blind edition has layer toggles in Settings and no chips on Home', async () => {
    await open('Settings');
    expect(switchesOn()).toEqual([
      'Entrances in Radar, 2 within 200 metres',
      'Toilets in Radar, 3 within 200 metres',
      'Lifts in Radar, 1 within 200 metres',
      'Ramps in Radar, 1 within 200 metres',
      'Tactile paths in Radar, 1 within 200 metres',
      'Service desks in Radar, 1 within 200 metres',
      'Crossings in Radar, 0 within 200 metres',
      'Food and drink in Radar, 0 within 200 metres',
      'Shops in Radar, 1 within 200 metres',
      'Health and services in Radar, 0 within 200 metres',
      'Stops and stations in Radar, 0 within 200 metres',
      'Other places in Radar, 0 within 200 metres',
    ]);
    expect(names('heading').join()).toContain(
      'Layers,Facilities and crossings,Places',
    );
    await press('Back');
    expect(screen.getByRole('button', {name: 'Radar'})).toBeOnTheScreen();
    expect([...names('switch'), ...names('checkbox')]).toEqual([]);
  });

  it('speaks a toggle once, on the same element, and asks nothing of the network', async () => {
    const {phone, backend} = await open('Settings', {stored: only()});
    const row = screen.getByRole('switch', {name: /^Toilets/});
    backend.calls.length = 0;
    fireEvent.press(row);
    await pass(5000);
    expect(phone.heard).toEqual(['Toilets on, 3 within 200 metres']);
    expect(screen.getByRole('switch', {checked: true, name: / in Radar/})).toBe(
      row,
    );
    expect(backend.calls).toEqual([]);
  });

  it('draws only the switch that was pressed again', async () => {
    await open('Settings');
    const drawn = () =>
      controls()
        .filter(({name}) => / in Radar/.test(name))
        .map(({node}) => node.props);
    const before = drawn();
    await press(/^Toilets/, 'switch');
    expect(drawn().filter(props => !before.includes(props)).length).toBe(1);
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
    expect(switchesOn()).toEqual([]);
    await press('All on');
    await pass(2000);
    expect(switchesOn()).toHaveLength(12);
    expect(phone.heard).toEqual([
      'All layers off',
      'All layers on, 10 within 200 metres',
    ]);
  });

  it('starts the layers on that the first release did not have, and keeps the rest as they were', async () => {
    // Exactly what that release stored after Entrances, Ramps and the wheelchair's Lifts were switched off.
    const layersOn = JSON.parse(
      '["wheelchair.entrances","wheelchair.toilets","wheelchair.ramps","wheelchair.parking","blind.toilets","blind.lifts","blind.tactile_paths","blind.service_desks"]',
    );
    const off = () =>
      names('switch', / in Radar/)
        .filter(name => !switchesOn().includes(name))
        .map(name => name.split(' in Radar')[0]);
    const app = await open('Settings', {stored: {layersOn}});
    expect(off()).toEqual(['Entrances', 'Ramps']);
    await press(/^Shops/, 'switch');
    await app.restart();
    await press('Settings');
    expect(off()).toEqual(['Entrances', 'Ramps', 'Shops']);
    await press('Wheelchair edition', 'radio');
    await app.restart();
    expect(checked('checkbox').join()).not.toContain('Lifts');
    expect(checked('checkbox')).toHaveLength(4);
  });

  it('gives no count with no position', async () => {
    const {phone} = await open('Settings', {
      at: 'denied',
      stored: only(),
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
      "Toilet, Cafe, 40 m, 3 o'clock, floor 1, Step-free",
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
      "10 within 200 metres. Toilet, Cafe, floor 1, 40 metres, 3 o'clock. Bakery, 50 metres, 6 o'clock. Toilet, Park, 60 metres, 9 o'clock.";
    expect(phone.heard).toEqual([
      opening,
      "Toilet, Pub, 55 metres, 6 o'clock.",
      "Lift, Station, 20 metres, 12 o'clock.",
    ]);
    await press('Repeat');
    expect(phone.heard.at(-1)).toBe(opening);
  });

  it('lists nothing with all off, says what is hidden, and links to the layers', async () => {
    const {phone} = await open('Radar', {stored: only()});
    expect(order()).toEqual([]);
    expect(phone.heard).toEqual(['Layers are off. 10 hidden by your layers.']);
    await press(/^10 hidden by your layers/, 'link');
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
    await press(/^Lifts/, 'switch');
    await press('Back');
    expect(order()).toEqual(['Lift, Station']);
    expect(phone.heard.at(-1)).toBe(
      "1 within 200 metres. 9 hidden by your layers. Lift, Station, 80 metres, 12 o'clock.",
    );
  });

  it('lists a place once, at its best door, or as that door with only Entrances on', async () => {
    const doors = [
      {id: 'steps', access: 'no', ...spot(0, -30)},
      {id: 'level', access: 'yes', ...spot(0, -70)},
    ].map(door => ({...door, placeId: 'p2', placeName: 'Bakery'}));
    await open('Radar', {
      data: {
        entrances: doors.map(anEntrance),
        facilities: [
          ...doors.map(door => aFacility('entrance', door)),
          aUsablePlace('Guess'),
        ],
      },
    });
    expect(listed()).toEqual(["Bakery, 70 m, 6 o'clock"]);
    expectShown('1 within 200 metres');
    await press('Back');
    await press('Settings');
    await press(/^Shops/, 'switch');
    await press('Back');
    await press('Radar');
    expect(listed()).toEqual(["Entrance, Bakery, 70 m, 6 o'clock, Step-free"]);
  });

  it('says nothing of access that is not known', async () => {
    await open('Radar');
    expect(listed()).toContain("Toilet, Park, 60 m, 9 o'clock");
    expect(listed().join()).not.toMatch(/unknown/);
  });

  it("says each crossing's kind", async () => {
    const crossings = [
      {id: 'x', kind: 'sound', street: 'Book Lane', ...spot(20, 0)},
      {id: 'y', kind: 'unmarked', ...spot(0, 30)},
    ];
    const {phone} = await open('Radar', {
      stored: only('crossings'),
      data: {crossings, places: [], facilities: []},
    });
    expect(phone.heard).toEqual([
      "2 within 200 metres. Crossing at signals with sound, Book Lane, 20 metres, 3 o'clock. Unmarked crossing, 30 metres, 12 o'clock.",
    ]);
  });

  it('says the floor when it is not hers', async () => {
    const beacon = {
      id: 'u:1:1',
      placeId: 'p2',
      floor: -2,
      announceText: 'Hall',
    };
    const {phone} = await open('Radar', {
      data: {
        facilities: [],
        beacons: [{...beacon, ...CENTRE}],
        places: [
          {...BAKERY, floor: -2},
          aPlace({
            id: 'k',
            name: 'Kiosk',
            category: 'newsagent',
            floor: 0,
            ...spot(0, 60),
          }),
        ],
      },
    });
    expect(phone.heard).toEqual([
      "2 within 200 metres. Bakery, floor minus 2, 50 metres, 6 o'clock. Kiosk, newsagent, 60 metres, 12 o'clock.",
    ]);
    phone.sightBeacon(beacon.id);
    await settle();
    expect(listed()).toEqual([
      "Bakery, 50 m, 6 o'clock",
      "Kiosk, 60 m, 12 o'clock, ground floor, newsagent",
    ]);
  });

  it('reaches the whole radius however many places are nearer, and keeps them offline as she walks', async () => {
    const places = Array.from({length: 490}, (_, n) =>
      aPlace({id: `s${n}`, name: `Shop ${n}`, ...spot(0, n + 5)}),
    );
    const {backend, phone} = await open('Radar', {
      stored: {radarRadiusM: 500},
      data: {places, facilities: []},
    });
    expectShown('490 within 500 metres');
    backend.network.offline = true;
    phone.moveTo(spot(0, 100));
    await settle();
    expect(order()[0]).toBe('Shop 95');
  });

  it('falls silent for good after a change of edition', async () => {
    const {phone} = await open('Radar', {stored: only('toilets')});
    await press(/hidden by your layers/, 'link');
    await press('Wheelchair edition', 'radio');
    phone.heard.length = 0;
    if (names('button').includes('Back')) {
      await press('Back');
    }
    phone.moveTo(spot(0, 70));
    await pass(5000);
    expect(phone.heard).toEqual([]);
    expect(names('checkbox')).toHaveLength(5);
  });

  const TOILETS = {stored: only('toilets'), data: {places: []}};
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
    expect(listed()).toEqual([]);
    expectShown('What is within 200 metres is not known');
    expect(phone.heard.at(-1)).toMatch(/Needs connection/);
  });

  it('says why when location is denied', async () => {
    const {phone} = await open('Radar', {at: 'denied'});
    expectShown('Location is not allowed');
    expect(phone.heard.at(-1)).toMatch(/^Location is not allowed/);
  });
});
