import type {StoredCity} from '../store/cityVersions';
import {createBusService} from '../transit/createBusService';
import type {BusFeed} from '../transit/watchBusFeed';
import {createBasemap} from './basemap';
import {createDirectory} from './createDirectory';
import {createLocator} from './createLocator';

/** Builds the indexes that answer requests. Undefined until a map has been imported. */
export function loadCity(
  {version, parts: {map, timetable}}: StoredCity,
  busFeed: BusFeed,
) {
  if (!map) {
    return undefined;
  }
  const {records} = map;
  return {
    version,
    info: map.info,
    directory: createDirectory(records, map.info.centre),
    locate: createLocator(map.addresses, map.streets),
    buses: createBusService(timetable, busFeed),
    tile: createBasemap(map.basemap).tile,
  };
}

export type City = NonNullable<ReturnType<typeof loadCity>>;
