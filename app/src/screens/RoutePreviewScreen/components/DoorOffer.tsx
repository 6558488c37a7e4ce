import type {Entrance, Place} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';

import DoorFacts, {doorLabel} from '@/components/DoorFacts';
import Row from '@/components/Row';
import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';

/** Opens the route to another door on top of this one, so that Back returns to the choice. */
export default function DoorOffer({
  door,
  place,
  heading,
}: {
  door: Entrance;
  place: Place | undefined;
  /** For a door of another place. */
  heading?: string;
}) {
  const navigation = useNavigation<ScreenProps<'RoutePreview'>['navigation']>();
  const label = doorLabel(door, place, useEdition());
  return (
    <Row
      title={heading ?? door.name}
      detail={heading && door.name}
      label={heading ? `${heading}, ${label}` : label}
      onPress={() =>
        navigation.push('RoutePreview', {
          placeId: door.placeId,
          entranceId: door.id,
        })
      }>
      <DoorFacts door={door} place={place} />
    </Row>
  );
}
