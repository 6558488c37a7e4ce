import {useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useLayoutEffect, useState} from 'react';

import {useApi} from '@/api/useApi';
import {useDevice} from '@/device/useDevice';
import type {ScreenProps} from '@/navigation/screens';
import {type RunningTrip, runTrip} from '@/trip/runTrip';
import {runningTripAtom} from '@/trip/useRunningTrip';

/** Starts the screen's trip unless it runs already. It ends when the screen leaves the stack, not when it unmounts. */
export function useTrip({
  navigation,
  route: {key, params},
}: ScreenProps<'LiveNavigation'>): RunningTrip | null {
  const api = useApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  const store = useStore();
  const [trip, setTrip] = useState<RunningTrip | null>(null);

  useLayoutEffect(() => {
    const running = store.get(runningTripAtom);
    if (running?.screenKey === key) {
      return setTrip(running.trip);
    }
    const started = runTrip(params, {api, device, queryClient, store});
    store.set(runningTripAtom, {screenKey: key, trip: started});
    setTrip(started);
    const stopListening = navigation.addListener('state', ({data}) => {
      if (!data.state.routes.some(screen => screen.key === key)) {
        stopListening();
        store.set(runningTripAtom, null);
        started.end();
      }
    });
  }, [api, device, queryClient, store, navigation, key, params]);

  return trip;
}
