import {
  accessWords,
  hasAccessToTell,
  type LatLng,
  type Place,
  placeFacts,
} from '@navmap/core';

import AccessBadge from '@/components/AccessBadge';
import Row from '@/components/Row';
import {useEdition} from '@/hooks/useEdition';

export default function ResultRow({
  place,
  from,
  tellsAccess = true,
  onOpen,
}: {
  place: Place;
  from: LatLng | null;
  tellsAccess?: boolean;
  onOpen: (place: Place) => void;
}) {
  const edition = useEdition();
  const facts = placeFacts(place, from);
  const isNoise = edition === 'blind' && place.access === 'unknown';
  const access =
    tellsAccess && hasAccessToTell(place.category) && !isNoise
      ? [accessWords(place.access, edition)]
      : [];
  return (
    <Row
      title={place.name}
      detail={facts.join(' · ')}
      label={[place.name, ...facts, ...access].join(', ')}
      onPress={() => onOpen(place)}>
      {access.length > 0 && <AccessBadge access={place.access} />}
    </Row>
  );
}
