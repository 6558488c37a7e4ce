import {
  NEED_RANGES,
  type Needs,
  type RouteRequest,
  WHEELCHAIR_NEEDS,
} from '@navmap/core';
import {atom} from 'jotai';
import {z} from 'zod';

import {editionAtom} from './settings';
import {storedAtom} from './storedAtom';

const within = ({min, max}: {min: number; max: number}) =>
  z.number().min(min).max(max);

export const wheelchairLimitsAtom = storedAtom<Needs>(
  'wheelchairLimits',
  z.object({
    maxKerbCm: within(NEED_RANGES.maxKerbCm),
    maxSlopePercent: within(NEED_RANGES.maxSlopePercent),
    minWidthCm: within(NEED_RANGES.minWidthCm),
    avoidCobbles: z.boolean(),
    avoidStairs: z.literal(true),
  }),
  WHEELCHAIR_NEEDS,
);

/** The blind edition's one need. */
export const avoidStairsAtom = storedAtom('avoidStairs', z.boolean(), false);

/** The part of every route request that says who travels. */
export const travellerAtom = atom<Pick<RouteRequest, 'profile' | 'needs'>>(
  get =>
    get(editionAtom) === 'blind'
      ? {profile: 'walk_blind', needs: {avoidStairs: get(avoidStairsAtom)}}
      : {profile: 'wheelchair', needs: get(wheelchairLimitsAtom)},
);
