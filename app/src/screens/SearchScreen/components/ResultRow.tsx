import {
  type FoundPlace,
  type LatLng,
  placeFacts,
  resultAccess,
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
  place: FoundPlace;
  from: LatLng | null;
  tellsAccess?: boolean;
  onOpen: (place: FoundPlace) => void;
}) {
  const edition = useEdition();
  const facts = placeFacts(place, from);
  const told = tellsAccess ? resultAccess(place, edition) : null;
  return (
    <Row
      title={place.name}
      detail={facts.join(' · ')}
      label={[place.name, ...facts, told?.words].filter(Boolean).join(', ')}
      onPress={() => onOpen(place)}>
      {told && <AccessBadge access={told.access} text={told.words} />}
    </Row>
  );
}
