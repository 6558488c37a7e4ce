// A refusal says what is in the way. That is learnt by asking again with less demanded, and walking the answer.
import type {Needs, RefusalCause} from '@navmap/core';

import {metresBetween, type XY} from '../geometry/plane';
import {isFlight} from '../pack/facts';
import {isOnFloor} from '../pack/floors';
import {nodeOf, wayOf} from '../pack/network';
import type {Target} from './Destinations';
import {Footing} from './ends/Footing';
import {linesNear} from './ends/lines';
import {LOOSEST_NEEDS} from './rules/limits';
import type {Walk} from './search/anchors';
import type {PricedNetwork} from './search/PricedNetwork';
import type {Trip} from './Trip';

const NEAREST_PATH_RADII_M = [40, 400];

/** What first stops the trip on a walk that others could take, beyond the last point that she can get to. */
function objectionOn(trip: Trip, {arcs}: Walk): RefusalCause | null {
  const {
    tariff,
    network: {graph},
  } = trip.footing;
  const tailOf = (arc: number) => graph.arcTail[arc];
  const furthest = arcs.findLastIndex(
    (arc, i) => i > 0 && trip.reached.vertex(tailOf(arc)),
  );
  for (const arc of arcs.slice(Math.max(0, furthest))) {
    const head = tailOf(arc ^ 1);
    const objection =
      tariff.objectionTo(wayOf(graph, arc >> 1), head) ??
      tariff.objectionTo(nodeOf(graph, head), head);
    if (objection) {
      return objection;
    }
  }
  return null;
}

interface Diagnosis {
  cause: RefusalCause | null;
  /** Someone on foot, with no limits, could get there. */
  isWalkable: boolean;
}

/** `onFoot` is the network as someone meets it who can take stairs. */
export function diagnose(
  trip: Trip,
  target: Target,
  onFoot: PricedNetwork,
): Diagnosis {
  const {network, priced, tariff} = trip.footing;
  const {demands} = tariff;
  const isOpen = () => 'open' as const;
  /** With no blocks, and at any hour. */
  function walkOn(on: PricedNetwork, needs: Needs) {
    const footing = new Footing(network, on, {
      needs,
      dislikes: [],
      blocks: new Map(),
      opennessAt: isOpen,
    });
    return trip
      .on(footing, {spots: [], opennessAfter: isOpen})
      .find(target, true)?.walk;
  }

  const unhindered = walkOn(priced, demands.needs);
  if (unhindered) {
    const block = unhindered.arcs
      .flatMap(arc => demands.blocks.get(arc >> 1) ?? [])
      .at(-1);
    const blocked = {
      kind: block?.cause ?? trip.terms.spots.at(-1)?.cause ?? 'shut',
    };
    return {cause: objectionOn(trip, unhindered) ?? blocked, isWalkable: true};
  }
  const walk =
    walkOn(priced, LOOSEST_NEEDS) ??
    (priced === onFoot ? undefined : walkOn(onFoot, LOOSEST_NEEDS));
  return {
    cause: walk ? objectionOn(trip, walk) : null,
    isWalkable: walk !== undefined,
  };
}

/** The closest point of the city's network, for someone who is cut off from it. */
export function nearestUsablePath(
  footing: Footing,
  from: XY,
  floor: number | null,
) {
  const {network} = footing;
  for (const radiusM of NEAREST_PATH_RADII_M) {
    const line = linesNear(network, from, radiusM).find(
      near =>
        (isOnFloor(near.way, floor) || isOnFloor(near.way, null)) &&
        near.way.permission === 'public' &&
        near.way.kind !== 'lift' &&
        !isFlight(near.way) &&
        !footing.isStranded(near),
    );
    if (line) {
      const {closest, way} = line;
      return {
        lat: network.plane.lat(closest.y),
        lng: network.plane.lng(closest.x),
        name: way.name,
        distanceM: Math.round(metresBetween(from, closest)),
        floor:
          way.floors.length === 1 && Number.isInteger(way.floors[0])
            ? way.floors[0]
            : null,
      };
    }
  }
  return null;
}
