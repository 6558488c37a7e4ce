import {
  Traffic,
  type Permission,
  type Point,
  type RecordLink,
} from '@navmap/engine';

import type {Tags} from '../osm/extract';
import {isLift} from '../osm/tagValues';
import {isSet, oneOf, readPassage} from './readTags';

const isSolid = oneOf('wall fence hedge retaining_wall city_wall ditch debris');
const isStile = oneOf('stile horse_stile log chain rope cattle_grid');
const isTurnstile = oneOf('turnstile full-height_turnstile');
const isGate = oneOf('gate sliding_gate wicket_gate hampshire_gate yes');
const isChicane = oneOf('cycle_barrier motorcycle_barrier chicane');
const isForStaff = oneOf('service garage staircase home');
const isTramCrossing = oneOf('tram_crossing tram_level_crossing');
const isTrainCrossing = oneOf('crossing level_crossing');

function barrierOf(tags: Tags): Point['barrier'] {
  const {barrier} = tags;
  if (
    barrier === 'step' ||
    tags.highway === 'steps' ||
    Number(tags.step_count ?? tags['entrance:step_count']) > 0
  ) {
    return 'step';
  }
  if (isStile(barrier)) {
    return 'stile';
  }
  if (isTurnstile(barrier)) {
    return 'turnstile';
  }
  if (barrier === 'kissing_gate') {
    return 'kissing gate';
  }
  if (tags.door === 'revolving') {
    return 'revolving door';
  }
  if (isGate(barrier)) {
    return 'gate';
  }
  if (isChicane(barrier)) {
    return 'chicane';
  }
  return isSet(tags.entrance) || isSet(tags.door) || barrier === 'door'
    ? 'door'
    : null;
}

function railsOf({railway}: Tags): Point['rails'] {
  if (isTramCrossing(railway)) {
    return 'tram';
  }
  return isTrainCrossing(railway) ? 'train' : null;
}

function permissionOf(tags: Tags, tagged: Permission): Permission {
  if (tags['disused:highway'] === 'elevator') {
    return 'closed';
  }
  if (tags.foot !== undefined || tags.access !== undefined) {
    return tagged;
  }
  if (isSolid(tags.barrier) || tags.entrance === 'emergency') {
    return 'closed';
  }
  if (tagged === 'public' && isForStaff(tags.entrance)) {
    return 'private';
  }
  // A disused signal or a closed kiosk on the way does not close the way.
  return tags.barrier || barrierOf(tags) || isLift(tags) ? tagged : 'public';
}

export function readPoint(tags: Tags, record: RecordLink | null): Point {
  const passage = readPassage(tags, record);
  return Object.assign(passage, {
    permission: permissionOf(tags, passage.permission),
    barrier: barrierOf(tags),
    lift: isLift(tags),
    traffic: Traffic.none,
    roadName: '',
    junction: false,
    roadEnds: false,
    rails: railsOf(tags),
  });
}
