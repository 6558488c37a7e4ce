import {path, street, way} from './tinyMap';
import {blind, instructionsOf, middleOf, wheel} from './tinyRouter';

const sidewalk = (...line) =>
  way({highway: 'footway', footway: 'sidewalk'}, ...line);

const lane = (name, ...line) => way({highway: 'footway', name}, ...line);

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
          lane('Markt', [0, 0], [0, 100]),
          lane('Mill Lane', [0, 100], to),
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

test('a street that bends where a path joins it is no side street', () => {
  const ways = [
    street('Markt', [0, 0], [50, 0], [52, 0], [100, 5]),
    path([50, 0], [50, 30]),
  ];
  const {steps} = blind({ways}, {from: [0, -4], to: [100, 0]});
  expect(steps.filter(step => step.junction)).toEqual([]);
});

describe('names', () => {
  test('an unnamed sidewalk takes the name of each street that it runs beside', () => {
    const ways = [
      street('Markt', [0, -6], [106, -6]),
      street('Mill Lane', [106, -6], [106, 100]),
      sidewalk([0, 0], [100, 0], [100, 100]),
      path([0, 0], [0, -6]),
    ];
    expect(instructionsOf(wheel({ways}, {to: [100, 100]})).slice(0, 2)).toEqual(
      [
        'Head east on Markt. Keep the traffic on your right',
        'Turn left about 90 degrees onto Mill Lane',
      ],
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
