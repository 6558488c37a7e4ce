import type {LocalPlane} from '@navmap/core';
import {PLAIN_POINT, type Point, type Way, type XY} from '@navmap/engine';

import {MISSING_NODE, type OsmExtract, type OsmNodes} from '../osm/extract';
import {readPoint} from './readPoint';
import type {RecordFinder} from './recordFinder';

export interface Joint extends XY {
  point: Point;
  segments: Segment[];
  /** Its number in the packed graph, once it has one. */
  vertex: number;
}

export interface Segment {
  from: Joint;
  to: Joint;
  way: Way;
}

export const otherEnd = ({from, to}: Segment, joint: Joint) =>
  from === joint ? to : from;

export function amend(joint: Joint, facts: Partial<Point>) {
  joint.point = {...joint.point, ...facts};
}

/** The network while it is being built: a joint for every node, easy to change. */
export class Draft {
  readonly segments: Segment[] = [];
  readonly joints: Joint[] = [];
  private readonly nodes: OsmNodes;
  private readonly jointOfNode: Int32Array;

  constructor(
    extract: OsmExtract,
    private readonly plane: LocalPlane,
    private readonly recordAt: RecordFinder,
  ) {
    this.nodes = extract.nodes;
    this.jointOfNode = new Int32Array(extract.nodes.id.length).fill(-1);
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

  jointAt(node: number): Joint {
    const known = this.find(node);
    if (known) {
      return known;
    }
    const tags = this.nodes.tags.get(node);
    this.jointOfNode[node] = this.joints.length;
    return this.addJoint(
      this.positionOf(node),
      tags &&
        readPoint(tags, this.recordAt(`n${this.nodes.id[node]}`, tags, [node])),
    );
  }

  addJoint({x, y}: XY, point = PLAIN_POINT): Joint {
    const joint = {x, y, point, segments: [], vertex: -1};
    this.joints.push(joint);
    return joint;
  }

  connect(from: Joint, to: Joint, way: Way): Segment {
    const segment = {from, to, way};
    this.segments.push(segment);
    from.segments.push(segment);
    to.segments.push(segment);
    return segment;
  }

  /** Never joins across a node that was clipped out of the file. */
  addLine(nodes: number[], way: Way) {
    for (let i = 1; i < nodes.length; i++) {
      const from = nodes[i - 1];
      const to = nodes[i];
      if (from !== MISSING_NODE && to !== MISSING_NODE && from !== to) {
        this.connect(this.jointAt(from), this.jointAt(to), way);
      }
    }
  }

  reattach(segment: Segment, old: Joint, joint: Joint) {
    old.segments.splice(old.segments.indexOf(segment), 1);
    segment[segment.to === old ? 'to' : 'from'] = joint;
    joint.segments.push(segment);
  }

  /** Ends the segment at the joint, and returns the rest of it. */
  split(segment: Segment, joint: Joint): Segment {
    const {to, way} = segment;
    this.reattach(segment, to, joint);
    return this.connect(joint, to, way);
  }
}
