import {use} from 'react';

import {PinContext} from './browser/pins';
import {type MapMarkerProps, MARKER_LEVELS} from './surfaceTypes';

export default function MapMarker({label, onPress, ...marker}: MapMarkerProps) {
  const pin = use(PinContext);
  const shared = {
    ref: (element: HTMLElement | null) => pin?.(element!, marker),
    'aria-label': label,
    className: 'marker',
    style: {zIndex: MARKER_LEVELS[marker.level]},
  };
  return onPress ? (
    <button {...shared} onClick={onPress} />
  ) : (
    <div {...shared} role="img" />
  );
}
