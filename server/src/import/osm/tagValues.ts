import {floorSchema, type Access, type CrossingKind} from '@navmap/core';

import type {Tags} from './extract';

const LEVEL = String.raw`[-+]?\d+(?:\.\d+)?`;
const LEVEL_OR_RANGE = new RegExp(`^(${LEVEL})(?:\\s*-\\s*(${LEVEL}))?$`);

const isLevel = (level: number) =>
  floorSchema.safeParse(Math.trunc(level)).success;

/** Reads `1`, `0;-1`, `-1-3` and `-0.5` into ascending levels. What is no level is skipped. */
export function parseLevels(value: string | undefined): number[] {
  if (value === undefined) {
    return [];
  }
  const levels = new Set<number>();
  // A comma separates levels, except in a half level such as `0,5`.
  for (const part of value.replace(/^(-?[0-3]),5$/, '$1.5').split(/[;,]/)) {
    const [, from, to = from] = LEVEL_OR_RANGE.exec(part.trim()) ?? [];
    const low = Math.min(Number(from), Number(to));
    const high = Math.max(Number(from), Number(to));
    if (isLevel(low) && isLevel(high)) {
      levels.add(low).add(high);
      for (let level = Math.ceil(low); level < high; level++) {
        levels.add(level);
      }
    }
  }
  return [...levels].sort((a, b) => a - b);
}

/** Every level that an element is on, `repeat_on` included. */
export function levelsOf({level, repeat_on: repeats}: Tags): number[] {
  return parseLevels(repeats ? `${level ?? ''};${repeats}` : level);
}

/** The one whole floor that an element is on, else null. */
export function floorOf(tags: Tags): number | null {
  const levels = levelsOf(tags);
  return levels.length === 1 && Number.isInteger(levels[0]) ? levels[0] : null;
}

/** Reads a `wheelchair` value. */
export function parseAccess(value: string | undefined): Access {
  switch (value) {
    case 'yes':
    case 'designated':
      return 'yes';
    case 'limited':
    case 'no':
      return value;
    default:
      return 'unknown';
  }
}

export const isLift = (tags: Tags) =>
  tags.highway === 'elevator' ||
  tags.room === 'elevator' ||
  tags.indoor === 'elevator' ||
  (tags.indoor === 'room' && tags.elevator === 'yes') ||
  tags['building:part'] === 'elevator';

const CLOSED_TO_THE_PUBLIC =
  /^(private|no|delivery|employees|staff|residents|military|emergency)$/;

export const isClosedAccess = (value: string | undefined) =>
  CLOSED_TO_THE_PUBLIC.test(value ?? '');

/** Not for a member of the public on foot. */
export const isPrivate = ({access, foot}: Tags) =>
  isClosedAccess(foot ?? access);

export const isOutOfUse = (tags: Tags) =>
  tags.disused === 'yes' ||
  tags.abandoned === 'yes' ||
  /^(closed|off)$/.test(tags.opening_hours ?? '');

export const isUnderground = (tags: Tags) =>
  tags.location === 'underground' ||
  tags.tunnel === 'yes' ||
  parseLevels(tags.level).some(level => level < 0);

const OTHER_RAMP_USES = ['ramp:stroller', 'ramp:bicycle', 'ramp:luggage'];

/** What the `ramp` tags promise a wheelchair user. Undefined for no ramp, or a mere rail for prams or bicycles. */
export function rampAccess(tags: Tags): Access | undefined {
  const forWheelchairs = tags['ramp:wheelchair'];
  if (forWheelchairs !== undefined) {
    const access =
      forWheelchairs === 'separate' ? 'yes' : parseAccess(forWheelchairs);
    return access === 'no' ? undefined : access;
  }
  const isForOthers = OTHER_RAMP_USES.some(key => (tags[key] ?? 'no') !== 'no');
  return /^(yes|separate)$/.test(tags.ramp ?? '') && !isForOthers
    ? 'unknown'
    : undefined;
}

export function crossingOf(tags: Tags): CrossingKind | null {
  const {crossing, 'crossing:markings': markings} = tags;
  if (crossing === 'no') {
    return 'unmarked';
  }
  if (
    crossing?.includes('traffic_signals') ||
    tags['crossing:signals'] === 'yes'
  ) {
    const sound = tags['traffic_signals:sound'];
    return sound === 'yes' || sound === 'walk' ? 'sound' : 'signals';
  }
  if (markings === 'no' || crossing === 'unmarked' || crossing === 'informal') {
    return 'unmarked';
  }
  if ([crossing, markings, tags.crossing_ref].includes('zebra')) {
    return 'zebra';
  }
  if (markings || crossing === 'marked' || crossing === 'uncontrolled') {
    return 'marked';
  }
  return crossing || tags.highway === 'crossing' ? 'unknown' : null;
}
