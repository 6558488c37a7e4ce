import {mdiLayersOutline} from '@mdi/js';
import {useState} from 'react';
import {View} from 'react-native';

import Control from '@/components/Control';
import Group from '@/components/Group';
import Icon from '@/components/Icon';
import type {FacilitiesInView} from '@/components/map/useFacilitiesInView';
import Sheet from '@/components/Sheet';
import Words from '@/components/Words';
import {useLayers} from '@/hooks/useLayers';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import {useLargeText} from '../useLargeText';
import AllButtons from './AllButtons';
import LayerChip from './LayerChip';

/** In large text a sheet holds the chips, where each can be read whole. */
export default function LayerChips({
  view,
}: {
  view: FacilitiesInView & {radiusM?: number};
}) {
  const {counts} = useThroughLayers(view.facilities);
  const {layers, isOn, turn} = useLayers();
  const inSheet = useLargeText();
  const [open, setOpen] = useState(false);
  const chips = layers.map(layer => (
    <LayerChip
      key={layer.id}
      layer={layer}
      on={isOn(layer)}
      count={counts[layer.id]}
      coverage={view.coverage}
      radiusM={view.radiusM}
      inSheet={inSheet}
      onTurn={turn}
    />
  ));
  const state = `${layers.filter(isOn).length} of ${layers.length} on`;
  return (
    <Group
      label="Layers"
      className="flex-row flex-wrap gap-x-1 gap-y-1.5 px-1.5">
      {inSheet ? (
        <Control
          role="button"
          label={`Layers, ${state}`}
          aria-expanded={open}
          onPress={() => setOpen(true)}
          className="grow flex-row items-center gap-2 rounded-full border border-brand bg-tint px-3">
          <Icon path={mdiLayersOutline} tone="action" />
          <View>
            <Words variant="tag" tone="deep">
              Layers
            </Words>
            <Words variant="caption" tone="deep" className="-mt-1.5">
              {state}
            </Words>
          </View>
        </Control>
      ) : (
        chips
      )}
      <AllButtons layers={layers} onTurn={turn} />
      {inSheet && open && (
        <Sheet title="Layers" onClose={() => setOpen(false)}>
          {chips}
        </Sheet>
      )}
    </Group>
  );
}
