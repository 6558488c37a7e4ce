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

/** Equal ways share one description, so a city has few to judge. */
const kindsByWay = new WeakMap<Way, StretchKind[]>();

function judge(way: Way): StretchKind[] {
  const kinds = STRETCH_KINDS.filter(kind => STRETCHES[kind](way));
  kindsByWay.set(way, kinds);
  return kinds;
}

export function measureStretches({spots, lastMapped}: Trace): StretchLengths {
  const lengths: StretchLengths = new Map();
  for (let from = 0, to = 1; to <= lastMapped; to++) {
    const {way, atM} = spots[from];
    if (to === lastMapped || spots[to].way !== way) {
      for (const kind of kindsByWay.get(way) ?? judge(way)) {
        lengths.set(kind, (lengths.get(kind) ?? 0) + spots[to].atM - atM);
      }
      from = to;
    }
  }
  return lengths;
}
