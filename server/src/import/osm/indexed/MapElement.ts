import type {LocalPlane} from '@navmap/core';
import {
  type Box,
  boxOf,
  halfwayAlong,
  lengthOf,
  pointInside,
  ringsContain,
  type XY,
} from '@navmap/engine';

import type {OsmNodes, Tags} from '../extract';

/** The extract's nodes on the city's plane, and the element of each that has tags. */
export interface NodeTable extends Pick<OsmNodes, 'lat' | 'lng'> {
  plane: LocalPlane;
  elements: Map<number, MapElement>;
}

/** Up to this many, a box is worked out each time, as one for every house would take much memory. */
const FEW_NODES = 24;

/**
 * A tagged node, way or multipolygon, whichever way the mapper drew the thing. It holds only the
 * numbers of its nodes, since points for all of a city would take several times the memory.
 */
export class MapElement {
  private knownBox: Box | undefined;
  private knownPoint: XY | undefined;

  constructor(
    private readonly table: NodeTable,
    /** An area's is whole, with its letter. */
    private readonly osmId: number | string,
    readonly tags: Tags,
    readonly shape: 'node' | 'line' | 'area',
    private readonly drawn: number | number[][],
    readonly outerRings = 0,
  ) {}

  /** An area's rings, outer ones first, or the unclipped stretches of a line. */
  get nodeLists(): number[][] {
    return typeof this.drawn === 'number' ? [[this.drawn]] : this.drawn;
  }

  get box(): Box {
    if (this.knownBox) {
      return this.knownBox;
    }
    const {nodes} = this;
    const box = boxOf(nodes.map(node => this.pointAt(node)));
    this.knownBox = nodes.length > FEW_NODES ? box : undefined;
    return box;
  }

  /** `n1`, `w1` or `r1`. */
  get id(): string {
    const {osmId, shape} = this;
    return typeof osmId === 'string'
      ? osmId
      : (shape === 'node' ? 'n' : 'w') + osmId;
  }

  get nodes(): number[] {
    const {nodeLists} = this;
    return nodeLists.length === 1
      ? nodeLists[0]
      : nodeLists[0].concat(...nodeLists.slice(1));
  }

  /** `nodeLists` as points, made anew each time. */
  get parts(): XY[][] {
    return this.nodeLists.map(list => list.map(node => this.pointAt(node)));
  }

  /** On the node or line, or inside the area. */
  get point(): XY {
    if (typeof this.drawn === 'number') {
      return this.pointAt(this.drawn);
    }
    return (this.knownPoint ??=
      this.shape === 'area'
        ? pointInside(this.parts, this.box)
        : halfwayAlong(this.parts[0]));
  }

  get lengthM(): number {
    return this.parts.reduce((sum, part) => sum + lengthOf(part), 0);
  }

  /** The tagged nodes along a line or outline, each once. */
  get taggedNodes(): MapElement[] {
    const found: MapElement[] = [];
    for (const node of this.nodes) {
      const element = this.table.elements.get(node);
      if (element && !found.includes(element)) {
        found.push(element);
      }
    }
    return found;
  }

  pointAt(node: number): XY {
    const {plane, lng, lat} = this.table;
    return {x: plane.x(lng[node]), y: plane.y(lat[node])};
  }
}

/** Whether `inner` lies in the area, or is a node of its outline. */
export function holds(area: MapElement, inner: MapElement): boolean {
  const {box} = area;
  const {x, y} = inner.point;
  return (
    area.shape === 'area' &&
    x >= box[0] &&
    y >= box[1] &&
    x <= box[2] &&
    y <= box[3] &&
    ((inner.shape === 'node' &&
      area.nodeLists.some(ring => ring.includes(inner.nodes[0]))) ||
      ringsContain(area.parts, inner.point))
  );
}

/** An area's nodes as GeoJSON nests them: each outer ring, followed by its holes. */
export function polygonsOf(area: MapElement): number[][][] {
  const {nodeLists, outerRings} = area;
  const pointsOf = (ring: number[]) => ring.map(node => area.pointAt(node));
  const liesIn = (outer: number[], hole: XY[]) =>
    ringsContain([pointsOf(outer)], pointInside([hole], boxOf(hole)));
  const holes = nodeLists.slice(outerRings);
  return outerRings === 1 && holes.length === 0
    ? [nodeLists]
    : nodeLists
        .slice(0, outerRings)
        .map(outer => [
          outer,
          ...holes.filter(hole => liesIn(outer, pointsOf(hole))),
        ]);
}
