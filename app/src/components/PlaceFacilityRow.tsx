import {
  type Facility,
  facilityWords,
  hasAccessToTell,
  noteWords,
  type PlaceDetail,
} from '@navmap/core';

import {FACILITY_ICONS} from '@/constant/facilityIcons';

import AccessBadge from './AccessBadge';
import Row from './Row';
import RowIcon from './RowIcon';
import Words from './Words';

export default function PlaceFacilityRow({
  facility,
  place,
  className,
}: {
  facility: Facility;
  place: PlaceDetail;
  className?: string;
}) {
  const {id, type, access} = facility;
  const note = noteWords(facility);
  const door =
    type === 'entrance'
      ? place.entrances.find(one => one.id === id)
      : undefined;
  return (
    <Row
      title={door?.name ?? facilityWords(facility)}
      leading={<RowIcon path={FACILITY_ICONS[type]} />}
      className={className}>
      {hasAccessToTell(type) && <AccessBadge access={access} />}
      {note !== '' && (
        <Words variant="small" tone="muted">
          {note}
        </Words>
      )}
    </Row>
  );
}
