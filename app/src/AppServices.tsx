import {useStore} from 'jotai';
import {useEffect} from 'react';

import {dropExpiredAnswers} from '@/api/savedAnswers';
import {speechRateAtom} from '@/atoms/settings';
import {useRunningBusWatches} from '@/bus/useBusWatches';
import {useDevice} from '@/device/useDevice';
import {useBeaconAnnouncements} from '@/hooks/useBeaconAnnouncements';
import {useForgetFavouritesOnSignOut} from '@/hooks/useFavourites';
import {useTokenRevocation} from '@/hooks/useTokenRevocation';
import {useRunningTrip} from '@/trip/useRunningTrip';

/** What runs for as long as the app is open, whichever screen is in front. */
export default function AppServices() {
  const {speaker} = useDevice();
  const store = useStore();
  // Not through a render, so that the very next words already have the new rate.
  useEffect(() => {
    const applyRate = () => speaker.setRate(store.get(speechRateAtom));
    applyRate();
    return store.sub(speechRateAtom, applyRate);
  }, [speaker, store]);
  useEffect(dropExpiredAnswers, []);
  useBeaconAnnouncements();
  useForgetFavouritesOnSignOut();
  useTokenRevocation();
  useRunningTrip();
  useRunningBusWatches();
  return null;
}
