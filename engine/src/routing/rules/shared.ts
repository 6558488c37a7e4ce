import type {CrossingKind} from '@navmap/core';

import {Traffic, type Point, type Way} from '../../pack/network';
import {NEVER, type PointRule, type WayRule} from './types';

/** Whether the way leads across the road through this point, rather than along it. */
export const crossesRoad = (point: Point, way: Way) =>
  point.traffic >= Traffic.service && !point.roadEnds && way.kind !== 'road';

export const crossingKind = (point: Point, way: Way): CrossingKind =>
  point.crossing === null || point.crossing === 'unknown'
    ? (way.crossing ?? point.crossing ?? 'unmapped')
    : point.crossing;

// prettier-ignore
export const SHARED_WAY_RULES: WayRule[] = [
  ['closed, being built or barred to walkers', NEVER, w => w.permission === 'closed'],
  // The search takes these only to leave the start or to reach the door.
  ['private',                                  4,     w => w.permission === 'private'],
  ['carriageway beside a mapped sidewalk',     2,     w => w.sidewalk === 'separate'],
  ['road tunnel with no known sidewalk',       5,     w => w.kind === 'road' && w.tier === 'tunnel' && w.sidewalk !== 'yes'],
  ['through a building, which may be shut',    0.3,   w => w.indoor],
];

// prettier-ignore
export const SHARED_POINT_RULES: PointRule[] = [
  ['closed lift, locked gate or wall', NEVER, p => p.permission === 'closed'],
  ['private gate or door',             100,   p => p.permission === 'private'],
  ['gate or door, which may be shut',  30,    p => p.barrier === 'gate' || p.barrier === 'door'],
];
