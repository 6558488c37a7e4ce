import {type Edition, type PlaceDetail, placeDetailSchema} from '@navmap/core';

import {readSavedAnswers} from '@/api/savedAnswers';
import {useApi} from '@/api/useApi';
import {useSavedQuery} from '@/api/useSavedQuery';

import {useEdition} from './useEdition';

const keyPrefix = (edition: Edition) => `place/${edition}/`;

export function usePlace(id: string) {
  const api = useApi();
  const edition = useEdition();
  return useSavedQuery({
    key: keyPrefix(edition) + id,
    schema: placeDetailSchema,
    fetch: () => api.place(id, edition),
  });
}

/** The places opened in the last 7 days. */
export function readSavedPlaces(edition: Edition): PlaceDetail[] {
  return readSavedAnswers(keyPrefix(edition), placeDetailSchema);
}
