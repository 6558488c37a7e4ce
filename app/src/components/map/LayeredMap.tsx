import type {NamedFacility} from '@navmap/core';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';

import Sheet from '../Sheet';
import type {Camera} from './camera';
import {
  cameraOpening,
  type Cluster,
  clusterFacilities,
  isOneSpot,
} from './clusters';
import FacilityMarker from './FacilityMarker';
import FacilityRow from './FacilityRow';
import MapSurface from './MapSurface';
import type {MapSurfaceProps} from './surfaceTypes';

const byFloor = (a: NamedFacility, b: NamedFacility) =>
  (a.floor ?? 0) - (b.floor ?? 0);

/** The map with a marker or a cluster for each of `facilities`. With no `onOpen`, a marker only describes itself. */
export default function LayeredMap({
  facilities,
  onOpen,
  children,
  ...surface
}: MapSurfaceProps & {
  facilities: NamedFacility[];
  onMove: (camera: Camera) => void;
  onOpen?: (facility: NamedFacility) => void;
}) {
  const {camera, size, onMove} = surface;
  const [spot, setSpot] = useState<Cluster | null>(null);
  const drawn = useRef<Cluster[]>([]);
  const clusters = useMemo(
    () => clusterFacilities(facilities, camera, size, drawn.current),
    [facilities, camera, size],
  );
  useEffect(() => {
    drawn.current = clusters;
  }, [clusters]);
  const press = useCallback(
    (cluster: Cluster) => {
      if (cluster.length === 1 && onOpen) {
        onOpen(cluster[0]);
      } else if (isOneSpot(cluster, camera)) {
        setSpot([...cluster].sort(byFloor));
      } else {
        onMove(cameraOpening(cluster, camera, size));
      }
    },
    [camera, size, onMove, onOpen],
  );
  const openFromSpot =
    onOpen &&
    ((facility: NamedFacility) => {
      setSpot(null);
      onOpen(facility);
    });
  return (
    <>
      <MapSurface {...surface}>
        {clusters.map(cluster => (
          <FacilityMarker
            key={cluster[0].id}
            cluster={cluster}
            small={surface.line !== undefined}
            onPress={press}
          />
        ))}
        {children}
      </MapSurface>
      {spot && (
        <Sheet title="At this spot" onClose={() => setSpot(null)}>
          <View>
            {spot.map(facility => (
              <FacilityRow
                key={facility.id}
                facility={facility}
                onOpen={openFromSpot}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
