import {
  COVERAGE_WORDS,
  EMPTY_VIEW_WORDS,
  hiddenWords,
  type LatLng,
  radarEntries,
  radarSummary,
  SHOWING_SAVED_DATA,
} from '@navmap/core';
import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {positionAtom} from '@/atoms/position';
import {useLandmarksAround} from '@/hooks/useLandmarksAround';
import {useLayers} from '@/hooks/useLayers';
import {useThroughLayers} from '@/hooks/useThroughLayers';

const floorAtom = atom(get => get(positionAtom)?.floor ?? null);

/** What is around the traveller, and everything that qualifies it. */
export function useRadar(position: LatLng) {
  const {layers, isOn} = useLayers();
  const floor = useAtomValue(floorAtom);
  const around = useLandmarksAround(position);
  const {coverage, radiusM} = around;
  const {hidden, allOff} = useThroughLayers(around.inRange);

  // It reaches past the radius, so that a held list keeps its rows.
  const {shown} = useThroughLayers(around.loaded);
  const entries = useMemo(
    () => radarEntries(position, floor, shown),
    [position, floor, shown],
  );
  const inRange = useMemo(
    () => entries.filter(entry => entry.distanceM <= radiusM),
    [entries, radiusM],
  );

  return {
    entries,
    inRange,
    radiusM,
    loading: coverage === 'loading',
    caveats: [
      around.showingSaved && SHOWING_SAVED_DATA,
      (coverage === 'outside_city' || coverage === 'offline') &&
        COVERAGE_WORDS[coverage],
    ].filter(caveat => caveat !== false),
    summary: allOff
      ? EMPTY_VIEW_WORDS.layers_off
      : radarSummary(inRange.length, radiusM, coverage === 'complete'),
    hidden: hiddenWords(hidden, coverage),
    /** Changes when the traveller asks for something else. */
    request: `${radiusM} ${layers.map(isOn).join()}`,
  };
}

export type Radar = ReturnType<typeof useRadar>;
