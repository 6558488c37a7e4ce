import type {Route} from '@navmap/core';
import {View} from 'react-native';

import DoorFacts from '@/components/DoorFacts';
import {usePlace} from '@/hooks/usePlace';

export default function DoorDetails({route}: {route: Route}) {
  const {data: place} = usePlace(route.placeId);
  return (
    <View accessible className="gap-1">
      <DoorFacts door={route.entrance} place={place} />
    </View>
  );
}
