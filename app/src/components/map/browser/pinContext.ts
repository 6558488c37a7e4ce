import type {LatLng} from '@navmap/core';
import {createContext} from 'react';

/** Holds an element over a point of the map, until the function that it returns is called. */
export type Pin = (element: HTMLElement, at: LatLng) => () => void;

export const PinContext = createContext<Pin | null>(null);
