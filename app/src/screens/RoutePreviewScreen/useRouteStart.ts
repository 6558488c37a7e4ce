import {
  boundsContain,
  chosenStartNote,
  distanceM,
  type Spot,
  START_NOTES,
} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {lastPositionAtom} from '@/atoms/position';
import {useCity} from '@/hooks/useCity';
import {useDebounced} from '@/hooks/useDebounced';
import {usePosition} from '@/hooks/usePosition';
import type {StartPlace} from '@/navigation/screens';

const LONGEST_WAIT_FOR_FIX_MS = 8000;
/** Any nearer, and guidance would still count the traveller as on the old route. */
const PLAN_AGAIN_AFTER_M = 25;

export interface Start {
  kind: 'here' | 'chosen' | keyof typeof START_NOTES;
  origin: Spot;
  /** Of a chosen start. */
  name?: string;
}

/** Live guidance starts from no other. */
export const isOwnPosition = ({kind}: Start) =>
  kind === 'here' || kind === 'last_known';

/** Says where a route starts, when that is not where the traveller is. */
export function startNoteOf({kind, name = ''}: Start): string | undefined {
  if (kind === 'here') {
    return undefined;
  }
  return kind === 'chosen' ? chosenStartNote(name) : START_NOTES[kind];
}

const differs = (a: Start, b: Start) =>
  a.kind !== b.kind ||
  a.origin.floor !== b.origin.floor ||
  distanceM(a.origin, b.origin) > PLAN_AGAIN_AFTER_M;

/** The place that the traveller chose, or where they are; failing that where they last were, or the city's centre. */
export function useRouteStart(from: StartPlace | null | undefined) {
  const {status, position} = usePosition('ambient');
  const lastKnown = useAtomValue(lastPositionAtom);
  const city = useCity();
  const waitedEnough = useDebounced(true, LONGEST_WAIT_FOR_FIX_MS, false);
  const locating = status === 'locating' && !waitedEnough;

  function bestStart(): Start | undefined {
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
      : city.data && {kind: 'centre', origin: city.data.centre};
  }

  const [own, setOwn] = useState<Start>();
  const best = bestStart();
  if (useIsFocused() && best && (!own || differs(own, best))) {
    setOwn(best);
  }
  const start: Start | undefined = from
    ? {
        kind: 'chosen',
        name: from.name,
        origin: {lat: from.lat, lng: from.lng, floor: from.floor},
      }
    : own;
  const problem =
    status === 'denied' ? ('denied' as const) : ('unavailable' as const);
  return {
    start,
    locating: !from && locating,
    locationProblem: from || position || locating ? null : problem,
    /** The centre is needed, and not known. */
    error: start || locating ? null : city.error,
    retry: city.refetch,
    centre: city.data?.centre,
  };
}
