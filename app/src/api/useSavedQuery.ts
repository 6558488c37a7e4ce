import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {z} from 'zod';

import {hasStatus, isOffline} from './ApiError';
import {
  forgetAnswer,
  isFresh,
  readSavedAnswer,
  saveAnswer,
  type Saved,
} from './savedAnswers';
import {useSteadyError} from './useSteadyError';

const ASK_AGAIN_AFTER_MS = 30_000;

export interface SavedRead<Value> {
  key: string;
  schema: z.ZodType<Value>;
  fetch: () => Promise<Value>;
  enabled?: boolean;
}

export function savedQuery<Value>({
  key,
  schema,
  fetch,
  enabled = true,
}: SavedRead<Value>) {
  return queryOptions({
    queryKey: ['saved', key],
    enabled,
    // An answer saved by an earlier run is always refreshed.
    initialData: () => readSavedAnswer(key, schema),
    initialDataUpdatedAt: 0,
    staleTime: ASK_AGAIN_AFTER_MS,
    queryFn: async () => {
      try {
        const value = await fetch();
        saveAnswer(key, value);
        return {value, savedAt: Date.now()};
      } catch (error) {
        if (hasStatus(error, 404)) {
          forgetAnswer(key);
        }
        throw error;
      }
    },
  });
}

export function savedResult<Value>(query: UseQueryResult<Saved<Value>>) {
  const offline = isOffline(query.error);
  const usable =
    query.data && isFresh(query.data.savedAt) && (offline || !query.error);
  const data = usable ? query.data?.value : undefined;
  return {
    data,
    error: data === undefined ? query.error : null,
    showingSaved: offline && data !== undefined,
    refetch: query.refetch,
  };
}

/** A read that shows its saved answer at once, refreshes it, and keeps it for 7 days while offline. */
export function useSavedQuery<Value>(read: SavedRead<Value>) {
  const query = useQuery(savedQuery(read));
  const {error, retry} = useSteadyError(query);
  const result = savedResult(query);
  return {...result, error: result.data ? null : error, refetch: retry};
}
