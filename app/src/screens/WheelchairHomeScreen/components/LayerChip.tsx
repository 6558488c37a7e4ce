import {
  countFigure,
  countInView,
  countWithin,
  type Coverage,
  type Layer,
} from '@navmap/core';
import {memo} from 'react';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';
import {LAYER_ICONS} from '@/constant/layerIcons';
import {textStyle} from '@/constant/theme';
import {useTextScale} from '@/hooks/useTextScale';

/** Room for "On · 123" under a short name. */
const STATE_WIDTH_DP = 44;

export default memo(function LayerChip({
  layer,
  on,
  count,
  coverage,
  radiusM,
  inSheet,
  onTurn,
}: {
  layer: Layer;
  on: boolean;
  count: number;
  coverage: Coverage;
  /** Given where the count is of a circle, and not of the map. */
  radiusM?: number;
  inSheet: boolean;
  onTurn: (layers: Layer[], on: boolean) => void;
}) {
  const scale = useTextScale();
  const state = textStyle('caption', scale);
  return (
    <Control
      role="checkbox"
      label={`${layer.name}, ${radiusM ? countWithin(count, coverage, radiusM) : countInView(count, coverage)}`}
      checked={on}
      onPress={() => onTurn([layer], !on)}
      className={classes(
        'grow flex-row items-center gap-1 rounded-full border px-1.5 py-0.5',
        inSheet && 'justify-start gap-2.5 rounded-xl pl-3',
        on ? 'border-brand bg-tint' : 'border-dashed border-outline',
      )}>
      <Icon
        path={LAYER_ICONS[layer.type]}
        size={18 * Math.sqrt(scale)}
        tone={on ? 'action' : 'outline'}
      />
      <View
        aria-hidden
        className="shrink"
        style={{
          minWidth: STATE_WIDTH_DP * scale,
          paddingBottom: state.lineHeight,
        }}>
        <Words variant="tag" tone={on ? 'deep' : 'ink'}>
          {layer.name}
        </Words>
        {/* Out of the flow: a count that widened a chip could add a row, which would move the map. */}
        <Words
          variant="caption"
          tone={on ? 'deep' : 'muted'}
          className="absolute -right-6 bottom-0 left-0">
          {`${on ? 'On' : 'Off'} · ${countFigure(count, coverage)}`}
        </Words>
      </View>
    </Control>
  );
});
