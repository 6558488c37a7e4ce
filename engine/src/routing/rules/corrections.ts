import {localPlane, type Access, type Facility} from '@navmap/core';

import {
  countInSteps,
  forEachInSteps,
  type Steps,
} from '../../collections/steps';
import {metresBetween} from '../../geometry/plane';
import type {Passage} from '../../pack/facts';
import {wayOf, type Network} from '../../pack/network';
import type {CityRecords} from '../../pack/records';

/** One lift may be drawn as several elements, with one record between them. */
const SAME_LIFT_M = 4;

/** Most doors are guessed, and are no part of the network. */
const IS_MAPPED = /^[nw]-?\d+$/;

const isPassage = ({type}: Facility) => type === 'lift' || type === 'ramp';

/** The access of each door, lift and ramp. A shared door's is its owner's, and a place's own tag says nothing of a node. */
function* accessById({entrances, facilities}: CityRecords) {
  const access = new Map<string, Access>();
  yield* forEachInSteps(entrances, door => {
    if (IS_MAPPED.test(door.id) && !access.has(door.id)) {
      access.set(door.id, door.fromPlace ? 'unknown' : door.access);
    }
  });
  for (const passage of facilities.filter(isPassage)) {
    access.set(passage.id, passage.access);
  }
  return access;
}

/** The network as the team's `records` have it, where they differ from those that were `mapped`. */
export function* corrected(
  network: Network,
  mapped: CityRecords,
  records: CityRecords,
): Steps<Network> {
  const before = yield* accessById(mapped);
  const now = yield* accessById(records);
  const changeOf = (id: string): Partial<Passage> | null => {
    const access = now.get(id);
    return access !== undefined &&
      before.has(id) &&
      (access === 'no' || access !== before.get(id))
      ? {wheelchair: access}
      : null;
  };
  const byOsmId = (kind: string) =>
    new Map(
      [...before.keys()]
        .filter(id => id.startsWith(kind) && changeOf(id))
        .map(id => [Number(id.slice(1)), changeOf(id)]),
    );
  const [ofNodes, ofWays] = [byOsmId('n'), byOsmId('w')];
  yield;
  const plane = localPlane(network.origin);
  const lifts = mapped.facilities
    .filter(({type}) => type === 'lift')
    .map(({id, lat, lng}) => ({
      x: plane.x(lng),
      y: plane.y(lat),
      change: now.has(id) ? changeOf(id) : {permission: 'closed' as const},
    }))
    .filter(({change}) => change);

  const {vertexX, vertexY, arcTail} = network;
  function changeOfEdge(edge: number) {
    if (wayOf(network, edge).kind !== 'lift') {
      return ofWays.get(network.edgeOsmId[edge]);
    }
    const ends = [arcTail[edge * 2], arcTail[edge * 2 + 1]].map(vertex => ({
      x: vertexX[vertex],
      y: vertexY[vertex],
    }));
    return lifts.find(lift =>
      ends.some(end => metresBetween(end, lift) <= SAME_LIFT_M),
    )?.change;
  }

  const ways = [...network.ways];
  const nodes = [...network.nodes];
  const {doors} = network;
  const facts = [...doors.facts];
  const edgeWay = network.edgeWay.slice();
  yield* countInSteps(edgeWay.length, edge => {
    const way = edgeWay[edge];
    const change = changeOfEdge(edge);
    edgeWay[edge] = change ? ways.push({...ways[way], ...change}) - 1 : way;
  });
  return {
    ...network,
    ways,
    nodes,
    doors: {
      ...doors,
      facts,
      doorFacts: doors.doorFacts.map((own, door) => {
        const change = ofNodes.get(doors.osmId[door]);
        return change ? facts.push({...facts[own], ...change}) - 1 : own;
      }),
    },
    edgeWay,
    vertexNode: network.vertexNode.map((node, vertex) => {
      const change =
        nodes[node].barrier && ofNodes.get(network.vertexOsmId[vertex]);
      return change ? nodes.push({...nodes[node], ...change}) - 1 : node;
    }),
  };
}
