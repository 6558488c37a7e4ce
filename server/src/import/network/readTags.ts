import type {Kerb, Permission, RecordLink, Way} from '@navmap/engine';

import type {Tags} from '../osm/extract';
import {crossingOf, isOutOfUse, levelsOf, parseAccess} from '../osm/tagValues';
import {parseKerbHeightM, parseWidthM} from './measures';

// What ways and nodes say in the same words.

const HIGHEST_LOW_KERB_M = 0.03;

export const oneOf = (words: string) => {
  const set = new Set(words.split(' '));
  return (value: string | undefined) =>
    value !== undefined &&
    (set.has(value) ||
      (value.includes(';') &&
        value.split(';').some(part => set.has(part.trim()))));
};

export const isSet = (value: string | undefined) =>
  value !== undefined && value !== 'no';

const isBarred = oneOf('no use_sidepath military emergency');
const isPrivate = oneOf(
  'private permit delivery agricultural forestry residents employees staff',
);
const isBroken = oneOf('closed out_of_order broken non_operational');
const isMinorWork = oneOf('no minor widening');
const isRaisedKerb = oneOf('raised regular normal rolled high');
const isLowKerb = oneOf('lowered flush no none sloped sloped_and_lowered');

function permissionOf(tags: Tags): Permission {
  const access = tags.foot ?? tags.access;
  if (
    isBarred(access) ||
    isBroken(tags.operational_status) ||
    isOutOfUse(tags) ||
    tags.locked === 'yes' ||
    (tags.construction !== undefined && !isMinorWork(tags.construction))
  ) {
    return 'closed';
  }
  return isPrivate(access) ? 'private' : 'public';
}

export function kerbOf(tags: Tags): Kerb | null {
  const isKerb = tags.barrier === 'kerb' || tags.barrier === 'curb';
  const heightM = parseKerbHeightM(
    tags['kerb:height'] ?? (isKerb ? tags.height : undefined),
  );
  const values = [
    tags.kerb,
    tags.curb,
    tags['kerb:both'],
    tags['kerb:left'],
    tags['kerb:right'],
  ];
  if (values.some(isRaisedKerb) || (heightM ?? 0) > HIGHEST_LOW_KERB_M) {
    return 'raised';
  }
  if (
    heightM !== null ||
    values.slice(0, 3).some(isLowKerb) ||
    values.slice(3).every(isLowKerb)
  ) {
    return 'low';
  }
  return isKerb || values.some(isSet) ? 'unknown' : null;
}

export function readPassage(tags: Tags, record: RecordLink | null) {
  return {
    permission: permissionOf(tags),
    wheelchair: parseAccess(tags.wheelchair),
    widthM: parseWidthM(
      tags.width ?? tags.est_width,
      tags['maxwidth:physical'],
      tags.maxwidth,
      tags['door:width'],
      tags.opening,
    ),
    kerb: kerbOf(tags),
    crossing: crossingOf(tags),
    tactile: tags.tactile_paving === 'yes',
    floors: levelsOf(tags),
    record,
  };
}

export function tierOf(tags: Tags): Way['tier'] {
  const layer = Number(tags.layer ?? 0);
  if (
    (isSet(tags.tunnel) && tags.tunnel !== 'building_passage') ||
    tags.location === 'underground' ||
    // Layer -1 alone is often a street that passes under a bridge.
    layer < -1 ||
    (layer < 0 && (isSet(tags.indoor) || isSet(tags.covered)))
  ) {
    return 'tunnel';
  }
  return isSet(tags.bridge) || layer > 0 ? 'bridge' : 'ground';
}
