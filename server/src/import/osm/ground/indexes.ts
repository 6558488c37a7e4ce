import {
  boxArea,
  BoxIndex,
  boxOf,
  closestOn,
  metresBetween,
  segmentsCross,
  type XY,
} from '@navmap/engine';

import {holds, type Feature} from './features';

const FIRST_SEARCH_RADIUS_M = 16;

export class FeatureIndex extends BoxIndex<Feature> {
  constructor(features: readonly Feature[]) {
    super(features, feature => feature.box);
  }

  /** The areas that hold a feature, smallest first. An area holds itself. */
  holding(inner: Feature): Feature[] {
    return this.around(inner.point, 0)
      .filter(area => holds(area, inner))
      .sort((a, b) => boxArea(a.box) - boxArea(b.box));
  }

  heldBy(area: Feature): Feature[] {
    return this.touching(area.box).filter(inner => holds(area, inner));
  }
}

interface Segment {
  line: Feature;
  a: XY;
  b: XY;
}

export interface NearestLine {
  line: Feature;
  point: XY;
  distanceM: number;
}

function segmentsOf(lines: readonly Feature[]): Segment[] {
  const segments: Segment[] = [];
  for (const line of lines) {
    for (const part of line.parts) {
      for (let at = 1; at < part.length; at++) {
        segments.push({line, a: part[at - 1], b: part[at]});
      }
    }
  }
  return segments;
}

export class LineIndex extends BoxIndex<Segment> {
  constructor(lines: readonly Feature[]) {
    super(segmentsOf(lines), ({a, b}) => boxOf([a, b]));
  }

  nearest(to: XY, withinM: number): NearestLine | undefined {
    for (let reach = FIRST_SEARCH_RADIUS_M; ; reach *= 2) {
      const radiusM = Math.min(reach, withinM);
      let best: NearestLine | undefined;
      for (const {line, a, b} of this.around(to, radiusM)) {
        const point = closestOn(a, b, to);
        const distanceM = metresBetween(point, to);
        if (distanceM < (best?.distanceM ?? radiusM)) {
          best = {line, point, distanceM};
        }
      }
      if (best || radiusM === withinM) {
        return best;
      }
    }
  }
}

export function crosses({parts}: Feature, from: XY, to: XY): boolean {
  return parts.some(part =>
    part.some((b, at) => at > 0 && segmentsCross(part[at - 1], b, from, to)),
  );
}
