import type {LatLng, Route} from '@navmap/core';
import {View} from 'react-native';

import RouteMap from '../map/RouteMap';

/** Takes the room that the words leave, and keeps a useful height where they leave none. */
export default function GuidanceMap({
  route,
  position,
  heading,
}: {
  route: Route;
  position: LatLng | null;
  heading?: number | null;
}) {
  return (
    <View className="min-h-56 grow overflow-hidden rounded-xl border border-hairline">
      <RouteMap route={route} position={position} heading={heading} follow />
    </View>
  );
}
