import {mdiLayersOffOutline} from '@mdi/js';
import {type LatLng, RADAR_NO_COMPASS, radarBearing} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import Control from '@/components/Control';
import GrowingList from '@/components/GrowingList';
import Heading from '@/components/Heading';
import Icon from '@/components/Icon';
import Notice from '@/components/Notice';
import Words from '@/components/Words';

import {useHeldOrder} from '../useHeldOrder';
import type {Radar} from '../useRadar';
import RadarRow from './RadarRow';

export default function RadarList({
  radar,
  position,
  heading,
}: {
  radar: Radar;
  position: LatLng;
  heading: number | null;
}) {
  const navigation = useNavigation();
  const {listed, onFocus, onBlur, onScroll} = useHeldOrder(
    radar.entries,
    radar.radiusM,
    position,
  );
  return (
    <View className="flex-1" onFocus={onFocus} onBlur={onBlur}>
      <GrowingList
        items={listed}
        renderRows={drawn =>
          drawn.map(entry => (
            <RadarRow
              key={entry.key}
              entry={entry}
              bearing={radarBearing(entry, heading)}
            />
          ))
        }
        onScroll={onScroll}
        header={
          <View className="gap-2 pb-1">
            <Heading>{radar.summary}</Heading>
            {radar.caveats.map(caveat => (
              <Notice key={caveat} text={caveat} kind="caution" />
            ))}
            {heading === null && <Notice text={RADAR_NO_COMPASS} />}
            {radar.hidden && (
              <Control
                role="link"
                label={`${radar.hidden}. Change layers`}
                onPress={() =>
                  navigation.navigate('Settings', {section: 'layers'})
                }
                className="flex-row items-center gap-3 rounded-xl bg-tint px-3 py-2">
                <Icon path={mdiLayersOffOutline} tone="deep" />
                <View className="flex-1">
                  <Words variant="label" tone="deep">
                    {radar.hidden}
                  </Words>
                  <Words variant="small" tone="deep" className="underline">
                    Change layers
                  </Words>
                </View>
              </Control>
            )}
          </View>
        }
      />
    </View>
  );
}
