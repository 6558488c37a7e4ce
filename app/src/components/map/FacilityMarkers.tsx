import type {NamedFacility} from '@navmap/core';
import {useMemo} from 'react';

import {useTextScale} from '@/hooks/useTextScale';

import type {Camera, Size} from './camera';
import type {Cluster} from './clusters';
import FacilityMarker from './FacilityMarker';
import {layoutMarkers} from './layoutMarkers';
import {useClusters} from './useClusters';

/** It stands inside the map, so that a switch leaves the map itself alone. */
export default function FacilityMarkers({
  facilities,
  unfiltered,
  camera,
  size,
  small,
  onPress,
}: {
  facilities: NamedFacility[];
  unfiltered: boolean;
  camera: Camera;
  size: Size;
  small: boolean;
  onPress: (cluster: Cluster) => void;
}) {
  // Entrances are grouped apart from the rest, so that hundreds of shops cannot bury one toilet.
  const apart = useMemo(
    () => ({
      entrances: facilities.filter(({type}) => type === 'entrance'),
      others: facilities.filter(({type}) => type !== 'entrance'),
    }),
    [facilities],
  );
  const entrances = useClusters(apart.entrances, unfiltered, camera);
  const others = useClusters(apart.others, unfiltered, camera);
  // Names grow less than other text, or few would fit.
  const nameScale = Math.sqrt(useTextScale());
  const markers = useMemo(
    () =>
      layoutMarkers(
        {entrances, others},
        camera,
        size,
        small ? null : nameScale,
      ),
    [entrances, others, camera, size, small, nameScale],
  );
  return markers.map(marker => (
    <FacilityMarker
      key={`${marker.cluster[0].type} ${marker.cluster[0].id}`}
      {...marker}
      small={small}
      onPress={onPress}
    />
  ));
}
