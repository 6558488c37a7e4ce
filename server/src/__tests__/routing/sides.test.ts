import {afterCrossingWords, arrivalHelp} from '@navmap/core';

import {door, node, path, recordsOf, street, way} from './tinyMap';
import {blind, instructionsOf, middleOf, wheel} from './tinyRouter';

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
const crossingsOf = route => route.steps.filter(step => step.crossing);

describe('a start on one side of a street with no sidewalks drawn', () => {
  test('is told where the traffic is, and reaches a door on that side with no crossing', () => {
    const route = blind({ways: [markt]}, {from: north, to: northDoor});
    expect(route.steps[0]).toMatchObject({
      instruction: 'Head east on Markt. Keep the traffic on your right',
      brief: 'Follow Markt. Keep the traffic on your right',
      side: -1,
    });
    expect(route.steps.map(step => step.kind)).toEqual([
      'depart',
      'unmapped',
      'arrive',
    ]);
  });

  test.each([blind, wheel])('crosses once to a door on the other', go => {
    const route = go({ways: [markt]}, {from: south, to: northDoor});
    expect(route.start.side).toBe(1);
    expect(crossingsOf(route)).toMatchObject([
      {crossing: {names: ['Markt'], kind: 'unmapped'}},
    ]);
    expect(route.notices.join()).toMatch(/1 (road )?crossing/);
  });

  test.each([
    [107, 0.5],
    [100.5, 7],
  ])(
    'crosses to a door at %d, %d, in line with one arm of a bend',
    (...to: any) => {
      const ways = [street('Markt', [-50, 0], [100, 0], [100, -50])];
      const route = blind({ways}, {from: south, to});
      expect(crossingsOf(route)).toHaveLength(1);
      expect(route.destination.sideUnknown).toBeUndefined();
    },
  );

  test('crosses to a door straight opposite', () => {
    expect(
      middleOf(blind({ways: [markt]}, {from: [100, -5], to: northDoor})),
    ).toEqual([
      'Continue straight and cross Markt, with no mapped crossing',
      lastStretch,
    ]);
  });

  test('does so at a mapped crossing on the way, and is told how to go on', () => {
    const [step, ...others] = crossingsOf(
      blind({nodes: [signals], ways: [markt]}, {from: south, to: northDoor}),
    );
    expect(others).toEqual([]);
    expect(step).toMatchObject({
      instruction:
        'Cross to the left side of Markt at signals, then turn right along it. Keep the traffic on your right',
      brief: 'Crossing on your left: Markt, signals. Once across, turn right',
      turnAngleDeg: 0,
      side: -1,
    });
    expect(afterCrossingWords(step)).toBe(
      'Now on Markt, with the traffic on your right',
    );
  });

  test('but not in a wheelchair, where its kerb is raised', () => {
    const nodes = [node([20, 0], {...signals.tags, kerb: 'raised'})];
    expect(
      crossingsOf(wheel({nodes, ways: [markt]}, {from: south, to: northDoor})),
    ).toMatchObject([{crossing: {kind: 'unmapped'}}]);
  });

  test('crosses to a path that leaves the other side', () => {
    const ways = [markt, path([20, 0], [20, 60])];
    const from = start => blind({ways}, {from: start, to: [20, 60]});
    expect(crossingsOf(from(south))).toHaveLength(1);
    expect(crossingsOf(from(north))).toHaveLength(0);
  });

  test('crosses the side streets of its own side, and passes the others', () => {
    const map = {ways: [markt, kilnRow]};
    expect(middleOf(blind(map, {from: north, to: northDoor}))[0]).toBe(
      'Continue straight and cross Kiln Row, a side street, with no mapped crossing',
    );
    expect(middleOf(blind(map, {from: south, to: [100, -8]}))[0]).toBe(
      'Continue straight past Kiln Row on the left',
    );
  });

  test('crosses a side street that leaves at a slant straight ahead', () => {
    const ways = [markt, street('Kiln Row', [40, 0], [90, 30])];
    expect(middleOf(blind({ways}, {from: north, to: [150, 8]}))[0]).toMatch(
      /^Continue straight and cross Kiln Row/,
    );
  });

  test('crosses a street that joins from behind before it bears away from it', () => {
    const ways = [
      street('Markt', [-50, 0], [40, 0], [140, -50]),
      street('Kiln Row', [40, 0], [-10, 25]),
    ];
    expect(
      middleOf(blind({ways}, {from: [-20, 4], to: [123, -34]}))[0],
    ).toMatch(/^Cross Kiln Row.*, then bear right about 30 degrees/);
  });

  test('crosses the bent end of a street to its other side, and not along it', () => {
    const ways = [
      street('Markt', [120, -170], [1.4, -5.3], [0.8, -2.2], [0, 0]),
      way({highway: 'steps'}, [0, 0], [-7, 10]),
      path([0.8, -2.2], [-0.4, -3], [-30, -35]),
    ];
    expect(
      crossingsOf(wheel({ways}, {from: [25, -28], to: [-30, -35]})),
    ).toMatchObject([{crossing: {toSide: -1}}]);
  });

  test('crosses the street ahead before a turn, to follow its far side', () => {
    const ways = [
      way({highway: 'secondary', name: 'Markt', sidewalk: 'right'}, ...line),
      kilnRow,
    ];
    expect(
      crossingsOf(blind({ways}, {from: [45, 40], to: [100, -8]})),
    ).toMatchObject([
      {
        instruction: expect.stringMatching(
          /^At the T junction, cross Markt, with no mapped crossing, then turn left about 90 degrees along it/,
        ),
        crossing: {beforeTurn: true},
        junction: {shape: 't'},
      },
    ]);
  });

  test('crosses at once to the only sidewalk', () => {
    const ways = [
      way({highway: 'secondary', name: 'Markt', sidewalk: 'right'}, ...line),
    ];
    const {steps} = blind({ways}, {from: north, to: [100, -8]});
    expect(steps[0].side).toBe(-1);
    expect(steps[1]).toMatchObject({crossing: {toSide: 1}, pathIndex: 0});
  });
});

test('a crossroads is told with its lights, and its two crossings one by one', () => {
  const map = {
    nodes: [node([40, 0], {highway: 'traffic_signals'})],
    ways: [markt, street('Kiln Row', [40, -50], [40, 0], [40, 50])],
  };
  expect(middleOf(blind(map, {from: north, to: northDoor}))[0]).toBe(
    'Continue straight at the crossroads with traffic lights and cross Kiln Row, with no mapped crossing',
  );
  const both = crossingsOf(blind(map, {from: south, to: [48, 40]}));
  expect(both.map(step => step.crossing.names[0]).sort()).toEqual([
    'Kiln Row',
    'Markt',
  ]);
  expect(both[0].turnAngleDeg + both[1].turnAngleDeg).toBe(-90);
});

test('a drawn sidewalk has its side too', () => {
  const ways = [
    markt,
    way({highway: 'footway', footway: 'sidewalk'}, [0, 6], [100, 6]),
  ];
  const trip = (from, to) => blind({ways}, {from, to}).steps[0].brief;
  expect(trip([0, 6], [100, 6])).toMatch(/traffic on your right$/);
  expect(trip([100, 6], [0, 6])).toMatch(/traffic on your left$/);
});

describe("a start in a street's middle", () => {
  test('is given a side, and no later step hedges', () => {
    const route = blind(
      {ways: [markt, kilnRow]},
      {from: middle, to: northDoor},
    );
    expect(route.steps[0].brief).toMatch(/Keep the traffic on your/);
    expect(instructionsOf(route).join()).not.toMatch(/\b(if|may)\b/i);
  });

  test('is warned where the route leaves the street at once', () => {
    const ways = [markt, path([0, 0], [0, 60])];
    expect(middleOf(blind({ways}, {from: middle, to: [0, 60]}))).toEqual([
      'You may have to cross Markt to reach the path towards Library',
    ]);
  });
});

describe('the door', () => {
  test('drawn in the street is said to be on no known side', () => {
    expect(instructionsOf(blind({ways: [markt]}, {from: north})).at(-1)).toBe(
      'Arrive at Library, Main entrance. The map does not show which side of the street it is on',
    );
  });

  test('is told by its side, its number, its kind and its neighbours', () => {
    const other = (placeId, x, y) => door([x, y], {id: placeId, placeId});
    const to = recordsOf([
      door(northDoor, {
        houseNumber: '12',
        doorKind: 'sliding',
        opens: 'automatic',
        stepCount: 2,
      }),
      other('Bakery', 92, 8),
      other('Florist', 85, 8),
      other('Bank', 110, 9),
      other('Opposite', 103, -8),
    ]);
    expect(arrivalHelp(blind({ways: [markt]}, {from: north, to}))).toEqual([
      'It is number 12, on the left side of Markt',
      'An automatic sliding door, with 2 steps',
      'As you face it, Bakery is to its left and Bank is to its right',
    ]);
  });

  test('that is a guess has no exact distance', () => {
    const to = recordsOf([door(northDoor, {approximate: true})]);
    expect(middleOf(blind({ways: [markt]}, {from: north, to}))).toEqual([
      'Turn left about 90 degrees towards Library. Its door is unmapped, and guessed to be within 10 metres',
    ]);
  });

  test('of a place on another floor says so', () => {
    const to = recordsOf([door(northDoor)], [], [{id: 'Library', floor: -1}]);
    const route = wheel({ways: [markt]}, {from: north, to});
    const words = 'Library is on floor minus 1';
    expect(route.notices).toContain(words);
    expect(instructionsOf(route).at(-1)).toContain(words);
  });

  test('beyond a closed carriageway tells of crossing it', () => {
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
});
