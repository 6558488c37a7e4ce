import {act, screen} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace} from '@testing/actions';
import {
  anEntrance,
  aPlace,
  aRoute,
  CENTRE,
  LEVEL_DOOR,
  LIBRARY,
  spot,
  STEPPED_DOOR,
} from '@testing/fixtures';
import {openApp, pass, press, settle} from '@testing/openApp';

type App = Awaited<ReturnType<typeof openApp>>;

const requests = ({backend}: App): any[] =>
  backend.calls.filter(({name}) => name === 'route').map(({args}) => args[0]);

async function showRoute(door?: RegExp) {
  await openPlace();
  await press('Go');
  if (door) {
    await press(door, 'radio');
  }
  await press('Show route');
}

function refuseOnce({backend: {answers}}: App, refusal: object) {
  answers.route = jest
    .fn(answers.route)
    .mockResolvedValueOnce({message: '', ...refusal} as any);
}

describe.each(['blind', 'wheelchair'])('in the %s edition', edition => {
  test('it gives the distance, time, instructions, notices and door', async () => {
    const {backend, phone} = await openApp({stored: {edition}});
    backend.answers.route = async ({origin, profile}) => ({
      ...aRoute(origin, LEVEL_DOOR, profile),
      notices: ['No stairs on the map', '120 m of cobbles'],
    });
    await showRoute();
    expectShown(
      '400 m',
      '8 minutes',
      '3 instructions, no stairs on the map',
      '120 m of cobbles',
    );
    expectShown(
      'To City Library',
      LEVEL_DOOR.name,
      'Turn right about 90 degrees onto Book Lane',
    );
    expectGone('No stairs on the map', /This route starts/);
    const isBlind = edition === 'blind';
    expect(screen.queryAllByLabelText('Map of the route')).toHaveLength(
      isBlind ? 0 : 1,
    );
    expect(phone.heard).toEqual(
      isBlind
        ? ['400 metres, about 8 minutes. 3 instructions, no stairs on the map.']
        : [],
    );
  });

  test('it shows that it is loading, and "Needs connection" with a way to try again', async () => {
    const {backend} = await openApp({stored: {edition}});
    await openPlace();
    await press('Go');
    Object.assign(backend.network, {delayMs: 1000, offline: true});
    await press('Show route');
    expectShown('Finding a route');
    await pass(1000);
    expectShown('Needs connection');
    expectGone('Start navigation');
    Object.assign(backend.network, {delayMs: 0, offline: false});
    await press('Try again');
    expectShown('Start navigation', 'Simulate');
  });

  test.each([
    ['your last known position', spot(50, 50), spot(50, 50)],
    ['the city centre', null, CENTRE],
    ['the city centre', spot(9000, 0), CENTRE],
  ])(
    'with location denied it starts from %s, and says so (%#)',
    async (where, lastPosition, origin) => {
      const app = await openApp({
        stored: {edition, lastPosition},
        at: 'denied',
      });
      await showRoute();
      const words = `Location is not allowed. This route starts from ${where}.`;
      expectShown(words, 'Simulate');
      expect(app.phone.heard).toContain(words);
      expect(requests(app)).toMatchObject([{origin}]);
      await press('Settings of the phone');
      expect(app.phone.device.openSystemSettings).toHaveBeenCalled();
    },
  );

  test('with no path it says "No mapped path to this door"', async () => {
    const app = await openApp({stored: {edition}});
    refuseOnce(app, {code: 'no_mapped_path', otherEntrances: []});
    await showRoute();
    expectShown(
      'No mapped path to this door',
      'The map shows no other way in.',
    );
    expectGone('Start navigation');
  });
});

test('"No step-free route" offers the other doors, then another building, and takes none unasked', async () => {
  const place = aPlace({id: 'p2', name: 'Post Office'});
  const entrance = anEntrance({
    id: 'e3',
    placeId: 'p2',
    name: 'Front door',
    ...spot(180, 235),
  });
  const app = await openApp({
    stored: {edition: 'wheelchair'},
    data: {
      places: [LIBRARY, place],
      entrances: [STEPPED_DOOR, LEVEL_DOOR, entrance],
    },
  });
  refuseOnce(app, {
    code: 'no_step_free_route',
    otherEntrances: [LEVEL_DOOR],
    alternative: {place, entrance},
  });
  await showRoute(/^Main entrance/);
  expectShown(
    'No step-free route',
    'Main entrance',
    '40 m from the door you chose',
  );
  expectGone('Start navigation');
  const offers = screen.getAllByRole('button', {name: /, Accessible$/});
  expect(offers.map(offer => offer.props.accessibilityLabel)).toEqual([
    'Side entrance on Book Lane, Accessible',
    'Post Office, Front door, Accessible',
  ]);
  expect(requests(app)).toMatchObject([{entranceId: 'e1'}]);

  await press(/^Post Office/);
  expect(requests(app).at(-1)).toMatchObject({placeId: 'p2', entranceId: 'e3'});
  expectShown('Start navigation', 'Front door');
  await press('Back');
  expectShown('No step-free route');
});

test('outside the city, the route can be previewed from the centre', async () => {
  const app = await openApp({stored: {edition: 'blind'}, at: spot(9000, 0)});
  refuseOnce(app, {code: 'outside_city'});
  await showRoute();
  expect(app.phone.heard).toEqual(['You are outside the mapped city']);
  await press('Start from the city centre');
  expect(requests(app).at(-1).origin).toEqual(CENTRE);
  expectShown('This route starts from the city centre.', 'Simulate');
});

test('it waits a while for a first position, then starts from the centre until one comes', async () => {
  const app = await openApp({stored: {edition: 'blind'}, at: 'unavailable'});
  const listeners: any[] = [];
  app.phone.device.position.watch = (_need, listener) => {
    listeners.push(listener);
    return () => {};
  };
  await showRoute();
  expectShown('Finding your position');
  await pass(8000);
  await settle();
  expectShown(/not known. This route starts from the city centre/);
  act(() =>
    listeners.at(-1)({
      type: 'fix',
      fix: {...spot(0, 100), accuracyM: 5, at: Date.now()},
    }),
  );
  await settle();
  expectShown('300 m');
  expectGone(/This route starts/);
});

test('walking on plans again, and with no connection the last route stays', async () => {
  const app = await openApp({stored: {edition: 'blind'}});
  await showRoute();
  app.phone.moveTo(spot(0, 20));
  await settle();
  expect(requests(app)).toHaveLength(1);
  app.phone.moveTo(spot(0, 30));
  await settle();
  expectShown('370 m');
  app.backend.network.offline = true;
  app.phone.moveTo(spot(0, 60));
  await settle();
  expectShown(
    '370 m',
    'Offline, showing saved data',
    /last known position/,
    'Start navigation',
  );
});
