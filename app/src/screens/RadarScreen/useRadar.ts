import {
  COVERAGE_WORDS,
  hiddenWords,
  type LatLng,
  radarEntries,
  radarSummary,
  SHOWING_SAVED_DATA,
} from '@navmap/core';
import {useMemo} from 'react';

import {useFacilitiesAround} from '@/hooks/useFacilitiesAround';
import {useLayers} from '@/hooks/useLayers';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import {useNearbyPlaces} from './useNearbyPlaces';

/** What is around the traveller, and everything that qualifies it. */
export function useRadar(position: LatLng) {
  const {layers, isOn} = useLayers();
  const around = useFacilitiesAround(position);
  const {facilities, coverage, radiusM} = around;
  const nearby = useNearbyPlaces(position, radiusM);

  // It reaches past the radius, so that a held list keeps its rows.
  const {shown} = useThroughLayers(facilities);
  const entries = useMemo(
    () => radarEntries(position, nearby.places, shown),
    [position, nearby.places, shown],
  );
  const inRange = useMemo(
    () => entries.filter(entry => entry.distanceM <= radiusM),
    [entries, radiusM],
  );

  const loading = nearby.loading || coverage === 'loading';
  const caveats = [
    (around.showingSaved || nearby.showingSaved) && SHOWING_SAVED_DATA,
    coverage === 'outside_city' && COVERAGE_WORDS.outside_city,
    (coverage === 'offline' || nearby.failed) && COVERAGE_WORDS.offline,
  ].filter(caveat => caveat !== false);
  const complete =
    coverage === 'complete' && !(loading || nearby.failed || nearby.truncated);

  return {
    entries,
    inRange,
    radiusM,
    loading,
    caveats,
    placesCut: nearby.truncated,
    summary: radarSummary(inRange.length, radiusM, complete),
    hidden: hiddenWords(around.hidden, coverage),
    /** Changes when the traveller asks for something else. */
    request: `${radiusM} ${layers.map(isOn).join()}`,
  };
}

export type Radar = ReturnType<typeof useRadar>;
