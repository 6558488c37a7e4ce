import {
  ALL_LAYER_IDS,
  editionSchema,
  FIRST_LAYER_IDS,
  withUnseenOn,
} from '@navmap/core';
import {atom} from 'jotai';
import {z} from 'zod';

import {storedAtom} from './storedAtom';

export interface SettingRange {
  min: number;
  max: number;
  step: number;
  initial: number;
}

export const RANGES = {
  announceDistanceM: {min: 10, max: 100, step: 10, initial: 30},
  speechRate: {min: 0.5, max: 2, step: 0.25, initial: 1},
  radarRadiusM: {min: 50, max: 500, step: 50, initial: 200},
  textScale: {min: 1, max: 2, step: 0.25, initial: 1},
} satisfies Record<string, SettingRange>;

function rangeAtom(key: keyof typeof RANGES) {
  const {min, max, initial} = RANGES[key];
  return storedAtom(key, z.number().min(min).max(max), initial);
}

/** Null until the traveller has chosen. */
export const editionAtom = storedAtom(
  'edition',
  editionSchema.nullable(),
  null,
);

const layerIdsAtom = (key: string, fallback: readonly string[]) =>
  storedAtom<readonly string[]>(key, z.array(z.string()), fallback);
const chosenLayersAtom = layerIdsAtom('layersOn', ALL_LAYER_IDS);
/** The layers that there were when she last chose. */
const seenLayersAtom = layerIdsAtom('layersSeen', FIRST_LAYER_IDS);

export const layersOnAtom = atom(
  get => withUnseenOn(get(chosenLayersAtom), get(seenLayersAtom)),
  (get, set, change: (layersOn: string[]) => string[]) => {
    set(chosenLayersAtom, change(get(layersOnAtom)));
    if (get(seenLayersAtom) !== ALL_LAYER_IDS) {
      set(seenLayersAtom, ALL_LAYER_IDS);
    }
  },
);

export const announceDistanceAtom = rangeAtom('announceDistanceM');
export const speechRateAtom = rangeAtom('speechRate');
export const radarRadiusAtom = rangeAtom('radarRadiusM');
export const textScaleAtom = rangeAtom('textScale');
