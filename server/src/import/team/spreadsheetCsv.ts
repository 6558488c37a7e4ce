import {stringify} from 'csv-stringify/sync';

/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_TAKEN_AS_TEXT =
  /^'*(\s*[=+\-@＝＋－＠]|[\t\r]|[\d\s.,:/%()-]+(e[-+]?\d+)?$|(true|false)$)/i;

/** A spreadsheet that splits at semicolons starts a cell after each, whatever the quotes say. */
const INNER_FORMULA = /(;)(?='*[\s"]*[=+\-@＝＋－＠])/g;
const GUARDED_INNER_FORMULA = /(;)'(?='*[\s"]*[=+\-@＝＋－＠])/g;

const guardText = (text: string) =>
  (NOT_TAKEN_AS_TEXT.test(text) ? "'" : '') +
  text.replace(INNER_FORMULA, "$1'");

/** Takes off the apostrophes that `toSpreadsheetCsv` put in. */
export function unguardText(cell: string): string {
  const text = cell.replace(GUARDED_INNER_FORMULA, '$1');
  return text.startsWith("'") && NOT_TAKEN_AS_TEXT.test(text)
    ? text.slice(1)
    : text;
}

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
