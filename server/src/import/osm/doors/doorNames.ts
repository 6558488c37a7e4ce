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
import {houseNumberOf, streetOf} from '../places/addresses';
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

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

function rankWords(rank: number, count: number): string {
  const fromRight = count - 1 - rank;
  if (rank === 0 || fromRight === 0) {
    return rank === 0 ? 'left-hand door' : 'right-hand door';
  }
  if (count === 3) {
    return 'middle door';
  }
  const [nth, side] = rank <= fromRight ? [rank, 'left'] : [fromRight, 'right'];
  return nth < ORDINALS.length
    ? `${ORDINALS[nth]} door from the ${side}`
    : `door ${nth + 1} from the ${side}`;
}

/** Tells doors of one name apart by their house numbers, else as someone who faces them finds them. */
function tellingWords(map: IndexedMap, site: Site, doors: Door[]): string[] {
  const numbers = doors.map(({node}) => houseNumberOf(node.tags));
  if (numbers.every(Boolean) && new Set(numbers).size === doors.length) {
    return numbers.map(number => `number ${number}`);
  }
  const points = doors.map(({node}) => node.point);
  const middle = boxCentre(boxOf(points));
  const inside = (site.building ?? site.element).point;
  const outside = map.streetIndex.nearest(
    middle,
    FARTHEST_FACING_STREET_M,
  )?.point;
  const [from, to] = outside ? [outside, middle] : [middle, inside];
  const rightward = (at: number) =>
    points[at].x * (to.y - from.y) - points[at].y * (to.x - from.x);
  const words: string[] = [];
  [...points.keys()]
    .sort((a, b) => rightward(a) - rightward(b))
    .forEach((at, rank) => (words[at] = rankWords(rank, points.length)));
  return words;
}

/** One name for each of a place's doors, no two alike. */
export function doorNames(
  map: IndexedMap,
  site: Site,
  doors: Door[],
): string[] {
  const hasMain = doors.some(isMain);
  const names = doors.map(door => nameOf(map, site, door, hasMain));
  for (const alike of groupBy(names.keys(), at =>
    names[at].toLowerCase(),
  ).values()) {
    if (alike.length > 1) {
      const positions = tellingWords(
        map,
        site,
        alike.map(at => doors[at]),
      );
      alike.forEach((at, rank) => (names[at] += `, ${positions[rank]}`));
    }
  }
  return names;
}
