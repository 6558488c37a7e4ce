import {guidanceView} from '../..';
import {
  ACROSS,
  CORNER,
  KERB_CUE,
  routeThrough,
  spot,
  turn,
  Walker,
} from './routes';

const OFF = spot(-30, 40);
const NEW_ROUTE = routeThrough([
  [-30, 40],
  [-30, 100, turn('right', 'Mill Row')],
  [100, 100],
]);

/** Walks 40 m, then strays 25 m to the west, which is still on the route. */
function aboutToStray(options) {
  const trip = new Walker(CORNER, {heading: 270, ...options}).walkTo(40);
  for (let westM = 0; westM < 25; westM++) {
    trip.second(spot(-westM, 40));
  }
  return trip;
}

describe('leaving the route', () => {
  test('3 seconds more than 25 m off gets a new route to the same entrance, and the way to set off', () => {
    const trip = aboutToStray({reroute: () => NEW_ROUTE, answerMs: 1500});
    expect(trip.during(() => trip.stay(3, OFF))).toEqual([]);
    expect(trip.during(() => trip.stay(1, OFF))).toEqual(['Recalculating']);
    expect(trip.state.phase.state).toBe('rerouting');
    expect(trip.requests).toEqual([
      {
        origin: OFF,
        entranceId: 'door',
        placeId: 'theatre',
        profile: 'wheelchair',
      },
    ]);
    expect(trip.during(() => trip.stay(5, OFF))).toEqual([
      "Head towards 3 o'clock. Follow Markt.",
    ]);
    expect(guidanceView(trip.state)).toMatchObject({
      state: 'active',
      route: NEW_ROUTE,
    });
  });

  test('24 m off is still on the route', () => {
    expect(aboutToStray({}).stay(60, spot(-24, 40)).requests).toEqual([]);
  });

  test('the request carries the floor that a beacon gives', () => {
    const trip = aboutToStray({}).stay(4, {...OFF, floor: -1});
    expect(trip.requests[0].origin.floor).toBe(-1);
  });

  test.each([
    ['aside', spot(-50, 40)],
    ['ahead', spot(0, 95)],
    ['behind', spot(0, 0)],
  ])('a single wild fix %s changes nothing', (_, wild) => {
    const trip = new Walker(CORNER).walkTo(40).stay(1);
    const view = guidanceView(trip.state);
    expect(trip.during(() => trip.stay(1, wild).stay(4, null))).toEqual([]);
    expect(guidanceView(trip.state)).toEqual(view);
  });

  test('two wild fixes in a row, and a wild first fix, change nothing either', () => {
    const trip = new Walker(CORNER).stay(1, spot(0, 50)).walkTo(40);
    trip.stay(2, spot(0, 90)).walkTo(60);
    expect(trip.texts.join()).not.toMatch(/Book Lane|wrong way/);
  });

  test('a wild fix back onto the route does not hide a real stray', () => {
    const trip = aboutToStray({})
      .stay(2, OFF)
      .stay(1, spot(0, 40))
      .stay(1, OFF);
    expect(trip.texts).toContain('Recalculating');
  });

  test('one request runs at a time, and an answer that comes after the return is dropped', () => {
    const trip = aboutToStray({reroute: () => NEW_ROUTE, answerMs: 9500});
    trip.stay(4, OFF).stay(3, spot(0, 40)).stay(4, OFF);
    expect(trip.texts.filter(text => text === 'Recalculating')).toHaveLength(2);
    expect(trip.requests).toHaveLength(1);
    trip.stay(3, OFF);
    expect(guidanceView(trip.state).route).toBe(CORNER);
    expect(trip.requests).toHaveLength(2);
  });

  test('an answer that comes after the time limit is dropped', () => {
    const trip = aboutToStray({reroute: () => NEW_ROUTE, answerMs: 15_000});
    expect(trip.stay(20, OFF).texts.at(-1)).toMatch(/^Needs connection/);
    expect(guidanceView(trip.state).route).toBe(CORNER);
  });

  test('an answer that comes after End is dropped', () => {
    const trip = aboutToStray({reroute: () => NEW_ROUTE, answerMs: 3000}).stay(
      4,
      OFF,
    );
    trip.send({type: 'end'});
    expect(trip.during(() => trip.stay(20, OFF))).toEqual([]);
    expect(trip.state.phase.state).toBe('cancelled');
  });

  test('with no connection it says the way back, holds the turn, and retries in silence', () => {
    const trip = aboutToStray({});
    const heard = trip.during(() => {
      trip.stay(5, OFF);
      for (let northM = 40; northM < 68; northM++) {
        trip.second(spot(-30, northM + 15));
      }
    });
    expect(heard.slice(0, 3)).toEqual([
      'Recalculating',
      "Needs connection. The route is 30 metres away, at 6 o'clock.",
      "The route is 30 metres away, at 6 o'clock.",
    ]);
    expect(heard.join()).not.toMatch(/Book Lane|connection.*connection/);
    expect(trip.requests).toHaveLength(3);
    trip.options.reroute = () => NEW_ROUTE;
    expect(guidanceView(trip.stay(11, spot(-30, 82)).state).route).toBe(
      NEW_ROUTE,
    );
  });

  test('with no step-free route from there, it says so and guides back to the old one', () => {
    const trip = aboutToStray({
      reroute: () => ({code: 'no_step_free_route'}),
      heading: null,
    });
    const heard = trip.during(() => {
      trip.stay(8, OFF);
      for (let westM = 30; westM > 0; westM--) {
        trip.second(spot(-westM, 40));
      }
      trip.walkTo(80);
    });
    expect(heard).toEqual([
      'Recalculating',
      'No step-free route from here. The route is 30 metres away, behind you.',
      'The route is 15 metres away, straight ahead.',
      'Back on the route.',
      'Head north, on your left. Follow Markt.',
      'In 30 metres, turn right about 90 degrees onto Book Lane.',
    ]);
  });

  test('offline, the old route can be rejoined farther on', () => {
    const trip = new Walker(CORNER).walkTo(10);
    for (let metres = 0; metres <= 88; metres++) {
      trip.second(spot(metres * 0.6, 10 + metres));
    }
    expect(guidanceView(trip.state).state).toBe('active');
    expect(trip.stay(5, spot(53, 100)).texts.slice(-2)).toEqual([
      'Back on the route.',
      'Head east, ahead on your right.',
    ]);
  });
});

describe('walking the wrong way', () => {
  test('is said once, and the turn is told again on the way forward', () => {
    const trip = new Walker(CORNER).walkTo(80);
    expect(trip.during(() => trip.walkTo(45))).toEqual([
      'You are going the wrong way. Turn around.',
    ]);
    expect(guidanceView(trip.state).trouble?.title).toBe('Wrong way');
    expect(trip.during(() => trip.walkTo(80))).toEqual([
      'Head north, straight ahead. Follow Markt.',
      'In 30 metres, turn right about 90 degrees onto Book Lane.',
    ]);
  });

  test('is over when the match leaps ahead, even if she then stands at the door', () => {
    const hairpin = routeThrough([
      [0, 0],
      [0, 60],
      [14, 60],
      [14, 28],
    ]);
    const trip = new Walker(hairpin).walkTo(58).walkTo(28);
    expect(trip.texts.at(-1)).toMatch(/wrong way/);
    expect(trip.stay(60, trip.stray(90, 14)).texts.at(-1)).toMatch(/arrived/);
  });

  test('is said to someone who sets off backwards, before they are off the route', () => {
    const trip = new Walker(CORNER);
    for (let southM = 0; southM < 23; southM++) {
      trip.second(spot(0, -southM));
    }
    expect(trip.texts.at(-1)).toMatch(/^Off the route.* behind you/);
  });
});

describe('the signal', () => {
  test('fixes worse than 25 m move nothing, and a weak signal is said once', () => {
    const trip = new Walker(CORNER).walkTo(20).stay(1);
    const heard = trip.during(() =>
      trip
        .stay(20, {...spot(0, 90), accuracyM: 26})
        .stay(20, null)
        .stay(20, {...OFF, accuracyM: 80}),
    );
    expect(heard).toEqual([expect.stringMatching(/^Weak location signal/)]);
    expect(trip.state.progress.alongM).toBe(20);
  });

  test('a fix from the cache moves nothing', () => {
    const trip = new Walker(CORNER).walkTo(20).stay(1);
    trip.second({...spot(0, 25), at: trip.now - 60_000});
    expect(trip.state.progress.alongM).toBe(20);
  });

  const tunnel = routeThrough([
    [0, 0],
    [0, 100, turn('right', 'the tunnel')],
    [200, 100, turn('left', 'Mill Row')],
    [200, 200],
  ]);

  test('once it is lost, Next and Previous step through by hand', () => {
    const trip = new Walker(tunnel).walkTo(20);
    const press = type =>
      trip.during(() => (trip.send({type}), trip.stay(8, null)));
    expect(trip.during(() => trip.stay(30, null))).toEqual([
      'Location signal lost. Use Next and Previous to hear the instructions.',
    ]);
    expect(guidanceView(trip.state).byHand).toMatchObject({
      hasPrevious: false,
      hasNext: true,
    });
    expect(press('next')).toEqual([
      'In 80 metres, turn right about 90 degrees onto the tunnel.',
    ]);
    expect(press('next')).toEqual([
      'In 200 metres, turn left about 90 degrees onto Mill Row.',
    ]);
    expect(press('next')).toEqual(['In 100 metres, arrive at Side entrance.']);
    expect(guidanceView(trip.state)).toMatchObject({
      state: 'active',
      byHand: {hasNext: false},
    });
    expect(press('previous')[0]).toMatch(/Mill Row/);
  });

  test('Next never passes a crossing that was not heard to its end, however fast it is pressed', () => {
    let isOnCall = true;
    const trip = new Walker(ACROSS, {drops: () => isOnCall});
    trip.send({type: 'denied'});
    const press = () => trip.send({type: 'next'});
    press();
    trip.stay(9, null);
    press();
    isOnCall = false;
    trip.stay(1, null);
    [press, press, press].forEach(again => again());
    expect(guidanceView(trip.state).step.kind).toBe('crossing');
    expect(trip.stay(20, null).texts.join(' ')).toContain(
      `cross Ring at signals. ${KERB_CUE}.`,
    );
    press();
    expect(guidanceView(trip.state).step.kind).toBe('turn');
  });

  test('a weak signal is noticed with no timer', () => {
    const trip = new Walker(CORNER, {ticks: false}).walkTo(20);
    expect(
      trip.during(() => trip.stay(12, {...trip.here, accuracyM: 60})),
    ).toEqual([expect.stringMatching(/^Weak location signal/)]);
  });

  test('losing it does not put the next turn farther away than it last was', () => {
    const trip = new Walker(tunnel).walkTo(93).stay(1).stay(20, null);
    expect(guidanceView(trip.state).toStepM).toBeCloseTo(7);
    expect(trip.during(() => trip.send({type: 'repeat'}))[0]).toMatch(
      /^In 7 metres/,
    );
  });

  test('Next does nothing while the position is known', () => {
    const trip = new Walker(tunnel).walkTo(20);
    expect(trip.during(() => trip.send({type: 'next'}))).toEqual([]);
  });

  test('when it is back, guidance picks up there and says no turn that is past', () => {
    const trip = new Walker(tunnel).walkTo(20).stay(250, null);
    trip.alongM = 275;
    expect(trip.during(() => trip.walkTo(285))).toEqual([
      'Location signal is back.',
      'In 25 metres, turn left about 90 degrees onto Mill Row.',
    ]);
  });

  test('denied location is said once', () => {
    const trip = new Walker(CORNER);
    trip.send({type: 'denied'});
    trip.stay(20, null).send({type: 'denied'});
    expect(trip.texts).toEqual([
      expect.stringMatching(/^Location is not allowed/),
      'Head north. Follow Markt.',
    ]);
  });
});
