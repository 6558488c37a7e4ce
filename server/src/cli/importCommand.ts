import {importFiles} from '../import/importFiles';
import {progressPrinter} from './progress';
import {withDatabase} from './withDatabase';

export async function importCommand(
  files: string[],
  {data, name}: {data: string; name?: string},
) {
  const progress = progressPrinter(process.stderr);
  const {parts} = await withDatabase(data, database =>
    importFiles(database, files, {name, onProgress: progress.show}),
  ).finally(progress.end);
  console.log(`${parts.map?.records.places.length} places`);
}
