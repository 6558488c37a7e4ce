import type {NodeFacts, Passage} from '@navmap/engine';

import type {Tags} from '../osm/extract';
import {
  barrierOf,
  conditionsOf,
  dangerOf,
  footAccess,
  isLift,
  isOutOfUse,
  isSolid,
  isVenue,
  kerbOf,
  oneOf,
  parseAccess,
  parsePermission,
  parseSlope,
  parseWidthM,
  STEEP_PERCENT,
  timesOf,
} from '../osm/vocabulary';

const isMinorWork = oneOf('no minor widening');
const isForStaff = oneOf('service garage staircase home');
const isForEmergencies = oneOf('emergency');

/** What ways and nodes say in the same words. `byDefault` holds where no tag gives or refuses leave to pass. */
export function readPassage(
  tags: Tags,
  byDefault: Passage['permission'],
): Passage {
  const access = footAccess(tags);
  const tagged = access === undefined ? byDefault : parsePermission(access);
  const times = timesOf(tags, tagged === 'public');
  const isShut =
    isOutOfUse(tags) ||
    tags.locked === 'yes' ||
    (tags.construction !== undefined && !isMinorWork(tags.construction));
  const permission = times.opensAtTimes ? 'public' : tagged;
  const {kerb, kerbCm} = kerbOf(tags);
  return {
    permission: isShut ? 'closed' : permission,
    wheelchair: parseAccess(tags.wheelchair),
    widthM: parseWidthM(
      tags.width ?? tags.est_width,
      tags['maxwidth:physical'],
      tags.maxwidth,
      tags['door:width'],
      tags.opening,
      tags.spacing,
    ),
    kerb,
    kerbCm,
    slopePercent:
      tags.highway === 'incline_steep'
        ? STEEP_PERCENT
        : parseSlope(tags.incline).percent,
    tactile: tags.tactile_paving === 'yes',
    danger: dangerOf(tags),
    conditions: [
      ...conditionsOf(tags),
      ...(times.isUncertain ? (['hours'] as const) : []),
    ],
    periods: times.periods,
  };
}

/** A disused signal, or a kiosk with its hours, does not close the way that it is drawn on. */
const standsBeside = (tags: Tags) =>
  tags.barrier === undefined &&
  !isLift(tags) &&
  (isVenue(tags) || (tags.tourism ?? tags.highway) !== undefined);

export function readNode(tags: Tags): NodeFacts {
  const barrier = barrierOf(tags);
  const isStaffDoor = isForStaff(tags.entrance) ? 'private' : 'public';
  const passage = readPassage(
    tags,
    isSolid(barrier ?? undefined) ? 'closed' : isStaffDoor,
  );
  if (barrier === null && standsBeside(tags)) {
    passage.permission = isVenue(tags)
      ? 'public'
      : parsePermission(footAccess(tags));
    passage.conditions = [];
    if (tags.highway !== 'crossing') {
      // They describe the stop or the shop, and not the way past it.
      passage.periods = [];
      passage.wheelchair = 'unknown';
      passage.widthM = passage.kerb = passage.kerbCm = null;
    }
  }
  if (
    isForEmergencies(tags.entrance) ||
    isForEmergencies(tags.exit) ||
    tags.emergency === 'exit' ||
    tags['disused:highway'] === 'elevator'
  ) {
    passage.permission = 'closed';
  }
  return {...passage, barrier, crossing: null, signals: false};
}
