import {GUIDANCE_TOPICS} from '@navmap/core';
import {useLayoutEffect, useState} from 'react';

import {useDevice} from '@/device/useDevice';

const TOPICS: string[] = Object.values(GUIDANCE_TOPICS);

export function useLastSpoken(): string | null {
  const {speaker} = useDevice();
  const [text, setText] = useState<string | null>(null);
  useLayoutEffect(
    () =>
      speaker.listen(utterance => {
        if (TOPICS.includes(utterance.topic)) {
          setText(utterance.text);
        }
      }),
    [speaker],
  );
  return text;
}
