import {
  doorTitle,
  type Entrance,
  type Facility,
  facilityWords,
  type Place,
  placeFloorWords,
} from '@navmap/core';
import {View} from 'react-native';

import DoorFacts from '@/components/DoorFacts';
import FacilityFacts from '@/components/FacilityFacts';
import Words from '@/components/Words';

export default function Destination({
  placeName,
  place,
  facility,
  door,
}: {
  placeName: string;
  place: Place | undefined;
  facility?: Facility;
  door?: Entrance;
}) {
  const floor = place && !facility && placeFloorWords(place, door);
  const title = door && doorTitle(door, place);
  return (
    <View accessible className="gap-1 border-b border-hairline py-3">
      <Words variant="label">{`To ${placeName}`}</Words>
      {floor && <Words tone="muted">{floor}</Words>}
      {facility && (
        <>
          <Words>{facilityWords(facility)}</Words>
          <FacilityFacts facility={facility} />
        </>
      )}
      {door && (
        <>
          {title !== placeName && <Words>{title}</Words>}
          <DoorFacts door={door} place={place} />
        </>
      )}
    </View>
  );
}
