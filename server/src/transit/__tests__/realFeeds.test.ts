import {readFileSync} from 'node:fs';

import {describeWithRealData, realFile} from '../../__tests__/realData';
import {readGtfs} from '../../import/gtfs/readGtfs';
import {createBusService} from '../createBusService';
import {feedOf, NO_FEED} from './liveFeed';

const readings: Record<string, ReturnType<typeof readGtfs>> = {};
const timetableOf = (name: string) =>
  (readings[name] ??= readGtfs(realFile(`${name}.gtfs.zip`)));

function feedNamed(name: string) {
  return async (stop: string, time: string, feed = NO_FEED) => {
    return createBusService(await timetableOf(name), feed, () =>
      Date.parse(time),
    ).arrivals(stop)!;
  };
}

describeWithRealData('Redding, with its recorded live feed', () => {
  const answer = feedNamed('redding');
  const recorded = () =>
    feedOf(
      Date.parse('2025-06-08T21:08:30Z') / 1000,
      readFileSync(realFile('redding.trip-updates.pb')),
      readFileSync(realFile('redding.vehicle-positions.pb')),
    );
  const tripId = '28c61524-6da8-4506-9a92-22f2f6e91872';

  test('the 99X, due at 14:25, is expected at 14:34:01 and has this stop next', async () => {
    const {arrivals} = await answer('9902', '2025-06-08T21:08:30Z', recorded());
    expect(arrivals[0]).toEqual({
      lineId: '24',
      lineName: '99X',
      headsign: 'Southbound',
      tripId,
      access: 'unknown',
      etaS: 1531,
      stopsAway: 1,
      source: 'live',
      ageS: 29,
      stale: false,
    });
  });

  test('its delay of 9 minutes 1 second carries on to the 15:25 stop', async () => {
    const {arrivals} = await answer('9901', '2025-06-08T21:08:30Z', recorded());
    expect(arrivals[0]).toMatchObject({tripId, etaS: 5131, stopsAway: 2});
  });

  test('two minutes later the same data is stale', async () => {
    const {arrivals} = await answer('9902', '2025-06-08T21:10:30Z', recorded());
    expect(arrivals[0]).toMatchObject({tripId, ageS: 149, stale: true});
  });

  test("Monday's first bus skips the stop that the feed says it skips", async () => {
    const first = '53ab28c1-7d64-4c35-8976-32f75654ef6c';
    const trips = async (stop: string, feed = NO_FEED) =>
      (await answer(stop, '2025-06-08T21:08:30Z', feed)).arrivals.map(
        one => one.tripId,
      );
    expect(await trips('3027')).toContain(first);
    expect(await trips('3027', recorded())).not.toContain(first);
    expect(await trips('3025', recorded())).toContain(first);
  });
});

describeWithRealData('Helsinki, whose timetable is for one day', () => {
  const answer = feedNamed('helsinki');
  const HAKANIEMI = '1111116';
  const firstTwo = async (time: string) =>
    (await answer(HAKANIEMI, time)).arrivals
      .slice(0, 2)
      .map(one => [one.lineName, one.etaS]);

  test('the morning buses are those of the timetable', async () => {
    expect(await firstTwo('2022-02-22T08:00:30+02:00')).toEqual([
      ['75', 90],
      ['66', 150],
    ]);
  });

  test('its night buses run on into the next date', async () => {
    expect(await firstTwo('2022-02-23T01:00:30+02:00')).toEqual([
      ['615', 30],
      ['61N', 150],
    ]);
  });

  test('stop 1020112 and 108 trips take no wheelchair, and no row is faulty', async () => {
    const {stops, trips, leftOut} = await timetableOf('helsinki');
    expect(stops.find(({id}) => id === '1020112')!.access).toBe('no');
    expect(trips.filter(({access}) => access === 'no').length).toBe(108);
    expect(leftOut).toBeUndefined();
  });

  test('later it says that it has run out', async () => {
    expect(await answer(HAKANIEMI, '2022-02-25T08:00+02:00')).toEqual({
      arrivals: [],
      timetableEnded: true,
      feed: 'none',
    });
  });
});

describeWithRealData('the reference feed', () => {
  const answer = feedNamed('reference-sample');

  test('frequencies change from half-hourly to every ten minutes at 8:00', async () => {
    const {arrivals} = await answer('NANAA', '2007-06-05T07:30-07:00');
    expect(
      arrivals
        .filter(({tripId}) => tripId.startsWith('CITY1'))
        .map(({etaS}) => etaS / 60),
    ).toEqual([5, 35, 45]);
  });

  test('nothing runs on the day that its calendar takes out', async () => {
    expect(await answer('NANAA', '2007-06-04T07:30-07:00')).toMatchObject({
      arrivals: [],
      timetableEnded: false,
    });
  });

  test('the weekend line runs on a Saturday and not on a Tuesday', async () => {
    const lines = async (day: string) =>
      (await answer('AMV', `${day}T09:00-07:00`)).arrivals.map(
        one => one.lineName,
      );
    expect(await lines('2007-06-09')).toEqual(['50', '50']);
    expect(await lines('2007-06-05')).toEqual([]);
  });
});
