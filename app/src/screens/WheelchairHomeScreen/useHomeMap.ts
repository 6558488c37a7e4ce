import {LOCATION_PROBLEMS} from '@navmap/core';
import {useCallback, useState} from 'react';

import {STREET_ZOOM} from '@/components/map/camera';
import {useCamera} from '@/components/map/useCamera';
import {useFacilitiesInView} from '@/components/map/useFacilitiesInView';
import {useMapSize} from '@/components/map/useMapSize';
import {useCity} from '@/hooks/useCity';
import {useSpoken} from '@/hooks/useSpoken';
import {useSteadyPosition} from '@/hooks/useSteadyPosition';

import {useAround} from './useAround';

/** Where Home is looking, and what is there. The map shows `view`, and the list `around`. */
export function useHomeMap() {
  const city = useCity();
  const {status, position: traveller, lastSeen} = useSteadyPosition();
  const centre = lastSeen ?? city.data?.centre;
  const {size, onLayout} = useMapSize();
  const {rest, ...steering} = useCamera(
    centre ? {centre, zoom: STREET_ZOOM} : null,
  );

  const [dismissed, setDismissed] = useState(false);
  const problem =
    !dismissed &&
    (status === 'denied' || status === 'unavailable') &&
    LOCATION_PROBLEMS[status];
  const locationProblem = problem
    ? `${problem.title}. ${problem.reason}`
    : null;
  useSpoken(locationProblem, 'location');

  return {
    ...steering,
    rest: useCallback(() => {
      rest();
      setDismissed(false);
    }, [rest]),
    city,
    size,
    onLayout,
    view: useFacilitiesInView(steering.camera, size),
    around: useAround(steering.camera, size, traveller),
    traveller,
    locationProblem,
    dismissLocationProblem: () => setDismissed(true),
  };
}

export type HomeMap = ReturnType<typeof useHomeMap>;
