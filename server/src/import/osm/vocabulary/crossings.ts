import type {CrossingKind} from '@navmap/core';
import type {Crossing, Kerb} from '@navmap/engine';

import type {Tags} from '../extract';
import {parseKerbHeightM} from './measures';
import {isSet, oneOf} from './values';

const isRaisedKerb = oneOf('raised regular normal rolled high');
const isLowKerb = oneOf('lowered flush no none sloped sloped_and_lowered');
const isForbidden = oneOf('no impossible');
const isAudible = oneOf('yes walk');
const isTramCrossing = oneOf('tram_crossing tram_level_crossing');
const isTrainCrossing = oneOf('crossing level_crossing');
const hasSignals = oneOf('traffic_signals pelican toucan puffin pegasus');
export const isRailway = oneOf('rail light_rail subway narrow_gauge funicular');

export function kerbOf(tags: Tags): {kerb: Kerb | null; kerbCm: number | null} {
  const isKerb = tags.barrier === 'kerb' || tags.barrier === 'curb';
  const heightM = parseKerbHeightM(
    tags['kerb:height'] ?? (isKerb ? tags.height : undefined),
  );
  const both = [tags.kerb, tags.curb, tags['kerb:both']];
  const sides = [tags['kerb:left'], tags['kerb:right']];
  const kerbCm = heightM === null ? null : Math.round(heightM * 1000) / 10;
  if (both.some(isRaisedKerb) || sides.some(isRaisedKerb)) {
    return {kerb: 'raised', kerbCm};
  }
  if (both.some(isLowKerb) || sides.every(isLowKerb)) {
    return {kerb: 'low', kerbCm};
  }
  if (kerbCm !== null) {
    // OpenStreetMap calls a kerb of up to 3 cm lowered.
    return {kerb: kerbCm > 3 ? 'raised' : 'low', kerbCm};
  }
  const isThere = isKerb || both.some(isSet) || sides.some(isSet);
  return {kerb: isThere ? 'unknown' : null, kerbCm};
}

export const forbidsCrossing = (tags: Tags) => isForbidden(tags.crossing);

/** Null where the tags describe no crossing, or forbid one. */
export function crossingOf(tags: Tags): CrossingKind | null {
  const {crossing, crossing_ref: ref, 'crossing:markings': markings} = tags;
  if (forbidsCrossing(tags)) {
    return null;
  }
  if (
    tags['crossing:signals'] !== 'no' &&
    (hasSignals(crossing) ||
      hasSignals(ref) ||
      isSet(tags['crossing:signals']) ||
      tags.traffic_signals === 'pedestrian_crossing')
  ) {
    const sound = tags['traffic_signals:sound'] ?? tags['signals:sound'];
    return isAudible(sound) ? 'sound' : 'signals';
  }
  if (markings === 'no' || crossing === 'unmarked' || crossing === 'informal') {
    return 'unmarked';
  }
  if (
    crossing === 'zebra' ||
    ref === 'zebra' ||
    markings?.startsWith('zebra')
  ) {
    return 'zebra';
  }
  if (markings || crossing === 'marked' || crossing === 'uncontrolled') {
    return 'marked';
  }
  return crossing || tags.highway === 'crossing' ? 'unknown' : null;
}

export type CrossingAids = Pick<
  Crossing,
  'kind' | 'button' | 'vibration' | 'island'
>;

export const aidsOf = (tags: Tags): CrossingAids => ({
  kind: crossingOf(tags) ?? 'unmapped',
  button: tags.button_operated === 'yes',
  vibration: tags['traffic_signals:vibration'] === 'yes',
  island:
    isSet(tags['crossing:island']) ||
    tags.traffic_calming === 'island' ||
    (tags.crossing?.includes('island') ?? false),
});

/** Of a line of track, or of a node at which one is crossed. */
export function railsOf({railway}: Tags): Crossing['rails'] {
  if (railway === 'tram' || isTramCrossing(railway)) {
    return 'tram';
  }
  return isRailway(railway) || isTrainCrossing(railway) ? 'train' : null;
}
