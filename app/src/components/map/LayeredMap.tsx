import type {NamedFacility} from '@navmap/core';
import {useCallback, useState} from 'react';
import {View} from 'react-native';

import Sheet from '../Sheet';
import type {Camera} from './camera';
import {cameraOpening, type Cluster, isOneSpot} from './clusters';
import FacilityMarkers from './FacilityMarkers';
import FacilityRow from './FacilityRow';
import MapSurface from './MapSurface';
import type {MapSurfaceProps} from './surfaceTypes';

const byFloor = (a: NamedFacility, b: NamedFacility) =>
  (a.floor ?? 0) - (b.floor ?? 0);

/** The map with a marker or a cluster for each of `facilities` that the layers show. With no `onOpen`, a marker only describes itself. */
export default function LayeredMap({
  facilities,
  unfiltered = false,
  onOpen,
  children,
  ...surface
}: MapSurfaceProps & {
  facilities: NamedFacility[];
  /** Draws them all, whatever the layers and their access. */
  unfiltered?: boolean;
  onMove: (camera: Camera) => void;
  onOpen?: (facility: NamedFacility) => void;
}) {
  const {camera, size, onMove} = surface;
  const [spot, setSpot] = useState<Cluster | null>(null);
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
        <FacilityMarkers
          facilities={facilities}
          unfiltered={unfiltered}
          camera={camera}
          size={size}
          small={surface.line !== undefined}
          onPress={press}
        />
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
