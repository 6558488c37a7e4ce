import {mdiCloseThick, mdiCoffee, mdiPill} from '@mdi/js';
import {expectShown} from '@testing/actions';
import {aFacility, CENTRE, spot} from '@testing/fixtures';
import {onMap} from '@testing/onMap';
import {openApp, pass, settle} from '@testing/openApp';
import {animateCamera, markerWork} from '@testing/standInMaps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import Config from 'react-native-config';

import {ApiError} from '@/api/ApiError';
import {RETRY_OFFLINE_MS} from '@/api/createQueryClient';
import {SAVED_FOR_MS} from '@/api/savedAnswers';
import {deviceStorage} from '@/atoms/storedAtom';
import {MAX_MARKERS} from '@/components/map/clusters';
import MapSurface from '@/components/map/MapSurface';
import TravellerMarker from '@/components/map/TravellerMarker';
import {FACILITY_ICONS} from '@/constant/facilityIcons';

import {
  aUsablePlace,
  checked,
  dragMapTo,
  FACILITIES,
  facilityMarkers,
  facilityRows,
  markerNamed,
  markers,
  names,
  press,
  pressMarker,
} from './views';

const openHome = ({stored = {}, facilities = FACILITIES, ...rest} = {}) =>
  openApp({
    stored: {edition: 'wheelchair', ...stored},
    data: {facilities},
    ...rest,
  });
const toilets = () => facilityMarkers().filter(name => /^Toilet/.test(name));
const drawnState = text =>
  screen.getByText(text, {includeHiddenElements: true});

beforeEach(() => {
  Config.GOOGLE_MAPS_API_KEY = 'stand-in';
  animateCamera.mockClear();
});

describe('the chips', () => {
  it('Acceptance check 2: switching toilets off removes their markers, also after a restart', async () => {
    const app = await openHome();
    expect(toilets()).toHaveLength(2);
    await press(/^Toilets/, 'checkbox');
    expect(toilets()).toEqual([]);
    expect(facilityMarkers()).toHaveLength(4);
    await app.restart();
    expect(screen.getByRole('checkbox', {name: /^Toilets/})).not.toBeChecked();
    expect(toilets()).toEqual([]);
    expect(facilityMarkers()).toHaveLength(4);
  });

  it('start on, and give the count in view and the state in words', async () => {
    await openHome();
    expect(checked('checkbox')).toEqual([
      'Accessible entrances, 1 in view',
      'Toilets, 2 in view',
      'Lifts, 1 in view',
      'Ramps, 1 in view',
      'Accessible parking, 1 in view',
    ]);
    expect(drawnState('On · 2')).toBeOnTheScreen();
    await press(/^Toilets/, 'checkbox');
    expect(drawnState('Off · 2')).toBeOnTheScreen();
  });

  it('act at once, ask nothing of the network and leave the map where it is', async () => {
    const {backend} = await openHome({stored: {layersOn: []}});
    await pass(60_000);
    backend.calls.length = 0;
    fireEvent.press(screen.getByRole('checkbox', {name: /^Toilets/}));
    expect(toilets()).toHaveLength(2);
    await pass(1000);
    expect(backend.calls).toEqual([]);
    expect(animateCamera).not.toHaveBeenCalled();
  });

  it.each(['map', 'list'])(
    'ask nothing of the network as they empty and fill a long %s',
    async view => {
      const facilities = Array.from({length: 100}, (_, n) =>
        aFacility('toilet', {id: `t${n}`, ...spot(n, 0)}),
      );
      const {backend} = await openHome({facilities});
      if (view === 'list') {
        await press('List view');
      }
      await pass(60_000);
      backend.calls.length = 0;
      await press('All off');
      await press('All on');
      expect(backend.calls).toEqual([]);
    },
  );

  it('all go off with one press, stay off after a restart, and all come back', async () => {
    const app = await openHome();
    await press('All off');
    await app.restart();
    expect(checked('checkbox')).toEqual([]);
    expectShown('Layers are off. 6 hidden by your layers');
    await press('All on');
    expect(facilityMarkers()).toHaveLength(6);
  });

  it('go all on or all off with one press from a mixed choice', async () => {
    await openHome({stored: {layersOn: ['wheelchair.lifts']}});
    await press('All off');
    expect(checked('checkbox')).toEqual([]);
    await press(/^Ramps/, 'checkbox');
    await press('All on');
    expect(checked('checkbox')).toHaveLength(5);
  });

  it('are in a sheet at text size 2.0', async () => {
    await openHome({stored: {textScale: 2}});
    await press('Layers, 5 of 5 on');
    expect(checked('checkbox')).toHaveLength(5);
    await press(/^Toilets/, 'checkbox');
    await press('Close');
    expect(names('button')).toContain('Layers, 4 of 5 on');
    expect(toilets()).toEqual([]);
  });

  it('cost a phone only the markers that they change', async () => {
    const crowd = Array.from({length: 900}, (_, n) =>
      aUsablePlace(`Shop ${n}`, spot((n % 30) * 11 - 160, n / 2 - 225)),
    );
    await openHome({facilities: [...FACILITIES, ...crowd]});
    const workOf = async (...control) => {
      Object.assign(markerWork, {renders: 0, mounts: 0});
      await press(...control);
      return {...markerWork};
    };
    const entrances = markers().filter(name => /entrances$/.test(name)).length;
    expect(entrances).toBeGreaterThan(10);
    // One more where an entrance steps aside from the lift, or back.
    expect((await workOf(/^Lifts/, 'checkbox')).renders).toBeLessThanOrEqual(1);
    const liftOn = await workOf(/^Lifts/, 'checkbox');
    expect(liftOn.mounts).toBe(1);
    expect(liftOn.renders).toBeLessThanOrEqual(2);
    const toggleEntrances = () => workOf(/^Accessible entrances/, 'checkbox');
    expect(await toggleEntrances()).toEqual({renders: 0, mounts: 0});
    expect(await toggleEntrances()).toEqual({
      renders: entrances,
      mounts: entrances,
    });
  });

  it('ignore an unknown id, and a damaged choice costs no other setting', async () => {
    const app = await openHome({
      stored: {layersOn: ['benches', 'wheelchair.lifts']},
    });
    expect(checked('checkbox')).toEqual(['Lifts, 1 in view']);
    deviceStorage.set('layersOn', '["wheelchair.li');
    await app.restart();
    expect(checked('checkbox')).toHaveLength(5);
  });
});

describe('the map', () => {
  it('names each marker with its status, and draws none for what is not accessible', async () => {
    await openHome();
    expect(facilityMarkers().sort()).toEqual([
      'Accessible parking, Square, Accessible',
      'Entrance, Museum, Accessible',
      'Lift, Station, Accessible',
      'Ramp, Bank, Limited access',
      'Toilet, Cafe, Accessible, floor 1',
      'Toilet, Park, Access unknown',
    ]);
  });

  it('draws each layer and each state differently, colour aside', async () => {
    await openHome();
    const shapes = onMap('marker').map(marker =>
      marker
        .findAll(part => part.props.d)
        .map(part => part.props.d)
        .join(),
    );
    expect(new Set(shapes).size).toBe(shapes.length);
    await press('Legend');
    expectShown('Accessible', 'Limited access', 'Access unknown', 'A group');
  });

  it('filters before it clusters, and a cluster says what it holds and zooms', async () => {
    await openHome({
      facilities: [
        aFacility('toilet', {id: 'a', ...spot(0, 0)}),
        aFacility('toilet', {id: 'b', ...spot(45, 0)}),
        aFacility('lift', {id: 'c', ...spot(0, 45)}),
      ],
    });
    expect(facilityMarkers()).toEqual(['Group of 3: 2 toilets, 1 lift']);
    await press(/^Lifts/, 'checkbox');
    await pressMarker(/^Group of 2: 2 toilets/);
    expect(animateCamera.mock.lastCall[0].zoom).toBe(19);
    expect(toilets()).toHaveLength(2);
  });

  it('reaches each of three toilets on one spot, and opens Place detail there', async () => {
    const {backend} = await openHome({
      facilities: [2, 0, 1].map(floor =>
        aFacility('toilet', {id: `t${floor}`, floor}),
      ),
    });
    await pressMarker(/^Group of 3: 3 toilets/);
    expect(names('button', /^Toilet, /)).toEqual([
      'Toilet, City Library, Accessible, ground floor',
      'Toilet, City Library, Accessible, floor 1',
      'Toilet, City Library, Accessible, floor 2',
    ]);
    await press(/floor 2$/);
    expect(backend.calls).toContainEqual({
      name: 'place',
      args: ['p1', 'wheelchair'],
    });
    expect(openedAt()).toEqual({placeId: 'p1', facilityId: 't2'});
  });

  it('opens Place detail at the facility of a marker', async () => {
    await openHome();
    await pressMarker(/^Lift, Station/);
    expect(openedAt()).toEqual({placeId: 'p1', facilityId: 'd'});
  });

  it('mounts a bounded number of still markers for 5,000 facilities, and drops none', async () => {
    await openHome({
      facilities: Array.from({length: 5000}, (_, index) =>
        aFacility('toilet', {
          id: `t${index}`,
          ...spot((index % 50) * 7 - 172, Math.floor(index / 50) * 4.7 - 233),
        }),
      ),
    });
    const mounted = onMap('marker');
    expect(mounted.length).toBeLessThanOrEqual(MAX_MARKERS);
    expect(mounted.every(one => one.props.tracksViewChanges === false)).toBe(
      true,
    );
    const held = facilityMarkers().map(name =>
      Number(/^Group of (\d+)/.exec(name)?.[1] ?? 1),
    );
    expect(held.reduce((sum, count) => sum + count)).toBe(5000);
    expect(names('checkbox')).toContain('Toilets, 5000 in view');
  });

  it('zooms and returns to the traveller by buttons, and follows only until dragged', async () => {
    const {phone} = await openHome();
    const shown = () => animateCamera.mock.lastCall[0];
    await press('Zoom in');
    expect(shown().zoom).toBe(18);
    await press('Zoom out');
    phone.moveTo(spot(0, 20));
    expect(shown().center.latitude).toBeCloseTo(spot(0, 20).lat, 6);
    await dragMapTo(spot(900, 900));
    animateCamera.mockClear();
    phone.moveTo(CENTRE);
    expect(animateCamera).not.toHaveBeenCalled();
    await press('My position');
    expect(shown()).toMatchObject({zoom: 17, center: {latitude: CENTRE.lat}});
  });

  it('is not mounted with no key: the list shows, and says why', async () => {
    Config.GOOGLE_MAPS_API_KEY = '';
    await openHome();
    expect(onMap('map')).toEqual([]);
    expectShown(/no Google Maps key/);
    expect(facilityRows()).toHaveLength(6);
  });

  it('shows and speaks why there is no position, and still shows the city centre', async () => {
    const {phone} = await openHome({at: 'denied'});
    expectShown(/^Location is not allowed/);
    expect(phone.heard).toEqual([
      expect.stringMatching(/^Location is not allowed/),
    ]);
    await press(/^Settings/);
    expect(phone.device.openSystemSettings).toHaveBeenCalled();
    expect(markers()).not.toContain('You are here');
    await press('List view');
    expectShown('6 within 350 m of the middle of the map');
    expect(facilityRows()).toHaveLength(6);
  });
});

describe('places', () => {
  const CAFE = aUsablePlace('Cafe Blau', spot(60, 60));
  const glyphs = name =>
    markerNamed(name)
      .findAll(part => part.props.d)
      .map(part => part.props.d);

  it('have a glyph for their kind, and a guessed door is never given as a mapped one', async () => {
    const chemist = aUsablePlace('Apotheke', {
      placeCategory: 'pharmacy',
      access: 'limited',
      approximate: undefined,
      ...spot(-60, 0),
    });
    await openHome({facilities: [CAFE, chemist, FACILITIES[5]]});
    expect(glyphs(/^Cafe Blau/)).toContain(mdiCoffee);
    expect(glyphs(/^Apotheke/)).toContain(mdiPill);
    expect(glyphs(/^Entrance, Museum/)).toContain(FACILITY_ICONS.entrance);
    expect(markers()).toContain('Cafe Blau, Accessible, Cafe, door not known');
    await press('List view');
    expect(names('button', / m, /)).toEqual([
      'Apotheke, 60 m, Limited access, Pharmacy',
      'Cafe Blau, 85 m, Accessible, Cafe, door not known',
      'Entrance, Museum, 130 m, Accessible',
    ]);
    await press(/^Cafe Blau/);
    expect(openedAt()).toEqual({placeId: 'Cafe Blau'});
  });

  it('are named on the map at close zoom', async () => {
    await openHome({facilities: [CAFE]});
    const name = () =>
      screen.queryByText('Cafe Blau', {includeHiddenElements: true});
    expect(name()).toBeNull();
    await press('Zoom in');
    expect(name()).not.toBeNull();
  });

  it('never bury a toilet, however many they are', async () => {
    const shops = Array.from({length: 300}, (_, n) =>
      aUsablePlace(`Shop ${n}`, spot(30 + (n % 20), n / 20)),
    );
    await openHome({facilities: [...shops, FACILITIES[0]]});
    expect(facilityMarkers()).toEqual([
      'Toilet, Cafe, Accessible, floor 1',
      'Group of 300: 300 entrances',
    ]);
    expect(markerNamed(/^Toilet/).props.zIndex).toBeGreaterThan(
      markerNamed(/^Group/).props.zIndex,
    );
  });
});

it('says on its marker and its row that the way in to a toilet is not accessible', async () => {
  await openHome({facilities: [{...FACILITIES[0], wayInNotAccessible: true}]});
  expect(toilets()).toEqual(['Toilet, Cafe, Way in not accessible, floor 1']);
  const paths = markerNamed(/^Toilet/).findAll(part => part.props.d);
  expect(paths.at(-1).props.d).toBe(mdiCloseThick);
  await press('List view');
  expectShown('Way in not accessible');
  expect(screen.queryByText('Accessible')).toBeNull();
});

describe('with only Toilets on', () => {
  const stored = {layersOn: ['wheelchair.toilets']};
  const toilet = (id, eastM, northM, fields = {}) =>
    aFacility('toilet', {id, placeName: id, ...spot(eastM, northM), ...fields});

  it('says that none is in view, and shows the nearest that she can get into', async () => {
    await openHome({
      stored,
      facilities: [
        FACILITIES[3],
        toilet('Dom', 200, 0, {wayInNotAccessible: true}),
        toilet('Near', -220, 0),
        toilet('Far', 0, 400),
      ],
    });
    expectShown('No toilets in view. The nearest is 220 m away');
    await press('Show it');
    expect(toilets()).toContain('Toilet, Near, Accessible');
    expect(markers()).toContain('You are here');
  });

  it('lists those beside the map before one in its far corner', async () => {
    await openHome({
      stored,
      facilities: [toilet('Corner', 170, 230), toilet('Beside', 200, 0)],
    });
    expect(toilets()).toHaveLength(1);
    await press('List view');
    expect(facilityRows()).toEqual([
      'Toilet, Beside, 200 m, Accessible',
      'Toilet, Corner, 290 m, Accessible',
    ]);
    expect(checked('checkbox')).toEqual(['Toilets, 2 within 350 metres']);
  });

  it('gives no distance from her once she is off the map, or her position is lost', async () => {
    const {phone} = await openHome({stored, facilities: [toilet('A', 900, 0)]});
    await dragMapTo(spot(850, 0));
    await press('List view');
    expect(facilityRows()).toEqual(['Toilet, A, 50 m, Accessible']);
    expectShown(/of the middle of the map$/);
    phone.moveTo(spot(800, 0));
    expectShown(/of you$/);
    phone.losePosition('unavailable');
    expectShown(/of the middle of the map$/);
  });
});

describe("the phone's map", () => {
  it('is one picture to a screen reader, which points to the list', async () => {
    await openHome();
    expect(names('img')).toEqual([
      'Map. Choose List view to hear what it shows.',
    ]);
    expect(screen.queryAllByTestId('marker')).toEqual([]);
  });

  it('is frozen in the background, and catches up in one move', async () => {
    const surface = northM => (
      <MapSurface
        label="Map"
        camera={{centre: spot(0, northM), zoom: 18}}
        size={{width: 360, height: 480}}>
        <TravellerMarker at={spot(0, northM)} />
      </MapSurface>
    );
    const putApp = state =>
      act(() => {
        AppState.currentState = state;
        jest
          .mocked(AppState.addEventListener)
          .mock.calls.forEach(([, listener]) => listener(state));
      });
    jest.mocked(AppState.addEventListener).mockClear();
    render(surface(0));
    putApp('background');
    markerWork.renders = 0;
    [10, 20, 30].forEach(northM => screen.rerender(surface(northM)));
    expect([markerWork.renders, animateCamera.mock.calls]).toEqual([0, []]);
    putApp('active');
    expect(markerWork.renders).toBe(1);
    expect(animateCamera).toHaveBeenCalledTimes(1);
    expect(animateCamera.mock.lastCall[0].center.latitude).toBe(
      spot(0, 30).lat,
    );
  });
});

it.each(['wheelchair', 'blind'])(
  'plans the way to the nearest toilet with one press on the %s Home',
  async edition => {
    const {backend} = await openHome({stored: {edition}});
    await press('Nearest toilet');
    expect(backend.calls.find(({name}) => name === 'route').args).toMatchObject(
      [{nearest: 'toilet'}],
    );
  },
);

function openedAt() {
  return screen.UNSAFE_root.findAll(
    ({props}) => props.route?.name === 'PlaceDetail',
  )[0].props.route.params;
}

it('lists the same facilities nearest first, and counts the entrances of unknown access', async () => {
  await openHome();
  await press('List view');
  expect(facilityRows()).toEqual([
    'Toilet, Cafe, 40 m, Accessible, floor 1',
    'Toilet, Park, 60 m, Access unknown',
    'Lift, Station, 80 m, Accessible',
    'Ramp, Bank, 120 m, Limited access',
    'Entrance, Museum, 130 m, Accessible',
    'Accessible parking, Square, 140 m, Accessible',
  ]);
  expectShown(
    '6 within 350 m of you',
    '1 entrance of unknown access, not shown',
  );
});

describe('an empty view', () => {
  const expectNoZero = () =>
    expect(names('checkbox').join()).not.toMatch(/\b0 in view/);

  it('says that none is mapped, with a true 0', async () => {
    await openHome({facilities: []});
    expectShown('None in view');
    expect(names('checkbox')).toContain('Toilets, 0 in view');
  });

  it('says to zoom in', async () => {
    const {backend, restart} = await openHome();
    backend.answers.city = async () => ({
      name: 'Big Town',
      bounds: [121, 31, 122, 32],
      centre: CENTRE,
      attribution: '',
    });
    await restart();
    await dragMapTo(CENTRE, 0.15);
    expectShown('Zoom in to see facilities');
    expectNoZero();
    await press('Street level');
    expect(facilityMarkers()).toHaveLength(6);
  });

  it('says that it is outside the city, and leads there', async () => {
    await openHome({at: spot(9000, 0)});
    expectShown('Outside the mapped city');
    expectNoZero();
    await press('Go to Test Town');
    expect(facilityMarkers()).toHaveLength(6);
  });

  it('says that it is offline, without a flicker while it retries, and recovers', async () => {
    const {backend} = await openHome();
    backend.network.offline = true;
    await dragMapTo(spot(1500, 1500));
    backend.network.delayMs = 5000;
    await pass(RETRY_OFFLINE_MS + 1000);
    expectShown(/you are offline, and this area is not saved/);
    expectNoZero();
    Object.assign(backend.network, {offline: false, delayMs: 0});
    await pass(RETRY_OFFLINE_MS);
    expectShown('None in view');
  });
});

describe('saved facilities', () => {
  it('switch after an offline restart, even those of layers that were off', async () => {
    const app = await openHome({stored: {layersOn: []}});
    app.backend.network.offline = true;
    jest.setSystemTime(Date.now() + SAVED_FOR_MS - 60_000);
    await app.restart();
    expectShown('Offline, showing saved data');
    await press(/^Toilets/, 'checkbox');
    expect(toilets()).toHaveLength(2);
  });

  it('stand in when the server answers 403, as for any other failure', async () => {
    const {backend, restart} = await openHome();
    backend.answers.city = backend.answers.facilities = async () => {
      throw new ApiError(403, {code: 'forbidden', message: 'Forbidden'});
    };
    await restart();
    expectShown('Offline, showing saved data');
    expect(facilityMarkers()).toHaveLength(6);
  });

  it('open offline with what is saved', async () => {
    const {backend} = await openHome();
    backend.network.offline = true;
    await pressMarker(/^Lift, Station/);
    expectShown(/^Offline, showing saved data/);
    expect(names('heading')).toContain('Cafe');
  });

  it('are gone after 7 days', async () => {
    const app = await openHome();
    app.backend.network.offline = true;
    jest.setSystemTime(Date.now() + SAVED_FOR_MS + 1000);
    await app.restart();
    expect(facilityMarkers()).toEqual([]);
    expectShown(/^Needs connection/);
    expect(names('checkbox')).toContain('Toilets, count not known');
  });

  it('give "at least" and never 0 where only part of the view is saved', async () => {
    const {backend} = await openHome({facilities: FACILITIES.slice(0, 2)});
    backend.network.offline = true;
    await dragMapTo(CENTRE, 0.03);
    expect(names('checkbox')).toEqual(
      expect.arrayContaining([
        'Toilets, at least 2 in view',
        'Lifts, count not known',
      ]),
    );
    expectShown(/part of this area is not saved/);
  });

  it('refresh when Home comes back to the front', async () => {
    const {backend} = await openHome();
    await press('Search');
    backend.data.facilities = FACILITIES.slice(1);
    await pass(60_000);
    await press('Back');
    await settle();
    expect(toilets()).toEqual(['Toilet, Park, Access unknown']);
  });
});

it.each(['Settings', 'Help', 'Feedback'])(
  'opens %s from the menu',
  async name => {
    await openHome();
    await press('Menu');
    await press(name);
    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  },
);
