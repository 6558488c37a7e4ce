import {turnDeg, type Climb} from '@navmap/core';

import {isSlope, type Way} from '../../pack/facts';
import {eventOver, type PathEvent} from './events';
import {signOf, type Span, type Spot, type Trace} from './Trace';

/** Flights with a straight landing this short between them are told as one. */
const LANDING_M = 4;
const STRAIGHT_LANDING_DEG = 35;

const TIER_HEIGHT = {tunnel: -1, ground: 0, bridge: 1};

interface Stage extends Span {
  by: Climb['by'];
  /** As tagged. */
  rise: number;
}

function meansOf({kind, hidesFloorChange}: Way): Climb['by'] | null {
  if (hidesFloorChange) {
    return 'unknown';
  }
  if (kind === 'stairs' || kind === 'escalator' || kind === 'lift') {
    return kind;
  }
  return kind === 'travelator' ? 'moving walkway' : null;
}

const riseAt = ({way, direction}: Spot) => way.rise * direction || 0;

const isLanding = (trace: Trace, from: number, to: number) =>
  trace.metres(from, to) <= LANDING_M &&
  Math.abs(turnDeg(trace.headingInto(from, 1), trace.headingFrom(to, 1))) <
    STRAIGHT_LANDING_DEG;

/** Flights, lifts, single steps, and legs that hide a change of floor. */
function findStages(trace: Trace): Stage[] {
  const {spots, lastMapped} = trace;
  const stages: Stage[] = [];
  for (let i = 0; i <= lastMapped; i++) {
    const {way, node} = spots[i];
    const by = i < lastMapped && meansOf(way);
    const last = stages.at(-1);
    const rise = riseAt(spots[i]);
    if (!by) {
      if (node.barrier === 'step' && last?.to !== i) {
        stages.push({from: i, to: i, by: 'step', rise: 0});
      }
    } else if (
      last?.by === by &&
      (by === 'lift' || last.rise === rise) &&
      (last.to === i || (by === 'stairs' && isLanding(trace, last.to, i)))
    ) {
      last.to = i + 1;
    } else {
      stages.push({from: i, to: i + 1, by, rise});
    }
  }
  // A route to a lift ends in it, with no ride.
  const last = stages.at(-1);
  if (
    last?.by === 'lift' &&
    last.to === lastMapped &&
    spots[last.to].floor === null &&
    trace.journey.end.facility?.type === 'lift'
  ) {
    stages.pop();
  }
  return stages;
}

function rampWithin(
  spots: Spot[],
  stages: Stage[],
  {from: since, to}: Span,
): Stage[] {
  const from = spots.findIndex(
    ({way}, i) => i >= since && i < to && isSlope(way),
  );
  return from < 0 || stages.some(stage => stage.from < to && stage.to > since)
    ? []
    : [{from, to, by: 'ramp', rise: riseAt(spots[from])}];
}

/** Slopes that lead to another floor, where no stage lies between the two. */
function findRamps({spots, lastMapped}: Trace, stages: Stage[]): Stage[] {
  const ramps: Stage[] = [];
  let known = -1;
  for (let to = 0; to <= lastMapped; to++) {
    if (spots[to].floor === null) {
      continue;
    }
    if (known >= 0 && spots[known].floor !== spots[to].floor) {
      ramps.push(...rampWithin(spots, stages, {from: known, to}));
    }
    known = to;
  }
  return ramps;
}

function floorNear({spots}: Trace, index: number, step: 1 | -1) {
  let at = index;
  while (spots[at]?.floor === null) {
    at += step;
  }
  return spots[at]?.floor ?? null;
}

/** The floors outrank an `incline` tag, which is often drawn the wrong way round. Past a landing they only cast doubt on it. */
function riseOf(trace: Trace, {from, to, rise, by}: Stage): number {
  const {spots} = trace;
  const before = floorNear(trace, from, -1);
  const after = floorNear(trace, to, 1);
  const byFloors =
    before === null || after === null ? 0 : Math.sign(after - before);
  if (
    byFloors !== 0 &&
    spots[from].floor !== null &&
    spots[to].floor !== null
  ) {
    return byFloors;
  }
  if (rise !== 0 || by === 'step' || by === 'moving walkway') {
    return rise === -byFloors ? 0 : rise;
  }
  const tierBefore = spots[Math.max(0, from - 1)].way.tier;
  return byFloors || TIER_HEIGHT[spots[to].way.tier] - TIER_HEIGHT[tierBefore];
}

/** Whether a leg's mapped way goes on past a spot at the leg's end; and if so, whether along the other leg. */
function goesOn({journey}: Trace, {vertex}: Spot, leg: Spot, other?: Spot) {
  if (vertex < 0) {
    return other?.line === leg.line ? 'walked' : 'unwalked';
  }
  const arms = journey.armsAt(vertex);
  const own = arms.find(({line}) => line === leg.line);
  const rest = arms.find(arm => arm !== own && arm.osmId === own?.osmId);
  return rest && (rest.line === other?.line ? 'walked' : 'unwalked');
}

/** Null unless every flight has a count, and is walked from end to end. */
function stepsOf(trace: Trace, {from, to}: Span): number | null {
  const legs = trace.spots.slice(from, to);
  let count = 0;
  for (const [i, leg] of legs.entries()) {
    if (leg.way.kind !== 'stairs') {
      continue;
    }
    const behind = goesOn(trace, leg, leg, legs[i - 1]);
    const ahead = goesOn(trace, trace.spots[from + i + 1], leg, legs[i + 1]);
    if (
      leg.way.stepCount === null ||
      behind === 'unwalked' ||
      ahead === 'unwalked'
    ) {
      return null;
    }
    count += behind ? 0 : leg.way.stepCount;
  }
  return count;
}

function climbOf(trace: Trace, stage: Stage): PathEvent {
  const {from, to, by} = stage;
  const stepCount = by === 'stairs' ? stepsOf(trace, stage) : null;
  const {floor, floorIsTagged} = trace.spots[to];
  const isNewFloor =
    floor !== null && (floor !== trace.spots[from].floor || by === 'lift');
  const event = eventOver('climb', from, to);
  event.climb = {
    by,
    rise: signOf(riseOf(trace, stage)),
    stepCount: stepCount ?? undefined,
    toFloor: isNewFloor && floorIsTagged ? floor : undefined,
    toStreet: (isNewFloor && !floorIsTagged && floor === 0) || undefined,
    endIndex: to,
  };
  return event;
}

/** Every change of level, with the floor that it leads to. */
export function findClimbs(trace: Trace): PathEvent[] {
  const stages = findStages(trace);
  return stages
    .concat(findRamps(trace, stages))
    .map(stage => climbOf(trace, stage));
}
