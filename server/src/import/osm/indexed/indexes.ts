import {
  boxArea,
  BoxIndex,
  boxOf,
  closestOn,
  metresBetween,
  segmentsCross,
  type XY,
} from '@navmap/engine';

import {holds, type MapElement} from './MapElement';

const FIRST_SEARCH_RADIUS_M = 16;

export class ElementIndex extends BoxIndex<MapElement> {
  constructor(elements: readonly MapElement[]) {
    super(elements, element => element.box);
  }

  /** The areas that hold an element, smallest first. An area holds itself. */
  holding(inner: MapElement): MapElement[] {
    return this.around(inner.point, 0)
      .filter(area => holds(area, inner))
      .sort((a, b) => boxArea(a.box) - boxArea(b.box));
  }

  heldBy(area: MapElement): MapElement[] {
    return this.touching(area.box).filter(inner => holds(area, inner));
  }
}

export interface NearestLine {
  line: MapElement;
  point: XY;
  distanceM: number;
}

export class LineIndex {
  private readonly lines: MapElement[] = [];
  /** For each segment: x and y of its start, then of its end. */
  private readonly ends: number[] = [];
  private readonly segments: BoxIndex<number>;

  constructor(lines: readonly MapElement[]) {
    const {ends} = this;
    for (const line of lines) {
      for (const part of line.parts) {
        for (let at = 1; at < part.length; at++) {
          this.lines.push(line);
          ends.push(part[at - 1].x, part[at - 1].y, part[at].x, part[at].y);
        }
      }
    }
    this.segments = BoxIndex.ofNumbers(this.lines.length, segment =>
      boxOf([this.end(2 * segment), this.end(2 * segment + 1)]),
    );
  }

  private end(at: number): XY {
    return {x: this.ends[2 * at], y: this.ends[2 * at + 1]};
  }

  nearest(
    to: XY,
    withinM: number,
    accepts?: (line: MapElement) => boolean,
  ): NearestLine | undefined {
    for (let reach = FIRST_SEARCH_RADIUS_M; ; reach *= 2) {
      const radiusM = Math.min(reach, withinM);
      let best: NearestLine | undefined;
      for (const at of this.segments.around(to, radiusM)) {
        if (accepts && !accepts(this.lines[at])) {
          continue;
        }
        const point = closestOn(this.end(2 * at), this.end(2 * at + 1), to);
        const distanceM = metresBetween(point, to);
        if (distanceM < (best?.distanceM ?? radiusM)) {
          best = {line: this.lines[at], point, distanceM};
        }
      }
      if (best || radiusM === withinM) {
        return best;
      }
    }
  }
}

/** The point of a node, line or outline that is nearest `to`. */
export function closestOf(element: MapElement, to: XY): XY {
  let best = element.pointAt(element.nodeLists[0][0]);
  for (const nodes of element.nodeLists) {
    for (let at = 1; at < nodes.length; at++) {
      const point = closestOn(
        element.pointAt(nodes[at - 1]),
        element.pointAt(nodes[at]),
        to,
      );
      best = metresBetween(point, to) < metresBetween(best, to) ? point : best;
    }
  }
  return best;
}

export const distanceTo = (element: MapElement, from: XY) =>
  metresBetween(closestOf(element, from), from);

export function crosses(element: MapElement, from: XY, to: XY): boolean {
  for (const nodes of element.nodeLists) {
    for (let at = 1; at < nodes.length; at++) {
      const [a, b] = [nodes[at - 1], nodes[at]];
      if (segmentsCross(element.pointAt(a), element.pointAt(b), from, to)) {
        return true;
      }
    }
  }
  return false;
}
