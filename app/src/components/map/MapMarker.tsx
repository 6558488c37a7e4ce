import {useRef} from 'react';
import {Text, View} from 'react-native';
import {type MapMarker as NativeMarker, Marker} from 'react-native-maps';

import {colour} from '@/constant/theme';

import FaceView from './faces/FaceView';
import {
  type Caption,
  CAPTION_FONT,
  type MapMarkerProps,
  MARKER_LEVELS,
} from './surfaceTypes';

/** The box around a face and its name, and how far down it the face's middle is. */
function frameOf(sideDp: number, caption?: Caption) {
  const {offsetDp = 0, widthDp = 0, heightDp = 0} = caption ?? {};
  const above = Math.max(sideDp / 2, heightDp / 2 - offsetDp);
  const below = Math.max(sideDp / 2, heightDp / 2 + offsetDp);
  return {width: Math.max(sideDp, widthDp), height: above + below, above};
}

/** Google shows a snapshot of the face. It is taken once, after layout, and not on every frame. */
export default function MapMarker({
  at,
  label,
  level,
  rotationDeg,
  face,
  caption,
  onPress,
}: MapMarkerProps) {
  const marker = useRef<NativeMarker>(null);
  const {width, height, above} = frameOf(face.sideDp, caption);
  return (
    <Marker
      key={`${label} ${caption?.offsetDp}`}
      ref={marker}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{latitude: at.lat, longitude: at.lng}}
      anchor={{x: 0.5, y: above / height}}
      zIndex={MARKER_LEVELS[level]}
      rotation={rotationDeg}
      tracksViewChanges={false}
      onPress={onPress}>
      <View
        collapsable={false}
        style={{
          width,
          height,
          alignItems: 'center',
          paddingTop: above - face.sideDp / 2,
        }}
        onLayout={() => marker.current?.redraw()}>
        <FaceView face={face} />
        {caption && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={{
              position: 'absolute',
              top: above + caption.offsetDp - caption.heightDp / 2,
              width,
              textAlign: 'center',
              fontFamily: CAPTION_FONT,
              fontSize: caption.sizeDp,
              lineHeight: caption.heightDp,
              color: colour.ink,
              textShadowColor: colour.white,
              textShadowRadius: 3,
            }}>
            {caption.text}
          </Text>
        )}
      </View>
    </Marker>
  );
}
