import {counted, type Access, doorKinds, type Entrance} from '@navmap/core';

import type {Tags} from '../extract';
import {keyWords, mappersWords, noteOf} from '../notes';
import {houseNumberOf} from '../places/addresses';
import {known} from '../places/placeFacts';
import {
  isDoor,
  isOutOfUse,
  isPrivate,
  parseAccess,
  rampAccess,
} from '../vocabulary';

/** Any other kind is an exit, or an emergency, service, garage, staircase or home door. */
const PUBLIC_KIND =
  /^(yes|main|main_entrance|entrance|secondary|secondary_entrance|side|shop|restaurant|office|gate)$/;
const HOUSE_KIND =
  /^(yes|main|main_entrance|entrance|secondary|side|home|staircase)$/;
const ONLY_FOR_SOME = /^(exit|emergency|service|garage|staircase|home)$/;

export const isStationDoor = ({railway}: Tags) =>
  railway === 'subway_entrance' || railway === 'train_station_entrance';

export const isShopDoor = ({entrance}: Tags) =>
  entrance === 'shop' || entrance === 'restaurant';

const isOnlyAnExit = ({exit}: Tags) => exit === 'emergency' || exit === 'only';

/** A door that someone who lives there, or visits, would use. It may be locked, and have a bell. */
export function isHouseDoor(tags: Tags): boolean {
  const kind = tags.entrance ?? (tags.building === 'entrance' ? 'yes' : '');
  return (
    HOUSE_KIND.test(kind) &&
    !/^(exit|emergency|service|garage|overhead)$/.test(tags.door ?? '') &&
    !isOnlyAnExit(tags) &&
    tags.amenity === undefined &&
    tags.access !== 'no' &&
    !isOutOfUse(tags)
  );
}

/** `ofRoom`: an indoor room's doors are tagged `door`, and seldom `entrance`. */
export function isPublicDoor(tags: Tags, ofRoom = false): boolean {
  const isImplied =
    isStationDoor(tags) ||
    tags.building === 'entrance' ||
    (ofRoom && isDoor(tags));
  const kinds = (tags.entrance ?? (isImplied ? 'yes' : '')).split(';');
  return (
    kinds.every(kind => PUBLIC_KIND.test(kind.trim())) &&
    !ONLY_FOR_SOME.test(tags.door ?? '') &&
    !isOnlyAnExit(tags) &&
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

function opensOf({automatic_door: automatic = 'no'}: Tags): Entrance['opens'] {
  if (automatic === 'no') {
    return undefined;
  }
  return /button/.test(automatic) ? 'button' : 'automatic';
}

export function doorFacts(tags: Tags) {
  const kind = tags.door === 'no' ? 'open' : tags.door;
  return known({
    doorKind: doorKinds.find(one => one === kind),
    opens: opensOf(tags),
    stepCount: stepCountOf(tags),
    houseNumber: houseNumberOf(tags),
  });
}

const OPENING_WORDS = {
  button: 'Opens with a button',
  automatic: 'Automatic door',
};

function openingWords(tags: Tags) {
  const opens = opensOf(tags);
  return tags.door === 'revolving'
    ? 'Revolving door'
    : opens && OPENING_WORDS[opens];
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
