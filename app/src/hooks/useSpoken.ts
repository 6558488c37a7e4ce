import type {SpeechPriority} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useDevice} from '@/device/useDevice';

import {useEdition} from './useEdition';

/** Says the text when it appears or changes, and falls silent when its screen is left. */
export function useSpoken(
  text: string | null | undefined,
  topic: string,
  priority: SpeechPriority = 'info',
): void {
  const {speaker} = useDevice();
  const inFront = useIsFocused();
  useEffect(() => {
    if (text && inFront) {
      speaker.say({text, topic, priority});
      return () => speaker.cancel(topic);
    }
  }, [speaker, text, topic, priority, inFront]);
}

/** For a change on screen that a sighted traveller simply sees. */
export function useBlindSpoken(
  text: string | null | undefined,
  topic: string,
): void {
  useSpoken(useEdition() === 'blind' ? text : null, topic);
}
