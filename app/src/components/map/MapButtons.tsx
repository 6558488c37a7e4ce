import {
  mdiCrosshairsGps,
  mdiFitToScreenOutline,
  mdiMinus,
  mdiPlus,
} from '@mdi/js';
import {memo} from 'react';

import IconButton from '../IconButton';
import {MAX_ZOOM, MIN_ZOOM} from './camera';

/** Whatever floats over the map. */
export const FLOATING = 'border border-hairline bg-white shadow-sm';

const RESTS = {
  traveller: {label: 'My position', icon: mdiCrosshairsGps},
  results: {label: 'Best results', icon: mdiFitToScreenOutline},
  route: {label: 'Whole route', icon: mdiFitToScreenOutline},
};

/** So that no pinch or drag is needed. The parent lays them out. */
export default memo(function MapButtons({
  zoom,
  restsOn = 'traveller',
  onZoom,
  onRest,
}: {
  zoom: number;
  restsOn?: keyof typeof RESTS;
  onZoom: (to: number) => void;
  onRest: () => void;
}) {
  return (
    <>
      <IconButton
        label="Zoom in"
        icon={mdiPlus}
        disabled={zoom >= MAX_ZOOM}
        className={FLOATING}
        onPress={() => onZoom(zoom + 1)}
      />
      <IconButton
        label="Zoom out"
        icon={mdiMinus}
        disabled={zoom <= MIN_ZOOM}
        className={FLOATING}
        onPress={() => onZoom(zoom - 1)}
      />
      <IconButton
        {...RESTS[restsOn]}
        tone="action"
        className={FLOATING}
        onPress={onRest}
      />
    </>
  );
});
