import type {Coverage} from '../layers';
import {capitalised} from './measures';

/** "3", "at least 3", or null where nothing can be said: a gap in the data is never a 0. */
export function knownCount(count: number, coverage: Coverage): string | null {
  if (coverage === 'complete') {
    return String(count);
  }
  return count > 0 ? `at least ${count}` : null;
}

/** "4 hidden by your layers", or null when none is known to be. */
export function hiddenWords(hidden: number, coverage: Coverage): string | null {
  return hidden > 0
    ? capitalised(`${knownCount(hidden, coverage)} hidden by your layers`)
    : null;
}
