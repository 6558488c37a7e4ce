import Flatbush from 'flatbush';

import {holds, type Feature} from './features';
import {
  boxArea,
  boxOf,
  closestOn,
  metresBetween,
  segmentsCross,
  type Box,
  type Point,
} from './geometry';

const FIRST_SEARCH_RADIUS_M = 16;

/** Finds items by their boxes. */
export class BoxIndex<T> {
  private readonly tree?: Flatbush;

  constructor(
    private readonly items: readonly T[],
    boxOfItem: (item: T) => Box,
  ) {
    // Flatbush refuses to be empty.
    if (items.length > 0) {
      this.tree = new Flatbush(items.length);
      for (const item of items) {
        const box = boxOfItem(item);
        this.tree.add(box[0], box[1], box[2], box[3]);
      }
      this.tree.finish();
    }
  }

  touching([west, south, east, north]: Box): T[] {
    return (this.tree?.search(west, south, east, north) ?? []).map(
      at => this.items[at],
    );
  }

  around({x, y}: Point, radiusM: number): T[] {
    return this.touching([x - radiusM, y - radiusM, x + radiusM, y + radiusM]);
  }
}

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
  a: Point;
  b: Point;
}

export interface NearestLine {
  line: Feature;
  point: Point;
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

  nearest(to: Point, withinM: number): NearestLine | undefined {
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

export function crosses({parts}: Feature, from: Point, to: Point): boolean {
  return parts.some(part =>
    part.some((b, at) => at > 0 && segmentsCross(part[at - 1], b, from, to)),
  );
}
