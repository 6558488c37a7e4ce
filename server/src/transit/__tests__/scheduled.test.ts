import {
  CALENDAR,
  STOP_TIMES,
  stopTimes,
  tinyFeed,
} from '../../import/gtfs/__tests__/tinyFeed';
import {createBusService} from '../createBusService';
import {NO_FEED} from './liveFeed';

async function serviceAt(time: string, changes = {}) {
  return createBusService(await tinyFeed(changes), NO_FEED, () =>
    Date.parse(time),
  );
}

const minutesTo = async (stop: string, time: string, changes = {}) =>
  (await serviceAt(time, changes))
    .arrivals(stop)!
    .arrivals.map(({etaS}) => etaS / 60);

test("a time is in the agency's zone, and marked as scheduled", async () => {
  expect((await serviceAt('2025-06-10T08:00Z')).arrivals('B')).toEqual({
    arrivals: [
      {
        lineId: 'r',
        lineName: '7',
        headsign: 'Zoo',
        tripId: 't',
        access: 'unknown',
        etaS: 300,
        stopsAway: null,
        source: 'scheduled',
        ageS: null,
        stale: false,
      },
    ],
    timetableEnded: false,
    feed: 'none',
  });
});

test.each(['2025-03-30T00:00+01:00', '2025-10-26T00:00+02:00'])(
  'on %s, when the clocks change, the 10:00 bus leaves at 10:00',
  async midnight => {
    const hours = midnight.endsWith('+01:00') ? 9 : 11;
    expect(await minutesTo('A', midnight)).toEqual([hours * 60]);
  },
);

test("a time past 24:00 belongs to the day before's service", async () => {
  const fridayNights = {
    'stop_times.txt': stopTimes('A 23:50', 'B 25:10', 'C 25:20'),
    'calendar.txt': `${CALENDAR}\ndaily,0,0,0,0,1,0,0,20250101,20251231`,
  };
  expect(await minutesTo('B', '2025-06-14T01:00+02:00', fridayNights)).toEqual([
    10,
  ]);
  expect(await minutesTo('B', '2025-06-13T01:00+02:00', fridayNights)).toEqual(
    [],
  );
});

test('calendar exceptions take a day out and put one in', async () => {
  const changes = {
    'calendar_dates.txt':
      'service_id,date,exception_type\ndaily,20250610,2\ndaily,20260105,1',
  };
  expect(await minutesTo('A', '2025-06-10T09:00+02:00', changes)).toEqual([]);
  expect(await minutesTo('A', '2026-01-05T09:00+01:00', changes)).toEqual([60]);
});

test('a frequency gives runs with ids of their own, up to but not at its end', async () => {
  const changes = {
    'frequencies.txt':
      'trip_id,start_time,end_time,headway_secs\nt,06:00:00,07:00:00,1200',
    'calendar.txt': `${CALENDAR}\ndaily,1,1,1,1,1,1,1,20250610,20250610`,
  };
  const service = await serviceAt('2025-06-10T06:22+02:00', changes);
  expect(service.arrivals('B')!.arrivals).toMatchObject([
    {tripId: 't@06:20:00', etaS: 180},
    {tripId: 't@06:40:00', etaS: 1380},
  ]);
});

test('a bus that waits at the stop stays listed until it leaves', async () => {
  const changes = {
    'stop_times.txt': stopTimes('A 10:00', 'B 10:05 10:15', 'C 10:20'),
  };
  expect(await minutesTo('B', '2025-06-10T10:14+02:00', changes)).toEqual([0]);
});

test('nobody gets on at a last stop, or where the timetable forbids it', async () => {
  const service = await serviceAt('2025-06-10T09:00+02:00', {
    'stop_times.txt': `${STOP_TIMES},pickup_type\nt,10:00,10:00,A,1,0\nt,10:05,10:05,B,2,1\nt,10:10,10:10,C,3,0`,
  });
  expect(service.arrivals('B')!.arrivals).toEqual([]);
  expect(service.arrivals('C')!.arrivals).toEqual([]);
  expect(service.stopsNear({lat: 50, lng: 6}).stops.map(({id}) => id)).toEqual([
    'A',
  ]);
});

test('a loop is listed for its next visit to the stop', async () => {
  const loop = {
    'stop_times.txt': stopTimes(
      'A 10:00',
      'B 10:05',
      'C 10:10',
      'B 10:15',
      'A 10:20',
    ),
  };
  expect(await minutesTo('B', '2025-06-10T10:00+02:00', loop)).toEqual([5]);
  expect(await minutesTo('B', '2025-06-10T10:06+02:00', loop)).toEqual([9]);
});

test('a timetable has run out only once its last bus has gone', async () => {
  const night = {'stop_times.txt': stopTimes('A 24:30', 'B 24:40')};
  const ended = async (time: string) =>
    (await serviceAt(time, night)).arrivals('A')!.timetableEnded;
  expect(await ended('2026-01-01T00:10+01:00')).toBe(false);
  expect(await ended('2026-01-01T00:31+01:00')).toBe(true);
});

test('stops come nearest first, with their lines and destinations', async () => {
  const service = await serviceAt('2025-06-10T09:00+02:00');
  const {stops} = service.stopsNear({lat: 50.0041, lng: 6});
  expect(stops.map(({id}) => id).join('')).toBe('CDBA');
  expect(stops[0]).toEqual({
    id: 'C',
    name: 'Castle',
    lat: 50.004,
    lng: 6,
    access: 'unknown',
    distanceM: 11,
    lineNames: ['7'],
    headsigns: ['Zoo'],
  });
  expect(service.stopsNear({lat: 50.1, lng: 6})).toEqual({stops: []});
  expect(service.arrivals('nowhere')).toBeUndefined();
});

test('a city with no timetable says so', () => {
  const service = createBusService(undefined, NO_FEED);
  expect(service.stopsNear({lat: 50, lng: 6})).toEqual({
    stops: [],
    noTimetable: true,
  });
  expect(service.arrivals('A')).toBeUndefined();
});

test('a list that is cut short says how many more stops there are', async () => {
  const ids = Array.from({length: 24}, (_, i) => `s${i}`);
  const service = await serviceAt('2025-06-10T09:00+02:00', {
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon',
      ...ids.map(id => `${id},Bay,50,6`),
    ].join('\n'),
    'stop_times.txt': stopTimes(...ids.map(id => `${id} 10:00`)),
  });
  const {stops, more} = service.stopsNear({lat: 50, lng: 6});
  expect([stops.length, more]).toEqual([20, 3]);
});
