import fc from 'fast-check';

import type {Arrival} from '../../contract';
import {busStopWords, sourceWords, waitWords} from '../../phrases';
import {advanceBusWatch, agedArrivals, distinctLines, startBusWatch} from '..';

const LINE = {lineId: 'L7', lineName: '7', headsign: 'Harbour'};
const live = (stopsAway: number | null, etaS: number, rest = {}): Arrival => ({
  ...LINE,
  tripId: 'first',
  stopsAway,
  etaS,
  source: 'live',
  ageS: 5,
  stale: false,
  ...rest,
});
const scheduled = (etaS: number) =>
  live(null, etaS, {source: 'scheduled', ageS: null});
const SECOND_BUS = live(6, 600, {tripId: 'second'});

const TWO_STOPS = 'Bus arriving in 2 stops. Line 7 to Harbour.';
const ARRIVING = 'Bus arriving now. Line 7 to Harbour.';
const LOST =
  'Live bus data is lost. No arrival can be announced until it is back.';

/** Starts on the first answer, then follows each in turn. */
function follow(...answers: Arrival[][]) {
  const started = startBusWatch('stop', LINE, answers[0], 0);
  let {watch} = started;
  const heard: string[] = [];
  const states = answers.map(arrivals => {
    const change = advanceBusWatch(watch, arrivals, 0);
    watch = change.watch;
    heard.push(...(change.say ? [change.say] : []));
    return watch.state;
  });
  return {opening: started.say, heard, states, watch};
}

describe('A bus watch', () => {
  test('It says 2 stops, then arriving, once each, and ends when the bus has gone', () => {
    const {opening, heard, states} = follow(
      [live(4, 250), SECOND_BUS],
      [live(2, 120)],
      [live(2, 100)],
      [live(1, 45)],
      [live(1, 44)],
      [live(1, 10)],
      [SECOND_BUS],
      [live(2, 100, {tripId: 'second'})],
    );
    expect(opening).toBe('Watching line 7 to Harbour. Next bus in 4 minutes.');
    expect(heard).toEqual([
      TWO_STOPS,
      ARRIVING,
      'Stopped watching line 7 to Harbour.',
    ]);
    expect(states.join(' ')).toBe(
      'watching near near near arriving arriving ended ended',
    );
  });

  test('A jump from 3 stops to 1 gets the true count', () => {
    expect(follow([live(3, 200)], [live(1, 70)], [live(1, 30)]).heard).toEqual([
      'Bus arriving in 1 stop. Line 7 to Harbour.',
      ARRIVING,
    ]);
  });

  test('A jump straight to the stop says only that it is arriving', () => {
    expect(follow([live(3, 200)], [live(1, 20)], [live(2, 60)]).heard).toEqual([
      ARRIVING,
    ]);
  });

  test('A bus under 45 seconds away is not arriving while another stop comes first', () => {
    expect(follow([live(2, 30)]).heard).toEqual([TWO_STOPS]);
  });

  test('A live time with no count of stops is called due, never arriving', () => {
    expect(
      follow([live(null, 90)], [live(null, 40)], [live(null, 5)]).heard,
    ).toEqual(['Bus due in under a minute. Line 7 to Harbour.']);
  });

  test('Other lines, and the same line going elsewhere, are ignored', () => {
    const others = [{lineId: 'L8'}, {headsign: 'Depot'}].map(rest =>
      live(1, 10, rest),
    );
    expect(follow([...others, SECOND_BUS]).heard).toEqual([]);
  });

  test('When an announced bus is cancelled, it says so and follows the next', () => {
    const {heard} = follow(
      [live(2, 100)],
      [SECOND_BUS],
      [{...SECOND_BUS, stopsAway: 2}],
    );
    expect(heard).toEqual([
      TWO_STOPS,
      'That bus is no longer listed. Next bus in 10 minutes.',
      TWO_STOPS,
    ]);
  });

  test('Lost live data is said once, and so is its return', () => {
    const stale = live(1, 10, {stale: true});
    const {heard} = follow(
      [live(4, 250)],
      [stale],
      [stale],
      [scheduled(5)],
      [live(3, 130)],
    );
    expect(heard).toEqual([
      LOST,
      'Live bus data has come in. Next bus in 2 minutes.',
    ]);
  });

  test('With only a timetable, it says at the start that it cannot announce the bus', () => {
    const {opening, heard} = follow([scheduled(300)], [scheduled(10)]);
    expect(opening).toBe(
      'Watching line 7 to Harbour. Next bus in 5 minutes, scheduled. With no live data, its arrival cannot be announced.',
    );
    expect(heard).toEqual([]);
  });

  test('A forgotten watch ends after two hours', () => {
    const {watch} = follow([scheduled(300)]);
    expect(advanceBusWatch(watch, [], 7_200_000).watch.state).toBe('watching');
    expect(advanceBusWatch(watch, [], 7_200_001).watch.state).toBe('ended');
  });

  test('Whatever the feed does, only fresh live data announces a bus, and no stage twice for a trip', () => {
    const arrival = fc
      .record({
        tripId: fc.constantFrom('a', 'b'),
        stopsAway: fc.option(fc.integer({min: 1, max: 4})),
        etaS: fc.integer({min: 0, max: 120}),
        source: fc.constantFrom('live', 'scheduled'),
        stale: fc.boolean(),
      })
      .map(fields => live(0, 0, fields));
    const answer = fc.uniqueArray(arrival, {selector: ({tripId}) => tripId});
    fc.assert(
      fc.property(fc.array(answer, {maxLength: 30}), answers => {
        let {watch} = startBusWatch('stop', LINE, [], 0);
        const announced: string[] = [];
        for (const arrivals of answers) {
          const change = advanceBusWatch(watch, arrivals, 0);
          watch = change.watch;
          if (change.say?.startsWith('Bus ')) {
            const {tripId} = watch;
            expect(arrivals).toContainEqual(
              expect.objectContaining({tripId, source: 'live', stale: false}),
            );
            announced.push(`${tripId} ${watch.state}`);
          }
        }
        expect(announced).toEqual([...new Set(announced)]);
      }),
      {seed: 8},
    );
  });
});

describe('Arrivals on the phone', () => {
  test('Age keeps growing, and past 90 seconds a time is stale', () => {
    const answer = [live(3, 200, {ageS: 60})];
    expect(agedArrivals(answer, 30_000)).toMatchObject([
      {etaS: 170, ageS: 90, stale: false},
    ]);
    expect(agedArrivals(answer, 31_000)).toMatchObject([
      {ageS: 91, stale: true},
    ]);
  });

  test('A clock set back makes nothing younger', () => {
    expect(agedArrivals([live(3, 200)], -60_000)).toEqual([live(3, 200)]);
  });

  test('A scheduled time never goes stale, and is dropped once well past', () => {
    expect(agedArrivals([scheduled(900), scheduled(100)], 200_000)).toEqual([
      scheduled(700),
    ]);
  });

  test('Lines are listed once for each destination, 7 before 12', () => {
    const twelve = {lineId: 'L12', lineName: '12', headsign: 'Airport'};
    const back = {...LINE, headsign: 'Depot'};
    expect(distinctLines([twelve, live(1, 1), back, SECOND_BUS])).toEqual([
      back,
      LINE,
      twelve,
    ]);
  });

  test('Waits are rounded down, and each time says how far it can be trusted', () => {
    expect([-5, 59, 119, 3600, 7500].map(waitWords)).toEqual([
      'under a minute',
      'under a minute',
      '1 minute',
      '1 hour',
      '2 hours 5 minutes',
    ]);
    expect(
      [live(2, 9), live(null, 9), live(2, 9, {stale: true}), scheduled(9)].map(
        sourceWords,
      ),
    ).toEqual(['live, 2 stops away', 'live', 'stale', 'scheduled']);
  });

  test('A stop with no lines says only its distance', () => {
    const stop = {id: 's', name: 'S', lat: 0, lng: 0, distanceM: 40};
    expect(busStopWords({...stop, lineNames: [], headsigns: []})).toEqual([
      '40 m',
    ]);
  });
});
