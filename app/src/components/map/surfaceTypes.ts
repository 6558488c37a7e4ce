import type {LatLng, LngLat} from '@navmap/core';
import type {ReactNode} from 'react';

import tokens from '@/constant/tokens.json';

import type {Camera, Size} from './camera';
import type {Face} from './faces/drawing';

/** What the phone's map and the browser's map both take. */
export interface MapSurfaceProps {
  label: string;
  /** Where a phone's screen reader, which cannot read the map, finds the same in words. */
  inWords?: string;
  camera: Camera;
  size: Size;
  /** The traveller has dragged or pinched. Without it the map is a fixed picture. */
  onMove?: (camera: Camera) => void;
  line?: LngLat[];
  /** Stretches of `line` to be wary of. */
  dashed?: LngLat[][];
  /** Markers. */
  children?: ReactNode;
}

/** A name beside a marker. It never spills out of its box. */
export interface Caption {
  text: string;
  sizeDp: number;
  widthDp: number;
  heightDp: number;
  /** From the middle of the face to the middle of the box. */
  rightDp: number;
  downDp: number;
}

/** The box is wider than its text, which keeps to the marker's side of it. */
export const captionAlign = ({rightDp}: Caption) =>
  rightDp === 0 ? 'center' : rightDp > 0 ? 'left' : 'right';

export interface MapMarkerProps {
  at: LatLng;
  /** Changes whenever the face does, which is when a phone draws it again. */
  label: string;
  level: keyof typeof MARKER_LEVELS;
  rotationDeg?: number;
  face: Face;
  caption?: Caption;
  onPress?: () => void;
}

/** No entrance can cover a toilet, and nothing that a layer draws can cover a part of the route. */
export const MARKER_LEVELS = {
  entrance: 1,
  facility: 2,
  turn: 3,
  sign: 4,
  door: 5,
  traveller: 6,
};

export const CAPTION_FONT = tokens.font.bold;
export const CAPTION_DP = tokens.type.caption;
export const CAMERA_MOVE_MS = 250;
export const LINE_DP = {core: 6, casing: 10, dash: 9, gap: 6};
