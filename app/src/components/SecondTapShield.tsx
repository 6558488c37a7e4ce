import {useEffect, useState} from 'react';
import {View} from 'react-native';

import {DOUBLE_TAP_MS} from '@/hooks/useTapGuard';

/** Covers its parent for a moment, so that the second tap of a double tap misses what the first one brought up. */
export default function SecondTapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isUp && (
      <View aria-hidden collapsable={false} className="absolute inset-0" />
    )
  );
}
