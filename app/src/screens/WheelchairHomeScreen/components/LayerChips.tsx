import {View} from 'react-native';

import Control from '@/components/Control';
import type {FacilitiesInView} from '@/components/map/useFacilitiesInView';
import Words from '@/components/Words';
import {useLayers} from '@/hooks/useLayers';
import {useTextScale} from '@/hooks/useTextScale';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import LayerChip from './LayerChip';
import SidewaysRow from './SidewaysRow';

/** Past this text size, wrapped chips would take too much from the map. */
const LARGEST_WRAPPING_SCALE = 1.3;
/** Fits "All off" and "All on" alike, so that the chips do not shift. */
const ALL_WIDTH_DP = 54;

export default function LayerChips({view}: {view: FacilitiesInView}) {
  const {counts} = useThroughLayers(view.facilities);
  const {layers, isOn, turn} = useLayers();
  const scale = useTextScale();
  const allOn = layers.every(isOn);
  const allTitle = allOn ? 'All off' : 'All on';
  const chips = (
    <>
      <Control
        role="button"
        label={allTitle}
        onPress={() => turn(layers, !allOn)}
        style={{width: ALL_WIDTH_DP * scale}}
        className="items-center rounded-full bg-field">
        <Words variant="tag">{allTitle}</Words>
      </Control>
      {layers.map(layer => (
        <LayerChip
          key={layer.id}
          layer={layer}
          on={isOn(layer)}
          count={counts[layer.id]}
          coverage={view.coverage}
          onTurn={turn}
        />
      ))}
    </>
  );
  return (
    <View role="group" aria-label="Layers">
      {scale > LARGEST_WRAPPING_SCALE ? (
        <SidewaysRow>{chips}</SidewaysRow>
      ) : (
        <View className="flex-row flex-wrap gap-x-1 gap-y-1.5 px-2">
          {chips}
        </View>
      )}
    </View>
  );
}
