import {box, type Spot} from '../../import/osm/__tests__/tinyExtract';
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
import {ask, blind, goesRound, spotsOf, wheel} from './tinyRouter';

const only = map => ({...map, ways: map.ways.slice(0, 3)});
const told = route => route.steps.flatMap(step => step.cautions ?? []);
const plus = (map, ...ways) => ({...map, ways: [...map.ways, ...ways]});
const profiles = ['wheelchair', 'walk_blind'] as const;

describe.each(profiles)('a %s route', profile => {
  test.each([
    [{}, {highway: 'ladder'}],
    [{highway: 'ladder'}],
    [{highway: 'via_ferrata'}],
    [{highway: 'path', sac_scale: 'mountain_hiking', surface: 'asphalt'}],
    [
      {
        highway: 'path',
        sac_scale: 'a grade that nobody knows',
        surface: 'asphalt',
      },
    ],
    [{footway: 'crossing', crossing: 'no'}],
    [{}, {railway: 'crossing', crossing: 'no'}],
    [{}, {entrance: 'emergency', access: 'yes'}],
    [{}, {entrance: 'exit'}],
    [{'foot:forward': 'no'}],
    [{oneway: '-1'}],
    [{'oneway:foot': '-1'}],
    [{opening_hours: 'May-Sep'}],
    [{seasonal: 'summer'}],
    [{'seasonal:winter': 'no'}],
    [{'foot:conditional': 'no @ (Mo-Fr 12:00-14:00; Sa 08:00-09:00)'}],
    [{access: 'no', 'foot:conditional': 'yes @ Mo-Su 05:30-12:00'}],
    [{'access:conditional': 'permit @ (Mo-Fr)'}],
    [{'foot:conditional': 'a_word_that_nobody_knows @ (Mo-Fr)'}],
    [{}, {barrier: 'gate', 'locked:conditional': 'yes @ (09:00-15:00)'}],
    [{}, {highway: 'elevator', opening_hours: 'Sa-Su'}],
  ])(
    'never takes %j %j, even where there is no other way',
    (tags, nodeTags = undefined) => {
      expect(goesRound(ask(fork(tags, nodeTags), profile))).toBe(true);
      expect(ask(only(fork(tags, nodeTags)), profile).path).toBeUndefined();
    },
  );

  test.each([
    [{'foot:backward': 'no'}],
    [{highway: 'cycleway', oneway: '-1'}],
    [{opening_hours: 'Mo-Fr 08:00-18:00'}],
    [{'access:conditional': 'delivery @ (06:00-14:00)'}],
    [{access: 'no', 'foot:conditional': 'yes @ (08:00-20:00)'}],
    [{}, {shop: 'kiosk', opening_hours: 'Sa-Su'}],
    [{highway: undefined, man_made: 'pier'}],
  ])('takes %j %j', (tags, nodeTags = undefined) => {
    const route = ask(only(fork(tags, nodeTags)), profile);
    expect([
      route.distanceM,
      told(route).filter(({kind}) => kind === 'hours'),
    ]).toEqual([100, []]);
  });

  test.each([
    ['tide', {tidal: 'yes'}, undefined],
    ['fee', {fee: 'yes'}, undefined],
    ['hours', {}, {amenity: 'parking_entrance', opening_hours: 'ask us'}],
    ['key', {}, {barrier: 'gate', centralkey: 'eurokey'}],
    ['hazard', {hazard: 'slippery'}, undefined],
    ['customers', {access: 'customers'}, undefined],
    ['hours', {opening_hours: 'when the porter is in'}, undefined],
    ['hours', {'foot:conditional': 'no @ wet'}, undefined],
    ['hours', {seasonal: 'yes'}, undefined],
  ])(
    'avoids %s, and tells of it where it must pass',
    (kind, tags, nodeTags) => {
      expect(goesRound(ask(fork(tags, nodeTags, 40), profile))).toBe(true);
      expect(told(ask(only(fork(tags, nodeTags)), profile))).toContainEqual({
        kind,
      });
    },
  );

  test('does not count on a gate that shuts before she gets there, however near it looks', () => {
    const map = {
      nodes: [node([0, 10], {barrier: 'gate', opening_hours: '08:00-18:00'})],
      ways: [
        path([0, 0], [600, 0], [600, 10], [0, 10], [-20, 10], [-40, 10]),
        way({barrier: 'wall'}, [-90, 5], [590, 5]),
      ],
    };
    const at = (time: string) =>
      ask(map, profile, {to: [-40, 10], now: `2027-01-12T${time}+01:00`});
    expect(at('17:30').distanceM).toBe(1250);
    expect(at('17:50').cause).toEqual({kind: 'shut'});
  });

  test.each([
    ['shares a node with', 50],
    ['merely crosses', 40],
  ])('is stopped by a fence that it %s, and not by one with a gate', (_, x) => {
    const fence = way({barrier: 'fence'}, [x, -5], [x, 0], [x, 5]);
    expect(goesRound(ask(plus(fork({}), fence), profile))).toBe(true);
    expect(
      goesRound(ask(plus(fork({}, {barrier: 'gate'}), fence), profile)),
    ).toBe(x !== 50);
  });

  test('leaves a building by its exit, and never enters by it', () => {
    const through = (entrance: Spot, exit: Spot) => ({
      nodes: [
        node(entrance, {entrance: 'main'}),
        node(exit, {entrance: 'exit'}),
      ],
      ways: [
        path([0, 0], [40, 0], [60, 0], [100, 0]),
        way(
          {building: 'yes'},
          [40, 0],
          [40, -9],
          [60, -9],
          [60, 0],
          [60, 9],
          [40, 9],
          [40, 0],
        ),
      ],
    });
    expect(ask(through([40, 0], [60, 0]), profile).distanceM).toBe(100);
    expect(ask(through([60, 0], [40, 0]), profile).code).toBe('no_mapped_path');
  });

  test('never crosses a street where that is forbidden', () => {
    const ways = [
      way({highway: 'primary', name: 'Ring'}, [50, -300], [50, 0], [50, 300]),
      path([0, 0], [50, 0], [100, 0]),
    ];
    expect(ask({ways}, profile).distanceM).toBe(100);
    expect(
      ask({ways, nodes: [node([50, 0], {crossing: 'no'})]}, profile).distanceM,
    ).toBe(700);
  });

  describe('between two squares, or across one', () => {
    const square = {highway: 'pedestrian', area: 'yes'};
    const half = (near: number, far: number) =>
      way(
        square,
        [near, 0],
        [near, -9],
        [far, -9],
        [far, 0],
        [far, 9],
        [near, 9],
        [near, 0],
      );
    const whole = way(
      square,
      [20, 0],
      [20, -9],
      [80, -9],
      [80, 0],
      [80, 9],
      [20, 9],
      [20, 0],
    );
    const over = (...ways) =>
      ask({ways: [...ways, ...fork({}).ways!.slice(1)]}, profile);

    test('is stopped by a fence along the edge that they share', () => {
      const halves = [half(20, 50), half(50, 80)];
      expect(over(...halves).distanceM).toBe(100);
      expect(
        over(
          ...halves,
          way(
            {barrier: 'fence'},
            [50, -12],
            [50, -9],
            [50, 0],
            [50, 9],
            [50, 12],
          ),
        ).distanceM,
      ).toBe(500);
    });

    test.each([
      way({'area:highway': 'steps'}, ...box(47, -9, 53, 9)),
      way({highway: 'steps', area: 'yes'}, ...box(47, -12, 53, 12)),
      way({highway: 'steps', width: '18'}, [47, 0], [53, 0]),
    ])('never passes $tags in silence', steps => {
      const route = over(whole, steps);
      expect(
        route.distanceM === 500 ? 'round' : route.noticeFacts[0].kind,
      ).toBe(profile === 'wheelchair' ? 'round' : 'stairs');
    });
  });
});

describe('a barrier', () => {
  test.each([
    [{barrier: 'chain'}, 'chain'],
    [{barrier: 'jersey_barrier'}, 'concrete barrier'],
    [{barrier: 'something_new'}, undefined],
    [{barrier: 'yes'}, undefined],
    [{barrier: 'cycle_barrier', spacing: '0.6'}, 'chicane'],
    [{automatic_door: 'continuous'}, 'revolving door'],
  ])(
    'tagged %j stops a wheelchair, and is told to a blind traveller as %s',
    (tags, name) => {
      expect(wheel(only(fork({}, tags))).code).toBe('no_step_free_route');
      expect(told(blind(only(fork({}, tags))))).toEqual([
        {kind: 'barrier', ...(name && {name})},
      ]);
    },
  );

  test.each([
    [{ford: 'yes'}, 'ford'],
    [{ford: 'stepping_stones'}, 'stepping_stones'],
  ])(
    'of water, %j, is the last resort on foot and none on wheels',
    (tags, kind) => {
      expect(wheel(only(fork({}, tags))).code).toBe('no_step_free_route');
      expect(goesRound(blind(fork({}, tags, 2000)))).toBe(true);
      expect(told(blind(only(fork({}, tags))))).toEqual([{kind}]);
    },
  );
});

describe('each sidewalk', () => {
  const markt = tags => ({
    ways: [
      way(
        {highway: 'residential', name: 'Markt', sidewalk: 'both', ...tags},
        [0, 0],
        [100, 0],
      ),
    ],
  });

  test.each(['wheelchair=no', 'incline=12%', 'width=0.5', 'surface=gravel'])(
    'is judged by its own %s',
    tag => {
      const [key, value] = tag.split('=');
      expect(wheel(markt({[`sidewalk:left:${key}`]: value})).start.side).toBe(
        1,
      );
      expect(wheel(markt({[`sidewalk:right:${key}`]: value})).start.side).toBe(
        -1,
      );
      expect(wheel(markt({[`sidewalk:both:${key}`]: value})).code).toBe(
        'no_step_free_route',
      );
    },
  );
});

describe('floors', () => {
  const onFloor = (level: string, ...line: Spot[]) =>
    way({highway: 'footway', level}, ...line);
  const tunnel = [path([0, 0], [50, 0]), onFloor('-1', [50, 0], [100, 0])];
  const climbsOf = route =>
    route.steps.flatMap(({climb}) =>
      climb ? [[climb.by, climb.toFloor]] : [],
    );

  test('that meet with nothing mapped between are taken only where there is no mapped way, and told', () => {
    expect(wheel({ways: tunnel}).notices).toContain(
      'The map does not show how the floor changes',
    );
    const farLift = wheel({
      nodes: [node([50, 3000], {highway: 'elevator', level: '-1;0'})],
      ways: [
        ...tunnel,
        path([0, 0], [50, 3000]),
        onFloor('-1', [50, 3000], [100, 0]),
      ],
    });
    expect(climbsOf(farLift)).toEqual([['lift', -1]]);
  });

  test('are joined by a slope beside the change', () => {
    const ways = [
      way({highway: 'footway', incline: '-5%'}, [0, 0], [50, 0]),
      tunnel[1],
    ];
    expect(wheel({ways}).noticeFacts.map(({kind}) => kind)).not.toContain(
      'floor_change',
    );
  });

  test.each([
    [
      {
        ways: [
          ...tunnel,
          way(
            {indoor: 'room', room: 'stairs', level: '-1;0'},
            ...box(45, -3, 55, 3),
          ),
        ],
      },
    ],
    [{ways: tunnel, nodes: [node([50, 0], {stairs: 'yes'})]}],
  ])('that meet in a stairwell are joined by stairs', map => {
    expect(wheel(map).code).toBe('no_step_free_route');
    expect(blind(map).notices[0]).toBe('1 flight of stairs');
  });

  test('are not joined by the head of a flight that is also a corner of the hall below', () => {
    const ways = [
      path([0, 0], [50, 0]),
      way({highway: 'steps', level: '-1;0', incline: 'down'}, [50, 0], [60, 0]),
      way(
        {highway: 'pedestrian', area: 'yes', level: '-1'},
        [50, 0],
        [50, -9],
        [100, -9],
        [100, 0],
        [60, 0],
        [55, -2],
        [50, 0],
      ),
    ];
    expect(wheel({ways}).cause).toEqual({kind: 'stairs'});
    expect(climbsOf(blind({ways}))).toEqual([['stairs', -1]]);
  });

  test('are not joined by a corridor that is drawn once for both', () => {
    const ways = [
      onFloor('0', [0, 0], [40, 0]),
      way({highway: 'corridor', level: '0', repeat_on: '1'}, [40, 0], [60, 0]),
      onFloor('1', [60, 0], [100, 0]),
    ];
    expect(wheel({ways}).code).toBe('no_mapped_path');
  });

  test('are kept by a recalculation, even where the street is nearer', () => {
    const ways = [
      street('High Street', [0, 0], [100, 0]),
      onFloor('-1', [0, 50], [100, 50]),
      stairs([100, 50], [100, 0]),
    ];
    expect(spotsOf(blind({ways}, {floor: -1}))[0]).toEqual([0, 50]);
  });

  test('that she names, and that have no path, are left by a way that she is told is not mapped', () => {
    const route = wheel({ways: [path([0, 0], [100, 0])]}, {floor: 2});
    expect(route.notices).toContain(
      'The map does not show how the floor changes',
    );
  });
});

test('tracks that end at the path, where the map was cut, are crossed all the same', () => {
  const ways = [
    path([0, 0], [50, 0], [100, 0]),
    way({railway: 'tram'}, [50, 30], [50, 0], null),
  ];
  expect(blind({ways}).steps[1].crossing.rails).toBe('tram');
});

test('a crossing of a cycle path lends no aid to the street beside it', () => {
  const map = {
    nodes: [node([57, 0], {highway: 'crossing', crossing: 'zebra'})],
    ways: [
      path([0, 0], [50, 0], [57, 0], [100, 0]),
      street('Markt', [50, -400], [50, 0], [50, 400]),
      way({highway: 'cycleway'}, [57, -9], [57, 0], [57, 9]),
    ],
  };
  expect(blind(map).steps[1].crossing).toMatchObject({
    names: ['Markt'],
    kind: 'unmapped',
  });
});

test('a platform does not cross the street on a bridge above it', () => {
  const ways = [
    way({highway: 'footway', level: '1', layer: '1'}, [0, 0], [100, 0]),
    way({highway: 'primary', bridge: 'yes', layer: '2'}, [50, -400], [50, 400]),
  ];
  expect(
    blind({ways}, {floor: 1, to: recordsOf([door([100, 0], {floor: 1})])})
      .steps,
  ).toHaveLength(2);
});

test('a door is not reached from the middle of a flight that passes its floor', () => {
  const ways = [
    way({highway: 'footway', level: '0'}, [0, 0], [40, 0]),
    way({highway: 'steps', level: '-1;0'}, [40, 0], [60, 0]),
    way({highway: 'footway', level: '-1'}, [60, 0], [60, 20], [50, 20]),
  ];
  expect(
    spotsOf(blind({ways}, {to: recordsOf([door([50, 5], {floor: -1})])})),
  ).toContainEqual([60, 0]);
});

test('a start in a building site is not led out of it by a straight line, though a door just within one is reached', () => {
  const ways = [
    path([0, 0], [100, 0]),
    way({landuse: 'construction'}, ...box(-50, 3, 150, 90)),
  ];
  expect(wheel({ways}, {from: [10, 80]}).path).toBeUndefined();
  expect(wheel({ways}, {to: [90, 6]}).destination.unmappedM).toBe(6);
});
