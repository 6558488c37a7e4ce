import {agedArrivals} from '@navmap/core';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useApi} from '@/api/useApi';
import {useSteadyError} from '@/api/useSteadyError';
import {AGE_EVERY_MS, arrivalsQuery} from '@/bus/arrivalsQuery';
import {useAppInFront} from '@/hooks/useAppInFront';

/** A stop's arrivals as they stand now, while the app is in front. */
export function useArrivals(stopId: string) {
  const enabled = useAppInFront();
  const query = useQuery({...arrivalsQuery(useApi(), stopId), enabled});

  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (enabled) {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), AGE_EVERY_MS);
      return () => clearInterval(timer);
    }
  }, [enabled]);

  const {data} = query;
  const answer = data && {
    ...data,
    arrivals: agedArrivals(data.arrivals, now - data.askedAt),
  };
  return {answer, ...useSteadyError(query)};
}
