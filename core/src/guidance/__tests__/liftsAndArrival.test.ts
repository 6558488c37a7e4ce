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
      'In 13 metres, turn left about 90 degrees onto the bridge.',
    ]);
  });

  test('is not skipped where the way on runs back under the way to it', () => {
    const under = routeThrough([
      [0, 0],
      [0, 60, lift],
      [3, 60],
      [3, 44],
    ]);
    const trip = new Walker(under).walkTo(55).stay(40, spot(9, 53));
    expect(trip.state.lift?.ride).toBe('on');
    expect(trip.texts.join()).not.toMatch(/arrived/);
  });

  test('turns that come before the ride is known to be over are told in the lift', () => {
    const tight = routeThrough([
      [0, 0],
      [0, 60, lift],
      [7, 60, turn('left', 'the hall')],
      [7, 67, turn('right', 'the bridge')],
      [70, 67],
    ]);
    const trip = new Walker(tight).walkTo(55);
    expect(trip.during(() => trip.walkTo(60).stay(20))).toEqual([
      'Take the lift to floor 1. When you leave it, head east. Then after 7 metres, turn left.',
      'Then after 7 metres, turn right about 90 degrees onto the bridge.',
    ]);
  });

  test('a door 11 m on is arrived at without waiting the ride out', () => {
    const near = routeThrough([
      [0, 0],
      [0, 60, lift],
      [11, 60],
    ]);
    const trip = new Walker(near).walkTo(60).stay(20);
    expect(trip.texts.join()).not.toMatch(/arrived/);
    expect(trip.walkTo().stay(1).texts.at(-1)).toMatch(/^You have arrived/);
  });
});

describe('arrival', () => {
  const arriving = (extras: object, accuracyM = 5) => {
    const route = routeThrough(
      [
        [0, 0],
        [0, 60],
      ],
      extras,
    );
    const trip = new Walker(route).walkTo(57);
    return trip.during(() => trip.stay(40, {...spot(0, 60), accuracyM}));
  };

  test.each([
    [5, 'within about 5 metres, to the left of the path'],
    [12, 'within about 15 metres, to the left of the path'],
  ])('with a fix good to %i m, the door is %s', (accuracyM, words) => {
    expect(arriving({destination: {hand: -1}}, accuracyM)).toEqual([
      `You have arrived at Theatre, Side entrance. It is ${words}.`,
    ]);
  });

  test('a guess is said first and gets no distance, then comes what helps, in short utterances', () => {
    const heard = arriving({
      door: {approximate: true, houseNumber: '12'},
      destination: {
        street: 'Markt',
        side: 1,
        leftNeighbour: 'Corner Bakery',
        rightNeighbour: 'Town Pharmacy',
      },
    });
    expect(heard.length).toBeGreaterThan(1);
    expect(heard.join(' ')).toMatch(
      /^The door is not mapped.*You have arrived near Theatre.*number 12.*right side of Markt.*Corner Bakery.*Town Pharmacy/,
    );
    expect(heard.join()).not.toMatch(/metre/);
  });

  test('a street has no door to be missing', () => {
    expect(
      arriving({door: {approximate: true}, destination: {noDoor: true}}),
    ).toEqual(['You have arrived near Theatre.']);
  });

  test('repeats the warning for a door that was gone to anyway', () => {
    expect(arriving({destination: {doorAccess: 'no'}}).join()).toContain(
      'not wheelchair accessible',
    );
  });

  test('says what is left to a facility, and its floor', () => {
    const destination = {
      facility: {id: 'wc', type: 'toilet'},
      remainder: {inside: true, floor: -1, metres: 40},
    };
    expect(arriving({destination}).join()).toContain(
      'The toilet is inside, on floor minus 1, about 40 metres on',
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
      /^You have arrived.*is about 10 metres away, straight ahead/,
    );
  });

  test('is not said to someone who waits at a crossing just before the door, nor halfway over it', () => {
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
    const trip = new Walker(route).walkTo(60).stay(90);
    expect(trip.walkTo(66).stay(1).state.phase.state).toBe('active');
  });

  test.each([
    [69, true],
    [100, false],
  ])(
    '%i m on, says that a crossing at 60 m comes first: %s',
    (doorM, isSaid) => {
      const crossing = {
        names: ['Markt'],
        road: 'road',
        kind: 'zebra',
        endIndex: 1,
      };
      const step: any = {
        kind: 'crossing',
        instruction: 'Cross',
        brief: 'Cross',
        turnAngleDeg: 90,
        crossing,
      };
      const route = routeThrough([
        [0, 0],
        [0, 60, step],
        [0, doorM],
      ]);
      const heard = new Walker(route).walkTo().stay(30).texts.join(' ');
      expect(heard).toContain('You have arrived');
      expect(heard.includes('It lies just beyond the crossing of Markt.')).toBe(
        isSaid,
      );
    },
  );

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

  test('is the last word, unless the traveller asks for it again', () => {
    const trip = new Walker(CORNER).walkTo().stay(9);
    const arrival = trip.texts.at(-1);
    expect(
      trip.during(() => trip.stay(9, moved(trip.here, 0, 90)).stay(20, null)),
    ).toEqual([]);
    expect(trip.during(() => trip.send({type: 'repeat'}))).toEqual([arrival]);
  });
});
