import {type Edition, editions, placeDetailSchema} from '@navmap/core';
import {useMemo} from 'react';
import {z} from 'zod';

import {isOffline} from '@/api/ApiError';
import {readSavedAnswers} from '@/api/savedAnswers';
import {readSavedOutlines} from '@/api/savedOutlines';
import {useApi} from '@/api/useApi';
import {useSavedQuery} from '@/api/useSavedQuery';

import {useEdition} from './useEdition';

const keyPrefix = (edition: Edition) => `place/${edition}/`;

const knownPlaceSchema = placeDetailSchema.extend({
  /** When `openNow` was true. */
  askedAt: z.number().optional(),
  /** Pieced together from other saved answers, so it may have more doors and facilities. */
  isPartial: z.boolean().optional(),
});
export type KnownPlace = z.infer<typeof knownPlaceSchema>;

/** Every place that the last 7 days have left on the phone, from the fullest record of it. */
export function readSavedPlaces(edition: Edition): KnownPlace[] {
  const opened = (under: Edition) =>
    readSavedAnswers(keyPrefix(under), knownPlaceSchema);
  const outlines = readSavedOutlines(edition).map(outline => ({
    ...outline,
    entrances: [],
    hasIndoorMap: false,
    isPartial: true,
  }));
  const ofOtherEdition = editions
    .filter(other => other !== edition)
    .flatMap(opened)
    .map(place => ({
      ...place,
      facilities: place.facilities.filter(one =>
        one.editions.includes(edition),
      ),
      isPartial: true,
    }));
  const places: KnownPlace[] = [
    ...outlines,
    ...ofOtherEdition,
    ...opened(edition),
  ];
  return [...new Map(places.map(place => [place.id, place])).values()];
}

export function usePlace(id: string | undefined) {
  const api = useApi();
  const edition = useEdition();
  const read = useSavedQuery<KnownPlace>({
    key: keyPrefix(edition) + id,
    schema: knownPlaceSchema,
    fetch: async () => ({
      ...(await api.place(id!, edition)),
      askedAt: Date.now(),
    }),
    enabled: id !== undefined,
  });
  const isOutOfReach = isOffline(read.error);
  const partial = useMemo(
    () =>
      isOutOfReach
        ? readSavedPlaces(edition).find(place => place.id === id)
        : undefined,
    [isOutOfReach, edition, id],
  );
  return partial
    ? {...read, data: partial, error: null, showingSaved: true}
    : read;
}
