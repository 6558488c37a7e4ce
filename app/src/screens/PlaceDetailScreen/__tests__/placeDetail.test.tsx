import {screen, within} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace} from '@testing/actions';
import {
  aFacility,
  anEntrance,
  aPlace,
  aRoute,
  LEVEL_DOOR,
  LIBRARY,
  spot,
} from '@testing/fixtures';
import {onMap} from '@testing/onMap';
import {openApp, pass, press, settle} from '@testing/openApp';
import {Linking} from 'react-native';

import {unreachable} from '@/api/ApiError';
import {DOUBLE_TAP_MS} from '@/hooks/useTapGuard';

const lastRequest = ({backend}: any) =>
  backend.calls.findLast(({name}: any) => name === 'route').args[0];
const chosenDoor = () => screen.getByRole('radio', {checked: true});

describe.each(['blind', 'wheelchair'])('in the %s edition', edition => {
  const open = (data = {}) => openApp({stored: {edition, layersOn: []}, data});

  test('Acceptance check 4: of an accessible and a stepped entrance, Go preselects the accessible one', async () => {
    const {backend} = await open();
    await openPlace();
    await press('Go');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(chosenDoor()).toHaveAccessibleName(/^Side entrance on Book Lane/);
    await press('Show route');
    expect(
      backend.calls.findLast(({name}) => name === 'route')?.args,
    ).toMatchObject([
      {
        placeId: 'p1',
        entranceId: LEVEL_DOOR.id,
        profile: edition === 'blind' ? 'walk_blind' : 'wheelchair',
      },
    ]);
  });

  test("a place lists its edition's facilities with floor, note and access, though every layer is off", async () => {
    await open({
      facilities: [
        aFacility('toilet', {
          id: 'f1',
          floor: -1,
          access: 'limited',
          note: 'Needs a key.',
        }),
        aFacility('parking', {id: 'f2'}),
        aFacility('tactile_path', {id: 'f3', floor: 0}),
      ],
    });
    await openPlace();
    expectShown(
      /1 Book Lane/,
      'Toilet, floor minus 1',
      'Needs a key.',
      'Main entrance',
    );
    const [own, other] = ['Tactile path, ground floor', 'Accessible parking'];
    expectShown(edition === 'blind' ? own : other);
    expectGone(edition === 'blind' ? other : own, 'Indoor preview');
    expectShown(
      edition === 'blind' ? 'Not wheelchair accessible' : 'Not accessible',
    );
    expect(
      screen.queryAllByRole('button', {name: 'Add Favourite'}),
    ).toHaveLength(edition === 'blind' ? 1 : 0);
  });

  test('it shows that it is loading, that it failed, and that nothing is mapped', async () => {
    const {backend} = await open({facilities: []});
    await press('Search');
    Object.assign(backend.network, {delayMs: 1000, offline: true});
    await press(/^City Library/);
    expectShown('Loading the place');
    await pass(1000);
    expectShown('Needs connection');
    Object.assign(backend.network, {delayMs: 0, offline: false});
    await press('Try again');
    expectShown('None are mapped. There may still be some.');
  });

  test('only a wheelchair user is warned about a stepped door', async () => {
    await open();
    await openPlace();
    await press('Go');
    expect(
      screen.queryAllByRole('radio', {name: /^Main entrance.*Expect steps/}),
    ).toHaveLength(edition === 'blind' ? 0 : 1);
  });
});

test('a place with no mapped door says so in the chooser and the preview', async () => {
  const guessed = anEntrance({
    id: 'e9',
    name: 'Street side',
    access: 'unknown',
    approximate: true,
    ...spot(90, 90),
  });
  await openApp({
    stored: {edition: 'wheelchair'},
    data: {entrances: [guessed]},
  });
  await openPlace();
  await press('Go');
  expect(chosenDoor()).toHaveAccessibleName(
    /^Door not mapped, Access unknown, Approximate/,
  );
  await press('Show route');
  expectShown('Door not mapped');
  expectGone('Street side');
});

test('a place opened at a door shows that door first, and Go preselects it', async () => {
  const door = aFacility('entrance', {
    id: 'e1',
    access: 'limited',
    ...spot(20, 0),
  });
  await openApp({stored: {edition: 'wheelchair'}, data: {facilities: [door]}});
  await press('List view');
  await press(/^Entrance, City Library/);
  expect(
    within(screen.getByLabelText('Selected facility')).getByText(
      'Main entrance',
    ),
  ).toBeOnTheScreen();
  await press('Go');
  expect(chosenDoor()).toHaveAccessibleName(/^Main entrance/);
});

test('a place opened at a toilet shows it first, and Go leads to the toilet', async () => {
  const app = await openApp({stored: {edition: 'blind'}});
  await press('Radar');
  await press(/^Toilet, City Library/);
  expect(
    within(screen.getByLabelText('Selected facility')).getByText(
      'Toilet, ground floor',
    ),
  ).toBeOnTheScreen();
  await press('Go');
  expect(chosenDoor()).toHaveAccessibleName(/^Toilet, ground floor/);
  await press('Show route');
  expect(lastRequest(app)).toMatchObject({facilityId: 'f1'});
});

test('the nearest of two good doors is preselected, and stays so while the traveller walks on', async () => {
  const entrances = [
    anEntrance({id: 'far', name: 'North door', ...spot(0, 90)}),
    anEntrance({id: 'near', name: 'South door', ...spot(0, -60)}),
  ];
  const {phone} = await openApp({
    stored: {edition: 'blind'},
    data: {entrances},
  });
  await openPlace();
  await press('Go');
  phone.moveTo(spot(0, 80));
  await settle();
  expect(chosenDoor()).toHaveAccessibleName(/^South door/);
});

test('a place that has left the map says so, and its saved copy is dropped', async () => {
  const {backend, restart} = await openApp({stored: {edition: 'blind'}});
  await openPlace();
  await restart();
  await press('Search');
  backend.data.places = [];
  await press(/^City Library/);
  expectShown('This place is not on the map');
  backend.network.offline = true;
  await restart();
  await press('Search');
  await press(/^City Library/);
  expectShown('Needs connection');
  expectGone('Main entrance');
});

test('the preselected door is the best one that the router can reach', async () => {
  const far = anEntrance({id: 'far', name: 'North door', ...spot(0, 90)});
  const entrances = [
    far,
    anEntrance({id: 'near', name: 'South door', ...spot(0, -60)}),
  ];
  const app = await openApp({
    stored: {edition: 'wheelchair', layersOn: []},
    data: {entrances},
  });
  app.backend.answers.route = async ({origin, profile}) =>
    aRoute(origin, far, profile);
  await openPlace();
  app.backend.network.delayMs = 1000;
  await press('Go');
  await press('Show route');
  expect(lastRequest(app).entranceId).toBeUndefined();

  await press('Back');
  await press('Go');
  await pass(1000);
  await settle();
  expect(chosenDoor()).toHaveAccessibleName(/^North door/);
  expect(onMap('marker').map(({props}) => props.accessibilityLabel)).toEqual(
    expect.arrayContaining([
      'Chosen: North door, Accessible',
      'South door, Accessible',
    ]),
  );
  await press('Show route');
  expect(lastRequest(app).entranceId).toBe('far');
});

test('an accessible place with several unknown doors says that the map does not tell by which', async () => {
  const entrances = ['e1', 'e2'].map(id =>
    anEntrance({id, name: id, access: 'unknown', ...spot(50, 50)}),
  );
  await openApp({stored: {edition: 'wheelchair'}, data: {entrances}});
  await openPlace();
  expectShown(/does not tell by which door/);
  await press('Go');
  await press('Show route');
  expectShown('Start navigation', /does not tell by which door/);
});

test("a facility's row opens the route to it", async () => {
  const app = await openApp({stored: {edition: 'wheelchair'}});
  await openPlace();
  await press('Route to Toilet, ground floor, Accessible');
  expect(lastRequest(app)).toMatchObject({placeId: 'p1', facilityId: 'f1'});
});

test('a house has a door and a star, and no word of wheelchairs or facilities', async () => {
  const house = aPlace({
    id: 'p1',
    name: 'Markt 21',
    category: 'address',
    access: 'unknown',
  });
  const door = anEntrance({id: 'e1', name: 'Front door', access: 'unknown'});
  await openApp({
    stored: {edition: 'blind', token: 'token'},
    data: {places: [house], entrances: [door], facilities: []},
  });
  await openPlace('Markt 21');
  expectShown('Front door');
  expectGone(/wheelchair/i, 'Facilities');
  await press('Add Favourite');
  expectShown('Saved to Favourites');
});

test('hours say open or shut only from a fresh answer, and the number dials', async () => {
  const place = {
    ...LIBRARY,
    floor: -1,
    phone: '+49 (0)241 12-34',
    openingHours: 'Mo-Fr 09:00-18:00',
    openNow: 'open',
  };
  const {backend, restart} = await openApp({
    stored: {edition: 'blind'},
    data: {places: [place]},
  });
  await openPlace();
  expectShown('Open now', 'Monday to Friday 09:00 to 18:00', /Floor minus 1/);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press(/^Call/);
  expect(openURL).toHaveBeenCalledWith('tel:+492411234');

  place.openNow = 'shut';
  await pass(60_000);
  await settle();
  expectShown('Shut now');
  backend.network.offline = true;
  jest.setSystemTime(Date.now() + 3_600_000);
  await restart();
  await openPlace();
  expectShown('Opening hours', 'Monday to Friday 09:00 to 18:00');
  expectGone('Shut now');
});

test('offline, a marker whose place was never opened shows what is saved, and claims no more', async () => {
  const {backend} = await openApp({stored: {edition: 'wheelchair'}});
  backend.network.offline = true;
  await press('List view');
  await press(/^Toilet, City Library/);
  expectShown(
    'Offline, showing saved data',
    'City Library',
    /Only part of this place is saved/,
  );
  expectGone(/None (are )?mapped/, 'Needs connection');
});

describe('the star', () => {
  const open = () => openApp({stored: {edition: 'blind', token: 'token'}});

  test('is not undone by a double tap', async () => {
    const {backend} = await open();
    await openPlace();
    await press('Add Favourite');
    await press('Remove Favourite');
    expect(backend.data.favourites).toHaveLength(1);
  });

  test.each(['after', 'before'])(
    'stays right when the list stops loading %s the place opens',
    async when => {
      const {backend} = await open();
      const list = backend.answers.favourites;
      const fail = () =>
        (backend.answers.favourites = () => Promise.reject(unreachable()));
      if (when === 'before') {
        fail();
      }
      await openPlace();
      fail();
      await press('Add Favourite');
      await pass(DOUBLE_TAP_MS);
      if (when === 'before') {
        backend.answers.favourites = list;
      }
      await press('Remove Favourite');
      expect(backend.data.favourites).toEqual([]);
      expect(
        screen.getByRole('button', {name: 'Add Favourite'}),
      ).toBeOnTheScreen();
    },
  );
});
