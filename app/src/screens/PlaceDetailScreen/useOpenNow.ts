import type {Openness} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import type {KnownPlace} from '@/hooks/usePlace';

const ASK_EVERY_MS = 60_000;
const TRUE_FOR_MS = 90_000;

/** Whether the place is open, asked anew while its page is in front. An older answer says nothing about now. */
export function useOpenNow(
  {openingHours, openNow, askedAt = 0, isPartial}: KnownPlace,
  refresh: () => void,
): Openness | undefined {
  const inFront = useIsFocused();
  const [now, setNow] = useState(Date.now);
  const tick = useEffectEvent(() => {
    setNow(Date.now());
    if (inFront && !isPartial) {
      refresh();
    }
  });
  useEffect(() => {
    if (openingHours) {
      const timer = setInterval(tick, ASK_EVERY_MS);
      return () => clearInterval(timer);
    }
  }, [openingHours]);
  return now - askedAt < TRUE_FOR_MS ? openNow : undefined;
}
