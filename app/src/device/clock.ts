import type {Unsubscribe} from './types';

/**
 * Timers for what must happen with the screen locked. A phone may freeze
 * JavaScript's own there, so these also fire at the first sign of life, such as
 * a fix, once they are due.
 */
const alarms = new Set<{dueAt: number; ring: () => void}>();

export function delayed(delayMs: number, run: () => void): Unsubscribe {
  const alarm = {dueAt: performance.now() + delayMs, ring};
  const timer = setTimeout(ring, delayMs);
  function stop() {
    alarms.delete(alarm);
    clearTimeout(timer);
  }
  function ring() {
    stop();
    run();
  }
  alarms.add(alarm);
  return stop;
}

export function repeated(periodMs: number, run: () => void): Unsubscribe {
  let stop = delayed(periodMs, function beat() {
    stop = delayed(periodMs, beat);
    run();
  });
  return () => stop();
}

/** The adapters call this when the phone tells them anything. */
export function catchUp(): void {
  const now = performance.now();
  const due = [...alarms].filter(({dueAt}) => dueAt <= now);
  for (const alarm of due.sort((a, b) => a.dueAt - b.dueAt)) {
    // An earlier one may have stopped it.
    if (alarms.has(alarm)) {
      alarm.ring();
    }
  }
}
