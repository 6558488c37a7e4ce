import type {LatLng, Place} from '@navmap/core';
import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {isOffline} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {useSteadyError} from '@/api/useSteadyError';
import {useDebounced} from '@/hooks/useDebounced';
import {useEdition} from '@/hooks/useEdition';
import {readSavedPlaces} from '@/hooks/usePlace';

import type {Category} from './categories';
import {searchSaved} from './searchSaved';

const TYPING_PAUSE_MS = 250;

export function usePlaceSearch(
  text: string,
  category: Category['id'],
  position: LatLng | null,
) {
  const api = useApi();
  const edition = useEdition();
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
  const request = {q, category, edition, near: position ?? undefined};
  const query = useQuery({
    // Only whether there is a position: a list must not reorder under a walking traveller's finger.
    queryKey: ['search', q, category, edition, position !== null],
    queryFn: () => api.search(request),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const {error, retry} = useSteadyError(query);
  const places: Place[] | undefined = isOffline(error)
    ? searchSaved(readSavedPlaces(edition), request)
    : error
      ? []
      : query.data?.places;
  return {
    places,
    error,
    retry,
    /** The places shown still answer an earlier question. */
    outdated: q !== text.trim() || (!error && query.isPlaceholderData),
  };
}
