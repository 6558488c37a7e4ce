import {
  boundsAround,
  landmarksOf,
  type LatLng,
  withinRadius,
} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {joinSurroundings, surroundingsRead} from '@/api/areaReads';
import {radarRadiusAtom} from '@/atoms/settings';

import {useAreas} from './useAreas';
import {useFacilities} from './useFacilities';
import {useThroughLayers} from './useThroughLayers';

/** What is within the radar radius, through the layers. Radar and Settings read this one result. */
export function useLandmarksAround(position: LatLng | null) {
  const radiusM = useAtomValue(radarRadiusAtom);
  const bounds = position && boundsAround(position, radiusM);
  const inside = useFacilities(bounds);
  const outside = useAreas(surroundingsRead, bounds);
  const loaded = useMemo(
    () => landmarksOf(inside.facilities, joinSurroundings(outside.answers)),
    [inside.facilities, outside.answers],
  );
  const inRange = useMemo(
    () => (position ? withinRadius(loaded, position, radiusM) : []),
    [loaded, position, radiusM],
  );
  const {counts, total, hidden, allOff} = useThroughLayers(inRange);
  const gaps = [inside.coverage, outside.coverage].filter(
    one => one !== 'complete',
  );
  return {
    ...{counts, total, hidden, allOff, radiusM},
    /** All of the areas around, whatever their layer. */
    loaded,
    coverage: gaps.includes('loading') ? 'loading' : (gaps.at(0) ?? 'complete'),
    showingSaved: inside.showingSaved || outside.showingSaved,
  } as const;
}
