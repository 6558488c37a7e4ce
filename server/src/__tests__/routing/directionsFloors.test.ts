import {door, node, path, recordsOf, stairs, way} from './tinyMap';
import {blind, middleOf, wheel} from './tinyRouter';

const onFloor = (level, ...line) => way({highway: 'footway', level}, ...line);
const doorOn = floor => ({to: recordsOf([door([100, 0], {floor})])});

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
    const flight = stairs([40, 0], [50, 0]);
    expect(
      blind(
        {
          ways: [
            onFloor('0', [0, 0], [40, 0]),
            flight,
            onFloor('-1', [50, 0], [100, 0]),
          ],
        },
        doorOn(-1),
      ).steps[1],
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

  test('are counted once for each mapped flight, where equal ones meet', () => {
    const flight = (...line) =>
      way({highway: 'steps', step_count: '12'}, ...line);
    const countOf = (...flights) => {
      const ways = [...between(path([45, 0], [45, 60])).ways, ...flights];
      return blind({ways}).steps[1].climb.stepCount;
    };
    expect(countOf(flight([40, 0], [45, 0], [50, 0]))).toBe(12);
    expect(countOf(flight([40, 0], [45, 0]), flight([45, 0], [50, 0]))).toBe(
      24,
    );
  });

  test('are the first notice, also where there are none', () => {
    expect(blind(between(stairs([40, 0], [50, 0]))).notices[0]).toBe(
      '1 flight of stairs',
    );
    expect(blind(between(path([40, 0], [50, 0]))).notices[0]).toBe(
      'No stairs on the map',
    );
  });
});

test('the floors outrank an incline that is drawn the wrong way round', () => {
  const ways = [
    path([0, 0], [40, 0]),
    way({highway: 'steps', incline: 'up'}, [40, 0], [50, 0]),
    onFloor('-1', [50, 0], [100, 0]),
  ];
  expect(blind({ways}, doorOn(-1)).steps[1].climb).toMatchObject({
    by: 'stairs',
    rise: -1,
    toFloor: -1,
  });
});

describe('a lift', () => {
  const map = tags => ({
    nodes: [node([50, 0], {highway: 'elevator', level: '-1;0', ...tags})],
    ways: [path([0, 0], [50, 0]), onFloor('-1', [50, 0], [100, 0])],
  });

  test('names its floor, and stands in the path at each end', () => {
    const route = wheel(map({}), doorOn(-1));
    expect(middleOf(route)).toEqual([
      'Take the lift down to floor minus 1, then head east towards Library',
    ]);
    expect(route.pathFloors).toEqual([0, 0, -1, -1]);
    expect(route.steps.at(-1)).toMatchObject({
      floor: -1,
      instruction: 'Arrive at Library, Main entrance, on floor minus 1',
    });
  });

  test('leads up to the street, which has no floor on the map', () => {
    expect(
      middleOf(wheel(map({}), {from: [100, 0], floor: -1, to: [0, 0]})),
    ).toEqual([
      'Take the lift up to street level, then head west towards Library',
    ]);
  });

  test('tells of its key', () => {
    const route = wheel(map({centralkey: 'eurokey'}), doorOn(-1));
    expect(middleOf(route)).toEqual([
      'Take the lift down to floor minus 1, then head east towards Library. A key is needed',
    ]);
    expect(route.notices).toContain('A key is needed on the way');
  });
});

describe('a path that leads to another floor', () => {
  const down = tags => ({
    ways: [
      path([0, 0], [40, 0]),
      way({highway: 'footway', ...tags}, [40, 0], [60, 0]),
      onFloor('-1', [60, 0], [100, 0]),
    ],
  });
  const unexplained = 'The map does not show how the floor changes';

  test('is a ramp where it slopes', () => {
    const route = wheel(down({incline: '-4%', level: '-1;0'}), doorOn(-1));
    expect(middleOf(route)).toEqual([
      'Continue straight and take the ramp down to floor minus 1',
    ]);
    expect(route.notices).not.toContain(unexplained);
  });

  test.each([blind, wheel])('is told where nothing explains it', go => {
    const route = go(down({level: '-1'}), doorOn(-1));
    expect(middleOf(route)).toEqual([
      `Continue straight and go down to floor minus 1. ${unexplained}`,
    ]);
    expect(route.notices).toContain(unexplained);
  });
});

test.each([
  [{from: [0, 8]}, true],
  [{from: [0, 8], floor: 1}, false],
  [{from: [0, 0]}, false],
])(
  'a start at %j beside a way on floor 1 is warned of: %s',
  (start: any, isTold) => {
    const route = blind(
      {ways: [onFloor('1', [0, 0], [100, 0])]},
      {...start, ...doorOn(1)},
    );
    expect(route.noticeFacts.some(({kind}) => kind === 'start_floor')).toBe(
      isTold,
    );
  },
);
