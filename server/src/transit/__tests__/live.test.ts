import {arrivalsAnswerSchema} from '@navmap/core';
import fc from 'fast-check';

import {stopTimes, tinyFeed} from '../../import/gtfs/__tests__/tinyFeed';
import {at, busesAt, due, late, trip, update, vehicle} from './tinyLine';

describe('delays', () => {
  test('a delay carries on to later stops, until the feed gives another', () => {
    const feed = [update([late('B', 120), late('D', -60)])];
    expect(busesAt('C', '10:01', feed)).toMatchObject([
      {etaS: 660, source: 'live', ageS: 0, stale: false},
    ]);
    expect(busesAt('D', '10:01', feed)).toMatchObject([{etaS: 780}]);
  });

  test('a time overrules a delay, and carries on as one', () => {
    const feed = [
      update([{stopSequence: 20, arrival: {time: at('10:08'), delay: 5}}]),
    ];
    expect(busesAt('C', '10:01', feed)).toMatchObject([{etaS: 720}]);
  });

  test('the delay on leaving is the one that carries on', () => {
    const feed = [update([{...late('B', 60), departure: {delay: 180}}])];
    expect(busesAt('B', '10:01', feed)).toMatchObject([{etaS: 300}]);
    expect(busesAt('C', '10:01', feed)).toMatchObject([{etaS: 720}]);
  });

  test('a late bus stays listed past its timetabled time', () => {
    expect(busesAt('B', '10:30', [update([], {delay: 1800})])).toMatchObject([
      {etaS: 300, source: 'live', stopsAway: null},
    ]);
  });

  test('an unset delay is not "on time", and a delay of 0 is', () => {
    expect(
      busesAt('C', '10:01', [update([{stopId: 'B', arrival: {}}])]),
    ).toMatchObject([{source: 'scheduled'}]);
    expect(busesAt('C', '10:01', [update([late('B', 0)])])).toMatchObject([
      {source: 'live', etaS: 540},
    ]);
  });

  test('NO_DATA ends a delay', () => {
    const feed = [
      update([late('B', 120), {stopId: 'C', scheduleRelationship: 'NO_DATA'}]),
    ];
    expect(busesAt('D', '10:01', feed)).toMatchObject([
      {source: 'scheduled', etaS: 840, stopsAway: null},
    ]);
  });

  test('a delay never carries backwards', () => {
    expect(busesAt('B', '10:01', [update([late('D', 300)])])).toMatchObject([
      {source: 'scheduled', etaS: 240},
    ]);
  });

  test('an early bus that has gone by is not offered from the timetable', () => {
    expect(busesAt('B', '10:03', [update([due('C', '10:04')])])).toEqual([]);
    expect(busesAt('B', '10:03', [update([due('B', '10:02')])])).toEqual([]);
    expect(busesAt('B', '10:03', [vehicle(30)])).toEqual([]);
  });
});

describe('changes to a trip', () => {
  test.each(['CANCELED', 'DELETED'])(
    'a %s trip is not listed',
    scheduleRelationship => {
      expect(
        busesAt('B', '10:01', [
          update([], {trip: {...trip, scheduleRelationship}}),
        ]),
      ).toEqual([]);
    },
  );

  test("cancelling tomorrow's trip leaves today's", () => {
    const tomorrow = {
      tripId: 't',
      startDate: '20250611',
      scheduleRelationship: 'CANCELED',
    };
    expect(busesAt('B', '10:01', [update([], {trip: tomorrow})])).toHaveLength(
      1,
    );
  });

  test('a skipped stop is not listed and not counted, and the delay passes over it', () => {
    const feed = [
      update([late('B', 60), {stopId: 'C', scheduleRelationship: 'SKIPPED'}]),
    ];
    expect(busesAt('C', '10:02', feed)).toEqual([]);
    expect(busesAt('D', '10:02', feed)).toMatchObject([
      {etaS: 840, stopsAway: 2},
    ]);
  });

  test('a bus that is sent to another stop is not listed at this one', () => {
    const moved = {
      stopSequence: 20,
      arrival: {delay: 0},
      stopTimeProperties: {assignedStopId: 'D'},
    };
    expect(busesAt('B', '10:01', [update([moved])])).toEqual([]);
  });

  test('an extra bus does not delay the trip that it copies', () => {
    const feed = [
      update([late('B', 900)], {
        trip: {...trip, scheduleRelationship: 'DUPLICATED'},
      }),
    ];
    expect(busesAt('B', '10:01', feed)).toMatchObject([{source: 'scheduled'}]);
  });
});

describe('which run a report is about', () => {
  test("with no date it is the nearest, even yesterday's", async () => {
    const timetable = await tinyFeed({
      'stop_times.txt': stopTimes('A 23:50', 'B 24:10', 'C 24:20'),
    });
    const feed = [update([late('B', 60)], {trip: {tripId: 't'}})];
    expect(busesAt('B', '00:05', feed, {timetable})).toMatchObject([
      {etaS: 360, source: 'live'},
    ]);
  });

  test('line, direction and start may stand in for an id', () => {
    const named = (directionId: number) => [
      update([late('B', 60)], {
        trip: {
          routeId: 'r',
          directionId,
          startTime: '10:00:00',
          startDate: '20250610',
        },
      }),
    ];
    expect(busesAt('B', '10:01', named(0))).toMatchObject([
      {etaS: 300, source: 'live'},
    ]);
    expect(busesAt('B', '10:01', named(1))).toMatchObject([
      {source: 'scheduled'},
    ]);
  });

  test('a bus that keeps to a gap takes the place of the nearest timetabled run', async () => {
    const timetable = await tinyFeed({
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nt,10:00:00,11:00:00,1200',
    });
    const feed = [
      update([due('B', '10:07')], {trip: {...trip, startTime: '10:02:00'}}),
    ];
    expect(
      busesAt('B', '10:03', feed, {timetable}).map(one => [
        one.tripId,
        one.source,
      ]),
    ).toEqual([
      ['t@10:02:00', 'live'],
      ['t@10:20:00', 'scheduled'],
      ['t@10:40:00', 'scheduled'],
    ]);
  });

  test('on a loop, a report by stop id is about the visit that its time fits', async () => {
    const timetable = await tinyFeed({
      'stop_times.txt': stopTimes(
        'A 10:00',
        'B 10:05',
        'C 10:10',
        'B 10:15',
        'A 10:20',
      ),
    });
    expect(
      busesAt('B', '10:12', [update([due('B', '10:16')])], {timetable}),
    ).toMatchObject([{etaS: 240, stopsAway: 1}]);
    expect(
      busesAt('C', '10:02', [update([due('B', '10:06')])], {timetable}),
    ).toMatchObject([{etaS: 540, stopsAway: 2}]);
  });
});

describe('age', () => {
  const feed = [update([late('D', 600)])];
  test("it runs from the feed's time on the server's clock, and is stale past 90 s", () => {
    expect(busesAt('D', '10:00', feed, {laterS: 90})).toMatchObject([
      {ageS: 90, stale: false},
    ]);
    expect(busesAt('D', '10:00', feed, {laterS: 91})).toMatchObject([
      {ageS: 91, stale: true},
    ]);
  });

  test("a trip's own older time counts, and one in the future does not", () => {
    const stamped = (clock: string) => [
      update([late('D', 600)], {timestamp: at(clock)}),
    ];
    expect(busesAt('D', '10:00', stamped('09:58'))).toMatchObject([
      {ageS: 120, stale: true},
    ]);
    expect(
      busesAt('D', '10:00', stamped('11:00'), {laterS: 100}),
    ).toMatchObject([{ageS: 100}]);
  });

  test('after a quarter of an hour the timetable takes over', () => {
    expect(busesAt('D', '09:50', feed, {laterS: 960})).toMatchObject([
      {source: 'scheduled', etaS: 540},
    ]);
  });
});

test('whatever a feed says, the answer keeps to the contract and only a live bus is counted down', () => {
  const maybe = <T>(value: fc.Arbitrary<T>) =>
    fc.option(value, {nil: undefined});
  const event = maybe(
    fc.record({
      delay: maybe(fc.integer()),
      time: maybe(fc.integer({min: 0, max: 2 ** 31})),
    }),
  );
  const stop = {
    stopId: maybe(fc.constantFrom('A', 'B', 'D', 'X')),
    stopSequence: maybe(fc.constantFrom(0, 10, 30, 50)),
  };
  const stops = fc.array(
    fc.record({
      ...stop,
      arrival: event,
      departure: event,
      scheduleRelationship: fc.nat(3),
    }),
  );
  fc.assert(
    fc.property(stops, fc.nat(60), (stopTimeUpdate, sequence) => {
      const arrivals = busesAt('C', '10:04', [
        update(stopTimeUpdate),
        vehicle(sequence),
      ]);
      arrivalsAnswerSchema.shape.arrivals.parse(arrivals);
      return arrivals.every(
        ({etaS, stopsAway, source}) =>
          etaS >= 0 &&
          (stopsAway === null || (source === 'live' && stopsAway >= 1)),
      );
    }),
    {seed: 1, numRuns: 200},
  );
});
