import {InputError} from '../InputError';
import type {Choices} from '../store/parts';
import {readFiles} from '../updates/readFiles';
import {progressPrinter} from './progress';
import {runJob} from './workers';

export async function importCommand(
  files: string[],
  {data, replace, ...choices}: {data: string; replace?: boolean} & Choices,
) {
  if (files.length === 0 && Object.keys(choices).length === 0) {
    throw new InputError('Name the files to import.');
  }
  const progress = progressPrinter(process.stderr);
  const options = {choices, replace, runJob, onProgress: progress.show};
  // A map is built in other processes, so this one loads the rest and opens the database meanwhile.
  const reading = readFiles(files, options);
  async function store() {
    const {withDatabase} = await import('./withDatabase');
    const {storeFiles} = await import('../updates/importFiles');
    return withDatabase(data, async database =>
      storeFiles(database, await reading, options),
    );
  }
  // A fault in a file is thrown by `store`, once that has closed the database.
  reading.catch(() => {});
  const {parts, teamChanges, notes} = await store().finally(progress.end);
  const {summarise, warningsFor} = await import('./summary');
  if (teamChanges) {
    console.log(`Your records: ${teamChanges}.`);
  }
  console.log(summarise(parts));
  for (const warning of [...notes, ...warningsFor(parts)]) {
    console.error(`Warning: ${warning}`);
  }
}
