import fc from 'fast-check';

import {guidanceView, LONGEST_UTTERANCE_MS, speakingTimeMs} from '../..';
import {ACROSS, CORNER, routeThrough, spot, turn, Walker} from './routes';

describe('facing the right way', () => {
  const turning = (trip: Walker, ...headings: number[]) =>
    trip.during(() =>
      headings.forEach(heading => {
        trip.send({type: 'heading', heading});
        trip.stay(3);
      }),
    );

  test('is said once to someone who turns on the spot at the start', () => {
    const trip = new Walker(CORNER, {heading: 180}).stay(5);
    expect(turning(trip, 120, 60, 30)).toEqual([]);
    expect(turning(trip, 10, 60, 0)).toEqual(['You are facing the right way.']);
  });

  test('is not said to someone who faced it already, or who has walked on', () => {
    expect(turning(new Walker(CORNER, {heading: 5}).stay(5), 0)).toEqual([]);
    expect(turning(new Walker(CORNER, {heading: 90}).walkTo(20), 0)).toEqual(
      [],
    );
  });
});

describe('a wrong turn', () => {
  test('is told within 15 m, and the way on is given on coming back, not the turn', () => {
    const trip = new Walker(CORNER).walkTo(100);
    let far;
    expect(trip.during(() => (far = trip.stray(0, 15)))).toContain(
      'Off the route. The route is 10 metres away, behind you.',
    );
    expect(guidanceView(trip.state).trouble?.title).toBe('Off the route');
    expect(trip.during(() => trip.stray(180, 15, far))).toEqual([
      'Back on the route.',
      expect.stringMatching(/^Head east/),
    ]);
  });

  test('is not held up by the words of steps that she is walking away from', () => {
    const route = routeThrough([
      [0, 0],
      [
        0,
        100,
        {...turn('right', 'Book Lane'), brief: 'A long cue '.repeat(10)},
      ],
      [10, 100, turn('left', 'Mill Row')],
      [10, 104, turn('right', 'Long Street '.repeat(4))],
      [60, 104],
    ]);
    const trip = new Walker(route).walkTo(100);
    expect(trip.during(() => trip.stray(270, 12)).at(-1)).toMatch(
      /^Off the route/,
    );
  });

  test('is not told to someone who edges over to the far side of a wide street', () => {
    const trip = new Walker(ACROSS).walkTo(120);
    trip.stray(0, 100, trip.stray(20, 50));
    expect(trip.texts.join()).not.toMatch(/Off the route/);
  });

  test('does not silence guidance for someone who then walks on beside the route', () => {
    const trip = new Walker(CORNER).walkTo(20);
    trip.stray(0, 70, trip.stray(270, 16));
    expect(trip.texts.slice(-2)).toEqual([
      expect.stringMatching(/^Off the route/),
      expect.stringMatching(/Book Lane/),
    ]);
  });
});

describe('what goes unheard', () => {
  test('does not hold up the turns, nor the end of the trip, for ever', () => {
    const trip = new Walker(CORNER, {drops: text => /Head|arrived/.test(text)});
    expect(trip.walkTo().stay(130).texts).toContain('Turn right.');
    expect(trip.state.owed).toBeNull();
  });

  test('is tried only every 8 s during a call, and at once on a press', () => {
    const triesS: number[] = [];
    const trip = new Walker(CORNER).walkTo(60);
    trip.options.drops = () => triesS.push(trip.now / 1000) > 0;
    trip.walkTo(75).stay(15).send({type: 'repeat'});
    expect(triesS).toEqual([69, 70, 78, 86, 90]);
  });

  test('is worded afresh and said again, with no timer', () => {
    let isOnCall = true;
    const trip = new Walker(CORNER, {ticks: false, drops: () => isOnCall});
    trip.stay(5);
    isOnCall = false;
    trip.walkTo(60);
    isOnCall = true;
    trip.walkTo(80);
    isOnCall = false;
    trip.walkTo(190);
    isOnCall = true;
    trip.walkTo().stay(5);
    isOnCall = false;
    expect(trip.stay(5).texts.filter(text => !/^Continue/.test(text))).toEqual([
      'Head north. Follow Markt.',
      'In 14 metres, turn right about 90 degrees onto Book Lane.',
      'Turn right.',
      'In 30 metres, arrive at Theatre.',
      expect.stringMatching(/^You have arrived/),
    ]);
  });
});

test('no utterance lasts over 10 s or holds more than two actions, however long the names', () => {
  const legs = fc.array(
    fc.tuple(fc.integer({min: 3, max: 30}), fc.integer({min: 1, max: 14})),
    {minLength: 3, maxLength: 6},
  );
  fc.assert(
    fc.property(legs, shape => {
      const corners: any[] = [[0, 0]];
      let [east, north] = [0, 40];
      shape.forEach(([lengthM, words], i) => {
        const name = `${'Long Street '.repeat(words)}#${i}`;
        corners.push([east, north, turn(i % 2 ? 'left' : 'right', name)]);
        [east, north] =
          i % 2 ? [east, north + lengthM] : [east + lengthM, north];
      });
      const {texts} = new Walker(routeThrough([...corners, [east, north]]))
        .walkTo()
        .stay(30);
      for (const text of texts) {
        expect(speakingTimeMs(text, 1)).toBeLessThanOrEqual(
          LONGEST_UTTERANCE_MS,
        );
        expect(text.split(/turn (?:left|right)/i).length).toBeLessThanOrEqual(
          3,
        );
      }
    }),
    {seed: 3, numRuns: 40},
  );
});

describe('hazards', () => {
  const withHazards = (...hazards: [number, number, object][]) =>
    routeThrough(
      [
        [0, 0],
        ...hazards.flatMap(([a, b]) => [
          [0, a],
          [0, b],
        ]),
        [0, 600],
      ] as any,
      {
        hazards: hazards.map(([fromM, toM, hazard], index) => ({
          fromIndex: 2 * index + 1,
          toIndex: 2 * index + 2,
          lengthM: toM - fromM,
          ...hazard,
        })) as any,
      },
    );
  const route = withHazards(
    [50, 170, {kind: 'cobbles'}],
    [195, 203, {kind: 'cobbles'}],
    [300, 305, {kind: 'slope', rise: 1, percent: 7}],
    [400, 400, {kind: 'kerb'}],
    [412, 412, {kind: 'kerb'}],
    [420, 420, {kind: 'kerb', cm: 3}],
    [500, 500, {kind: 'kerb', cm: 2, inStep: true}],
  );

  test('each is spoken shortly before, and its echoes are not', () => {
    const trip = new Walker(route).walkTo();
    expect(trip.texts.filter(text => /Cobbles|hill|kerb/.test(text))).toEqual([
      'Cobbles for 120 metres.',
      'Uphill, 7 percent.',
      "The kerb's height is not known.",
      'A kerb of 3 centimetres.',
    ]);
    expect(trip.secondOf(/Cobbles/)).toBeGreaterThan(35);
    expect(trip.secondOf(/Cobbles/)).toBeLessThan(45);
  });

  test('with no position, they come with the step that they lie before', () => {
    const trip = new Walker(route).stay(20, null);
    trip.send({type: 'next'});
    expect(trip.stay(30, null).texts.join()).toMatch(/Cobbles.*Uphill.*arrive/);
  });
});

describe('layers on the way', () => {
  const sight = (
    name: string,
    kind: string,
    eastM: number,
    northM: number,
  ) => ({
    id: name,
    name,
    kind,
    floor: null,
    ...spot(eastM, northM),
  });
  const passing = (...sights: any[]) => {
    const trip = new Walker(ACROSS);
    trip.send({type: 'sights', sights});
    const names = sights.map(({name}) => name);
    return trip
      .walkTo()
      .texts.filter(text => names.some(name => text.startsWith(name)));
  };

  test('says the hand and the distance, once', () => {
    expect(passing(sight('Accessible toilet', 'toilet', 9, 200))).toEqual([
      'Accessible toilet on your right, 10 metres.',
    ]);
  });

  test('tells at most one in 50 m, and the rarer kind first', () => {
    const shops = [160, 170, 190, 215, 245].map(northM =>
      sight(`Shop ${northM}`, 'shops', -9, northM),
    );
    expect(
      passing(...shops, sight('Lift', 'lift', 9, 185)).map(
        text => text.split(' on')[0],
      ),
    ).toEqual(['Lift', 'Shop 245']);
  });

  test('leaves out what is far off, on another floor, at a crossing, or in the way of an instruction', () => {
    expect(
      passing(
        sight('Far', 'shops', 30, 200),
        {...sight('Below', 'shops', 5, 200), floor: -1},
        sight('Zebra', 'crossings', 1, 106),
        sight(
          'Too long a name to fit in before the cue'.repeat(3),
          'shops',
          9,
          303,
        ),
      ),
    ).toEqual([]);
  });
});

describe('Where am I', () => {
  const here = {address: 'Markt 43', street: 'Markt', streetPoint: null};

  test('gives the street, the side and what is left, then the address', () => {
    const trip = new Walker(ACROSS, {heading: 0}).walkTo(40).stay(1);
    expect(
      trip.during(() => {
        trip.send({type: 'whereAmI'});
        trip.send({type: 'located', spot: trip.effects[0].spot, here});
        trip.stay(12);
      }),
    ).toEqual([
      'You are on Markt, with the traffic on your right. Facing north. 330 metres to Theatre.',
      'Near Markt 43.',
    ]);
  });

  test('never gives the address of a spot that has been left, nor an old position as the current one', () => {
    const trip = new Walker(ACROSS).walkTo(10);
    trip.send({type: 'whereAmI'});
    trip.walkTo(50).send({type: 'located', spot: trip.effects[0].spot, here});
    trip.stay(20, null).send({type: 'whereAmI'});
    expect(trip.texts.join()).not.toContain('Markt 43');
    expect(trip.texts.at(-1)).toMatch(/^Your position is not known/);
  });
});
