import {capitalised, type Layer} from '@navmap/core';
import {memo, type Ref} from 'react';
import type {View} from 'react-native';

import Icon from '@/components/Icon';
import {LAYER_ICONS} from '@/constant/layerIcons';

import SwitchRow from './SwitchRow';

export default memo(function LayerSwitch({
  layer,
  on,
  countWords,
  onTurn,
  ref,
}: {
  layer: Layer;
  on: boolean;
  countWords: string;
  onTurn: (layers: Layer[], on: boolean, countWords: string) => void;
  ref?: Ref<View>;
}) {
  return (
    <SwitchRow
      ref={ref}
      title={layer.name}
      detail={capitalised(countWords)}
      label={`${layer.name} in Radar, ${countWords}`}
      leading={
        <Icon path={LAYER_ICONS[layer.type]} tone={on ? 'action' : 'outline'} />
      }
      on={on}
      onTurn={to => onTurn([layer], to, countWords)}
    />
  );
});
