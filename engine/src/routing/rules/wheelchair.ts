import {Traffic, type Point, type Way} from '../../pack/network';
import {
  crossesRoad,
  crossingKind,
  SHARED_POINT_RULES,
  SHARED_WAY_RULES,
} from './shared';
import {NEVER, type Rules} from './types';

export const STEEPEST_PERCENT = 8.3;
export const TIRING_PERCENT = 6;
const NARROWEST_M = 0.9;
const IMPASSABLE: Point['barrier'][] = [
  'step',
  'stile',
  'turnstile',
  'kissing gate',
  'revolving door',
];

const isVouchedFor = (way: Way) => way.wheelchair === 'yes';
const isNarrow = ({widthM}: Way | Point) =>
  widthM !== null && widthM < NARROWEST_M;
const hasUnknownKerb = (point: Point, way: Way, far: Point) =>
  point.kerb === 'unknown' ||
  (crossesRoad(point, way) &&
    point.traffic >= Traffic.street &&
    (point.kerb ?? way.kerb ?? far.kerb) !== 'low');

// prettier-ignore
export const WHEELCHAIR: Rules = {
  speedMps: 0.9,
  turnM: 3,
  ways: [
    ...SHARED_WAY_RULES,
    ['stairs, with or without a ramp tag', NEVER, w => w.kind === 'stairs'],
    ['escalator or moving walkway',        NEVER, w => w.kind === 'escalator' || w.kind === 'travelator'],
    ['marked not accessible',              NEVER, w => w.wheelchair === 'no'],
    ['raised kerb',                        NEVER, w => w.kerb === 'raised'],
    ['narrow',                             NEVER, isNarrow],
    ['steep for more than 3 m',            NEVER, w => w.longSlope && !isVouchedFor(w)],
    ['soft ground',                        NEVER, w => w.surface === 'soft' && !isVouchedFor(w)],
    ['tiring slope',                       2,     w => w.slopePercent > TIRING_PERCENT],
    ['slope of unknown steepness',         0.5,   w => w.rise !== 0 && w.slopePercent === 0 && !isVouchedFor(w)],
    ['cobbles',                            0.8,   w => w.surface === 'cobbles' && !isVouchedFor(w)],
    ['rough ground',                       1.5,   w => w.surface === 'rough' && !isVouchedFor(w)],
    ['limited access',                     1,     w => w.wheelchair === 'limited'],
    ['big road with no sidewalk',          3,     w => w.traffic === Traffic.big && w.sidewalk === 'no'],
    ['road with no known sidewalk',        0.15,  w => w.kind === 'road' && w.sidewalk !== 'yes'],
  ],
  points: [
    ...SHARED_POINT_RULES,
    ['marked not accessible',              NEVER, (p, w) => p.wheelchair === 'no' && !(p.crossing && w.kind === 'road')],
    ['step, stile, turnstile or the like', NEVER, p => IMPASSABLE.includes(p.barrier)],
    ['narrow',                             NEVER, p => isNarrow(p) && !p.crossing],
    ['raised kerb',                        NEVER, (p, w) => p.kerb === 'raised' && !(p.crossing && w.kind === 'road')],
    // Someone who follows the road passes such a crossing by, unless they are on the wrong side.
    ['beside a crossing that is barred',   1000,  p => p.kerb === 'raised' || p.wheelchair === 'no'],
    ['kerb of unknown height',             40,    hasUnknownKerb],
    ['unmarked crossing of a big road',    80,    (p, w) => crossesRoad(p, w) && p.traffic === Traffic.big && ['unmarked', 'unmapped'].includes(crossingKind(p, w))],
    ['chicane or limited access',          60,    p => p.barrier === 'chicane' || p.wheelchair === 'limited'],
    ['rails',                              10,    p => p.rails !== null],
    // Far less than the minute it takes, so that a lift wins over a long ramp.
    ['lift',                               10,    (p, w) => p.lift || w.kind === 'lift'],
  ],
};
