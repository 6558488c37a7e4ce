import type {NoticeKind} from '@navmap/core';

import {isFlight, isStreet, type Way} from '../../pack/facts';
import {TIRING_PERCENT} from '../rules/wheelchair';
import type {Trace} from './Trace';

/** Too tight for a wheelchair and someone on foot to pass. */
const NARROW_M = 1.2;

/** Which ways hold each thing that is told by its length. */
export const STRETCHES = {
  cobbles: way => way.surface === 'cobbles',
  rough: way => way.surface === 'rough' || way.surface === 'soft',
  no_sidewalk: ({kind, sidewalk}) =>
    kind === 'road' && (sidewalk === 'no' || sidewalk === 'median'),
  unknown_sidewalk: way => isStreet(way) && way.sidewalk === 'unknown',
  platform: way => way.kind === 'platform',
  narrow: way => (way.widthM ?? Infinity) < NARROW_M,
  limited: way => way.wheelchair === 'limited',
  slope: way => (way.slopePercent ?? 0) > TIRING_PERCENT && !isFlight(way),
  unknown_slope: way =>
    way.rise !== 0 &&
    way.slopePercent === null &&
    !isFlight(way) &&
    way.kind !== 'lift',
  slopes_not_mapped: way =>
    way.slopePercent === null && !way.slopes && !isFlight(way),
  indoors: way => way.indoor,
  private: way => way.permission === 'private',
} satisfies Partial<Record<NoticeKind, (way: Way) => boolean>>;

export type StretchKind = keyof typeof STRETCHES;

/** In metres. A kind that the route does not meet is absent. */
export type StretchLengths = Map<StretchKind, number>;

const STRETCH_KINDS = Object.keys(STRETCHES) as StretchKind[];

/** Bit i stands for kind i. Equal ways share one description, so a city has few to judge. */
const kindsByWay = new WeakMap<Way, number>();

function judge(way: Way): number {
  const bits = STRETCH_KINDS.reduce(
    (all, kind, i) => (STRETCHES[kind](way) ? all | (1 << i) : all),
    0,
  );
  kindsByWay.set(way, bits);
  return bits;
}

export function measureStretches({spots, lastMapped}: Trace): StretchLengths {
  const metres = STRETCH_KINDS.map(() => NaN);
  for (let from = 0, to = 1; to <= lastMapped; to++) {
    const {way, atM} = spots[from];
    if (to === lastMapped || spots[to].way !== way) {
      const bits = kindsByWay.get(way) ?? judge(way);
      for (let i = 0; bits >> i > 0; i++) {
        if ((bits >> i) & 1) {
          metres[i] = (metres[i] || 0) + spots[to].atM - atM;
        }
      }
      from = to;
    }
  }
  const lengths: StretchLengths = new Map();
  STRETCH_KINDS.forEach(
    (kind, i) => metres[i] >= 0 && lengths.set(kind, metres[i]),
  );
  return lengths;
}
