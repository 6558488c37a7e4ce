import type {Route} from '@navmap/core';
import {atom} from 'jotai';

/** The route that the app was given last. */
export const routeAtom = atom<Route | null>(null);
export const transcriptAtom = atom<string[]>([]);
