import {
  boxArea,
  BoxIndex,
  boxOf,
  closestOn,
  metresBetween,
  numbersBelow,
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

interface NearestLine {
  line: MapElement;
  point: XY;
  distanceM: number;
}

export class LineIndex {
  /** For each segment: the number of its line, of its first node, and of its second. */
  private readonly numbers: Uint32Array;
  private readonly segments: BoxIndex<number>;

  constructor(private readonly lines: readonly MapElement[]) {
    const numbers: number[] = [];
    lines.forEach(({nodeLists}, line) => {
      for (const nodes of nodeLists) {
        for (let at = 1; at < nodes.length; at++) {
          numbers.push(line, nodes[at - 1], nodes[at]);
        }
      }
    });
    this.numbers = new Uint32Array(numbers);
    this.segments = new BoxIndex(numbersBelow(numbers.length / 3), segment =>
      boxOf([this.end(segment, 1), this.end(segment, 2)]),
    );
  }

  private lineOf(segment: number) {
    return this.lines[this.numbers[3 * segment]];
  }

  private end(segment: number, which: 1 | 2): XY {
    return this.lineOf(segment).pointAt(this.numbers[3 * segment + which]);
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
        if (accepts && !accepts(this.lineOf(at))) {
          continue;
        }
        const point = closestOn(this.end(at, 1), this.end(at, 2), to);
        const distanceM = metresBetween(point, to);
        if (distanceM < (best?.distanceM ?? radiusM)) {
          best = {line: this.lineOf(at), point, distanceM};
        }
      }
      if (best || radiusM === withinM) {
        return best;
      }
    }
  }
}

/** The point of a node, line or outline that is nearest `to`. */
function closestOf(element: MapElement, to: XY): XY {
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
      const start = element.pointAt(nodes[at - 1]);
      if (segmentsCross(start, element.pointAt(nodes[at]), from, to)) {
        return true;
      }
    }
  }
  return false;
}
