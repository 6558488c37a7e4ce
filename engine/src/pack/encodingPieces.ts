// A large value as a run of small pieces, so that neither writing nor reading one takes long or much memory.

export type Path = string[];

/** Each says where in the value it belongs. A long list, map or typed array is begun empty, and then filled. */
export type Piece =
  | ['value', Path, unknown]
  | ['items', Path, unknown[]]
  | ['entries', Path, [unknown, unknown][]]
  | ['array', Path, keyof typeof ARRAYS | 'ArrayBuffer', byteLength: number]
  | ['bytes', Path, offset: number, Uint8Array];

const ITEMS_PER_PIECE = 256;
const BYTES_PER_PIECE = 256 * 1024;

export const ARRAYS = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

/** Unlike `instanceof`, this also knows what another realm has made. */
const classOf = (value: unknown) =>
  Object.prototype.toString.call(value).slice('[object '.length, -1);

export const bytesOf = (array: ArrayBufferView | ArrayBuffer) =>
  ArrayBuffer.isView(array)
    ? new Uint8Array(array.buffer, array.byteOffset, array.byteLength)
    : new Uint8Array(array);

function* slicesOf<T>(items: T[]) {
  for (let at = 0; at < items.length; at += ITEMS_PER_PIECE) {
    yield items.slice(at, at + ITEMS_PER_PIECE);
  }
}

export function* piecesOf(value: unknown, path: Path = []): Generator<Piece> {
  const kind = classOf(value);
  if (kind === 'Object') {
    yield ['value', path, {}];
    for (const [key, inner] of Object.entries(value as object)) {
      yield* piecesOf(inner, [...path, key]);
    }
  } else if (kind === 'Array') {
    yield ['value', path, []];
    for (const items of slicesOf(value as unknown[])) {
      yield ['items', path, items];
    }
  } else if (kind === 'Map') {
    yield ['value', path, new Map()];
    for (const entries of slicesOf([...(value as Map<unknown, unknown>)])) {
      yield ['entries', path, entries];
    }
  } else if (kind in ARRAYS || kind === 'ArrayBuffer') {
    const bytes = bytesOf(value as ArrayBufferView);
    yield ['array', path, kind as keyof typeof ARRAYS, bytes.length];
    for (let at = 0; at < bytes.length; at += BYTES_PER_PIECE) {
      yield ['bytes', path, at, bytes.subarray(at, at + BYTES_PER_PIECE)];
    }
  } else {
    yield ['value', path, value];
  }
}

/** A record mostly repeats the words of the one before it, and a copy for each would be a fifth of their memory. */
function sharingTexts(items: unknown[]) {
  const records = items as Record<string, unknown>[];
  for (let at = 1; at < records.length; at++) {
    const record = records[at];
    if (record?.constructor === Object) {
      for (const key in record) {
        const before = records[at - 1]?.[key];
        if (typeof before === 'string' && before === record[key]) {
          record[key] = before;
        }
      }
    }
  }
  return items;
}

/** Gives the memory for the typed array at a path. */
export type Allocate = (path: Path, byteLength: number) => ArrayBufferLike;

/** Puts a value together again. */
export class Assembly {
  value: unknown;

  constructor(private readonly allocate: Allocate) {}

  add(piece: Piece) {
    const path = piece[1];
    switch (piece[0]) {
      case 'value':
        return this.put(path, piece[2]);
      case 'items':
        return this.at<unknown[]>(path).push(...sharingTexts(piece[2]));
      case 'entries':
        return piece[2].forEach(entry =>
          this.at<Map<unknown, unknown>>(path).set(...entry),
        );
      case 'array': {
        const [, , kind, byteLength] = piece;
        const buffer = this.allocate(path, byteLength) as ArrayBuffer;
        return this.put(
          path,
          kind === 'ArrayBuffer' ? buffer : new ARRAYS[kind](buffer),
        );
      }
      case 'bytes':
        return bytesOf(this.at(path)).set(piece[3], piece[2]);
    }
  }

  private at<T>(path: Path): T {
    return path.reduce(
      (outer, key) => (outer as Record<string, unknown>)[key],
      this.value,
    ) as T;
  }

  private put(path: Path, value: unknown) {
    if (path.length === 0) {
      // Packs that were joined each begin the same object.
      this.value ??= value;
    } else {
      this.at<Record<string, unknown>>(path.slice(0, -1))[path.at(-1)!] = value;
    }
  }
}
