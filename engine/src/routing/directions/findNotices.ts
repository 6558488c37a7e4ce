import {
  dangersAndConditions,
  isGuessedDoor,
  type Caution,
  type Climb,
  type Notice,
  type NoticeKind,
  type Route,
  type CrossingKind,
  type Hazard,
} from '@navmap/core';

import type {StretchKind, StretchLengths} from './stretches';
import {toDecimetre, type Trace} from './Trace';

/** Shorter than this, a start is at the path and a stretch is not worth a notice. */
const FAR_START_M = 15;
const NOTABLE_M = 0.5;
/** With no floor given, someone farther than this from a way may be in the street beneath it. */
const ON_THE_WAY_M = 3;
/** A guessed door is no more exact than this. */
const GUESS_M = 5;

/** All others are warnings. */
const SEVERITIES: Partial<Record<NoticeKind, Notice['severity']>> = {
  no_stairs: 'good',
  lifts: 'info',
  crossings: 'info',
  slopes_not_mapped: 'info',
  unknown_sidewalk: 'info',
  indoors: 'info',
  start_door: 'info',
  start_building: 'info',
  unmapped_end: 'info',
};

type Told = Pick<
  Route,
  'profile' | 'entrance' | 'start' | 'destination' | 'steps' | 'hazards'
>;

const CLIMB_NOTICES: Record<Climb['by'], NoticeKind | null> = {
  stairs: 'stairs',
  step: 'stairs',
  escalator: 'escalators',
  'moving walkway': 'escalators',
  lift: 'lifts',
  ramp: null,
  unknown: 'floor_change',
};
const UNAIDED: CrossingKind[] = ['unknown', 'unmarked', 'unmapped'];

function cautionNotice({kind, name}: Caution): NoticeKind | null {
  switch (kind) {
    case 'street':
      return 'possible_crossings';
    case 'tracks':
      return 'rail_crossings';
    case 'barrier':
      return name === 'door' ? null : name ? 'barriers' : 'unknown_barriers';
    case 'pier':
      return null;
    default:
      return kind;
  }
}

function kerbNotice({raised, cm, inStep}: Hazard): NoticeKind | null {
  if (raised) {
    return 'raised_kerbs';
  }
  return cm ? null : inStep ? 'unknown_kerb_crossings' : 'unknown_kerbs';
}

type Counted = NoticeKind | 'with_sound';

/** How often the route meets each thing that is told by its number. */
function countsOf({steps, hazards}: Told) {
  const counts = new Map<Counted, number>();
  const meet = (kind: Counted | null | false) =>
    kind && counts.set(kind, (counts.get(kind) ?? 0) + 1);
  steps.forEach(({climb, crossing, cautions}) => {
    if (climb) {
      meet(CLIMB_NOTICES[climb.by]);
    }
    if (crossing?.road === 'road' || crossing?.road === 'service road') {
      meet('crossings');
      meet(crossing.kind === 'sound' && 'with_sound');
      meet(UNAIDED.includes(crossing.kind) && 'unaided_crossings');
    }
    if (crossing?.rails) {
      meet('rail_crossings');
    }
    cautions?.forEach(caution => meet(cautionNotice(caution)));
  });
  hazards.forEach(hazard => meet(hazard.kind === 'kerb' && kerbNotice(hazard)));
  return counts;
}

/** What to expect, with the weightiest first. */
export function findNotices(
  trace: Trace,
  lengths: StretchLengths,
  told: Told,
): Notice[] {
  const {profile, entrance, start, destination, hazards} = told;
  const isWheelchair = profile === 'wheelchair';
  const counts = countsOf(told);
  const notices: Notice[] = [];
  function add(kind: NoticeKind, metres?: number, times?: number) {
    const notice: Notice = {
      kind,
      severity: SEVERITIES[kind] ?? 'warning',
      count: times,
      metres,
    };
    notices.push(notice);
    return notice;
  }
  const count = (kind: NoticeKind) =>
    counts.has(kind) && add(kind, undefined, counts.get(kind));
  function stretch(kind: StretchKind) {
    const metres = toDecimetre(lengths.get(kind) ?? 0);
    return metres >= NOTABLE_M && add(kind, metres);
  }

  if (!count('stairs')) {
    add('no_stairs');
  }
  count('floor_change');
  count('escalators');
  count('lifts');
  if (destination.doorAccess) {
    add(`door_${destination.doorAccess}`);
  }
  if (destination.remainder) {
    add('remainder');
  }
  dangersAndConditions.forEach(count);
  if (isWheelchair) {
    count('raised_kerbs');
    count('unknown_kerb_crossings');
    count('unknown_kerbs');
    const narrow = stretch('narrow');
    if (narrow) {
      narrow.cm = Math.min(
        ...hazards.map(({kind, cm}) => (kind === 'narrow' ? cm! : Infinity)),
      );
    }
    stretch('limited');
    stretch('unknown_slope');
  } else {
    const crossings = count('crossings');
    if (crossings) {
      crossings.withSound = counts.get('with_sound') ?? 0;
    }
    count('unaided_crossings');
    stretch('platform');
  }
  count('possible_crossings');
  count('rail_crossings');
  const slope = stretch('slope');
  if (slope) {
    slope.percent = Math.max(0, ...hazards.map(({percent = 0}) => percent));
  }
  stretch('cobbles');
  stretch('rough');
  stretch('no_sidewalk');
  count('unknown_barriers');
  count('barriers');
  if (
    !stretch('private') &&
    trace.spots.some(({node}) => node.permission === 'private')
  ) {
    add('private');
  }
  if (
    isWheelchair &&
    entrance.access === 'unknown' &&
    !(destination.noDoor && entrance.approximate)
  ) {
    add('door_unknown');
  }
  if (isGuessedDoor({entrance, destination})) {
    add('guessed_door');
  }
  if (start.from !== 'path') {
    add(`start_${start.from}`);
  } else if (start.gapM >= FAR_START_M) {
    add('start_gap', start.gapM);
  }
  const isTakenForStreet =
    trace.journey.origin.floor == null && start.gapM > ON_THE_WAY_M;
  if (isTakenForStreet && start.from === 'path' && told.steps[0].floor) {
    add('start_floor');
  }
  if (
    (lengths.get('slopes_not_mapped') ?? 0) >
    trace.metres(0, trace.lastMapped) / 2
  ) {
    add('slopes_not_mapped');
  }
  stretch('unknown_sidewalk');
  stretch('indoors');
  const {unmappedM = 0} = destination;
  if (unmappedM > (entrance.approximate ? GUESS_M : 0)) {
    add('unmapped_end', unmappedM);
  }
  return notices;
}
