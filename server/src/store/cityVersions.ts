import {randomUUID} from 'node:crypto';

import {DamagedPackError, PACK_VERSION} from '@navmap/engine';

import {clearUnusedParts, formatOf, readPart, writePart} from './cityParts';
import type {Database} from './database';
import {
  CITY_KINDS,
  type CityParts,
  PART_KINDS,
  type PartKind,
  type Sources,
} from './parts';

export type PartIds = Record<PartKind, string | null>;

/** One version of the city. Version 0 is the empty one before any import. */
export interface StoredCity {
  version: number;
  ids: PartIds;
  parts: CityParts;
  /** What is stored, but is not among `parts`. */
  unread: Partial<Record<keyof CityParts, 'outdated' | 'damaged'>>;
}

type Changes = CityParts & Sources;

export const readPointer = (database: Database) =>
  database.read(db =>
    db.selectFrom('current_city').selectAll().executeTakeFirstOrThrow(),
  );

/** Reads only the parts that `known` lacks, and gives `known` itself back when nothing has changed. */
export async function readCity(
  database: Database,
  known?: StoredCity,
): Promise<StoredCity> {
  const {version, ...ids} = await readPointer(database);
  // By ids too, since a restored backup can bring an old version number back.
  const isKnown = (kind: PartKind) => ids[kind] === known?.ids[kind];
  if (version === known?.version && PART_KINDS.every(isKnown)) {
    return known;
  }
  const parts: Record<string, unknown> = {};
  const unread: StoredCity['unread'] = {};
  for (const kind of CITY_KINDS) {
    const id = ids[kind];
    try {
      if (isKnown(kind) && known?.parts[kind]) {
        parts[kind] = known.parts[kind];
      } else if (id && (await formatOf(database, id)) < PACK_VERSION) {
        unread[kind] = 'outdated';
      } else if (id) {
        parts[kind] = await readPart(database, id);
      }
    } catch (error) {
      if (!(error instanceof DamagedPackError)) {
        throw error;
      }
      // A newer import clears the old parts away, which looks like damage to whoever is still reading them.
      if ((await readPointer(database)).version !== version) {
        return readCity(database, known);
      }
      unread[kind] = 'damaged';
    }
  }
  return {version, ids, parts, unread};
}

/**
 * Stores the parts that `change` gives, beside the current city's others, then points to them all at once.
 * If another import got there first, `change` runs again on its result, so neither is lost.
 */
export async function changeCity(
  database: Database,
  change: (current: StoredCity) => Changes | Promise<Changes>,
  known?: StoredCity,
): Promise<StoredCity> {
  const written = new Map<unknown, string>();
  let current = known;
  try {
    for (;;) {
      current = await readCity(database, current);
      const all: Changes = {...current.parts, ...(await change(current))};
      const ids = {...current.ids};
      const unread = {...current.unread};
      for (const kind of PART_KINDS) {
        const part = all[kind];
        if (part && part !== (current.parts as Changes)[kind]) {
          if (!written.has(part)) {
            written.set(part, randomUUID());
            await writePart(database, part, written.get(part));
          }
          ids[kind] = written.get(part)!;
          delete unread[kind as keyof CityParts];
        }
      }
      if (PART_KINDS.every(kind => ids[kind] === current!.ids[kind])) {
        return current;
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
        const {map_source: _map, timetable_source: _timetable, ...parts} = all;
        return {version, ids, parts, unread};
      }
    }
  } finally {
    // After a failure too, so that an import which filled the disk gives its room back.
    // What cannot be cleared now, the next import clears.
    if (written.size > 0) {
      await clearUnusedParts(database, [
        ...Object.values(current!.ids),
        ...written.values(),
      ]).catch(() => {});
    }
  }
}
