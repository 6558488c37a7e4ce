import {
  accessWords,
  hasAccessToTell,
  type LatLng,
  type Place,
  placeFacts,
} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

import AccessBadge from '@/components/AccessBadge';
import Row from '@/components/Row';
import {useEdition} from '@/hooks/useEdition';

export default function ResultRow({
  place,
  from,
}: {
  place: Place;
  from: LatLng | null;
}) {
  const navigation = useNavigation();
  const edition = useEdition();
  const facts = placeFacts(place, from);
  const access = hasAccessToTell(place.category)
    ? [accessWords(place.access, edition)]
    : [];
  return (
    <Row
      title={place.name}
      detail={facts.join(' · ')}
      label={[place.name, ...facts, ...access].join(', ')}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('PlaceDetail', {placeId: place.id});
      }}>
      {access.length > 0 && <AccessBadge access={place.access} />}
    </Row>
  );
}
