import {Traffic, type RecordLink, type Way} from '@navmap/engine';

import type {Tags} from '../osm/extract';
import {isLift} from '../osm/tagValues';
import {parseSlope, parseWidthM} from './measures';
import {isSet, oneOf, readPassage, tierOf} from './readTags';

const isBigRoad = oneOf(
  'motorway motorway_link trunk trunk_link primary primary_link secondary secondary_link tertiary tertiary_link busway',
);
const isStreet = oneOf('residential unclassified living_street road');
const isFootway = oneOf(
  'footway path pedestrian steps corridor cycleway bridleway track platform crossing construction',
);
const needsLeaveToWalk = oneOf('motorway motorway_link busway bridleway');
const isDriveway = oneOf(
  'driveway parking_aisle drive-through emergency_access',
);
const isSoft = oneOf(
  'unpaved ground dirt earth soil grass grass_paver mud sand gravel pebblestone woodchips mulch snow ice rock stepping_stones',
);
const isCobbled = oneOf(
  'cobblestone sett unhewn_cobblestone cobblestone:flattened',
);
const isImpassable = oneOf('very_bad horrible very_horrible impassable');
const isSoftTrack = oneOf('grade3 grade4 grade5');
const isNone = oneOf('no none');

const isPlatform = (tags: Tags) =>
  tags.highway === 'platform' ||
  tags.railway === 'platform' ||
  tags.public_transport === 'platform';

/** A quick test that passes over buildings and land. */
export const mayBeWay = (tags: Tags) =>
  tags.highway !== undefined || isPlatform(tags) || isLift(tags);

function trafficOf({highway, service}: Tags): number {
  if (isBigRoad(highway)) {
    return Traffic.big;
  }
  if (isStreet(highway)) {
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
    return 'road';
  }
  if (highway === 'steps' || (highway && Number(tags.step_count) > 0)) {
    return isSet(tags.conveying) ? 'escalator' : 'stairs';
  }
  if (isPlatform(tags)) {
    return 'platform';
  }
  if (!isFootway(highway)) {
    return null;
  }
  if (isSet(tags.conveying)) {
    return 'travelator';
  }
  const roles = [highway, tags.footway, tags.cycleway, tags.path];
  if (roles.includes('crossing')) {
    return 'crossing';
  }
  if (isArea) {
    return 'square';
  }
  return roles.includes('sidewalk') ? 'sidewalk' : 'path';
}

/** What the tags say of the left sidewalk and of the right. */
function sidewalkTags(tags: Tags): (string | undefined)[] {
  const both = tags['sidewalk:both'] ?? tags.sidewalk;
  return [
    tags['sidewalk:left'] ?? (both === 'right' ? 'no' : both),
    tags['sidewalk:right'] ?? (both === 'left' ? 'no' : both),
  ];
}

function sidewalkSideOf(tags: Tags): number {
  const [left, right] = sidewalkTags(tags);
  return Number(isNone(left)) - Number(isNone(right));
}

function sidewalkOf(tags: Tags): Way['sidewalk'] {
  const sides = sidewalkTags(tags);
  if (sides.every(isNone)) {
    return 'no';
  }
  if (sides.some(side => side && side !== 'separate' && !isNone(side))) {
    return 'yes';
  }
  return sides.includes('separate') ? 'separate' : 'unknown';
}

/** Reads what a road says of its sidewalks, or a shared path of its walkers' half. */
function underfoot(key: string) {
  const keys = [
    'sidewalk:both',
    'sidewalk',
    'sidewalk:right',
    'sidewalk:left',
    'footway',
  ].map(part => `${part}:${key}`);
  return (tags: Tags) => {
    const found = keys.find(name => name in tags);
    return found && tags[found];
  };
}
const footSurface = underfoot('surface');
const footSmoothness = underfoot('smoothness');
const footWidth = underfoot('width');

function surfaceOf(tags: Tags): Way['surface'] {
  const surface = footSurface(tags) ?? tags.surface;
  const smoothness = footSmoothness(tags) ?? tags.smoothness;
  if (
    isSoft(surface) ||
    isImpassable(smoothness) ||
    isSet(tags.ford) ||
    (!surface && (isSoftTrack(tags.tracktype) || isSet(tags.sac_scale)))
  ) {
    return 'soft';
  }
  if (isCobbled(surface)) {
    return 'cobbles';
  }
  const mayBeUnmade = tags.highway === 'track' || tags.informal === 'yes';
  return smoothness === 'bad' || (!surface && mayBeUnmade) ? 'rough' : 'firm';
}

function oneWayOf(tags: Tags): number {
  const value = tags['oneway:foot'] ?? tags.conveying;
  if (value === 'forward' || tags['oneway:foot'] === 'yes') {
    return 1;
  }
  return value === 'backward' || value === '-1' ? -1 : 0;
}

/**
 * Null for what is no way at all. A way that is barred to walkers stays, marked closed,
 * as a route may have to cross it and a door may lie on it.
 */
export function readWay(
  tags: Tags,
  isArea: boolean,
  record: RecordLink | null,
): Way | null {
  const kind = kindOf(tags, isArea);
  if (kind === null) {
    return null;
  }
  const passage = readPassage(tags, record);
  const slope = parseSlope(tags.incline);
  const isBarred =
    tags.highway === 'construction' ||
    (!tags.foot && (needsLeaveToWalk(tags.highway) || isSet(tags.motorroad)));
  const sidewalk = kind === 'road' ? sidewalkOf(tags) : 'unknown';
  // Spreading `passage` would make these objects several times slower to build and to read.
  return {
    wheelchair: passage.wheelchair,
    tactile: passage.tactile,
    floors: passage.floors,
    record,
    permission: isBarred ? 'closed' : passage.permission,
    widthM: parseWidthM(footWidth(tags)) ?? passage.widthM,
    // On a road these describe its edges, which nobody walking along it crosses.
    kerb: kind === 'road' ? null : passage.kerb,
    crossing: kind === 'crossing' ? (passage.crossing ?? 'unknown') : null,
    kind,
    name: kind === 'lift' ? '' : (tags.name?.trim() ?? ''),
    borrowedName: false,
    traffic: trafficOf(tags),
    sidewalk,
    sidewalkSide: kind === 'road' ? sidewalkSideOf(tags) : 0,
    mayBeDivided:
      isBigRoad(tags.highway) &&
      sidewalk === 'unknown' &&
      (isSet(tags.oneway) || tags.junction === 'roundabout'),
    hasTramTracks: false,
    surface: surfaceOf(tags),
    slopePercent: slope.percent,
    longSlope: false,
    rise: slope.rise,
    oneWay: oneWayOf(tags),
    tier: tierOf(tags),
    indoor: isSet(tags.indoor) || tags.highway === 'corridor',
    stepCount: Number.parseInt(tags.step_count ?? '', 10) || null,
  };
}
