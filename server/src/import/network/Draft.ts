import type {LocalPlane} from '@navmap/core';
import {
  bearingBetween,
  metresBetween,
  PLAIN_NODE,
  type NodeFacts,
  type Way,
  type XY,
} from '@navmap/engine';

import {MISSING_NODE, type OsmNodes, type Tags} from '../osm/extract';
import {readNode} from './readPassage';
import type {Street} from './readStreet';
import {remembered} from './remembered';

const NO_TAGS: Tags = {};

/** The element that a segment was drawn as. */
export interface Source {
  /** Negative for a relation. */
  osmId: number;
  tags: Tags;
  /** The segment is part of an area's outline, which has the area on its left, or a line across it. */
  isSurface: boolean;
}
const NO_SOURCE: Source = {osmId: 0, tags: NO_TAGS, isSurface: false};

export interface Joint extends XY {
  /** Its place in the draft's `joints`. */
  index: number;
  osmId: number;
  tags: Tags;
  node: NodeFacts;
  segments: Segment[];
  floor: number;
  floorIsTagged: boolean;
}

export interface Segment {
  from: Joint;
  to: Joint;
  way: Way;
  street: Street | null;
  source: Source;
  /** It has no length: it joins two joints of one node. */
  isJump: boolean;
}

export const otherEnd = ({from, to}: Segment, joint: Joint) =>
  from === joint ? to : from;

export const headingFrom = (joint: Joint, segment: Segment) =>
  bearingBetween(joint, otherEnd(segment, joint));

export function amend(joint: Joint, facts: Partial<NodeFacts>) {
  joint.node = {...joint.node, ...facts};
}

/** `push` would leave room for 16 more at every joint, which is a fifth of the draft's memory. */
function attach(segment: Segment, joint: Joint) {
  joint.segments = joint.segments.toSpliced(joint.segments.length, 0, segment);
}

/** The network while it is being built: a joint for every node, easy to change. Streets are still one line. */
export class Draft {
  readonly segments: Segment[] = [];
  readonly joints: Joint[] = [];
  /** The joints that are lifts, whether or not a way meets them. */
  readonly lifts: Joint[] = [];
  readonly factsOf = remembered(readNode);
  private readonly jointOfNode: Int32Array;
  private readonly copies = new Map<Joint, Joint[]>();

  constructor(
    readonly nodes: OsmNodes,
    private readonly plane: LocalPlane,
  ) {
    this.jointOfNode = new Int32Array(nodes.id.length).fill(-1);
  }

  positionOf(node: number): XY {
    return {
      x: this.plane.x(this.nodes.lng[node]),
      y: this.plane.y(this.nodes.lat[node]),
    };
  }

  /** The node's joint, if a way runs through it. */
  find(node: number): Joint | undefined {
    const index = node === MISSING_NODE ? -1 : this.jointOfNode[node];
    return index < 0 ? undefined : this.joints[index];
  }

  /** The joint, and all that have been split off it. */
  family(joint: Joint): Joint[] {
    const copies = this.copies.get(joint) ?? [];
    return [joint, ...copies.flatMap(copy => this.family(copy))];
  }

  jointAt(node: number): Joint {
    const known = this.find(node);
    if (known) {
      return known;
    }
    const joint = this.addJoint(this.positionOf(node));
    const tags = this.nodes.tags.get(node);
    this.jointOfNode[node] = joint.index;
    joint.osmId = this.nodes.id[node];
    if (tags) {
      joint.tags = tags;
      joint.node = this.factsOf(tags);
    }
    return joint;
  }

  addJoint({x, y}: XY): Joint {
    const joint = {
      x,
      y,
      index: this.joints.length,
      osmId: 0,
      tags: NO_TAGS,
      node: PLAIN_NODE,
      segments: [],
      floor: NaN,
      floorIsTagged: false,
    };
    this.joints.push(joint);
    return joint;
  }

  /** Moves the segments to a new joint of the same node. */
  splitOff(joint: Joint, segments: Segment[]): Joint {
    // A spread would give the copy a hidden class of its own, and slow all code that reads joints.
    const own = {index: this.joints.length, segments: []};
    const copy: Joint = Object.assign(this.addJoint(joint), joint, own);
    this.copies.set(joint, [...(this.copies.get(joint) ?? []), copy]);
    [...segments].forEach(segment => this.reattach(segment, joint, copy));
    return copy;
  }

  connect(
    from: Joint,
    to: Joint,
    way: Way,
    source = NO_SOURCE,
    street: Street | null = null,
  ): Segment {
    const isJump = from.x === to.x && from.y === to.y;
    const segment = {from, to, way, street, source, isJump};
    this.segments.push(segment);
    attach(segment, from);
    attach(segment, to);
    return segment;
  }

  /** Never joins across a node that was clipped out of the file. */
  addLine(nodes: number[], way: Way, source: Source, street: Street | null) {
    for (let i = 1; i < nodes.length; i++) {
      const from = nodes[i - 1];
      const to = nodes[i];
      if (from !== MISSING_NODE && to !== MISSING_NODE && from !== to) {
        this.connect(this.jointAt(from), this.jointAt(to), way, source, street);
      }
    }
  }

  private reattach(segment: Segment, old: Joint, joint: Joint) {
    old.segments.splice(old.segments.indexOf(segment), 1);
    segment[segment.to === old ? 'to' : 'from'] = joint;
    attach(segment, joint);
  }

  /** Ends the segment at a new joint, and returns the rest of it. */
  cut(segment: Segment, at: XY): Segment {
    const {to, way, source, street} = segment;
    const joint = this.addJoint(at);
    this.reattach(segment, to, joint);
    return this.connect(joint, to, way, source, street);
  }
}

/** The joints met within some metres along a segment, for as long as `goesOn` gives the next one. */
export function* jointsAlong(
  joint: Joint,
  first: Segment,
  withinM: number,
  goesOn: (joint: Joint, came: Segment) => Segment | undefined,
): Generator<Joint> {
  let leftM = withinM;
  let at = joint;
  for (let next: Segment | undefined = first; next; next = goesOn(at, next)) {
    const far = otherEnd(next, at);
    leftM -= metresBetween(at, far);
    if (leftM < 0 || far === joint) {
      return;
    }
    yield (at = far);
  }
}
