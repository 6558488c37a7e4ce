import {isFlight, metresBetween, STEEPEST_PERCENT} from '@navmap/engine';

import type {Draft, Segment} from './Draft';

const SHORT_SLOPE_M = 3;
const ROUNDING_M = 0.02;

const isSteep = ({way}: Segment) =>
  way.slopePercent > STEEPEST_PERCENT && !isFlight(way);

/** Measures each steep slope whole, however many short ways it was drawn as. */
export function markLongSlopes(draft: Draft) {
  const unmeasured = new Set(draft.segments.filter(isSteep));
  for (const first of unmeasured) {
    const slope = new Set([first]);
    let lengthM = 0;
    for (const segment of slope) {
      const {from, to} = segment;
      unmeasured.delete(segment);
      lengthM += metresBetween(from, to);
      [...from.segments, ...to.segments]
        .filter(isSteep)
        .forEach(next => slope.add(next));
    }
    if (lengthM > SHORT_SLOPE_M + ROUNDING_M) {
      slope.forEach(({way}) => (way.longSlope = true));
    }
  }
}
