import {
  advanceBusWatch,
  agedArrivals,
  type BusLine,
  type BusWatch,
  type BusWatchChange,
  endBusWatch,
  startBusWatch,
} from '@navmap/core';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';

import {useApi} from '@/api/useApi';
import {useDevice} from '@/device/useDevice';
import {useAppInFront} from '@/hooks/useAppInFront';

const ASK_EVERY_MS = 5000;
const AGE_EVERY_MS = 1000;
const NEWS_FRESH_FOR_MS = 30_000;

/** The last answer, which goes on ageing when no newer one comes. */
function useArrivals(stopId: string, enabled: boolean) {
  const api = useApi();
  const {data, error, refetch} = useQuery({
    queryKey: ['arrivals', stopId],
    queryFn: async () => {
      // Counted from the question, so that a slow answer is not taken for a fresh one.
      const askedAt = Date.now();
      return {...(await api.arrivals(stopId)), askedAt};
    },
    enabled,
    gcTime: 0,
    refetchInterval: ASK_EVERY_MS,
    refetchIntervalInBackground: true,
  });

  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (enabled) {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), AGE_EVERY_MS);
      return () => clearInterval(timer);
    }
  }, [enabled]);

  const answer = useMemo(
    () =>
      data && {
        ...data,
        arrivals: agedArrivals(data.arrivals, now - data.askedAt),
      },
    [data, now],
  );
  return {answer, error, refetch};
}

/** A stop's arrivals, and a watch on one of its lines that goes on with the screen locked. */
export function useBusAid(stopId: string) {
  const {power, speaker} = useDevice();
  const watch = useRef<BusWatch | null>(null);
  // What was last said, and the watch as it was then. A watch starts and ends with words.
  const [latest, setLatest] = useState<{watch: BusWatch; text: string}>();
  const watching = latest !== undefined && latest.watch.state !== 'ended';
  const appInFront = useAppInFront();
  const {answer, error, refetch} = useArrivals(stopId, watching || appInFront);

  function apply({watch: next, say: text}: BusWatchChange) {
    watch.current = next;
    if (text) {
      setLatest({watch: next, text});
      speaker.say({
        text,
        topic: 'bus',
        priority: 'alert',
        freshForMs: NEWS_FRESH_FOR_MS,
      });
    }
  }
  function stop() {
    if (watch.current && watch.current.state !== 'ended') {
      apply(endBusWatch(watch.current));
    }
  }
  const advance = useEffectEvent(() => {
    if (watch.current && answer) {
      apply(advanceBusWatch(watch.current, answer.arrivals, Date.now()));
    }
  });
  const leave = useEffectEvent(stop);

  useEffect(() => advance(), [answer]);
  useEffect(() => () => leave(), []);
  useEffect(
    () => (watching ? power.runInBackground('bus') : undefined),
    [power, watching],
  );

  return {
    answer,
    error,
    refetch,
    latest,
    start: (line: BusLine) =>
      apply(startBusWatch(stopId, line, answer?.arrivals ?? [], Date.now())),
    stop,
  };
}
