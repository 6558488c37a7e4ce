import {FEEDBACK_COLUMNS, listFeedback} from '../accounts/feedback';
import {toSpreadsheetCsv} from '../import/team/spreadsheetCsv';
import {recordsOf} from '../store/parts';
import {openCity} from './openCity';
import {withExistingDatabase} from './withDatabase';
import {writeOut} from './writeOut';

/** What a terminal would obey, and what would make a line read in another order than it is written. */
const CONTROLS = /(?![\t\n])[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
/** A spreadsheet that does not split at commas pays no heed to our quotes, and may start a cell after one of these. */
const SEPARATOR_BEFORE_FORMULA = /[\t\n](?=[\s"]*[=+\-@＝＋－＠])/g;

const harmless = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROLS, '\ufffd')
    .replace(SEPARATOR_BEFORE_FORMULA, "$&'");

export async function feedbackCommand(
  file: string | undefined,
  {data}: {data: string},
) {
  const [feedback, {parts}] = await withExistingDatabase(
    data,
    async database =>
      [await listFeedback(database), await openCity(database)] as const,
  );
  const records = parts.map && recordsOf(parts.map, parts);
  const names = new Map(records?.places.map(({id, name}) => [id, name]));
  const rows = feedback.map(row =>
    Object.fromEntries(
      Object.entries({...row, placeName: names.get(row.placeId ?? '')}).map(
        ([column, cell]) => [
          column,
          typeof cell === 'string' ? harmless(cell) : cell,
        ],
      ),
    ),
  );
  const csv = toSpreadsheetCsv([...FEEDBACK_COLUMNS, 'placeName'], rows);
  await writeOut(file, csv, {mode: 0o600});
}
