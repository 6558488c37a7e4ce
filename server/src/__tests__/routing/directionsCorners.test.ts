import {door, node, path, recordsOf, street, way} from './tinyMap';
import {blind, instructionsOf, middleOf, wheel} from './tinyRouter';

const anglesOf = ({steps}) => steps.slice(1, -1).map(step => step.turnAngleDeg);

describe('corners that lie close together', () => {
  test('are two turns round a wide U', () => {
    const ways = [path([0, 0], [50, 0], [50, -6], [0, -6])];
    expect(anglesOf(blind({ways}, {to: [0, -6]}))).toEqual([90, 90]);
  });

  test.each([1, -1])(
    'lead along a wall to its door, and about on that hand',
    north => {
      const at = (x, y): any => [x, y * north || 0];
      const wall = [at(0, -20), at(0, -3), at(0, 0), at(0, 60)];
      const map = {
        nodes: [node(at(0, -3), {entrance: 'yes'})],
        ways: [
          way({building: 'yes'}, ...wall, at(30, 60), at(30, -20), wall[0]),
          way({highway: 'corridor', level: '0'}, at(20, 0), at(0, 0)),
          way(
            {indoor: 'area', level: '0'},
            ...wall,
            at(2, 60),
            at(2, -20),
            wall[0],
          ),
          way(
            {highway: 'pedestrian', area: 'yes'},
            ...wall,
            at(0, 80),
            at(-9, 80),
            at(-9, -20),
            wall[0],
          ),
          path(at(0, 80), at(0, 160)),
        ],
      };
      expect(anglesOf(blind(map, {from: at(20, 0), to: at(0, 160)}))).toEqual([
        -90 * north,
        180 * north,
      ]);
    },
  );

  test('are two turns in a wide zigzag that changes the heading', () => {
    const ways = [path([0, 0], [50, 0], [50, 6], [100, 35])];
    expect(anglesOf(blind({ways}, {to: [100, 35]}))).toEqual([-90, 60]);
  });

  test('are a sidestep and then a turn, where the turn alone would lead the other way', () => {
    const ways = [path([0, 0], [50, 0], [50, -5], [54, -5], [54, 50])];
    expect(blind({ways}, {to: [54, 50]}).steps.slice(1, -1)).toMatchObject([
      {shiftM: 5},
      {turnAngleDeg: -90},
    ]);
  });

  test('are two turns where together they go further round than a U', () => {
    const ways = [path([0, 50], [0, 0], [-1.5, 2.6], [40, -40])];
    expect(
      anglesOf(blind({ways}, {from: [0, 50], to: [40, -40]})),
    ).toHaveLength(2);
  });

  test('are not told ahead of the flight that they lie on', () => {
    const ways = [
      path([-68.3, 50.5], [-31.9, 23.7], [-4.4, 5.2], [0, 0]),
      way({highway: 'steps'}, [0, 0], [-0.8, -2.2], [4.9, -4.1]),
      path([4.9, -4.1], [7.3, -4.8], [5.7, -9], [-11.9, -2.7]),
    ];
    const {steps} = blind({ways}, {from: [-68.3, 50.5], to: [-0.6, -11.4]});
    const flight = steps.findIndex(({kind}) => kind === 'stairs');
    expect(steps[flight + 1].pathIndex).toBeGreaterThan(3);
  });

  test('are a sidestep onto a service road, which has no side to keep to', () => {
    const ways = [
      path([0, 0], [50, 0], [50, 6]),
      way({highway: 'service'}, [50, 6], [100, 6]),
    ];
    expect(wheel({ways}, {to: [100, 6]}).steps[1].shiftM).toBe(-6);
  });

  test('leave the turn into stairs with the stairs', () => {
    const ways = [
      path([0, 0], [50, 0], [50, -6]),
      way({highway: 'steps'}, [50, -6], [40, -6]),
      path([40, -6], [0, -6]),
    ];
    expect(blind({ways}, {to: [0, -6]}).steps.slice(1, -1)).toMatchObject([
      {kind: 'turn', turnAngleDeg: 90, pathIndex: 1},
      {kind: 'stairs', turnAngleDeg: 90, pathIndex: 2},
    ]);
  });
});

describe('the way to a lift', () => {
  const toLift = (...line) =>
    middleOf(
      wheel(
        {
          nodes: [node(line.at(-1), {highway: 'elevator', level: '0;1'})],
          ways: [
            path([0, 0], ...line),
            way({highway: 'footway', level: '1'}, line.at(-1), [100, 0]),
          ],
        },
        {to: recordsOf([door([100, 0], {floor: 1})])},
      ),
    );

  test('has the turn to a door in the wall beside the path', () => {
    expect(toLift([50, 0], [50, 1])).toEqual([
      'Turn left and take the lift up to floor 1, then head east towards Library',
    ]);
  });

  test('has a sidestep that would elsewhere be too small to tell', () => {
    expect(toLift([50, 0], [50, 3], [53, 3])[0]).toMatch(
      /^Move about 3 metres to the left/,
    );
  });
});

test('setting off is named by the way that she is told to head along', () => {
  const ways = [
    way({highway: 'footway', name: 'Kiln Row'}, [0, 2], [0, 0]),
    way({highway: 'footway', footway: 'crossing'}, [0, 0], [100, 0]),
  ];
  expect(instructionsOf(blind({ways}, {from: [0, 2]}))[0]).toBe(
    'Head east on the path towards Library',
  );
});

test('the side that she is told is not that of a first few metres', () => {
  const ways = [
    way({highway: 'footway', name: 'Markt'}, [0, 0], [4, 0]),
    way(
      {highway: 'residential', name: 'Markt', sidewalk: 'left'},
      [4, 0],
      [100, 0],
    ),
  ];
  expect(blind({ways}, {to: [100, 5]}).steps[0].side).toBe(-1);
});

test.each([
  ['residential', 'side_street'],
  ['primary', undefined],
])('a %s road that ends on hers is crossed as %s', (highway, shape) => {
  const ways = [
    street('Markt', [0, 0], [50, 0], [100, 0]),
    path([0, 5], [50, 5], [100, 5]),
    way({highway, name: 'Quay'}, [50, 0], [50, 5], [50, 100]),
  ];
  const {steps} = blind(
    {
      ways,
      nodes: [
        node([50, 5], {highway: 'crossing', crossing: 'traffic_signals'}),
      ],
    },
    {from: [0, 5], to: [100, 5]},
  );
  const step = steps.find(({crossing}) => crossing?.names[0] === 'Quay');
  expect(step.junction?.shape).toBe(shape);
});

test('a street that the route begins by crossing is not also one that she may have to cross', () => {
  const ways = [
    street('Markt', [1, -50], [1, 0], [1, 50]),
    path([-20, 0], [0, 0], [1, 0], [100, 0]),
  ];
  const kindsFrom = from => blind({ways}, {from}).steps.map(step => step.kind);
  expect(kindsFrom([0, 0])).toEqual(['depart', 'crossing', 'arrive']);
  expect(kindsFrom([2, 0])).toEqual(['depart', 'start_caution', 'arrive']);
});

test('tracks on the way to the door are crossed after the turn towards it', () => {
  const ways = [
    path([0, 0], [96, 0], [100, 0]),
    way({railway: 'tram'}, [0, 8], [150, 8]),
  ];
  const route = blind({ways}, {to: [100, 16]});
  expect(route.steps[1]).toMatchObject({
    pathIndex: route.path.length - 2,
    turnAngleDeg: -90,
    crossing: {rails: 'tram', endIndex: route.path.length - 1},
  });
});

test('a route to a lift does not ride it', () => {
  const {lat, lng} = door([50, 0]);
  const lift = {
    id: 'lift',
    placeId: 'Library',
    type: 'lift',
    lat,
    lng,
    floor: null,
    access: 'yes',
  };
  const {steps} = wheel(
    {
      nodes: [node([50, 0], {highway: 'elevator', level: '0;1'})],
      ways: [
        path([0, 0], [48, 0]),
        way(
          {highway: 'elevator', level: '0;1'},
          [48, 0],
          [48, 2],
          [52, 2],
          [52, 0],
          [52, -2],
          [48, -2],
          [48, 0],
        ),
        way({highway: 'footway', level: '1'}, [52, 0], [100, 0]),
      ],
    },
    {
      to: recordsOf([door([100, 0], {floor: 1})], [lift]),
      request: {entranceId: undefined, facilityId: 'lift'},
    },
  );
  expect(steps.map(step => step.kind)).toEqual(['depart', 'arrive']);
});
