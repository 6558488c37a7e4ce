import {createDirectory, createLocator, openRouter} from '@navmap/engine';

import {applyTeamRecords} from '../import/team/applyTeamRecords';
import type {StoredCity} from '../store/cityVersions';
import {type CityMap, infoOf} from '../store/parts';
import {createBusService} from '../transit/createBusService';
import type {BusFeed} from '../transit/watchBusFeed';
import {inSlices} from './inSlices';
import {hoursReaderFor} from './openingHours';
import {tileCutter} from './tileCutter';

export interface CityServices {
  busFeed: BusFeed;
  /** The file that the thread for tiles runs. */
  tileThread: string;
}

function* buildIndexes(
  map: CityMap,
  {version, parts: {timetable, team, choices}}: StoredCity,
  {busFeed, tileThread}: CityServices,
) {
  const info = infoOf(map, choices);
  const readHours = hoursReaderFor(info);
  const now = () => Date.now();
  const records = applyTeamRecords(map.records, team);
  yield;
  const directory = createDirectory(records, info.centre, {
    cityName: info.name,
    readHours,
    now,
  });
  yield;
  const locate = createLocator(map.addresses, map.streets);
  yield;
  const router = yield* openRouter(map.network, records, info.bounds, {
    mapped: map.records,
    readHours,
    now,
  });
  yield;
  const buses = createBusService(timetable, busFeed);
  const {tile, close} = tileCutter(map.basemap, tileThread);
  return {version, info, directory, locate, router, buses, tile, close};
}

/** Builds what answers requests. The last city goes on being served meanwhile. */
export const loadCity = (
  map: CityMap,
  stored: StoredCity,
  services: CityServices,
) => inSlices(buildIndexes(map, stored, services));

export type City = Awaited<ReturnType<typeof loadCity>>;
