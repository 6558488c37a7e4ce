import {
  doorTitle,
  type Facility,
  facilityWords,
  type PlaceDetail,
} from '@navmap/core';

import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {useEdition} from '@/hooks/useEdition';

import DoorFacts from './DoorFacts';
import FacilityFacts, {facilityRowLabel} from './FacilityFacts';
import Row from './Row';
import RowIcon from './RowIcon';

export default function PlaceFacilityRow({
  facility,
  place,
  detail,
  className,
  onGo,
}: {
  facility: Facility;
  place: PlaceDetail;
  detail?: string;
  className?: string;
  onGo?: () => void;
}) {
  const edition = useEdition();
  const {id, type} = facility;
  const door =
    type === 'entrance' && place.entrances.find(one => one.id === id);
  return (
    <Row
      title={door ? doorTitle(door, place) : facilityWords(facility)}
      detail={detail}
      label={`Route to ${facilityRowLabel(facility, edition)}`}
      leading={<RowIcon path={FACILITY_ICONS[type]} />}
      className={className}
      onPress={onGo}>
      {door ? (
        <DoorFacts door={door} place={place} />
      ) : (
        <FacilityFacts facility={facility} />
      )}
    </Row>
  );
}
