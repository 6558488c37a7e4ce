import type {Place} from '@navmap/core';

import type {Tags} from '../extract';
import {oneLine} from '../notes';
import {floorOf} from '../vocabulary';

/** `alt_name`, `name:sv` and `old_name:de`, but not `name:etymology` or `name:left`. */
const NAME_KEY =
  /^(brand|((alt|old|short|official|loc|reg|nat|int|uic)_)?name)(:[a-z]{2,3}([-_][A-Za-z]+)?)?$/;

/** Records leave out what is not known, so that answers stay small. */
export function known<T extends object>(fields: T): Partial<T> {
  const kept: Partial<T> = {};
  for (const key in fields) {
    if (fields[key] !== undefined) {
      kept[key] = fields[key];
    }
  }
  return kept;
}

export function otherNamesOf(name: string, ...tagSets: Tags[]) {
  const names = new Set<string>();
  for (const tags of tagSets) {
    for (const key in tags) {
      if (NAME_KEY.test(key) && tags[key] !== name) {
        tags[key]!.split(';').forEach(one => names.add(oneLine(one)));
      }
    }
  }
  names.delete(name);
  names.delete('');
  return names.size > 0 ? [...names] : undefined;
}

function phoneOf(tags: Tags) {
  const numbers =
    tags.phone ??
    tags['contact:phone'] ??
    tags.mobile ??
    tags['contact:mobile'];
  // Other text, such as "ask at the desk", cannot be dialled.
  return /^\s*(\+?[\d(][\d ()./-]{2,}\d)\s*([;,]|$)/.exec(numbers ?? '')?.[1];
}

/** What any kind of place may have, beyond its name and position. */
export function placeFacts(name: string, tags: Tags): Partial<Place> {
  return known({
    floor: floorOf(tags) ?? undefined,
    phone: phoneOf(tags),
    openingHours: tags.opening_hours,
    otherNames: otherNamesOf(name, tags),
  });
}
