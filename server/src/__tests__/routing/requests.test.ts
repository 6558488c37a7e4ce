import {at, box, type Spot} from '../../import/osm/__tests__/tinyExtract';
import {
  door,
  fork,
  node,
  path,
  recordsOf,
  stairs,
  street,
  way,
} from './tinyMap';
import {blind, goesRound, spotsOf, wheel} from './tinyRouter';

const only = map => ({...map, ways: map.ways.slice(0, 3)});
const needing = needs => ({request: {needs}});
const avoiding = (...spots: Spot[]) => ({
  request: {avoid: spots.map(spot => at(...spot))},
});
/** The limit that a refusal names, whichever end it cuts off. */
const limitOf = ({cause}) => cause.limit ?? cause;

describe('her own limits', () => {
  test.each([
    [
      {},
      {barrier: 'kerb', 'kerb:height': '6 cm'},
      {maxKerbCm: 6},
      {maxKerbCm: 5},
      {kind: 'kerb', found: 6, limit: 5},
    ],
    [
      {incline: '10%'},
      undefined,
      {maxSlopePercent: 10},
      {maxSlopePercent: 9},
      {kind: 'slope', found: 10, limit: 9},
    ],
    [
      {incline: '6%', wheelchair: 'yes'},
      undefined,
      {},
      {maxSlopePercent: 5},
      {kind: 'slope', found: 6, limit: 5},
    ],
    [
      {width: '0.8'},
      undefined,
      {minWidthCm: 80},
      {},
      {kind: 'width', found: 80, limit: 90},
    ],
    [
      {},
      {barrier: 'gate', width: '1'},
      {},
      {minWidthCm: 120},
      {kind: 'width', found: 100, limit: 120},
    ],
  ])(
    'let her take %j %j with %j, and with %j send her round or name the limit',
    (tags, nodeTags, enough, less, limit) => {
      const map = fork(tags, nodeTags);
      expect(goesRound(wheel(map, needing(enough)))).toBe(false);
      expect(goesRound(wheel(map, needing(less)))).toBe(true);
      expect(limitOf(wheel(only(map), needing(less)))).toEqual(limit);
    },
  );

  test('never let a wheelchair take stairs, or a raised kerb of no stated height', () => {
    const loosest = needing({avoidStairs: false, maxKerbCm: 15});
    expect(wheel(only(fork({highway: 'steps'})), loosest).code).toBe(
      'no_step_free_route',
    );
    expect(limitOf(wheel(only(fork({}, {kerb: 'raised'})), loosest))).toEqual({
      kind: 'kerb',
      found: null,
      limit: 15,
    });
  });

  test('hold for the door too', () => {
    const map = {
      nodes: [node([100, 5], {entrance: 'main', width: '1'})],
      ways: [path([0, 0], [100, 0])],
    };
    expect(
      wheel(map, {to: [100, 5], ...needing({minWidthCm: 110})}),
    ).toMatchObject({
      cause: {kind: 'width', found: 100},
      canGoAnyway: true,
    });
  });

  test('may keep a blind traveller off stairs', () => {
    const map = fork({highway: 'steps'});
    expect(goesRound(blind(map))).toBe(false);
    expect(goesRound(blind(map, needing({avoidStairs: true})))).toBe(true);
  });

  test('take her far round cobbles', () => {
    const map = fork({surface: 'sett'}, undefined, 150);
    expect(
      [wheel(map), wheel(map, needing({avoidCobbles: true}))].map(goesRound),
    ).toEqual([false, true]);
  });
});

test.each([
  ['cobbles', {surface: 'sett'}, undefined],
  ['slopes', {incline: '4%'}, undefined],
  ['rough', {smoothness: 'bad'}, undefined],
  ['kerbs', {}, {barrier: 'kerb'}],
])(
  'a route with less of %s goes up to a third further',
  (lessOf: any, tags, nodeTags) => {
    const {ways, nodes} = fork(tags, nodeTags, 150);
    const from = (x: number, request = {}) =>
      goesRound(
        wheel(
          {nodes, ways: [...ways!, path([-400, 0], [0, 0])]},
          {from: [x, 0], request},
        ),
      );
    expect([from(-400), from(-400, {lessOf}), from(-300, {lessOf})]).toEqual([
      false,
      true,
      false,
    ]);
  },
);

describe('an avoided spot', () => {
  test('is gone round, or named as the cause', () => {
    expect(goesRound(wheel(fork({}), avoiding([35, 1])))).toBe(true);
    expect(wheel(only(fork({})), avoiding([35, 1])).cause).toEqual({
      kind: 'avoided',
    });
  });

  test('just ahead is left on her own side of it', () => {
    expect(
      spotsOf(wheel(fork({}), {from: [47, 0], ...avoiding([48, 0])})).slice(
        0,
        2,
      ),
    ).toEqual([
      [47, 0],
      [20, 0],
    ]);
  });

  test('on another floor is no hindrance', () => {
    expect(
      goesRound(
        wheel(fork({}), {request: {avoid: [{...at(50, 0), floor: -1}]}}),
      ),
    ).toBe(false);
  });

  test('on one sidewalk leaves the other open', () => {
    const route = blind(
      {ways: [street('Markt', [0, 0], [100, 0])]},
      avoiding([50, 5]),
    );
    expect(route.start.side).toBe(1);
  });

  test('at a lift closes its whole shaft, even to someone who stands at it', () => {
    const onFloor = (level: string, ...line: Spot[]) =>
      way({highway: 'footway', level}, ...line);
    const lift = {highway: 'elevator', level: '0;1;2'};
    const map = {
      nodes: [node([50, 0], lift), node([50, 40], lift)],
      ways: [
        onFloor('1', [50, 0], [20, 0], [50, 40]),
        onFloor('2', [50, 0], [100, 0], [50, 40]),
      ],
    };
    const trip = {from: [50, 0] as Spot, floor: 1};
    const liftOf = route => route.steps.find(step => step.kind === 'lift').lat;
    expect(liftOf(wheel(map, trip))).toBeCloseTo(at(50, 0).lat, 6);
    expect(
      liftOf(
        wheel(map, {...trip, request: {avoid: [{...at(50, 0), floor: 1}]}}),
      ),
    ).toBeCloseTo(at(50, 40).lat, 6);
  });

  test('at a door leads to another door of the place', () => {
    const to = recordsOf([door([50, 5]), door([90, 5], {id: 'side'})]);
    const map = {ways: [path([0, 0], [100, 0])]};
    const avoid = [at(50, 5)];
    expect(wheel(map, {to, request: {avoid}})).toMatchObject({
      cause: {kind: 'avoided'},
      otherEntrances: [{id: 'side'}],
    });
    expect(
      wheel(map, {
        to,
        request: {avoid, entranceId: undefined, placeId: 'Library'},
      }).entranceId,
    ).toBe('side');
  });
});

test('a spot that the team has closed is closed to everyone until its date', () => {
  const to = recordsOf([door([100, 0])]);
  const closures = [
    {
      id: 'works',
      ...at(50, 0),
      floor: null,
      until: Date.parse('2027-02-01'),
      note: '',
    },
  ];
  const on = (now: string) => ({to, corrected: {...to, closures}, now});
  expect(goesRound(blind(fork({}), on('2027-01-31')))).toBe(true);
  expect(blind(only(fork({})), on('2027-01-31')).cause).toEqual({
    kind: 'closed',
  });
  expect(goesRound(blind(fork({}), on('2027-02-01')))).toBe(false);
});

test('her word about her side of the street overrules her position', () => {
  const map = {ways: [street('Markt', [-50, 0], [150, 0])]};
  const crossings = (sideBearingDeg?: number) =>
    blind(map, {from: [0, 5], to: [100, 8], sideBearingDeg}).steps.filter(
      step => step.crossing,
    ).length;
  expect([crossings(), crossings(0), crossings(180)]).toEqual([0, 0, 1]);
});

describe('a door that is not accessible', () => {
  const to = recordsOf([door([100, 0], {access: 'no'})]);

  test('is refused, and led up to on request', () => {
    const map = {ways: [path([0, 0], [100, 0])]};
    expect(wheel(map, {to})).toMatchObject({
      cause: {kind: 'door'},
      canGoAnyway: true,
    });
    expect(
      wheel(map, {to, request: {anyway: true}}).destination.doorAccess,
    ).toBe('no');
  });

  test('is not led up to by stairs', () => {
    const map = {ways: [path([0, 0], [90, 0]), stairs([90, 0], [100, 0])]};
    expect(wheel(map, {to}).canGoAnyway).toBe(false);
    expect(wheel(map, {to, request: {anyway: true}}).code).toBe(
      'no_step_free_route',
    );
  });
});

describe('a facility', () => {
  const toilet = (id: string, spot: Spot, fields = {}) => ({
    id,
    placeId: 'Library',
    type: 'toilet',
    ...at(...spot),
    floor: null,
    access: 'yes',
    accessible: true,
    note: '',
    editions: ['blind', 'wheelchair'],
    ...fields,
  });
  const highStreet = path([-300, 0], [0, 0], [50, 0], [100, 0], [300, 0]);
  const asking = (request, ...toilets) => ({
    to: recordsOf([door([100, 10])], toilets),
    request: {entranceId: undefined, ...request},
  });

  test('is reached itself where a path leads to it', () => {
    const route = wheel(
      {ways: [highStreet]},
      asking({facilityId: 'wc'}, toilet('wc', [40, 4])),
    );
    expect([spotsOf(route).at(-1), route.destination.remainder]).toEqual([
      [40, 4],
      undefined,
    ]);
  });

  test("in a building with no corridors is reached by its place's door, and never through the wall", () => {
    const ways = [highStreet, way({building: 'yes'}, ...box(60, 10, 120, 40))];
    const route = wheel(
      {ways},
      asking({facilityId: 'wc'}, toilet('wc', [70, 12])),
    );
    expect(route.entranceId).toBe('door');
    expect(route.destination.remainder).toMatchObject({
      inside: true,
      metres: 30,
    });
  });

  test('that only stairs reach is refused, with the nearest that she can reach', () => {
    const ways = [highStreet, stairs([50, 0], [50, 40])];
    const refusal = wheel(
      {ways},
      asking(
        {facilityId: 'up'},
        toilet('up', [50, 40]),
        toilet('far', [200, 3]),
      ),
    );
    expect(refusal).toMatchObject({
      code: 'no_step_free_route',
      alternative: {facility: {id: 'far'}},
    });
  });

  test('is the nearest by route that she can use, and that is not shut', () => {
    const ways = [highStreet, path([300, 0], [300, 50], [0, 50])];
    const toilets = [
      toilet('stepped', [10, 3], {access: 'no'}),
      toilet('shut', [20, 3], {openingHours: 'Su 10:00-12:00'}),
      toilet('round the block', [0, 50]),
      toilet('open', [-200, 3], {openingHours: 'Mo-Fr 08:00-18:00'}),
    ];
    const nearest = (go, ...among) =>
      go({ways}, asking({nearest: 'toilet'}, ...among));
    expect(nearest(wheel, ...toilets).destination.facility.id).toBe('open');
    expect(nearest(blind, ...toilets).destination.facility.id).toBe('stepped');
    expect(nearest(wheel, ...toilets.slice(0, 2)).code).toBe('none_nearby');
  });
});
