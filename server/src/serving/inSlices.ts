import {setImmediate as letRequestsIn} from 'node:timers/promises';

const SLICE_MS = 5;

/** Runs work that yields often, and answers requests between slices of it. */
export async function inSlices<T>(work: Generator<unknown, T>): Promise<T> {
  for (;;) {
    await letRequestsIn();
    const endMs = performance.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) {
        return step.value;
      }
    } while (performance.now() < endMs);
  }
}
