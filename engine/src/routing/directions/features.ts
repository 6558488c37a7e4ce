import type {Crossing, Flight} from '@navmap/core';

import {isFlight, type Way} from '../../pack/network';
import type {Spot, Trace} from './Trace';

/** Something on the path that gets an instruction of its own, from one spot to another. */
export type Feature = {from: number; to: number} & (
  | {type: 'crossing'; crossing: Crossing; middle: number}
  | {type: 'flight'; flight: Flight}
  | {type: 'lift'; floor: number | 'street' | null; rise: number}
  | {type: 'sideStreet'; name: string; angleDeg: number}
  | {type: 'unknownSide'; names: string[]}
  | {type: 'barrier'; barrier: string}
  | {type: 'noSidewalk' | 'platform' | 'tracksAtStart' | 'unmapped'}
);

/** It lies ahead once the traveller has turned, so it can be told with a corner or another crossing just before it. */
export const isStraightOver = ({toSide, isBeforeTurn}: Crossing) =>
  toSide === 0 && !isBeforeTurn;

/** Flights, or stretches of one hazard, this close together are told as one. */
const LANDING_M = 4;
const SAME_STRETCH_M = 20;
/** A lift's floors are read from the ways this close to it. */
const LOBBY_M = 25;

/** The stretches of the path over which the test holds, joined across short gaps. */
export function runsOf(
  {spots, lastMapped}: Trace,
  holds: (way: Way) => boolean,
  gapM = 0,
) {
  const runs: {from: number; to: number}[] = [];
  for (let i = 0; i < lastMapped; i++) {
    if (holds(spots[i].way)) {
      const last = runs.at(-1);
      if (last && spots[i].atM - spots[last.to].atM <= gapM) {
        last.to = i + 1;
      } else {
        runs.push({from: i, to: i + 1});
      }
    }
  }
  return runs;
}

export const wholeFloor = ({floors}: Way) =>
  floors.length === 1 && Number.isInteger(floors[0]) ? floors[0] : null;

const isStreetLevel = ({floors, tier, indoor}: Way) =>
  floors.length === 0 && tier === 'ground' && !indoor;

/** The nearest way, before or after a change of level, that says which level it is on. */
function levelBeside({spots, lastMapped}: Trace, index: number, step: 1 | -1) {
  for (
    let i = step > 0 ? index : index - 1;
    i >= 0 && i < lastMapped;
    i += step
  ) {
    const {way} = spots[i];
    const near = spots[step > 0 ? i : i + 1];
    if (Math.abs(near.atM - spots[index].atM) > LOBBY_M || isLevelChange(way)) {
      break;
    }
    if (
      way.floors.length === 1 ||
      isStreetLevel(way) ||
      way.tier !== 'ground'
    ) {
      return way;
    }
  }
  return null;
}

export const isLevelChange = (way: Way) => isFlight(way) || way.kind === 'lift';

const TIER_HEIGHT = {tunnel: -1, ground: 0, bridge: 1};

function riseBetween(before: Way | null, after: Way | null): number {
  if (!before || !after) {
    return 0;
  }
  return Math.sign(
    before.floors.length === 1 && after.floors.length === 1
      ? after.floors[0] - before.floors[0]
      : TIER_HEIGHT[after.tier] - TIER_HEIGHT[before.tier],
  );
}

const riseAt = ({way, arc}: Spot) => (arc & 1 ? -way.rise : way.rise) || 0;

const FLIGHT_NOUNS: Partial<Record<Way['kind'], Flight['noun']>> = {
  stairs: 'stairs',
  escalator: 'escalator',
  travelator: 'moving walkway',
};

export function findFlights(trace: Trace): Feature[] {
  const {spots, lastMapped} = trace;
  const flights: Extract<Feature, {type: 'flight'}>[] = [];
  for (let i = 0; i < lastMapped; i++) {
    const {way, point} = spots[i];
    const noun = FLIGHT_NOUNS[way.kind];
    const last = flights.at(-1);
    if (noun === undefined) {
      if (i > 0 && point.barrier === 'step' && last?.to !== i) {
        const flight = {
          noun: 'step',
          rise: 0,
          stepCount: null,
          floor: null,
        } as const;
        flights.push({type: 'flight', from: i, to: i, flight});
      }
    } else if (
      last?.flight.noun === noun &&
      last.flight.rise === riseAt(spots[i]) &&
      (last.to === i || (noun === 'stairs' && isLanding(trace, last.to, i)))
    ) {
      last.to = i + 1;
      // Equal ways share one description, so a second flight cannot be told from more of the first.
      if (spots[i].vertex >= 0) {
        last.flight.stepCount = null;
      }
    } else {
      const isWhole = i > 0;
      const stepCount = isWhole && noun === 'stairs' ? way.stepCount : null;
      const flight = {noun, rise: riseAt(spots[i]), stepCount, floor: null};
      flights.push({type: 'flight', from: i, to: i + 1, flight});
    }
  }
  for (const {from, to, flight} of flights) {
    const before = levelBeside(trace, from, -1);
    const after = levelBeside(trace, to, 1);
    flight.rise ||= riseBetween(before, after);
    const floor = after && wholeFloor(after);
    flight.floor = floor === (before && wholeFloor(before)) ? null : floor;
  }
  return flights;
}

/** A short, straight gap between two flights. */
function isLanding(trace: Trace, from: number, to: number): boolean {
  const {spots} = trace;
  const turn = trace.headingFrom(to, 1) - trace.headingInto(from, 1);
  return (
    spots[to].atM - spots[from].atM <= LANDING_M &&
    Math.cos((turn * Math.PI) / 180) > 0.8
  );
}

export function findLifts(trace: Trace): Feature[] {
  const {spots, lastMapped} = trace;
  const lifts: Feature[] = [];
  for (let from = 0; from < lastMapped; from++) {
    if (
      spots[from].way.kind === 'lift' ||
      (from > 0 && spots[from].point.lift)
    ) {
      let to = from;
      while (to < lastMapped && spots[to].way.kind === 'lift') {
        to++;
      }
      const before = levelBeside(trace, from, -1);
      const after = levelBeside(trace, to, 1);
      const floor =
        after && (isStreetLevel(after) ? 'street' : wholeFloor(after));
      // A way may pass a lift's door without going in.
      const isPassedBy =
        from === to &&
        typeof floor === 'number' &&
        floor === (before && wholeFloor(before));
      if (!isPassedBy) {
        const isKnown =
          floor !== 'street' || (before && !isStreetLevel(before));
        lifts.push({
          type: 'lift',
          from,
          to,
          floor: isKnown ? floor : null,
          rise: riseBetween(before, after),
        });
      }
      from = to;
    }
  }
  return lifts;
}

/** What a blind traveller may be led into, and must always be told of. */
export function findCautions(trace: Trace): Feature[] {
  const cautions: Feature[] = [
    ...runsOf(trace, way => way.sidewalk === 'no', SAME_STRETCH_M).map(
      ({from}) => ({type: 'noSidewalk', from, to: from}) as const,
    ),
    ...runsOf(trace, way => way.kind === 'platform', SAME_STRETCH_M).map(
      ({from}) => ({type: 'platform', from, to: from}) as const,
    ),
  ];
  for (let i = 1; i < trace.lastMapped; i++) {
    const {barrier} = trace.spots[i].point;
    if (barrier !== null && barrier !== 'step' && barrier !== 'door') {
      cautions.push({
        type: 'barrier',
        from: i,
        to: i,
        barrier: barrier === 'chicane' ? 'staggered barrier' : barrier,
      });
    }
  }
  return cautions;
}
