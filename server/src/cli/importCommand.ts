import {InputError} from '../InputError';
import type {Choices} from '../store/parts';
import {importFiles} from '../updates/importFiles';
import {progressPrinter} from './progress';
import {summarise, warningsFor} from './summary';
import {runJob} from './threads';
import {withDatabase} from './withDatabase';

export async function importCommand(
  files: string[],
  {data, replace, ...choices}: {data: string; replace?: boolean} & Choices,
) {
  if (files.length === 0 && Object.keys(choices).length === 0) {
    throw new InputError('Name the files to import.');
  }
  const progress = progressPrinter(process.stderr);
  const {parts, teamChanges, notes} = await withDatabase(data, database =>
    importFiles(database, files, {
      choices,
      replace,
      runJob,
      onProgress: progress.show,
    }),
  ).finally(progress.end);
  if (teamChanges) {
    console.log(`Your records: ${teamChanges}.`);
  }
  console.log(summarise(parts));
  for (const warning of [...notes, ...warningsFor(parts)]) {
    console.error(`Warning: ${warning}`);
  }
}
