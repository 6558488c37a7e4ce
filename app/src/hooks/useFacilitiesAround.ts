import {
  boundsAround,
  filterByLayers,
  type LatLng,
  withinRadius,
} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {radarRadiusAtom} from '@/atoms/settings';

import {useFacilities} from './useFacilities';
import {useLayers} from './useLayers';

/** The facilities within the radar radius, through the layers. Radar and Settings read this one result. */
export function useFacilitiesAround(position: LatLng | null) {
  const radiusM = useAtomValue(radarRadiusAtom);
  const {choice} = useLayers();
  const loaded = useFacilities(position && boundsAround(position, radiusM));
  const filtered = useMemo(
    () =>
      filterByLayers(
        position ? withinRadius(loaded.facilities, position, radiusM) : [],
        choice,
      ),
    [loaded.facilities, position, radiusM, choice],
  );
  return {...loaded, ...filtered, radiusM};
}
