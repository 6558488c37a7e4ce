import {at, box} from '../../import/osm/__tests__/tinyExtract';
import {door, node, path, recordsOf, stairs, street, way} from './tinyMap';
import {ask, blind, instructionsOf, spotsOf, wheel} from './tinyRouter';

const startOf = route => spotsOf(route)[0];
const highStreet = street('High Street', [0, 0], [50, 0], [100, 0], [300, 0]);

describe('the start', () => {
  const beside = (tags, y = 20) => ({
    ways: [
      highStreet,
      way({highway: 'footway', ...tags}, [0, y], [100, y]),
      path([100, y], [100, 0]),
    ],
  });

  test.each([
    {tunnel: 'yes', layer: '-1'},
    {bridge: 'yes', layer: '1'},
    {level: '-1', indoor: 'yes'},
  ])('joins the street, and not a nearer way tagged %j', tags => {
    expect(startOf(wheel(beside(tags), {from: [20, 20]}))).toEqual([20, 0]);
  });

  test("joins a way on the traveller's own floor", () => {
    const route = wheel(beside({level: '-1', indoor: 'yes'}), {
      from: [20, 5],
      floor: -1,
    });
    expect(startOf(route)).toEqual([20, 20]);
    expect(route.steps[0].floor).toBe(-1);
  });

  test.each([blind, wheel])(
    'is not in the subway beneath a traveller whom a kerb keeps from the street',
    go => {
      const under = y => {
        const {ways} = beside({tunnel: 'yes', level: '-1'}, y);
        const island = way({barrier: 'kerb'}, ...box(18, y - 2, 22, y + 2));
        return go({ways: [...ways, island]}, {from: [20, y]});
      };
      expect(under(6).code).toBe('far_from_path');
      // With no street near, the traveller is taken to be in it.
      expect(startOf(under(40))).toEqual([20, 40]);
    },
  );

  test('joins the bridge of a traveller who is over water', () => {
    const {ways} = beside({bridge: 'yes'});
    const river = way({natural: 'water'}, ...box(-50, 15, 90, 60));
    expect(startOf(wheel({ways: [...ways, river]}, {from: [20, 21]}))).toEqual([
      20, 20,
    ]);
  });

  test.each([
    way({barrier: 'wall'}, [-50, 3], [90, 3]),
    way({barrier: 'fence'}, [-50, 3], [90, 3]),
    way({waterway: 'canal'}, [-50, 3], [90, 3]),
    way({waterway: 'stream', intermittent: 'yes'}, [-50, 3], [90, 3]),
    way({railway: 'rail'}, [-50, 3], [90, 3]),
    way({building: 'yes'}, ...box(-50, 2, 90, 4)),
  ])('never passes through $tags', obstacle => {
    expect(
      startOf(wheel({ways: [...beside({}).ways, obstacle]}, {from: [20, 5]})),
    ).toEqual([20, 20]);
  });

  test('leaves the building that the traveller is in', () => {
    const ways = [highStreet, way({building: 'yes'}, ...box(0, 5, 40, 40))];
    const route = wheel({ways}, {from: [20, 20]});
    expect(startOf(route)).toEqual([20, 0]);
    expect(route.start.gapM).toBe(20);
  });

  test.each([
    ['the building', [20, 10]],
    ['its yard', [20, 25]],
  ])('leaves %s by a door that she can use, and says so', (_, from: any) => {
    const map = {
      nodes: [
        node([30, 5], {entrance: 'yes', step_count: '2'}),
        node([38, 5], {entrance: 'main'}),
      ],
      ways: [
        highStreet,
        way({}, ...box(0, 5, 40, 40, [30, 38])),
        way({}, ...box(10, 15, 30, 35)),
      ],
      multipolygons: [{outer: [2], inner: [3], tags: {building: 'yes'}}],
    };
    expect(startOf(blind(map, {from}))).toEqual([30, 0]);
    expect(startOf(wheel(map, {from}))).toEqual([38, 0]);
    expect(wheel(map, {from}).start.from).toBe('door');
  });

  test.each([{incline: '20%'}, {surface: 'sand'}, {highway: 'construction'}])(
    'on a way tagged %j is not joined to a far path, and is told where that is',
    tags => {
      const ways = [
        way({highway: 'footway', ...tags}, [0, 0], [90, 0]),
        path([90, 0], [100, 0]),
      ];
      expect(wheel({ways}, {from: [5, 0]}).cause).toMatchObject({
        kind: 'start',
        nearestPath: {distanceM: 85},
      });
    },
  );

  test('is never in the middle of stairs for a wheelchair', () => {
    const ways = [
      highStreet,
      stairs([50, 0], [50, 10]),
      path([50, 10], [50, 30]),
    ];
    expect(startOf(wheel({ways}, {from: [50, 5]}))).toEqual([50, 0]);
  });

  test.each([
    [
      'stairs',
      {ways: [highStreet, stairs([50, 0], [50, 2]), path([50, 2], [50, 30])]},
    ],
    [
      'a raised kerb',
      {
        nodes: [node([50, 1], {kerb: 'raised'})],
        ways: [highStreet, path([50, 0], [50, 1], [50, 30])],
      },
    ],
  ])('never hops over %s just ahead', (_, map) => {
    expect(wheel(map, {from: [50, 2]})).toMatchObject({
      code: 'no_step_free_route',
      otherEntrances: [],
      alternative: null,
    });
  });

  test('passes over a scrap of path that leads nowhere', () => {
    expect(
      startOf(
        wheel({ways: [highStreet, path([15, 12], [25, 12])]}, {from: [20, 12]}),
      ),
    ).toEqual([20, 0]);
  });

  test('gets a clear error far from any path, outside the city, or too far from the door', () => {
    const map = {ways: [path([0, 0], [100, 0], [30_000, 0], [30_000, 1000])]};
    expect(wheel(map, {from: [50, 500]}).code).toBe('far_from_path');
    expect(wheel(map, {from: [50, -5000]})).toEqual({
      code: 'outside_city',
      message: 'You are outside the mapped city',
    });
    expect(wheel(map, {from: [25_000, 0]})).toEqual({
      code: 'route_too_long',
      message: 'This door is more than 20 km away, too far for a route',
    });
  });

  test('has no step-free route where every path around is soft', () => {
    const ways = [way({highway: 'path', surface: 'grass'}, [0, 0], [100, 0])];
    expect(wheel({ways}).code).toBe('no_step_free_route');
  });

  test('may be at the door itself', () => {
    const route = wheel({ways: [highStreet]}, {from: [100, 0]});
    expect(route.steps.map(step => step.kind)).toEqual(['depart', 'arrive']);
    expect(spotsOf(route)).toEqual([
      [100, 0],
      [100, 0],
    ]);
  });
});

describe('a door on a path', () => {
  const to = [50, 10] as any;

  test('is reached by that path, however near the street is', () => {
    const ways = [highStreet, path([100, 0], [100, 10], [50, 10])];
    expect(spotsOf(wheel({ways}, {to})).slice(-3)).toEqual([
      [100, 0],
      [100, 10],
      [50, 10],
    ]);
  });

  test('has no step-free route where that path has stairs', () => {
    const ways = [
      highStreet,
      stairs([100, 0], [100, 10]),
      path([100, 10], [50, 10]),
    ];
    expect(wheel({ways}, {to})).toMatchObject({
      code: 'no_step_free_route',
      message: 'No step-free route',
    });
    expect(blind({ways}, {to}).notices).toContain('1 flight of stairs');
  });

  test('has none where its fragment meets stairs or a barrier', () => {
    expect(
      wheel({ways: [highStreet, stairs([50, 10], [60, 10])]}, {to}).code,
    ).toBe('no_step_free_route');
    const nodes = [node([60, 10], {barrier: 'turnstile'})];
    expect(
      wheel({nodes, ways: [highStreet, path([50, 10], [60, 10])]}, {to}).code,
    ).toBe('no_step_free_route');
  });

  test('may have a private path as its last stretch', () => {
    const ways = [
      highStreet,
      way({highway: 'footway', access: 'private'}, [50, 0], [50, 10]),
    ];
    expect(wheel({ways}, {to}).notices).toContain('10 m of private path');
  });

  test('has no path where that path is closed', () => {
    const ways = [
      highStreet,
      way({highway: 'construction'}, [50, 0], [50, 10]),
    ];
    expect(wheel({ways}, {to}).code).toBe('no_mapped_path');
  });

  test('is not judged by the corridor behind it', () => {
    const ways = [
      highStreet,
      way({building: 'yes'}, ...box(30, 10, 70, 40, [50])),
      way({highway: 'corridor'}, [50, 10], [50, 20]),
      stairs([50, 20], [50, 30]),
    ];
    expect(wheel({ways}, {to}).distanceM).toBe(60);
  });
});

describe.each(['wheelchair', 'walk_blind'] as const)(
  'a door on no path (%s)',
  profile => {
    const linkOf = (to, ...others) => {
      const answer = ask({ways: [highStreet, ...others]}, profile, {to});
      return answer.code ?? spotsOf(answer).slice(-2);
    };

    test('takes the shortest link, and is said to be unmapped', () => {
      const route = ask({ways: [highStreet]}, profile, {
        from: [10, 5],
        to: [70, 12],
      });
      expect(spotsOf(route).slice(-2)).toEqual([
        [70, 0],
        [70, 12],
      ]);
      expect(instructionsOf(route).slice(1)).toEqual([
        'Turn left about 90 degrees for the last 12 metres to Library. This stretch is unmapped',
        'Arrive at Library, Main entrance',
      ]);
    });

    test('is linked likewise from a fragment that meets nothing', () => {
      expect(linkOf([70, 12], path([70, 12], [75, 15]))).toEqual([
        [70, 0],
        [70, 12],
      ]);
    });

    test('takes no link of more than 30 m', () => {
      expect(linkOf([70, 29])).toEqual([
        [70, 0],
        [70, 29],
      ]);
      expect(ask({ways: [highStreet]}, profile, {to: [70, 31]})).toEqual({
        code: 'no_mapped_path',
        message: 'No mapped path to this door',
        otherEntrances: [],
        alternative: null,
      });
    });

    test.each([
      way({building: 'yes'}, ...box(68, 4, 90, 6)),
      way({barrier: 'hedge'}, [68, 6], [90, 6]),
      stairs([69, 6], [90, 6]),
    ])('tries other points where $tags hides the nearest', obstacle => {
      const [[x, y]] = linkOf([70, 12], obstacle);
      expect(y).toBe(0);
      expect(x).toBeLessThan(67);
    });

    test('has no path where every link is blocked', () => {
      expect(linkOf([70, 12], way({barrier: 'fence'}, [0, 6], [140, 6]))).toBe(
        'no_mapped_path',
      );
    });

    test("is not reached at a slant over the fence on a square's edge", () => {
      const edge: any = [
        [60, 10],
        [80, 10],
      ];
      expect(
        linkOf(
          [70, 11],
          way({highway: 'pedestrian', area: 'yes'}, [50, 0], ...edge, [50, 0]),
          way({barrier: 'fence'}, ...edge, [70, 20], edge[0]),
        ),
      ).toBe('no_mapped_path');
    });

    test('is not reached through its own building', () => {
      expect(
        linkOf([70, 20], way({building: 'yes'}, ...box(20, 0.1, 120, 20))),
      ).toBe('no_mapped_path');
    });

    test('is not linked to a way on another level', () => {
      const tunnel = way(
        {highway: 'footway', tunnel: 'yes'},
        [50, 0],
        [70, 11],
      );
      expect(linkOf([70, 12], tunnel)).toEqual([
        [70, 0],
        [70, 12],
      ]);
    });

    test('follows the team, who may move it or add it', () => {
      const corrected = recordsOf([door([200, 5])]);
      for (const to of [recordsOf([door([50, 0])]), recordsOf([])]) {
        expect(
          spotsOf(ask({ways: [highStreet]}, profile, {to, corrected})).at(-1),
        ).toEqual([200, 5]);
      }
    });

    test('is said to be approximate where it is', () => {
      const route = ask({ways: [highStreet]}, profile, {
        to: recordsOf([door([70, 5], {approximate: true})]),
      });
      expect(route.notices).toContain(
        'The door is not mapped, so its position is approximate',
      );
      expect(route.steps.at(-1).instruction).toContain('approximate');
    });
  },
);

test('a wheelchair is not linked past the stairs that end just short of a door', () => {
  const map = {ways: [highStreet, stairs([50, 0], [50, 14])]};
  expect(wheel(map, {to: [50, 15]}).code).toBe('no_step_free_route');
  expect(blind(map, {to: [50, 15]}).notices).toContain('1 flight of stairs');
});

describe('with no step-free route', () => {
  const map = {
    ways: [
      highStreet,
      stairs([50, 0], [50, 10]),
      path([50, 10], [55, 10], [60, 10]),
    ],
  };
  const open = {access: 'yes', accessible: true} as const;
  const to = recordsOf(
    [
      door([50, 10]),
      door([55, 10], {id: 'upstairs', ...open}),
      door([40, 0], {id: 'stepped', access: 'no'}),
      door([30, 5], {id: 'unknown'}),
      door([90, 5], {id: 'side', ...open}),
      door([60, 10], {id: 'cut off', placeId: 'Terrace', ...open}),
      door([62, -5], {id: 'tenant', placeId: 'Cafe', ...open}),
      door([64, -5], {id: 'bay', placeId: 'Parking', ...open}),
      door([66, -5], {id: 'doubtful', placeId: 'Shop'}),
      door([290, 5], {id: 'far', placeId: 'Museum', ...open}),
      door([120, 5], {id: 'near', placeId: 'Town Hall', ...open}),
    ],
    [],
    [
      {id: 'Cafe', buildingId: 'Library'},
      {id: 'Parking', standalone: true},
    ],
  );

  test("the place's other doors are offered, best first, and only those that can be used", () => {
    expect(wheel(map, {to}).otherEntrances.map(({id}) => id)).toEqual([
      'side',
      'unknown',
    ]);
  });

  test('the nearest accessible door of another building that can be reached is offered', () => {
    expect(wheel(map, {to}).alternative).toMatchObject({
      place: {name: 'Town Hall'},
      entrance: {id: 'near', ...at(120, 5)},
    });
  });
});

describe("a door's own access", () => {
  const map = {
    nodes: [node([100, 0], {entrance: 'main', wheelchair: 'no'})],
    ways: [path([0, 0], [100, 0])],
  };
  const to = recordsOf([door([100, 0], {access: 'no'})]);

  test('refuses a wheelchair where it is no, and not a blind traveller', () => {
    expect(wheel(map, {to}).code).toBe('no_step_free_route');
    expect(blind(map, {to}).distanceM).toBe(100);
  });

  test('is refused where it is unknown and the door has a raised kerb', () => {
    const nodes = [node([100, 0], {entrance: 'main', kerb: 'raised'})];
    expect(wheel({...map, nodes}).code).toBe('no_step_free_route');
  });

  test("is the team's, where they have corrected it", () => {
    expect(
      wheel(map, {to, corrected: recordsOf([door([100, 0], {access: 'yes'})])})
        .distanceM,
    ).toBe(100);
  });
});

test('an unknown entrance gets no answer, and a city with no paths a refusal', () => {
  expect(wheel({ways: [highStreet]}, {to: recordsOf([])})).toBeNull();
  expect(
    wheel({ways: [way({building: 'yes'}, ...box(-5, -5, 5, 5))]}).code,
  ).toBe('far_from_path');
});
