import {
  arriveWording,
  barrierWording,
  crossingWording,
  departWording,
  flightWording,
  liftWording,
  noSidewalkWording,
  platformWording,
  sideStreetWording,
  tracksAtStartWording,
  turnWording,
  unknownSideWording,
  unmappedWording,
  type Entrance,
  type LngLat,
  type Onward,
  type RouteStep,
  type StepKind,
  type Wording,
} from '@navmap/core';

import {isStreet, type Way} from '../../pack/network';
import {wholeFloor, type Feature} from './features';
import {mainSpot} from './legs';
import type {Move} from './moves';
import type {Trace} from './Trace';

const SETTING_OFF_SPAN_M = 10;

export const toDecimetre = (metres: number) => Math.round(metres * 10) / 10;

function nounOf(way: Way): Onward['noun'] {
  if (
    way.kind === 'road' ||
    way.kind === 'sidewalk' ||
    way.kind === 'platform'
  ) {
    return way.kind;
  }
  if (way.indoor) {
    return 'corridor';
  }
  if (way.kind === 'square') {
    return 'square';
  }
  return way.tier === 'tunnel' ? 'tunnel' : 'path';
}

/** The next name that the route comes to after a spot. */
function nextName(trace: Trace, index: number): string | null {
  const {spots, lastMapped} = trace;
  for (let i = index + 1; i < lastMapped; i++) {
    const {way, point} = spots[i];
    if (point.roadName || (way.name && way.kind !== 'platform')) {
      return point.roadName || way.name;
    }
  }
  return null;
}

function tell(
  turn: Move,
  onward: Onward,
  unmapped: () => Wording,
): [StepKind, Wording] {
  const {feature} = turn;
  switch (feature?.type) {
    case 'crossing':
      return ['crossing', crossingWording(turn, feature.crossing, onward)];
    case 'flight': {
      const {noun} = feature.flight;
      const kind =
        noun === 'stairs' || noun === 'step' ? 'stairs' : 'escalator';
      return [kind, flightWording(turn, feature.flight, onward)];
    }
    case 'lift':
      return ['lift', liftWording(feature.floor, feature.rise, onward)];
    case 'sideStreet':
      return [
        'caution',
        sideStreetWording(turn, feature.name, feature.angleDeg, onward),
      ];
    case 'unknownSide':
      return ['start_caution', unknownSideWording(feature.names, onward)];
    case 'tracksAtStart':
      return ['start_caution', tracksAtStartWording(onward)];
    case 'barrier':
      return ['caution', barrierWording(turn, feature.barrier, onward)];
    case 'noSidewalk':
      return ['caution', noSidewalkWording(turn, onward)];
    case 'platform':
      return ['caution', platformWording(turn, onward)];
    case 'unmapped':
      return ['unmapped', unmapped()];
    case undefined:
      return ['turn', turnWording(turn, onward)];
  }
}

function floorAfter(feature: Feature | null): number | null {
  if (feature?.type === 'flight') {
    return feature.flight.floor;
  }
  return feature?.type === 'lift' && feature.floor !== 'street'
    ? feature.floor
    : null;
}

interface Ends {
  entrance: Entrance;
  placeName: string;
  /** The side of its street to tell the traveller that they start on, or 0. */
  startSide: number;
}

export function writeSteps(
  trace: Trace,
  moves: Move[],
  path: LngLat[],
  {entrance, placeName, startSide}: Ends,
): RouteStep[] {
  const {spots, lastMapped} = trace;
  const last = spots.length - 1;

  const steps: RouteStep[] = [];
  const add = (
    kind: StepKind,
    {instruction, brief}: Wording,
    pathIndex: number,
    turnAngleDeg: number,
    floor: number | null,
  ) => {
    const previous = steps.at(-1);
    if (previous) {
      previous.distanceM = toDecimetre(
        spots[pathIndex].atM - spots[previous.pathIndex].atM,
      );
    }
    const [lng, lat] = path[pathIndex];
    steps.push({
      kind,
      instruction,
      brief,
      lat,
      lng,
      distanceM: 0,
      turnAngleDeg,
      floor,
      pathIndex,
    });
  };

  let current: Onward | null = null;
  const onwardFrom = (from: number, to: number): Onward => {
    const index = mainSpot(trace, from, to);
    const {way} = spots[index];
    const noun = nounOf(way);
    const name = way.kind === 'platform' ? '' : way.name;
    return {
      noun,
      name,
      alongside: way.borrowedName && way.kind !== 'sidewalk',
      staying: current?.name === name && (name !== '' || current.noun === noun),
      towards: nextName(trace, index) ?? placeName,
    };
  };

  const legEnd = (m: number) => moves[m]?.from ?? lastMapped;
  current = onwardFrom(0, legEnd(0));
  const settingOffM = Math.min(
    SETTING_OFF_SPAN_M,
    spots[legEnd(0)].atM || spots[moves[0]?.turned ?? 0].atM || Infinity,
  );
  add(
    'depart',
    departWording(
      trace.headingFrom(0, settingOffM),
      current,
      current.noun === 'road' && current.name === spots[0].way.name
        ? startSide
        : 0,
    ),
    0,
    0,
    wholeFloor(spots[0].way),
  );

  moves.forEach((move, m) => {
    const {feature} = move;
    const done = Math.max(move.turned, feature?.to ?? 0);
    const onward = onwardFrom(done, legEnd(m + 1));
    const [kind, wording] = tell(move, onward, () =>
      unmappedWording(
        move,
        trace.unmappedM,
        placeName,
        isStreet(spots[lastMapped].way),
      ),
    );
    add(
      kind,
      wording,
      move.from,
      move.angleDeg,
      floorAfter(feature) ?? wholeFloor(spots[done].way),
    );
    // Other instructions do not name the way ahead, so the next turn must.
    const isNamed =
      kind === 'turn' ||
      feature?.type === 'noSidewalk' ||
      wording.instruction.includes(`onto ${onward.name}`);
    current = isNamed || onward.staying ? onward : null;
  });

  add(
    'arrive',
    arriveWording(
      entrance,
      placeName,
      trace.unmappedM > 0
        ? 'link'
        : isStreet(trace.end.way) &&
            trace.armsAt(lastMapped).filter(({way}) => isStreet(way)).length > 1
          ? 'street'
          : 'path',
    ),
    last,
    0,
    entrance.floor ?? wholeFloor(trace.end.way),
  );
  return steps;
}
