import path from 'node:path';

import type {CityParts} from '../city/parts';
import {InputError} from '../InputError';
import {changeCity, type StoredCity} from '../store/cityVersions';
import type {Database} from '../store/database';
import {readGtfs} from './gtfs/readGtfs';
import {buildOsmCity} from './osm/buildOsmCity';
import {readOsm} from './osm/readOsm';

export interface ImportOptions {
  /** Overrules the name that the map gives the city. */
  name?: string;
  /** `share` runs from 0 to 1, for the steps that can tell. */
  onProgress?: (step: string, share?: number) => void;
}

const ENDINGS = {
  map: /\.(osm|pbf|xml)(\.gz|\.bz2)?$/i,
  timetable: /\.zip$/i,
  team: /\.(csv|tsv|txt|geojson|json)$/i,
};

function sortFiles(files: string[]) {
  const stray = files.find(
    file => !Object.values(ENDINGS).some(ending => ending.test(file)),
  );
  if (stray !== undefined) {
    throw new InputError(
      `${stray}: navmap imports files that end in .osm.pbf, .osm, .zip (GTFS), .csv or .geojson. Save a spreadsheet as CSV first.`,
    );
  }
  const atMostOne = (kind: 'map' | 'timetable') => {
    const chosen = files.filter(file => ENDINGS[kind].test(file));
    if (chosen.length > 1) {
      throw new InputError(
        `A city has one ${kind}, and these are ${chosen.length}: ${chosen.join(', ')}. Merge them, or choose one.`,
      );
    }
    return chosen.at(0);
  };
  return {
    mapFile: atMostOne('map'),
    timetableFile: atMostOne('timetable'),
    teamFiles: files.filter(file => ENDINGS.team.test(file)),
  };
}

async function readMap(file: string, {name, onProgress}: ImportOptions) {
  const fileName = path.basename(file);
  const extract = await readOsm(file, share =>
    onProgress?.(`Reading ${fileName}`, share),
  );
  onProgress?.('Finding places, entrances and facilities');
  const city = buildOsmCity(extract, {name: fileName.split('.')[0]});
  return {...city, info: {...city.info, name: name ?? city.info.name}};
}

/** Reads and checks every file before anything is stored, so a fault in one leaves the city as it was. */
export async function importFiles(
  database: Database,
  files: string[],
  options: ImportOptions = {},
): Promise<StoredCity> {
  const {mapFile, timetableFile} = sortFiles(files);
  const read: CityParts = {};
  if (timetableFile) {
    options.onProgress?.(`Reading ${path.basename(timetableFile)}`);
    read.timetable = await readGtfs(timetableFile);
  }
  if (mapFile) {
    read.map = await readMap(mapFile, options);
  }
  options.onProgress?.('Storing the city');
  return changeCity(database, () => read);
}
