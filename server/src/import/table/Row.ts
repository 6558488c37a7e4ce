import {InputError} from '../../InputError';

const QUOTED_LENGTH = 60;
const DECIMAL = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i;
/** How a Western code page shows the later bytes of a UTF-8 letter. */
const LATER_BYTE = '[\\u00A0-\\u00BF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
const GARBLED = new RegExp(
  [
    // Bytes that were not UTF-8, control codes, and a whole word lost to a code page.
    String.raw`\uFFFD|[^\P{Cc}\t\r\n]|^[\s\d]*\?{2}[?\s\d]*$`,
    // UTF-8 that was once opened as a Western code page.
    `[ÂÃ]${LATER_BYTE}|â€|([ÐÑ]${LATER_BYTE}){2}|([ã-í]${LATER_BYTE}{2}){2}`,
  ].join('|'),
  'u',
);

export const isGarbled = (text: string) => GARBLED.test(text);

/** `Place ID`, `place_id` and `placeId` are one column. */
export const columnKey = (name: string) =>
  name.toLowerCase().replace(/[\s_-]/g, '');

export const quoted = (text: string) =>
  JSON.stringify(
    text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text,
  );

export function columnLetter(index: number): string {
  const rest = index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1);
  return rest + String.fromCharCode(65 + (index % 26));
}

export class Header {
  private readonly indices = new Map<string, number>();

  constructor(
    readonly file: string,
    readonly rowNumber: number,
    readonly names: string[],
    private readonly aliases: Record<string, string> = {},
  ) {}

  keyAt(index: number): string {
    const key = columnKey(this.names[index]);
    return Object.hasOwn(this.aliases, key) ? this.aliases[key] : key;
  }

  /** -1 where the table lacks the column. */
  indexOf(column: string): number {
    let index = this.indices.get(column);
    if (index === undefined) {
      const key = columnKey(column);
      index = this.names.findIndex((_, i) => this.keyAt(i) === key);
      this.indices.set(column, index);
    }
    return index;
  }

  has(column: string): boolean {
    return this.indexOf(column) >= 0;
  }

  fault(column: string, cause: string, row = this.rowNumber): InputError {
    return new InputError(
      `${this.file}, row ${row}, column ${column}: ${cause}`,
    );
  }
}

/** A row of a table, numbered as a spreadsheet numbers it. */
export class Row {
  constructor(
    readonly header: Header,
    readonly number: number,
    private readonly cells: string[],
  ) {}

  /** Empty where the cell is blank or the column is missing. */
  cell(column: string): string {
    const index = this.header.indexOf(column);
    return index < 0 ? '' : (this.cells[index] ?? '');
  }

  required(column: string): string {
    return this.cell(column) || this.fail(column, 'It needs a value.');
  }

  /** A cell that travellers will read or hear. */
  text(column: string): string {
    const text = this.cell(column);
    return isGarbled(text)
      ? this.reject(column, 'is garbled. Save the file as "CSV UTF-8".')
      : text;
  }

  /** With a decimal point or a decimal comma. */
  decimal(column: string, lowest: number, highest: number, hint = ''): number {
    const text = this.required(column).normalize('NFKC').replace('−', '-');
    if (!DECIMAL.test(text)) {
      this.reject(column, 'is not a plain number.');
    }
    const value = Number(text.replace(',', '.'));
    return value >= lowest && value <= highest
      ? value
      : this.reject(column, `is not between ${lowest} and ${highest}.${hint}`);
  }

  integer(column: string, lowest: number, highest: number): number {
    const value = this.decimal(column, lowest, highest);
    // "1,000" could be one or a thousand.
    return Number.isInteger(value) && !/[.,]\d{3}$/.test(this.cell(column))
      ? value
      : this.reject(column, 'is not a plain whole number.');
  }

  latitude(column: string): number {
    const hint = ' Are latitude and longitude swapped?';
    return this.decimal(column, -90, 90, hint);
  }

  longitude(column: string): number {
    return this.decimal(column, -180, 180);
  }

  fail(column: string, cause: string): never {
    throw this.header.fault(column, cause, this.number);
  }

  /** Fails with the cell's text, followed by what is wrong with it. */
  reject(column: string, complaint: string): never {
    this.fail(column, `${quoted(this.cell(column))} ${complaint}`);
  }
}
