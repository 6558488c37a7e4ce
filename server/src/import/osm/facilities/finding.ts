import type {Access, FacilityType} from '@navmap/core';
import type {XY} from '@navmap/engine';

import type {Tags} from '../extract';
import type {MapElement} from '../indexed/MapElement';
import {feeWords, keyWords, levelWords, mappersWords, noteOf} from '../notes';
import {floorOf, isOutOfUse, isPrivate, levelsOf} from '../vocabulary';

/** A facility before it has an id and a place. */
export interface Finding {
  type: Exclude<FacilityType, 'entrance'>;
  /** The element that maps it, or whose tags mention it. */
  element: MapElement;
  /** All the elements that it is drawn with. */
  members: MapElement[];
  /** Only mentioned in another thing's tags, so its exact spot is not known. */
  mentioned: boolean;
  point: XY;
  floor: number | null;
  access: Access;
  note: string;
  openingHours?: string;
}

export const isOpenToAll = (tags: Tags) =>
  !isPrivate(tags) && !isOutOfUse(tags);

/** `tags` are the facility's own, and give the floor, fee, key and hours. */
export function finding(
  type: Finding['type'],
  element: MapElement,
  access: Access,
  tags: Tags,
  ...details: Parameters<typeof noteOf>
): Finding {
  const floor = floorOf(tags);
  return {
    type,
    element,
    members: [element],
    mentioned: false,
    point: element.point,
    floor,
    openingHours: tags.opening_hours,
    access,
    note: noteOf(
      ...details,
      floor === null && levelWords(levelsOf(tags)),
      tags.access === 'customers' && 'For customers',
      feeWords(tags),
      keyWords(tags),
      ...mappersWords(tags),
    ),
  };
}

export const mention = (...given: Parameters<typeof finding>): Finding => ({
  ...finding(...given),
  mentioned: true,
});
