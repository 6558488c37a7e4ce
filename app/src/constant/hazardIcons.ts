import {
  mdiAlert,
  mdiArrowCollapseHorizontal,
  mdiCarSide,
  mdiSlopeUphill,
  mdiTerrain,
  mdiTrain,
  mdiWall,
} from '@mdi/js';
import type {HazardKind} from '@navmap/core';

const KERB = 'M2 15H10V8H22V11H13V18H2Z';

export const HAZARD_ICONS: Record<HazardKind, string> = {
  cobbles: mdiWall,
  rough: mdiTerrain,
  slope: mdiSlopeUphill,
  kerb: KERB,
  narrow: mdiArrowCollapseHorizontal,
  limited: mdiAlert,
  no_sidewalk: mdiCarSide,
  platform: mdiTrain,
};
