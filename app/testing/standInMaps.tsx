import {type Ref, useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';

/** Stands in for react-native-maps with plain views that keep their props. */
export const PROVIDER_GOOGLE = 'google';

export const animateCamera = jest.fn();

export default function MapView({
  ref,
  onMapReady,
  ...props
}: {
  ref: Ref<unknown>;
  onMapReady: () => void;
}) {
  useImperativeHandle(ref, () => ({animateCamera}));
  useEffect(onMapReady);
  return <View testID="map" {...props} />;
}

/** What a phone pays for: each render sends props across, and each mount takes a snapshot. */
export const markerWork = {renders: 0, mounts: 0};

export function Marker({ref, ...props}: {ref: Ref<unknown>}) {
  markerWork.renders++;
  useEffect(() => void markerWork.mounts++, []);
  useImperativeHandle(ref, () => ({redraw() {}}));
  return <View accessible testID="marker" {...props} />;
}

export function Polyline(props: object) {
  return <View testID="line" {...props} />;
}
