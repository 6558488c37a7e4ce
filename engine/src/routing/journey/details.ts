import type {Openness} from '@navmap/core';

import {TOUCH_M} from '../../geometry/ObstacleMap';
import {metresBetween, type XY} from '../../geometry/plane';
import {meetingFraction, towards} from '../../geometry/sightlines';
import {nodeLike, wayLike} from '../../pack/alike';
import {
  isStreet,
  PLAIN_NODE,
  PLAIN_WAY,
  type Passage,
  type Period,
} from '../../pack/facts';
import {isOnFloor, nearestFloor} from '../../pack/floors';
import {
  CARRIAGEWAY_HALF_M,
  JUNCTION_M,
  NO_LINE,
  nodeOf,
  wayOf,
  type Graph,
} from '../../pack/network';
import {linesNear, type NearbyLine} from '../ends/lines';
import {SAME_NODE_M, type Anchor} from '../search/anchors';
import {type IndexedNetwork} from '../search/IndexedNetwork';
import type {Arm, Journey, LinkCrossings, Waypoint} from './types';

/** The arcs that leave a vertex's spot along drawn lines: one for each, and for a street its left side's. */
function drawnArcs(network: IndexedNetwork, vertex: number): number[] {
  const {graph} = network;
  const {vertexJoint, edgeLine, lineEdge, arcHeading} = graph;
  const arcs: number[] = [];
  const joint = vertexJoint[vertex];
  for (
    let corner = joint;
    corner < vertexJoint.length && vertexJoint[corner] === joint;
    corner++
  ) {
    for (
      let slot = network.firstArc[corner];
      slot < network.firstArc[corner + 1];
      slot++
    ) {
      const arc = network.arcs[slot];
      const line = edgeLine[arc >> 1];
      if (
        line !== NO_LINE &&
        lineEdge[line] === arc >> 1 &&
        arcHeading[arc] >= 0
      ) {
        arcs.push(arc);
      }
    }
  }
  return arcs;
}

const armOf = (graph: Graph, arc: number): Arm => ({
  way: wayOf(graph, arc >> 1),
  line: graph.edgeLine[arc >> 1],
  osmId: graph.edgeOsmId[arc >> 1],
  heading: graph.arcHeading[arc],
});

export function armsAt(network: IndexedNetwork, vertex: number): Arm[] {
  const arms: Arm[] = [];
  for (const arc of drawnArcs(network, vertex)) {
    arms.push(armOf(network.graph, arc));
  }
  return arms;
}

export function junctionNear(
  network: IndexedNetwork,
  vertex: number,
): ReturnType<Journey['junctionNear']> {
  const {graph} = network;
  const ahead = [{vertex, came: -1, metres: 0}];
  for (const {vertex: at, came, metres} of ahead) {
    const streets = drawnArcs(network, at).filter(arc =>
      isStreet(wayOf(graph, arc >> 1)),
    );
    if (streets.length > 2) {
      return {
        arms: streets.map(arc => armOf(graph, arc)),
        signals: nodeOf(graph, at).signals,
      };
    }
    for (const arc of streets) {
      const furtherM = metres + graph.edgeLengthM[arc >> 1];
      if (arc >> 1 !== came && furtherM <= JUNCTION_M) {
        ahead.push({
          vertex: graph.arcTail[arc ^ 1],
          came: arc >> 1,
          metres: furtherM,
        });
      }
    }
  }
  return null;
}

/** What lies between an anchor and a position off the network. */
export function crossedByLink(
  network: IndexedNetwork,
  anchor: Anchor,
  at: XY,
): LinkCrossings {
  const way = wayOf(network.graph, anchor.edge);
  const floor = nearestFloor(way, 0);
  const metres = metresBetween(anchor, at);
  if (metres <= SAME_NODE_M) {
    return {streets: [], tramTracks: false};
  }
  function liesBetween({a, b}: NearbyLine) {
    const meetsAtM = meetingFraction(at, anchor, a, b) * metres;
    return meetsAtM > TOUCH_M && meetsAtM < metres - SAME_NODE_M;
  }
  // Tracks in the street that the link joins are crossed only with that street.
  const kerbM = isStreet(way) ? CARRIAGEWAY_HALF_M : 0;
  return {
    streets: linesNear(network, at, Math.max(0, metres - TOUCH_M))
      .filter(
        line =>
          isStreet(line.way) && isOnFloor(line.way, floor) && liesBetween(line),
      )
      .map(line => line.way),
    tramTracks:
      metres > kerbM &&
      network.tramTracks.blocker(towards(anchor, at, kerbM), at, floor) !==
        null,
  };
}

/** Marks what may be shut when she gets there, so that she is told. */
export function markUncertainHours(
  waypoints: Waypoint[],
  opennessAfter: (periods: Period[], metres: number) => Openness,
) {
  const marked = new Map<Passage, Passage>();
  function checked<Facts extends Passage>(
    facts: Facts,
    atM: number,
    like: (facts: Facts) => Facts,
  ): Facts {
    if (facts.conditions.includes('hours')) {
      return facts;
    }
    if (!marked.has(facts)) {
      const isOpen = opennessAfter(facts.periods, atM) === 'open';
      marked.set(
        facts,
        isOpen
          ? facts
          : like({...facts, conditions: [...facts.conditions, 'hours']}),
      );
    }
    return marked.get(facts) as Facts;
  }
  for (const waypoint of waypoints) {
    if (waypoint.way.periods.length > 0) {
      waypoint.way = checked(waypoint.way, waypoint.atM, wayLike);
    }
    if (waypoint.node.periods.length > 0) {
      waypoint.node = checked(waypoint.node, waypoint.atM, nodeLike);
    }
  }
}

/** Someone who names a floor on which no path is mapped has to get to the route's by herself, and is told so. */
export function beginOnFloor(
  waypoints: Waypoint[],
  floor: number | null | undefined,
) {
  const [first] = waypoints;
  if (floor && first.floor !== null && Math.abs(first.floor - floor) >= 1) {
    waypoints.unshift({
      ...first,
      floor,
      floorIsTagged: true,
      node: PLAIN_NODE,
      vertex: -1,
      way: {...PLAIN_WAY, indoor: true, hidesFloorChange: true},
      acrossHeading: -1,
    });
  }
}

/** The door's own facts are its record's to tell. */
export function endAtDoor(waypoints: Waypoint[], door: XY) {
  const last = waypoints[waypoints.length - 1];
  if (metresBetween(last, door) <= SAME_NODE_M) {
    last.node = PLAIN_NODE;
  }
}
