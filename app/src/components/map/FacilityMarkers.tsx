import type {NamedFacility} from '@navmap/core';
import {useEffect, useMemo, useRef} from 'react';

import {useTextScale} from '@/hooks/useTextScale';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import type {Camera, Size} from './camera';
import type {Cluster} from './clusters';
import FacilityMarker from './FacilityMarker';
import {layoutMarkers, type PlacedMarker} from './layoutMarkers';

/** Filters, then clusters. It stands inside the map, so that a switch leaves the map itself alone. */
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
  const filtered = useThroughLayers(facilities);
  const shown = unfiltered ? facilities : filtered.shown;
  // Names grow less than other text, or few would fit.
  const nameScale = Math.sqrt(useTextScale());
  const drawn = useRef<PlacedMarker[]>([]);
  const markers = useMemo(
    () =>
      layoutMarkers(
        shown,
        camera,
        size,
        drawn.current,
        small ? null : nameScale,
      ),
    [shown, camera, size, small, nameScale],
  );
  useEffect(() => {
    drawn.current = markers;
  }, [markers]);
  return markers.map(marker => (
    <FacilityMarker
      key={`${marker.cluster[0].type} ${marker.cluster[0].id}`}
      {...marker}
      small={small}
      onPress={onPress}
    />
  ));
}
