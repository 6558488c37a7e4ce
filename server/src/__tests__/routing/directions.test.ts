import {node, path, stairs, street, way} from './tinyMap';
import {blind, instructionsOf, middleOf, wheel} from './tinyRouter';

const sidewalk = (...line) =>
  way({highway: 'footway', footway: 'sidewalk'}, ...line);

describe('turns', () => {
  test.each([
    [14, 'Continue straight onto Mill Lane', 'Continue straight'],
    [-16, 'Bear left about 20 degrees onto Mill Lane', 'Bear left'],
    [33, 'Bear right about 30 degrees onto Mill Lane', 'Bear right'],
    [-87, 'Turn left about 90 degrees onto Mill Lane', 'Turn left'],
    [
      150,
      'Turn sharp right about 150 degrees onto Mill Lane',
      'Turn sharp right',
    ],
  ])('of %d degrees are told as "%s"', (angle, instruction, brief) => {
    const radians = (angle * Math.PI) / 180;
    const to: any = [100 * Math.sin(radians), 100 + 100 * Math.cos(radians)];
    const {steps} = wheel(
      {
        ways: [
          street('Markt', [0, 0], [0, 100]),
          street('Mill Lane', [0, 100], to),
        ],
      },
      {to},
    );
    expect(steps).toMatchObject([
      {
        kind: 'depart',
        instruction: 'Head north on Markt',
        brief: 'Follow Markt',
        distanceM: 100,
        pathIndex: 0,
      },
      {
        kind: 'turn',
        instruction,
        brief,
        turnAngleDeg: angle,
        distanceM: 100,
        pathIndex: 1,
      },
      {
        kind: 'arrive',
        instruction: 'Arrive at Library, Main entrance',
        pathIndex: 2,
      },
    ]);
  });

  test('are not told for a straight run of many ways', () => {
    const ways = [
      street('Markt', [0, 0], [30, 1]),
      street('Markt', [60, -1], [30, 1]),
      way({highway: 'tertiary', name: 'Markt'}, [60, -1], [100, 0]),
    ];
    expect(middleOf(blind({ways}))).toEqual([]);
  });

  test.each([3, 6, 10])(
    'are not told for a jog of %d m between a road and its sidewalk',
    y => {
      const ways = [
        street('Markt', [0, 0], [50, 0]),
        sidewalk([50, 0], [50, y], [100, y]),
      ];
      expect(middleOf(blind({ways}, {to: [100, y]}))).toEqual([]);
    },
  );

  test('become one sidestep for a blind traveller where a path shifts', () => {
    const ways = [path([0, 0], [50, 0], [50, 6], [100, 6])];
    expect(middleOf(blind({ways}, {to: [100, 6]}))).toEqual([
      'Move about 6 metres to the left, then continue straight towards Library',
    ]);
  });

  test('add up round a hairpin', () => {
    const {steps} = wheel(
      {ways: [path([0, 0], [50, 0], [50, -3], [0, -3])]},
      {to: [0, -3]},
    );
    expect(steps.map(step => step.turnAngleDeg)).toEqual([0, 180, 0]);
  });
});

describe('names', () => {
  test('an unnamed sidewalk takes the name of each street that it runs beside', () => {
    const ways = [
      street('Markt', [0, -6], [106, -6]),
      street('Mill Lane', [106, -6], [106, 100]),
      sidewalk([0, 0], [100, 0], [100, 100]),
    ];
    expect(instructionsOf(wheel({ways}, {to: [100, 100]})).slice(0, 2)).toEqual(
      ['Head east on Markt', 'Turn left about 90 degrees onto Mill Lane'],
    );
  });

  test('another unnamed path is told by where it leads', () => {
    const ways = [
      path([0, 0], [0, 50]),
      street('Markt', [0, 50], [100, 50]),
      path([100, 50], [100, 0]),
    ];
    expect(instructionsOf(wheel({ways})).slice(0, -1)).toEqual([
      'Head north on the path towards Markt',
      'Turn right about 90 degrees onto Markt',
      'Turn right about 90 degrees onto the path towards Library',
    ]);
  });
});

describe('crossings', () => {
  const millLane = street('Mill Lane', [50, -50], [50, 0], [50, 50]);
  const over = (tags, ...kerbs) => ({
    nodes: [node([50, 0], tags), ...kerbs],
    ways: [
      millLane,
      path([0, 0], [45, 0]),
      way({highway: 'footway', footway: 'crossing'}, [45, 0], [50, 0], [55, 0]),
      path([55, 0], [100, 0]),
    ],
  });

  test.each([
    [
      {crossing: 'traffic_signals', 'traffic_signals:sound': 'yes'},
      'signals with sound',
    ],
    [{crossing: 'traffic_signals'}, 'signals'],
    [{crossing: 'uncontrolled', crossing_ref: 'zebra'}, 'a zebra crossing'],
    [{crossing: 'marked'}, 'a marked crossing'],
    [
      {crossing: 'uncontrolled', 'crossing:markings': 'no'},
      'an unmarked crossing',
    ],
    [{}, 'a crossing of unknown kind'],
  ])('tagged %j name the street and the kind, at the kerb', (tags, kind) => {
    for (const route of [wheel, blind].map(go =>
      go(over({highway: 'crossing', ...tags})),
    )) {
      expect(route.steps[0].distanceM).toBe(45);
      expect(route.steps[1]).toMatchObject({
        kind: 'crossing',
        instruction: `Continue straight and cross Mill Lane at ${kind}`,
        brief: 'Crossing ahead',
      });
    }
  });

  test('have kerbs of unknown height unless both are mapped', () => {
    const notice = '1 crossing with kerbs of unknown height';
    const [near, far] = [45, 55].map(x => node([x, 0], {kerb: 'lowered'}));
    const tags = {highway: 'crossing'};
    expect(wheel(over(tags)).notices).toContain(notice);
    expect(wheel(over(tags, near)).notices).toContain(notice);
    expect(wheel(over(tags, near, far)).notices).not.toContain(notice);
    expect(wheel(over({...tags, kerb: 'flush'})).notices).not.toContain(notice);
  });

  test.each([
    ['shares a node with', path([0, 0], [50, 0], [100, 0])],
    ['is merely drawn over', path([0, 0], [100, 0])],
  ])('are told before the road where an untagged path %s it', (_, footway) => {
    const {steps} = blind({ways: [millLane, footway]});
    expect(steps.slice(1, -1).map(step => step.instruction)).toEqual([
      'Continue straight and cross Mill Lane, with no mapped crossing',
    ]);
    expect(steps[0].distanceM).toBe(45);
  });

  test('are not told for a road under a bridge, nor for a crossing that is passed by', () => {
    expect(
      middleOf(
        blind({
          ways: [
            millLane,
            way({highway: 'footway', bridge: 'yes'}, [10, 0], [90, 0]),
            path([0, 0], [10, 0]),
            path([90, 0], [100, 0]),
          ],
        }),
      ),
    ).toEqual([]);
    expect(
      middleOf(
        blind(over({highway: 'crossing'}), {from: [50, -50], to: [50, 50]}),
      ),
    ).toEqual([]);
  });

  test('take a turn at the kerb into the same instruction', () => {
    const {nodes, ways} = over({highway: 'crossing', crossing: 'zebra'});
    expect(
      middleOf(
        blind(
          {nodes, ways: [...ways, path([45, 40], [45, 0])]},
          {from: [45, 40]},
        ),
      ),
    ).toEqual([
      'Turn left about 90 degrees and cross Mill Lane at a zebra crossing',
    ]);
  });

  test('of two carriageways and tracks are one, and promise only what both parts have', () => {
    const signals = {highway: 'crossing', crossing: 'traffic_signals'};
    const map = {
      nodes: [
        node([45, 0], {...signals, 'traffic_signals:sound': 'yes'}),
        node([57, 0], signals),
      ],
      ways: [
        ...[45, 57].map(x => street('Ring', [x, -50], [x, 0], [x, 50])),
        way({railway: 'tram'}, [51, -50], [51, 50]),
        path([0, 0], [40, 0], [45, 0], [57, 0], [100, 0]),
      ],
    };
    expect(middleOf(blind(map))).toEqual([
      'Continue straight and cross Ring and tram tracks in 2 parts at signals',
    ]);
  });

  test('are told at a crossroads, and a side street to a blind traveller', () => {
    const ways = [
      street('Markt', [0, 0], [20, 0], [50, 0], [100, 0]),
      millLane,
      street('Kiln Row', [20, 0], [20, 50]),
    ];
    const crossroads = 'Continue straight and cross Mill Lane at the junction';
    expect(middleOf(wheel({ways}))).toEqual([crossroads]);
    expect(middleOf(blind({ways}))).toEqual([
      'Continue straight. If you are on the left side, you cross Kiln Row at the junction',
      crossroads,
    ]);
  });

  test('are told where a route joins a road on one side and leaves on the other', () => {
    const ways = [
      street('Mill Lane', [50, -50], [50, 0], [50, 40], [50, 90]),
      path([0, 0], [50, 0]),
      path([50, 40], [100, 40]),
      path([50, 40], [0, 40]),
    ];
    expect(middleOf(blind({ways}, {to: [100, 40]})).at(-1)).toBe(
      'Turn right about 90 degrees and cross Mill Lane, with no mapped crossing',
    );
    expect(middleOf(blind({ways}, {to: [0, 40]})).join()).not.toContain(
      'cross',
    );
  });
});

describe('along a street with no sidewalks drawn', () => {
  const ways = [
    street('Markt', [-50, 0], [0, 0], [40, 0], [100, 0], [150, 0]),
    street('Mill Lane', [0, -50], [0, 0]),
    street('Kiln Row', [100, 0], [100, 50]),
  ];
  const trip: any = {from: [4, -40], to: [100, 50]};

  test('a right turn and then a left means crossing it', () => {
    expect(middleOf(blind({ways}, trip))).toEqual([
      'Turn right about 90 degrees onto Markt',
      'Turn left about 90 degrees and cross Markt at the junction, onto Kiln Row',
    ]);
  });

  test('that is done at a mapped crossing, where there is one', () => {
    const nodes = [
      node([40, 0], {highway: 'crossing', crossing: 'traffic_signals'}),
    ];
    expect(middleOf(blind({nodes, ways}, trip)).slice(1)).toEqual([
      'Cross to the left side of Markt at signals, then continue straight',
      'Turn left about 90 degrees onto Kiln Row',
    ]);
  });
});

describe('stairs', () => {
  const between = flight => ({
    ways: [path([0, 0], [40, 0]), flight, path([50, 0], [100, 0])],
  });

  test('go up or down by the direction of travel', () => {
    const map = between(
      way(
        {highway: 'steps', incline: 'up', step_count: '12'},
        [40, 0],
        [50, 0],
      ),
    );
    expect(middleOf(blind(map))).toEqual([
      'Continue straight and take the stairs up, 12 steps, towards Library',
    ]);
    expect(middleOf(blind(map, {from: [100, 0], to: [0, 0]}))[0]).toContain(
      'stairs down',
    );
  });

  test('take their direction from the floors at their ends, and else claim none', () => {
    const onFloor = (level, ...line) =>
      way({highway: 'footway', level}, ...line);
    const flight = stairs([40, 0], [50, 0]);
    expect(
      blind({
        ways: [
          onFloor('0', [0, 0], [40, 0]),
          flight,
          onFloor('-1', [50, 0], [100, 0]),
        ],
      }).steps[1],
    ).toMatchObject({
      kind: 'stairs',
      floor: -1,
      instruction:
        'Continue straight and take the stairs down to floor minus 1',
    });
    expect(middleOf(blind(between(flight)))).toEqual([
      'Continue straight and take the stairs towards Library',
    ]);
  });

  test('are never merged with a crossing or a lift beside them', () => {
    const nodes = [
      node([52, 0], {highway: 'elevator'}),
      node([55, 0], {highway: 'crossing'}),
    ];
    const ways = [
      path([0, 0], [48, 0]),
      stairs([48, 0], [50, 0]),
      path([50, 0], [52, 0], [55, 0], [100, 0]),
    ];
    expect(blind({nodes, ways}).steps.map(step => step.kind)).toEqual([
      'depart',
      'stairs',
      'lift',
      'crossing',
      'arrive',
    ]);
  });

  test('are the first notice, also where there are none', () => {
    expect(blind(between(stairs([40, 0], [50, 0]))).notices[0]).toBe(
      '1 flight of stairs',
    );
    expect(blind(between(path([40, 0], [50, 0]))).notices).toEqual([
      'No stairs on the map',
    ]);
  });
});
