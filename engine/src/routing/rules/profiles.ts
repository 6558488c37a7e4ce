import type {Profile} from '@navmap/core';

import {BLIND} from './blind';
import type {Rules} from './types';
import {WHEELCHAIR} from './wheelchair';

export const RULES: Record<Profile, Rules> = {
  wheelchair: WHEELCHAIR,
  walk_blind: BLIND,
};

export const LIFT_S = 60;
