import {type BusStop, isAccessTold, stopAccessWords} from '@navmap/core';

import {useEdition} from '@/hooks/useEdition';

import AccessBadge from './AccessBadge';

export default function StopAccess({stop}: {stop: BusStop}) {
  return (
    isAccessTold(stop.access, useEdition()) && (
      <AccessBadge access={stop.access} text={stopAccessWords(stop)} />
    )
  );
}
