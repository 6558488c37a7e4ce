import type {Layer} from '@navmap/core';
import {memo} from 'react';

import Control from '@/components/Control';
import Words from '@/components/Words';
import {useTextScale} from '@/hooks/useTextScale';

/** Fits "All off" and "All on" alike, so that the chips do not shift. */
const WIDTH_DP = 54;

export default memo(function AllChip({
  layers,
  allOn,
  onTurn,
}: {
  layers: readonly Layer[];
  allOn: boolean;
  onTurn: (layers: readonly Layer[], on: boolean) => void;
}) {
  const title = allOn ? 'All off' : 'All on';
  return (
    <Control
      role="button"
      label={title}
      onPress={() => onTurn(layers, !allOn)}
      style={{width: WIDTH_DP * useTextScale()}}
      className="items-center rounded-full bg-field">
      <Words variant="tag">{title}</Words>
    </Control>
  );
});
