import {use, useCallback} from 'react';

import {PinContext} from './browser/pinContext';
import {type MapMarkerProps, MARKER_LEVELS} from './surfaceTypes';

export default function MapMarker({
  at: {lat, lng},
  label,
  level,
  rotationDeg,
  onPress,
  children,
}: MapMarkerProps) {
  const pin = use(PinContext);
  const ref = useCallback(
    (element: HTMLElement | null) => pin?.(element!, {lat, lng}),
    [pin, lat, lng],
  );
  const shared = {
    ref,
    'aria-label': label,
    className: 'marker',
    style: {zIndex: MARKER_LEVELS[level]},
  };
  return onPress ? (
    <button {...shared} onClick={onPress}>
      {children}
    </button>
  ) : (
    <div {...shared} role="img">
      <div style={{rotate: `${rotationDeg ?? 0}deg`}}>{children}</div>
    </div>
  );
}
