import fc from 'fast-check';

import {guidanceView} from '../..';
import {CORNER, routeThrough, spot, street, turn, Walker} from './routes';

const count = (texts: string[], words: RegExp) =>
  texts.filter(text => words.test(text)).length;

describe('turns', () => {
  test('a whole trip is told from setting off to the door', () => {
    const trip = new Walker(CORNER, {announceDistanceM: 50, heading: 300});
    expect(trip.walkTo().stay(20).texts).toEqual([
      "Head towards 2 o'clock. Follow Markt.",
      'In 50 metres, turn right about 90 degrees onto Book Lane.',
      'Turn right.',
      'In 50 metres, arrive at Theatre.',
      'You have arrived at Theatre, Side entrance. It is within about 5 metres.',
    ]);
  });

  test('with no compass, the way to set off is a compass point', () => {
    expect(new Walker(CORNER).stay(1).texts).toEqual([
      'Head north. Follow Markt.',
    ]);
  });

  test.each([10, 30, 50, 80])(
    'a turn is announced %i m ahead and cued at the corner',
    metres => {
      const trip = new Walker(CORNER, {announceDistanceM: metres}).walkTo();
      expect(Math.abs(100 - trip.secondOf(/90 degrees/) - metres)).toBeLessThan(
        2,
      );
      expect(trip.secondOf(/^Turn right\.$/)).toBe(96);
    },
  );

  test('fixes that are far apart and cut a corner leave no lag', () => {
    const trip = new Walker(CORNER);
    for (const [eastM, northM] of [
      [0, 0],
      [0, 93],
      [0, 93],
      [0, 93],
      [7, 100],
      [17, 100],
    ]) {
      trip.second(spot(eastM, northM));
    }
    expect(trip.state.progress.alongM).toBe(117);
  });

  test('on a leg shorter than the set distance, the true distance is spoken', () => {
    const route = routeThrough([
      [0, 0],
      [0, 150, turn('right', 'Book Lane')],
      [42, 150, turn('left', 'Mill Row')],
      [42, 300],
    ]);
    expect(
      new Walker(route, {announceDistanceM: 100}).walkTo().texts,
    ).toContain('In 40 metres, turn left about 90 degrees onto Mill Row.');
  });

  test('a prompt that another voice held up is worded afresh, not spoken stale', () => {
    const trip = new Walker(CORNER, {announceDistanceM: 50}).walkTo(48);
    trip.say({text: 'x'.repeat(180), priority: 'alert', topic: 'bus'});
    expect(trip.walkTo(90).texts.filter(text => /Book/.test(text))).toEqual([
      'In 40 metres, turn right about 90 degrees onto Book Lane.',
    ]);
  });

  test('turns close together are chained, and each is cued at its corner', () => {
    const route = routeThrough([
      [0, 0],
      [0, 60, turn('right', 'Book Lane')],
      [10, 60, turn('left', 'Mill Row')],
      [10, 120],
    ]);
    expect(new Walker(route).walkTo(80).texts.slice(1)).toEqual([
      'In 30 metres, turn right about 90 degrees onto Book Lane. Then after 10 metres, turn left about 90 degrees onto Mill Row.',
      'Turn right.',
      'Turn left.',
    ]);
  });

  test('going straight on is announced but needs no cue', () => {
    const straight = {
      instruction: 'Continue straight onto Mill Row',
      brief: 'Continue straight',
      turnAngleDeg: 5,
    };
    const route = routeThrough([
      [0, 0],
      [0, 60, straight],
      [5, 120],
    ]);
    expect(count(new Walker(route).walkTo().texts, /continue straight/i)).toBe(
      1,
    );
  });

  test('a long leg gets reminders of the street and what comes next, but none just before the turn', () => {
    const route = routeThrough([
      [0, 0, street('Markt')],
      [0, 400, turn('left', 'Mill Row')],
      [-40, 400],
    ]);
    expect(
      new Walker(route)
        .walkTo(400)
        .texts.filter(text => /^Continue/.test(text)),
    ).toEqual([
      'Continue on Markt for 400 metres, then turn left.',
      'Continue on Markt for 250 metres, then turn left.',
      'Continue on Markt for 100 metres, then turn left.',
    ]);
  });

  test.each(['crossing', 'stairs', 'escalator', 'lift', 'caution'] as const)(
    'a step of kind %s is announced and cued although it goes straight on',
    kind => {
      const step = {kind, instruction: 'Mind it fully', brief: 'Mind it'};
      const route = routeThrough([
        [0, 0],
        [0, 60, step],
        [0, 120],
      ]);
      expect(count(new Walker(route).walkTo().texts, /mind it/i)).toBe(2);
    },
  );

  test('a turn at the very start is told although drift puts the first fixes well past it', () => {
    const route = routeThrough([
      [0, 0],
      [0, 3, turn('right', 'Book Lane')],
      [90, 3],
    ]);
    expect(new Walker(route).stay(9, spot(14, 3)).texts.join()).toContain(
      'Book Lane',
    );
  });

  test('a turn near the start waits for the side, but not for the name of the street', () => {
    const route = routeThrough([
      [0, 0, {side: -1}],
      [0, 6, turn('right', 'Book Lane')],
      [90, 6],
    ]);
    expect(new Walker(route).walkTo(5).texts).toEqual([
      'Head north. Keep the traffic on your right.',
      'Turn right about 90 degrees onto Book Lane.',
    ]);
  });

  test('stairs at the very start are told even if the first fix is past them', () => {
    const stairs = {
      kind: 'stairs',
      instruction: 'Take the stairs down',
    } as const;
    const trip = new Walker(
      routeThrough([
        [0, 0],
        [0, 0, stairs],
        [0, 90],
      ]),
    );
    expect(trip.stay(5, spot(0, 14)).texts).toContain('Take the stairs down.');
  });

  test('Repeat says the current instruction with the distance as it is now', () => {
    const trip = new Walker(CORNER).walkTo(35).stay(1);
    expect(trip.during(() => trip.send({type: 'repeat'}))).toEqual([
      'In 65 metres, turn right about 90 degrees onto Book Lane.',
    ]);
  });

  test('Repeat at the start says the way to set off from the new facing', () => {
    const trip = new Walker(CORNER, {heading: 0}).stay(5);
    trip.send({type: 'heading', heading: 90});
    expect(trip.during(() => trip.send({type: 'repeat'}))[0]).toMatch(
      /^Head towards 9 o'clock\./,
    );
  });

  test('a start far from any path leads to the path first, with no recalculation', () => {
    const route = routeThrough(
      [
        [0, 0],
        [0, 100],
      ],
      {origin: spot(-40, 0)},
    );
    const trip = new Walker(route);
    for (let eastM = -40; eastM < 0; eastM++) {
      trip.second(spot(eastM, 0));
    }
    expect(trip.walkTo(20).texts).toEqual([
      'Head east. The way to the first path is not mapped.',
      'In 30 metres, join the path and head north on Markt.',
      'Join the path and head north on Markt.',
      'Continue for 90 metres, then arrive at Theatre.',
    ]);
  });

  test.each([
    [-40, 'Head east. The way to the first path is not mapped.'],
    [-8, 'Head north. Follow Markt.'],
  ])(
    'a caution about the way to the path is heard before setting off from %d m',
    (eastM, setOff) => {
      const route = routeThrough(
        [
          [0, 0],
          [0, 100],
        ],
        {origin: spot(eastM, 0)},
      );
      const instruction = 'You may have to cross tram tracks to reach Markt';
      route.steps.splice(1, 0, {
        ...route.steps[0],
        kind: 'start_caution',
        instruction,
      });
      const trip = new Walker(route).stay(6, spot(eastM, 0));
      expect(trip.texts.join(' ')).toBe(`${setOff} ${instruction}.`);
    },
  );

  test('on any winding route, every turn is announced once and in order', () => {
    const legs = fc.array(
      fc.tuple(fc.integer({min: 4, max: 70}), fc.boolean()),
      {minLength: 1, maxLength: 8},
    );
    fc.assert(
      fc.property(legs, fc.constantFrom(10, 30, 100), (shape, metres) => {
        let [east, north, dx, dy] = [0, 30, 0, 1];
        const corners: any[] = [[0, 0]];
        shape.forEach(([lengthM, right], i) => {
          corners.push([east, north, turn(right ? 'right' : 'left', `#${i}`)]);
          [dx, dy] = right ? [dy, -dx] : [-dy, dx];
          [east, north] = [east + dx * lengthM, north + dy * lengthM];
        });
        const route = routeThrough([...corners, [east, north]]);
        const {texts} = new Walker(route, {announceDistanceM: metres})
          .walkTo()
          .stay(30);
        expect(texts.join().match(/#\d/g)).toEqual(
          shape.map((_, i) => `#${i}`),
        );
        expect(count(texts, /^You have arrived/)).toBe(1);
        expect(count(texts, /Recalculating|wrong way/)).toBe(0);
      }),
      {seed: 5, numRuns: 60},
    );
  });
});

describe('a route that doubles back', () => {
  const hairpin = routeThrough([
    [0, 0],
    [0, 80, turn('right', 'the ramp')],
    [4, 80, turn('right', 'the upper path')],
    [4, 0],
  ]);

  test('skips nothing when drift puts every fix nearer to the other leg', () => {
    const trip = new Walker(hairpin);
    for (let northM = 0; northM < 77; northM++) {
      trip.second(spot(5, northM));
    }
    expect(guidanceView(trip.state).remainingM).toBeGreaterThan(80);
    for (let northM = 77; northM > 30; northM--) {
      trip.second(spot(-1, northM));
    }
    expect(guidanceView(trip.state).remainingM).toBeLessThan(35);
    expect(count(trip.texts, /onto the ramp.*onto the upper path/)).toBe(1);
    expect(count(trip.texts, /wrong way/)).toBe(0);
  });

  test('does not arrive at the start, although the door is 4 m away', () => {
    expect(new Walker(hairpin).stay(90, spot(3, 0)).state.phase.state).toBe(
      'active',
    );
  });
});
