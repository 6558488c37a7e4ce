// What one request adds to its profile's rules. It never takes away, so a bound that holds without it holds with it.
import {
  NEED_RANGES,
  WHEELCHAIR_NEEDS,
  type LesserHazard,
  type Needs,
  type RefusalCause,
  type RouteRequest,
} from '@navmap/core';

import {isFlight, type NodeFacts, type Way} from '../../pack/facts';

/** However short, or well spoken of, nothing steeper is excused. */
const STEEPEST_EXCUSED_PERCENT = 15;
/** The least that a kerb called raised can be. */
const LOWEST_RAISED_CM = 3.1;

const NO_NEEDS: Needs = {
  maxKerbCm: Infinity,
  maxSlopePercent: Infinity,
  minWidthCm: 0,
  avoidCobbles: false,
  avoidStairs: false,
};

export function needsOf({
  profile,
  needs,
}: Pick<RouteRequest, 'profile' | 'needs'>): Needs {
  const usual = profile === 'wheelchair' ? WHEELCHAIR_NEEDS : NO_NEEDS;
  return {
    maxKerbCm: needs?.maxKerbCm ?? usual.maxKerbCm,
    maxSlopePercent: needs?.maxSlopePercent ?? usual.maxSlopePercent,
    minWidthCm: needs?.minWidthCm ?? usual.minWidthCm,
    avoidCobbles: needs?.avoidCobbles ?? usual.avoidCobbles,
    avoidStairs: needs?.avoidStairs || usual.avoidStairs,
  };
}

export const hasLimits = (needs: Needs) =>
  needs.avoidStairs ||
  needs.minWidthCm > 0 ||
  Math.min(needs.maxKerbCm, needs.maxSlopePercent) < Infinity;

type Facts = Way | NodeFacts;

const isStairs = (facts: Facts) =>
  'kind' in facts ? isFlight(facts) : facts.barrier === 'step';

/** A short ramp, or one marked accessible, is excused only for someone who can take the usual limit. */
function slopeThatCounts(facts: Facts, limit: number): number {
  const percent = isStairs(facts) ? 0 : (facts.slopePercent ?? 0);
  if (
    limit < WHEELCHAIR_NEEDS.maxSlopePercent ||
    percent > STEEPEST_EXCUSED_PERCENT
  ) {
    return percent;
  }
  if (facts.wheelchair === 'yes') {
    return 0;
  }
  return 'kind' in facts ? facts.sustainedPercent : percent;
}

export function limitBroken(facts: Facts, needs: Needs): RefusalCause | null {
  const {kerb, kerbCm, widthM, slopePercent} = facts;
  if (needs.avoidStairs && isStairs(facts)) {
    return {kind: 'stairs'};
  }
  const heightCm =
    kerb === 'raised'
      ? Math.max(kerbCm ?? Number.MAX_VALUE, LOWEST_RAISED_CM)
      : (kerbCm ?? 0);
  if (heightCm > needs.maxKerbCm) {
    return {
      kind: 'kerb',
      found: heightCm === kerbCm ? kerbCm : null,
      limit: needs.maxKerbCm,
    };
  }
  if (
    slopePercent &&
    slopeThatCounts(facts, needs.maxSlopePercent) > needs.maxSlopePercent
  ) {
    return {kind: 'slope', found: slopePercent, limit: needs.maxSlopePercent};
  }
  const widthCm = widthM === null ? Infinity : Math.round(widthM * 100);
  return widthCm < needs.minWidthCm
    ? {kind: 'width', found: widthCm, limit: needs.minWidthCm}
    : null;
}

export const STRICTEST_NEEDS: Needs = {
  maxKerbCm: NEED_RANGES.maxKerbCm.min,
  maxSlopePercent: NEED_RANGES.maxSlopePercent.min,
  minWidthCm: NEED_RANGES.minWidthCm.max,
  avoidCobbles: true,
  avoidStairs: true,
};

export const LOOSEST_NEEDS = NO_NEEDS;

/** What it costs, on top of the profile's rules, to meet something that she asks to have less of: for each metre, and once. */
// prettier-ignore
export const DISLIKES: Record<LesserHazard, [perMetre: number, once: number, when: (facts: Facts) => boolean]> = {
  cobbles: [4, 0,   f => 'kind' in f && f.surface === 'cobbles'],
  rough:   [4, 0,   f => 'kind' in f && (f.surface === 'rough' || f.surface === 'soft')],
  slopes:  [4, 0,   f => 'kind' in f && f.slopes && !isFlight(f)],
  kerbs:   [0, 200, f => f.kerb === 'unknown' || f.kerb === 'raised'],
};
