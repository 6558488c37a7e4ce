import {counted, type Access} from '@navmap/core';

import type {Tags} from '../extract';
import {keyWords, mappersWords, noteOf} from '../notes';
import {isOutOfUse, isPrivate, parseAccess, rampAccess} from '../tagValues';

/** Any other kind is an exit, or an emergency, service, garage, staircase or home door. */
const PUBLIC_KIND =
  /^(yes|main|main_entrance|entrance|secondary|secondary_entrance|side|shop|restaurant|office|gate)$/;
const ONLY_FOR_SOME = /^(exit|emergency|service|garage|staircase|home)$/;

export const isStationDoor = ({railway}: Tags) =>
  railway === 'subway_entrance' || railway === 'train_station_entrance';

export const isShopDoor = ({entrance}: Tags) =>
  entrance === 'shop' || entrance === 'restaurant';

/** `ofRoom`: an indoor room's doors are tagged `door`, and seldom `entrance`. */
export function isPublicDoor(tags: Tags, ofRoom = false): boolean {
  const isImplied =
    isStationDoor(tags) ||
    tags.building === 'entrance' ||
    (ofRoom && (tags.door !== undefined || tags.indoor === 'door'));
  const kinds = (tags.entrance ?? (isImplied ? 'yes' : '')).split(';');
  return (
    kinds.every(kind => PUBLIC_KIND.test(kind.trim())) &&
    !ONLY_FOR_SOME.test(tags.door ?? '') &&
    tags.exit !== 'emergency' &&
    !/^(parking_entrance|toilets)$/.test(tags.amenity ?? '') &&
    tags['addr:flats'] === undefined &&
    tags.locked !== 'yes' &&
    !isPrivate(tags) &&
    !isOutOfUse(tags)
  );
}

function stepCountOf(tags: Tags): number | undefined {
  const count =
    tags.step_count ??
    tags['entrance:step_count'] ??
    tags['wheelchair:step_count'];
  return count && /^\d+$/.test(count) ? Number(count) : undefined;
}

/** A bare `ramp=yes` may be a rail for prams, so it counts only where wheelchairs are said to get in. */
function hasWheelchairRamp(tags: Tags): boolean {
  const ramp = rampAccess(tags);
  return (
    ramp === 'yes' ||
    (ramp === 'unknown' && parseAccess(tags.wheelchair) === 'yes')
  );
}

export function doorAccess(tags: Tags): {access: Access; stepFree: boolean} {
  const said = parseAccess(tags.wheelchair);
  const steps = stepCountOf(tags);
  if (steps && !hasWheelchairRamp(tags)) {
    // `yes` is spoken as "step-free", which counted steps contradict.
    const unsaid = rampAccess(tags) ? 'unknown' : 'no';
    return {
      access: said === 'yes' ? 'limited' : said === 'unknown' ? unsaid : said,
      stepFree: false,
    };
  }
  const isRamped = said === 'unknown' && hasWheelchairRamp(tags);
  return {access: said, stepFree: said === 'yes' || steps === 0 || isRamped};
}

function openingWords({automatic_door: automatic, door}: Tags) {
  if (door === 'revolving') {
    return 'Revolving door';
  }
  if (automatic === 'button') {
    return 'Opens with a button';
  }
  return automatic && automatic !== 'no' && 'Automatic door';
}

export function doorNote(tags: Tags): string {
  const steps = stepCountOf(tags) ?? 0;
  const width = tags['door:width'] ?? tags.width;
  return noteOf(
    steps > 0 && counted(steps, 'step'),
    hasWheelchairRamp(tags) && 'Has a wheelchair ramp',
    openingWords(tags),
    width && `Width ${/^[0-4]([.,]\d+)?$/.test(width) ? `${width} m` : width}`,
    keyWords(tags),
    ...mappersWords(tags),
  );
}
