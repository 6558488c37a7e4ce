import {turnDeg} from '@navmap/core';
import {
  bearingBetween,
  BoxIndex,
  metresBetween,
  NO_LINE,
  PLAIN_NODE,
  TURN_FROM_DEG,
  type Graph,
  type NodeFacts,
  type Way,
} from '@navmap/engine';

import {Catalogue} from './Catalogue';
import type {CrossingPlaces} from './crossings';
import type {Draft, Joint, Segment} from './Draft';
import type {Ray} from './linesMet';
import type {Street} from './readStreet';
import {cornersAt} from './sides';

/** An arc's heading is taken over this much of it, as its first node may be a hand's width away. */
const HEADING_SPAN_M = 5;
const NO_HEADING = -1;
const ONE_SIDE = [-1];
const BOTH_SIDES = [-1, 1];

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

/** Gives each street its two sides, and contracts each run of segments with no junction and nothing to know into one line. */
export function packGraph(
  draft: Draft,
  raysAt: (joint: Joint) => Ray[],
  places: CrossingPlaces,
): Graph {
  // Two equal flights in a row must be counted as two.
  const ways = new Catalogue<Way>(({stepCount}) => stepCount !== null);
  const nodes = new Catalogue<NodeFacts>();
  const plain = nodes.numberOf(PLAIN_NODE);
  const sidesOf = new Map<Street, number[]>();

  function waysAlong({way, street, isJump}: Segment): number[] {
    if (!street || isJump) {
      return [ways.numberOf(street ? {...way, kind: 'path'} : way)];
    }
    const crossing = street.forbidsCrossing ? null : street.crossing;
    const sides =
      sidesOf.get(street) ??
      street.sides.map((side, i) => {
        const {sidewalk} = street.sides[1 - i];
        return ways.numberOfNew({
          ...side,
          crossing,
          sidewalkOpposite: sidewalk === 'yes' || sidewalk === 'separate',
        });
      });
    sidesOf.set(street, sides);
    return sides;
  }

  function isMereBend(joint: Joint): boolean {
    const [a, b] = joint.segments;
    return (
      joint.segments.length === 2 &&
      (a.from === joint) !== (b.from === joint) &&
      a.source === b.source &&
      a.way === b.way &&
      a.street === b.street &&
      !a.isJump &&
      !b.isJump &&
      (joint.node === PLAIN_NODE || nodes.numberOf(joint.node) === plain) &&
      !places.has(joint) &&
      raysAt(joint).length === 0
    );
  }

  // Vertices are numbered along a space-filling curve, so that a search reads nearby memory.
  const junctions = new BoxIndex(
    draft.joints.filter(
      joint => joint.segments.length > 0 && !isMereBend(joint),
    ),
    ({x, y}) => [x, y, x, y],
  ).touching([-Infinity, -Infinity, Infinity, Infinity]);
  const junctionOf = new Int32Array(draft.joints.length).fill(-1);
  const firstVertex: number[] = [];
  const vertices: Joint[] = [];
  // Each side of each segment has a slot at its junction, which gets its vertex when that junction's turn comes.
  let slotCount = 0;
  const firstSlot = junctions.map(({index, segments}, junction) => {
    junctionOf[index] = junction;
    slotCount += 2 * segments.length;
    return slotCount - 2 * segments.length;
  });
  const vertexInSlot = new Uint32Array(slotCount);
  const slotOf = ({index, segments}: Joint, segment: Segment, side: number) =>
    firstSlot[junctionOf[index]] +
    2 * segments.indexOf(segment) +
    Number(side > 0);

  const shape: Joint[] = [];
  const firstShape = [0];
  const lineEdge: number[] = [];
  const edgeWay: number[] = [];
  const edgeOsmId: number[] = [];
  const edgeLine: number[] = [];
  const edgeLengthM: number[] = [];
  const edgeTurns: number[] = [];
  /** A vertex, or the complement of a slot. */
  const arcTail: number[] = [];
  const arcHeading: number[] = [];

  function addEdge(
    way: number,
    osmId: number,
    line = NO_LINE,
    lengthM = 0,
    turns = 0,
  ) {
    edgeWay.push(way);
    edgeOsmId.push(osmId);
    edgeLine.push(line);
    edgeLengthM.push(lengthM);
    edgeTurns.push(turns);
  }

  function addRun(first: Segment) {
    const line = [first.from, first.to];
    let last = first;
    let lengthM = metresBetween(first.from, first.to);
    while (junctionOf[last.to.index] < 0) {
      const bend = last.to;
      last = bend.segments.find(({from}) => from === bend)!;
      line.push(last.to);
      lengthM += metresBetween(bend, last.to);
    }
    const number = first.isJump ? NO_LINE : lineEdge.push(edgeWay.length) - 1;
    const hasHeading = !first.isJump && first.way.kind !== 'lift';
    const turns = turnsWithin(line);
    const there = hasHeading ? leavingHeading(line) : NO_HEADING;
    const back = hasHeading ? leavingHeading(line.toReversed()) : NO_HEADING;
    waysAlong(first).forEach((way, i) => {
      const side = i * 2 - 1;
      addEdge(way, first.source.osmId, number, lengthM, turns);
      arcTail.push(
        ~slotOf(first.from, first, side),
        ~slotOf(last.to, last, side),
      );
      arcHeading.push(there, back);
    });
    if (!first.isJump) {
      line.forEach(joint => shape.push(joint));
      firstShape.push(shape.length);
    }
  }

  junctions.forEach(joint => {
    const corners = cornersAt(joint, raysAt(joint), places);
    const first = vertices.length;
    firstVertex.push(first);
    for (let corner = 0; corner < corners.count; corner++) {
      vertices.push(joint);
    }
    for (const segment of joint.segments) {
      for (const side of segment.street ? BOTH_SIDES : ONE_SIDE) {
        vertexInSlot[slotOf(joint, segment, side)] =
          first + corners.of(segment, side);
      }
    }
    joint.segments.filter(({from}) => from === joint).forEach(addRun);
    for (const {from, to, way, heading} of corners.crossings) {
      addEdge(ways.numberOfNew(way), 0);
      arcTail.push(first + from, first + to);
      arcHeading.push(
        Math.round(heading) % 360,
        Math.round(heading + 180) % 360,
      );
    }
  });

  return {
    vertexNode: new Uint32Array(vertices.map(({node}) => nodes.numberOf(node))),
    ways: ways.items,
    nodes: nodes.items,
    vertexOsmId: new Float64Array(vertices.map(({osmId}) => osmId)),
    vertexX: new Float64Array(vertices.map(({x}) => x)),
    vertexY: new Float64Array(vertices.map(({y}) => y)),
    vertexFloor: new Float32Array(vertices.map(({floor}) => floor)),
    vertexFloorIsTagged: new Uint8Array(
      vertices.map(joint => Number(joint.floorIsTagged)),
    ),
    vertexJoint: new Uint32Array(
      vertices.map(({index}) => firstVertex[junctionOf[index]]),
    ),
    arcTail: new Uint32Array(
      arcTail.map(tail => (tail < 0 ? vertexInSlot[~tail] : tail)),
    ),
    arcHeading: new Int16Array(arcHeading),
    edgeWay: new Uint32Array(edgeWay),
    edgeOsmId: new Float64Array(edgeOsmId),
    edgeLengthM: new Float32Array(edgeLengthM),
    edgeTurns: new Uint16Array(edgeTurns),
    edgeLine: new Int32Array(edgeLine),
    lineEdge: new Uint32Array(lineEdge),
    firstShape: new Uint32Array(firstShape),
    shapeX: new Float64Array(shape.map(({x}) => x)),
    shapeY: new Float64Array(shape.map(({y}) => y)),
  };
}
