import type {NamedFacility} from '@navmap/core';
import {useEffect, useMemo, useRef} from 'react';

import {useThroughLayers} from '@/hooks/useThroughLayers';

import type {Camera, Size} from './camera';
import {type Cluster, clusterFacilities} from './clusters';
import FacilityMarker from './FacilityMarker';

/** Filters, then clusters. It stands inside the map, so that a switch leaves the map itself alone. */
export default function FacilityMarkers({
  facilities,
  camera,
  size,
  small,
  onPress,
}: {
  facilities: NamedFacility[];
  camera: Camera;
  size: Size;
  small: boolean;
  onPress: (cluster: Cluster) => void;
}) {
  const {shown} = useThroughLayers(facilities);
  const drawn = useRef<Cluster[]>([]);
  const clusters = useMemo(
    () => clusterFacilities(shown, camera, size, drawn.current),
    [shown, camera, size],
  );
  useEffect(() => {
    drawn.current = clusters;
  }, [clusters]);
  return clusters.map(cluster => (
    <FacilityMarker
      key={cluster[0].id}
      cluster={cluster}
      small={small}
      onPress={onPress}
    />
  ));
}
