import {isFlight, metresBetween} from '@navmap/engine';

import {otherEnd, type Joint, type Segment} from './Draft';

/** A longer run of path is a way in its own right. */
const LONGEST_LANDING_M = 40;

/**
 * Whether the door's own outdoor path leads to stairs and to nothing else. Such a door is at the height of its landing,
 * even where its node is also a corner of the square that the stairs stand on. Ask before the squares are added.
 */
export function isDoorOnLanding(door: Joint): boolean {
  if (door.node.barrier !== 'door') {
    return false;
  }
  const landing = new Set<Segment>(
    door.segments.filter(({way}) => !way.indoor),
  );
  const reached = new Set([door]);
  let lengthM = 0;
  let meetsStairs = false;
  for (const segment of landing) {
    if (isFlight(segment.way)) {
      meetsStairs = true;
      continue;
    }
    lengthM += metresBetween(segment.from, segment.to);
    if (lengthM > LONGEST_LANDING_M) {
      return false;
    }
    const far = otherEnd(
      segment,
      reached.has(segment.from) ? segment.from : segment.to,
    );
    reached.add(far);
    far.segments.forEach(next => landing.add(next));
  }
  return meetsStairs;
}
