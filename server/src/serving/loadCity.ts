import {setImmediate as letRequestsIn} from 'node:timers/promises';

import {createDirectory, createLocator, createRouter} from '@navmap/engine';

import {applyTeamRecords} from '../import/team/applyTeamRecords';
import type {StoredCity} from '../store/cityVersions';
import {createBusService} from '../transit/createBusService';
import type {BusFeed} from '../transit/watchBusFeed';
import {createBasemap} from './basemap';

/** The last city goes on being served while the next is built, so no request waits for more than a step. */
async function step<T>(build: () => T): Promise<T> {
  await letRequestsIn();
  return build();
}

/** Builds the indexes that answer requests. Undefined until a map has been imported. */
export async function loadCity(
  {version, parts: {map, timetable, team}}: StoredCity,
  busFeed: BusFeed,
) {
  if (!map) {
    return undefined;
  }
  const {info, addresses, streets, network} = map;
  const records = await step(() => applyTeamRecords(map.records, team));
  return {
    version,
    info,
    directory: await step(() => createDirectory(records, info.centre)),
    locate: await step(() => createLocator(addresses, streets)),
    router: await step(() => createRouter(network, records, info.bounds)),
    buses: await step(() => createBusService(timetable, busFeed)),
    tile: createBasemap(map.basemap).tile,
  };
}

export type City = NonNullable<Awaited<ReturnType<typeof loadCity>>>;
