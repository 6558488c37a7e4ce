import {type Facility, facilityWords, type PlaceDetail} from '@navmap/core';

import {FACILITY_ICONS} from '@/constant/facilityIcons';

import AccessBadge from './AccessBadge';
import Row from './Row';
import RowIcon from './RowIcon';

export default function PlaceFacilityRow({
  facility,
  place,
  className,
}: {
  facility: Facility;
  place: PlaceDetail;
  className?: string;
}) {
  const {id, type, access, note} = facility;
  const door =
    type === 'entrance'
      ? place.entrances.find(one => one.id === id)
      : undefined;
  return (
    <Row
      title={door?.name ?? facilityWords(facility)}
      detail={note}
      leading={<RowIcon path={FACILITY_ICONS[type]} />}
      className={className}>
      {/* Wheelchair access says nothing about tactile paving. */}
      {type !== 'tactile_path' && <AccessBadge access={access} />}
    </Row>
  );
}
