import type {CrossingKind} from '@navmap/core';

import {Traffic, type Point, type Way} from '../../pack/network';
import {
  crossesRoad,
  crossingKind,
  SHARED_POINT_RULES,
  SHARED_WAY_RULES,
} from './shared';
import type {Rules} from './types';

const crossing =
  (...kinds: CrossingKind[]) =>
  (point: Point, way: Way) =>
    crossesRoad(point, way) &&
    (point.traffic >= Traffic.street || point.crossing !== null) &&
    kinds.includes(crossingKind(point, way));

const bigRoad =
  (when: (point: Point, way: Way) => boolean) => (point: Point, way: Way) =>
    point.traffic === Traffic.big && when(point, way);

const isUnaided = crossing('unmarked', 'unmapped', 'unknown');

// prettier-ignore
export const BLIND: Rules = {
  speedMps: 1.1,
  turnM: 12,
  ways: [
    ...SHARED_WAY_RULES,
    ['no tactile paving',                0.2, w => !w.tactile],
    ['open square, with no edge to follow', 0.2, w => w.kind === 'square'],
    ['road with no sidewalk',            2,   w => w.sidewalk === 'no'],
    ['big road with no sidewalk',        4,   w => w.sidewalk === 'no' && w.traffic === Traffic.big],
    ['road with no known sidewalk',      0.3, w => w.kind === 'road' && w.sidewalk === 'unknown'],
    ['shared with cycles',               0.2, w => w.traffic === Traffic.cycles],
    ['platform',                         3,   w => w.kind === 'platform'],
    ['stairs',                           2,   w => w.kind === 'stairs'],
    ['escalator or moving walkway',      3,   w => w.kind === 'escalator' || w.kind === 'travelator'],
    ['soft or rough ground',             0.5, w => w.surface === 'soft' || w.surface === 'rough'],
  ],
  points: [
    ...SHARED_POINT_RULES,
    ['crossing with sound',              5,   crossing('sound')],
    ['crossing with silent signals',     70,  crossing('signals')],
    ['crossing with markings',           135, crossing('zebra', 'marked')],
    ['crossing with neither',            200, isUnaided],
    ['the same, of a big road',          350, bigRoad(isUnaided)],
    ['crossing without tactile paving',  15,  (p, w, far) => crossesRoad(p, w) && !(p.tactile || w.tactile || far.tactile)],
    // Along a road with no sidewalks of its own on the map, a junction is all that tells of a crossing.
    ['junction',                         40,  (p, w) => p.junction && w.kind === 'road'],
    ['junction with a big road',         300, (p, w) => p.junction && w.kind === 'road' && p.traffic === Traffic.big && w.traffic < Traffic.big],
    ['tram tracks',                      50,  p => p.rails === 'tram'],
    ['railway',                          300, p => p.rails === 'train'],
    ['stile, turnstile or the like',     40,  p => p.barrier !== null && p.barrier !== 'gate' && p.barrier !== 'door'],
    ['lift',                             50,  (p, w) => p.lift || w.kind === 'lift'],
  ],
};
