import fc from 'fast-check';
import {Packr} from 'msgpackr';

import {
  DamagedPackError,
  decodePack,
  encodePack,
  joinPacks,
  NewerPackError,
  PACK_VERSION,
} from '../encoding';

async function blocksOf(value: unknown) {
  const blocks: Uint8Array[] = [];
  for await (const block of encodePack(value)) {
    blocks.push(block);
  }
  return blocks;
}

const many = (length: number) => Array.from({length}, (_, n) => n);
const LARGE = {points: Float64Array.from(many(100_000)), name: 'last'};

test('every kind of value that a city holds comes back as it was', async () => {
  const value = {
    text: 'a\0字',
    numbers: [0.1, -Infinity, NaN, 2 ** 53, -1],
    absent: undefined,
    none: null,
    floors: new Map([['w1', new Map([[-1, null]])]]),
    kinds: new Set(['lift']),
    stops: many(700).map(id => ({id, boardings: Uint32Array.of(id)})),
    changes: new Map(many(700).map(n => [`n${n}`, {at: n}])),
    network: {
      part: Int16Array.of(1, -2, 3).subarray(1),
      empty: new Uint8Array(),
    },
  };
  expect(await decodePack(await blocksOf(value))).toEqual(value);
});

test('joined packs read as one, which is damaged without its last block', async () => {
  const other = {network: {lengths: Float32Array.from(many(100_000))}};
  const joined = [];
  for await (const block of joinPacks([
    await blocksOf(LARGE),
    await blocksOf(other),
  ])) {
    joined.push(block);
  }
  expect(await decodePack(joined)).toEqual({...LARGE, ...other});
  await expect(decodePack(joined.slice(0, -1))).rejects.toThrow(
    DamagedPackError,
  );
});

test('a large array is spread over small blocks, and read into the memory that is given', async () => {
  const blocks = await blocksOf({...LARGE, boxes: LARGE.points.buffer});
  expect(Math.max(...blocks.map(({length}) => length))).toBeLessThan(2 ** 19);
  const {points, boxes}: any = await decodePack(blocks, ([key], bytes) =>
    key === 'points' ? new SharedArrayBuffer(bytes) : new ArrayBuffer(bytes),
  );
  expect(points.buffer).toBeInstanceOf(SharedArrayBuffer);
  for (const buffer of [points.buffer, boxes]) {
    expect(Buffer.from(buffer).equals(Buffer.from(LARGE.points.buffer))).toBe(
      true,
    );
  }
});

test('a changed bit is noticed, wherever it is', async () => {
  const [block] = await blocksOf({name: 'Town', x: Float32Array.of(1, 2)});
  await fc.assert(
    fc.asyncProperty(fc.nat(block.length - 1), fc.nat(7), (at, bit) =>
      expect(
        decodePack([block.with(at, block[at] ^ (1 << bit))]),
      ).rejects.toThrow(DamagedPackError),
    ),
    {seed: 1},
  );
});

test('so is a block that is lost, repeated or out of order', async () => {
  const [a, b, ...rest] = await blocksOf(LARGE);
  for (const blocks of [
    [],
    [a, ...rest],
    [a, b, ...rest.slice(0, -1)],
    [a, a, b, ...rest],
    [b, a, ...rest],
  ]) {
    await expect(decodePack(blocks)).rejects.toThrow(DamagedPackError);
  }
});

test('a pack is read by its documented layout, unless it is of a newer version', async () => {
  async function written(version: number) {
    const {pack} = new Packr();
    const body = Buffer.concat([
      pack([version, 0, true]),
      pack(['value', [], 'Town']),
    ]);
    const sum = await crypto.subtle.digest('SHA-256', body);
    return [Buffer.concat([Buffer.from(sum), body])];
  }
  expect(await decodePack(await written(PACK_VERSION))).toBe('Town');
  await expect(decodePack(await written(PACK_VERSION + 1))).rejects.toThrow(
    NewerPackError,
  );
});
