import {type Favourite, favouriteLabel, type Place} from '@navmap/core';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useCallback, useRef} from 'react';

import {hasStatus} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {tokenAtom} from '@/atoms/session';
import {useFavourites} from '@/hooks/useFavourites';

export function useFavouriteStar(place: Place) {
  const api = useApi();
  const store = useStore();
  const navigation = useNavigation();
  const {favourites, signedIn, add, remove} = useFavourites();
  const isThisPlace = ({placeId}: Favourite) => placeId === place.id;
  const saved = favourites?.find(isThisPlace);
  const savesAfterSignIn = useRef(false);

  const change = useMutation({
    async mutationFn(saves: boolean) {
      if (saves) {
        await add({placeId: place.id, label: favouriteLabel(place.name)});
        return 'Saved to Favourites';
      }
      // The list may never have loaded.
      const removed =
        saved ?? (await api.favourites()).favourites.find(isThisPlace);
      if (removed) {
        await remove(removed.id);
      }
      return 'Removed from Favourites';
    },
    onError(error, saves) {
      savesAfterSignIn.current = hasStatus(error, 401) && saves;
    },
  });
  // Once pressed, the star goes by what came of that, whether or not the list could follow.
  const isSaved = change.isIdle
    ? saved !== undefined
    : change.variables === change.isSuccess;

  // Back from Sign in, finished or abandoned: the wish lasts no longer than that.
  const {mutate, reset} = change;
  useFocusEffect(
    useCallback(() => {
      if (savesAfterSignIn.current && store.get(tokenAtom)) {
        mutate(true);
      }
      savesAfterSignIn.current = false;
      return reset;
    }, [store, mutate, reset]),
  );

  return {
    isSaved,
    outcome: change.data,
    error: hasStatus(change.error, 401) ? null : change.error,
    press() {
      if (!signedIn) {
        savesAfterSignIn.current = true;
        navigation.navigate('SignIn');
      } else if (!change.isPending) {
        mutate(!isSaved);
      }
    },
  };
}
