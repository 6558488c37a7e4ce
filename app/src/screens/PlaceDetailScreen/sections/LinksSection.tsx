import {mdiFloorPlan, mdiMessageAlertOutline} from '@mdi/js';
import type {PlaceDetail} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import Button from '@/components/Button';

export default function LinksSection({place}: {place: PlaceDetail}) {
  const navigation = useNavigation();
  const {id, name, buildingId, hasIndoorMap} = place;
  return (
    <View className="gap-2 px-5 pt-6">
      {hasIndoorMap && buildingId !== null && (
        <Button
          title="Indoor preview"
          icon={mdiFloorPlan}
          look="secondary"
          onPress={() =>
            navigation.navigate('IndoorPreview', {placeId: id, buildingId})
          }
        />
      )}
      <Button
        title="Feedback on this place"
        icon={mdiMessageAlertOutline}
        look="plain"
        onPress={() => navigation.navigate('Feedback', {place: {id, name}})}
      />
    </View>
  );
}
