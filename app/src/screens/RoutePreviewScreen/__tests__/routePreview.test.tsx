import {act, screen} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace, type} from '@testing/actions';
import {
  aFacility,
  anEntrance,
  aPlace,
  aRoute,
  CENTRE,
  LEVEL_DOOR,
  LIBRARY,
  spot,
  STEPPED_DOOR,
} from '@testing/fixtures';
import {onMap} from '@testing/onMap';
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

function refuse(
  {backend: {answers}}: App,
  refusal: object,
  when = (_request: any) => true,
) {
  const answer = answers.route;
  answers.route = async request =>
    when(request)
      ? ({
          message: '',
          otherEntrances: [],
          alternative: null,
          ...refusal,
        } as any)
      : answer(request);
}

const withNotices = (route: any, notices: Record<string, object>) => ({
  ...route,
  notices: Object.keys(notices),
  noticeFacts: Object.values(notices),
});

describe.each(['blind', 'wheelchair'])('in the %s edition', edition => {
  test('it gives the distance, time, instructions, notices and door', async () => {
    const {backend, phone} = await openApp({stored: {edition}});
    backend.answers.route = async ({origin, profile}) =>
      withNotices(aRoute(origin, LEVEL_DOOR, profile), {
        'Any words at all': {kind: 'no_stairs', severity: 'good'},
        '20 m of cobbles': {kind: 'cobbles', severity: 'info', metres: 20},
      });
    await showRoute();
    expectShown(
      '400 m',
      '8 minutes',
      '3 instructions, no stairs on the map',
      '20 m of cobbles',
    );
    expectShown(
      'To City Library',
      LEVEL_DOOR.name,
      'Turn right about 90 degrees onto Book Lane',
    );
    expectGone('Any words at all', /This route starts/);
    const isBlind = edition === 'blind';
    expect(onMap('line').slice(0, 1)).toHaveLength(isBlind ? 0 : 1);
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
      expect(screen.queryAllByText('Start navigation')).toHaveLength(
        origin === CENTRE ? 0 : 1,
      );
      await press('Settings of the phone');
      expect(app.phone.device.openSystemSettings).toHaveBeenCalled();
    },
  );

  test('with no path it says "No mapped path to this door"', async () => {
    const app = await openApp({stored: {edition}});
    refuse(app, {code: 'no_mapped_path'});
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
  refuse(
    app,
    {
      code: 'no_step_free_route',
      otherEntrances: [LEVEL_DOOR],
      alternative: {place, entrance},
    },
    ({entranceId}) => entranceId === 'e1',
  );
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
  expect(requests(app).at(-1)).toMatchObject({entranceId: 'e1'});

  await press(/^Post Office/);
  expect(requests(app).at(-1)).toMatchObject({placeId: 'p2', entranceId: 'e3'});
  expectShown('Start navigation', 'Front door');
  await press('Back');
  expectShown('No step-free route');
});

test('outside the city, the route can be previewed from the centre', async () => {
  const app = await openApp({stored: {edition: 'blind'}, at: spot(9000, 0)});
  app.backend.answers.route = async ({origin, profile}) =>
    origin.lng === CENTRE.lng
      ? aRoute(origin, LEVEL_DOOR, profile)
      : {code: 'outside_city', message: ''};
  await showRoute();
  expect(app.phone.heard).toEqual(['You are outside the mapped city']);
  await press('Start from the city centre');
  expect(requests(app).at(-1).origin).toEqual(CENTRE);
  expectShown('From the city centre', 'Simulate');
  expectGone('Start navigation');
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
  const asked = requests(app).length;
  app.phone.moveTo(spot(0, 20));
  await settle();
  expect(requests(app)).toHaveLength(asked);
  app.phone.moveTo(spot(0, 30));
  await settle();
  expectShown('370 m');
  app.backend.network.offline = true;
  app.phone.moveTo(spot(0, 60));
  await settle();
  expectShown(
    '370 m',
    'Offline, showing saved data',
    /starts from your last known position/,
    'Start navigation',
  );
});

test('a route from far behind is not shown while the next one loads', async () => {
  const app = await openApp({stored: {edition: 'blind'}});
  await showRoute();
  app.backend.network.delayMs = 5000;
  app.phone.moveTo(spot(0, 150));
  await settle();
  expectShown('Finding a route');
  expectGone('400 m', 'Start navigation');
});

test('From takes any place, whose route can be simulated, but guidance starts only from where she is', async () => {
  const home = aPlace({
    id: 'p2',
    name: 'Markt 21',
    category: 'address',
    ...spot(0, 100),
  });
  const app = await openApp({
    stored: {edition: 'blind'},
    data: {places: [LIBRARY, home]},
  });
  await showRoute();
  await press('From my position');
  await type('Search', 'markt');
  await press(/^Markt 21/);
  expect(requests(app).at(-1)).toMatchObject({
    origin: spot(0, 100),
    entranceId: 'e2',
  });
  expectShown('From Markt 21', '300 m', 'Simulate');
  await pass(10_000);
  expect(app.phone.heard.join(' ')).toMatch(/starts from Markt 21.*300 metres/);
  expectGone('Start navigation');
  await press('Use my position');
  expectShown('From my position', '400 m', 'Start navigation');
});

test('a door that is not accessible can be gone to anyway, and recalculations keep that', async () => {
  const app = await openApp({stored: {edition: 'wheelchair'}});
  refuse(
    app,
    {code: 'no_step_free_route', cause: {kind: 'door'}, canGoAnyway: true},
    ({anyway}) => !anyway,
  );
  await showRoute(/^Main entrance/);
  expectShown('No step-free route', /^The way in is marked not accessible/);
  await press('Go to the door anyway');
  expectShown('Expect steps or a barrier.');
  await press('Start navigation');
  const asked = requests(app).length;
  for (const eastM of [0, -10, -20, -30, -31, -32, -33, -34, -35]) {
    app.phone.moveTo(spot(eastM, 0));
    await pass(1000);
  }
  expect(requests(app)[asked]).toMatchObject({entranceId: 'e1', anyway: true});
});

test('a refusal names her limit, and a looser one plans again', async () => {
  const app = await openApp({stored: {edition: 'wheelchair'}});
  refuse(
    app,
    {code: 'no_step_free_route', cause: {kind: 'kerb', found: 5, limit: 3}},
    ({needs}) => needs.maxKerbCm < 5,
  );
  await showRoute();
  expectShown(/a 5 cm kerb; your limit is 3 cm/);
  await press('My needs');
  await press(/^Power wheelchair/, 'radio');
  await press('Back');
  expectShown('Start navigation');
});

test('a start that is cut off says where the nearest usable path is, and shows the route from there', async () => {
  const app = await openApp({stored: {edition: 'wheelchair'}});
  const nearestPath = {
    ...spot(0, 40),
    name: 'Markt',
    distanceM: 40,
    floor: null,
  };
  refuse(
    app,
    {code: 'no_step_free_route', cause: {kind: 'start', nearestPath}},
    ({origin}) => origin.lat !== nearestPath.lat,
  );
  await showRoute();
  expectShown(/nearest usable path is 40 m to the north, at Markt/);
  expectGone(/no other way in/);
  await press('Show the route from that path');
  expectShown('360 m');
});

test('a toilet that cannot be reached offers the nearest that can', async () => {
  const facility = aFacility('toilet', {id: 'f9', floor: 1, ...spot(40, 70)});
  const app = await openApp({stored: {edition: 'wheelchair', layersOn: []}});
  refuse(app, {
    code: 'no_step_free_route',
    alternative: {place: LIBRARY, entrance: LEVEL_DOOR, facility},
  });
  await openPlace();
  await press(/^Route to Toilet/);
  expectShown('Another toilet can be reached.', '70 m from the one you chose');
  await press(/^City Library, Toilet, floor 1/);
  expect(requests(app).at(-1)).toMatchObject({facilityId: 'f9'});
});

test('kept spots are sent and told of until they are forgotten, and old ones are not', async () => {
  const avoidedSpots = [
    {spot: spot(9, 9), name: 'the crossing', at: Date.now() - 25 * 3_600_000},
    {spot: spot(0, 50), name: 'the lift', at: Date.now()},
  ];
  const app = await openApp({stored: {edition: 'blind', avoidedSpots}});
  await showRoute();
  expectShown(
    'Routes keep clear of the lift, where you could not get through.',
  );
  expect(requests(app).at(-1).avoid).toEqual([spot(0, 50)]);
  await press('Forget this spot');
  expect(requests(app).at(-1).avoid).toEqual([]);
  expectGone(/keep clear/);
});

test('a blind traveller hears a guessed door first, then both ends and the warnings', async () => {
  const {backend, phone} = await openApp({stored: {edition: 'blind'}});
  backend.answers.route = async ({origin, profile}) =>
    withNotices(aRoute(origin, LEVEL_DOOR, profile), {
      'A ford': {kind: 'ford', severity: 'warning'},
      'From the door': {kind: 'start_door', severity: 'info'},
      'Two floors down': {kind: 'remainder', severity: 'info'},
      'A guess': {kind: 'guessed_door', severity: 'info'},
    });
  await showRoute();
  expect(phone.heard.join(' ')).toMatch(
    /^A guess\. 400 metres.*From the door\. Two floors down\. A ford\.$/,
  );
  expectShown('A ford', 'From the door', 'Two floors down');
});

describe('over cobbles', () => {
  async function open(textScale = 1) {
    const app = await openApp({
      stored: {edition: 'wheelchair', layersOn: [], textScale},
    });
    app.backend.answers.route = async ({origin, profile, lessOf}) => {
      const route = aRoute(origin, LEVEL_DOOR, profile);
      const hazards = [
        {kind: 'cobbles', fromIndex: 1, toIndex: 2, atM: 200, lengthM: 200},
      ];
      return lessOf
        ? {...route, distanceM: 500}
        : withNotices(
            {...route, hazards},
            {
              '200 m of cobbles': {
                kind: 'cobbles',
                severity: 'warning',
                metres: 200,
              },
            },
          );
    };
    await showRoute();
    return app;
  }

  test('the line is dashed and signed there, and the steps list them', async () => {
    await open();
    expectShown('Cobbles for 200 metres');
    expect(
      onMap('marker').map(({props}) => props.accessibilityLabel),
    ).toContain('Cobbles for 200 metres');
    const dashed = onMap('line').filter(({props}) => props.lineDashPattern);
    expect(dashed.map(({props}) => props.coordinates.length)).toEqual([2]);
  });

  test('a second route is offered with both figures, and taken only when chosen', async () => {
    await open();
    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'Usual route, 400 m, with 200 m of cobbles',
    );
    await press('Fewer cobbles, 500 m, with no cobbles on the map', 'radio');
    expectShown('500 m');
    expectGone('200 m of cobbles');
  });

  test('at text size 2.0, Start comes after the warnings and before the steps', async () => {
    await open(2);
    const order = screen.getAllByText(
      /^(200 m of cobbles|Start navigation|Instructions)$/,
    );
    expect(order.map(({props}) => props.children)).toEqual([
      '200 m of cobbles',
      'Start navigation',
      'Instructions',
    ]);
  });
});

test('an accessible place whose door is unknown is offered as that, and no more', async () => {
  const place = aPlace({id: 'p2', name: 'Post Office'});
  const entrance = anEntrance({
    id: 'e3',
    placeId: 'p2',
    name: 'Front door',
    access: 'unknown',
  });
  const app = await openApp({stored: {edition: 'wheelchair'}});
  refuse(app, {code: 'no_step_free_route', alternative: {place, entrance}});
  await showRoute();
  expectShown(/Another place nearby is marked accessible/);
  expect(
    screen.getByRole('button', {name: /^Post Office/}),
  ).toHaveAccessibleName(
    'Post Office, Place accessible, Front door, Access unknown',
  );
});

test("the route's map shows her layers, but no other place's door", async () => {
  const facilities = [
    aFacility('toilet', {
      id: 't',
      placeId: 'p8',
      placeName: 'Cafe',
      ...spot(20, 20),
    }),
    aFacility('entrance', {
      id: 'd',
      placeId: 'p9',
      placeName: 'Shop',
      ...spot(20, 20),
    }),
  ];
  await openApp({stored: {edition: 'wheelchair'}, data: {facilities}});
  await showRoute();
  const markers = onMap('marker')
    .map(({props}) => props.accessibilityLabel)
    .join();
  expect(markers).toContain('Cafe');
  expect(markers).not.toContain('Shop');
});
