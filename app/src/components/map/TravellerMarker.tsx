import type {LatLng} from '@navmap/core';
import {memo} from 'react';

import {travellerFace} from './faces/faces';
import MapMarker from './MapMarker';

export default memo(function TravellerMarker({
  at,
  heading = null,
}: {
  at: LatLng;
  heading?: number | null;
}) {
  return (
    <MapMarker
      at={at}
      label={heading === null ? 'You are here' : 'You, and the way you face'}
      level="traveller"
      rotationDeg={heading ?? 0}
      face={travellerFace(heading !== null)}
    />
  );
});
