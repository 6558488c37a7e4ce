import {crossingKinds, turnDeg, type RouteCrossing} from '@navmap/core';

import {isFlight, kerbs, Traffic, type Way} from '../../pack/facts';
import {findCarriageways, type Carriageway} from './carriageways';
import type {CrossingEvent} from './events';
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
  const road = parts.find(isRoad)?.facts;
  const isOtherRoad =
    road &&
    isRoad(next) &&
    (road.name !== next.facts.name ||
      ROAD_NOUNS[road.traffic] !== ROAD_NOUNS[next.facts.traffic]);
  return (
    !isOtherRoad &&
    trace.metres(last.index, next.index) <= WIDEST_GAP_M &&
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

/** The worse kerb. One that is mapped where it stands says more than the crossing's own tag, unless that says it is raised. */
function kerbOf(parts: Carriageway[], ends: Spot[]) {
  const held = parts.flatMap(
    ({holder, facts}): Pick<Way, 'kerb' | 'kerbCm'>[] =>
      holder?.kerb
        ? [holder]
        : facts.traffic >= Traffic.street
          ? [{kerb: 'unknown', kerbCm: null}]
          : [],
  );
  const drawn = ends.map(({node}) => node).filter(({kerb}) => kerb !== null);
  const all = [
    ...drawn,
    ...held.filter(({kerb}) => drawn.length < 2 || kerb !== 'unknown'),
  ];
  const kerb = kerbs.findLast(kind => all.some(each => each.kerb === kind));
  const heights = all.filter(each => each.kerb === kerb);
  return {
    kerb,
    kerbCm:
      kerb && heights.every(({kerbCm}) => kerbCm !== null)
        ? Math.max(...heights.map(({kerbCm}) => kerbCm!))
        : undefined,
  };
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
  const [first] = main;
  const traffic = Math.max(...main.map(({facts}) => facts.traffic));
  const all = (test: (part: Carriageway) => boolean | undefined) =>
    main.every(test) || undefined;
  const any = (test: (part: Carriageway) => boolean) =>
    parts.some(test) || undefined;
  const rails = parts.map(({facts}) => facts.rails);
  const ends = [from, to]
    .filter(end => parts.every(({index}) => index !== end))
    .map(end => spots[end]);
  const {kerb, kerbCm} = kerbOf(main, ends);
  return {
    names: first.facts.name ? [first.facts.name] : [],
    road: ROAD_NOUNS[traffic],
    kind: crossingKinds.findLast(kind =>
      main.some(({facts}) => facts.kind === kind),
    )!,
    button: all(({facts}) => facts.button),
    vibration: all(({facts}) => facts.vibration),
    tactile:
      all(({holder}) => holder?.tactile) ??
      ((from < first.index && spots[from].node.tactile) || undefined),
    island: any(({facts}) => facts.island),
    parts: roads.length > 1 ? roads.length : undefined,
    rails: rails.includes('train')
      ? 'train'
      : (rails.find(Boolean) ?? undefined),
    cycleLane:
      traffic > Traffic.cycles
        ? any(({facts}) => facts.cycleLane || facts.traffic === Traffic.cycles)
        : undefined,
    trafficFrom: signOf(first.trafficFrom),
    kerb,
    kerbCm,
    toSide: undefined,
    beforeTurn: undefined,
    turnAfterDeg: undefined,
    endIndex: to,
  };
}

/** Every road and track that the route crosses, from kerb to kerb. */
export function findCrossings(trace: Trace, isBlind: boolean): CrossingEvent[] {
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
    const {index: middle, heading} = parts[0];
    const lastMiddle = parts[parts.length - 1].index;
    const nextMiddle = groups[g + 1]?.[0].index ?? trace.lastMapped + 1;
    const from = kerbSpot(trace, middle, -1, earliest);
    const to = kerbSpot(trace, lastMiddle, 1, nextMiddle - 1);
    earliest = Math.max(to, lastMiddle + 1);
    const road = parts.find(({facts}) => facts.traffic >= Traffic.street);
    const isLast = middle === trace.spots.length - 1;
    return {
      type: 'crossing',
      from,
      to,
      middle,
      heading,
      isStraightOver:
        from < middle ||
        isLast ||
        Math.abs(turnDeg(heading, trace.headingFrom(middle, 3))) <
          SAME_LINE_DEG,
      crossing: describe(trace, parts, from, to),
      junction: road && junctionAt(trace, road.index, heading),
    };
  });
}
