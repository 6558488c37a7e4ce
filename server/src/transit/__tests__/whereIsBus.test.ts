import {at, busesAt, due, late, trip, update, vehicle} from './tinyLine';

describe('stops away', () => {
  const onTime = update([], {delay: 0});
  test.each<[string, number | null, string, object[]]>([
    ['heading for B', 3, '10:02', [onTime, vehicle(20)]],
    [
      'standing at B',
      2,
      '10:05',
      [onTime, vehicle(20, {currentStatus: 'STOPPED_AT'})],
    ],
    [
      'standing at D itself',
      1,
      '10:15',
      [onTime, vehicle(40, {currentStatus: 'STOPPED_AT'})],
    ],
    [
      'timed at every stop to come',
      2,
      '10:07',
      [update([due('C', '10:10'), due('D', '10:15'), due('E', '10:20')])],
    ],
    [
      'timed at stops behind and ahead',
      1,
      '10:12',
      [update([due('C', '10:10'), due('D', '10:15')])],
    ],
    [
      'timed only at a stop far ahead',
      null,
      '10:02',
      [update([due('D', '10:15')])],
    ],
    ['timed only at a stop behind it', null, '10:07', [update([late('B', 0)])]],
    ['known only by its delay', null, '10:02', [onTime]],
    [
      'placed only by an old position',
      null,
      '10:07',
      [onTime, vehicle(20, {timestamp: at('10:02')})],
    ],
    [
      'waiting to begin its trip',
      null,
      '09:45',
      [onTime, vehicle(10, {currentStatus: 'STOPPED_AT'})],
    ],
  ])('a bus %s is %s from D', (_, stopsAway, clock, feed) => {
    expect(busesAt('D', clock, feed)).toMatchObject([
      {source: 'live', stopsAway},
    ]);
  });

  test('a position that names no stop makes no time live', () => {
    expect(busesAt('D', '10:02', [{vehicle: {trip}}])).toMatchObject([
      {source: 'scheduled', stopsAway: null},
    ]);
  });
});

describe('a late bus whose position is still before the stop', () => {
  test.each<[string, object[]]>([
    ['no trip update', []],
    ['a forecast that has passed', [update([due('D', '10:16')])]],
    ['a delay that is too small', [update([], {delay: 60})]],
    ['an old trip update', [update([late('B', 0)], {timestamp: at('10:01')})]],
  ])('stays listed with %s, timed from where it is', (_, updates) => {
    expect(busesAt('D', '10:30', [...updates, vehicle(30)])).toMatchObject([
      {source: 'live', stale: false, stopsAway: 2, etaS: 300},
    ]);
  });

  test('turns stale when it stops reporting, and goes after five minutes', () => {
    const after = (laterS: number) =>
      busesAt('D', '10:30', [vehicle(30)], {laterS});
    expect(after(120)).toMatchObject([{stale: true, stopsAway: null}]);
    expect(after(301)).toEqual([]);
  });
});

describe('at the stop', () => {
  const soon = update([due('C', '10:10:10'), due('D', '10:15')]);
  test.each([
    ['STOPPED_AT', 30, 0, true],
    ['INCOMING_AT', 30, 30, true],
    ['INCOMING_AT', 30, 31, undefined],
    ['IN_TRANSIT_TO', 30, 0, undefined],
    ['STOPPED_AT', 20, 0, undefined],
  ])(
    '%s number %d, %d s ago, is at C: %s',
    (currentStatus, sequence, laterS, atStop) => {
      const position = vehicle(sequence, {currentStatus});
      for (const feed of [[position], [soon, position]]) {
        expect(busesAt('C', '10:10', feed, {laterS})[0].atStop).toBe(atStop);
      }
    },
  );

  test('a time alone never puts a bus there, nor does a feed that is down', () => {
    const there = vehicle(30, {currentStatus: 'STOPPED_AT'});
    expect(
      busesAt('C', '10:10', [soon], {laterS: 10})[0].atStop,
    ).toBeUndefined();
    expect(
      busesAt('C', '10:10', [there], {status: 'down'})[0].atStop,
    ).toBeUndefined();
  });

  test('a bus that rests at its first stop is there only when about to leave', () => {
    const feed = [vehicle(10, {currentStatus: 'STOPPED_AT'})];
    expect(busesAt('A', '09:45', feed)[0].atStop).toBeUndefined();
    expect(busesAt('A', '09:59', feed)[0].atStop).toBe(true);
  });
});
