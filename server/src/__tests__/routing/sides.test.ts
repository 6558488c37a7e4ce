import {node, path, street, way} from './tinyMap';
import {blind, instructionsOf, middleOf, spotsOf, wheel} from './tinyRouter';

// Markt runs east along y = 0, so its left side is the north.
const line: any = [-50, 0, 20, 40, 100, 150].map(x => [x, 0]);
const markt = street('Markt', ...line);
const kilnRow = street('Kiln Row', [40, 0], [40, 50]);
const signals = node([20, 0], {
  highway: 'crossing',
  crossing: 'traffic_signals',
});
const [north, south, middle]: any = [5, -5, 1].map(y => [0, y]);
const northDoor: any = [100, 8];
const lastStretch =
  'Continue straight for the last 8 metres to Library. This stretch is unmapped';

describe('a start on one side of a street with no sidewalks drawn', () => {
  test('is told its side, and reaches a door on that side with no crossing', () => {
    const route = blind({ways: [markt]}, {from: north, to: northDoor});
    expect(route.steps[0].brief).toBe('Follow the left side of Markt');
    expect(route.steps.map(step => step.kind)).toEqual([
      'depart',
      'unmapped',
      'arrive',
    ]);
  });

  test.each([blind, wheel])('crosses to a door on the other', go => {
    const route = go({ways: [markt]}, {from: south, to: northDoor});
    expect(middleOf(route)).toEqual([
      'Turn left about 90 degrees and cross Markt, with no mapped crossing',
      lastStretch,
    ]);
    expect(route.notices.join()).toMatch(/1 (road )?crossing/);
  });

  test('crosses to a door straight opposite', () => {
    expect(
      middleOf(blind({ways: [markt]}, {from: [100, -5], to: northDoor})),
    ).toEqual([
      'Continue straight and cross Markt, with no mapped crossing',
      lastStretch,
    ]);
  });

  test('does so at a mapped crossing on the way', () => {
    const route = blind(
      {nodes: [signals], ways: [markt]},
      {from: south, to: northDoor},
    );
    expect(middleOf(route)[0]).toBe(
      'Cross to the left side of Markt at signals, then continue straight',
    );
    expect(route.steps.filter(step => step.kind === 'crossing')).toHaveLength(
      1,
    );
  });

  test('but not in a wheelchair, where its kerb is raised', () => {
    const nodes = [node([20, 0], {...signals.tags, kerb: 'raised'})];
    expect(
      middleOf(wheel({nodes, ways: [markt]}, {from: south, to: northDoor}))[0],
    ).toContain('with no mapped crossing');
  });

  test('nor onto what may be the middle strip of a divided road', () => {
    const half = way(
      {highway: 'primary', name: 'Markt', oneway: 'yes'},
      ...line,
    );
    expect(
      middleOf(
        blind({nodes: [signals], ways: [half]}, {from: south, to: northDoor}),
      )[0],
    ).toMatch(/^Turn left .* and cross Markt/);
  });

  test.each([0, 20])(
    'crosses to a path that leaves the other side %d m along',
    x => {
      const ways = [markt, path([x, 0], [x, 60])];
      expect(
        middleOf(blind({ways}, {from: south, to: [x, 60]})).join(),
      ).toContain('and cross Markt, with no mapped crossing');
      expect(
        middleOf(blind({ways}, {from: [x - 20, 5], to: [x, 60]})).join(),
      ).not.toMatch(/cross/i);
    },
  );

  test('is not joined to a sidewalk over the street without a word', () => {
    const ways = [
      markt,
      way(
        {highway: 'footway', footway: 'sidewalk'},
        [20, 0],
        [20, 4],
        [150, 4],
      ),
      path([20, 4], [-50, 4]),
    ];
    const route = blind({ways}, {from: [10, -3], to: [150, 4]});
    expect(spotsOf(route)[0]).toEqual([10, 0]);
    expect(middleOf(route).join()).toMatch(/cross.* Markt/i);
  });

  test('crosses the side streets of its own side, and passes the others', () => {
    const map = {ways: [markt, kilnRow]};
    expect(middleOf(blind(map, {from: north, to: northDoor}))[0]).toBe(
      'Continue straight and cross Kiln Row at the junction',
    );
    expect(middleOf(blind(map, {from: south, to: [100, -8]}))[0]).toBe(
      'Continue straight past Kiln Row on the left',
    );
  });

  test('crosses the street ahead before a turn, to follow its far side', () => {
    const trip: any = {from: [45, 40], to: [100, -8]};
    expect(middleOf(blind({ways: [markt, kilnRow]}, trip))[0]).toBe(
      'Cross Markt at the junction, then turn left about 90 degrees',
    );
  });

  test.each([
    ['right', line],
    ['left', line.toReversed()],
  ])('crosses at once to the only sidewalk, tagged %s', (sidewalk, points) => {
    const ways = [
      way({highway: 'residential', name: 'Markt', sidewalk}, ...points),
    ];
    expect(blind({ways}, {from: north, to: [100, -8]}).steps[1]).toMatchObject({
      instruction:
        'Cross to the right side of Markt, with no mapped crossing, then continue straight',
      pathIndex: 0,
    });
  });

  test('crosses where the sidewalk changes sides', () => {
    const part = (sidewalk, ...points) =>
      way({highway: 'residential', name: 'Markt', sidewalk}, ...points);
    const ways = [
      part('left', [-50, 0], [40, 0]),
      part('right', [40, 0], [150, 0]),
    ];
    expect(blind({ways}, {from: north, to: [100, -8]}).steps[1]).toMatchObject({
      kind: 'crossing',
      pathIndex: 1,
    });
  });
});

describe('where the side is not known', () => {
  const doubt =
    '1 possible crossing, where your side of the street is not known';

  test('a crossing to the door is told as depending on it', () => {
    const route = blind({ways: [markt]}, {from: middle, to: northDoor});
    expect(instructionsOf(route).slice(0, -1)).toEqual([
      'Head east on Markt',
      'Turn left about 90 degrees. If you are on the right side of Markt, you cross it, with no mapped crossing',
      lastStretch,
    ]);
    expect(route.steps[1].brief).toBe(
      'Turn left. Crossing ahead, if you are on the right side',
    );
    expect(route.notices.filter(notice => notice.includes('crossing'))).toEqual(
      [doubt],
    );
  });

  test('it is settled at a mapped crossing, and known from there on', () => {
    const map = {nodes: [signals], ways: [markt, kilnRow]};
    expect(middleOf(blind(map, {from: middle, to: [40, 50]}))).toEqual([
      'If you are on the right side of Markt, cross to its left side at signals. Either way, continue straight',
      'Turn left about 90 degrees onto Kiln Row',
    ]);
  });

  test('a street that begins at the end of a path tells no side', () => {
    const ways = [path([40, 90], [40, 50]), kilnRow, markt];
    expect(middleOf(blind({ways}, {from: [40, 90], to: [0, 8]}))).toContain(
      'Turn right about 90 degrees onto Markt. If you are on the left side of Kiln Row, you cross it at the junction',
    );
  });

  test('a start in the street is warned, where the route leaves it at once', () => {
    const route = blind(
      {ways: [markt, path([0, 0], [0, 60])]},
      {from: middle, to: [0, 60]},
    );
    expect(middleOf(route)).toEqual([
      'Your side of Markt is not known. You may have to cross it first',
    ]);
    expect(route.notices).toContain(doubt);
  });

  test('and is warned too where the route soon crosses its other carriageway', () => {
    const ways = [
      markt,
      street('Markt', [-50, 9], [0, 9], [150, 9]),
      path([0, 0], [0, 3], [0, 9], [0, 60]),
    ];
    expect(middleOf(blind({ways}, {from: middle, to: [0, 60]}))).toEqual([
      'Your side of Markt is not known. You may have to cross it first',
      'Continue straight and cross Markt, with no mapped crossing',
    ]);
  });

  test.each(['Markt', 'Mill Bridge'])(
    'a start on the bridge %s, just past the end of Markt, is told no side',
    name => {
      const ways = [
        street('Markt', [-50, 0], [0, 0]),
        way({highway: 'residential', bridge: 'yes', name}, [0, 0], [50, 0]),
        street('Kiln Row', [50, 0], [150, 0]),
      ];
      const route = blind({ways}, {from: [4, -2]});
      expect(instructionsOf(route)[0]).toBe(`Head east on ${name}`);
    },
  );

  test('a door drawn in the street is said to be on no known side', () => {
    expect(instructionsOf(blind({ways: [markt]}, {from: north})).at(-1)).toBe(
      'Arrive at Library, Main entrance. The map does not show which side of the street it is on',
    );
  });
});

test('a link to a door tells of the closed carriageway that it crosses', () => {
  const ways = [
    way(
      {highway: 'primary', name: 'Ring', foot: 'use_sidepath'},
      [0, 6],
      [150, 6],
    ),
    path([0, 0], [150, 0]),
  ];
  expect(middleOf(blind({ways}, {to: northDoor}))).toEqual([
    'Turn left about 90 degrees and cross Ring, with no mapped crossing',
    lastStretch,
  ]);
});
