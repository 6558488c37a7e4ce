import type {Bounds} from '@navmap/core';
import {useMemo} from 'react';

import {facilitiesRead, joinFacilities} from '@/api/areaReads';

import {useAreas} from './useAreas';

/** Every facility of the areas that `bounds` touches, for both editions. */
export function useFacilities(bounds: Bounds | null) {
  const {answers, ...state} = useAreas(facilitiesRead, bounds);
  return {
    ...state,
    facilities: useMemo(() => joinFacilities(answers), [answers]),
  };
}
