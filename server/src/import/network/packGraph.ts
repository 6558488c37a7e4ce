import {turnDeg} from '@navmap/core';
import {
  bearingBetween,
  type Graph,
  indexByBox,
  isFlight,
  metresBetween,
  PLAIN_POINT,
  type Point,
  TURN_FROM_DEG,
  type Way,
} from '@navmap/engine';

import type {Draft, Joint, Segment} from './Draft';

/** An arc's heading is taken over this much of it, as its first node may be a hand's width away. */
const HEADING_SPAN_M = 5;

/** Numbers descriptions, giving equal ones the same number. */
class Catalogue<T extends object> {
  readonly items: T[] = [];
  private readonly byContent = new Map<string, number>();
  private readonly byIdentity = new Map<T, number>();

  numberOf(item: T): number {
    let number = this.byIdentity.get(item);
    if (number === undefined) {
      const content = JSON.stringify(Object.values(item));
      number = this.byContent.get(content) ?? this.items.push(item) - 1;
      this.byContent.set(content, number);
      this.byIdentity.set(item, number);
    }
    return number;
  }
}

function leavingHeading(line: Joint[]): number {
  const ahead =
    line.find(joint => metresBetween(line[0], joint) >= HEADING_SPAN_M) ??
    line[line.length - 1];
  return Math.round(bearingBetween(line[0], ahead)) % 360;
}

function turnsWithin(line: Joint[]): number {
  let turns = 0;
  for (let i = 2; i < line.length; i++) {
    const before = bearingBetween(line[i - 2], line[i - 1]);
    const after = bearingBetween(line[i - 1], line[i]);
    turns += Number(Math.abs(turnDeg(before, after)) > TURN_FROM_DEG);
  }
  return turns;
}

/** Contracts each run of segments with no junction and nothing to know into one edge. */
export function packGraph(draft: Draft): Graph {
  const ways = new Catalogue<Way>();
  const points = new Catalogue<Point>();
  const plain = points.numberOf(PLAIN_POINT);

  /** The segment that carries straight on through the joint, if the joint is a mere bend. */
  function onwards(joint: Joint): Segment | null {
    if (
      joint.segments.length !== 2 ||
      (joint.point !== PLAIN_POINT && points.numberOf(joint.point) !== plain)
    ) {
      return null;
    }
    const [a, b] = joint.segments;
    const isAlike =
      (a.from === joint) !== (b.from === joint) &&
      (a.way === b.way || ways.numberOf(a.way) === ways.numberOf(b.way));
    if (!isAlike) {
      return null;
    }
    return a.from === joint ? a : b;
  }

  // Vertices are numbered along a space-filling curve, so that a search reads nearby memory.
  const unsorted = draft.joints.filter(
    joint => joint.segments.length > 0 && !onwards(joint),
  );
  const vertices = indexByBox(unsorted, joint => [joint])
    .search(-Infinity, -Infinity, Infinity, Infinity)
    .flatMap(index => unsorted[index] ?? []);
  vertices.forEach((joint, vertex) => (joint.vertex = vertex));

  const shape: Joint[] = [];
  const shapeEdge: number[] = [];
  const firstShape = [0];
  const edgeWay: number[] = [];
  const edgeLengthM: number[] = [];
  const edgeTurns: number[] = [];
  const edgeIsPrivate: number[] = [];
  const edgeIsObstructed: number[] = [];
  const recordEdges: number[] = [];
  const arcTail: number[] = [];
  const arcHeading: number[] = [];
  vertices.forEach((start, vertex) => {
    for (const first of start.segments.filter(({from}) => from === start)) {
      const line = [start];
      let lengthM = 0;
      for (let next: Segment | null = first; next; next = onwards(next.to)) {
        line.push(next.to);
        lengthM += metresBetween(next.from, next.to);
      }
      for (const joint of line) {
        shape.push(joint);
        shapeEdge.push(edgeWay.length);
      }
      firstShape.push(shape.length);
      const ends = [start.point, line[line.length - 1].point];
      const parts = [first.way, ...ends];
      if (parts.some(({record}) => record !== null)) {
        recordEdges.push(edgeWay.length);
      }
      edgeIsPrivate.push(
        Number(parts.some(({permission}) => permission === 'private')),
      );
      edgeIsObstructed.push(
        Number(
          isFlight(first.way) ||
            ends.some(({barrier}) => barrier !== null && barrier !== 'door'),
        ),
      );
      edgeWay.push(ways.numberOf(first.way));
      edgeLengthM.push(lengthM);
      edgeTurns.push(turnsWithin(line));
      arcTail.push(vertex, line[line.length - 1].vertex);
      arcHeading.push(leavingHeading(line), leavingHeading(line.reverse()));
    }
  });

  const firstArc = new Uint32Array(vertices.length + 1);
  vertices.forEach((joint, vertex) => {
    firstArc[vertex + 1] = firstArc[vertex] + joint.segments.length;
  });
  const arcs = new Uint32Array(arcTail.length);
  const nextSlot = firstArc.slice();
  arcTail.forEach((tail, arc) => (arcs[nextSlot[tail]++] = arc));

  return {
    vertexPoint: new Uint32Array(
      vertices.map(({point}) => points.numberOf(point)),
    ),
    ways: ways.items,
    points: points.items,
    vertexX: new Float32Array(vertices.map(({x}) => x)),
    vertexY: new Float32Array(vertices.map(({y}) => y)),
    firstArc,
    arcs,
    arcTail: new Uint32Array(arcTail),
    arcHeading: new Uint16Array(arcHeading),
    edgeWay: new Uint32Array(edgeWay),
    edgeLengthM: new Float32Array(edgeLengthM),
    edgeTurns: new Uint16Array(edgeTurns),
    edgeIsPrivate: new Uint8Array(edgeIsPrivate),
    edgeIsObstructed: new Uint8Array(edgeIsObstructed),
    recordEdges: new Uint32Array(recordEdges),
    firstShape: new Uint32Array(firstShape),
    shapeX: new Float64Array(shape.map(({x}) => x)),
    shapeY: new Float64Array(shape.map(({y}) => y)),
    shapeEdge: new Uint32Array(shapeEdge),
    shapeBoxes: indexByBox(shape, (joint, i) =>
      shapeEdge[i + 1] === shapeEdge[i] ? [joint, shape[i + 1]] : [joint],
    ).data as ArrayBuffer,
  };
}
