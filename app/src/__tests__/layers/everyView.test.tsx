import {ALL_LAYER_IDS, facilityWords} from '@navmap/core';
import {openPlace} from '@testing/actions';
import {aPlace, CENTRE, LEVEL_DOOR, spot} from '@testing/fixtures';
import {onMap} from '@testing/onMap';
import {openApp} from '@testing/openApp';
import {screen} from '@testing-library/react-native';
import fc from 'fast-check';

import {answerStorage, stampStorage} from '@/api/savedAnswers';
import {deviceStorage} from '@/atoms/storedAtom';

import {
  aUsablePlace,
  BAKERY,
  controls,
  FACILITIES,
  facilityMarkers,
  markers,
  press,
} from './views';

// These take no part in the journeys, but most of their time.
jest.mock('@/components/Icon', () => () => null);
jest.mock('@/components/map/faces/FaceView', () => () => null);
jest.mock('@/screens/SettingsScreen/sections/AccountSection');
jest.mock('@/screens/SettingsScreen/sections/NeedsSection');
jest.mock('@/screens/SettingsScreen/sections/PreferencesSection');
jest.mock('@/screens/SettingsScreen/sections/SupportSection');
jest.mock(
  '@/screens/WheelchairHomeScreen/components/Toolbar',
  () => () => null,
);

// Each on a floor of its own, so that the indoor preview's rows can be told apart.
const facilities = FACILITIES.map((one, index) => ({...one, floor: index + 1}));
const corner = ({lng, lat}) => [lng, lat];
const outline = {
  type: 'Feature',
  properties: {kind: 'outline', name: ''},
  geometry: {
    type: 'Polygon',
    coordinates: [[CENTRE, spot(9, 0), spot(9, 9), CENTRE].map(corner)],
  },
};
const floors = [
  {
    level: 0,
    name: 'Ground floor',
    geojson: {type: 'FeatureCollection', features: [outline]},
  },
];
const data = {
  facilities: [...facilities, aUsablePlace('Inn', spot(110, -10))],
  places: [
    BAKERY,
    aPlace({id: 'Inn', name: 'Inn', category: 'pub', ...spot(110, -10)}),
    aPlace({
      id: 'museum',
      name: 'Museum',
      category: 'museum',
      ...spot(-100, 80),
    }),
  ],
  crossings: [{id: 'x', kind: 'zebra', ...spot(5, 5)}],
};

/** What each layer shows of `data`, written out so that the model shares no code with the app. */
const SHOWS = {
  wheelchair: {
    'Accessible entrances': ['Entrance, Museum', 'Inn'],
    Toilets: ['Toilet, Cafe', 'Toilet, Park'],
    Lifts: ['Lift, Station'],
    Ramps: ['Ramp, Bank'],
    'Accessible parking': ['Accessible parking, Square'],
  },
  blind: {
    Entrances: ['Entrance, Museum', 'Entrance, Shop'],
    Toilets: ['Toilet, Cafe', 'Toilet, Park', 'Toilet, Pub'],
    Lifts: ['Lift, Station'],
    Ramps: ['Ramp, Bank'],
    'Tactile paths': ['Tactile path, Quay'],
    'Service desks': ['Service desk, Hall'],
    Crossings: ['Zebra crossing'],
    'Food and drink': ['Inn'],
    Shops: ['Bakery'],
    'Health and services': [],
    'Stops and stations': [],
    'Other places': ['Museum'],
  },
};
const WITH_ALL_ON = {wheelchair: 7, blind: 12};

/** Drives the real screens beside a model that is nothing but the edition and the names of what is off. */
async function journey(edition) {
  [deviceStorage, answerStorage, stampStorage].forEach(one => one.clearAll());
  const app = await openApp({stored: {edition}, data});
  const off = {wheelchair: new Set(), blind: new Set()};
  const layers = () => Object.keys(SHOWS[edition]);
  const on = () => layers().filter(name => !off[edition].has(name));
  const wanted = () =>
    on()
      .flatMap(name => SHOWS[edition][name])
      .filter(
        title => title !== 'Entrance, Museum' || !on().includes('Other places'),
      )
      .sort();
  let view = 'home';

  async function show(next) {
    if (view !== next && view !== 'home') {
      await press(view === 'list' ? /^Map view/ : /^Back/);
    }
    if (view !== next && next !== 'home') {
      if (next === 'settings' && edition === 'wheelchair') {
        await press(/^Menu/);
      }
      await press(
        {list: /^List view/, radar: /^Radar/, settings: /^Settings/}[next],
      );
    }
    view = next;
  }
  async function turn(control, some, isOn) {
    if (edition === 'blind') {
      await show('settings');
    }
    await press(control);
    some.forEach(name => off[edition][isOn ? 'delete' : 'add'](name));
  }

  function expectAgreement() {
    const all = controls();
    if (edition === 'wheelchair' || view === 'settings') {
      expect(
        all
          .filter(
            ({name, checked}) => checked && / in view| within /.test(name),
          )
          .map(({name}) =>
            name.replace(/( in Radar)?, (at least )?(\d+).*/, ' $3'),
          ),
      ).toEqual(on().map(name => `${name} ${SHOWS[edition][name].length}`));
    }
    if (view === 'list' || view === 'radar') {
      const rows = all.filter(({name}) => /, \d+ m, /.test(name));
      const crossings = screen.queryAllByText('Zebra crossing');
      expect(
        [
          ...rows.map(({name}) => name.replace(/, \d+ m, .*/, '')),
          ...crossings.map(() => 'Zebra crossing'),
        ].sort(),
      ).toEqual(wanted());
      const hidden = WITH_ALL_ON[edition] - wanted().length;
      expect(
        screen.queryAllByText(new RegExp(`\\b${hidden} hidden by your layers`)),
      ).toHaveLength(hidden > 0 ? 1 : 0);
    } else if (edition === 'wheelchair') {
      expect(
        markers()
          .filter(name => name !== 'You are here')
          .map(name => name.replace(/, (Access|Limited).*/, ''))
          .sort(),
      ).toEqual(wanted());
    }
  }

  return {
    expectAgreement,
    toggle(pick) {
      const name = layers()[pick % layers().length];
      return turn(
        new RegExp(`^${name}( in Radar)?, (at least )?\\d+ (in view|within)`),
        [name],
        off[edition].has(name),
      );
    },
    all: pick => turn(pick % 2 ? /^All on/ : /^All off/, layers(), pick % 2),
    look: () =>
      show(edition === 'blind' ? 'radar' : view === 'list' ? 'home' : 'list'),
    async changeEdition() {
      await show('settings');
      edition = edition === 'blind' ? 'wheelchair' : 'blind';
      await press(
        edition === 'blind' ? /^Blind edition/ : /^Wheelchair edition/,
      );
      await show('home');
    },
    async restart(pick) {
      // What was loaded is saved, so that going offline may change nothing that is shown.
      if (edition === 'blind') {
        await show('radar');
      }
      app.backend.network.offline = pick % 2 === 1;
      view = 'home';
      await app.restart();
    },
    goOnline() {
      app.backend.network.offline = false;
    },
  };
}

it('keeps every view in step with the layers through 50 journeys', async () => {
  const step = fc.tuple(
    fc.constantFrom(
      'toggle',
      'toggle',
      'toggle',
      'all',
      'look',
      'changeEdition',
      'restart',
    ),
    fc.noBias(fc.nat(59)),
  );
  // React's development build records a stack for every element that it makes.
  jest.replaceProperty(Error, 'stackTraceLimit', 0);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('wheelchair', 'blind'),
      fc.array(step, {minLength: 3, maxLength: 3}),
      async (edition, steps) => {
        const traveller = await journey(edition);
        for (const [action, pick] of [...steps, ['look']]) {
          if (action === 'changeEdition') {
            traveller.goOnline();
          }
          await traveller[action](pick);
          traveller.expectAgreement();
        }
        screen.unmount();
      },
    ),
    {seed: 13, numRuns: 50, endOnFailure: true, unbiased: true},
  );
}, 120_000);

afterEach(() => jest.restoreAllMocks());

it.each(['wheelchair', 'blind'])(
  'applies the %s layers to the indoor preview, and none to Place detail',
  async edition => {
    await openApp({
      stored: {edition, layersOn: [`${edition}.lifts`]},
      data: {facilities, indoorMaps: [{buildingId: 'b1', floors}]},
    });
    const shown = () =>
      facilities.filter(
        one =>
          one.type !== 'entrance' &&
          screen.queryAllByText(facilityWords(one)).length > 0,
      );
    await openPlace();
    expect(shown()).toEqual(
      facilities.filter(
        one => one.type !== 'entrance' && one.editions.includes(edition),
      ),
    );
    await press(/^Indoor preview/);
    expect(shown()).toEqual([facilities[3]]);
  },
);

it("applies the layers on the route's map, and hides no part of the route", async () => {
  const seenWith = async layersOn => {
    const {backend} = await openApp({
      stored: {edition: 'wheelchair', layersOn},
      data: {facilities: [{...facilities[3], ...spot(100, 100)}]},
    });
    const plainRoute = backend.answers.route;
    backend.answers.route = async request => {
      const route = await plainRoute(request);
      const [depart, ...rest] = route.steps;
      const crossing = {
        ...depart,
        ...spot(0, 50),
        kind: 'crossing',
        instruction: 'Cross',
      };
      const stairs = {
        ...depart,
        ...spot(0, 90),
        kind: 'stairs',
        instruction: 'Go up the stairs',
      };
      return {...route, steps: [depart, crossing, stairs, ...rest]};
    };
    await openPlace();
    await press('Go');
    await press('Show route');
    const seen = {
      layers: facilityMarkers(),
      route: markers().filter(name => !facilityMarkers().includes(name)),
      line: onMap('line')[0].props.coordinates,
      asked: backend.calls.filter(
        ({name}) => name === 'route' || name === 'search',
      ),
    };
    screen.unmount();
    return seen;
  };
  const on = await seenWith(ALL_LAYER_IDS);
  const off = await seenWith([]);
  expect(on.layers).toEqual(['Lift, Station, Accessible, floor 4']);
  expect(off.layers).toEqual([]);
  expect(off.route).toEqual([
    'Head north on Market Street',
    'Cross',
    'Go up the stairs',
    'Turn right about 90 degrees onto Book Lane',
    `Destination: ${LEVEL_DOOR.name}`,
  ]);
  expect(off.line).toEqual(on.line);
  const withoutTime = calls =>
    JSON.stringify(calls, (key, value) => (key === 'at' ? undefined : value));
  expect(withoutTime(off.asked)).toBe(withoutTime(on.asked));
});
