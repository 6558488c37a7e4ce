import type {Route} from '@navmap/core';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {isOffline} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {useSteadyError} from '@/api/useSteadyError';
import {useEdition} from '@/hooks/useEdition';
import type {Goal} from '@/navigation/screens';

import type {Start} from './useRouteStart';

/** The route to one door, or why there is none. */
export function useRoutePlan(door: Goal, start: Start | undefined) {
  const api = useApi();
  const profile = useEdition() === 'blind' ? 'walk_blind' : 'wheelchair';
  const query = useQuery({
    queryKey: ['route', door, start?.origin, profile],
    queryFn: start
      ? () => api.route({...door, origin: start.origin, profile})
      : skipToken,
    // A lift may have closed since, so no route is kept for a later visit.
    gcTime: 0,
    refetchOnReconnect: ({state}) => !state.data,
    refetchOnWindowFocus: false,
  });
  const {error, retry} = useSteadyError(query);
  const answer = query.data;

  // A traveller who walks on keeps the last route until there is a new answer, as when out of reach of Wi-Fi.
  const [last, setLast] = useState<{route: Route; kind: Start['kind']}>();
  const route = answer && 'steps' in answer ? answer : undefined;
  if (answer && start && route !== last?.route) {
    setLast(route && {route, kind: start.kind});
  }
  if (!answer && last && (!error || isOffline(error))) {
    const isBehind = error !== null && last.kind === 'here';
    return {
      route: last.route,
      startKind: isBehind ? ('last_known' as const) : last.kind,
      showingSaved: error !== null,
      retry,
    };
  }
  return {
    route,
    refusal: answer && 'code' in answer ? answer : undefined,
    startKind: start?.kind,
    error: answer ? null : error,
    retry,
  };
}
