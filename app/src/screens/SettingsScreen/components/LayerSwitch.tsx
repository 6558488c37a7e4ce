import {capitalised, type Layer} from '@navmap/core';
import type {Ref} from 'react';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';
import {LAYER_ICONS} from '@/constant/layerIcons';

/** The whole row is the switch. A real Switch inside it would be a second focus stop. */
export default function LayerSwitch({
  layer,
  on,
  countWords,
  onTurn,
  ref,
}: {
  layer: Layer;
  on: boolean;
  countWords: string;
  onTurn: (on: boolean) => void;
  ref?: Ref<View>;
}) {
  return (
    <Control
      ref={ref}
      role="switch"
      label={`${layer.name} in Radar, ${countWords}`}
      checked={on}
      onPress={() => onTurn(!on)}
      className="min-h-16 flex-row items-center gap-3 border-b border-hairline py-2">
      <Icon path={LAYER_ICONS[layer.type]} tone={on ? 'action' : 'outline'} />
      <View aria-hidden className="flex-1">
        <Words variant="label">{layer.name}</Words>
        <Words variant="small" tone="muted">
          {capitalised(countWords)}
        </Words>
      </View>
      <View aria-hidden className="items-center">
        <View
          className={classes(
            'w-12 rounded-full border-2 p-0.5',
            on ? 'items-end border-action bg-action' : 'border-outline',
          )}>
          <View
            className={classes(
              'h-5 w-5 rounded-full',
              on ? 'bg-white' : 'bg-outline',
            )}
          />
        </View>
        <Words variant="caption" tone={on ? 'deep' : 'muted'}>
          {on ? 'On' : 'Off'}
        </Words>
      </View>
    </Control>
  );
}
