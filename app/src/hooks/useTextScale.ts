import {useWindowDimensions} from 'react-native';

import {RANGES} from '@/atoms/settings';

import {LookContext} from './lookContext';
import {useProvided} from './useProvided';

export function useSystemTextScale(): number {
  const {min, max} = RANGES.textScale;
  return Math.max(min, Math.min(max, useWindowDimensions().fontScale));
}

/** The larger of the system's size and the setting. They never multiply. */
export const useTextScale = () => useProvided(LookContext).textScale;
