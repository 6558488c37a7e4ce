import path from 'node:path';

import {withGuessedDoors} from '../import/team/guessDoors';
import {mergeTeamRecords} from '../import/team/mergeTeamRecords';
import {InputError} from '../InputError';
import {changeCity, type StoredCity} from '../store/cityVersions';
import {describeDamage} from '../store/damage';
import type {Database} from '../store/database';
import type {Choices, CityParts} from '../store/parts';
import type {Builder} from './buildMap';
import {runHere} from './jobs';
import {isElsewhere, lossByMap, lossByTimetable} from './losses';
import {readFiles, type ReadFiles} from './readFiles';
import {rebuildParts} from './rebuildCity';

interface ImportOptions extends Builder {
  choices?: Choices;
  /** Stores the files whatever is lost by it. */
  replace?: boolean;
}

function refuseLosses(
  stored: CityParts,
  read: CityParts,
  files: ReadFiles['files'],
) {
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
  options: Partial<ImportOptions> = {},
) {
  const all = {runJob: runHere, onProgress() {}, ...options};
  return storeFiles(database, await readFiles(fileNames, all), all);
}

export async function storeFiles(
  database: Database,
  {files, rows, read}: ReadFiles,
  {choices = {}, replace, ...builder}: ImportOptions,
) {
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
