import {distanceM, type Fix} from '@navmap/core';
import Geolocation from '@react-native-community/geolocation';

import {catchUp, delayed} from '../clock';
import type {
  PositionEvent,
  PositionNeed,
  PositionSource,
  Unsubscribe,
} from '../types';
import type {Phone} from './types';
import {
  after,
  all,
  createHolds,
  during,
  following,
  watchInFront,
} from './watch';

const INTERVAL_MS: Record<PositionNeed, number> = {
  guidance: 1000,
  ambient: 3000,
};
const AMBIENT_STEP_M = 10;
const CACHED_AFTER_MS = 5000;
const RETRY_EVERY_MS = 5000;

type Listener = (event: PositionEvent) => void;

function observe(need: PositionNeed, listener: Listener): Unsubscribe {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: need === 'guidance',
  });
  let isFirst = true;
  const watchId = Geolocation.watchPosition(
    ({coords, timestamp}) => {
      // Only the first fix can come from a cache. Judging the rest by age would lose them all on a phone whose clock is wrong.
      const cached = isFirst && Date.now() - timestamp > CACHED_AFTER_MS;
      isFirst = false;
      // iOS marks an invalid fix with a negative accuracy.
      if (!cached && coords.accuracy >= 0) {
        const {latitude: lat, longitude: lng, accuracy: accuracyM} = coords;
        listener({type: 'fix', fix: {lat, lng, accuracyM, at: Date.now()}});
      }
    },
    error =>
      listener({
        type: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
      }),
    {
      enableHighAccuracy: true,
      // The phone's own filter would also hold back a better fix of the same spot.
      distanceFilter: 0,
      maximumAge: 0,
      interval: INTERVAL_MS[need],
      fastestInterval: INTERVAL_MS[need] / 2,
    },
  );
  return () => Geolocation.clearWatch(watchId);
}

/** A watcher that was refused never recovers, so it is restarted until a fix comes. */
function observeUntilFix(
  phone: Phone,
  need: PositionNeed,
  listener: Listener,
): Unsubscribe {
  let stopRetry: Unsubscribe | undefined;
  let working = false;
  function hear(event: PositionEvent) {
    stopRetry?.();
    // A lost signal comes back by itself.
    working = event.type === 'unavailable' ? working : event.type === 'fix';
    if (!working) {
      stopRetry = delayed(RETRY_EVERY_MS, () => {
        stop();
        stop = start();
      });
    }
    listener(event);
  }
  const start = () =>
    after(phone.allowLocation(), allowed => {
      if (allowed) {
        return observe(need, hear);
      }
      hear({type: 'denied'});
    });
  let stop = start();
  return () => {
    stopRetry?.();
    stop();
  };
}

function isNews(
  need: PositionNeed,
  told: PositionEvent | undefined,
  event: PositionEvent,
): boolean {
  if (told?.type !== 'fix' || event.type !== 'fix') {
    return told?.type !== event.type;
  }
  return (
    need === 'guidance' ||
    distanceM(told.fix, event.fix) >= AMBIENT_STEP_M ||
    event.fix.accuracyM < told.fix.accuracyM / 2
  );
}

/** The library honours only its first watcher's options, so one watcher serves the strongest need. */
export function createPositionSource(
  phone: Phone,
): PositionSource & {lastFix(): Fix | null} {
  const listeners = new Set<Listener>();
  const needs = createHolds((held: PositionNeed[]): PositionNeed | undefined =>
    held.includes('guidance') ? 'guidance' : held[0],
  );
  let current: PositionEvent | undefined;
  let lastFix: Fix | null = null;

  function publish(event: PositionEvent) {
    current = event;
    lastFix = event.type === 'fix' ? event.fix : lastFix;
    [...listeners].forEach(listener => listener(event));
    catchUp();
  }
  following(needs.watch, need => {
    if (need) {
      const start = () =>
        all(observeUntilFix(phone, need, publish), () => (current = undefined));
      return need === 'guidance' ? start() : during(watchInFront, start);
    }
  });

  return {
    watch(need, listener) {
      let told: PositionEvent | undefined;
      function tell(event: PositionEvent) {
        if (isNews(need, told, event)) {
          told = event;
          listener(event);
        }
      }
      const release = needs.hold(need);
      listeners.add(tell);
      if (current) {
        tell(current);
      }
      return all(() => listeners.delete(tell), release);
    },
    lastFix: () => lastFix,
  };
}
