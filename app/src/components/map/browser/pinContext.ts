import type {LatLng} from '@navmap/core';
import {createContext} from 'react';

export interface Pin {
  moveTo(at: LatLng): void;
  remove(): void;
}

/** Fixes an element to the map. It is null until there is a map. */
export const PinContext = createContext<((element: HTMLElement) => Pin) | null>(
  null,
);
