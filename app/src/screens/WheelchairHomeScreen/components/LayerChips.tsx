import {View} from 'react-native';

import type {FacilitiesInView} from '@/components/map/useFacilitiesInView';
import {useLayers} from '@/hooks/useLayers';
import {useTextScale} from '@/hooks/useTextScale';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import AllChip from './AllChip';
import LayerChip from './LayerChip';
import SidewaysRow from './SidewaysRow';

/** Past this text size, wrapped chips would take too much from the map. */
const LARGEST_WRAPPING_SCALE = 1.3;

export default function LayerChips({view}: {view: FacilitiesInView}) {
  const {counts} = useThroughLayers(view.facilities);
  const {layers, isOn, turn} = useLayers();
  const scale = useTextScale();
  const chips = (
    <>
      <AllChip layers={layers} allOn={layers.every(isOn)} onTurn={turn} />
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
