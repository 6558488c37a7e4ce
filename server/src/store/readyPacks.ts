import {encodePack, joinPacks} from '@navmap/engine';

/** The packs that a value was just unpacked from, so that storing it need not encode it again. */
export const readyPacks = new WeakMap<object, Uint8Array[][]>();

export function blocksOf(value: unknown) {
  const packs = readyPacks.get(value as object);
  // They are let go, as a server keeps the value for as long as it serves it.
  readyPacks.delete(value as object);
  return packs ? joinPacks(packs) : encodePack(value);
}
