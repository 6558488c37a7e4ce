import {
  distanceM,
  inHeldOrder,
  type LatLng,
  type RadarEntry,
} from '@navmap/core';
import {useEffect, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Someone who has gone this far is walking on, and wants the nearest first again. */
const WALKED_ON_M = 50;

function useScreenReader(): boolean {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and always answers yes.
    if (Platform.OS !== 'web') {
      AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
      return AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        setEnabled,
      ).remove;
    }
  }, []);
  return enabled;
}

/**
 * Nearest first, except while the list is being read. A phone does not report a screen reader's
 * swipes, so with one running the list is always taken to be in use until the traveller walks on.
 */
export function useHeldOrder(
  entries: RadarEntry[],
  radiusM: number,
  position: LatLng,
) {
  const screenReader = useScreenReader();
  const [focused, setFocused] = useState(false);
  const [scrolledAt, setScrolledAt] = useState<LatLng | null>(null);
  const [order, setOrder] = useState({
    keys: [] as string[],
    sortedAt: position,
  });

  const stillAt = (spot: LatLng | null) =>
    spot !== null && distanceM(spot, position) < WALKED_ON_M;
  const held =
    focused || stillAt(scrolledAt) || (screenReader && stillAt(order.sortedAt));
  const listed = inHeldOrder(entries, radiusM, held ? order.keys : []);

  const keys = listed.map(entry => entry.key);
  const sortedAt = held ? order.sortedAt : position;
  if (sortedAt !== order.sortedAt || keys.join() !== order.keys.join()) {
    setOrder({keys, sortedAt});
  }

  return {
    listed,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    onScroll: () => setScrolledAt(position),
  };
}
