import type {Barrier, Danger} from '@navmap/engine';

import type {Tags} from '../extract';
import {hasSteps} from './levels';
import {isSet, oneOf} from './values';

/** The values of `barrier` that mean each kind. Where a list gives several, the earliest here counts. */
const BARRIERS = Object.entries({
  wall: 'wall retaining_wall city_wall dry_stone_wall',
  fence: 'fence wire_fence barbed_wire',
  hedge: 'hedge',
  ditch: 'ditch',
  debris: 'debris',
  railing: 'railing handrail guard_rail cable_barrier',
  'concrete barrier': 'jersey_barrier tank_trap',
  step: 'step steps',
  stile: 'stile horse_stile',
  turnstile: 'turnstile full-height_turnstile',
  'kissing gate': 'kissing_gate',
  'motorcycle barrier': 'motorcycle_barrier',
  log: 'log',
  chain: 'chain',
  rope: 'rope',
  spikes: 'spikes',
  'cattle grid': 'cattle_grid',
  'bus trap': 'bus_trap sump_buster',
  chicane: 'cycle_barrier chicane',
  crossbar: 'bar',
  'swing gate': 'swing_gate',
  'boom barrier': 'lift_gate sliding_beam',
  gate: 'gate sliding_gate wicket_gate hampshire_gate bump_gate sally_port lych_gate',
  door: 'door',
  checkpoint: 'border_control toll_booth checkpoint',
  block: 'block',
  planter: 'planter',
  bollard: 'bollard',
} satisfies Partial<Record<Barrier, string>>).map(
  ([barrier, values]) => [barrier as Barrier, oneOf(values)] as const,
);

/** A kerb is read by itself. */
const NO_BARRIER = /^(no|entrance|height_restrictor|kerb|curb)$/;

/** Of itself, it has no way through. */
export const isSolid = oneOf('wall fence hedge ditch debris railing');

export const isRevolving = (tags: Tags) =>
  tags.door === 'revolving' ||
  isSet(tags.revolving) ||
  tags.automatic_door === 'continuous' ||
  tags.automatic_door === 'slowdown_button';

export const isDoor = (tags: Tags) =>
  isSet(tags.entrance) ||
  isSet(tags.door) ||
  isSet(tags.automatic_door) ||
  tags.indoor === 'door' ||
  tags.building === 'entrance';

export function barrierOf(tags: Tags): Barrier | null {
  const {barrier} = tags;
  if (hasSteps(tags)) {
    return 'step';
  }
  if (isRevolving(tags)) {
    return 'revolving door';
  }
  if (barrier === undefined || NO_BARRIER.test(barrier)) {
    return isDoor(tags) ? 'door' : null;
  }
  return BARRIERS.find(([, isOne]) => isOne(barrier))?.[0] ?? 'unknown';
}

/** What a line is to someone who meets it from the side. */
export function lineBarrierOf(tags: Tags): Barrier | null {
  if (tags.indoor === 'wall' || tags.natural === 'cliff') {
    return 'wall';
  }
  if (tags.barrier === undefined) {
    return tags.fenced === 'yes' ? 'fence' : null;
  }
  return barrierOf({barrier: tags.barrier});
}

/** On a road, `hazard` is a sign for drivers. */
const isForWalkers = oneOf('footway path steps corridor');

export function dangerOf(tags: Tags): Danger | null {
  if (tags.highway === 'ladder' || isSet(tags.ladder) || isSet(tags.rungs)) {
    return 'ladder';
  }
  if (
    tags.highway === 'via_ferrata' ||
    tags.via_ferrata_scale !== undefined ||
    isSet(tags.safety_rope) ||
    // Every grade above plain hiking, and any that we do not know.
    (isSet(tags.sac_scale) && !/^(hiking|strolling)$/.test(tags.sac_scale!))
  ) {
    return 'climbing';
  }
  if (tags.ford === 'stepping_stones' || tags.surface === 'stepping_stones') {
    return 'stepping_stones';
  }
  if (isSet(tags.ford) || tags.highway === 'ford') {
    return 'ford';
  }
  if (isSet(tags.tidal)) {
    return 'tide';
  }
  return isSet(tags.hazard) && isForWalkers(tags.highway) ? 'hazard' : null;
}
