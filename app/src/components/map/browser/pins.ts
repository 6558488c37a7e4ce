import type {LatLng} from '@navmap/core';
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
  /** Kept until the map moves, so that a switch places only the markers that are new. */
  let spots = new WeakMap<HTMLElement, {at: LatLng; x: number; y: number}>();
  let waiting = false;

  function place(element: HTMLElement, at: LatLng) {
    let spot = spots.get(element);
    if (spot?.at !== at) {
      const {x, y} = map.project(at).round();
      element.style.translate = `${x}px ${y}px`;
      spot = {at, x, y};
      spots.set(element, spot);
    }
    return spot;
  }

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
      .map(([element, marker]) => ({marker, spot: place(element, marker.at)}))
      .sort(
        (a, b) => MARKER_LEVELS[a.marker.level] - MARKER_LEVELS[b.marker.level],
      );
    // Only once every element is placed, as each count that is drawn makes the browser work out what changed in the page's styles.
    for (const {marker, spot} of lowestFirst) {
      pen.setTransform(
        1,
        0,
        0,
        1,
        Math.round(spot.x * ratio),
        Math.round(spot.y * ratio),
      );
      if (marker.caption) {
        paintCaption(pen, marker.caption, ratio);
      }
      if (marker.rotationDeg) {
        pen.rotate((marker.rotationDeg * Math.PI) / 180);
      }
      paintFace(pen, marker.face, ratio);
    }
  }

  function followMap() {
    spots = new WeakMap();
    draw();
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
  return {pin, draw, followMap};
}
