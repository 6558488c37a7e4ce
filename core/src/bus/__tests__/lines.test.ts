import {busStopLabel, sourceWords, waitWords} from '../../phrases';
import {agedArrivals, distinctLines} from '..';
import {LINE, live, scheduled, SECOND_BUS} from './someBuses';

const HERE = live(1, 0, {atStop: true});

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

  test('A bus is at the stop only while the answer is new', () => {
    expect(agedArrivals([HERE], 15_000)[0].atStop).toBe(true);
    expect(agedArrivals([HERE], 16_000)[0].atStop).toBeUndefined();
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

  test("A busy stop's row is short, and gives its direction first", () => {
    const lineNames = Array.from({length: 60}, (_, i) => `${i + 1}`);
    const stop = {
      name: 'Hbf',
      spokenName: 'Hauptbahnhof',
      access: 'no',
      lineNames,
      headsigns: lineNames.map(name => `Town ${name}`),
    };
    expect(busStopLabel(stop, '40 m, east', 'blind')).toBe(
      'Hauptbahnhof, towards Town 1, Town 2 and others, lines 1, 2, 3, 4, 5 and 55 more, 40 m, east, no wheelchair boarding',
    );
  });
});
