import {importFiles} from '../import/importFiles';
import {progressPrinter} from './progress';
import {summarise, warningsFor} from './summary';
import {withDatabase} from './withDatabase';

export async function importCommand(
  files: string[],
  {data, name}: {data: string; name?: string},
) {
  const progress = progressPrinter(process.stderr);
  const {parts, teamChanges} = await withDatabase(data, database =>
    importFiles(database, files, {name, onProgress: progress.show}),
  ).finally(progress.end);
  if (teamChanges) {
    console.log(`Your records: ${teamChanges}.`);
  }
  console.log(summarise(parts));
  for (const warning of warningsFor(parts)) {
    console.error(`Warning: ${warning}`);
  }
}
