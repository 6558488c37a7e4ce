import {
  isGuessedDoor,
  type Caution,
  type Climb,
  type Notice,
  type NoticeKind,
  type Route,
  type RouteCrossing,
} from '@navmap/core';

import {isFlight, isStreet, type Way} from '../../pack/facts';
import {isOfUnknownSlope, isTiring, STRETCHES} from './findHazards';
import {toDecimetre} from './Trace';

/** Shorter than this, a start is at the path and a stretch is not worth a notice. */
const FAR_START_M = 15;
const NOTABLE_M = 0.5;
/** A guessed door is no more exact than this. */
const GUESS_M = 5;

const DANGERS_AND_CONDITIONS = [
  'ford',
  'stepping_stones',
  'tide',
  'ladder',
  'climbing',
  'key',
  'fee',
  'customers',
  'hours',
] as const;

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
type Amounts = Omit<Notice, 'kind' | 'severity'>;

/** What to expect, with the weightiest first. `metresOn` is how far each way is walked. */
export function findNotices(
  {profile, entrance, start, destination, steps, hazards}: Told,
  metresOn: Map<Way, number>,
  passesPrivateGate: boolean,
): Notice[] {
  const notices: Notice[] = [];
  const add = (kind: NoticeKind, amounts?: Amounts) =>
    notices.push({kind, severity: SEVERITIES[kind] ?? 'warning', ...amounts});
  const count = (kind: NoticeKind, {length}: unknown[], more?: Amounts) =>
    length > 0 && add(kind, {count: length, ...more});
  function metresWhere(holds: (way: Way) => boolean) {
    let metres = 0;
    metresOn.forEach((wayM, way) => (metres += holds(way) ? wayM : 0));
    return toDecimetre(metres);
  }
  function stretch(
    kind: NoticeKind,
    holds: (way: Way) => boolean,
    more?: Amounts,
  ) {
    const metres = metresWhere(holds);
    return metres >= NOTABLE_M && add(kind, {metres, ...more});
  }

  const climbs: Climb['by'][] = [];
  const crossings: RouteCrossing[] = [];
  const cautions: Caution[] = [];
  for (const step of steps) {
    if (step.climb) {
      climbs.push(step.climb.by);
    }
    if (step.crossing) {
      crossings.push(step.crossing);
    }
    cautions.push(...(step.cautions ?? []));
  }
  const climbsBy = (...means: Climb['by'][]) =>
    climbs.filter(by => means.includes(by));
  const cautionsOf = (kind: Caution['kind']) =>
    cautions.filter(caution => caution.kind === kind);
  const roads = crossings.filter(
    ({road}) => road === 'road' || road === 'service road',
  );
  const isWheelchair = profile === 'wheelchair';

  if (!count('stairs', climbsBy('stairs', 'step'))) {
    add('no_stairs');
  }
  count('floor_change', climbsBy('unknown'));
  count('escalators', climbsBy('escalator', 'moving walkway'));
  count('lifts', climbsBy('lift'));
  if (destination.doorAccess) {
    add(`door_${destination.doorAccess}`);
  }
  if (destination.remainder) {
    add('remainder');
  }
  for (const kind of DANGERS_AND_CONDITIONS) {
    count(kind, cautionsOf(kind));
  }
  if (isWheelchair) {
    const kerbs = hazards.filter(({kind}) => kind === 'kerb');
    const unknown = kerbs.filter(({cm, raised}) => !cm && !raised);
    count(
      'raised_kerbs',
      kerbs.filter(({raised}) => raised),
    );
    count(
      'unknown_kerb_crossings',
      unknown.filter(({inStep}) => inStep),
    );
    count(
      'unknown_kerbs',
      unknown.filter(({inStep}) => !inStep),
    );
    stretch('narrow', STRETCHES.narrow, {
      cm: Math.min(
        ...hazards.map(({kind, cm}) => (kind === 'narrow' ? cm! : Infinity)),
      ),
    });
    stretch('limited', STRETCHES.limited);
    stretch('unknown_slope', isOfUnknownSlope);
  } else {
    count('crossings', roads, {
      withSound: roads.filter(({kind}) => kind === 'sound').length,
    });
    count(
      'unaided_crossings',
      roads.filter(({kind}) =>
        ['unknown', 'unmarked', 'unmapped'].includes(kind),
      ),
    );
    stretch('platform', STRETCHES.platform);
  }
  count('possible_crossings', cautionsOf('street'));
  count('rail_crossings', [
    ...crossings.filter(({rails}) => rails),
    ...cautionsOf('tracks'),
  ]);
  stretch('slope', isTiring, {
    percent: Math.max(0, ...hazards.map(({percent = 0}) => percent)),
  });
  stretch('cobbles', STRETCHES.cobbles);
  stretch('rough', STRETCHES.rough);
  stretch('no_sidewalk', STRETCHES.no_sidewalk);
  const barriers = cautionsOf('barrier');
  count(
    'unknown_barriers',
    barriers.filter(({name}) => !name),
  );
  count(
    'barriers',
    barriers.filter(({name}) => name && name !== 'door'),
  );
  if (
    !stretch('private', way => way.permission === 'private') &&
    passesPrivateGate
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
    add('start_gap', {metres: start.gapM});
  }
  const hasSlopeTag = (way: Way) =>
    way.slopePercent !== null || way.slopes || isFlight(way);
  if (metresWhere(way => !hasSlopeTag(way)) > metresWhere(hasSlopeTag)) {
    add('slopes_not_mapped');
  }
  stretch(
    'unknown_sidewalk',
    way => isStreet(way) && way.sidewalk === 'unknown',
  );
  stretch('indoors', way => way.indoor);
  const {unmappedM = 0} = destination;
  if (unmappedM > (entrance.approximate ? GUESS_M : 0)) {
    add('unmapped_end', {metres: unmappedM});
  }
  return notices;
}
