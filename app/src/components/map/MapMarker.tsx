import {useRef} from 'react';
import {View} from 'react-native';
import {type MapMarker as NativeMarker, Marker} from 'react-native-maps';

import FaceView from './faces/FaceView';
import {type MapMarkerProps, MARKER_LEVELS} from './surfaceTypes';

const MIDDLE = {x: 0.5, y: 0.5};

/** Google shows a snapshot of the face. It is taken once, after layout, and not on every frame. */
export default function MapMarker({
  at,
  label,
  level,
  rotationDeg,
  face,
  onPress,
}: MapMarkerProps) {
  const marker = useRef<NativeMarker>(null);
  return (
    <Marker
      key={label}
      ref={marker}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{latitude: at.lat, longitude: at.lng}}
      anchor={MIDDLE}
      zIndex={MARKER_LEVELS[level]}
      rotation={rotationDeg}
      tracksViewChanges={false}
      onPress={onPress}>
      <View collapsable={false} onLayout={() => marker.current?.redraw()}>
        <FaceView face={face} />
      </View>
    </Marker>
  );
}
