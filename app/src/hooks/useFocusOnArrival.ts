import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {Platform, type View} from 'react-native';

/** Phones move a screen reader to a new screen by themselves; a browser would leave it on the hidden one. */
export function useFocusOnArrival(enabled: boolean) {
  const target = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      if (enabled && Platform.OS === 'web') {
        target.current?.focus();
      }
    }, [enabled]),
  );
  return target;
}
