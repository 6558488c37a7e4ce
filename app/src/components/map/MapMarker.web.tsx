import {use} from 'react';

import {PinContext} from './browser/pins';
import type {MapMarkerProps} from './surfaceTypes';

export default function MapMarker({label, onPress, ...marker}: MapMarkerProps) {
  const pin = use(PinContext);
  const shared = {
    ref: (element: HTMLElement | null) => pin?.(element!, marker),
    'aria-label': label,
    className: 'marker',
  };
  return onPress ? (
    <button {...shared} onClick={onPress} />
  ) : (
    <div {...shared} role="img" />
  );
}
