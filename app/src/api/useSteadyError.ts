import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

/**
 * A query with no data forgets its error whenever it tries again. This keeps it through the
 * automatic tries, so that it is not announced anew at each. A try by hand starts afresh.
 */
export function useSteadyError(query: UseQueryResult) {
  const [held, setHeld] = useState<{error: Error; at: number} | null>(null);
  if (query.error && query.error !== held?.error) {
    setHeld({error: query.error, at: query.errorUpdatedAt});
  }
  const tryingAgain =
    held?.at === query.errorUpdatedAt &&
    query.errorUpdatedAt > query.dataUpdatedAt;
  return {
    error: query.error ?? (tryingAgain ? held.error : null),
    retry() {
      setHeld(last => last && {...last, at: -1});
      void query.refetch();
    },
  };
}
