import {
  boundsContain,
  distanceM,
  type RouteRequest,
  type START_NOTES,
} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {lastPositionAtom} from '@/atoms/position';
import {useCity} from '@/hooks/useCity';
import {useDebounced} from '@/hooks/useDebounced';
import {usePosition} from '@/hooks/usePosition';

const LONGEST_WAIT_FOR_FIX_MS = 8000;
/** Any nearer, and guidance would still count the traveller as on the old route. */
const PLAN_AGAIN_AFTER_M = 25;

export interface Start {
  kind: 'here' | keyof typeof START_NOTES;
  origin: RouteRequest['origin'];
}

const differs = (a: Start, b: Start) =>
  a.kind !== b.kind ||
  a.origin.floor !== b.origin.floor ||
  distanceM(a.origin, b.origin) > PLAN_AGAIN_AFTER_M;

/** Where the traveller is; failing that where they last were, or the city's centre. */
export function useRouteStart() {
  const {status, position} = usePosition('ambient');
  const lastKnown = useAtomValue(lastPositionAtom);
  const city = useCity();
  const waitedEnough = useDebounced(true, LONGEST_WAIT_FOR_FIX_MS, false);
  const [wantsCentre, setWantsCentre] = useState(false);
  const locating = status === 'locating' && !waitedEnough;

  function bestStart(): Start | undefined {
    const centre = city.data && {
      kind: 'centre' as const,
      origin: city.data.centre,
    };
    if (wantsCentre) {
      return centre;
    }
    if (position) {
      const {lat, lng, floor} = position;
      return {kind: 'here', origin: {lat, lng, floor}};
    }
    if (locating) {
      return undefined;
    }
    return lastKnown &&
      (!city.data || boundsContain(city.data.bounds, lastKnown))
      ? {kind: 'last_known', origin: lastKnown}
      : centre;
  }

  const [start, setStart] = useState<Start>();
  const best = bestStart();
  // Not from under live guidance, which plans for itself.
  if (useIsFocused() && best && (!start || differs(start, best))) {
    setStart(best);
  }
  return {
    start,
    locating,
    locationProblem:
      position || locating
        ? null
        : status === 'denied'
          ? ('denied' as const)
          : ('unavailable' as const),
    /** The centre is needed, and not known. */
    error: start || locating ? null : city.error,
    retry: city.refetch,
    startAtCentre: () => setWantsCentre(true),
  };
}
