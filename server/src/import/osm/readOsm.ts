import {open} from 'node:fs/promises';
import path from 'node:path';

import {InputError} from '../../InputError';
import {MISSING_NODE, type OsmExtract, type OsmWay} from './extract';
import {checkWhole} from './read/checkWhole';
import {Elements} from './read/Elements';
import {
  CUT_SMALLER,
  MAX_PBF_BYTES,
  MAX_XML_BYTES,
  megabytes,
} from './read/limits';
import {readPbf} from './read/readPbf';
import {readXml} from './read/readXml';
import type {TagMaker} from './read/tagMakers';

const OPENING_BYTES = 512;

/** What people download by mistake, told by its first bytes. */
const WRONG_FILES: [RegExp, string][] = [
  [/^\s*$/, 'is empty'],
  [/^.\x8b/s, 'is compressed with gzip. Unpack it first'],
  [/^BZh/, 'is compressed with bzip2. Unpack it first'],
  [/^PK/, 'is a zip archive. Unpack it first'],
  [
    /<!doctype html|<html/i,
    'is a web page, not OpenStreetMap data. The download probably failed',
  ],
  [/^\s*[{[]/, 'is JSON. Save the map as .osm XML or .osm.pbf'],
  [/^(\xff\xfe|\xfe\xff)/, 'is UTF-16 text. Save it as UTF-8'],
];

async function openingOf(file: string) {
  try {
    const handle = await open(file);
    try {
      const {buffer, bytesRead} = await handle.read({length: OPENING_BYTES});
      const {size} = await handle.stat();
      return {size, opening: buffer.toString('latin1', 0, bytesRead)};
    } finally {
      await handle.close();
    }
  } catch (error) {
    throw new InputError(
      `The file cannot be read (${(error as Error).message}).`,
    );
  }
}

function formatOf(opening: string) {
  if (opening.startsWith('\0\0') && opening.includes('OSMHeader')) {
    return {read: readPbf, maxBytes: MAX_PBF_BYTES, elementBytes: 10};
  }
  const wrong = WRONG_FILES.find(([pattern]) => pattern.test(opening));
  if (!wrong && /^(\xef\xbb\xbf)?\s*</.test(opening)) {
    return {read: readXml, maxBytes: MAX_XML_BYTES, elementBytes: 120};
  }
  throw new InputError(
    `The file ${wrong?.[1] ?? 'is neither OpenStreetMap PBF nor XML'}.`,
  );
}

/** By its size alone. None, for a file that `readOsm` would refuse at once. */
export const estimateElements = (file: string) =>
  openingOf(file)
    .then(({size, opening}) => size / formatOf(opening).elementBytes)
    .catch(() => 0);

const isDrawnPath = ({tags, nodes}: OsmWay) =>
  tags.highway !== undefined &&
  nodes.filter(node => node !== MISSING_NODE).length > 1;

/** Reads an `.osm.pbf` or `.osm` file. `onProgress` gets the share read so far, from 0 to 1. */
export async function readOsm(
  file: string,
  onProgress?: (share: number) => void,
  makeTags?: TagMaker,
): Promise<OsmExtract> {
  try {
    const {size, opening} = await openingOf(file);
    const {read, maxBytes} = formatOf(opening);
    if (size > maxBytes) {
      throw new InputError(
        `The file is ${megabytes(size)}, and the limit is ${megabytes(maxBytes)}. ${CUT_SMALLER}`,
      );
    }
    const elements = new Elements(makeTags);
    await read(file, elements, bytes => onProgress?.(bytes / size));
    const extract = elements.toExtract();
    if (!extract.ways.some(isDrawnPath)) {
      throw new InputError(
        'The file holds no streets or paths. It may be cut off, or saved without its ways or their nodes.',
      );
    }
    checkWhole(extract, elements.blockSizes);
    return extract;
  } catch (error) {
    throw error instanceof InputError
      ? new InputError(`${path.basename(file)}: ${error.message}`)
      : error;
  }
}
