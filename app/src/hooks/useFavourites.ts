import {
  type Favourite,
  favouritesAnswerSchema,
  type NewFavourite,
} from '@navmap/core';
import {useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {unlessStatus} from '@/api/ApiError';
import {forgetAnswer, saveAnswer} from '@/api/savedAnswers';
import {useApi} from '@/api/useApi';
import {savedQuery, useSavedQuery} from '@/api/useSavedQuery';
import {tokenAtom} from '@/atoms/session';

/** One list for each session, so that not even a late answer can reach the next account. */
const keyFor = (token: string | null) => `favourites/${token}`;

/** The last favourite of each place, in the position of the first. */
export const onePerPlace = (favourites: Favourite[]) => [
  ...new Map(favourites.map(one => [one.placeId, one])).values(),
];

export function useFavourites() {
  const api = useApi();
  const queryClient = useQueryClient();
  const store = useStore();
  const token = useAtomValue(tokenAtom);
  const read = {
    key: keyFor(token),
    schema: favouritesAnswerSchema,
    fetch: api.favourites,
    enabled: token !== null,
  };
  const {data, ...state} = useSavedQuery(read);
  const {queryKey} = savedQuery(read);
  const reload = () => queryClient.invalidateQueries({queryKey});

  /** Makes a change that the server has taken, with no refresh that could fail. */
  async function amend(change: (list: Favourite[]) => Favourite[]) {
    const list = queryClient.getQueryData(queryKey)?.value.favourites;
    if (!list) {
      return reload();
    }
    await queryClient.cancelQueries({queryKey});
    // A late answer must not bring back the list of a session that has ended.
    if (store.get(tokenAtom) === token) {
      const value = {favourites: change(list)};
      saveAnswer(read.key, value);
      queryClient.setQueryData(queryKey, {value, savedAt: Date.now()});
    }
  }

  const put = (favourite: Favourite) =>
    amend(list => onePerPlace([...list, favourite]));

  return {
    ...state,
    favourites: data?.favourites,
    signedIn: read.enabled,
    put,
    async add(favourite: NewFavourite) {
      const added = await api.addFavourite(favourite).catch(unlessStatus(409));
      await (added ? put(added) : reload());
    },
    async remove(id: string) {
      await api.removeFavourite(id).catch(unlessStatus(404));
      await amend(list => list.filter(one => one.id !== id));
    },
  };
}

/** However a session ends, its favourites leave the phone. */
export function useForgetFavouritesOnSignOut(): void {
  const store = useStore();
  useEffect(() => {
    let token = store.get(tokenAtom);
    return store.sub(tokenAtom, () => {
      forgetAnswer(keyFor(token));
      token = store.get(tokenAtom);
    });
  }, [store]);
}
