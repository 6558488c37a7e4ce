import {
  type Access,
  distanceM,
  type LatLng,
  type SearchAnswer,
} from '@navmap/core';
import {savedPlaceSearch} from '@navmap/engine/places';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import {isOffline} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {useSteadyError} from '@/api/useSteadyError';
import {useCity} from '@/hooks/useCity';
import {useDebounced} from '@/hooks/useDebounced';
import {useEdition} from '@/hooks/useEdition';
import {readSavedPlaces} from '@/hooks/usePlace';

import type {Filters} from './categories';

const TYPING_PAUSE_MS = 250;
/** Any sooner, and the list would reorder under a walking traveller's finger. Any later, and "nearest first" would be false. */
const ASK_AGAIN_AFTER_M = 100;
const USABLE: Access[] = ['yes', 'limited'];
const NOTHING: SearchAnswer = {places: []};

export function usePlaceSearch(
  text: string,
  {category, accessibleOnly}: Filters,
  position: LatLng | null,
) {
  const api = useApi();
  const edition = useEdition();
  const city = useCity().data;
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
  const [asked, setAsked] = useState<{q: string; near?: LatLng}>({q});
  const {near} = asked;
  const hasMoved =
    position && near
      ? distanceM(near, position) > ASK_AGAIN_AFTER_M
      : Boolean(position) !== Boolean(near);
  if (hasMoved || q !== asked.q) {
    setAsked({
      q,
      near: position ? {lat: position.lat, lng: position.lng} : undefined,
    });
  }
  const request = useMemo(
    () => ({
      ...asked,
      category: category.id,
      access: accessibleOnly ? USABLE : undefined,
      edition,
    }),
    [asked, category, accessibleOnly, edition],
  );
  const query = useQuery({
    queryKey: ['search', request],
    queryFn: () => api.search(request),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const {error, retry} = useSteadyError(query);
  const offline = isOffline(error);
  const [wasOffline, setWasOffline] = useState(false);
  if (
    offline !== wasOffline &&
    (offline || (query.isSuccess && !query.isPlaceholderData))
  ) {
    setWasOffline(offline);
  }
  // Once out of reach, what is saved answers each new question at once, while the server is tried again.
  const usesSaved = offline || (wasOffline && !error);
  const searchSaved = useMemo(
    () => (usesSaved ? savedPlaceSearch(readSavedPlaces(edition), city) : null),
    [usesSaved, edition, city],
  );
  const savedAnswer = useMemo(
    () => searchSaved?.(request),
    [searchSaved, request],
  );
  const answer: SearchAnswer | undefined =
    savedAnswer ?? (error ? NOTHING : query.data);
  return {
    ...answer,
    usesSaved,
    error,
    retry,
    /** The places shown still answer an earlier question. */
    outdated:
      q !== text.trim() || (!usesSaved && !error && query.isPlaceholderData),
  };
}
