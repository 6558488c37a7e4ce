import {capitalised, compassPoint} from '@navmap/core';
import {
  bearingBetween,
  boxCentre,
  boxOf,
  groupBy,
  type XY,
} from '@navmap/engine';

import type {IndexedMap} from '../indexed/IndexedMap';
import {oneLine} from '../notes';
import {streetOf} from '../places/addresses';
import {useOf} from '../places/categories';
import type {Site} from '../places/findSites';
import {isShopDoor} from './doorTags';
import type {Door} from './findDoors';

const FARTHEST_FACING_STREET_M = 40;

const isMain = ({node}: Door) => node.tags.entrance?.startsWith('main');

function kindOf(door: Door, hasMain: boolean): string {
  const {tags} = door.node;
  if (isMain(door)) {
    return 'main entrance';
  }
  if (isShopDoor(tags)) {
    return 'shop entrance';
  }
  return hasMain || /^(side|secondary)/.test(tags.entrance ?? '')
    ? 'side entrance'
    : 'entrance';
}

/** "on Markt", "on the north side" */
export function whereWords(map: IndexedMap, site: Site, point: XY): string {
  const street = map.streetAt(point, FARTHEST_FACING_STREET_M);
  const outline = site.building ?? site.element;
  if (street || outline.shape === 'node') {
    return street ? `on ${street}` : '';
  }
  return `on the ${compassPoint(bearingBetween(boxCentre(outline.box), point))} side`;
}

function nameOf(map: IndexedMap, site: Site, door: Door, hasMain: boolean) {
  const {tags, point, nodes} = door.node;
  const mapped = tags.name && oneLine(tags.name);
  if (mapped && mapped !== site.name) {
    const {ref = ''} = tags;
    const label = mapped.includes(ref) ? mapped : `${mapped} ${ref}`;
    return door.shared ? `Building's entrance, ${label}` : label;
  }
  const {nodeLists = [], outerRings = 0} = site.building ?? {};
  const inCourtyard = nodeLists
    .slice(outerRings)
    .some(ring => ring.includes(nodes[0]));
  const street = streetOf(tags);
  const where = street ? `on ${street}` : whereWords(map, site, point);
  // The ref of a door that is also a shop is the shop's.
  const words =
    tags.ref && !useOf(tags)
      ? `${isMain(door) ? 'main entrance' : 'entrance'} ${tags.ref}`
      : `${kindOf(door, hasMain)} ${inCourtyard ? 'in the courtyard' : where}`;
  return oneLine(door.shared ? `Building's ${words}` : capitalised(words));
}

/** Tells doors of one name apart by where they are: "north end", "2 of 3 from the west". */
function positionWords(points: XY[]): string[] {
  const [west, south, east, north] = boxOf(points);
  const runsEast = east - west >= north - south;
  const [first, last] = runsEast ? ['west', 'east'] : ['north', 'south'];
  const along = (at: number) => (runsEast ? points[at].x : -points[at].y);
  const order = [...points.keys()].sort((a, b) => along(a) - along(b));
  const words: string[] = [];
  order.forEach((at, rank) => {
    words[at] =
      points.length === 2
        ? `${rank === 0 ? first : last} door`
        : `${rank + 1} of ${points.length} from the ${first}`;
  });
  return words;
}

/** One name for each of a place's doors, no two alike. */
export function doorNames(map: IndexedMap, site: Site, doors: Door[]): string[] {
  const hasMain = doors.some(isMain);
  const names = doors.map(door => nameOf(map, site, door, hasMain));
  for (const alike of groupBy(names.keys(), at =>
    names[at].toLowerCase(),
  ).values()) {
    if (alike.length > 1) {
      const positions = positionWords(alike.map(at => doors[at].node.point));
      alike.forEach((at, rank) => (names[at] += `, ${positions[rank]}`));
    }
  }
  return names;
}
