import {
  type BusStop,
  busStopLabel,
  capitalised,
  linesWords,
  stopDirectionWords,
  whichStop,
} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';

import Button from '@/components/Button';
import {classes} from '@/components/classes';
import Row from '@/components/Row';
import StopAccess from '@/components/StopAccess';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';
import {useTextScale} from '@/hooks/useTextScale';

/** Past this, the words need the button's room, and it goes below them. */
const LARGEST_SCALE_SIDE_BY_SIDE = 1.3;

export default memo(function StopRow({
  stop,
  where,
}: {
  stop: BusStop;
  where: string;
}) {
  const navigation = useNavigation();
  const edition = useEdition();
  const sideBySide = useTextScale() <= LARGEST_SCALE_SIDE_BY_SIDE;
  const {placeId} = stop;
  return (
    <View
      className={classes(
        'border-b border-hairline',
        sideBySide && 'flex-row items-center gap-2',
      )}>
      <Row
        title={stop.name}
        detail={capitalised(stopDirectionWords(stop))}
        label={busStopLabel(stop, where, edition)}
        className={classes('border-b-0', sideBySide && 'flex-1')}
        onPress={() => navigation.navigate('BusArrivals', {stop})}>
        <Words variant="small" tone="muted">
          {capitalised(linesWords(stop.lineNames))}
        </Words>
        <Words variant="tag">{where}</Words>
        <StopAccess stop={stop} />
      </Row>
      {placeId !== undefined && (
        <Button
          title="Go"
          label={`Go to ${whichStop(stop)}`}
          look="secondary"
          className={classes(!sideBySide && 'mb-3')}
          onPress={() => navigation.navigate('RoutePreview', {placeId})}
        />
      )}
    </View>
  );
});
