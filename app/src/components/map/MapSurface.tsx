import {fromLngLat, type LatLng} from '@navmap/core';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Polyline, PROVIDER_GOOGLE} from 'react-native-maps';

import {colour} from '@/constant/theme';
import {useAppInFront} from '@/hooks/useAppInFront';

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

function GoogleMap({
  camera,
  size,
  onMove,
  line,
  dashed,
  children,
}: MapSurfaceProps & {frozen: boolean}) {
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
      importantForAccessibility="no-hide-descendants"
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
      {dashed?.map((stretch, index) => {
        const coordinates = stretch.map(fromLngLat).map(coordinate);
        return [
          <Polyline
            key={`gaps ${index}`}
            coordinates={coordinates}
            strokeColor={colour.white}
            strokeWidth={LINE_DP.core}
            zIndex={2}
          />,
          <Polyline
            key={`dashes ${index}`}
            coordinates={coordinates}
            strokeColor={colour['caution-mark']}
            strokeWidth={LINE_DP.core}
            lineCap="butt"
            lineDashPattern={[LINE_DP.dash, LINE_DP.gap]}
            zIndex={3}
          />,
        ];
      })}
      {children}
    </MapView>
  );
}

/** A locked phone would queue a marker's move and an animation for every fix, and play them all when it is unlocked. */
const FreezingMap = memo(GoogleMap, (_before, {frozen}) => frozen);

/** No marker's label reaches Google's map, so to a screen reader the map is one picture that points to its words. */
export default function MapSurface({
  inWords = 'What it shows is also on this screen in words.',
  ...map
}: MapSurfaceProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${map.label}. ${inWords}`}
      style={StyleSheet.absoluteFill}>
      <FreezingMap {...map} frozen={!useAppInFront()} />
    </View>
  );
}
