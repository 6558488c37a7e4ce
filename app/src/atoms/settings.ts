import {ALL_LAYER_IDS, editionSchema} from '@navmap/core';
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
export const layersOnAtom = storedAtom<readonly string[]>(
  'layersOn',
  z.array(z.string()),
  ALL_LAYER_IDS,
);
export const announceDistanceAtom = rangeAtom('announceDistanceM');
export const speechRateAtom = rangeAtom('speechRate');
export const radarRadiusAtom = rangeAtom('radarRadiusM');
export const textScaleAtom = rangeAtom('textScale');
