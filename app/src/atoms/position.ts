import {
  advancePositioning,
  distanceM,
  latLngSchema,
  type PositioningEvent,
  UNLOCATED,
} from '@navmap/core';
import {atom} from 'jotai';

import {storedAtom} from './storedAtom';

const REMEMBER_EVERY_M = 10;

/** Outlives a restart, for Simulate with location off. */
export const lastPositionAtom = storedAtom(
  'lastPosition',
  latLngSchema.nullable(),
  null,
);

const fusedAtom = atom(UNLOCATED);

/** Takes fixes and beacon sightings, and holds what they know together. */
export const positioningAtom = atom(
  get => get(fusedAtom),
  (get, set, event: PositioningEvent) => {
    const fused = advancePositioning(get(fusedAtom), event);
    set(fusedAtom, fused);
    const {position} = fused;
    const last = get(lastPositionAtom);
    if (position && (!last || distanceM(last, position) >= REMEMBER_EVERY_M)) {
      set(lastPositionAtom, {lat: position.lat, lng: position.lng});
    }
  },
);

export const positionAtom = atom(get => get(fusedAtom).position);

/** How many screens follow the position just now. */
export const positionWatchersAtom = atom(0);

export const remembersBeaconAtom = atom(get => {
  const {heard, belief} = get(fusedAtom);
  return heard.length > 0 || belief.floor !== null;
});

export const beaconCaptionAtom = atom<string | null>(null);
