import {atom, useStore} from 'jotai';
import {useEffect} from 'react';

import type {RunningTrip} from './runTrip';

/** Held by the app and not by its screen, so that guidance goes on when that fails to render. */
export const runningTripAtom = atom<{
  screenKey: string;
  trip: RunningTrip;
} | null>(null);

/** Lets go of the sensors when the app itself is closed. */
export function useRunningTrip(): void {
  const store = useStore();
  useEffect(() => () => store.get(runningTripAtom)?.trip.suspend(), [store]);
}
