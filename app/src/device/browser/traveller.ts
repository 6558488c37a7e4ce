import type {Beacon, LatLng} from '@navmap/core';
import {atom, createStore} from 'jotai';

/** Who holds the phone in the browser preview: the real geolocation moves them, and so does the side panel. */
export const traveller = createStore();

export const spotAtom = atom<(LatLng & {accuracyM: number}) | null>(null);
export const facingAtom = atom(0);
export const nearBeaconAtom = atom<Beacon | null>(null);
export const locationAllowedAtom = atom(true);
export const hasCompassAtom = atom(true);
export const bluetoothOnAtom = atom(true);

const CLEAR_SKY_ACCURACY_M = 5;

export function placeTraveller(
  {lat, lng}: LatLng,
  beacon: Beacon | null = null,
): void {
  traveller.set(nearBeaconAtom, beacon);
  traveller.set(spotAtom, {lat, lng, accuracyM: CLEAR_SKY_ACCURACY_M});
}
