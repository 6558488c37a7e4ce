/** Work that pauses every few milliseconds, so that a server can answer requests meanwhile. */
export type Steps<T> = Generator<void, T>;

const ITEMS_PER_STEP = 250;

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
