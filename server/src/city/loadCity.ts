import {applyTeamRecords} from '../import/team/applyTeamRecords';
import {createRouter} from '../routing/createRouter';
import type {StoredCity} from '../store/cityVersions';
import {createBusService} from '../transit/createBusService';
import type {BusFeed} from '../transit/watchBusFeed';
import {createBasemap} from './basemap';
import {createDirectory} from './createDirectory';
import {createLocator} from './createLocator';

/** Builds the indexes that answer requests. Undefined until a map has been imported. */
export function loadCity(
  {version, parts: {map, timetable, team}}: StoredCity,
  busFeed: BusFeed,
) {
  if (!map) {
    return undefined;
  }
  const records = applyTeamRecords(map.records, team);
  return {
    version,
    info: map.info,
    directory: createDirectory(records, map.info.centre),
    locate: createLocator(map.addresses, map.streets),
    router: createRouter(map.network, records, map.info.bounds),
    buses: createBusService(timetable, busFeed),
    tile: createBasemap(map.basemap).tile,
  };
}

export type City = NonNullable<ReturnType<typeof loadCity>>;
