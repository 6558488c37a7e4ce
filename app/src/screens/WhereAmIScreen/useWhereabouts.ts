import {isAtBeacon, spokenWhereabouts, whereabouts} from '@navmap/core';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {useApi} from '@/api/useApi';
import {useDevice} from '@/device/useDevice';
import {useHeading} from '@/hooks/useHeading';
import {usePosition} from '@/hooks/usePosition';

const TOPIC = 'whereAmI';
/** Only the answer's `here` is used, which does not depend on the radius. */
const NEARBY_RADIUS_M = 50;
/** A compass takes a moment to give its first reading. */
const COMPASS_WAIT_MS = 700;

/** Says where the traveller is as soon as that is known, and keeps it up to date for Repeat. */
export function useWhereabouts() {
  const api = useApi();
  const {speaker} = useDevice();
  const {status, position} = usePosition('ambient');
  const heading = useHeading();
  const atBeacon = position !== null && isAtBeacon(position);
  const spot = position && !atBeacon && {lat: position.lat, lng: position.lng};
  const {data, isFetched, isError, refetch} = useQuery({
    queryKey: ['here', spot],
    queryFn: spot
      ? () => api.nearby(spot, NEARBY_RADIUS_M, 'blind')
      : skipToken,
    placeholderData: keepPreviousData,
  });
  const here = data?.here ?? null;

  // Offline, each step asks again, and the facing should not vanish while it does.
  const [asked, setAsked] = useState(false);
  if (isFetched && !asked) {
    setAsked(true);
  }
  const found =
    position && (atBeacon || asked)
      ? whereabouts(position, here, heading)
      : null;

  function say() {
    if (found) {
      speaker.cancel(TOPIC);
      speaker.say({
        text: spokenWhereabouts(found),
        topic: TOPIC,
        priority: 'info',
      });
    }
  }
  const announce = useEffectEvent(say);
  const compassWaitMs = useEffectEvent(() =>
    heading === null ? COMPASS_WAIT_MS : 0,
  );
  const knowledge = found && (atBeacon || here ? 'place' : 'facing only');
  useEffect(() => {
    if (knowledge) {
      const timer = setTimeout(() => announce(), compassWaitMs());
      return () => {
        clearTimeout(timer);
        speaker.cancel(TOPIC);
      };
    }
  }, [speaker, knowledge]);

  return {
    status,
    found,
    repeat() {
      say();
      if (isError) {
        refetch();
      }
    },
  };
}
