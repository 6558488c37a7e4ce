import {InputError} from '../../../InputError';
import {formatClock} from '../../../transit/timetable';
import {readGtfs} from '../readGtfs';
import {
  CALENDAR,
  callsOf,
  readZip,
  STOP_TIMES,
  stopTimes,
  TABLES,
  tinyFeed,
  zipOf,
} from './tinyFeed';

const eachTable = (change: (name: string, text: string) => [string, any]) =>
  Object.fromEntries(
    Object.entries(TABLES).map(([n, text]) => change(n, text)),
  );

async function expectRefusal(reading: Promise<unknown>, message: string) {
  await expect(reading).rejects.toThrow(InputError);
  await expect(reading).rejects.toThrow(message);
}

describe('GTFS as agencies publish it', () => {
  test.each<[string, (name: string, text: string) => [string, any]]>([
    ['in a folder', (name, text) => [`export/gtfs/${name}`, text]],
    ['with upper-case file names', (name, text) => [name.toUpperCase(), text]],
    ['with a byte-order mark', (name, text) => [name, `\uFEFF${text}`]],
    [
      'with CRLF and empty rows',
      (name, text) => [name, text.replaceAll('\n', '\r\n,,\r\n\r\n')],
    ],
    ['with CR alone', (name, text) => [name, text.replaceAll('\n', '\r')]],
    [
      'with spaces after commas',
      (name, text) => [name, text.replaceAll(',', ', ')],
    ],
    [
      'with every cell quoted',
      (name, text) => [name, text.replace(/[^,\n]+/g, '"$&"')],
    ],
    [
      'with semicolons and decimal commas',
      (name, text) => [name, text.replaceAll(',', ';').replaceAll('.', ',')],
    ],
    ['with tabs', (name, text) => [name, text.replaceAll(',', '\t')]],
    [
      'with a title and upper-case headers',
      (name, text) => [
        name,
        `Winter timetable\n\n${text.replace(/.*/, line => line.toUpperCase())}`,
      ],
    ],
    [
      'with every row twice',
      (name, text) => [name, text.replace(/\n.+/g, '$&$&')],
    ],
    [
      'with columns in another order',
      (name, text) => [
        name,
        text.replace(/.+/g, line => line.split(',').reverse().join()),
      ],
    ],
  ])('a feed %s reads the same', async (_, change) => {
    expect(await readZip(await zipOf(eachTable(change)))).toEqual(
      await tinyFeed(),
    );
  });

  test('files that macOS adds, and empty optional tables, are passed over', async () => {
    const extras = {
      '__MACOSX/._stops.txt': '\0\x05',
      'frequencies.txt': '',
      'calendar_dates.txt': '\r\n',
    };
    expect(await tinyFeed(extras)).toEqual(await tinyFeed());
  });

  test('an option saved as 1.0 is 1, and one that GTFS lacks is refused', async () => {
    const withOptions = (one: string) =>
      tinyFeed({
        'trips.txt': `route_id,service_id,trip_id,direction_id\nr,daily,t,${one}`,
        'frequencies.txt': `trip_id,start_time,end_time,headway_secs,exact_times\nt,10:00,11:00,600,${one}`,
        'stop_times.txt': `${STOP_TIMES},pickup_type\nt,10:00,,A,1,${one}\nt,10:05,,B,2,\nt,10:10,,C,3,`,
      });
    const {trips, stops} = await withOptions('1.0');
    expect(trips).toMatchObject([{direction: 1, frequencies: [{exact: true}]}]);
    expect(stops.map(({boardings}) => boardings.length)).toEqual([0, 1, 0]);
    await expectRefusal(
      withOptions('2'),
      'trips.txt, row 2, column direction_id',
    );
  });

  test('a page that a web server added after the zip is passed over', async () => {
    const page = Buffer.from('<html>Thank you</html>'.repeat(5000));
    expect(await readZip(Buffer.concat([await zipOf(TABLES), page]))).toEqual(
      await tinyFeed(),
    );
  });

  test('stop times may come in any order', async () => {
    const [header, ...rows] = TABLES['stop_times.txt'].split('\n');
    const {calls, stops} = await tinyFeed({
      'stop_times.txt': [header, ...rows.reverse()].join('\n'),
    });
    expect([...calls.stop].map(stop => stops[stop].id).join('')).toBe('ABCDE');
  });

  test('blank stop times are filled in by distance', async () => {
    const {calls} = await tinyFeed({
      'stop_times.txt': stopTimes('A 10:00', 'B', 'C', 'D 10:10'),
    });
    expect([...calls.arrivalS].map(formatClock)).toEqual([
      '10:00:00',
      '10:02:00',
      '10:08:00',
      '10:10:00',
    ]);
  });

  test('extended bus types are read, and trams, trains and ferries are not', async () => {
    const types = [0, 2, 3, 4, 11, 109, 200, 700, 704, 800, 900];
    const {lines} = await tinyFeed({
      'routes.txt': `route_id,route_long_name,route_type\n${types.map(n => `${n},Line ${n},${n}`).join('\n')}`,
      'trips.txt': `route_id,service_id,trip_id\n${types.map(n => `${n},daily,${n}`).join('\n')}`,
      'stop_times.txt': [
        STOP_TIMES,
        ...types.map(n => callsOf(`${n}`, 'A 10:00', 'B 10:05')),
      ].join('\n'),
    });
    expect(lines.map(({name}) => name)).toEqual(
      [3, 11, 200, 700, 704, 800].map(n => `Line ${n}`),
    );
  });

  test('a platform takes what it lacks from its station, which is no stop itself', async () => {
    const {stops} = await tinyFeed({
      'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code
A,,,,0,S,2
B,Bridge,50.1,6,,,
S,Bus station,50,6,1,,
N,,,,3,S,`,
      'stop_times.txt': stopTimes('A 10:00', 'B 10:05'),
    });
    expect(stops).toMatchObject([
      {id: 'A', name: 'Bus station, platform 2', lat: 50, lng: 6},
      {id: 'B'},
    ]);
  });

  test('calendar_dates.txt is enough for a calendar', async () => {
    const timetable = await tinyFeed({
      'calendar.txt': null,
      'calendar_dates.txt':
        'service_id,date,exception_type\ndaily,20250704,1\ndaily,20250901,2',
    });
    expect(timetable.lastDay).toBe('2025-07-04');
  });

  test('a trip with no headsign is named by its last stop', async () => {
    const {stops} = await tinyFeed({
      'trips.txt': 'route_id,service_id,trip_id\nr,daily,t',
    });
    expect(stops[0].headsigns).toEqual(['Elms']);
  });
});

describe('a wrong feed', () => {
  const stops = (row: string) => TABLES['stops.txt'].replace(/^B.*/m, row);
  test.each<[Record<string, any>, string]>([
    [{'stops.txt': null}, 'feed.zip: It has no stops.txt'],
    [{'calendar.txt': null}, 'neither calendar.txt nor calendar_dates.txt'],
    [{'old/stops.txt': TABLES['stops.txt']}, 'holds stops.txt twice'],
    [{'routes.txt': 'route_id,route_type\nr,0'}, 'It has no bus trips'],
    [
      {'agency.txt': 'agency_timezone\nBerlin'},
      'agency.txt, row 2, column agency_timezone: "Berlin" is not a time zone',
    ],
    [
      {'stops.txt': stops('B,"Bridge,50,6')},
      'stops.txt, row 3, column stop_name: A double quote is not closed',
    ],
    [
      {'trips.txt': 'route_id,service_id,trip_id\nr,never,t'},
      'trips.txt, row 2, column service_id: "never" is not in either calendar',
    ],
    [
      {'calendar.txt': `${CALENDAR}\ndaily,1,1,1,1,1,1,1,20250231,20251231`},
      'calendar.txt, row 2, column start_date: "20250231" is not a date',
    ],
    [
      {'stop_times.txt': stopTimes('A 10:00', 'X 10:05')},
      'stop_times.txt, row 3, column stop_id: "X" is not in stops.txt',
    ],
    [
      {'stop_times.txt': stopTimes('A 10:00', 'B 10:65')},
      'row 3, column arrival_time: "10:65" is not a time',
    ],
    [
      {'stop_times.txt': stopTimes('A 10:00', 'B')},
      "row 3, column arrival_time: A trip's first and last stops need a time",
    ],
    [
      {'stop_times.txt': stopTimes('A 23:58', 'B 00:03')},
      'row 3, column arrival_time: It is before the bus leaves an earlier stop',
    ],
    [
      {
        'frequencies.txt':
          'trip_id,start_time,end_time,headway_secs\nt,06:00,07:00,0',
      },
      'frequencies.txt, row 2, column headway_secs',
    ],
  ])('is refused with its cause (%#)', (changes, message) =>
    expectRefusal(tinyFeed(changes), message),
  );

  test('a missing, empty, wrong or cut-off file is refused', async () => {
    await expectRefusal(
      readGtfs('missing.zip'),
      'missing.zip: The file cannot be read',
    );
    for (const bytes of [
      '',
      '<html>',
      (await zipOf(TABLES)).subarray(0, 500),
    ]) {
      await expectRefusal(readZip(bytes), 'not a zip archive, or is cut off');
    }
  });

  test('a zip inside a zip is named', async () => {
    const outer = await zipOf({'bus/gtfs.zip': await zipOf(TABLES)}, false);
    await expectRefusal(readZip(outer), 'It holds another zip, "bus/gtfs.zip"');
  });

  test('a changed byte is caught by the checksum', async () => {
    const zip = await zipOf(TABLES, false);
    zip.write('9', zip.indexOf('10:20') + 4);
    await expectRefusal(readZip(zip), 'wrong checksum for stop_times.txt');
  });

  test.each([
    [2 ** 31, 'and the limit is 1024 MB'],
    [10, 'damaged'],
  ])(
    'a table that says it unpacks to %d bytes is refused',
    async (size, message) => {
      const zip = await zipOf(TABLES);
      const SIZE_BEFORE_NAME = 22;
      zip.writeUInt32LE(
        size,
        zip.lastIndexOf('stop_times.txt') - SIZE_BEFORE_NAME,
      );
      await expectRefusal(readZip(zip), message);
    },
  );
});
