import {screen, within} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace} from '@testing/actions';
import {aFacility, anEntrance, LEVEL_DOOR, spot} from '@testing/fixtures';
import {openApp, pass, press, settle} from '@testing/openApp';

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
      backend.calls.find(({name}) => name === 'route')?.args,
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
          note: 'Floor minus 1. Needs a key.',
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
    expectGone(/Expect steps/);
    await press(/^Main entrance/, 'radio');
    expect(screen.queryAllByText(/Expect steps/)).toHaveLength(
      edition === 'blind' ? 0 : 1,
    );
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
    /Place accessible; door not mapped, Approximate/,
  );
  await press('Show route');
  expectShown('Place accessible; door not mapped');
});

test('a place opened at a door shows that door first, and Go preselects it', async () => {
  const door = aFacility('entrance', {id: 'e1', access: 'no', ...spot(20, 0)});
  await openApp({stored: {edition: 'blind'}, data: {facilities: [door]}});
  await press('Radar');
  await press(/^Entrance, City Library/);
  expect(
    within(screen.getByLabelText('Selected facility')).getByText(
      'Main entrance',
    ),
  ).toBeOnTheScreen();
  await press('Go');
  expect(chosenDoor()).toHaveAccessibleName(/^Main entrance/);
});

test('a place opened at a toilet shows it first, and Go preselects the best door', async () => {
  await openApp({stored: {edition: 'blind'}});
  await press('Radar');
  await press(/^Toilet, City Library/);
  expect(
    within(screen.getByLabelText('Selected facility')).getByText(
      'Toilet, ground floor',
    ),
  ).toBeOnTheScreen();
  await press('Go');
  expect(chosenDoor()).toHaveAccessibleName(/^Side entrance/);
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
  expectGone('City Library');
});
