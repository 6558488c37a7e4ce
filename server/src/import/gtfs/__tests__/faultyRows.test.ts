import {summarise} from '../../../cli/summary';
import type {Timetable} from '../../../transit/timetable';
import {callsOf, TABLES, tinyFeed} from './tinyFeed';

/** The tiny feed with more trips, u0, u1 and so on. */
const withTrips = (...trips: string[][]) => ({
  'trips.txt': [
    TABLES['trips.txt'],
    ...trips.map((_, i) => `r,daily,u${i},`),
  ].join('\n'),
  'stop_times.txt': [
    TABLES['stop_times.txt'],
    ...trips.map((calls, i) => callsOf(`u${i}`, ...calls)),
  ].join('\n'),
});
const withStopB = (row: string) => TABLES['stops.txt'].replace(/^B.*/m, row);

const journeys = ({trips, calls, stops}: Timetable) =>
  trips.map(({firstCall, endCall}) =>
    [...calls.stop.subarray(firstCall, endCall)]
      .map(stop => stops[stop].id)
      .join(''),
  );

const SOUND = ['C 12:00', 'D 12:05'];
const BACKWARDS = ['A 11:00', 'B 10:55'];

test.each([
  ['goes back in time', BACKWARDS, [], 2, 'row 8, column arrival_time'],
  [
    'has no first time',
    ['A', 'B 11:05', 'C 11:10'],
    ['BC'],
    1,
    'row 7, column arrival_time',
  ],
  [
    'has no last time',
    ['A 11:00', 'B 11:05', 'C'],
    ['AB'],
    1,
    'row 9, column arrival_time',
  ],
  ['has no time at all', ['A', 'B'], [], 2, 'row 7, column arrival_time'],
  [
    'calls at an unknown stop',
    ['A 11:00', 'X 11:05', 'C 11:10'],
    ['AC'],
    1,
    'row 8, column stop_id',
  ],
])(
  'a trip that %s costs no other trip',
  async (_, calls, kept, rows, where) => {
    const timetable = await tinyFeed(withTrips(calls, SOUND));
    expect(journeys(timetable)).toEqual(['ABCDE', ...kept, 'CD']);
    expect(timetable.leftOut).toEqual({
      rows,
      first: [expect.stringContaining(`stop_times.txt, ${where}`)],
    });
  },
);

test('a trip that lost its end is not named by the stop before', async () => {
  const {stops} = await tinyFeed(withTrips(['A 11:00', 'B 11:05', 'C']));
  expect(stops[0].headsigns).toEqual(['Zoo']);
});

test.each([
  ['B,Bridge,121.4,31.2', 'row 3, column stop_lat: "121.4" is not between'],
  [
    'B,Bridge,50,6\nB,Barn,51,6',
    'row 4, column stop_id: "B" is in an earlier row',
  ],
  ['B,Bridge, north,50,6', 'row 3, column E: "6" is under no heading'],
  [
    'B,The "Old" Bridge,50,6',
    'row 3, column stop_name: A value that holds a double quote',
  ],
])('the stop %j is left out with its calls', async (row, fault) => {
  const timetable = await tinyFeed({'stops.txt': withStopB(row)});
  expect(journeys(timetable)).toEqual(['ACDE']);
  expect(timetable.leftOut!.rows).toBe(2);
  expect(timetable.leftOut!.first[0]).toContain(`stops.txt, ${fault}`);
});

test('rows keep their numbers after one that cannot be split', async () => {
  const withDocks = (name: string) =>
    tinyFeed({
      'stops.txt': withStopB('B,The "Old" Bridge,50,6').replace('Docks', name),
    });
  expect((await withDocks('Docks, west')).leftOut!.first[1]).toContain('row 5');
  await expect(withDocks('"Docks')).rejects.toThrow('row 5');
});

test('a stop with a garbled name keeps its buses', async () => {
  const timetable = await tinyFeed({
    'stops.txt': Buffer.from(withStopB('B,Brücke,50,6'), 'latin1'),
  });
  expect(journeys(timetable)).toEqual(['ABCDE']);
  expect(timetable.stops[1].name).toBe('Stop B');
  expect(timetable.leftOut).toEqual({
    rows: 1,
    first: [expect.stringContaining('is garbled')],
  });
});

test.each([
  ['its only frequency', ['A 00:00', 'B 00:05'], 0],
  ['its first stop', ['X 00:00', 'B 00:05', 'C 00:10'], 600],
])(
  'a repeating trip that loses %s is not run at wrong times',
  async (_, calls, headwayS) => {
    const timetable = await tinyFeed({
      ...withTrips(calls),
      'frequencies.txt': `trip_id,start_time,end_time,headway_secs\nu0,06:00,07:00,${headwayS}`,
    });
    expect(journeys(timetable)).toEqual(['ABCDE']);
  },
);

test('a repeating trip that loses a later stop still runs', async () => {
  const timetable = await tinyFeed({
    ...withTrips(['A 00:00', 'X 00:05', 'C 00:10']),
    'frequencies.txt':
      'trip_id,start_time,end_time,headway_secs\nu0,06:00,07:00,600',
  });
  expect(journeys(timetable)).toEqual(['ABCDE', 'AC']);
});

describe('of 105 stop times', () => {
  const withFaultyTrips = (count: number) =>
    tinyFeed(
      withTrips(
        ...Array.from({length: 50}, (_, i) => (i < count ? BACKWARDS : SOUND)),
      ),
    );

  test('20 faulty ones are counted in the summary, with the first five faults', async () => {
    const summary = summarise({timetable: await withFaultyTrips(10)});
    expect(summary).toContain('41 trips');
    expect(summary).toContain('20 rows of the timetable left out');
    expect(summary.match(/(?<=stop_times.txt, row )\d+/g)).toEqual([
      '8',
      '10',
      '12',
      '14',
      '16',
    ]);
  });

  test('22 are too many', async () => {
    await expect(withFaultyTrips(11)).rejects.toThrow(
      /22 of the 105 rows .* too many to leave out.\n.*row 8/,
    );
  });
});
