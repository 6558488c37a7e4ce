import {PLAIN_WAY, Traffic, type Way} from '@navmap/engine';

import type {Tags} from '../osm/extract';
import {
  forbidsCrossing,
  hasSteps,
  isClosedAccess,
  isLift,
  isSet,
  isStairwell,
  levelsOf,
  oneOf,
  parseSlope,
  parseWidthM,
  tierOf,
} from '../osm/vocabulary';
import {readPassage} from './readPassage';
import {surfaceOf} from './surfaces';

const isBigRoad = oneOf(
  'motorway motorway_link trunk trunk_link primary primary_link secondary secondary_link tertiary tertiary_link busway',
);
const isLocalStreet = oneOf('residential unclassified living_street road');
const isFootway = oneOf(
  'footway path trail pedestrian steps corridor cycleway bridleway track platform crossing construction ladder via_ferrata ford',
);
const needsLeaveToWalk = oneOf('motorway motorway_link busway bridleway');
const isDriveway = oneOf(
  'driveway parking_aisle drive-through emergency_access',
);
const isOpenIndoors = oneOf('corridor area');

const isPlatform = (tags: Tags) =>
  tags.highway === 'platform' ||
  tags.railway === 'platform' ||
  tags.public_transport === 'platform';

const isHall = (tags: Tags) =>
  !isStairwell(tags) &&
  (isOpenIndoors(tags.indoor) || tags.room === 'corridor');

function trafficOf({highway, service}: Tags): number {
  if (isBigRoad(highway)) {
    return Traffic.big;
  }
  if (isLocalStreet(highway)) {
    return Traffic.street;
  }
  if (highway === 'service') {
    return isDriveway(service) ? Traffic.driveway : Traffic.service;
  }
  return highway === 'cycleway' ? Traffic.cycles : Traffic.none;
}

function kindOf(tags: Tags, isArea: boolean): Way['kind'] | null {
  const {highway} = tags;
  if (isLift(tags)) {
    return 'lift';
  }
  if (trafficOf(tags) >= Traffic.driveway) {
    return isArea ? 'square' : 'road';
  }
  if (!isFootway(highway) && !isPlatform(tags)) {
    if (tags.man_made === 'pier') {
      return 'pier';
    }
    return isArea && isHall(tags) ? 'square' : null;
  }
  const moves = isSet(tags.conveying) || isSet(tags.escalator);
  if (hasSteps(tags) || isSet(tags.escalator)) {
    return moves ? 'escalator' : 'stairs';
  }
  if (isPlatform(tags)) {
    return 'platform';
  }
  if (moves) {
    return 'travelator';
  }
  const roles = [highway, tags.footway, tags.cycleway, tags.path];
  if (roles.includes('crossing') || (!isArea && isSet(tags.crossing))) {
    return 'crossing';
  }
  if (isArea) {
    return 'square';
  }
  return roles.includes('sidewalk') ? 'sidewalk' : 'path';
}

const ONE_WAY: Partial<Record<string, number>> = {
  yes: 1,
  forward: 1,
  '-1': -1,
  backward: -1,
};

/** The directions in which it may not be walked: forwards, backwards. */
function barredDirections(tags: Tags, kind: Way['kind']): boolean[] {
  // On a road, and on a path shared with cycles, `oneway` is for the wheels.
  const isForWalkers =
    kind === 'escalator' ||
    kind === 'travelator' ||
    ((kind === 'stairs' || oneOf('footway corridor')(tags.highway)) &&
      !isSet(tags.bicycle));
  const conveying = tags.conveying === 'yes' ? undefined : tags.conveying;
  const value =
    tags['oneway:foot'] ??
    conveying ??
    (isForWalkers ? tags.oneway : undefined);
  const oneWay = ONE_WAY[value ?? ''];
  return ['forward', 'backward'].map(
    (direction, backwards) =>
      oneWay === (backwards ? 1 : -1) ||
      isClosedAccess(
        tags[`foot:${direction}`] ??
          (tags.foot ? undefined : tags[`access:${direction}`]),
      ),
  );
}

export const nameOf = (tags: Tags) =>
  tags.name && !isLift(tags) ? tags.name.trim() : '';

/** A quick test that passes over buildings and land. */
export const mayBeWay = (tags: Tags) =>
  (tags.highway ?? tags.indoor ?? tags.room) !== undefined ||
  tags.man_made === 'pier' ||
  isPlatform(tags) ||
  isLift(tags);

/**
 * Null for what is no way at all. A way that is barred to walkers stays, marked closed,
 * as a route may have to cross it and a door may lie on it.
 */
export function readWay(tags: Tags, isArea: boolean): Way | null {
  const kind = kindOf(tags, isArea);
  if (kind === null) {
    return null;
  }
  const passage = readPassage(tags, 'public');
  const [notForwards, notBackwards] = barredDirections(tags, kind);
  const isBarred =
    tags.highway === 'construction' ||
    (notForwards && notBackwards) ||
    (kind !== 'road' && forbidsCrossing(tags)) ||
    (!tags.foot && (needsLeaveToWalk(tags.highway) || isSet(tags.motorroad)));
  // On these a kerb runs along the edge, and nobody who follows them crosses it.
  const hasKerbAlong = kind === 'road' || kind === 'platform';
  return {
    ...PLAIN_WAY,
    ...passage,
    permission: isBarred ? 'closed' : passage.permission,
    widthM: parseWidthM(tags['footway:width']) ?? passage.widthM,
    kerb: hasKerbAlong ? null : passage.kerb,
    kerbCm: hasKerbAlong ? null : passage.kerbCm,
    kind,
    name: nameOf(tags),
    traffic: isArea ? Traffic.none : trafficOf(tags),
    // An area that is driven over.
    sidewalk: isArea && trafficOf(tags) >= Traffic.driveway ? 'no' : 'unknown',
    surface: surfaceOf(
      tags,
      tags['footway:surface'],
      tags['footway:smoothness'],
    ),
    ...slopeOf(tags.incline),
    oneWay: Number(notBackwards) - Number(notForwards),
    tier: tierOf(tags),
    indoor: isSet(tags.indoor) || tags.highway === 'corridor' || isHall(tags),
    stepCount: Number.parseInt(tags.step_count ?? '', 10) || null,
    floors: levelsOf(tags),
  };
}

export function slopeOf(incline: string | undefined) {
  const {percent, rise} = parseSlope(incline);
  return {
    slopePercent: percent,
    rise,
    slopes: incline !== undefined && percent !== 0,
  };
}
