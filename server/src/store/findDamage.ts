import {DamagedPackError} from '@navmap/engine';

import {readPointer} from './cityVersions';
import {describeDamage} from './damage';
import type {Database} from './database';
import {PART_KINDS} from './parts';
import {readAnyFormat} from './readAnyFormat';

/** Reads every part, the kept files too, and says which are not whole. */
export async function findDamage(database: Database): Promise<string[]> {
  const {version, ...ids} = await readPointer(database);
  const damaged: string[] = [];
  for (const kind of PART_KINDS.filter(one => ids[one])) {
    await readAnyFormat(database, ids[kind]!).catch(error => {
      if (!(error instanceof DamagedPackError)) {
        throw error;
      }
      damaged.push(kind);
    });
  }
  // An import that ended meanwhile has cleared the old parts away.
  return damaged.length > 0 && (await readPointer(database)).version !== version
    ? findDamage(database)
    : describeDamage(damaged);
}
