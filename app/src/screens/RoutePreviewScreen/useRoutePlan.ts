import {
  distanceM,
  hazardsWorthAvoiding,
  isWorthOffering,
  type LesserHazard,
  pinnedRequest,
  type Route,
  type RouteRefusal,
  type RouteRequest,
} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {hashKey, skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import type {Api} from '@/api/Api';
import {isOffline} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {useSteadyError} from '@/api/useSteadyError';
import {useRouteRequest} from '@/hooks/useRouteRequest';
import type {Goal} from '@/navigation/screens';

import type {Start} from './useRouteStart';

/** From farther than this, the last route is not shown while the next one loads. */
const STILL_NEAR_M = 60;

export interface Trip {
  route: Route;
  request: RouteRequest;
}
export interface Plan {
  start: Start;
  usual: Trip;
  lesser?: Trip & {hazard: LesserHazard};
}

/** Both routes come at once, so that a late offer moves nothing from under the finger. */
async function findPlan(
  api: Api,
  asked: RouteRequest,
  start: Start,
): Promise<Plan | RouteRefusal> {
  const route = await api.route(asked);
  if ('code' in route) {
    return route;
  }
  const usual = {route, request: pinnedRequest(asked, route)};
  const offers = await Promise.all(
    hazardsWorthAvoiding(route).map(async hazard => {
      const request = {...usual.request, lessOf: hazard};
      // The first route is still good without an offer.
      const second = await api.route(request).catch(() => undefined);
      return second &&
        'steps' in second &&
        isWorthOffering(second, route, hazard)
        ? [{route: second, request, hazard}]
        : [];
    }),
  );
  return {start, usual, lesser: offers.flat().at(0)};
}

/** The routes to the goal, or why there is none. */
export function useRoutePlan(goal: Goal, start: Start | undefined) {
  const api = useApi();
  const request = useRouteRequest(goal, start?.origin);
  const query = useQuery({
    queryKey: ['route', request, start],
    queryFn: request && start ? () => findPlan(api, request, start) : skipToken,
    // Not from under live guidance, which plans for itself.
    enabled: useIsFocused(),
    staleTime: Infinity,
    // A lift may have closed since, so no route is kept for a later visit.
    gcTime: 0,
  });
  const {error, retry} = useSteadyError(query);
  const answer = query.data;
  const plan = answer && 'usual' in answer ? answer : undefined;

  // A traveller who walks on keeps the last plan until there is a new answer, as when out of reach of Wi-Fi.
  const question = hashKey([{...request, origin: null}, start?.name]);
  const [last, setLast] = useState<{plan: Plan; question: string}>();
  if (answer && plan !== last?.plan) {
    setLast(plan && {plan, question});
  }
  if (!answer && start && last?.question === question) {
    const was = last.plan.start;
    if (isOffline(error)) {
      const kind: Start['kind'] = was.kind === 'here' ? 'last_known' : was.kind;
      return {
        plan: last.plan,
        start: {...was, kind},
        showingSaved: true,
        retry,
      };
    }
    if (!error && distanceM(was.origin, start.origin) < STILL_NEAR_M) {
      return {plan: last.plan, start: was, retry};
    }
  }
  return {
    plan,
    refusal: answer && 'code' in answer ? answer : undefined,
    start,
    error: answer ? null : error,
    retry,
  };
}
