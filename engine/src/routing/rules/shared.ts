import type {CrossingKind} from '@navmap/core';

import {
  Traffic,
  type Crossing,
  type NodeFacts,
  type Passage,
  type Way,
} from '../../pack/facts';
import {NEVER, type Rule} from './types';

export const isUnaided = (kind: CrossingKind) =>
  kind === 'unknown' || kind === 'unmarked' || kind === 'unmapped';

/** Holds for an edge that crosses a street or rails. */
export const across = (when: (crossing: Crossing) => boolean) => (way: Way) =>
  way.kind === 'across' && when(way.crossing!);

export const isMidBlock = ({kind, atJunction, traffic}: Crossing) =>
  kind === 'unmapped' && !atJunction && traffic >= Traffic.street;

// prettier-ignore
export const PASSAGE_RULES: Rule<Passage>[] = [
  ['closed, locked, being built or barred to walkers', NEVER, p => p.permission === 'closed'],
  ['ladder, or a path that needs climbing',            NEVER, p => p.danger === 'ladder' || p.danger === 'climbing'],
  ['covered by the tide',                              3000,  p => p.danger === 'tide'],
  ['marked with some other hazard',                    300,   p => p.danger === 'hazard'],
  ['needs a key or a fee',                             500,   p => p.conditions.includes('key') || p.conditions.includes('fee')],
  ['shut at times that are not known',                 300,   p => p.conditions.includes('hours')],
  ['for customers',                                    40,    p => p.conditions.includes('customers')],
];

// prettier-ignore
export const ALONG_RULES: Rule<Way>[] = [
  // The search takes these only to leave the start or to reach the door.
  ['private',                               4,   w => w.permission === 'private'],
  ['for customers',                         1,   w => w.conditions.includes('customers')],
  ['carriageway beside a mapped sidewalk',  3,   w => w.sidewalk === 'separate'],
  ['no known sidewalk, but one opposite',   1,   w => w.sidewalkOpposite && w.sidewalk === 'unknown'],
  ['middle strip of a divided road',        6,   w => w.sidewalk === 'median'],
  ['road tunnel with no known sidewalk',    5,   w => w.kind === 'road' && w.tier === 'tunnel' && w.sidewalk !== 'yes'],
  ['through a building, which may be shut', 0.3, w => w.indoor],
];

// prettier-ignore
export const THROUGH_RULES: Rule<NodeFacts>[] = [
  ...PASSAGE_RULES,
  ['private gate or door',            100, n => n.permission === 'private'],
  ['gate or door, which may be shut', 30,  n => n.barrier === 'gate' || n.barrier === 'door'],
];
