import {useWindowDimensions} from 'react-native';

import {RANGES} from '@/atoms/settings';
import {useProvided} from '@/utils/useProvided';

import {LookContext} from './lookContext';

export function useSystemTextScale(): number {
  const {min, max} = RANGES.textScale;
  return Math.max(min, Math.min(max, useWindowDimensions().fontScale));
}

/** The larger of the system's size and the setting. They never multiply. */
export const useTextScale = () => useProvided(LookContext).textScale;
