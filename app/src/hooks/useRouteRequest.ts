import type {RouteRequest, Spot} from '@navmap/core';
import {useAtomValue} from 'jotai';

import {avoidedSpotsAtom, spotsToAvoid} from '@/atoms/avoidedSpots';
import {travellerAtom} from '@/atoms/needs';
import type {Goal} from '@/navigation/screens';

/** What to ask the router, with her needs and the spots that she could not get through. */
export function useRouteRequest(
  goal: Goal,
  origin: Spot | null | undefined,
): RouteRequest | undefined {
  const traveller = useAtomValue(travellerAtom);
  const avoid = spotsToAvoid(useAtomValue(avoidedSpotsAtom));
  return origin ? {...goal, ...traveller, avoid, origin} : undefined;
}
