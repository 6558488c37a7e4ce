// Field numbers are those of fileformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {inflate} from 'node:zlib';
import {PbfReader} from 'pbf';

import {InputError} from '../../../InputError';
import type {Elements} from './Elements';
import {
  CUT_SMALLER,
  MAX_BLOCK_BYTES,
  MAX_UNPACKED_PBF_BYTES,
  megabytes,
} from './limits';
import {readPbfBlock} from './readPbfBlock';

const LENGTH_PREFIX_BYTES = 4;
const READABLE_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);
const OTHER_COMPRESSIONS = new Map([
  [4, 'LZMA'],
  [5, 'bzip2'],
  [6, 'LZ4'],
  [7, 'Zstandard'],
]);

interface Blob {
  type: string;
  /** Where it ends in the file. */
  end: number;
  data: Uint8Array;
  /** Null when `data` is not compressed. */
  unpackedBytes: number | null;
}

/** Walks the file's frames without unpacking any, so that a cut-off or oversized file is refused at once. */
function blobsOf(file: Buffer): Blob[] {
  let end = 0;
  const take = (length: number) => {
    if (end + length > file.length) {
      throw new InputError(
        'The file is cut off: it ends in the middle of a block. Download it again.',
      );
    }
    return file.subarray(end, (end += length));
  };

  const blobs: Blob[] = [];
  while (end < file.length) {
    let [type, size] = ['', 0];
    const header = take(take(LENGTH_PREFIX_BYTES).readUInt32BE());
    new PbfReader(header).readFields((field, _, pbf) => {
      if (field === 1) {
        type = pbf.readString();
      } else if (field === 3) {
        size = pbf.readVarint();
      }
    }, null);
    if (size === 0) {
      throw new Error('a block is empty');
    }
    const body = take(size);
    blobs.push({type, end, ...contentOf(body)});
  }
  return blobs;
}

function contentOf(body: Uint8Array): Pick<Blob, 'data' | 'unpackedBytes'> {
  let data: Uint8Array = new Uint8Array();
  let packed = false;
  let unpackedBytes = MAX_BLOCK_BYTES;
  new PbfReader(body).readFields((field, _, pbf) => {
    if (field === 1 || field === 3) {
      data = pbf.readBytes();
      packed = field === 3;
    } else if (field === 2) {
      unpackedBytes = pbf.readVarint();
    } else if (OTHER_COMPRESSIONS.has(field)) {
      throw new InputError(
        `The file is compressed with ${OTHER_COMPRESSIONS.get(field)}. Save it with the usual zlib, for example with "osmium cat".`,
      );
    }
  }, null);
  return {data, unpackedBytes: packed ? unpackedBytes : null};
}

function checkUnpackedSize(blobs: Blob[]): void {
  let total = 0;
  for (const {data, unpackedBytes} of blobs) {
    const size = unpackedBytes ?? data.length;
    if (size > MAX_BLOCK_BYTES) {
      throw new InputError(
        `A block unpacks to ${megabytes(size)}, and the limit is ${megabytes(MAX_BLOCK_BYTES)}.`,
      );
    }
    total += size;
  }
  if (total > MAX_UNPACKED_PBF_BYTES) {
    throw new InputError(
      `The file unpacks to ${megabytes(total)}, and the limit is ${megabytes(MAX_UNPACKED_PBF_BYTES)}. ${CUT_SMALLER}`,
    );
  }
}

async function unpacked({data, unpackedBytes}: Blob): Promise<Uint8Array> {
  if (unpackedBytes === null) {
    return data;
  }
  // A block that understates its size must not get past the limit.
  const maxOutputLength = Math.max(1, unpackedBytes);
  return promisify(inflate)(data, {maxOutputLength, chunkSize: 1 << 18});
}

function checkFeatures(headerBlock: Uint8Array): void {
  new PbfReader(headerBlock).readFields((field, _, pbf) => {
    const feature = field === 4 && pbf.readString();
    if (feature && !READABLE_FEATURES.has(feature)) {
      throw new InputError(
        `The file needs the PBF feature "${feature}". Use a plain extract of the current map.`,
      );
    }
  }, null);
}

export async function readPbf(
  file: string,
  into: Elements,
  onBytesRead: (bytes: number) => void,
): Promise<void> {
  const bytes = await readFile(file);
  try {
    const blobs = blobsOf(bytes);
    checkUnpackedSize(blobs);
    for (const blob of blobs) {
      if (blob.type === 'OSMHeader') {
        checkFeatures(await unpacked(blob));
      } else if (blob.type === 'OSMData') {
        readPbfBlock(await unpacked(blob), into);
        into.endBlock();
      }
      onBytesRead(blob.end);
    }
  } catch (error) {
    throw error instanceof InputError
      ? error
      : new InputError(
          `The file is damaged (${(error as Error).message}). Download it again.`,
        );
  }
}
