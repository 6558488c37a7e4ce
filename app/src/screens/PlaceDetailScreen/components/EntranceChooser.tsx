import {
  doorTitle,
  type Facility,
  facilityWords,
  hasDoors,
  type PlaceDetail,
  preselectedEntrance,
  rankEntrances,
  type Spot,
  whichDoorWords,
} from '@navmap/core';
import {useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/Button';
import Choice from '@/components/Choice';
import DoorFacts, {doorLabel} from '@/components/DoorFacts';
import FacilityFacts, {facilityRowLabel} from '@/components/FacilityFacts';
import Group from '@/components/Group';
import PlaceMap from '@/components/map/PlaceMap';
import Notice from '@/components/Notice';
import Sheet from '@/components/Sheet';
import {useEdition} from '@/hooks/useEdition';
import type {Goal} from '@/navigation/screens';

import {useReachableDoor} from '../useReachableDoor';

export default function EntranceChooser({
  place,
  position,
  askedFor,
  onChoose,
  onClose,
}: {
  place: PlaceDetail;
  position: Spot | null;
  /** The door or facility that the traveller came for. */
  askedFor?: Facility;
  onChoose: (goal: Goal) => void;
  onClose: () => void;
}) {
  const edition = useEdition();
  // As it was on opening, so that walking on changes neither the order nor the choice.
  const [from] = useState(
    position && {lat: position.lat, lng: position.lng, floor: position.floor},
  );
  const facility = askedFor?.type === 'entrance' ? undefined : askedFor;
  const doors = (
    facility && place.standalone ? [] : rankEntrances(place.entrances, from)
  ).sort(
    (a, b) => Number(b.id === askedFor?.id) - Number(a.id === askedFor?.id),
  );
  const [picked, setPicked] = useState<{id: string} | undefined>(
    facility ?? doors.find(({id}) => id === askedFor?.id),
  );
  const reachableId = useReachableDoor(place, askedFor ? null : from);
  const chosen = picked ?? preselectedEntrance(doors, from, reachableId);
  const whichDoor = facility ? null : whichDoorWords(place, edition);

  function showRoute() {
    const placeId = place.id;
    // A door that neither she nor the router has chosen is left to the router.
    onChoose(
      facility && picked?.id === facility.id
        ? {placeId, facilityId: facility.id}
        : {placeId, entranceId: picked?.id ?? reachableId},
    );
  }

  return (
    <Sheet
      title={
        facility || !hasDoors(place)
          ? 'Choose where to go'
          : 'Choose an entrance'
      }
      onClose={onClose}
      footer={<Button title="Show route" onPress={showRoute} />}>
      {edition === 'wheelchair' && (
        <View className="min-h-40 overflow-hidden rounded-xl">
          <PlaceMap
            label="Map of the choices"
            place={place}
            facility={facility}
            chosenId={chosen?.id}
          />
        </View>
      )}
      {whichDoor && <Notice text={whichDoor} />}
      <Group role="radiogroup" label="Entrances" className="gap-2">
        {facility && (
          <Choice
            title={facilityWords(facility)}
            label={facilityRowLabel(facility, edition)}
            checked={facility.id === chosen?.id}
            onPress={() => setPicked(facility)}>
            <FacilityFacts facility={facility} />
          </Choice>
        )}
        {doors.map(door => (
          <Choice
            key={door.id}
            title={doorTitle(door, place)}
            label={doorLabel(door, place, edition)}
            checked={door.id === chosen?.id}
            onPress={() => setPicked(door)}>
            <DoorFacts door={door} place={place} />
          </Choice>
        ))}
      </Group>
    </Sheet>
  );
}
