import {useRef} from 'react';
import {Text, View} from 'react-native';
import {type MapMarker as NativeMarker, Marker} from 'react-native-maps';

import {colour} from '@/constant/theme';

import FaceView from './faces/FaceView';
import {
  type Caption,
  captionAlign,
  CAPTION_FONT,
  type MapMarkerProps,
  MARKER_LEVELS,
} from './surfaceTypes';

/** The box around a face and its name, and where in it the face's middle is. */
function frameOf(sideDp: number, caption?: Caption) {
  const {rightDp = 0, downDp = 0, widthDp = 0, heightDp = 0} = caption ?? {};
  const reach = (dp: number) => Math.max(sideDp / 2, dp);
  const x = reach(widthDp / 2 - rightDp);
  const y = reach(heightDp / 2 - downDp);
  return {
    x,
    y,
    width: x + reach(widthDp / 2 + rightDp),
    height: y + reach(heightDp / 2 + downDp),
  };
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
  const {x, y, width, height} = frameOf(face.sideDp, caption);
  return (
    <Marker
      key={`${label} ${caption?.rightDp} ${caption?.downDp}`}
      ref={marker}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{latitude: at.lat, longitude: at.lng}}
      anchor={{x: x / width, y: y / height}}
      zIndex={MARKER_LEVELS[level]}
      rotation={rotationDeg}
      tracksViewChanges={false}
      onPress={onPress}>
      <View
        collapsable={false}
        style={{
          width,
          height,
          paddingLeft: x - face.sideDp / 2,
          paddingTop: y - face.sideDp / 2,
        }}
        onLayout={() => marker.current?.redraw()}>
        <FaceView face={face} />
        {caption && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={{
              position: 'absolute',
              left: x + caption.rightDp - caption.widthDp / 2,
              top: y + caption.downDp - caption.heightDp / 2,
              width: caption.widthDp,
              textAlign: captionAlign(caption),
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
