import {mdiCrosshairsGps, mdiMinus, mdiPlus} from '@mdi/js';

import IconButton from '../IconButton';
import {MAX_ZOOM, MIN_ZOOM} from './camera';

/** Whatever floats over the map. */
export const FLOATING = 'border border-hairline bg-white shadow-md';

/** So that no pinch or drag is needed. The parent lays them out. */
export default function MapButtons({
  zoom,
  restLabel,
  restIcon = mdiCrosshairsGps,
  onZoom,
  onRest,
}: {
  zoom: number;
  restLabel: string;
  restIcon?: string;
  onZoom: (steps: number) => void;
  onRest: () => void;
}) {
  return (
    <>
      <IconButton
        label="Zoom in"
        icon={mdiPlus}
        disabled={zoom >= MAX_ZOOM}
        className={FLOATING}
        onPress={() => onZoom(1)}
      />
      <IconButton
        label="Zoom out"
        icon={mdiMinus}
        disabled={zoom <= MIN_ZOOM}
        className={FLOATING}
        onPress={() => onZoom(-1)}
      />
      <IconButton
        label={restLabel}
        icon={restIcon}
        tone="action"
        className={FLOATING}
        onPress={onRest}
      />
    </>
  );
}
