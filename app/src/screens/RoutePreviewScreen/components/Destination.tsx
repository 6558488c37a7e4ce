import type {Entrance, Place} from '@navmap/core';
import {View} from 'react-native';

import DoorFacts from '@/components/DoorFacts';
import Words from '@/components/Words';

export default function Destination({
  placeName,
  door,
  place,
}: {
  placeName: string;
  door: Entrance;
  place: Place | undefined;
}) {
  return (
    <View accessible className="gap-1 rounded-xl border border-hairline p-3">
      <Words variant="label">{`To ${placeName}`}</Words>
      {door.name !== placeName && <Words>{door.name}</Words>}
      <DoorFacts door={door} place={place} />
    </View>
  );
}
