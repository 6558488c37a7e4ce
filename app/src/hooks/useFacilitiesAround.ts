import {boundsAround, type LatLng, withinRadius} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {radarRadiusAtom} from '@/atoms/settings';

import {useFacilities} from './useFacilities';
import {useThroughLayers} from './useThroughLayers';

/** The facilities within the radar radius, through the layers. Radar and Settings read this one result. */
export function useFacilitiesAround(position: LatLng | null) {
  const radiusM = useAtomValue(radarRadiusAtom);
  const loaded = useFacilities(position && boundsAround(position, radiusM));
  const inRange = useMemo(
    () => (position ? withinRadius(loaded.facilities, position, radiusM) : []),
    [loaded.facilities, position, radiusM],
  );
  return {...loaded, ...useThroughLayers(inRange), radiusM};
}
