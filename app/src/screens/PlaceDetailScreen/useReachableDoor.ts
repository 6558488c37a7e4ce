import type {PlaceDetail, Spot} from '@navmap/core';
import {skipToken, useQuery} from '@tanstack/react-query';

import {useApi} from '@/api/useApi';
import {useRouteRequest} from '@/hooks/useRouteRequest';

/** The id of the place's best door that can be reached, once the router has said. A single door needs no asking. */
export function useReachableDoor(
  place: PlaceDetail,
  origin: Spot | null,
): string | undefined {
  const api = useApi();
  const request = useRouteRequest(
    {placeId: place.id},
    place.entrances.length > 1 ? origin : null,
  );
  const {data} = useQuery({
    queryKey: ['reachable door', request],
    queryFn: request ? () => api.route(request) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (place.entrances.length === 1) {
    return place.entrances[0].id;
  }
  return data && 'steps' in data ? data.entranceId : undefined;
}
