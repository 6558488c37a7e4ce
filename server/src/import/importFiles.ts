import path from 'node:path';

import type {CityParts} from '../store/parts';
import {InputError} from '../InputError';
import {buildNetwork} from './network/buildNetwork';
import {changeCity} from '../store/cityVersions';
import type {Database} from '../store/database';
import {readGtfs} from './gtfs/readGtfs';
import {buildOsmCity} from './osm/buildOsmCity';
import {readOsm} from './osm/readOsm';
import {withGuessedDoors} from './team/guessDoors';
import {mergeTeamRecords} from './team/mergeTeamRecords';
import {readTeamFiles} from './team/readTeamFiles';

interface ImportOptions {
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
  onProgress?.('Building the walking network');
  return {
    ...city,
    info: {...city.info, name: name ?? city.info.name},
    network: buildNetwork(extract, city.records),
  };
}

/** Reads and checks every file before anything is stored, so a fault in one leaves the city as it was. */
export async function importFiles(
  database: Database,
  files: string[],
  options: ImportOptions = {},
) {
  const {name, onProgress} = options;
  const {mapFile, timetableFile, teamFiles} = sortFiles(files);
  if (name !== undefined && !(mapFile && name.trim())) {
    throw new InputError('--name needs a name, and a map to give it to.');
  }

  // The quickest first, so that a slip in a spreadsheet is not found after a long wait.
  const rows = teamFiles.length > 0 && (await readTeamFiles(teamFiles));
  const read: CityParts = {};
  if (timetableFile) {
    onProgress?.(`Reading ${path.basename(timetableFile)}`);
    read.timetable = await readGtfs(timetableFile);
  }
  if (mapFile) {
    read.map = await readMap(mapFile, options);
  }

  onProgress?.('Checking and storing the city');
  let teamChanges: string | undefined;
  const {parts} = await changeCity(database, current => {
    if (read.map?.lacksRelations && current.map?.lacksRelations === false) {
      throw new InputError(
        `${path.basename(mapFile!)}: The file is cut off, or saved without its relations, so it lacks buildings that the city now has. Download or save it again, with them.`,
      );
    }
    if (!rows) {
      return read.map && current.team
        ? {...read, team: withGuessedDoors(read.map, current.team)}
        : read;
    }
    const map = read.map ?? current.map;
    if (!map) {
      throw new InputError(
        'Your records add to a map, and there is none yet. Import a map (.osm.pbf or .osm) first, or with them.',
      );
    }
    const {team, summary} = mergeTeamRecords(
      {records: map.records, bounds: map.info.bounds},
      current.team,
      rows,
    );
    teamChanges = summary;
    return {...read, team: withGuessedDoors(map, team)};
  });
  return {parts, teamChanges};
}
