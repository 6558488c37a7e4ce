import {LIMITS} from '@navmap/core';
import type {Way} from '@navmap/engine';

import type {Tags} from '../extract';
import {isSet} from './values';

const LEVEL = String.raw`[-+]?\d+(?:\.\d+)?`;
const LEVEL_OR_RANGE = new RegExp(`^(${LEVEL})(?:\\s*-\\s*(${LEVEL}))?$`);

const isLevel = (level: number) =>
  Math.trunc(level) >= LIMITS.lowestFloor &&
  Math.trunc(level) <= LIMITS.highestFloor;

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
export function levelsOf(tags: Tags): number[] {
  const {level = tags.floor, repeat_on: repeats} = tags;
  return parseLevels(repeats ? `${level ?? ''};${repeats}` : level);
}

/** The one whole floor that an element is on, else null. */
export function floorOf(tags: Tags): number | null {
  const levels = levelsOf(tags);
  return levels.length === 1 && Number.isInteger(levels[0]) ? levels[0] : null;
}

export const isUnderground = (tags: Tags) =>
  tags.location === 'underground' ||
  tags.tunnel === 'yes' ||
  parseLevels(tags.level).some(level => level < 0);

export function tierOf(tags: Tags): Way['tier'] {
  const layer = Number(tags.layer ?? 0);
  if (
    (isSet(tags.tunnel) && tags.tunnel !== 'building_passage') ||
    tags.location === 'underground' ||
    // Layer -1 alone is often a street that passes under a bridge.
    layer < -1 ||
    (layer < 0 && (isSet(tags.indoor) || isSet(tags.covered)))
  ) {
    return 'tunnel';
  }
  return isSet(tags.bridge) || layer > 0 ? 'bridge' : 'ground';
}

export const isLift = (tags: Tags) =>
  tags.highway === 'elevator' ||
  tags.room === 'elevator' ||
  tags.indoor === 'elevator' ||
  tags.stairwell === 'elevator' ||
  (tags.indoor === 'room' && tags.elevator === 'yes') ||
  tags['building:part'] === 'elevator';

/** A room or an area that holds stairs. */
export const isStairwell = (tags: Tags) =>
  !tags.highway &&
  !isLift(tags) &&
  (isSet(tags.stairs) ||
    isSet(tags.stairwell) ||
    [tags.room, tags.indoor, tags['building:part']].some(
      value => value === 'stairs' || value === 'staircase',
    ));

/** An outline that is all steps. */
export const isSteppedArea = (tags: Tags) =>
  tags['area:highway'] === 'steps' ||
  tags.landuse === 'steps' ||
  tags.leisure === 'bleachers' ||
  tags['building:part'] === 'steps' ||
  (tags.highway === 'steps' && tags.area === 'yes');

export const hasSteps = (tags: Tags) =>
  tags.highway === 'steps' ||
  isSet(tags.stairs) ||
  isSet(tags.steps) ||
  isSet(tags['building_entrance:steps']) ||
  Number.parseFloat(tags.step_count ?? tags['entrance:step_count'] ?? '') > 0;
