import {needsSchema, type RouteRequest, WHEELCHAIR_NEEDS} from '@navmap/core';
import {atom} from 'jotai';
import {z} from 'zod';

import {editionAtom} from './settings';
import {storedAtom} from './storedAtom';

export const wheelchairLimitsAtom = storedAtom(
  'wheelchairLimits',
  needsSchema,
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
