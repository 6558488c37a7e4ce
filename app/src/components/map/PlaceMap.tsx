import {mdiDomain} from '@mdi/js';
import type {LatLng} from '@navmap/core';
import {View} from 'react-native';

import {STREET_ZOOM} from './camera';
import {signFace} from './faces/faces';
import MapCredit from './MapCredit';
import MapMarker from './MapMarker';
import {mapProblem} from './mapProblem';
import MapSurface from './MapSurface';
import NoMap from './NoMap';
import {useMapSize} from './useMapSize';

/** A fixed picture of where a place stands. It fills its parent. */
export default function PlaceMap({
  point,
  label,
}: {
  point: LatLng;
  label: string;
}) {
  const {size, onLayout} = useMapSize();
  const problem = mapProblem();
  if (problem) {
    return <NoMap reason={problem} />;
  }
  return (
    <View className="flex-1 overflow-hidden bg-field" onLayout={onLayout}>
      <MapSurface
        label={`Map around ${label}`}
        camera={{centre: point, zoom: STREET_ZOOM}}
        size={size}>
        <MapMarker
          at={point}
          label={label}
          level="door"
          face={signFace(mdiDomain, 'ink', 17)}
        />
      </MapSurface>
      <MapCredit />
    </View>
  );
}
