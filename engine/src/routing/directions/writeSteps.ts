import {
  actionWording,
  arriveWording,
  departWording,
  type Action,
  type Climb,
  type Ending,
  type LngLat,
  type RouteStart,
  type RouteStep,
  type StepKind,
  type WayAhead,
} from '@navmap/core';

import {isStreet, type Way} from '../../pack/facts';
import type {Journey} from '../journey/types';
import {endFloor} from './destination';
import type {PathEvent} from './events';
import {junctionAt} from './junctions';
import {firstSpotHeaded, mainSpot} from './legs';
import type {Move} from './Move';
import {sideAt, signOf, toDecimetre, type Spot, type Trace} from './Trace';

const SETTING_OFF_SPAN_M = 10;
/** A crossing that another step follows this soon leads onto no way of its own. */
const CORNER_M = 7;
const NOTABLE_LEG_M = 15;
const LEAVING_LIFT_M = 5;

const CLIMB_KINDS: Record<Climb['by'], StepKind> = {
  stairs: 'stairs',
  step: 'stairs',
  escalator: 'escalator',
  'moving walkway': 'escalator',
  lift: 'lift',
  ramp: 'caution',
  unknown: 'caution',
};
const EVENT_KINDS = {
  crossing: 'crossing',
  climb: 'caution',
  caution: 'caution',
  startCaution: 'start_caution',
  sideStreet: 'caution',
  unmapped: 'unmapped',
} as const;

function kindOf(event: PathEvent | null): StepKind {
  if (!event) {
    return 'turn';
  }
  return event.climb ? CLIMB_KINDS[event.climb.by] : EVENT_KINDS[event.type];
}

export const wholeFloor = (floor: number | null) =>
  Number.isInteger(floor) ? floor : null;

export const startsFrom = ({start}: Journey): RouteStart['from'] =>
  start.isDoor ? 'door' : start.isInBuilding ? 'building' : 'path';

const taggedFloor = ({floor, floorIsTagged}: Spot) =>
  floorIsTagged ? wholeFloor(floor) : null;

function nounOf({kind, indoor, tier}: Way): WayAhead['noun'] {
  if (kind === 'road' || kind === 'sidewalk' || kind === 'platform') {
    return kind;
  }
  if (indoor) {
    return 'corridor';
  }
  if (kind === 'square') {
    return kind;
  }
  return tier === 'ground' ? 'path' : tier;
}

const nameOf = ({kind, name}: Way) =>
  (kind !== 'platform' && kind !== 'lift' && name) || undefined;

/** The next name that the route comes to after a spot. */
function nextName({spots, lastMapped}: Trace, index: number) {
  for (let i = index + 1; i < lastMapped; i++) {
    const name = spots[i].across[0]?.way.crossing?.name || nameOf(spots[i].way);
    if (name) {
      return name;
    }
  }
  return undefined;
}

/** The junction of streets at which a plain turn is made. */
function junctionOfTurn(trace: Trace, {from}: Move) {
  const isAtOne =
    from > 0 &&
    isStreet(trace.spots[from - 1].way) &&
    trace.otherArms(from).some(({way}) => isStreet(way));
  return isAtOne
    ? junctionAt(trace, from, trace.headingInto(from, SETTING_OFF_SPAN_M))
    : undefined;
}

function worded(
  step: RouteStep,
  {instruction, brief}: Pick<RouteStep, 'instruction' | 'brief'>,
) {
  step.instruction = instruction;
  step.brief = brief;
  return step;
}

export function writeSteps(
  trace: Trace,
  moves: Move[],
  path: LngLat[],
  ending: Ending,
): RouteStep[] {
  const {spots, lastMapped, journey} = trace;
  const {profile} = journey;
  const last = spots.length - 1;
  const legEnd = (m: number) => moves.at(m)?.from ?? lastMapped;
  const toNextM = (index: number, m: number) =>
    toDecimetre(trace.metres(index, moves.at(m)?.from ?? last));

  /** The way that the traveller was last told that she is on. */
  let told: WayAhead | undefined;
  function wayAhead(index: number, isNamed = true): WayAhead {
    const {way} = spots[index];
    const noun = nounOf(way);
    const name = isNamed ? nameOf(way) : undefined;
    const isSame = told?.name === name && (!!name || told?.noun === noun);
    return {
      noun,
      name,
      alongside:
        (!!name && way.borrowedName && noun !== 'sidewalk') || undefined,
      staying: (isNamed && isSame) || undefined,
      towards: name ? undefined : (nextName(trace, index) ?? ending.placeName),
      tactile: (isNamed && way.tactile && way.kind !== 'crossing') || undefined,
    };
  }
  const blankStep = (kind: StepKind, pathIndex: number): RouteStep => ({
    kind,
    instruction: '',
    brief: '',
    lat: path[pathIndex][1],
    lng: path[pathIndex][0],
    distanceM: 0,
    turnAngleDeg: 0,
    floor: null,
    pathIndex,
    onward: undefined,
    side: undefined,
    shiftM: undefined,
    crossing: undefined,
    junction: undefined,
    climb: undefined,
    cautions: undefined,
  });

  const depart = blankStep('depart', 0);
  const firstMove = moves.find(({from}) => spots[from].atM > 0);
  // Nothing beyond a lift says which way it is entered.
  const firstLegM =
    spots[spots[0].way.kind === 'lift' ? 1 : (firstMove?.from ?? last)].atM;
  const bearing = trace.headingFrom(
    0,
    Math.min(SETTING_OFF_SPAN_M, firstLegM || Infinity),
  );
  // A caution at the start ends no leg.
  const firstEnd = legEnd(
    moves.findLastIndex(({event}) => event?.type === 'startCaution') + 1,
  );
  const first = mainSpot(
    trace,
    firstSpotHeaded(trace, bearing, firstEnd),
    firstEnd,
  );
  const crossed = moves.find(({from, event}) => from === 0 && event?.crossing)
    ?.event?.crossing;
  depart.distanceM = toNextM(0, 0);
  depart.floor = taggedFloor(spots[0]);
  depart.onward = told = wayAhead(first);
  // Before a change of side, she is still on the other one.
  depart.side = crossed
    ? signOf(-(crossed.told.toSide ?? 0))
    : sideAt(spots[first]);
  const steps = [
    worded(
      depart,
      departWording(bearing, told, depart.side, startsFrom(journey)),
    ),
  ];

  let toldSide = depart.side;
  moves.forEach((move, m) => {
    const {event, from} = move;
    const before = steps[steps.length - 1];
    const done = Math.max(move.turned, event?.to ?? 0);
    const isAtCorner =
      event?.crossing !== undefined &&
      m + 1 < moves.length &&
      event.crossing.told.turnAfterDeg === undefined &&
      trace.metres(done, legEnd(m + 1)) <= CORNER_M;
    const ahead = mainSpot(trace, done, legEnd(m + 1));
    const step = blankStep(kindOf(event), from) as RouteStep & Action;
    step.distanceM = toNextM(from, m + 1);
    step.turnAngleDeg = move.angleDeg;
    step.shiftM = toDecimetre(move.shiftM) || undefined;
    step.floor = taggedFloor(spots[done]);
    step.onward = wayAhead(ahead, !isAtCorner);
    if (event?.type === 'startCaution') {
      step.side = before.side;
    } else if (!isAtCorner && event?.type !== 'unmapped') {
      step.side = sideAt(spots[ahead]);
    }
    if (event) {
      step.crossing = event.crossing?.told;
      step.junction = event.junction;
      step.climb = event.climb;
      step.cautions = event.cautions;
    } else if (profile === 'walk_blind') {
      step.junction = junctionOfTurn(trace, move);
    }
    // A side is worth telling where it is new, and lasts. After a crossing it is confirmed anyway.
    const lasts = step.distanceM >= NOTABLE_LEG_M;
    const tellsSide =
      profile === 'walk_blind' &&
      step.side !== undefined &&
      (step.crossing
        ? step.crossing.toSide !== undefined
        : lasts && step.side !== toldSide);
    if (lasts || step.crossing) {
      toldSide = step.side;
    }
    steps.push(
      worded(
        step,
        actionWording(step, {
          profile,
          ending,
          before,
          tellsSide,
          bearing:
            step.kind === 'lift'
              ? trace.headingFrom(
                  done,
                  Math.min(
                    LEAVING_LIFT_M,
                    Math.max(0, trace.metres(done, legEnd(m + 1))) || Infinity,
                  ),
                )
              : 0,
        }),
      ),
    );
    // A climb does not name the way ahead, so the next turn must.
    told =
      isAtCorner || (step.climb && !step.onward.staying)
        ? undefined
        : step.onward;
  });

  const arrive = blankStep('arrive', last);
  arrive.floor =
    taggedFloor(spots[lastMapped]) ??
    (endFloor(trace) === ending.entrance.floor ? ending.entrance.floor : null);
  steps.push(worded(arrive, arriveWording(ending)));
  return steps;
}
