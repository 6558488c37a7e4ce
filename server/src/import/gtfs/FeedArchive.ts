import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {crc32} from 'node:zlib';
import {type Entry, fromBufferPromise, type ZipFile} from 'yauzl';

import {InputError} from '../../InputError';
import {megabytes} from '../osm/read/limits';
import {readTable} from '../table/readTable';
import {quoted, type Row} from '../table/Row';
import {Faults, Refusal} from './Faults';

const MAX_ZIP_BYTES = 512 * 1024 * 1024;
const MAX_UNPACKED_BYTES = 1024 * 1024 * 1024;
const MAX_ENTRIES = 1000;
/** A byte-order mark and a line end. */
const BLANK_FILE_BYTES = 5;
/** The record that closes a zip. Its last two bytes give the length of a comment that follows. */
const END_RECORD = {mark: 'PK\x05\x06', bytes: 22};

/** The tables that are read, each with a column that its header must have. */
export const KEY_COLUMNS = {
  agency: 'agency_timezone',
  routes: 'route_id',
  stops: 'stop_id',
  trips: 'trip_id',
  stop_times: 'trip_id',
  calendar: 'service_id',
  calendar_dates: 'service_id',
  frequencies: 'trip_id',
};
export type TableName = keyof typeof KEY_COLUMNS;

/** In whatever folder of the zip. */
function tableIn({fileName}: Entry): TableName | undefined {
  const {name, ext} = path.posix.parse(fileName.toLowerCase());
  return ext === '.txt' && Object.hasOwn(KEY_COLUMNS, name)
    ? (name as TableName)
    : undefined;
}

function limit(name: string, subject: string, bytes: number, maxBytes: number) {
  if (bytes > maxBytes) {
    throw new Refusal(
      `${name}: ${subject} ${megabytes(bytes)}, and the limit is ${megabytes(maxBytes)}. Use a feed of this city alone.`,
    );
  }
}

/** Some web servers send a page after the zip, and yauzl refuses that. */
function upToZipEnd(bytes: Buffer): Buffer {
  const start = bytes.lastIndexOf(END_RECORD.mark);
  const end = start + END_RECORD.bytes;
  return start >= 0 && end <= bytes.length
    ? bytes.subarray(0, end + bytes.readUInt16LE(end - 2))
    : bytes;
}

async function openZip(file: string, name: string): Promise<ZipFile> {
  function unreadable(error: Error): never {
    throw new InputError(
      `${name}: The file cannot be read (${error.message}).`,
    );
  }
  const {size} = await stat(file).catch(unreadable);
  limit(name, 'The file is', size, MAX_ZIP_BYTES);
  const bytes = await readFile(file).catch(unreadable);
  return fromBufferPromise(upToZipEnd(bytes)).catch(() => {
    throw new InputError(
      `${name}: The file is not a zip archive, or is cut off.`,
    );
  });
}

/** The tables in a GTFS zip. */
export class FeedArchive {
  readonly faults = new Faults();
  private readonly entries = new Map<TableName, Entry>();

  private constructor(
    private readonly name: string,
    private readonly zip: ZipFile,
  ) {}

  static async open(file: string): Promise<FeedArchive> {
    const name = path.basename(file);
    const feed = new FeedArchive(name, await openZip(file, name));
    await feed.list().catch(error => feed.damaged(error));
    return feed;
  }

  private async list(): Promise<void> {
    if (this.zip.entryCount > MAX_ENTRIES) {
      this.fail(`It holds more than ${MAX_ENTRIES} files.`);
    }
    let unpackedBytes = 0;
    let innerZip: string | undefined;
    for await (const entry of this.zip.eachEntry()) {
      const table = tableIn(entry);
      if (table) {
        if (this.entries.has(table)) {
          this.fail(`It holds ${table}.txt twice. Zip one feed alone.`);
        }
        this.entries.set(table, entry);
        unpackedBytes += entry.uncompressedSize;
      } else if (/\.zip$/i.test(entry.fileName)) {
        innerZip ??= entry.fileName;
      }
    }
    if (innerZip && !this.entries.has('stop_times')) {
      this.fail(
        `It holds another zip, ${quoted(innerZip)}. Unpack it, and import the one with the buses.`,
      );
    }
    // yauzl stops at an entry that unpacks to more than it declares.
    limit(this.name, 'Its tables unpack to', unpackedBytes, MAX_UNPACKED_BYTES);
  }

  private damaged(error: Error): never {
    if (error instanceof InputError) {
      throw error;
    }
    this.fail(`The zip archive is damaged or locked (${error.message}).`);
  }

  private async *unpack(entry: Entry): AsyncGenerator<Buffer> {
    try {
      let checksum = 0;
      for await (const chunk of await this.zip.openReadStreamPromise(entry)) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
      if (checksum !== entry.crc32) {
        throw new Error(`wrong checksum for ${entry.fileName}`);
      }
    } catch (error) {
      this.damaged(error as Error);
    }
  }

  fail(cause: string): never {
    throw new Refusal(`${this.name}: ${cause}`);
  }

  /** Fails for what the faulty rows add up to, and quotes the first of them. */
  refuse(cause: string): never {
    this.fail([cause, ...(this.faults.leftOut?.first ?? [])].join('\n  '));
  }

  refuseExcess(table: TableName, rows: number): void {
    const excess = this.faults.excessIn(table, rows);
    if (excess) {
      this.refuse(excess);
    }
  }

  /** Agencies ship tables that they do not use as files with nothing in them. */
  has(table: TableName): boolean {
    return (this.entries.get(table)?.uncompressedSize ?? 0) > BLANK_FILE_BYTES;
  }

  /** Passes over each row in which `onRow` finds a fault. Gives the number of rows. */
  async read(table: TableName, onRow: (row: Row) => void): Promise<number> {
    const entry =
      this.entries.get(table) ??
      this.fail(`It has no ${table}.txt, so it is not a whole GTFS feed.`);
    let rows = 0;
    await readTable(
      `${this.name}, ${table}.txt`,
      this.unpack(entry),
      {keyColumn: KEY_COLUMNS[table]},
      row => {
        rows++;
        this.faults.attempt(table, () => onRow(row));
      },
      fault => {
        rows++;
        this.faults.add(table, fault);
      },
    );
    return rows;
  }
}
