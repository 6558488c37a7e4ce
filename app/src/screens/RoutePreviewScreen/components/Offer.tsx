import {
  doorTitle,
  type Entrance,
  type Facility,
  facilityWords,
  type Place,
} from '@navmap/core';

import DoorFacts, {doorLabel} from '@/components/DoorFacts';
import FacilityFacts, {facilityRowLabel} from '@/components/FacilityFacts';
import Row from '@/components/Row';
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
  return (
    <Row
      title={heading ?? title}
      detail={heading && title}
      label={heading ? `${heading}, ${label}` : label}
      onPress={() =>
        onChoose(
          facility
            ? {placeId, facilityId: facility.id}
            : {placeId, entranceId: door.id},
        )
      }>
      {facility ? (
        <FacilityFacts facility={facility} />
      ) : (
        <DoorFacts door={door} place={place} />
      )}
    </Row>
  );
}
