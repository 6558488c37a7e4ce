import type {TimetableStop} from '../../transit/timetable';
import type {Row} from '../table/Row';
import {accessIn, lookUp, readById} from './cells';
import {KNOCK_ON} from './Faults';
import type {FeedArchive} from './FeedArchive';

export type FeedStop = Omit<
  TimetableStop,
  'lineNames' | 'headsigns' | 'boardings'
>;

/** A row is checked only when a bus calls at it: gates and stairs in a station have no name or position. */
export async function readStops(feed: FeedArchive) {
  const {faults} = feed;
  const rows = await readById(feed, 'stops', row => row);
  const stops = new Map<Row, FeedStop | undefined>();

  function stopIn(row: Row): FeedStop {
    // What a platform leaves blank, its station may say.
    const station = rows.get(row.cell('parent_station'));
    const giving = (column: string) =>
      row.cell(column) ? row : (station ?? row);
    const lat = giving('stop_lat').latitude('stop_lat');
    const lng = giving('stop_lat').longitude('stop_lon');
    const id = row.cell('stop_id');
    const named = giving('stop_name');
    const platform = faults.text('stops', row, 'platform_code');
    const withPlatform = (name: string) =>
      platform && !name.endsWith(` ${platform}`)
        ? `${name}, platform ${platform}`
        : name;
    const name = faults.attempt(
      'stops',
      () => named.text('stop_name') || row.required('stop_name'),
    );
    const spokenName = faults.text(
      'stops',
      row.cell('tts_stop_name') ? row : named,
      'tts_stop_name',
    );
    const access =
      accessIn(row, 'wheelchair_boarding') ??
      (station && accessIn(station, 'wheelchair_boarding'));
    return {
      id,
      name: withPlatform(name ?? `Stop ${id}`),
      lat,
      lng,
      ...(spokenName && {spokenName: withPlatform(spokenName)}),
      ...(access && {access}),
      ...(station && {stationId: station.cell('stop_id')}),
    };
  }

  return {
    stopOf(call: Row): FeedStop {
      const row = lookUp(call, 'stop_id', rows, 'stops.txt');
      if (!stops.has(row)) {
        stops.set(
          row,
          faults.attempt('stops', () => stopIn(row)),
        );
      }
      const stop = stops.get(row);
      if (!stop) {
        throw KNOCK_ON;
      }
      return stop;
    },
    countCalledAt: () => stops.size,
  };
}
export type FeedStops = Awaited<ReturnType<typeof readStops>>;
