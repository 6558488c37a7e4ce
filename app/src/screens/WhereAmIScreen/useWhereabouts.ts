import {isAtBeacon, spokenWhereabouts, whereabouts} from '@navmap/core';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {isOffline} from '@/api/ApiError';
import {useAnswerAt} from '@/api/useAnswerAt';
import {useApi} from '@/api/useApi';
import {useDevice} from '@/device/useDevice';
import {useHeading} from '@/hooks/useHeading';
import {usePosition} from '@/hooks/usePosition';

const TOPIC = 'whereAmI';
/** Only the answer's `here` is used, which does not depend on the radius. */
const NEARBY_RADIUS_M = 50;
/** One move of the position's watch, which reports every 10 m. */
const ADDRESS_HOLDS_M = 15;
/** A compass takes a moment to give its first reading. */
const COMPASS_WAIT_MS = 700;

/** Says where the traveller is as soon as that is known, and keeps it up to date for Repeat. */
export function useWhereabouts() {
  const api = useApi();
  const {speaker} = useDevice();
  const {status, position} = usePosition('ambient');
  const heading = useHeading();
  const atBeacon = position !== null && isAtBeacon(position);
  const {data, error, retry} = useAnswerAt({
    key: 'here',
    at: atBeacon ? null : position,
    holdsWithinM: ADDRESS_HOLDS_M,
    fetch: at => api.nearby(at, NEARBY_RADIUS_M, 'blind'),
  });
  const failure = isOffline(error) ? 'offline' : 'failed';
  const here = data?.here ?? (error ? failure : 'asking');

  // A change of this is news, which is said unasked. The next house number is not.
  const known = atBeacon || data ? 'place' : error && failure;
  const news = position && known && `${known} ${position.floor}`;

  // Once there, the facing and Repeat stay while a new address is found.
  const [wasKnown, setWasKnown] = useState(false);
  if (news && !wasKnown) {
    setWasKnown(true);
  }
  const found =
    position && wasKnown ? whereabouts(position, here, heading) : null;

  const told = useRef<string | null>(null);
  function say() {
    if (found) {
      told.current = news;
      speaker.cancel(TOPIC);
      speaker.say({
        text: spokenWhereabouts(found),
        topic: TOPIC,
        priority: 'info',
      });
    }
  }
  const announce = useEffectEvent(() => news !== told.current && say());
  const compassWaitMs = useEffectEvent(() =>
    heading === null ? COMPASS_WAIT_MS : 0,
  );
  useEffect(() => {
    if (news) {
      const timer = setTimeout(() => announce(), compassWaitMs());
      return () => clearTimeout(timer);
    }
  }, [news]);
  useEffect(
    () => () => {
      told.current = null;
      speaker.cancel(TOPIC);
    },
    [speaker, status],
  );

  return {
    status,
    found,
    repeat() {
      say();
      if (error) {
        retry();
      }
    },
  };
}
