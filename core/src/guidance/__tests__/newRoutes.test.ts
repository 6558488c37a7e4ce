import {distanceM, guidanceView, obstaclesAhead} from '../..';
import {ACROSS, CORNER, routeThrough, spot, turn, Walker} from './routes';

const LIFT = {
  kind: 'lift',
  instruction: 'Take the lift down',
  brief: 'Take the lift',
  floor: -1,
} as const;
const BY_LIFT = routeThrough(
  [
    [0, 0],
    [0, 60, LIFT],
    [0, 60],
    [80, 60],
  ],
  {pathFloors: [0, 0, -1, -1], door: {floor: -1}},
);
const ROUND = routeThrough([
  [0, 56],
  [0, 20, turn('right', 'Mill Row')],
  [-90, 20],
]);
const NO_WAY = {
  code: 'no_step_free_route',
  otherEntrances: [],
  alternative: null,
} as any;

function block(trip: Walker) {
  const [obstacle] = obstaclesAhead(trip.state);
  trip.send({type: 'blocked', obstacle});
  return obstacle;
}

const expectAt = (point, eastM: number, northM: number) =>
  expect(distanceM(point, spot(eastM, northM))).toBeLessThan(1);

describe('a recalculation', () => {
  test('keeps the floor that guidance believes, and repeats the needs, the spots and the facility', () => {
    const terms = {needs: {maxKerbCm: 2}, avoid: [spot(9, 9)], anyway: true};
    const destination = {facility: {id: 'wc', type: 'toilet'}} as any;
    const trip = new Walker(
      {...BY_LIFT, destination},
      {terms: {...terms, nearest: 'toilet'}},
    );
    trip.walkTo(60).stay(20).walkTo(100).stray(0, 32);
    expect(trip.requests).toEqual([
      {
        ...terms,
        profile: 'wheelchair',
        facilityId: 'wc',
        origin: expect.objectContaining({floor: -1}),
      },
    ]);
  });

  test('keeps the side after a missed turn, and claims none after a turn into another street', () => {
    const sideAfter = (alongM: number, bearing: number) => {
      const trip = new Walker(ACROSS).walkTo(alongM);
      trip.stray(bearing, 32);
      return trip.requests[0].origin.sideBearingDeg;
    };
    expect(sideAfter(312, 0)).toBe(270);
    expect(sideAfter(200, 90)).toBeUndefined();
  });
});

test('guidance that is started away from the route’s start says and shows nothing of it, and starts from there', () => {
  const trip = new Walker(CORNER, {reroute: () => ROUND, answerMs: 2500});
  trip.stay(4, spot(0, 56));
  expect(guidanceView(trip.state).remainingM).toBeNull();
  expect(trip.stay(6, spot(0, 56)).texts).toEqual([
    'Finding the route from here',
    'Head south. Follow Markt.',
  ]);
  expectAt(trip.requests[0].origin, 0, 56);
});

describe('being on the other side', () => {
  test('asks for a route from the opposite side', () => {
    const trip = new Walker(ACROSS, {reroute: () => ROUND}).walkTo(56);
    trip.send({type: 'otherSide'});
    expect(trip.requests[0].origin.sideBearingDeg).toBe(90);
    expect(guidanceView(trip.stay(2).state).route).toBe(ROUND);
  });

  test('does not pass off a route on the same side as the one asked for', () => {
    const same = {...ACROSS, start: {...ACROSS.start, side: -1 as const}};
    const trip = new Walker(ACROSS, {reroute: () => same}).walkTo(10);
    trip.send({type: 'otherSide'});
    expect(trip.stay(8).texts.at(-1)).toMatch(/stays on the other side/);
  });

  test('with no connection, says that the route stays where it was', () => {
    const trip = new Walker(ACROSS).walkTo(40);
    trip.send({type: 'otherSide'});
    expect(trip.stay(8).texts.at(-1)).toBe(
      'Needs connection. The route stays on the other side of the street.',
    );
  });
});

describe("Can't get through", () => {
  test.each([
    [50, ['the path ahead']],
    [97, ['the crossing of Ring', 'the path ahead']],
    [370, ['the door']],
  ])('at %i m it names %j', (alongM, names) => {
    const {state} = new Walker(ACROSS).walkTo(alongM);
    expect(obstaclesAhead(state).map(({name}) => name)).toEqual(names);
  });

  test('a path is closed ahead of her, a crossing in its middle, and the way round starts before each', () => {
    const [path] = obstaclesAhead(new Walker(ACROSS).walkTo(50).stay(1).state);
    expectAt(path.spot, 0, 56);
    expectAt(path.origin, 0, 50);
    // Drift has put her beyond the kerb.
    const [crossing] = obstaclesAhead(new Walker(ACROSS).walkTo(108).state);
    expectAt(crossing.spot, 0, 106);
    expectAt(crossing.origin, 0, 96);
    expect(crossing.origin.sideBearingDeg).toBe(270);
  });

  test.each([5, 120])(
    'after %i s at a lift, it is gone round from the floor on which she waits',
    seconds => {
      const trip = new Walker(BY_LIFT, {reroute: () => ROUND})
        .walkTo(60)
        .stay(seconds);
      expect(trip.during(() => (block(trip), trip.stay(9)))).toEqual([
        'Finding a way round the lift',
        expect.stringMatching(/^Head south/),
        expect.stringMatching(/^The new route is \d+ metres\.$/),
      ]);
      const [{origin, avoid, entranceId}] = trip.requests;
      expect([origin.floor, entranceId]).toEqual([0, 'door']);
      expectAt(origin, 0, 56);
      expectAt(avoid![0], 0, 60);
    },
  );

  test('it works with no position, and later recalculations avoid the spot too', () => {
    const trip = new Walker(BY_LIFT, {reroute: () => ROUND}).stay(20, null);
    const {spot: lift, name} = block(trip);
    expect(name).toBe('the lift');
    expect(trip.stay(12, null).texts).toContainEqual(
      expect.stringMatching(/^Head south.*Mill Row/),
    );
    trip.stay(9, spot(50, 20));
    expect(trip.requests[1].avoid).toEqual([lift]);
  });

  test('a door that is shut on arrival is replaced by another of the place', () => {
    const trip = new Walker(CORNER, {reroute: () => ROUND}).walkTo().stay(60);
    expect(trip.during(() => block(trip))).toEqual(['Finding another door']);
    expect(trip.requests[0]).toMatchObject({placeId: 'theatre'});
    expect(trip.requests[0].entranceId).toBeUndefined();
  });

  test.each([
    [NO_WAY, 'No way round the lift on the map. You can take the way back.'],
    [undefined, 'Needs connection. Still trying to find a way round the lift.'],
  ])(
    'with no way round it says so, and never leads through it again',
    (answer, words) => {
      const trip = new Walker(BY_LIFT, {reroute: () => answer}).walkTo(58);
      block(trip);
      const heard = trip.during(() => {
        trip.stay(9).walkTo(10).walkTo(60).stay(20, null).send({type: 'next'});
        trip.stay(9, null).send({type: 'repeat'});
      });
      expect(heard).toEqual([
        words,
        expect.stringMatching(/signal lost/),
        words,
      ]);
    },
  );

  test('from a dead end she can head for another goal, still round the spot', () => {
    const trip = new Walker(BY_LIFT, {
      reroute: ({placeId}) => (placeId === 'cafe' ? ROUND : NO_WAY),
    }).walkTo(58);
    block(trip);
    expect(guidanceView(trip.stay(2).state).deadEnd).not.toBeNull();
    trip.send({type: 'headFor', goal: {placeId: 'cafe'}});
    expect(guidanceView(trip.stay(2).state).route).toBe(ROUND);
    expect(trip.requests.at(-1)!.avoid).toHaveLength(1);
  });

  test('the way round tells of its stairs, and cannot be undone from below the lift', () => {
    const stairs = {
      kind: 'stairs',
      instruction: 'Take the stairs',
      brief: 'Stairs',
    } as const;
    const down = routeThrough(
      [
        [0, 56],
        [10, 56, stairs],
        [20, 56],
        [90, 56],
      ],
      {pathFloors: [0, 0, -1, -1]},
    );
    const trip = new Walker(BY_LIFT, {reroute: () => down}).walkTo(56);
    block(trip);
    expect(trip.stay(30).texts).toContain(
      'The new route is 90 metres, with stairs.',
    );
    expect(guidanceView(trip.state).avoiding?.name).toBe('the lift');
    trip.stray(90, 25);
    expect(guidanceView(trip.state).avoiding).toBeNull();
  });

  test('Undo takes up the old route with no request, and forgets the spot', () => {
    const trip = new Walker(BY_LIFT, {reroute: () => ROUND}).walkTo(50);
    block(trip);
    trip.stay(9).send({type: 'undoBlocked'});
    expect(trip.during(() => trip.stay(9)).join()).toMatch(
      /take the lift down/,
    );
    expect(trip.effects.map(({type}) => type)).toEqual([
      'keepSpot',
      'forgetSpot',
    ]);
    trip.stray(270, 32);
    expect(trip.requests.map(({avoid}) => avoid?.length)).toEqual([
      1,
      undefined,
    ]);
  });
});
