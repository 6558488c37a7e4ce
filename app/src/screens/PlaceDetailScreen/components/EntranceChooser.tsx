import {
  doorWarning,
  type LatLng,
  type PlaceDetail,
  preselectedEntrance,
  rankEntrances,
} from '@navmap/core';
import {useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/Button';
import Choice from '@/components/Choice';
import DoorFacts, {doorLabel} from '@/components/DoorFacts';
import Sheet from '@/components/Sheet';
import SpokenNotice from '@/components/SpokenNotice';
import {useEdition} from '@/hooks/useEdition';

export default function EntranceChooser({
  place,
  position,
  askedForId,
  onChoose,
  onClose,
}: {
  place: PlaceDetail;
  position: LatLng | null;
  askedForId?: string;
  onChoose: (entranceId: string) => void;
  onClose: () => void;
}) {
  const edition = useEdition();
  // As it was on opening, so that walking on changes neither the order nor the choice.
  const [from] = useState(position);
  const [pickedId, setPickedId] = useState(askedForId);
  const chosen = preselectedEntrance(place.entrances, from, pickedId);
  const warning = chosen && doorWarning(chosen, place, edition);
  const doors = rankEntrances(place.entrances, from).sort(
    (a, b) => Number(b.id === askedForId) - Number(a.id === askedForId),
  );
  return (
    <Sheet
      title="Choose an entrance"
      onClose={onClose}
      footer={
        <>
          {warning && <SpokenNotice kind="error" text={warning} />}
          <Button
            title="Show route"
            disabled={!chosen}
            onPress={() => chosen && onChoose(chosen.id)}
          />
        </>
      }>
      <View role="radiogroup" aria-label="Entrances" className="gap-2">
        {doors.map(door => (
          <Choice
            key={door.id}
            title={door.name}
            label={doorLabel(door, place, edition)}
            checked={door.id === chosen?.id}
            onPress={() => setPickedId(door.id)}>
            <DoorFacts door={door} place={place} />
          </Choice>
        ))}
      </View>
    </Sheet>
  );
}
