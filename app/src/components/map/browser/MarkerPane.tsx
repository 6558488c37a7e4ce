import type {LatLng} from '@navmap/core';
import type {Map as MapLibre} from 'maplibre-gl';
import {type ReactNode, useEffect, useMemo} from 'react';
import {createPortal} from 'react-dom';

import {type Pin, PinContext} from './pinContext';

function createPins(map: MapLibre) {
  const pinned = new Map<HTMLElement, LatLng>();
  const place = (at: LatLng, element: HTMLElement) => {
    const {x, y} = map.project(at);
    element.style.transform = `translate(${Math.round(x)}px, ${Math.round(y)}px)`;
  };
  const pin: Pin = (element, at) => {
    pinned.set(element, at);
    place(at, element);
    return () => void pinned.delete(element);
  };
  return {pin, placeAll: () => pinned.forEach(place)};
}

/**
 * All markers in one pane over the canvas, where a drag that starts on one still moves the map.
 * MapLibre's own markers cost a portal and a compositor layer each, which slows a layer switch.
 */
export default function MarkerPane({
  map,
  children,
}: {
  map: MapLibre;
  children: ReactNode;
}) {
  const {pin, placeAll} = useMemo(() => createPins(map), [map]);
  useEffect(() => map.on('move', placeAll).unsubscribe, [map, placeAll]);
  return createPortal(
    <div className="marker-pane">
      <PinContext value={pin}>{children}</PinContext>
    </div>,
    map.getCanvasContainer(),
  );
}
