import type {Map as MapLibre} from 'maplibre-gl';
import {createContext} from 'react';

import {type MapMarkerProps, MARKER_LEVELS} from '../surfaceTypes';
import {paintCaption, paintFace} from './paintFace';

type Pinned = Pick<
  MapMarkerProps,
  'at' | 'face' | 'caption' | 'level' | 'rotationDeg'
>;

/** Holds an element over a point of the map and paints its face there, until the function that it returns is called. */
type Pin = (element: HTMLElement, marker: Pinned) => () => void;

export const PinContext = createContext<Pin | null>(null);

export function createPins(map: MapLibre, canvas: HTMLCanvasElement) {
  const pinned = new Map<HTMLElement, Pinned>();
  const pen = canvas.getContext('2d')!;
  let waiting = false;

  function draw() {
    waiting = false;
    const ratio = map.getPixelRatio();
    const {width, height} = map.getCanvas();
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, {width, height});
    }
    pen.resetTransform();
    pen.clearRect(0, 0, width, height);
    const lowestFirst = [...pinned]
      .map(([element, marker]) => {
        const {x, y} = map.project(marker.at).round();
        element.style.translate = `${x}px ${y}px`;
        return {...marker, x, y};
      })
      .sort((a, b) => MARKER_LEVELS[a.level] - MARKER_LEVELS[b.level]);
    // Only once every element is placed, as each count that is drawn makes the browser work out what changed in the page's styles.
    for (const {x, y, face, caption, rotationDeg = 0} of lowestFirst) {
      pen.setTransform(
        1,
        0,
        0,
        1,
        Math.round(x * ratio),
        Math.round(y * ratio),
      );
      if (caption) {
        paintCaption(pen, caption, ratio);
      }
      pen.rotate((rotationDeg * Math.PI) / 180);
      paintFace(pen, face, ratio);
    }
  }

  /** Once for all the markers of a render, and still before its frame. */
  function drawSoon() {
    if (!waiting) {
      waiting = true;
      queueMicrotask(draw);
    }
  }

  const pin: Pin = (element, marker) => {
    pinned.set(element, marker);
    drawSoon();
    return () => {
      pinned.delete(element);
      drawSoon();
    };
  };
  return {pin, draw};
}
