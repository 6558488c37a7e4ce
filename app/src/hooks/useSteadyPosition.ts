import type {LatLng} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {usePosition} from './usePosition';

/**
 * The last position seen while this screen was in front, which outlasts a lost signal: check
 * `status`. A covered screen so keeps its list, and does no work while guidance runs above it.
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
  return {status, position: steady};
}
