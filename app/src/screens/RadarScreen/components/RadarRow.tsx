import {
  capitalised,
  isPlace,
  type Landmark,
  landmarkTitle,
  type RadarEntry,
  radarFacts,
} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import Icon from '@/components/Icon';
import Row from '@/components/Row';
import Words from '@/components/Words';
import {LAYER_ICONS, placeIcon} from '@/constant/layerIcons';

/** A crossing has no page. */
function pageOf(landmark: Landmark) {
  if (isPlace(landmark)) {
    return {placeId: landmark.id};
  }
  return landmark.type === 'crossing'
    ? undefined
    : {placeId: landmark.placeId, facilityId: landmark.id};
}

export default memo(function RadarRow({
  entry,
  bearing,
}: {
  entry: RadarEntry;
  /** "40 m, 3 o'clock" */
  bearing: string;
}) {
  const navigation = useNavigation();
  const {landmark} = entry;
  const title = landmarkTitle(landmark);
  const facts = radarFacts(entry);
  const page = pageOf(landmark);
  const icon = isPlace(landmark)
    ? placeIcon(landmark.category)
    : LAYER_ICONS[landmark.type];
  return (
    <Row
      title={title}
      label={[title, bearing, ...facts].join(', ')}
      leading={<Icon path={icon} tone="action" />}
      onPress={page && (() => navigation.navigate('PlaceDetail', page))}>
      <Words variant="label" tone="deep">
        {bearing}
      </Words>
      {facts.length > 0 && (
        <Words variant="small" tone="muted">
          {capitalised(facts.join(' · '))}
        </Words>
      )}
    </Row>
  );
});
