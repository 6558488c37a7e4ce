import {useRef} from 'react';

/** The longest gap between the two taps of a slow or shaky double tap. */
const DOUBLE_TAP_MS = 600;

/** For a control whose second press undoes its first: a double tap counts as one. */
export function useSingleTap(onPress: () => void): () => void {
  const pressedAt = useRef(-Infinity);
  return () => {
    if (Math.abs(Date.now() - pressedAt.current) > DOUBLE_TAP_MS) {
      pressedAt.current = Date.now();
      onPress();
    }
  };
}
