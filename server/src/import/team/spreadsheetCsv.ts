import {stringify} from 'csv-stringify/sync';

/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_TAKEN_AS_TEXT =
  /^'*(\s*[=+\-@＝＋－＠]|[\t\r]|[\d\s.,:/%()-]+(e[-+]?\d+)?$|(true|false)$)/i;

const guardText = (text: string) =>
  NOT_TAKEN_AS_TEXT.test(text) ? `'${text}` : text;

/** Takes off the apostrophe that `toSpreadsheetCsv` put in front. */
export const unguardText = (cell: string) =>
  cell.startsWith("'") && NOT_TAKEN_AS_TEXT.test(cell) ? cell.slice(1) : cell;

export type SpreadsheetRow = Record<string, string | number | null | undefined>;

/** A CSV in which text stays text when a spreadsheet opens it. Give numbers as numbers. */
export function toSpreadsheetCsv(
  columns: string[],
  rows: SpreadsheetRow[],
): string {
  return stringify(rows, {
    columns,
    header: true,
    // Without it, Excel reads the file in the machine's own code page.
    bom: true,
    cast: {string: guardText},
    // Where the list separator is one of these, an unquoted one would start a new cell.
    quoted_match: /[;\t\r\n]/,
  });
}
