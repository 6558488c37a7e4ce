import type {LatLng} from '@navmap/core';

import type {Row} from '../table/Row';
import {lookUp, newId} from './cells';
import type {FeedArchive} from './FeedArchive';

export interface FeedStop extends LatLng {
  id: string;
  name: string;
}

/** A row is checked only when a bus calls at it: gates and stairs in a station have no name or position. */
export async function readStops(feed: FeedArchive) {
  const rows = new Map<string, Row>();
  await feed.read('stops', row => rows.set(newId(row, 'stop_id', rows), row));
  return {
    rowOf: (call: Row) => lookUp(call, 'stop_id', rows, 'stops.txt'),

    stopIn(row: Row): FeedStop {
      // What a platform leaves blank, its station may say.
      const station = rows.get(row.cell('parent_station')) ?? row;
      const named = row.cell('stop_name') ? row : station;
      const placed = row.cell('stop_lat') ? row : station;
      const name = named.text('stop_name') || row.required('stop_name');
      const platform = row.text('platform_code');
      return {
        id: row.cell('stop_id'),
        name:
          platform && !name.endsWith(` ${platform}`)
            ? `${name}, platform ${platform}`
            : name,
        lat: placed.latitude('stop_lat'),
        lng: placed.longitude('stop_lon'),
      };
    },
  };
}
export type FeedStops = Awaited<ReturnType<typeof readStops>>;
