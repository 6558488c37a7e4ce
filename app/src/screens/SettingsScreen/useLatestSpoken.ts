import {useCallback, useEffect, useRef} from 'react';

import {useDevice} from '@/device/useDevice';

/** A press within this time of the last one replaces it unheard. */
const QUICK_PRESS_MS = 400;

/** Gives a function that says a text once, unless another follows quickly. */
export function useLatestSpoken(topic: string) {
  const {speaker} = useDevice();
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);
  return useCallback(
    (text: string) => {
      clearTimeout(waiting.current);
      speaker.cancel(topic);
      waiting.current = setTimeout(
        () => speaker.say({text, topic, priority: 'info'}),
        QUICK_PRESS_MS,
      );
    },
    [speaker, topic],
  );
}
