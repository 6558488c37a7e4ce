// Indoors, what stands in a hall is seldom tied to its outline.
import {
  BoxIndex,
  boxOf,
  closestOn,
  isFlight,
  metresBetween,
  PLAIN_NODE,
  ringsContain,
} from '@navmap/engine';

import {isLift, levelsOf} from '../osm/vocabulary';
import type {Draft, Joint} from './Draft';
import {floorAtEnd} from './floorHints';
import type {Square} from './squares';

/** A path that stops this close to a hall on its own floor was meant to meet it. */
const NEAR_MISS_M = 1;

/** The floors on which a lift, a flight or a path ends at the joint with nothing drawn onward. */
function looseFloors(joint: Joint): number[] {
  if (joint.node !== PLAIN_NODE && isLift(joint.tags)) {
    return levelsOf(joint.tags);
  }
  if (joint.segments.length !== 1) {
    return [];
  }
  const [only] = joint.segments;
  const {floors} = only.way;
  if (floors.length > 1) {
    return [floorAtEnd(only, joint)];
  }
  // The head of a few steps within one floor is not at the hall's height.
  return isFlight(only.way) ? [] : floors;
}

function closeNearMiss(draft: Draft, {rings, source}: Square, end: Joint) {
  const [path] = end.segments;
  for (const ring of rings) {
    for (const [i, corner] of ring.entries()) {
      const edge = corner.segments.find(
        segment => segment.source === source && segment.from === corner,
      );
      const at = edge && closestOn(edge.from, edge.to, end);
      if (
        at &&
        edge.to === ring[(i + 1) % ring.length] &&
        metresBetween(at, end) <= NEAR_MISS_M
      ) {
        const joint = draft.cut(edge, at).from;
        ring.splice(i + 1, 0, joint);
        draft.connect(end, joint, path.way, path.source);
        return;
      }
    }
  }
}

/** For each square, the ends that lie loose within it on its own floor. Those that stop just short of it are led up to it. */
export function findLooseEnds(draft: Draft, squares: Square[]): Joint[][] {
  const loose = new BoxIndex(
    draft.joints.filter(joint => looseFloors(joint).length > 0),
    joint => boxOf([joint]),
  );
  return squares.map(square => {
    const {way, rings} = square;
    const closed = rings.map(ring => [...ring, ring[0]]);
    const [west, south, east, north] = boxOf(rings.flat());
    return loose
      .along({x: west, y: south}, {x: east, y: north}, NEAR_MISS_M)
      .filter(
        joint =>
          way.floors.length === 1 &&
          looseFloors(joint).includes(way.floors[0]) &&
          !rings.some(ring => ring.includes(joint)),
      )
      .filter(joint => {
        const isWithin = ringsContain(closed, joint);
        // A platform's edge is a drop.
        if (
          !isWithin &&
          way.kind === 'square' &&
          !isLift(joint.tags) &&
          joint.segments[0].way.kind === 'path'
        ) {
          closeNearMiss(draft, square, joint);
        }
        return isWithin;
      });
  });
}
