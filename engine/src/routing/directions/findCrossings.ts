import {crossingKinds, turnDeg, type RouteCrossing} from '@navmap/core';

import {
  isFlight,
  kerbs,
  PLAIN_NODE,
  Traffic,
  type Kerb,
  type NodeFacts,
} from '../../pack/facts';
import {findCarriageways, type Carriageway} from './carriageways';
import type {PathCrossing} from './events';
import {junctionAt} from './junctions';
import {signOf, type Spot, type Trace} from './Trace';

/** From a road's middle. */
const NEAREST_KERB_M = 2.5;
const FARTHEST_KERB_M = 15;
/** Carriageways and tracks with middles this close, in one line, are one crossing. */
const WIDEST_GAP_M = 16;
const SAME_LINE_DEG = 45;

const ROAD_NOUNS: RouteCrossing['road'][] = [
  undefined,
  'cycle path',
  'driveway',
  'service road',
  'road',
  'road',
];

const isRoad = ({facts}: Carriageway) => facts.traffic > Traffic.cycles;

/** Two streets of different names are crossed, and told, one by one. */
function isWalkedAsOne(trace: Trace, parts: Carriageway[], next: Carriageway) {
  const last = parts[parts.length - 1];
  if (trace.metres(last.index, next.index) > WIDEST_GAP_M) {
    return false;
  }
  const road = parts.find(isRoad)?.facts;
  const isOtherRoad =
    road &&
    isRoad(next) &&
    (road.name !== next.facts.name ||
      ROAD_NOUNS[road.traffic] !== ROAD_NOUNS[next.facts.traffic]);
  return (
    !isOtherRoad &&
    Math.abs(turnDeg(parts[0].heading, next.heading)) <= SAME_LINE_DEG &&
    !trace.spots.slice(last.index, next.index).some(leavesTheLevel) &&
    (last.index === next.index ||
      Math.abs(turnDeg(last.heading, trace.headingInto(next.index, 3))) <=
        SAME_LINE_DEG)
  );
}

const leavesTheLevel = ({way}: Spot) => isFlight(way) || way.kind === 'lift';

/** The vertex that best stands for the kerb before (-1) or beyond (1) a road's middle. Down a street's middle there is none. */
function kerbSpot(trace: Trace, middle: number, step: 1 | -1, limit: number) {
  const {spots} = trace;
  const awayM = (index: number) => Math.abs(trace.metres(middle, index));
  let at = middle;
  while ((limit - at) * step > 0) {
    const leg = spots[Math.min(at, at + step)];
    const isDrawn = leg.way.kind === 'crossing';
    if (
      leg.way.kind === 'road' ||
      leavesTheLevel(leg) ||
      (at !== middle && spots[at].node.kerb !== null) ||
      (!isDrawn && awayM(at) >= NEAREST_KERB_M) ||
      (awayM(at + step) > FARTHEST_KERB_M && !(isDrawn && at === middle))
    ) {
      break;
    }
    at += step;
  }
  return at;
}

/** The worse kerb is told, and its height only where each of that kind has one. */
function addKerb(told: RouteCrossing, kerb: Kerb, cm: number | null) {
  if (!told.kerb || kerbs.indexOf(kerb) > kerbs.indexOf(told.kerb)) {
    told.kerb = kerb;
    told.kerbCm = cm ?? undefined;
  } else if (kerb === told.kerb && told.kerbCm !== undefined) {
    told.kerbCm = cm === null ? undefined : Math.max(cm, told.kerbCm);
  }
}

/** A kerb that is mapped where it stands says more than the crossing's own tag, unless that says it is raised. */
function addKerbs(
  told: RouteCrossing,
  main: Carriageway[],
  near: NodeFacts,
  far: NodeFacts,
) {
  if (near.kerb) {
    addKerb(told, near.kerb, near.kerbCm);
  }
  if (far.kerb) {
    addKerb(told, far.kerb, far.kerbCm);
  }
  for (const {holder, facts} of main) {
    const kerb =
      holder.kerb ?? (facts.traffic >= Traffic.street ? 'unknown' : null);
    if (kerb && !(kerb === 'unknown' && near.kerb && far.kerb)) {
      addKerb(told, kerb, holder.kerbCm);
    }
  }
}

/** The traveller is promised no more help than the worst part gives. */
function describe(
  {spots}: Trace,
  parts: Carriageway[],
  from: number,
  to: number,
): RouteCrossing {
  const roads = parts.filter(isRoad);
  const main = roads.length > 0 ? roads : parts;
  const first = main[0];
  const told: RouteCrossing = {
    names: first.facts.name ? [first.facts.name] : [],
    road: undefined,
    kind: first.facts.kind,
    button: true,
    vibration: true,
    tactile: true,
    island: undefined,
    parts: roads.length > 1 ? roads.length : undefined,
    rails: undefined,
    cycleLane: undefined,
    trafficFrom: signOf(first.trafficFrom),
    kerb: undefined,
    kerbCm: undefined,
    toSide: undefined,
    beforeTurn: undefined,
    turnAfterDeg: undefined,
    endIndex: parts[parts.length - 1].isOnLink ? spots.length - 1 : to,
  };
  let traffic = 0;
  let leastAided = 0;
  for (const {facts, holder} of main) {
    traffic = Math.max(traffic, facts.traffic);
    leastAided = Math.max(leastAided, crossingKinds.indexOf(facts.kind));
    told.button &&= facts.button || undefined;
    told.vibration &&= facts.vibration || undefined;
    told.tactile &&= holder.tactile || undefined;
  }
  told.road = ROAD_NOUNS[traffic];
  told.kind = crossingKinds[leastAided];
  told.tactile ??=
    (from < first.index && spots[from].node.tactile) || undefined;
  for (const {facts} of parts) {
    const hasCycles = facts.cycleLane || facts.traffic === Traffic.cycles;
    told.cycleLane ??= (hasCycles && traffic > Traffic.cycles) || undefined;
    told.island ??= facts.island || undefined;
    if (told.rails !== 'train') {
      told.rails = facts.rails ?? told.rails;
    }
  }
  addKerbs(
    told,
    main,
    from < parts[0].index ? spots[from].node : PLAIN_NODE,
    to > parts[parts.length - 1].index ? spots[to].node : PLAIN_NODE,
  );
  return told;
}

/** Every road and track that the route crosses, from kerb to kerb. */
export function findCrossings(trace: Trace, isBlind: boolean): PathCrossing[] {
  const groups: Carriageway[][] = [];
  for (const carriageway of findCarriageways(trace, isBlind)) {
    const parts = groups.at(-1);
    if (parts && isWalkedAsOne(trace, parts, carriageway)) {
      parts.push(carriageway);
    } else {
      groups.push([carriageway]);
    }
  }
  let earliest = 0;
  return groups.map((parts, g) => {
    const {index: middle, heading, squareHeading, isOnLink} = parts[0];
    const lastMiddle = parts[parts.length - 1].index;
    const nextMiddle = groups.at(g + 1)?.[0].index ?? trace.lastMapped + 1;
    const from = isOnLink ? middle : kerbSpot(trace, middle, -1, earliest);
    const to = kerbSpot(trace, lastMiddle, 1, nextMiddle - 1);
    earliest = Math.max(to, lastMiddle + 1);
    const road = parts.find(({facts}) => facts.traffic >= Traffic.street);
    const junction = road && junctionAt(trace, road.index, heading);
    // To call a main road a side street would make light of it.
    const isBelittled =
      junction?.shape === 'side_street' && road?.facts.traffic === Traffic.big;
    const isLast = middle === trace.spots.length - 1;
    return {
      from,
      to,
      middle,
      heading,
      squareHeading,
      isStraightOver:
        from < middle ||
        isLast ||
        Math.abs(turnDeg(heading, trace.headingFrom(middle, 3))) <
          SAME_LINE_DEG,
      told: describe(trace, parts, from, to),
      junction: isBelittled ? undefined : junction,
    };
  });
}
