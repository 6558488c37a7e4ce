import {
  doorWarning,
  durationWords,
  instructionCountWords,
  NO_STAIRS_NOTICE,
  type Place,
  type Route,
  writtenDistance,
} from '@navmap/core';
import {View} from 'react-native';

import Heading from '@/components/Heading';
import RouteMap from '@/components/map/RouteMap';
import Notice from '@/components/Notice';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

import Destination from '../components/Destination';

export default function SummarySection({
  route,
  place,
}: {
  route: Route;
  place: Place | undefined;
}) {
  const edition = useEdition();
  const warning = doorWarning(route.entrance, place, edition);
  // The count of instructions has said that already, and it is nothing to beware of.
  const notices = route.notices.filter(notice => notice !== NO_STAIRS_NOTICE);
  return (
    <View className="gap-3 border-b-8 border-field px-5 pb-5">
      <View>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-3">
          <Heading variant="display">
            {writtenDistance(route.distanceM)}
          </Heading>
          <Words variant="title" tone="deep">
            {durationWords(route.durationS)}
          </Words>
        </View>
        <Words tone="muted">{instructionCountWords(route)}</Words>
      </View>
      <Destination
        placeName={route.placeName}
        door={route.entrance}
        place={place}
      />
      {warning && <Notice kind="error" text={warning} />}
      {notices.length > 0 && (
        <View className="gap-1 rounded-xl bg-caution-tint p-3">
          <Heading level={3} variant="label" tone="caution">
            What to expect
          </Heading>
          {notices.map(notice => (
            <View key={notice} accessible className="flex-row gap-2">
              <Words aria-hidden variant="small" tone="caution">
                •
              </Words>
              <Words variant="small" tone="caution" className="flex-1">
                {notice}
              </Words>
            </View>
          ))}
        </View>
      )}
      {edition === 'wheelchair' && (
        <View className="min-h-[340px] overflow-hidden rounded-xl">
          <RouteMap route={route} />
        </View>
      )}
    </View>
  );
}
