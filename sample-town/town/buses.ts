import {stringify} from 'csv-stringify/sync';
import {buffer} from 'node:stream/consumers';
import {ZipFile} from 'yazl';

import {angleTo, gap, step, toLatLng, type Point} from './plane';
import {SIDEWALK_OFFSET_M, STRETCHES} from './streets';

const HEADWAY_S = 300;

/** `near` is a point on the road. */
const STOPS = {
  west: {name: 'West Gate', near: [-310, 32]},
  ferry: {name: 'Ferry Lane', near: [-235, 26]},
  park: {name: 'Linden Park', near: [-125, 34]},
  market: {name: 'Market Square', near: [25, 50]},
  high: {name: 'High Street', near: [180, 68]},
  tanners: {name: 'Tanners Row', near: [290, 95]},
  east: {name: 'East Gate', near: [365, 119]},
  willow: {name: 'Willow Crescent', near: [-60, -320]},
  weavers: {name: 'Weavers Road', near: [-65, -250]},
  bridge: {name: 'Town Bridge', near: [-54, -58]},
  church: {name: 'Church Street', near: [98, 130]},
  library: {name: 'City Library', near: [150, 199]},
  orchard: {name: 'Orchard Hill', near: [330, 248]},
} satisfies Record<string, {name: string; near: Point}>;
type StopName = keyof typeof STOPS;

// prettier-ignore
const LINES: {name: string; firstMinute: number; calls: StopName[]}[] = [
  {name: '1', firstMinute: 0, calls: ['west', 'ferry', 'park', 'market', 'high', 'tanners', 'east']},
  {name: '2', firstMinute: 2, calls: ['willow', 'weavers', 'bridge', 'market', 'church', 'library', 'orchard']},
];

const TRIPS = LINES.flatMap(line => [
  {line, side: 'out', calls: line.calls},
  {line, side: 'back', calls: line.calls.toReversed()},
]).map(trip => ({...trip, id: `${trip.line.name}-${trip.side}`}));

/** Buses keep right, so a stop is on the sidewalk to the right of the way to the next one. */
function kerbside(calls: StopName[], index: number): Point {
  const near: Point = STOPS[calls[index]].near;
  const [from, to] = STRETCHES.flatMap(({line}) =>
    line.slice(1).map((end, i) => [line[i], end]),
  ).reduce((best, piece) =>
    gap(piece[0], near) < gap(best[0], near) ? piece : best,
  );
  const travel = angleTo(
    STOPS[calls[index - 1] ?? calls[index]].near,
    STOPS[calls[index + 1] ?? calls[index]].near,
  );
  const angle = angleTo(from, to);
  const right = Math.cos(travel - angle) > 0 ? -1 : 1;
  return step({at: from, angle}, 0, right * SIDEWALK_OFFSET_M);
}

const clock = (minute: number, hour = '00') =>
  `${hour}:${String(minute).padStart(2, '0')}:00`;

function tables(): Record<string, object[]> {
  const stops = new Map(
    TRIPS.flatMap(({side, calls}) =>
      calls.map((call, i) => [
        `${call}-${side}`,
        {name: STOPS[call].name, ...toLatLng(kerbside(calls, i))},
      ]),
    ),
  );
  // prettier-ignore
  const everyDay = {monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1, saturday: 1, sunday: 1};
  return {
    agency: [
      {
        agency_name: 'Sample Town Buses (fictional)',
        agency_url: 'https://example.org',
        agency_timezone: 'Asia/Shanghai',
      },
    ],
    stops: [...stops].map(([id, {name, lat, lng}]) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lng,
      wheelchair_boarding: name === STOPS.tanners.name ? 2 : 1,
    })),
    routes: LINES.map(({name}) => ({
      route_id: name,
      route_short_name: name,
      route_type: 3,
    })),
    trips: TRIPS.map(({id, line, calls}) => ({
      route_id: line.name,
      service_id: 'daily',
      trip_id: id,
      trip_headsign: STOPS[calls.at(-1)!].name,
      wheelchair_accessible: line.name === '2' ? 1 : 0,
    })),
    stop_times: TRIPS.flatMap(({id, side, calls}) =>
      calls.map((call, i) => ({
        trip_id: id,
        arrival_time: clock(i),
        departure_time: clock(i),
        stop_id: `${call}-${side}`,
        stop_sequence: i + 1,
      })),
    ),
    frequencies: TRIPS.map(({id, line}) => ({
      trip_id: id,
      start_time: clock(line.firstMinute),
      end_time: clock(0, '24'),
      headway_secs: HEADWAY_S,
      exact_times: 1,
    })),
    calendar: [
      {
        service_id: 'daily',
        ...everyDay,
        start_date: 20200101,
        end_date: 29991231,
      },
    ],
  };
}

export function busesZip(): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, rows] of Object.entries(tables())) {
    // Stored, and dated in local time, so that the bytes are the same on every machine.
    zip.addBuffer(Buffer.from(stringify(rows, {header: true})), `${name}.txt`, {
      compress: false,
      mtime: new Date(2020, 0, 1),
      forceDosTimestamp: true,
    });
  }
  zip.end();
  return buffer(zip.outputStream);
}
