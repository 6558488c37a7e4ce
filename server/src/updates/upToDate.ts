import type {Log} from '../log';
import type {StoredCity} from '../store/cityVersions';
import type {Database} from '../store/database';
import type {RunJob} from './jobs';

/** The city with whatever was outdated or damaged built again. What is still `unread` after this is past mending. */
export async function broughtUpToDate(
  database: Database,
  stored: StoredCity,
  runJob: RunJob,
  log: Log,
): Promise<StoredCity> {
  if (Object.keys(stored.unread).length === 0) {
    return stored;
  }
  // The importer is loaded only now, as it would slow every start.
  const {rebuildCity} = await import('./rebuildCity');
  const {city, notes} = await rebuildCity(database, stored, {
    runJob,
    onProgress: (step, share) => share === undefined && log(`${step}.`),
  });
  notes.forEach(note => log(note));
  return city;
}
