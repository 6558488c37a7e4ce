import path from 'node:path';
import {crc32} from 'node:zlib';
import {type Entry, openPromise, type ZipFile} from 'yauzl';

import {InputError} from '../../InputError';
import {megabytes} from '../osm/read/limits';
import {readTable} from '../table/readTable';
import type {Row} from '../table/Row';

const MAX_ZIP_BYTES = 512 * 1024 * 1024;
const MAX_UNPACKED_BYTES = 1024 * 1024 * 1024;
const MAX_ENTRIES = 1000;
/** A byte-order mark and a line end. */
const BLANK_FILE_BYTES = 5;

/** The tables that are read, each with a column that its header must have. */
const KEY_COLUMNS = {
  agency: 'agency_timezone',
  routes: 'route_id',
  stops: 'stop_id',
  trips: 'trip_id',
  stop_times: 'trip_id',
  calendar: 'service_id',
  calendar_dates: 'service_id',
  frequencies: 'trip_id',
};
type TableName = keyof typeof KEY_COLUMNS;

/** In whatever folder of the zip. */
function tableIn({fileName}: Entry): TableName | undefined {
  const {name, ext} = path.posix.parse(fileName.toLowerCase());
  return ext === '.txt' && Object.hasOwn(KEY_COLUMNS, name)
    ? (name as TableName)
    : undefined;
}

/** The tables in a GTFS zip. */
export class FeedArchive {
  private readonly entries = new Map<TableName, Entry>();

  private constructor(
    private readonly name: string,
    private readonly zip: ZipFile,
  ) {}

  static async use<T>(file: string, read: (feed: FeedArchive) => Promise<T>) {
    const name = path.basename(file);
    const zip = await openPromise(file, {autoClose: false}).catch(error => {
      throw new InputError(
        error.code
          ? `${name}: The file cannot be read (${error.message}).`
          : `${name}: The file is not a zip archive, or is cut off.`,
      );
    });
    try {
      const feed = new FeedArchive(name, zip);
      await feed.list().catch(error => feed.damaged(error));
      return await read(feed);
    } finally {
      zip.close();
    }
  }

  private async list(): Promise<void> {
    this.limit('The file is', this.zip.fileSize, MAX_ZIP_BYTES);
    if (this.zip.entryCount > MAX_ENTRIES) {
      this.fail(`It holds more than ${MAX_ENTRIES} files.`);
    }
    let unpackedBytes = 0;
    for await (const entry of this.zip.eachEntry()) {
      const table = tableIn(entry);
      if (table) {
        if (this.entries.has(table)) {
          this.fail(`It holds ${table}.txt twice. Zip one feed alone.`);
        }
        this.entries.set(table, entry);
        unpackedBytes += entry.uncompressedSize;
      }
    }
    // yauzl stops at an entry that unpacks to more than it declares.
    this.limit('Its tables unpack to', unpackedBytes, MAX_UNPACKED_BYTES);
  }

  private limit(subject: string, bytes: number, maxBytes: number): void {
    if (bytes > maxBytes) {
      this.fail(
        `${subject} ${megabytes(bytes)}, and the limit is ${megabytes(maxBytes)}. Use a feed of this city alone.`,
      );
    }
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
    throw new InputError(`${this.name}: ${cause}`);
  }

  /** Agencies ship tables that they do not use as files with nothing in them. */
  has(table: TableName): boolean {
    return (this.entries.get(table)?.uncompressedSize ?? 0) > BLANK_FILE_BYTES;
  }

  async read(table: TableName, onRow: (row: Row) => void): Promise<void> {
    const entry =
      this.entries.get(table) ??
      this.fail(`It has no ${table}.txt, so it is not a whole GTFS feed.`);
    await readTable(
      `${this.name}, ${table}.txt`,
      this.unpack(entry),
      {keyColumn: KEY_COLUMNS[table]},
      onRow,
    );
  }
}
