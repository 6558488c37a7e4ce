import {floorSummaryWords, type PlaceDetail, roomRemarks} from '@navmap/core';
import {View} from 'react-native';

import Heading from '@/components/Heading';
import PlaceMap from '@/components/map/PlaceMap';
import Section from '@/components/Section';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';
import {useBlindSpoken} from '@/hooks/useSpoken';

import {type Floor, roomsOf} from '../floorContents';
import {useFloor} from '../useFloor';
import FacilityList from './FacilityList';
import FloorPicker from './FloorPicker';
import FloorPlan from './FloorPlan';

export default function Building({
  place,
  floors,
}: {
  place: PlaceDetail;
  floors: Floor[];
}) {
  const drawsPictures = useEdition() === 'wheelchair';
  const {floor, setLevel, coverage, here, onNoPlan} = useFloor(place, floors);
  const rooms = roomsOf(floor);
  useBlindSpoken(
    coverage === 'loading'
      ? null
      : floorSummaryWords(floor.name, rooms, here, coverage),
    'floor',
  );
  return (
    <>
      <View className="px-5">
        <Heading variant="title">{place.name}</Heading>
        {place.address !== '' && <Words tone="muted">{place.address}</Words>}
      </View>
      <FloorPicker floors={floors} chosen={floor} onChoose={setLevel} />
      {drawsPictures && (
        <FloorPlan floors={floors} floor={floor} facilities={here.shown} />
      )}
      <FacilityList
        title="Facilities on this floor"
        place={place}
        floor={floor}
        facilities={here}
        coverage={coverage}
      />
      <Section title="Rooms">
        {rooms.names.map(name => (
          <Words key={name} className="border-b border-hairline py-3">
            {name}
          </Words>
        ))}
        {roomRemarks(rooms).map(remark => (
          <Words key={remark} tone="muted" className="pt-2">
            {remark}
          </Words>
        ))}
      </Section>
      {onNoPlan.shown.length + onNoPlan.hidden > 0 && (
        <FacilityList
          title="Not on any floor plan"
          place={place}
          facilities={onNoPlan}
        />
      )}
      {drawsPictures && (
        <Section title="Where it stands">
          <View className="min-h-40 overflow-hidden rounded-xl">
            <PlaceMap place={place} />
          </View>
        </Section>
      )}
    </>
  );
}
