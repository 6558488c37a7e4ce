import type {Access} from '@navmap/core';
import {metresBetween, widened} from '@navmap/engine';

import type {Tags} from '../extract';
import {holds, type MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {ElementIndex} from '../indexed/indexes';
import {isLift, levelsOf, parseAccess} from '../vocabulary';
import {finding, isOpenToAll, mention, type Finding} from './finding';

/** No two shafts are as close as this. */
const SAME_SHAFT_M = 1;
const LARGEST_FIRST = ['area', 'line', 'node'];
const WORST_FIRST: Access[] = ['no', 'limited', 'yes'];

export function worstKnown(states: Access[]): Access {
  return WORST_FIRST.find(state => states.includes(state)) ?? 'unknown';
}

function isSameShaft(larger: MapElement, smaller: MapElement): boolean {
  // Two outlines that share a wall are two lifts.
  const shareNode =
    smaller.shape !== 'area' &&
    smaller.nodes.some(node => larger.nodes.includes(node));
  return (
    shareNode ||
    holds(larger, smaller) ||
    metresBetween(larger.point, smaller.point) < SAME_SHAFT_M
  );
}

/** One lift may be an outline on each floor, with a line or a node inside. Each shaft ends on its smallest element. */
function shaftsOf(lifts: MapElement[]): MapElement[][] {
  const ordered = LARGEST_FIRST.flatMap(shape =>
    lifts.filter(lift => lift.shape === shape),
  );
  const index = new ElementIndex(ordered);
  const shafts = new Map<MapElement, MapElement[]>();
  for (const lift of ordered) {
    const {ref} = lift.tags;

    const shaft = index
      .touching(widened(lift.box, SAME_SHAFT_M))
      .filter(other => isSameShaft(other, lift))
      .map(other => shafts.get(other))
      .find(members =>
        members?.every(({tags}) => !ref || (tags.ref ?? ref) === ref),
      );
    shaft?.push(lift);
    shafts.set(lift, shaft ?? [lift]);
  }
  return [...new Set(shafts.values())];
}

export function mappedLifts(map: IndexedMap): Finding[] {
  return shaftsOf(
    map.tagged('highway room indoor stairwell building:part', isLift),
  )
    .filter(members => members.every(({tags}) => isOpenToAll(tags)))
    .map(members => {
      const tags: Tags = Object.assign({}, ...members.map(lift => lift.tags), {
        level: members.flatMap(lift => levelsOf(lift.tags)).join(';'),
      });
      const access = worstKnown(
        members.map(lift => parseAccess(lift.tags.wheelchair)),
      );
      const isForGoods = tags.goods === 'designated' && 'Goods lift';
      return {
        ...finding('lift', members.at(-1)!, access, tags, isForGoods),
        members,
      };
    });
}

export function mentionedLift(element: MapElement, tags: Tags) {
  const isMentioned = /^(yes|wheelchair)$/.test(tags.elevator ?? '');
  const access = tags.elevator === 'wheelchair' ? 'yes' : 'unknown';
  return isMentioned ? mention('lift', element, access, {}) : undefined;
}
