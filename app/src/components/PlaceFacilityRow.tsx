import {type Facility, facilityWords} from '@navmap/core';

import {FACILITY_ICONS} from '@/constant/facilityIcons';

import AccessBadge from './AccessBadge';
import Row from './Row';
import RowIcon from './RowIcon';

export default function PlaceFacilityRow({
  facility,
  title = facilityWords(facility),
  className,
}: {
  facility: Facility;
  title?: string;
  className?: string;
}) {
  const {type, access, note} = facility;
  return (
    <Row
      title={title}
      detail={note}
      leading={<RowIcon path={FACILITY_ICONS[type]} />}
      className={className}>
      {/* Wheelchair access says nothing about tactile paving. */}
      {type !== 'tactile_path' && <AccessBadge access={access} />}
    </Row>
  );
}
