import {radarCallout, untoldNearest} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {useDevice} from '@/device/useDevice';

import type {Radar} from './useRadar';

const TOPIC = 'radar';
/** After this long in the queue, a distance and a direction are no longer true. */
const FRESH_FOR_MS = 8000;

/** Speaks the situation and the nearest few, then only what is new. A new `round` starts over. */
export function useRadarCallouts(
  radar: Radar,
  heading: number | null,
  round: number,
) {
  const {speaker} = useDevice();
  const inFront = useIsFocused();
  const told = useRef({round, situation: '', keys: new Set<string>()});
  // One callout at a time, each worded when its turn comes.
  const speaking = useRef<object>(null);
  const [finished, setFinished] = useState(0);
  const {inRange, loading, caveats, hidden, request} = radar;
  const situation = [request, hidden !== null, ...caveats].join();

  const callOut = useEffectEvent(async () => {
    if (told.current.round !== round) {
      told.current = {round, situation: '', keys: new Set()};
    }
    const news = untoldNearest(inRange, told.current.keys);
    const opening =
      told.current.situation === situation
        ? []
        : [...caveats, radar.summary, ...(hidden ? [hidden] : [])];
    const text = [
      ...opening.map(words => `${words}.`),
      radarCallout(news, heading),
    ]
      .join(' ')
      .trim();
    if (!text) {
      return;
    }
    const callout = (speaking.current = {});
    const outcome = await speaker.say({
      text,
      topic: TOPIC,
      priority: 'info',
      freshForMs: FRESH_FOR_MS,
    });
    if (speaking.current === callout) {
      speaking.current = null;
      if (outcome === 'spoken') {
        told.current.situation = situation;
        news.forEach(({key}) => told.current.keys.add(key));
      }
      setFinished(count => count + 1);
    }
  });

  useEffect(
    () => () => {
      speaking.current = null;
      speaker.cancel(TOPIC);
    },
    [speaker, inFront, round],
  );
  useEffect(() => {
    if (inFront && !loading && !speaking.current) {
      callOut();
    }
  }, [inFront, loading, inRange, situation, round, finished]);
}
