import {mdiBus} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';

import MapButtons from '@/components/map/MapButtons';
import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {useTextScale} from '@/hooks/useTextScale';

import Legend from './Legend';
import ToolButton from './ToolButton';

/** Below the map and not on it, so that no button can hide a marker. There is no `zoom` until the city is known. */
export default memo(function Toolbar({
  zoom,
  onZoom,
  onRest,
}: {
  zoom?: number;
  onZoom: (to: number) => void;
  onRest: () => void;
}) {
  const navigation = useNavigation();
  const hasRoom = useTextScale() === 1;
  return (
    <View className="flex-row items-center gap-1 border-t border-hairline px-1.5 py-1">
      <ToolButton
        title={hasRoom ? 'Nearest toilet' : 'Toilet'}
        label="Nearest toilet"
        icon={FACILITY_ICONS.toilet}
        onPress={() => navigation.navigate('RoutePreview', {nearest: 'toilet'})}
      />
      <ToolButton
        title="Bus"
        icon={mdiBus}
        onPress={() => navigation.navigate('BusStops')}
      />
      <Legend />
      {zoom !== undefined && (
        <MapButtons zoom={zoom} onZoom={onZoom} onRest={onRest} />
      )}
    </View>
  );
});
