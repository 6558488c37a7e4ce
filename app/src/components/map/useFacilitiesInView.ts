import {boundsContain} from '@navmap/core';
import {useMemo} from 'react';

import {useFacilities} from '@/hooks/useFacilities';

import {type Camera, type Size, visibleBounds} from './camera';

/** Every facility in view, whatever is switched on. Chips, markers and the list all filter this one result. */
export function useFacilitiesInView(camera: Camera | null, size: Size) {
  const bounds = useMemo(
    () => camera && visibleBounds(camera, size),
    [camera, size],
  );
  const loaded = useFacilities(bounds);
  const facilities = useMemo(
    () => loaded.facilities.filter(one => bounds && boundsContain(bounds, one)),
    [loaded.facilities, bounds],
  );
  return {...loaded, facilities};
}

export type FacilitiesInView = ReturnType<typeof useFacilitiesInView>;
