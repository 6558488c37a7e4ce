import {notifyManager, timeoutManager} from '@tanstack/react-query';

import {delayed, repeated} from '@/device/clock';
import type {Unsubscribe} from '@/device/types';

/** React Query wants a handle that can stand for a number. It never reads that. */
const handleOf = (stop: Unsubscribe) => ({stop, [Symbol.toPrimitive]: () => 1});
const clear = (handle?: ReturnType<typeof handleOf>) => handle?.stop();

/** So that a watched bus is still asked for, and the answer delivered, where a locked phone freezes timers. */
export function putQueriesOnClock(): void {
  timeoutManager.setTimeoutProvider({
    setTimeout: (run, delayMs) => handleOf(delayed(delayMs, run)),
    setInterval: (run, periodMs) => handleOf(repeated(periodMs, run)),
    clearTimeout: clear,
    clearInterval: clear,
  });
  notifyManager.setScheduler(run => void delayed(0, run));
}
