import {mdiFloorPlan} from '@mdi/js';
import {
  distanceM,
  type Facility,
  hasAccessToTell,
  type LatLng,
  type PlaceDetail,
  placeFacts,
  writtenDistance,
} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import AccessBadge from '@/components/AccessBadge';
import Button from '@/components/Button';
import Group from '@/components/Group';
import Heading from '@/components/Heading';
import PlaceMap from '@/components/map/PlaceMap';
import PlaceFacilityRow from '@/components/PlaceFacilityRow';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

export default function IntroSection({
  place,
  from,
  opened,
}: {
  place: PlaceDetail;
  from: LatLng | null;
  /** The facility whose marker or Radar entry opened the place. */
  opened?: Facility;
}) {
  const edition = useEdition();
  const navigation = useNavigation();
  const {buildingId, accessibilityNote: note} = place;
  const isNoteBelow = place.facilities.some(facility => facility.note === note);
  const facts = placeFacts(place, from);
  return (
    <View className="gap-1 border-b-8 border-field px-5 pb-5">
      {hasAccessToTell(place.category) && <AccessBadge access={place.access} />}
      <Heading level={1} variant="title" className="pt-1">
        {place.name}
      </Heading>
      {facts.length > 0 && <Words tone="muted">{facts.join(' · ')}</Words>}
      {!isNoteBelow && note !== '' && <Words>{note}</Words>}
      {opened && !place.standalone && (
        <Group label="Selected facility" className="pt-3">
          <PlaceFacilityRow
            facility={opened}
            detail={from ? writtenDistance(distanceM(from, opened)) : undefined}
            place={place}
            className="rounded-xl border border-brand px-4"
          />
        </Group>
      )}
      {edition === 'wheelchair' && (
        <View className="mt-3 min-h-40 overflow-hidden rounded-xl">
          <PlaceMap
            place={place}
            facility={opened?.type === 'entrance' ? undefined : opened}
            chosenId={opened?.id}
          />
        </View>
      )}
      {place.hasIndoorMap && buildingId !== null && (
        <Button
          title="Indoor preview"
          icon={mdiFloorPlan}
          look="secondary"
          className="mt-2 min-h-12"
          onPress={() =>
            navigation.navigate('IndoorPreview', {
              placeId: place.id,
              buildingId,
            })
          }
        />
      )}
    </View>
  );
}
