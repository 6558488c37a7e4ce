import {
  GUIDANCE_TOPICS,
  type GuidanceInput,
  guidanceView,
  type Route,
  startGuidance,
} from '@navmap/core';
import {useStore} from 'jotai';
import {useCallback, useEffect, useRef, useState} from 'react';

import {useApi} from '@/api/useApi';
import {positionAtom} from '@/atoms/position';
import {announceDistanceAtom} from '@/atoms/settings';
import {useDevice} from '@/device/useDevice';
import {usePosition} from '@/hooks/usePosition';

import {runGuidance} from './runGuidance';

function useLastSpoken(): string | null {
  const {speaker} = useDevice();
  const [text, setText] = useState<string | null>(null);
  useEffect(() => {
    const topics: string[] = Object.values(GUIDANCE_TOPICS);
    return speaker.listen(utterance => {
      if (topics.includes(utterance.topic)) {
        setText(utterance.text);
      }
    });
  }, [speaker]);
  return text;
}

/** Guides along the route from the moment that its screen opens until the door, or until it closes. */
export function useGuidance(route: Route) {
  const {speaker, heading, power} = useDevice();
  const api = useApi();
  const store = useStore();
  const lastSpoken = useLastSpoken();
  const [start] = useState(() =>
    startGuidance(route, store.get(announceDistanceAtom), Date.now()),
  );
  const [view, setView] = useState(() => guidanceView(start));
  const underWay = view.state !== 'arrived';
  const runner = useRef<ReturnType<typeof runGuidance>>(null);
  const send = useCallback(
    (input: GuidanceInput) => runner.current?.send(input),
    [],
  );

  useEffect(() => {
    const running = runGuidance(start, {
      speaker,
      api,
      onView: setView,
    });
    runner.current = running;
    // Straight from the store: a render may skip a fix, or wait while the screen is locked.
    const sendPosition = () => {
      const position = store.get(positionAtom);
      if (position) {
        running.send({type: 'position', position});
      }
    };
    sendPosition();
    const stop = store.sub(positionAtom, sendPosition);
    return () => {
      stop();
      running.end();
    };
  }, [start, speaker, api, store]);

  const {status, position} = usePosition('guidance', underWay);
  const denied = status === 'denied';
  useEffect(() => {
    if (denied) {
      send({type: 'denied'});
    }
  }, [denied, send]);

  useEffect(() => {
    if (underWay) {
      return heading.watch(degrees =>
        send({type: 'heading', heading: degrees}),
      );
    }
  }, [heading, underWay, send]);

  // Android refuses a location service to an app that may not use location.
  const following = underWay && !denied;
  useEffect(
    () => (following ? power.runInBackground('guidance') : undefined),
    [power, following],
  );
  useEffect(() => power.keepScreenOn(), [power]);

  return {view, position, lastSpoken, send};
}
