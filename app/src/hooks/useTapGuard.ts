import {atom, useStore} from 'jotai';

/** Longer than either phone's double tap, for a hand that trembles. */
export const DOUBLE_TAP_MS = 600;

const lastTapAtom = atom(-Infinity);

/**
 * Wraps an action so that a double tap does it once. All guarded actions share
 * one guard, since the second tap may land on whatever took the first's place.
 */
export function useTapGuard(): (action: () => void) => () => void {
  const store = useStore();
  return action => () => {
    const now = performance.now();
    if (now - store.get(lastTapAtom) >= DOUBLE_TAP_MS) {
      store.set(lastTapAtom, now);
      action();
    }
  };
}
