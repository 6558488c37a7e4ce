import {favouriteLabel, type Place} from '@navmap/core';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useCallback, useRef} from 'react';

import {hasStatus, unlessStatus} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {tokenAtom} from '@/atoms/session';
import {useFavourites} from '@/hooks/useFavourites';

export function useFavouriteStar(place: Place) {
  const api = useApi();
  const store = useStore();
  const navigation = useNavigation();
  const {favourites, signedIn, reload} = useFavourites();
  const saved = favourites?.find(({placeId}) => placeId === place.id);
  const savesAfterSignIn = useRef(false);

  const change = useMutation({
    async mutationFn(removedId: string | null) {
      if (removedId) {
        await api.removeFavourite(removedId).catch(unlessStatus(404));
        return 'Removed from Favourites';
      }
      const label = favouriteLabel(place.name);
      await api
        .addFavourite({placeId: place.id, label})
        .catch(unlessStatus(409));
      return 'Saved to Favourites';
    },
    onSuccess: reload,
    onError(error, removedId) {
      savesAfterSignIn.current = hasStatus(error, 401) && !removedId;
    },
  });

  // Back from Sign in, finished or abandoned: the wish lasts no longer than that.
  const {mutate, reset} = change;
  useFocusEffect(
    useCallback(() => {
      if (savesAfterSignIn.current && store.get(tokenAtom)) {
        mutate(null);
      }
      savesAfterSignIn.current = false;
      return reset;
    }, [store, mutate, reset]),
  );

  return {
    isSaved: saved !== undefined,
    outcome: change.data,
    error: hasStatus(change.error, 401) ? null : change.error,
    press() {
      if (!signedIn) {
        savesAfterSignIn.current = true;
        navigation.navigate('SignIn');
      } else if (!change.isPending) {
        mutate(saved?.id ?? null);
      }
    },
  };
}
