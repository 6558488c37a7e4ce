// Ways of drawing that real extracts have, and tidy maps do not.
import {recordsOf} from '../../import/osm/__tests__/tinyCity';
import {at, box, spotOf} from '../../import/osm/__tests__/tinyExtract';
import {
  door,
  fork,
  node,
  path,
  recordsOf as doorRecords,
  stairs,
  street,
  way,
} from './tinyMap';
import {blind, spotsOf, wheel} from './tinyRouter';

const SQUARE = {highway: 'pedestrian', area: 'yes'};
const highStreet = street('High Street', [-200, 0], [0, 0], [100, 0], [300, 0]);
const crossingsOf = route => route.steps.flatMap(step => step.crossing ?? []);

describe('at the edge of an extract', () => {
  test('a river whose outline is cut open is still in the way', () => {
    const ways = [way({}, null, [0, 5], [200, 5], null), highStreet];
    const multipolygons = [{outer: [1], tags: {natural: 'water'}}];
    expect(blind({ways}, {to: [100, 20]}).path).toBeDefined();
    expect(blind({ways, multipolygons}, {to: [100, 20]}).path).toBeUndefined();
  });

  test.each([
    [0, 100],
    [100, 0],
  ])(
    "a clipped square's edge is no way round the end of a street, from %d to %d",
    (from, to) => {
      const ways = [
        way(SQUARE, null, [50, 0], [50, 10], [50, 20]),
        street('Mill Lane', [50, -300], [50, 0], [50, 10]),
        path([0, 0], [50, 0], [100, 0]),
      ];
      expect(
        crossingsOf(blind({ways}, {from: [from, 0], to: [to, 0]})),
      ).toMatchObject([{names: ['Mill Lane']}]);
    },
  );
});

describe('a crossing', () => {
  test('of a service road has the tags of the path over it', () => {
    const route = blind({
      nodes: [node([50, 0], {highway: 'crossing'})],
      ways: [
        way({highway: 'service'}, [50, -50], [50, 0], [50, 50]),
        path([0, 0], [45, 0]),
        way(
          {highway: 'footway', crossing: 'unmarked'},
          [45, 0],
          [50, 0],
          [55, 0],
        ),
        path([55, 0], [100, 0]),
      ],
    });
    expect(crossingsOf(route)).toMatchObject([{kind: 'unmarked'}]);
  });

  test('up the street is not promised on a path that goes straight over the junction', () => {
    const route = wheel({
      nodes: [node([50, 18], {highway: 'crossing', crossing: 'zebra'})],
      ways: [
        street('Mill Lane', [50, -300], [50, 0], [50, 18], [50, 300]),
        street('Back Lane', [50, 0], [300, -300]),
        path([0, 0], [50, 0], [100, 0]),
      ],
    });
    expect(crossingsOf(route)).toMatchObject([{kind: 'unmapped'}]);
  });

  test('on each carriageway is not promised on a path over the spot where they part', () => {
    const zebra = {highway: 'crossing', crossing: 'zebra'};
    const half = {highway: 'residential', name: 'Mill Lane', oneway: 'yes'};
    const route = blind({
      nodes: [node([45, 18], zebra), node([55, 18], zebra)],
      ways: [
        street('Mill Lane', [50, -300], [50, 0]),
        way(half, [50, 0], [55, 18], [55, 300]),
        way(half, [45, 300], [45, 18], [50, 0]),
        path([0, 0], [50, 0], [100, 0]),
      ],
    });
    expect(crossingsOf(route)).toMatchObject([{kind: 'unmapped'}]);
  });

  test('up the street is not promised where the street has another name there', () => {
    const map = {
      nodes: [node([50, 18], {highway: 'crossing', crossing: 'zebra'})],
      ways: [
        street('Markt', [-50, 0], [50, 0], [300, 0]),
        street('Mill Lane', [50, 0], [50, 9]),
        street('Mill Bridge', [50, 9], [50, 18], [50, 300]),
      ],
    };
    expect(crossingsOf(wheel(map, {from: [0, 5], to: [100, 8]}))).toMatchObject(
      [{names: ['Mill Lane'], kind: 'unmapped'}],
    );
  });

  test('of tram tracks is not one of the street that they run over', () => {
    const map = {
      nodes: [node([50, 12], {railway: 'tram_level_crossing'})],
      ways: [
        street('Markt', [-50, 0], [50, 0], [300, 0]),
        street('Mill Lane', [50, 0], [50, 12], [50, 300]),
      ],
    };
    expect(crossingsOf(wheel(map, {from: [0, 5], to: [100, 8]}))).toMatchObject(
      [{kind: 'unmapped'}],
    );
  });

  test('of a pedestrian street is not one of the road that it ends on', () => {
    const route = wheel({
      nodes: [node([43, 0], {highway: 'crossing', crossing: 'zebra'})],
      ways: [
        street('Mill Lane', [50, -300], [50, 0], [50, 300]),
        street('Back Lane', [50, 0], [100, 0], [300, 0]),
        way({highway: 'pedestrian'}, [0, 0], [43, 0], [50, 0]),
      ],
    });
    expect(crossingsOf(route)).toMatchObject([
      {names: ['Mill Lane'], kind: 'unmapped'},
    ]);
  });

  test.each(['service', 'residential'])(
    'is told where a %s road runs over a street with no node',
    highway => {
      const route = blind({
        ways: [
          street('Mill Lane', [50, -300], [50, 300]),
          way({highway}, [-300, 0], [300, 0]),
        ],
      });
      expect(crossingsOf(route)).toMatchObject([{names: ['Mill Lane']}]);
    },
  );

  test('for cycles only is not told to a walker', () => {
    const forCycles = {
      highway: 'cycleway',
      cycleway: 'crossing',
      crossing: 'traffic_signals',
      foot: 'no',
    };
    const route = blind({
      ways: [
        street('Mill Lane', [50, -300], [50, 0], [50, 300]),
        path([0, 0], [50, 0], [100, 0]),
        way(forCycles, [50, 0], [60, 10]),
      ],
    });
    expect(crossingsOf(route)).toMatchObject([{kind: 'unmapped'}]);
  });
});

test("a flight across a square's edge is met, however short the pieces of that edge", () => {
  const edge = y => [20, 49, 50.1, 51, 80].map((x): any => [x, y]);
  const ways = [
    way(
      {highway: 'pedestrian', area: 'yes'},
      ...edge(0),
      ...edge(5).reverse(),
      [20, 0],
    ),
    way({highway: 'steps'}, [50, -9], [50, 9]),
    path([0, 0], [20, 0]),
    path([80, 0], [100, 0]),
  ];
  expect(wheel({ways}).code).toBe('no_step_free_route');
});

test("a flight that ends at a slant on a square's edge does not make that edge stairs", () => {
  const ways = [
    path([-300, 0], [20, 0]),
    way(SQUARE, ...box(20, 0, 80, 40, [50])),
    stairs([50, 0], [46, 4]),
    path([50, 0], [50, -50]),
  ];
  expect(wheel({ways}, {to: [50, -50]}).distanceM).toBeCloseTo(100, 0);
});

test('two halls with a wall between them are not joined round its ends', () => {
  const ways = [
    path([-300, 0], [20, 0]),
    way(SQUARE, ...box(20, 0, 50, 10)),
    way(SQUARE, ...box(50, 0, 80, 10)),
    path([80, 0], [400, 0]),
  ];
  const wall = way({barrier: 'wall'}, [50, 0], [50, 10]);
  expect(blind({ways}).path).toBeDefined();
  expect(blind({ways: [...ways, wall]}).path).toBeUndefined();
});

describe('a guessed door', () => {
  const doorOf = map => spotOf(recordsOf(map).entrances[0]);

  test('of a house behind another is not inside that one', () => {
    const ways = [
      way({building: 'yes', name: 'Back House'}, ...box(10, 25, 20, 35)),
      way({building: 'yes'}, ...box(0, 0, 40, 25)),
    ];
    expect(doorOf({ways})[1]).toBeLessThan(0);
  });
});

test('steps are counted over equal flights and past a bollard, but not on half a flight', () => {
  const flight = {highway: 'steps', step_count: '8'};
  const map = {
    nodes: [node([45, 0], {barrier: 'bollard'})],
    ways: [
      path([-300, 0], [40, 0]),
      way(flight, [40, 0], [45, 0], [50, 0]),
      way(flight, [50, 0], [55, 0], [60, 0]),
      path([60, 0], [100, 0]),
      path([55, 0], [55, 50]),
    ],
  };
  const countTo = to =>
    blind(map, {to}).steps.find(step => step.climb).climb.stepCount;
  expect(countTo([100, 0])).toBe(16);
  expect(countTo([55, 50])).toBeUndefined();
});

test('a swing gate is called so', () => {
  const {nodes, ways} = fork({}, {barrier: 'swing_gate'});
  expect(
    blind({nodes, ways: ways!.slice(0, 3)}).steps.flatMap(
      step => step.cautions ?? [],
    ),
  ).toMatchObject([{name: 'swing gate'}]);
});

describe('the way to the door', () => {
  test('does not begin on the side street opposite', () => {
    const ways = [
      street('Mill Lane', [100, 0], [100, -300]),
      street('High Street', [-200, -30], [100, 0], [400, -30]),
    ];
    expect(crossingsOf(blind({ways}, {from: [0, -5], to: [100, 10]}))).toEqual(
      [],
    );
  });

  test('leads no wheelchair from a square through a door with steps to a desk inside', () => {
    const map = {
      nodes: [node([100, 0], {entrance: 'main', wheelchair: 'no'})],
      ways: [
        path([-300, 0], [20, 0]),
        way(SQUARE, [20, 0], [100, -30], [100, 0], [100, 30], [20, 0]),
        way(
          {building: 'yes'},
          [100, -30],
          [140, 0],
          [100, 30],
          [100, 0],
          [100, -30],
        ),
      ],
    };
    for (const y of [-20, -8, -3, 0, 3, 8]) {
      const desk = {
        ...door([101, y]),
        id: 'desk',
        type: 'service_desk',
        editions: ['wheelchair'],
      };
      const to = doorRecords([door([100, 0], {access: 'no'})], [desk]);
      const request = {entranceId: undefined, facilityId: 'desk'};
      expect(wheel(map, {to, request}).cause).toEqual({kind: 'door'});
    }
  });
});

test('a path into a fenced area is open to a walker, who is told of the fence', () => {
  const ways = [
    path([-300, 0], [100, 0]),
    way({natural: 'scrub', fenced: 'yes'}, ...box(50, -50, 150, 50)),
  ];
  expect(
    blind({ways}).steps.flatMap(step => step.cautions ?? []),
  ).toMatchObject([{name: 'fence'}]);
});

describe('the way to the path', () => {
  test('does not end at a spot that she avoids', () => {
    const route = wheel(
      {ways: [highStreet]},
      {from: [20, 12], request: {avoid: [at(19, 0)]}},
    );
    expect(spotsOf(route)[0][0]).toBeGreaterThanOrEqual(21);
  });

  test('from the other side of a bridge is not down to the platform under it', () => {
    const ways = [
      way({highway: 'residential', bridge: 'yes'}, [-200, 0], [60, 0]),
      street('High Street', [60, 0], [100, 0], [300, 0]),
      way({railway: 'rail'}, ...box(-100, -50, 50, 1)),
      way({railway: 'platform'}, [0, 10], [100, 10], [100, 0]),
    ];
    expect(
      spotsOf(blind({ways}, {from: [20, -3], sideBearingDeg: 0}))[0],
    ).toEqual([20, 0]);
  });

  test('leads ashore from a fix in the river, but over no pond', () => {
    const from = (north: number) =>
      wheel(
        {
          ways: [
            highStreet,
            way({natural: 'water'}, ...box(-400, 4, 400, north)),
          ],
        },
        {from: [20, 9]},
      );
    expect(spotsOf(from(50))[0]).toEqual([20, 0]);
    expect(from(7).path).toBeUndefined();
  });

  test('does not lend its name to the street that she then heads along', () => {
    const ways = [
      highStreet,
      way({highway: 'footway', name: 'Park Walk'}, [0, -50], [0, 0]),
    ];
    expect(blind({ways}, {from: [0, -1.4]}).steps[0]).toMatchObject({
      onward: {name: 'High Street'},
      side: 1,
    });
  });

  test('from a yard is not by the door of the house across the street', () => {
    const route = blind(
      {
        nodes: [node([20, 5], {entrance: 'yes'})],
        ways: [
          way({}, ...box(0, -25, 40, -5)),
          way({}, ...box(10, -20, 30, -10)),
          way({building: 'yes'}, ...box(0, 5, 40, 25, [20])),
          highStreet,
        ],
        multipolygons: [{outer: [1], inner: [2], tags: {building: 'yes'}}],
      },
      {from: [20, -15]},
    );
    expect(route.start).toMatchObject({from: 'building', side: 1});
  });
});

describe.each([
  ['door', {from: [0, 0], to: [56, 3]}],
  ['start', {from: [56, 3], to: [0, 0]}],
])('a %s beyond a barrier at the end of a path', (_, trip: any) => {
  const endingAt = barrier => ({
    nodes: [node([50, 0], {barrier})],
    ways: [path([-300, 0], [0, 0], [50, 0])],
  });

  test('is reached with a word of that barrier', () => {
    expect(blind(endingAt('gate'), trip).notices).toContain(
      '1 gate or barrier',
    );
  });

  test('is not reached through one that stops a wheelchair', () => {
    expect(wheel(endingAt('stile'), trip).code).toBe('no_step_free_route');
  });
});

test.each([blind, wheel])('tracks in a service road are told with it', go => {
  const line: any = [
    [50, -300],
    [50, 0],
    [50, 300],
  ];
  const ways = [
    path([0, 0], [50, 0], [100, 0]),
    way({highway: 'service'}, ...line),
    way({railway: 'tram'}, ...line),
  ];
  expect(crossingsOf(go({ways}))).toMatchObject([
    {road: 'service road', rails: 'tram'},
  ]);
});
