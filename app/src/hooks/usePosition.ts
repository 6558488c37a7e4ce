import type {Position} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {
  positionAtom,
  positioningAtom,
  positionWatchersAtom,
} from '@/atoms/position';
import type {PositionNeed} from '@/device/types';
import {useDevice} from '@/device/useDevice';

import {useAppInFront} from './useAppInFront';

type Status = 'locating' | 'found' | 'denied' | 'unavailable';

/** After a longer break in the watch, she may be anywhere. */
const LONGEST_BREAK_MS = 10_000;

/** Watches while its screen is in front. `position` is null unless `found`. */
export function usePosition(need: PositionNeed): {
  status: Status;
  position: Position | null;
} {
  const device = useDevice();
  const store = useStore();
  // Not `useAtomValue`: the screens under guidance would then redraw with every fix.
  const [position, setPosition] = useState<Position | null>(null);
  const [satellites, setSatellites] = useState<Status>('locating');
  const screenInFront = useIsFocused();
  const watching = useAppInFront() && screenInFront;

  const [stoppedAt, setStoppedAt] = useState<number | null>(null);
  if (!watching && stoppedAt === null) {
    setStoppedAt(Date.now());
  } else if (watching && stoppedAt !== null) {
    setStoppedAt(null);
    if (Date.now() - stoppedAt > LONGEST_BREAK_MS) {
      setPosition(null);
      setSatellites('locating');
    }
  }

  useEffect(() => {
    if (!watching) {
      return;
    }
    store.set(positionWatchersAtom, count => count + 1);
    const show = () => setPosition(store.get(positionAtom));
    const stopShowing = store.sub(positionAtom, show);
    const stop = device.position.watch(need, event => {
      if (event.type === 'fix') {
        store.set(positioningAtom, {...event, at: Date.now()});
        show();
      }
      setSatellites(event.type === 'fix' ? 'found' : event.type);
    });
    return () => {
      stop();
      stopShowing();
      store.set(positionWatchersAtom, count => count - 1);
    };
  }, [device, store, need, watching]);

  const byBeacon = position?.source === 'beacon' && position.beacon !== null;
  const status = byBeacon && satellites !== 'denied' ? 'found' : satellites;
  return {status, position: status === 'found' ? position : null};
}
