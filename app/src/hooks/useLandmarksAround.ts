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

/** What is within the radar radius, whatever is switched on. Radar and Settings read this one result. */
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
  const gaps = [inside.coverage, outside.coverage].filter(
    one => one !== 'complete',
  );
  return {
    radiusM,
    inRange,
    /** All of the areas around, which reach past the radius. */
    loaded,
    coverage: gaps.includes('loading') ? 'loading' : (gaps.at(0) ?? 'complete'),
    showingSaved: inside.showingSaved || outside.showingSaved,
  } as const;
}
