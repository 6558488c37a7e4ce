import {
  type Arrival,
  boardingWords,
  busAccessWords,
  capitalised,
  isAccessTold,
  isLive,
  sourceWords,
  waitWords,
} from '@navmap/core';
import {View} from 'react-native';

import AccessBadge from '@/components/AccessBadge';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

export default function BusTime({
  bus,
  isNext,
}: {
  bus: Arrival;
  isNext: boolean;
}) {
  const edition = useEdition();
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Words variant={isNext ? 'title' : 'body'} className="shrink">
          {bus.atStop ? 'Now' : capitalised(waitWords(bus.etaS))}
        </Words>
        <Words
          variant="tag"
          className="shrink"
          tone={isLive(bus) ? 'good' : bus.stale ? 'caution' : 'muted'}>
          {sourceWords(bus)}
        </Words>
      </View>
      {isAccessTold(bus.access, edition) && (
        <AccessBadge access={bus.access} text={busAccessWords(bus)} />
      )}
      {bus.boarding && (
        <AccessBadge access="limited" text={boardingWords(bus)} />
      )}
    </View>
  );
}
