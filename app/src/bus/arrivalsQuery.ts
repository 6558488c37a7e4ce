import {queryOptions} from '@tanstack/react-query';

import type {Api} from '@/api/Api';

const ASK_EVERY_MS = 5000;
/** The last answer goes on ageing when no newer one comes. */
export const AGE_EVERY_MS = 1000;

/** A stop's page and its watches share one answer. */
export const arrivalsQuery = (api: Api, stopId: string) =>
  queryOptions({
    queryKey: ['arrivals', stopId],
    queryFn: async () => {
      // Counted from the question, so that a slow answer is not taken for a fresh one.
      const askedAt = Date.now();
      return {...(await api.arrivals(stopId)), askedAt};
    },
    gcTime: 0,
    refetchInterval: ASK_EVERY_MS,
    refetchIntervalInBackground: true,
  });
