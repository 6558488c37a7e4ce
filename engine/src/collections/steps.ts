/** Work that pauses every few milliseconds, so that a server can answer requests meanwhile. */
export type Steps<T> = Generator<void, T>;

const ITEMS_PER_STEP = 250;
const NUMBERS_PER_STEP = 4000;

export function atOnce<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

/** Visits the numbers below `length`. By default each is taken to be little work. */
export function* countInSteps(
  length: number,
  visit: (at: number) => void,
  perStep = NUMBERS_PER_STEP,
): Steps<void> {
  for (let first = 0; first < length; first += perStep) {
    yield;
    const end = Math.min(length, first + perStep);
    for (let at = first; at < end; at++) {
      visit(at);
    }
  }
}

export const forEachInSteps = <T>(
  items: ArrayLike<T>,
  visit: (item: T, at: number) => void,
) => countInSteps(items.length, at => visit(items[at], at), ITEMS_PER_STEP);

export function* fillInSteps<T extends Uint8Array | Int32Array>(
  array: T,
  valueAt: (at: number) => number,
): Steps<T> {
  yield* countInSteps(array.length, at => (array[at] = valueAt(at)));
  return array;
}

export function* mapInSteps<T, U>(
  items: readonly T[],
  change: (item: T) => U,
): Steps<U[]> {
  const changed: U[] = [];
  yield* forEachInSteps(items, item => changed.push(change(item)));
  return changed;
}

export function* filterInSteps<T>(
  items: readonly T[],
  keeps: (item: T) => boolean,
): Steps<T[]> {
  const kept: T[] = [];
  yield* forEachInSteps(items, item => keeps(item) && kept.push(item));
  return kept;
}

export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  if (!groups.get(key)?.push(value)) {
    groups.set(key, [value]);
  }
}
