import {use, useLayoutEffect, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import {View} from 'react-native';

import Control from '../Control';
import {type Pin, PinContext} from './browser/pinContext';
import {type MapMarkerProps, MARKER_LEVELS} from './surfaceTypes';

export default function MapMarker({
  at: {lat, lng},
  label,
  level,
  rotationDeg = 0,
  onPress,
  children,
}: MapMarkerProps) {
  const addPin = use(PinContext);
  const [element] = useState(() => {
    const holder = document.createElement('div');
    holder.style.zIndex = String(MARKER_LEVELS[level]);
    holder.style.pointerEvents = onPress ? 'auto' : 'none';
    return holder;
  });
  const pin = useRef<Pin>(undefined);

  useLayoutEffect(() => {
    pin.current = addPin?.(element);
    return () => pin.current?.remove();
  }, [addPin, element]);
  useLayoutEffect(() => pin.current?.moveTo({lat, lng}), [addPin, lat, lng]);

  return createPortal(
    onPress ? (
      <Control
        role="button"
        label={label}
        onPress={onPress}
        className="items-center rounded-full">
        {children}
      </Control>
    ) : (
      <View
        role="img"
        aria-label={label}
        style={{transform: [{rotate: `${rotationDeg}deg`}]}}>
        {children}
      </View>
    ),
    element,
  );
}
