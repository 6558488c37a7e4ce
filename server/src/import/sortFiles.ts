import {InputError} from '../InputError';

const ENDINGS = {
  map: /\.(osm|pbf|xml)(\.gz|\.bz2)?$/i,
  timetable: /\.zip$/i,
  team: /\.(csv|tsv|txt|geojson|json)$/i,
};

export function sortFiles(files: string[]) {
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
