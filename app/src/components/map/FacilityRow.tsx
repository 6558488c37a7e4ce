import {
  capitalised,
  facilityAccessWords,
  facilityFacts,
  facilityTitle,
  type NamedFacility,
  usableAccess,
  writtenDistance,
} from '@navmap/core';
import {memo} from 'react';
import {View} from 'react-native';

import {useEdition} from '@/hooks/useEdition';
import {useTextScale} from '@/hooks/useTextScale';

import AccessBadge from '../AccessBadge';
import Row from '../Row';
import Words from '../Words';
import {markerFace} from './faces/faces';
import FaceView from './faces/FaceView';

const AT_TOP_LEFT = {alignSelf: 'flex-start', marginLeft: -4} as const;
/** Past this, the words need the marker's room. */
const LARGEST_SCALE_WITH_MARKER = 1.5;

/** So that no line breaks between "floor" and its number. */
const withNumbersTied = (text: string) => text.replace(/ (?=-?\d)/g, '\u00a0');

export default memo(function FacilityRow({
  facility,
  distanceM,
  onOpen,
}: {
  facility: NamedFacility;
  distanceM?: number;
  onOpen?: (facility: NamedFacility) => void;
}) {
  const access = facilityAccessWords(facility, useEdition());
  const title = facilityTitle(facility);
  const facts = facilityFacts(facility);
  const distance = distanceM === undefined ? '' : writtenDistance(distanceM);
  const details = [
    capitalised(withNumbersTied(facts.join(' · '))),
    facility.note,
  ]
    .filter(Boolean)
    .join('. ');
  return (
    <Row
      title={title}
      label={[title, distance, access, ...facts, facility.note]
        .filter(Boolean)
        .join(', ')}
      leading={
        useTextScale() <= LARGEST_SCALE_WITH_MARKER && (
          <FaceView face={markerFace(facility)} style={AT_TOP_LEFT} />
        )
      }
      onPress={onOpen && (() => onOpen(facility))}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {distance ? <Words variant="tag">{distance}</Words> : null}
        <AccessBadge access={usableAccess(facility)} text={access} />
      </View>
      {details ? (
        <Words variant="small" tone="muted">
          {details}
        </Words>
      ) : null}
    </Row>
  );
});
