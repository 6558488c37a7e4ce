// A pack is plain data in a run of blocks. A block is a SHA-256 of its body, and then the body: the MessagePack of
// [version, index, isLast], followed by that of each of its pieces. Typed arrays are little-endian.
import {addExtension, Packr} from 'msgpackr';

import {
  type Allocate,
  ARRAYS,
  Assembly,
  bytesOf,
  type Piece,
  piecesOf,
} from './encodingPieces';

/** The Web Crypto standard's. It works on another thread, so other work goes on between blocks. */
declare const crypto: {
  subtle: {digest(name: 'SHA-256', data: Uint8Array): Promise<ArrayBuffer>};
};

/**
 * Raise it in any release that changes what an import builds. A stored map or timetable of a lower version is then
 * built again from the file that it came from.
 */
export const PACK_VERSION = 2;

const CHECKSUM_BYTES = 32;
/** A block is closed once it is this full, so that reading one takes a few milliseconds. */
const BLOCK_BYTES = 256 * 1024;

type Heading = [version: number, index: number, isLast: boolean];

export class DamagedPackError extends Error {}
export class NewerPackError extends Error {}

// A typed array inside a list's item is an extension of its own, numbered from 1 in the order of `ARRAYS`.
Object.values(ARRAYS).forEach((Class, at) =>
  addExtension({
    Class,
    type: at + 1,
    pack: bytesOf,
    unpack: bytes => new Class(new Uint8Array(bytes).buffer),
  }),
);
const codec = new Packr({moreTypes: true});

const checksumOf = async (body: Uint8Array) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', body));

async function blockOf(heading: Heading, pieces: Uint8Array[]) {
  const messages = [codec.pack(heading), ...pieces];
  const block = new Uint8Array(
    messages.reduce((sum, {length}) => sum + length, CHECKSUM_BYTES),
  );
  let end = CHECKSUM_BYTES;
  for (const message of messages) {
    block.set(message, end);
    end += message.length;
  }
  block.set(await checksumOf(block.subarray(CHECKSUM_BYTES)));
  return block;
}

/** Takes objects, arrays, maps, sets, typed arrays and any number. Two mentions of one object come back as two objects. */
export async function* encodePack(value: unknown): AsyncGenerator<Uint8Array> {
  let index = 0;
  let pieces: Uint8Array[] = [];
  let bytes = 0;
  for (const piece of piecesOf(value)) {
    if (bytes >= BLOCK_BYTES) {
      yield blockOf([PACK_VERSION, index++, false], pieces);
      [pieces, bytes] = [[], 0];
    }
    const message = codec.pack(piece);
    pieces.push(message);
    bytes += message.length;
  }
  yield blockOf([PACK_VERSION, index, true], pieces);
}

/** Of packs that each hold an object, one that holds all their fields. It is quick, as no piece is unpacked. */
export async function* joinPacks(packs: Uint8Array[][]) {
  const count = packs.flat().length;
  let index = 0;
  for (const blocks of packs) {
    for (const [at, block] of blocks.entries()) {
      const headingBytes = codec.pack([PACK_VERSION, at, false]).length;
      const pieces = block.subarray(CHECKSUM_BYTES + headingBytes);
      yield blockOf([PACK_VERSION, index, ++index === count], [pieces]);
    }
  }
}

export async function decodePack(
  blocks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  allocate: Allocate = (_path, byteLength) => new ArrayBuffer(byteLength),
): Promise<unknown> {
  const assembly = new Assembly(allocate);
  let next = 0;
  for await (const block of blocks) {
    const body = block.subarray(CHECKSUM_BYTES);
    if ((await checksumOf(body)).some((byte, at) => byte !== block[at])) {
      throw new DamagedPackError(`block ${next} fails its checksum`);
    }
    const [heading, ...pieces] = codec.unpackMultiple(body);
    const [version, index, isLast] = heading as Heading;
    if (version > PACK_VERSION) {
      throw new NewerPackError(`The pack is of version ${version}.`);
    }
    if (index !== next) {
      break;
    }
    (pieces as Piece[]).forEach(piece => assembly.add(piece));
    if (isLast) {
      return assembly.value;
    }
    next++;
  }
  throw new DamagedPackError(`block ${next} is missing`);
}
