import {distanceM, type LatLng} from '@navmap/core';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

interface ReadAt<Value> {
  key: string;
  at: LatLng | null;
  /** How far from where it was asked an answer is still true. */
  holdsWithinM: number;
  fetch: (at: LatLng) => Promise<Value>;
}

/** Asks again at each new position. Meanwhile, and offline, the last answer is given only for as far as it holds. */
export function useAnswerAt<Value>({
  key,
  at,
  holdsWithinM,
  fetch,
}: ReadAt<Value>) {
  const spot = at && {lat: at.lat, lng: at.lng};
  const query = useQuery({
    queryKey: [key, spot],
    queryFn: spot ? async () => ({spot, value: await fetch(spot)}) : skipToken,
    gcTime: 0,
  });
  const [last, setLast] = useState(query.data);
  if (query.data && query.data !== last) {
    setLast(query.data);
  }
  // A failure stands until a try succeeds, so that it is not announced anew at each step.
  const [failure, setFailure] = useState<Error | null>(null);
  if (!query.isPending && !query.isFetching && query.error !== failure) {
    setFailure(query.error);
  }
  const holds = last && spot && distanceM(last.spot, spot) <= holdsWithinM;
  return {
    data: holds ? last.value : undefined,
    error: holds ? null : failure,
    retry: () => void query.refetch(),
  };
}
