import {
  distanceM,
  type LatLng,
  layerFilter,
  layersOf,
  type NamedFacility,
} from '@navmap/core';
import {useDeferredValue, useMemo} from 'react';

import {FIRST_ROWS} from '@/components/GrowingList';
import {useEdition} from '@/hooks/useEdition';
import {useThroughLayers} from '@/hooks/useThroughLayers';

export type Ranked = NamedFacility & {awayM: number; rank: number};

const NONE: Ranked[] = [];

/**
 * What the layers show, nearest first. It is sorted before it is filtered, so a switch sorts nothing.
 * Whatever is switched, the top of the list comes from the first few of each layer. Those are on standby.
 */
export function useNearestFirst(facilities: NamedFacility[], from: LatLng) {
  const edition = useEdition();
  const ranked = useMemo(
    () =>
      facilities
        .map(facility => ({facility, awayM: distanceM(from, facility)}))
        .sort((a, b) => a.awayM - b.awayM)
        .map(({facility, awayM}, rank) => ({...facility, awayM, rank})),
    [facilities, from],
  );
  // Late, so that the rows in sight do not wait for them.
  const settled = useDeferredValue(ranked, NONE);
  const standby = useMemo(() => {
    const filter = layerFilter(settled, edition);
    return layersOf(edition).flatMap(({id}) =>
      filter([id]).shown.slice(0, FIRST_ROWS),
    );
  }, [settled, edition]);
  return {shown: useThroughLayers(ranked).shown, standby};
}

/** Each once and in rank order, so that no row moves when it comes into sight. `standby` may be a moment old. */
export function withStandby(drawn: Ranked[], standby: Ranked[]) {
  const drawnIds = new Set(drawn.map(({id}) => id));
  return [...drawn, ...standby.filter(({id}) => !drawnIds.has(id))]
    .sort((a, b) => a.rank - b.rank)
    .map(facility => ({facility, hidden: !drawnIds.has(facility.id)}));
}
