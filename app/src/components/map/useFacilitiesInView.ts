import {boundsContain, filterByLayers} from '@navmap/core';
import {useMemo} from 'react';

import {useFacilities} from '@/hooks/useFacilities';
import {useLayers} from '@/hooks/useLayers';

import {type Camera, type Size, visibleBounds} from './camera';

/** The facilities in view, through the layers. Chips, markers and the list all read this one result. */
export function useFacilitiesInView(camera: Camera | null, size: Size) {
  const bounds = useMemo(
    () => camera && visibleBounds(camera, size),
    [camera, size],
  );
  const {facilities, coverage, showingSaved} = useFacilities(bounds);
  const {choice} = useLayers();
  const inView = useMemo(
    () => facilities.filter(one => bounds && boundsContain(bounds, one)),
    [facilities, bounds],
  );
  const filtered = useMemo(
    () => filterByLayers(inView, choice),
    [inView, choice],
  );
  return {...filtered, coverage, showingSaved};
}

export type FacilitiesInView = ReturnType<typeof useFacilitiesInView>;
