import type {NamedFacility} from '@navmap/core';
import {useEffect, useMemo, useRef} from 'react';

import {useThroughLayers} from '@/hooks/useThroughLayers';

import type {Camera} from './camera';
import {type Cluster, clusterFacilities} from './clusters';

/** Filters, then clusters. */
export function useClusters(
  facilities: NamedFacility[],
  unfiltered: boolean,
  camera: Camera,
): Cluster[] {
  const filtered = useThroughLayers(facilities);
  const shown = unfiltered ? facilities : filtered.shown;
  const drawn = useRef<Cluster[]>([]);
  const clusters = useMemo(
    () => clusterFacilities(shown, camera, drawn.current),
    [shown, camera],
  );
  useEffect(() => {
    drawn.current = clusters;
  }, [clusters]);
  return clusters;
}
