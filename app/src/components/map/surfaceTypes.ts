import type {LatLng, LngLat} from '@navmap/core';
import type {ReactNode} from 'react';

import type {Camera, Size} from './camera';
import type {Face} from './faces/drawing';

/** What the phone's map and the browser's map both take. */
export interface MapSurfaceProps {
  label: string;
  camera: Camera;
  size: Size;
  /** The traveller has dragged or pinched. Without it the map is a fixed picture. */
  onMove?: (camera: Camera) => void;
  line?: LngLat[];
  /** Markers. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  at: LatLng;
  /** Changes whenever the face does, which is when a phone draws it again. */
  label: string;
  level: keyof typeof MARKER_LEVELS;
  rotationDeg?: number;
  face: Face;
  onPress?: () => void;
}

/** Nothing that a layer draws can cover a part of the route. */
export const MARKER_LEVELS = {
  facility: 1,
  turn: 2,
  sign: 3,
  door: 4,
  traveller: 5,
};

export const CAMERA_MOVE_MS = 250;
export const LINE_DP = {core: 6, casing: 10};
