import {fromLngLat, type LatLng} from '@navmap/core';
import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Polyline, PROVIDER_GOOGLE} from 'react-native-maps';

import {colour} from '@/constant/theme';

import {type Camera, dpPerDegree, MAX_ZOOM, MIN_ZOOM, sameView} from './camera';
import {CAMERA_MOVE_MS, LINE_DP, type MapSurfaceProps} from './surfaceTypes';

/** Google's own pins would compete with ours, and say nothing about access. */
const QUIET_STYLE = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

const coordinate = ({lat, lng}: LatLng) => ({latitude: lat, longitude: lng});

const googleCamera = ({centre, zoom}: Camera) => ({
  center: coordinate(centre),
  zoom,
  heading: 0,
  pitch: 0,
});

export default function MapSurface({
  label,
  camera,
  size,
  onMove,
  line,
  children,
}: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const shown = useRef(camera);
  const [initialCamera] = useState(() => googleCamera(camera));
  const [ready, setReady] = useState(false);
  const path = useMemo(() => line?.map(fromLngLat).map(coordinate), [line]);

  useEffect(() => {
    if (ready && !sameView(shown.current, camera)) {
      shown.current = camera;
      map.current?.animateCamera(googleCamera(camera), {
        duration: CAMERA_MOVE_MS,
      });
    }
  }, [ready, camera]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={QUIET_STYLE}
      userInterfaceStyle="light"
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={Boolean(onMove)}
      zoomEnabled={Boolean(onMove)}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region, {isGesture}) => {
        if (isGesture) {
          shown.current = {
            centre: {lat: region.latitude, lng: region.longitude},
            zoom: Math.log2(
              size.width / region.longitudeDelta / dpPerDegree(0),
            ),
          };
          onMove?.(shown.current);
        }
      }}>
      {path && (
        <>
          <Polyline
            coordinates={path}
            strokeColor={colour.white}
            strokeWidth={LINE_DP.casing}
          />
          <Polyline
            coordinates={path}
            strokeColor={colour.brand}
            strokeWidth={LINE_DP.core}
            zIndex={1}
          />
        </>
      )}
      {children}
    </MapView>
  );
}
