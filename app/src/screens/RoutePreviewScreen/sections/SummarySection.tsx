import {
  doorWarning,
  durationWords,
  instructionCountWords,
  type Place,
  type Route,
  writtenDistance,
} from '@navmap/core';
import {View} from 'react-native';

import DoorFacts from '@/components/DoorFacts';
import Heading from '@/components/Heading';
import RouteMap from '@/components/map/RouteMap';
import Notice from '@/components/Notice';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

export default function SummarySection({
  route,
  place,
}: {
  route: Route;
  place: Place | undefined;
}) {
  const edition = useEdition();
  const {entrance, placeName} = route;
  const warning = doorWarning(entrance, place, edition);
  return (
    <View className="gap-3 border-b-8 border-field px-5 pb-5">
      <View>
        <Heading variant="title">
          {`${writtenDistance(route.distanceM)} · ${durationWords(route.durationS)}`}
        </Heading>
        <Words tone="muted">{instructionCountWords(route)}</Words>
      </View>
      {edition === 'wheelchair' && (
        <View className="-mx-5 min-h-56">
          <RouteMap route={route} />
        </View>
      )}
      <View accessible className="gap-1 rounded-xl border border-hairline p-3">
        <Words variant="label">{`To ${placeName}`}</Words>
        {entrance.name !== placeName && <Words>{entrance.name}</Words>}
        <DoorFacts door={entrance} place={place} />
      </View>
      {warning && <Notice kind="error" text={warning} />}
      {route.notices.length > 0 && (
        <View className="gap-1">
          {route.notices.map(notice => (
            <Notice key={notice} kind="caution" text={notice} />
          ))}
        </View>
      )}
    </View>
  );
}
