import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {ZipFile} from 'yazl';

import {readGtfs} from '../readGtfs';

export const STOP_TIMES =
  'trip_id,arrival_time,departure_time,stop_id,stop_sequence';
export const CALENDAR =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

/** Rows of stop_times.txt, from calls such as `A 10:00`. */
export const callsOf = (trip: string, ...calls: string[]) =>
  calls
    .map((call, i) => {
      const [stop, arrival = '', departure = arrival] = call.split(' ');
      return [trip, arrival, departure, stop, 10 * (i + 1)].join();
    })
    .join('\n');

export const stopTimes = (...calls: string[]) =>
  `${STOP_TIMES}\n${callsOf('t', ...calls)}`;

/** One bus a day through 2025, from A at 10:00 to E at 10:20, Berlin time. */
export const TABLES = {
  'agency.txt': 'agency_name,agency_timezone\nBuses,Europe/Berlin',
  'routes.txt': 'route_id,route_short_name,route_type\nr,7,3',
  'trips.txt': 'route_id,service_id,trip_id,trip_headsign\nr,daily,t,Zoo',
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon
A,Abbey,50.000,6
B,Bridge,50.001,6
C,Castle,50.004,6
D,Docks,50.005,6
E,Elms,50.006,6`,
  'stop_times.txt': stopTimes(
    'A 10:00',
    'B 10:05',
    'C 10:10',
    'D 10:15',
    'E 10:20',
  ),
  'calendar.txt': `${CALENDAR}\ndaily,1,1,1,1,1,1,1,20250101,20251231`,
};

type Tables = Record<string, string | Buffer | null>;

export function zipOf(tables: Tables, compress = true): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(tables)) {
    if (content !== null) {
      zip.addBuffer(Buffer.from(content), name, {compress});
    }
  }
  zip.end();
  return buffer(zip.outputStream);
}

export async function readZip(bytes: Buffer | string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'navmap-gtfs-'));
  try {
    writeFileSync(path.join(folder, 'feed.zip'), bytes);
    return await readGtfs(path.join(folder, 'feed.zip'));
  } finally {
    rmSync(folder, {recursive: true});
  }
}

/** Null takes a table out. */
export const tinyFeed = async (changes: Tables = {}) =>
  readZip(await zipOf({...TABLES, ...changes}));
