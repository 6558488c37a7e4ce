import type {Map as MapLibre} from 'maplibre-gl';
import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {createPortal} from 'react-dom';

import {COUNT_FONT} from '../faces/drawing';
import {createPins, PinContext} from './pins';

/**
 * All markers in one pane over the map, where a drag that starts on one still moves the map. Each is an empty element,
 * for presses, the keyboard and screen readers. Their faces share one canvas, as laying out SVG slows a layer switch.
 */
export default function MarkerPane({
  map,
  children,
}: {
  map: MapLibre;
  children: ReactNode;
}) {
  const [canvas, setCanvas] = useState<HTMLCanvasElement | null>(null);
  const pins = useMemo(() => canvas && createPins(map, canvas), [map, canvas]);
  useEffect(() => {
    if (pins) {
      void document.fonts.load(`1em ${COUNT_FONT}`).then(pins.draw, () => {});
      return map.on('move', pins.followMap).unsubscribe;
    }
  }, [map, pins]);
  return createPortal(
    <div className="marker-pane">
      <canvas ref={setCanvas} aria-hidden />
      {pins && <PinContext value={pins.pin}>{children}</PinContext>}
    </div>,
    map.getCanvasContainer(),
  );
}
