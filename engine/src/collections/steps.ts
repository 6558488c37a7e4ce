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

export function* forEachInSteps<T>(
  items: ArrayLike<T>,
  visit: (item: T, at: number) => void,
): Steps<void> {
  for (let at = 0; at < items.length; at++) {
    if (at % ITEMS_PER_STEP === 0) {
      yield;
    }
    visit(items[at], at);
  }
}

/** For the numbers below `length`, where each is little work. */
export function* countInSteps(
  length: number,
  visit: (at: number) => void,
): Steps<void> {
  for (let first = 0; first < length; first += NUMBERS_PER_STEP) {
    yield;
    const end = Math.min(length, first + NUMBERS_PER_STEP);
    for (let at = first; at < end; at++) {
      visit(at);
    }
  }
}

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
