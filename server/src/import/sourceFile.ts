import {createReadStream, createWriteStream} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {constants, createGunzip, createGzip} from 'node:zlib';

/** An imported file, kept so that a later release can build from it again. */
export interface SourceFile {
  name: string;
  gzipped: Uint8Array;
}

const CHUNK_BYTES = 1 << 20;
const IS_COMPRESSED = /\.(pbf|zip)$/i;

export async function keepFile(file: string): Promise<SourceFile> {
  const level = IS_COMPRESSED.test(file)
    ? constants.Z_NO_COMPRESSION
    : constants.Z_BEST_SPEED;
  const gzipped = await pipeline(
    createReadStream(file, {highWaterMark: CHUNK_BYTES}),
    createGzip({level, chunkSize: CHUNK_BYTES}),
    buffer,
  );
  return {name: path.basename(file), gzipped};
}

/** Gives `work` the file as it was imported, in a folder that is then removed. */
export async function withKeptFile<T>(
  {name, gzipped}: SourceFile,
  work: (file: string) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), 'navmap-'));
  try {
    const file = path.join(folder, name);
    await pipeline([gzipped], createGunzip(), createWriteStream(file));
    return await work(file);
  } finally {
    await rm(folder, {recursive: true});
  }
}
