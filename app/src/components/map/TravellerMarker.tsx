import type {LatLng} from '@navmap/core';
import {memo} from 'react';

import {colour} from '@/constant/theme';

import {Circle, Path, Svg} from './faces/shapes';
import MapMarker from './MapMarker';

export default memo(function TravellerMarker({
  at,
  heading = null,
}: {
  at: LatLng;
  heading?: number | null;
}) {
  const rim = {fill: colour.brand, stroke: colour.white, strokeWidth: 2.5};
  return (
    <MapMarker
      at={at}
      label={heading === null ? 'You are here' : 'You, and the way you face'}
      level="traveller"
      rotationDeg={heading ?? 0}>
      <Svg aria-hidden width={40} height={40}>
        <Circle cx={20} cy={20} r={18} fill={colour.brand} fillOpacity={0.16} />
        {heading === null ? (
          <Circle cx={20} cy={20} r={8} {...rim} />
        ) : (
          <Path d="M20 6L30 31L20 26L10 31Z" strokeLinejoin="round" {...rim} />
        )}
      </Svg>
    </MapMarker>
  );
});
