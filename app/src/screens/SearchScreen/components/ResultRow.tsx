import {
  accessWords,
  categoryWords,
  distanceM,
  type LatLng,
  type Place,
  spokenDistance,
  writtenDistance,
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
  const facts = (distanceWords: (metres: number) => string) =>
    [
      from && distanceWords(distanceM(from, place)),
      !place.standalone && categoryWords(place),
      place.address,
    ].filter(Boolean);
  return (
    <Row
      title={place.name}
      detail={facts(writtenDistance).join(' · ')}
      label={[
        place.name,
        ...facts(spokenDistance),
        accessWords(place.access, edition),
      ].join(', ')}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('PlaceDetail', {placeId: place.id});
      }}>
      <AccessBadge access={place.access} />
    </Row>
  );
}
