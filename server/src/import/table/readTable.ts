import {CsvError, type Options, parse} from 'csv-parse';
import {parse as parseWhole} from 'csv-parse/sync';
import {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import {InputError} from '../../InputError';
import {columnLetter, Header, quoted, Row} from './Row';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;
const HEADER_WITHIN_BYTES = 32 * 1024;
const MAX_ROW_BYTES = 1024 * 1024;

const CSV: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  max_record_size: MAX_ROW_BYTES,
  trim: true,
};

interface TableShape {
  /** The header is the first row that names this column. */
  keyColumn: string;
  /** Other names for columns, in lower case. */
  aliases?: Record<string, string>;
}

function refuse(fault: InputError): never {
  throw fault;
}

/**
 * Reads a CSV as a spreadsheet saves it, and hands over each row below the header that is not empty.
 * A row whose cells cannot be told apart goes to `onBrokenRow`.
 */
export async function readTable(
  file: string,
  content: AsyncIterable<Buffer>,
  shape: TableShape,
  onRow: (row: Row) => void,
  onBrokenRow: (fault: InputError) => void = refuse,
): Promise<void> {
  const chunks = content[Symbol.asyncIterator]();
  const opening = await take(chunks, HEADER_WITHIN_BYTES);
  const {header, delimiter} = findHeader(file, opening, shape);
  checkNames(header);

  let number = header.rowNumber;
  function readRow(raw: string[] | CsvError) {
    number += 1;
    if (raw instanceof CsvError) {
      return onBrokenRow(quotingFault(header, raw, number));
    }
    const cells = raw.map(cell => cell.trim());
    const stray = strayCell(header, cells, number);
    if (stray) {
      onBrokenRow(stray);
    } else if (cells.some(Boolean)) {
      onRow(new Row(header, number, cells));
    }
  }
  const sink = new Writable({
    objectMode: true,
    write(raw, _encoding, done) {
      try {
        readRow(raw);
        done();
      } catch (error) {
        done(error as Error);
      }
    },
  });
  async function* whole() {
    yield opening;
    yield* {[Symbol.asyncIterator]: () => chunks};
  }
  const skippedLines = new Set<unknown>();
  const parser = parse({
    ...CSV,
    delimiter,
    from: header.rowNumber + 1,
    skip_records_with_error: true,
    on_skip(error) {
      // After any other fault, there is no telling where the row ends.
      if (
        error?.code !== 'INVALID_OPENING_QUOTE' ||
        Number(error.records) < header.rowNumber
      ) {
        throw error;
      }
      if (!skippedLines.has(error.lines)) {
        skippedLines.add(error.lines);
        parser.push(error);
      }
    },
  });
  await pipeline(whole, parser, sink).catch(error => {
    throw error instanceof CsvError
      ? quotingFault(
          header,
          error,
          Number(error.records) + skippedLines.size + 1,
        )
      : error;
  });
}

async function take(chunks: AsyncIterator<Buffer>, bytes: number) {
  let taken = Buffer.alloc(0);
  while (taken.length < bytes) {
    const {done, value} = await chunks.next();
    if (done) {
      break;
    }
    taken = Buffer.concat([taken, value]);
  }
  return taken;
}

/** The delimiter is the one that splits a row near the top into column names. */
function findHeader(file: string, opening: Buffer, shape: TableShape) {
  const [found] = DELIMITERS.flatMap(delimiter =>
    parseWhole(opening.subarray(0, HEADER_WITHIN_BYTES), {
      ...CSV,
      delimiter,
      to: HEADER_WITHIN_ROWS,
      relax_quotes: true,
      skip_records_with_error: true,
    }).map((cells, index) => {
      const names = cells.map(name => name.trim());
      const header = new Header(file, index + 1, names, shape.aliases);
      return {header, delimiter};
    }),
  ).filter(({header}) => header.has(shape.keyColumn));
  if (found) {
    return found;
  }
  throw new InputError(
    opening.toString().trim()
      ? `${file}: None of its first ${HEADER_WITHIN_ROWS} rows is a header with the column ${shape.keyColumn}. Add one, and save the file as "CSV UTF-8".`
      : `${file}: The file is empty.`,
  );
}

function checkNames(header: Header): void {
  header.names.forEach((name, index) => {
    if (name && header.indexOf(header.keyAt(index)) !== index) {
      throw header.fault(name, 'The header names this column twice.');
    }
  });
}

function strayCell(header: Header, cells: string[], row: number) {
  const stray = cells.findIndex((cell, i) => cell && !header.names[i]);
  return stray < 0
    ? undefined
    : header.fault(
        columnLetter(stray),
        `${quoted(cells[stray])} is under no heading. If a value holds the separator, as a decimal comma may, put it in double quotes.`,
        row,
      );
}

function quotingFault(
  header: Header,
  error: CsvError,
  row: number,
): InputError {
  const index = Number(error.index);
  return header.fault(
    header.names[index] || columnLetter(index),
    error.code === 'INVALID_OPENING_QUOTE'
      ? 'A value that holds a double quote must be put in double quotes, with its own doubled.'
      : 'A double quote is not closed where the value ends, or the file is cut off.',
    row,
  );
}
