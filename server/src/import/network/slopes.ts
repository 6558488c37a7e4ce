import {isFlight, metresBetween} from '@navmap/engine';

import type {Draft, Segment} from './Draft';

const SHORT_SLOPE_M = 3.02;

const percentOf = ({way, street}: Segment) =>
  isFlight(way)
    ? 0
    : Math.max(...(street?.sides ?? [way]).map(side => side.slopePercent ?? 0));

/** The steepest grade, up to the segment's own, that goes on for more than a few metres through it. */
function sustainedPercent(first: Segment): number {
  const slope = new Set<Segment>();
  const ahead = [first];
  let percent = Infinity;
  let lengthM = 0;
  while (lengthM <= SHORT_SLOPE_M) {
    const next = ahead.sort((a, b) => percentOf(a) - percentOf(b)).pop();
    if (!next) {
      return 0;
    }
    if (!slope.has(next)) {
      slope.add(next);
      percent = Math.min(percent, percentOf(next));
      lengthM += metresBetween(next.from, next.to);
      ahead.push(...next.from.segments, ...next.to.segments);
    }
  }
  return percent;
}

/** Measures each slope whole, however many short ways it was drawn as. */
export function markSustainedSlopes(draft: Draft) {
  for (const segment of draft.segments) {
    if (percentOf(segment) > 0) {
      const percent = sustainedPercent(segment);
      for (const way of segment.street?.sides ?? [segment.way]) {
        way.sustainedPercent = Math.max(
          way.sustainedPercent,
          Math.min(percent, way.slopePercent ?? 0),
        );
      }
    }
  }
}
