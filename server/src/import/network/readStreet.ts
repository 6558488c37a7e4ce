import {PLAIN_CROSSING, type Crossing, type Way} from '@navmap/engine';

import type {Tags} from '../osm/extract';
import {
  forbidsCrossing,
  isSet,
  oneOf,
  parseAccess,
  parsePermission,
  parseWidthM,
} from '../osm/vocabulary';
import {slopeOf} from './readWay';
import {surfaceOf} from './surfaces';

/** A road with two sides. */
export interface Street {
  /** Left and right, in its own direction. */
  sides: [Way, Way];
  /** Its carriageway, from left to right. */
  crossing: Crossing;
  /** It may be crossed only where a crossing is mapped. */
  forbidsCrossing: boolean;
}

const isNone = oneOf('no none');
const isCycleLane = oneOf('lane track opposite_lane opposite_track');
const isMotorway = oneOf('motorway motorway_link');

function sidewalkOf(tags: Tags, side: string, other: string): Way['sidewalk'] {
  const both = tags['sidewalk:both'] ?? tags.sidewalk;
  const value = tags[`sidewalk:${side}`] ?? (both === other ? 'no' : both);
  if (value === undefined || value === 'separate') {
    return value ?? 'unknown';
  }
  return isNone(value) ? 'no' : 'yes';
}

function readSide(tags: Tags, road: Way, side: -1 | 1): Way {
  const [name, other] = side < 0 ? ['left', 'right'] : ['right', 'left'];
  const own = (key: string) =>
    tags[`sidewalk:${name}:${key}`] ??
    tags[`sidewalk:both:${key}`] ??
    tags[`sidewalk:${key}`];
  const access = own('foot') ?? own('access') ?? tags[`foot:${name}`];
  const wheelchair = own('wheelchair');
  return {
    ...road,
    side,
    sidewalk: sidewalkOf(tags, name, other),
    permission:
      road.permission === 'public' ? parsePermission(access) : road.permission,
    wheelchair: wheelchair ? parseAccess(wheelchair) : road.wheelchair,
    widthM: parseWidthM(own('width') ?? own('est_width')) ?? road.widthM,
    tactile: road.tactile || own('tactile_paving') === 'yes',
    surface: surfaceOf(
      tags,
      own('surface') ?? tags['footway:surface'],
      own('smoothness') ?? tags['footway:smoothness'],
    ),
    ...slopeOf(own('incline') ?? tags.incline),
  };
}

function trafficDirection({oneway, junction, highway}: Tags): number {
  if (oneway === '-1') {
    return -1;
  }
  const isImplied = junction === 'roundabout' || isMotorway(highway);
  return Number(oneway === 'yes' || (isImplied && oneway === undefined));
}

export const readStreet = (tags: Tags, road: Way): Street => ({
  sides: [readSide(tags, road, -1), readSide(tags, road, 1)],
  crossing: {
    ...PLAIN_CROSSING,
    traffic: road.traffic,
    name: road.name,
    cycleLane: ['', ':both', ':left', ':right'].some(side =>
      isCycleLane(tags[`cycleway${side}`]),
    ),
    rails: isSet(tags.embedded_rails) ? 'tram' : null,
    // Someone who crosses from the left has traffic that runs forwards coming from her right.
    trafficFrom: hasContraflow(tags) ? 0 : trafficDirection(tags),
  },
  forbidsCrossing:
    forbidsCrossing(tags) || isMotorway(tags.highway) || isSet(tags.motorroad),
});

/** Buses or cycles come the other way, so she must not be told to listen to one side only. */
const hasContraflow = (tags: Tags) =>
  ['bicycle', 'bus', 'psv'].some(mode => tags[`oneway:${mode}`] === 'no') ||
  ['cycleway', 'cycleway:left', 'cycleway:right', 'busway'].some(key =>
    tags[key]?.startsWith('opposite'),
  );

export const isOneWay = (tags: Tags) => trafficDirection(tags) !== 0;

/** A copy, to which what is learnt of one street can be added. */
export const named = (
  {sides: [left, right], crossing, forbidsCrossing: forbids}: Street,
  name: string,
): Street => ({
  sides: [
    {...left, name},
    {...right, name},
  ],
  crossing: {...crossing, name},
  forbidsCrossing: forbids,
});
