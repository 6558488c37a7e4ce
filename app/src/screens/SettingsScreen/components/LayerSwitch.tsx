import {capitalised, type Layer} from '@navmap/core';
import type {ComponentProps} from 'react';

import Icon from '@/components/Icon';
import {LAYER_ICONS} from '@/constant/layerIcons';

import SwitchRow from './SwitchRow';

export default function LayerSwitch({
  layer,
  countWords,
  ...row
}: Pick<ComponentProps<typeof SwitchRow>, 'on' | 'onTurn' | 'ref'> & {
  layer: Layer;
  countWords: string;
}) {
  return (
    <SwitchRow
      {...row}
      title={layer.name}
      detail={capitalised(countWords)}
      label={`${layer.name} in Radar, ${countWords}`}
      leading={
        <Icon
          path={LAYER_ICONS[layer.type]}
          tone={row.on ? 'action' : 'outline'}
        />
      }
    />
  );
}
