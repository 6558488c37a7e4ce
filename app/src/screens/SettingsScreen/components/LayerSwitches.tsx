import type {Layer} from '@navmap/core';
import type {ComponentProps, Ref} from 'react';
import type {View} from 'react-native';

import {useLayers} from '@/hooks/useLayers';

import LayerSwitch from './LayerSwitch';

/** The only part of Settings that a switch draws again. */
export default function LayerSwitches({
  layers,
  countWordsOf,
  onTurn,
  firstRef,
}: Pick<ComponentProps<typeof LayerSwitch>, 'onTurn'> & {
  layers: Layer[];
  countWordsOf: (layer: Layer) => string;
  firstRef?: Ref<View>;
}) {
  const {isOn} = useLayers();
  return layers.map((layer, index) => (
    <LayerSwitch
      key={layer.id}
      ref={index === 0 ? firstRef : undefined}
      layer={layer}
      on={isOn(layer)}
      countWords={countWordsOf(layer)}
      onTurn={onTurn}
    />
  ));
}
