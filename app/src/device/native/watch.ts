import {AppState} from 'react-native';

import type {Unsubscribe} from '../types';

export type Watch<T> = (listener: (value: T) => void) => Unsubscribe;

/** Runs one source for all its listeners, and only while it has any. A late listener gets the last value. */
export function shared<T>(source: Watch<T>): Watch<T> {
  const listeners = new Set<{hear: (value: T) => void}>();
  let last: {value: T} | undefined;
  let stop: Unsubscribe | undefined;

  return hear => {
    const listener = {hear};
    listeners.add(listener);
    if (listeners.size === 1) {
      stop = source(value => {
        if (!last || last.value !== value) {
          last = {value};
          [...listeners].forEach(each => each.hear(value));
        }
      });
    } else if (last) {
      hear(last.value);
    }
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        stop?.();
        last = undefined;
      }
    };
  };
}

/** Runs `start` for each new value, and undoes it when the value changes. */
export function following<T>(
  watch: Watch<T>,
  start: (value: T) => Unsubscribe | void,
): Unsubscribe {
  let stop: Unsubscribe | void;
  const unwatch = watch(value => {
    stop?.();
    stop = start(value);
  });
  return () => {
    unwatch();
    stop?.();
    stop = undefined;
  };
}

export function during(
  condition: Watch<boolean>,
  start: () => Unsubscribe,
): Unsubscribe {
  return following(condition, holds => (holds ? start() : undefined));
}

/** Runs `start` once the promise resolves, unless it was stopped first. */
export function after<T>(
  promise: Promise<T>,
  start: (value: T) => Unsubscribe | void,
): Unsubscribe {
  let stopped = false;
  let stop: Unsubscribe | void;
  promise.then(value => {
    if (!stopped) {
      stop = start(value);
    }
  });
  return () => {
    stopped = true;
    stop?.();
    stop = undefined;
  };
}

export function all(...stops: Unsubscribe[]): Unsubscribe {
  return () => stops.forEach(stop => stop());
}

/** Keeps what the callers hold, and reports a summary of it whenever that changes. */
export function createHolds<Held, Summary>(
  summarise: (held: Held[]) => Summary,
) {
  const holds = new Set<{held: Held}>();
  let report: (() => void) | undefined;
  return {
    hold(held: Held): Unsubscribe {
      const hold = {held};
      holds.add(hold);
      report?.();
      return () => {
        holds.delete(hold);
        report?.();
      };
    },
    watch: shared<Summary>(listener => {
      report = () => listener(summarise([...holds].map(({held}) => held)));
      report();
      return () => (report = undefined);
    }),
  };
}

/** iOS is `inactive` under a system dialog, which still counts as in front. */
export const watchInFront: Watch<boolean> = shared(listener => {
  const subscription = AppState.addEventListener('change', state =>
    listener(state !== 'background'),
  );
  listener(AppState.currentState !== 'background');
  return () => subscription.remove();
});
