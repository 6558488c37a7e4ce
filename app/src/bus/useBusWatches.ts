import type {BusLine, BusStop} from '@navmap/core';
import {useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {useApi} from '@/api/useApi';
import {useDevice} from '@/device/useDevice';

import {busWatchesAtom, runBusWatch} from './runBusWatch';

export const useBusWatches = () => Object.values(useAtomValue(busWatchesAtom));

export function useStartBusWatch() {
  const services = {
    api: useApi(),
    device: useDevice(),
    queryClient: useQueryClient(),
    store: useStore(),
  };
  return (stop: BusStop, line: BusLine) => runBusWatch(stop, line, services);
}

/** Lets go of every watch when the app itself is closed. */
export function useRunningBusWatches(): void {
  const store = useStore();
  useEffect(
    () => () =>
      Object.values(store.get(busWatchesAtom)).forEach(one => one.release()),
    [store],
  );
}
