import type {CityParts} from './parts';
import {InputError} from '../InputError';
import {clearUnusedParts, readPart, writePart} from './cityParts';
import type {Database} from './database';

export type PartIds = Record<keyof CityParts, string | null>;

/** One whole version of the city. Version 0 is the empty one before any import. */
export interface StoredCity {
  version: number;
  ids: PartIds;
  parts: CityParts;
}

const KINDS = ['map', 'timetable', 'team'] as const;

const NO_CITY: StoredCity = {
  version: 0,
  ids: {map: null, timetable: null, team: null},
  parts: {},
};

const readPointer = (database: Database) =>
  database.read(db =>
    db.selectFrom('current_city').selectAll().executeTakeFirstOrThrow(),
  );

/** Reads only the parts that `known` lacks, and gives `known` itself back when nothing has changed. */
export async function readCity(
  database: Database,
  known: StoredCity = NO_CITY,
): Promise<StoredCity> {
  const {version, ...ids} = await readPointer(database);
  // By ids too, since a restored backup can bring an old version number back.
  if (
    version === known.version &&
    KINDS.every(kind => ids[kind] === known.ids[kind])
  ) {
    return known;
  }
  const parts: Record<string, unknown> = {};
  for (const kind of KINDS) {
    const id = ids[kind];
    if (id === null) {
      continue;
    }
    parts[kind] =
      id === known.ids[kind] ? known.parts[kind] : await readPart(database, id);
    if (parts[kind] === undefined) {
      if ((await readPointer(database)).version === version) {
        throw new InputError(
          `The stored city is damaged: its ${kind} is not whole. Restore a backup.`,
        );
      }
      return readCity(database, known);
    }
  }
  return {version, ids, parts};
}

/**
 * Stores the parts that `change` gives, beside the current city's others, then points to them all at once.
 * If another import got there first, `change` runs again on its result, so neither is lost.
 */
export async function changeCity(
  database: Database,
  change: (current: CityParts) => CityParts,
): Promise<StoredCity> {
  const written = new Map<unknown, string>();
  let current = NO_CITY;
  for (;;) {
    current = await readCity(database, current);
    const parts = {...current.parts, ...change(current.parts)};
    const ids = {...current.ids};
    for (const kind of KINDS) {
      const part = parts[kind];
      if (part !== current.parts[kind]) {
        ids[kind] = written.get(part) ?? (await writePart(database, part));
        written.set(part, ids[kind]);
      }
    }
    const version = current.version + 1;
    const {numUpdatedRows} = await database.write(db =>
      db
        .updateTable('current_city')
        .set({version, ...ids})
        .where('version', '=', version - 1)
        .executeTakeFirst(),
    );
    if (numUpdatedRows) {
      const doneWith = [...Object.values(current.ids), ...written.values()];
      // The import has succeeded. What cannot be cleared now, the next one clears.
      await clearUnusedParts(database, doneWith).catch(() => {});
      return {version, ids, parts};
    }
  }
}
