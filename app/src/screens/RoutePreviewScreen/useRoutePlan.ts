import type {RouteRequest} from '@navmap/core';
import {skipToken, useQuery} from '@tanstack/react-query';

import {useApi} from '@/api/useApi';
import {useSteadyError} from '@/api/useSteadyError';
import {useEdition} from '@/hooks/useEdition';

/** The route to one door, or why there is none. */
export function useRoutePlan(
  door: Pick<RouteRequest, 'placeId' | 'entranceId'>,
  origin: RouteRequest['origin'] | undefined,
) {
  const api = useApi();
  const profile = useEdition() === 'blind' ? 'walk_blind' : 'wheelchair';
  const query = useQuery({
    queryKey: ['route', door, origin, profile],
    queryFn: origin ? () => api.route({...door, origin, profile}) : skipToken,
    // A lift may have closed since, so no route is kept for a later visit.
    gcTime: 0,
    refetchOnReconnect: ({state}) => !state.data,
    refetchOnWindowFocus: false,
  });
  return {answer: query.data, ...useSteadyError(query)};
}
