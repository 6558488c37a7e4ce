import {useAtomValue} from 'jotai';
import {useWindowDimensions} from 'react-native';

import {RANGES, textScaleAtom} from '@/atoms/settings';

export function useSystemTextScale(): number {
  const {min, max} = RANGES.textScale;
  return Math.max(min, Math.min(max, useWindowDimensions().fontScale));
}

/** The larger of the system's size and the setting. They never multiply. */
export function useTextScale(): number {
  return Math.max(useSystemTextScale(), useAtomValue(textScaleAtom));
}
