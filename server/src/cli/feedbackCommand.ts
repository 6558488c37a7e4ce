import {FEEDBACK_COLUMNS, listFeedback} from '../accounts/feedback';
import {toSpreadsheetCsv} from '../import/team/spreadsheetCsv';
import {withExistingDatabase} from './withDatabase';
import {writeOut} from './writeOut';

export async function feedbackCommand(
  file: string | undefined,
  {data}: {data: string},
) {
  const rows = await withExistingDatabase(data, listFeedback);
  await writeOut(file, toSpreadsheetCsv([...FEEDBACK_COLUMNS], rows));
}
