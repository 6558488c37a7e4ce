import {at, box} from '../../import/osm/__tests__/tinyExtract';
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
import {
  ask,
  blind,
  goesRound,
  instructionsOf,
  spotsOf,
  wheel,
} from './tinyRouter';

describe('a wheelchair route', () => {
  test.each([
    {highway: 'steps'},
    {highway: 'steps', ramp: 'yes', 'ramp:wheelchair': 'yes'},
    {highway: 'steps', wheelchair: 'yes'},
    {highway: 'steps', conveying: 'forward'},
    {conveying: 'yes'},
    {step_count: '2'},
    {wheelchair: 'no'},
    {footway: 'crossing', kerb: 'raised'},
    {incline: '9%'},
    {incline: '-10%'},
    {incline: '5°'},
    {incline: '8,5 %'},
    {incline: 'steep'},
    {width: '0.8'},
    {width: '0,8'},
    {width: '0'},
    {width: '80 cm'},
    {width: '0.8', wheelchair: 'yes'},
    {surface: 'grass'},
    {surface: 'sand'},
    {surface: 'gravel'},
    {smoothness: 'horrible'},
    {highway: 'track', tracktype: 'grade5'},
  ])('never takes a way tagged %j', tags => {
    const map = fork(tags);
    expect(goesRound(wheel(map))).toBe(true);
    expect(wheel({ways: map.ways!.slice(0, 3)}).code).toBe(
      'no_step_free_route',
    );
  });

  test.each([
    {wheelchair: 'no'},
    {barrier: 'stile'},
    {barrier: 'turnstile'},
    {barrier: 'full-height_turnstile'},
    {barrier: 'kissing_gate'},
    {barrier: 'kerb', kerb: 'raised'},
    {barrier: 'kerb', kerb: 'raised', wheelchair: 'yes'},
    {curb: 'regular'},
    {kerb: 'lowered', 'kerb:height': '4 cm'},
    {'kerb:height': '0.05'},
    {barrier: 'kerb', height: '0,12'},
    {highway: 'crossing', kerb: 'raised'},
    {barrier: 'bollard', 'maxwidth:physical': '0.7'},
    {highway: 'steps'},
    {door: 'revolving'},
  ])('never passes a node tagged %j', tags => {
    const map = fork({}, tags);
    expect(goesRound(wheel(map))).toBe(true);
    expect(wheel({...map, ways: map.ways!.slice(0, 3)}).code).toBe(
      'no_step_free_route',
    );
  });

  test.each([
    [{incline: '8.3%'}],
    [{incline: '1:12'}],
    [{incline: '12%', wheelchair: 'yes'}],
    [{surface: 'grass', wheelchair: 'yes'}],
    [{surface: 'fine_gravel'}],
    [{width: '1,2'}],
    [{width: '0.9'}],
    [{}, {barrier: 'kerb', 'kerb:height': '3 cm'}],
    [{}, {barrier: 'kerb', 'kerb:height': '0.03'}],
    [{}, {kerb: 'lowered'}],
    [{}, {barrier: 'bollard'}],
    [{}, {barrier: 'gate'}],
    [{access: 'private', foot: 'yes'}],
  ])('may take %j', (tags, nodeTags = undefined) => {
    expect(goesRound(wheel(fork(tags, nodeTags)))).toBe(false);
  });

  test.each([
    [{incline: '7%'}, undefined, '60 m of slope, up to 7%'],
    [{surface: 'sett'}, undefined, '60 m of cobbles'],
    [{}, {barrier: 'kerb'}, '1 kerb of unknown height'],
  ])(
    'avoids %j %j, and tells of it where the way round is long',
    (tags, nodeTags, notice) => {
      expect(goesRound(wheel(fork(tags, nodeTags, 10)))).toBe(true);
      expect(wheel(fork(tags, nodeTags)).notices).toContain(notice);
    },
  );

  test('takes a steep slope of 3 m, and not two of them end to end', () => {
    const steep = {highway: 'footway', incline: '12%'};
    const first = [path([0, 0], [50, 0]), way(steep, [50, 0], [53, 0])];
    expect(wheel({ways: [...first, path([53, 0], [100, 0])]}).distanceM).toBe(
      100,
    );
    expect(
      wheel({
        ways: [...first, way(steep, [53, 0], [56, 0]), path([56, 0], [100, 0])],
      }).code,
    ).toBe('no_step_free_route');
  });

  test.each([
    [
      'shares a node with',
      [
        [50, -5],
        [50, 0],
        [50, 5],
      ],
    ],
    [
      'merely crosses',
      [
        [40, -5],
        [40, 5],
      ],
    ],
  ])(
    'is stopped by a raised kerb drawn as a line that it %s',
    (_, line: any) => {
      const {ways} = fork({});
      expect(
        goesRound(
          wheel({
            ways: [...ways!, way({barrier: 'kerb', kerb: 'raised'}, ...line)],
          }),
        ),
      ).toBe(true);
    },
  );

  test('follows a road past a crossing whose kerbs are raised', () => {
    const nodes = [node([50, 0], {highway: 'crossing', kerb: 'raised'})];
    expect(
      wheel({nodes, ways: [street('High Street', [0, 0], [50, 0], [100, 0])]})
        .distanceM,
    ).toBe(100);
  });

  test('prefers a lift to a ramp, and reckons 0.9 m/s and a minute for it', () => {
    const route = wheel({
      nodes: [node([50, 0], {highway: 'elevator'})],
      ways: [
        path([0, 0], [50, 0], [100, 0]),
        way({highway: 'footway', incline: '5%'}, [0, 0], [50, 30], [100, 0]),
      ],
    });
    expect(goesRound(route)).toBe(false);
    expect(route.durationS).toBe(Math.round(100 / 0.9 + 60));
  });
});

describe('a blind route', () => {
  const signals = {highway: 'crossing', crossing: 'traffic_signals'};
  const sound = {...signals, 'traffic_signals:sound': 'yes'};
  const marked = {highway: 'crossing', crossing: 'marked'};
  const unmarked = {highway: 'crossing', crossing: 'unmarked'};
  const twoCrossings = (near, far, extraM = 10, highway = 'residential') => ({
    nodes: [node([50, 0], near), node([50, extraM / 2], far)],
    ways: [
      way(
        {highway, name: 'High Street'},
        [50, -50],
        [50, 0],
        [50, extraM / 2],
        [50, 500],
      ),
      path([0, 0], [50, 0], [100, 0]),
      path(
        [0, 0],
        [0, extraM / 2],
        [50, extraM / 2],
        [100, extraM / 2],
        [100, 0],
      ),
    ],
  });

  test.each([
    ['sound to signals', signals, sound],
    ['signals to markings', marked, signals],
    ['markings to none', unmarked, marked],
  ])('prefers %s', (_, near, far) => {
    expect(goesRound(blind(twoCrossings(near, far)))).toBe(true);
    expect(goesRound(blind(twoCrossings(far, far)))).toBe(false);
  });

  test('goes far to avoid an unmarked crossing of a big road', () => {
    expect(
      goesRound(blind(twoCrossings(unmarked, marked, 600, 'primary'))),
    ).toBe(true);
    expect(goesRound(blind(twoCrossings(unmarked, marked, 600)))).toBe(false);
  });

  test('prefers tactile paving', () => {
    const ways = [
      path([0, 0], [100, 0]),
      way(
        {highway: 'footway', tactile_paving: 'yes'},
        [0, 0],
        [50, 15],
        [100, 0],
      ),
    ];
    expect(goesRound(blind({ways}))).toBe(true);
  });

  test('prefers fewer turns', () => {
    const ways = [
      path(
        [0, 0],
        [0, -20],
        [25, -20],
        [25, -40],
        [75, -40],
        [75, -20],
        [100, -20],
        [100, 0],
      ),
      path([0, 0], [0, 45], [100, 45], [100, 0]),
    ];
    expect(goesRound(blind({ways}))).toBe(true);
  });

  test.each([
    [
      {highway: 'residential', sidewalk: 'no', name: 'Mill Lane'},
      undefined,
      'No sidewalk',
    ],
    [{highway: 'platform'}, undefined, 'Mind the platform edge'],
    [
      {},
      {railway: 'crossing'},
      'Continue straight and cross the railway tracks',
    ],
    [
      {},
      {railway: 'tram_crossing'},
      'Continue straight and cross the tram tracks',
    ],
    [
      {highway: 'steps', incline: 'up'},
      undefined,
      'Continue straight and take the stairs up towards Library',
    ],
    [
      {},
      {barrier: 'turnstile'},
      'Continue straight and pass the turnstile towards Library',
    ],
  ])('avoids %j %j, and says so where it takes it', (tags, nodeTags, words) => {
    expect(goesRound(blind(fork(tags, nodeTags, 4)))).toBe(true);
    expect(instructionsOf(blind(fork(tags, nodeTags, 1000))).join()).toContain(
      words,
    );
  });

  test('never takes an escalator against its direction', () => {
    const ways = conveying =>
      fork({highway: 'steps', conveying}).ways!.slice(0, 3);
    expect(instructionsOf(blind({ways: ways('forward')}))[1]).toContain(
      'take the escalator',
    );
    expect(blind({ways: ways('backward')}).code).toBe('no_mapped_path');
  });
});

describe.each(['wheelchair', 'walk_blind'] as const)('a %s route', profile => {
  test.each([
    [{access: 'private'}],
    [{access: 'no'}],
    [{foot: 'no'}],
    [{foot: 'private'}],
    [{highway: 'secondary', foot: 'use_sidepath'}],
    [{highway: 'motorway'}],
    [{highway: 'construction'}],
    [{construction: 'yes'}],
    [{opening_hours: 'closed'}],
    [{}, {barrier: 'gate', locked: 'yes'}],
    [{}, {barrier: 'gate', access: 'private'}],
    [{}, {barrier: 'fence'}],
    [{}, {highway: 'elevator', access: 'no'}],
    [{}, {highway: 'elevator', operational_status: 'closed'}],
    [{}, {highway: 'elevator', disused: 'yes'}],
  ])('keeps off %j', (tags, nodeTags = undefined) => {
    expect(goesRound(ask(fork(tags, nodeTags, 2000), profile))).toBe(true);
  });

  test('takes a mapped sidewalk over its carriageway', () => {
    const ways = [
      street('High Street', [0, 0], [100, 0]),
      way(
        {highway: 'footway', footway: 'sidewalk'},
        [0, 0],
        [0, 8],
        [100, 8],
        [100, 0],
      ),
    ];
    expect(goesRound(ask({ways}, profile))).toBe(true);
  });

  describe('across a square', () => {
    const square = {highway: 'pedestrian', area: 'yes'};
    const outline = [
      [10, 0],
      [10, -40],
      [90, -40],
      [90, 0],
      [90, 40],
      [10, 40],
      [10, 0],
    ] as any;
    const approaches = [path([0, 0], [10, 0]), path([90, 0], [100, 0])];

    test('goes straight over', () => {
      expect(
        ask({ways: [way(square, ...outline), ...approaches]}, profile)
          .distanceM,
      ).toBe(100);
    });

    test('goes round a hole in it', () => {
      const map = {
        ways: [
          way({}, ...outline),
          way({}, ...box(40, -20, 60, 5)),
          ...approaches,
        ],
        multipolygons: [{outer: [1], inner: [2], tags: square}],
      };
      expect(spotsOf(ask(map, profile)).slice(2, -2)).toEqual([
        [40, 5],
        [60, 5],
      ]);
    });

    test.each([
      way({building: 'kiosk'}, ...box(45, -5, 55, 5)),
      stairs([45, 0], [55, 0]),
      way({barrier: 'wall'}, [50, -9], [50, 9]),
    ])('never cuts through $tags that stand on it', obstacle => {
      expect(
        ask({ways: [way(square, ...outline), obstacle, ...approaches]}, profile)
          .distanceM,
      ).toBeGreaterThan(150);
    });
  });

  const onFloor = (level: string, ...line) =>
    way({highway: 'footway', level}, ...line);
  const lift = {highway: 'elevator', level: '0;1'};
  const lifts = {
    node: {
      nodes: [node([50, 0], lift)],
      ways: [onFloor('0', [0, 0], [50, 0]), onFloor('1', [50, 0], [100, 0])],
    },
    line: {
      ways: [
        way(lift, [49, 0], [51, 0]),
        onFloor('0', [0, 0], [49, 0]),
        onFloor('1', [51, 0], [100, 0]),
      ],
    },
    outline: {
      ways: [
        way(lift, [49, 0], [49, -2], [51, -2], [51, 0], [49, 0]),
        onFloor('0', [0, 0], [49, 0]),
        onFloor('1', [51, 0], [100, 0]),
      ],
    },
    'outline with one door': {
      ways: [
        way(lift, ...box(49, 0, 51, 2, [50])),
        onFloor('0', [0, 0], [50, 0]),
        onFloor('1', [50, 0], [100, 0]),
      ],
    },
  };

  test.each(Object.entries(lifts))(
    'uses a lift mapped as a %s, and names the floor',
    (_, map) => {
      const {steps} = ask(map, profile);
      expect(steps.map(({kind, floor}) => [kind, floor])).toEqual([
        ['depart', 0],
        ['lift', 1],
        ['arrive', 1],
      ]);
      expect(steps[1].instruction).toMatch(
        /^Take the lift up to floor 1, then head /,
      );
    },
  );

  test.each(Object.entries(lifts))(
    'obeys the team on a lift mapped as a %s',
    (_, map) => {
      const records = (access: string) =>
        recordsOf(
          [door([100, 0])],
          [{id: 'n1', type: 'lift', access, ...at(50, 0)}],
        );
      const to = records('yes');
      expect(ask(map, profile, {to, corrected: records('no')}).code).toBe(
        profile === 'wheelchair' ? 'no_step_free_route' : undefined,
      );
      expect(
        ask(map, profile, {to, corrected: recordsOf([door([100, 0])])}).code,
      ).toBe('no_mapped_path');
    },
  );

  test('never changes floor at a corner that two halls share', () => {
    const hall = (level: string) =>
      way({highway: 'pedestrian', area: 'yes', level}, ...box(40, 0, 60, 20));
    const ways = [
      hall('0'),
      onFloor('0', [0, 0], [40, 0]),
      hall('1'),
      onFloor('1', [60, 0], [100, 0]),
    ];
    expect(ask({ways}, profile).code).toBe('no_mapped_path');
    expect(
      ask({ways, nodes: [node([60, 20], lift)]}, profile).notices,
    ).toContain('1 lift');
  });

  test('never joins two parts of a way that was clipped', () => {
    expect(
      ask({ways: [path([0, 0], [20, 0], null, [80, 0], [100, 0])]}, profile)
        .code,
    ).toBe('no_mapped_path');
  });
});

describe('a ramp that the team corrects', () => {
  const records = (access: string) =>
    recordsOf(
      [door([100, 0])],
      [{id: 'w1', type: 'ramp', access, ...at(50, 0)}],
    );

  test('is closed to wheelchairs when marked not accessible', () => {
    const map = fork({incline: '5%', wheelchair: 'yes'});
    expect(goesRound(wheel(map, {to: records('yes')}))).toBe(false);
    expect(
      goesRound(wheel(map, {to: records('yes'), corrected: records('no')})),
    ).toBe(true);
  });

  test('is opened when marked accessible', () => {
    const trip = {to: records('no'), corrected: records('yes')};
    expect(goesRound(wheel(fork({wheelchair: 'no'}), trip))).toBe(false);
  });
});
