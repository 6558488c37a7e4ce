import {
  facilityFacts,
  facilityTitle,
  floorWords,
  type NamedFacility,
  writtenDistance,
} from '@navmap/core';
import {memo} from 'react';
import {View} from 'react-native';

import {useEdition} from '@/hooks/useEdition';

import AccessBadge from '../AccessBadge';
import Row from '../Row';
import Words from '../Words';
import FacilityFace from './faces/FacilityFace';

export default memo(function FacilityRow({
  facility,
  distanceM,
  onOpen,
}: {
  facility: NamedFacility;
  distanceM?: number;
  onOpen?: (facility: NamedFacility) => void;
}) {
  const edition = useEdition();
  const {type, access, floor, note} = facility;
  const title = facilityTitle(facility);
  const distance = distanceM === undefined ? '' : writtenDistance(distanceM);
  const where = [distance, floor !== null && floorWords(floor)].filter(Boolean);
  return (
    <Row
      title={title}
      label={[title, distance, ...facilityFacts(facility, edition), note]
        .filter(Boolean)
        .join(', ')}
      leading={
        <View className="-ml-1 self-start">
          <FacilityFace type={type} access={access} />
        </View>
      }
      onPress={onOpen && (() => onOpen(facility))}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AccessBadge access={access} />
        {where.length > 0 && <Words variant="tag">{where.join(' · ')}</Words>}
      </View>
      {note ? (
        <Words variant="small" tone="muted">
          {note}
        </Words>
      ) : null}
    </Row>
  );
});
