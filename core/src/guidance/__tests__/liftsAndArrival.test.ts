import {guidanceView, moved} from '../..';
import {CORNER, routeThrough, spot, turn, Walker} from './routes';

describe('a lift', () => {
  const lift = {
    kind: 'lift',
    instruction: 'Take the lift to floor 1',
    brief: 'Take the lift to floor 1',
    floor: 1,
  } as const;
  const route = routeThrough([
    [0, 0],
    [0, 60, lift],
    [25, 60, turn('left', 'the bridge')],
    [25, 140],
  ]);

  test('holds the next turn until a beacon shows the floor, then says the way on', () => {
    const trip = new Walker(route, {heading: 0}).walkTo(50);
    expect(trip.during(() => trip.walkTo(60).stay(30))).toEqual([
      'Take the lift to floor 1. When you leave it, head east.',
    ]);
    expect(trip.during(() => trip.stay(8, {...trip.here, floor: 1}))).toEqual([
      "Head towards 3 o'clock.",
      'In 25 metres, turn left about 90 degrees onto the bridge.',
    ]);
    expect(guidanceView(trip.state).floor).toBe(1);
  });

  test('with no beacon, is over once the traveller has moved on', () => {
    const trip = new Walker(route).walkTo(60).stay(20);
    expect(trip.during(() => trip.walkTo(75))).toEqual([
      'Head east.',
      'In 13 metres, turn left about 90 degrees onto the bridge.',
    ]);
  });
});

describe('arrival', () => {
  test.each([
    [-4, 'on your left'],
    [4, 'on your right'],
  ])('a door %i m east of the pavement is %s', (eastM, side) => {
    const route = routeThrough([
      [0, 0],
      [0, 60],
      [eastM, 60],
    ]);
    expect(new Walker(route).walkTo(60).stay(20).texts.at(-1)).toBe(
      `You have arrived at Theatre. Side entrance is 4 metres away, ${side}.`,
    );
  });

  test('needs nearness to the door as well as the end of the route', () => {
    const trip = new Walker(CORNER).walkTo(150);
    for (let eastM = 50; eastM <= 100; eastM++) {
      trip.second(spot(eastM, 100 + (eastM - 50) * 0.4));
    }
    expect(trip.stay(60, spot(100, 120)).state.phase.state).toBe('active');
  });

  test('comes in time for someone whom drift holds 9 m short of the door', () => {
    expect(new Walker(CORNER).walkTo(191).stay(12).texts.at(-1)).toMatch(
      /^You have arrived.*is 9 metres away/,
    );
  });

  test('is not said to someone who waits at a crossing just before the door', () => {
    const crossing = {
      kind: 'crossing',
      instruction: 'Cross Markt',
      brief: 'Crossing ahead',
    } as const;
    const route = routeThrough([
      [0, 0],
      [0, 60, crossing],
      [0, 69],
    ]);
    expect(new Walker(route).walkTo(60).stay(90).state.phase.state).toBe(
      'active',
    );
  });

  test('waits for a last turn that the match leapt past', () => {
    const route = routeThrough([
      [0, 0],
      [0, 60, turn('right', 'Book Lane')],
      [16, 60, turn('right', 'the yard')],
      [16, 55],
    ]);
    const trip = new Walker(route).walkTo(55).stay(30, spot(16, 55));
    expect(trip.texts.slice(-2)).toEqual([
      expect.stringMatching(/onto the yard/),
      expect.stringMatching(/^You have arrived/),
    ]);
  });

  test('is not said on another floor than the door', () => {
    const route = routeThrough(
      [
        [0, 0],
        [0, 40],
      ],
      {door: {floor: 0}},
    );
    const trip = new Walker(route).walkTo(30);
    expect(trip.stay(30, {...spot(0, 40), floor: -1}).state.phase.state).toBe(
      'active',
    );
  });

  test('says so when the door is only approximate', () => {
    const route = routeThrough(
      [
        [0, 0],
        [0, 40],
      ],
      {door: {approximate: true}},
    );
    expect(new Walker(route).walkTo().stay(9).texts.at(-1)).toMatch(
      /^You have arrived.*door is not mapped/,
    );
  });

  test('is the last word, unless the traveller asks for it again', () => {
    const trip = new Walker(CORNER).walkTo().stay(9);
    const arrival = trip.texts.at(-1);
    expect(
      trip.during(() => trip.stay(9, moved(trip.here, 0, 90)).stay(20, null)),
    ).toEqual([]);
    expect(trip.during(() => trip.send({type: 'repeat'}))).toEqual([arrival]);
  });
});
