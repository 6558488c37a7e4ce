import path from 'node:path';

import {readGtfs} from '../import/gtfs/readGtfs';
import {sortFiles} from '../import/sortFiles';
import {keepFile} from '../import/sourceFile';
import {withGuessedDoors} from '../import/team/guessDoors';
import {mergeTeamRecords} from '../import/team/mergeTeamRecords';
import {readTeamFiles} from '../import/team/readTeamFiles';
import {InputError} from '../InputError';
import {changeCity, type StoredCity} from '../store/cityVersions';
import {describeDamage} from '../store/damage';
import type {Database} from '../store/database';
import type {Choices, CityParts, Sources} from '../store/parts';
import {type Builder, buildMap} from './buildMap';
import {runHere} from './jobs';
import {isElsewhere, lossByMap, lossByTimetable} from './losses';
import {rebuildParts} from './rebuildCity';

interface ImportOptions extends Partial<Builder> {
  choices?: Choices;
  /** Stores the files whatever is lost by it. */
  replace?: boolean;
}

type Files = ReturnType<typeof sortFiles>;

async function readFiles(
  {mapFile, timetableFile, teamFiles}: Files,
  builder: Builder,
) {
  // The quickest first, so that a slip in a spreadsheet is not found after a long wait.
  const rows = teamFiles.length > 0 && (await readTeamFiles(teamFiles));
  const read: CityParts & Sources = {};
  if (timetableFile) {
    builder.onProgress(`Reading ${path.basename(timetableFile)}`);
    read.timetable = await readGtfs(timetableFile);
    read.timetable_source = await keepFile(timetableFile);
  }
  if (mapFile) {
    read.map = await buildMap(mapFile, builder);
    read.map_source = await keepFile(mapFile);
  }
  return {rows, read};
}

function refuseLosses(stored: CityParts, read: CityParts, files: Files) {
  function refuse(file: string | undefined, loss: string | undefined) {
    if (loss) {
      throw new InputError(
        `${path.basename(file!)}: ${loss} Nothing was stored. If you mean it, add --replace.`,
      );
    }
  }
  if (stored.map && read.map) {
    refuse(files.mapFile, lossByMap(stored.map, read.map));
  }
  if (stored.timetable && read.timetable) {
    const map = read.map ?? stored.map;
    refuse(
      files.timetableFile,
      lossByTimetable(stored.timetable, read.timetable, map, Date.now()),
    );
  }
}

/** Reads and checks every file before anything is stored, so a fault in one leaves the city as it was. */
export async function importFiles(
  database: Database,
  fileNames: string[],
  options: ImportOptions = {},
) {
  const {choices = {}, replace, runJob = runHere} = options;
  const builder = {runJob, onProgress: options.onProgress ?? (() => {})};
  const files = sortFiles(fileNames);
  const {rows, read} = await readFiles(files, builder);
  let teamChanges: string | undefined;
  let notes: string[] = [];

  /** What is stored, as far as it can be had. An old part that will not build must not keep a new one out. */
  async function readable(current: StoredCity): Promise<CityParts> {
    const parts = {...current.parts};
    notes = [];
    for (const kind of Object.keys(current.unread) as (keyof CityParts)[]) {
      try {
        const rebuilt = await rebuildParts(database, current, builder, [kind]);
        Object.assign(parts, rebuilt.parts);
        notes.push(...(read[kind] ? [] : rebuilt.notes));
      } catch (error) {
        if (!(read[kind] && error instanceof InputError)) {
          throw error;
        }
      }
    }
    return parts;
  }

  builder.onProgress('Checking and storing the city');
  const city = await changeCity(database, async current => {
    const stored = await readable(current);
    if (!replace) {
      refuseLosses(stored, read, files);
    }
    const next = {...stored, ...read};
    // Another city does not inherit this one's name.
    const hasMoved =
      stored.choices &&
      stored.map &&
      read.map &&
      isElsewhere(stored.map, read.map);
    if (hasMoved || Object.keys(choices).length > 0) {
      next.choices = {...(!hasMoved && stored.choices), ...choices};
    }
    if (rows) {
      if (!next.map) {
        throw new InputError(
          current.ids.map
            ? describeDamage(['map'])[0]
            : 'Your records add to a map, and there is none yet. Import a map (.osm.pbf or .osm) first, or with them.',
        );
      }
      if (current.ids.team && !stored.team && !replace) {
        throw new InputError(describeDamage(['team'])[0]);
      }
      ({team: next.team, summary: teamChanges} = mergeTeamRecords(
        {records: next.map.records, bounds: next.map.info.bounds},
        stored.team,
        rows,
      ));
    }
    const {map, team} = next;
    return map &&
      team &&
      (map !== current.parts.map || team !== current.parts.team)
      ? {...next, team: withGuessedDoors(map, team)}
      : next;
  });
  return {
    parts: city.parts,
    teamChanges,
    notes: [...notes, ...describeDamage(Object.keys(city.unread))],
  };
}
