import {
  doorTitle,
  type Entrance,
  type Facility,
  facilityWords,
  type Place,
  placeAccessWords,
} from '@navmap/core';

import AccessBadge from '@/components/AccessBadge';
import DoorFacts, {doorLabel} from '@/components/DoorFacts';
import FacilityFacts, {facilityRowLabel} from '@/components/FacilityFacts';
import Row from '@/components/Row';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';
import type {Goal} from '@/navigation/screens';

/** A door, or a facility, that can be reached in place of the one that cannot. */
export default function Offer({
  entrance: door,
  facility,
  place,
  heading,
  onChoose,
}: {
  entrance: Entrance;
  facility?: Facility;
  place: Place | undefined;
  /** For an offer of another place. */
  heading?: string;
  onChoose: (goal: Goal) => void;
}) {
  const edition = useEdition();
  const {placeId} = door;
  const title = facility ? facilityWords(facility) : doorTitle(door, place);
  const label = facility
    ? facilityRowLabel(facility, edition)
    : doorLabel(door, place, edition);
  // Why another place is offered, where its door does not show that.
  const reason =
    heading && place && !facility && door.access === 'unknown'
      ? placeAccessWords(place.access, edition)
      : null;
  return (
    <Row
      title={heading ?? title}
      label={[heading, reason, label].filter(Boolean).join(', ')}
      onPress={() =>
        onChoose(
          facility
            ? {placeId, facilityId: facility.id}
            : {placeId, entranceId: door.id},
        )
      }>
      {place && reason && <AccessBadge access={place.access} text={reason} />}
      {heading && (
        <Words variant="small" tone="muted">
          {title}
        </Words>
      )}
      {facility ? (
        <FacilityFacts facility={facility} />
      ) : (
        <DoorFacts door={door} place={place} />
      )}
    </Row>
  );
}
