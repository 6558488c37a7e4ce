import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

import {hasStatus, isOffline} from './ApiError';

export const RETRY_OFFLINE_MS = 15_000;

/** For a mutation whose 401 is its own to show, such as a wrong sign-in code. */
export const HANDLES_401 = {handles401: true};

export function createQueryClient(onSignInNeeded: () => void): QueryClient {
  const noticeRefusal = (error: Error, meta?: Record<string, unknown>) => {
    if (hasStatus(error, 401) && !meta?.handles401) {
      onSignInNeeded();
    }
  };
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => noticeRefusal(error, query.meta),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) =>
        noticeRefusal(error, mutation.meta),
    }),
    // Calls are always tried and fail at once: a paused or retried call would leave the traveller waiting in silence.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        refetchInterval: query =>
          isOffline(query.state.error) && RETRY_OFFLINE_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
