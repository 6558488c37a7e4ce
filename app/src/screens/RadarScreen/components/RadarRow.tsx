import {mdiMapMarkerOutline} from '@mdi/js';
import {
  capitalised,
  type RadarEntry,
  radarFacts,
  radarTitle,
} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import Icon from '@/components/Icon';
import Row from '@/components/Row';
import Words from '@/components/Words';
import {FACILITY_ICONS} from '@/constant/facilityIcons';

export default memo(function RadarRow({
  entry,
  bearing,
}: {
  entry: RadarEntry;
  /** "40 m, 3 o'clock" */
  bearing: string;
}) {
  const navigation = useNavigation();
  const title = radarTitle(entry);
  const facts = radarFacts(entry);
  const [icon, target] =
    'place' in entry
      ? [mdiMapMarkerOutline, {placeId: entry.place.id}]
      : [
          FACILITY_ICONS[entry.facility.type],
          {placeId: entry.facility.placeId, facilityId: entry.facility.id},
        ];
  return (
    <Row
      title={title}
      label={[title, bearing, ...facts].join(', ')}
      leading={<Icon path={icon} tone="action" />}
      onPress={() => navigation.navigate('PlaceDetail', target)}>
      <Words variant="label" tone="deep">
        {bearing}
      </Words>
      <Words variant="small" tone="muted">
        {capitalised(facts.join(' · '))}
      </Words>
    </Row>
  );
});
