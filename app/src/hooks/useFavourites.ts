import {favouritesAnswerSchema} from '@navmap/core';
import {useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {forgetAnswer} from '@/api/savedAnswers';
import {useApi} from '@/api/useApi';
import {savedQuery, useSavedQuery} from '@/api/useSavedQuery';
import {tokenAtom} from '@/atoms/session';

/** One list for each session, so that not even a late answer can reach the next account. */
const keyFor = (token: string | null) => `favourites/${token}`;

export function useFavourites() {
  const api = useApi();
  const queryClient = useQueryClient();
  const token = useAtomValue(tokenAtom);
  const read = {
    key: keyFor(token),
    schema: favouritesAnswerSchema,
    fetch: api.favourites,
    enabled: token !== null,
  };
  const {data, ...state} = useSavedQuery(read);
  return {
    ...state,
    favourites: data?.favourites,
    signedIn: read.enabled,
    /** After a change. It resolves once the list shows it. */
    reload: () =>
      queryClient.invalidateQueries({queryKey: savedQuery(read).queryKey}),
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
