// A part that an older release built, or that is damaged, is built again from the file that was kept with it.
import {DamagedPackError} from '@navmap/engine';

import {readGtfs} from '../import/gtfs/readGtfs';
import {type SourceFile, withKeptFile} from '../import/sourceFile';
import {withGuessedDoors} from '../import/team/guessDoors';
import type {TeamRecords} from '../import/team/teamRecords';
import {changeCity, type StoredCity} from '../store/cityVersions';
import {
  convertTeam,
  convertTimetable,
  elementsOf,
  NEEDS_FRESH_IMPORT,
} from '../store/convertFirstRelease';
import type {Database} from '../store/database';
import type {Choices, CityParts} from '../store/parts';
import {readAnyFormat} from '../store/readAnyFormat';
import {type Builder, buildMap} from './buildMap';

type Kind = keyof CityParts;

type Origin = Awaited<ReturnType<typeof readAnyFormat>>;

const REBUILDERS: {
  [K in Kind]-?: (
    origin: Origin,
    builder: Builder,
  ) => CityParts[K] | Promise<CityParts[K]>;
} = {
  map: ({isFirst, value}, builder) =>
    isFirst
      ? builder.runJob(
          {tasks: ['conversion'], input: value, elements: elementsOf(value)},
          builder.onProgress,
        )
      : withKeptFile(value as SourceFile, file => buildMap(file, builder)),
  timetable: ({isFirst, value}) =>
    isFirst
      ? convertTimetable(value)
      : withKeptFile(value as SourceFile, readGtfs),
  team: ({isFirst, value}) =>
    isFirst ? convertTeam(value) : (value as TeamRecords),
  choices: ({value}) => value as Choices,
};

/** Builds what `stored` could not read, and stores nothing. What is past mending is left out. */
export async function rebuildParts(
  database: Database,
  stored: StoredCity,
  builder: Builder,
  kinds = Object.keys(stored.unread) as Kind[],
) {
  const parts: CityParts = {};
  const notes: string[] = [];
  for (const kind of kinds) {
    try {
      const hasSource = kind === 'map' || kind === 'timetable';
      const id = stored.ids[hasSource ? (`${kind}_source` as const) : kind];
      const origin = await readAnyFormat(database, id ?? '');
      if (hasSource) {
        const cause =
          stored.unread[kind] === 'damaged'
            ? 'it is damaged'
            : 'an older navmap built it';
        builder.onProgress(`Building the ${kind} again, as ${cause}`);
        notes.push(...(origin.isFirst ? [NEEDS_FRESH_IMPORT[kind]] : []));
      }
      Object.assign(parts, {[kind]: await REBUILDERS[kind](origin, builder)});
    } catch (error) {
      if (!(error instanceof DamagedPackError)) {
        throw error;
      }
    }
  }
  return {parts, notes};
}

/** Stores what can be built again. Only the process that stored it is given the notes, so each is said once. */
export async function rebuildCity(
  database: Database,
  stored: StoredCity,
  builder: Builder,
) {
  let notes: string[] = [];
  const city = await changeCity(
    database,
    async current => {
      const rebuilt = await rebuildParts(database, current, builder);
      const {map, team} = {...current.parts, ...rebuilt.parts};
      notes = rebuilt.notes;
      return map && team && (rebuilt.parts.map || rebuilt.parts.team)
        ? {...rebuilt.parts, team: withGuessedDoors(map, team)}
        : rebuilt.parts;
    },
    stored,
  );
  return {city, notes};
}
