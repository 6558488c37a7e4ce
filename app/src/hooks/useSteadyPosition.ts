import type {LatLng} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {usePosition} from './usePosition';

/**
 * The position, held still while this screen is covered, which so keeps its list and does no work while
 * guidance runs above it. `lastSeen` outlasts a lost signal: it may place a map, but is not where she is.
 */
export function useSteadyPosition() {
  const {status, position} = usePosition('ambient');
  const [steady, setSteady] = useState<LatLng | null>(null);
  if (
    useIsFocused() &&
    position &&
    (position.lat !== steady?.lat || position.lng !== steady.lng)
  ) {
    setSteady(position);
  }
  return {
    status,
    position: status === 'found' ? steady : null,
    lastSeen: steady,
  };
}
