import {
  facilityFacts,
  facilityTitle,
  floorWords,
  type NamedFacility,
  noteWords,
  writtenDistance,
} from '@navmap/core';
import {memo} from 'react';
import {View} from 'react-native';

import {useEdition} from '@/hooks/useEdition';

import AccessBadge from '../AccessBadge';
import Row from '../Row';
import Words from '../Words';
import {facilityFace} from './faces/faces';
import FaceView from './faces/FaceView';

const AT_TOP_LEFT = {alignSelf: 'flex-start', marginLeft: -4} as const;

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
  const {type, access, floor} = facility;
  const note = noteWords(facility);
  const title = facilityTitle(facility);
  const distance = distanceM === undefined ? '' : writtenDistance(distanceM);
  return (
    <Row
      title={title}
      label={[title, distance, ...facilityFacts(facility, edition), note]
        .filter(Boolean)
        .join(', ')}
      leading={
        <FaceView face={facilityFace(type, access)} style={AT_TOP_LEFT} />
      }
      // So that the browser can move a row without painting it again.
      className="web:contain-content"
      onPress={onOpen && (() => onOpen(facility))}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {distance ? <Words variant="tag">{distance}</Words> : null}
        <AccessBadge access={access} />
        {floor !== null && <Words variant="tag">{floorWords(floor)}</Words>}
      </View>
      {note ? (
        <Words variant="small" tone="muted">
          {note}
        </Words>
      ) : null}
    </Row>
  );
});
