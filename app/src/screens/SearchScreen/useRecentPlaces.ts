import {type Place, placeSchema} from '@navmap/core';
import {useStore} from 'jotai';
import {useState} from 'react';
import {z} from 'zod';

import {storedAtom} from '@/atoms/storedAtom';

const MOST_KEPT = 5;

const recentPlacesAtom = storedAtom('recentPlaces', z.array(placeSchema), []);

/** The places last opened from Search, which never leave the phone. The list holds still while its screen is open. */
export function useRecentPlaces() {
  const store = useStore();
  const [places, setPlaces] = useState(() => store.get(recentPlacesAtom));
  return {
    places,
    remember: (place: Place) =>
      store.set(recentPlacesAtom, kept =>
        [
          placeSchema.parse(place),
          ...kept.filter(({id}) => id !== place.id),
        ].slice(0, MOST_KEPT),
      ),
    clear() {
      store.set(recentPlacesAtom, []);
      setPlaces([]);
    },
  };
}
