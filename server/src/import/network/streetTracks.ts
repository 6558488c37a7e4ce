import {
  between,
  CARRIAGEWAY_HALF_M,
  isStreet,
  metresBetween,
  nearestFloor,
  type ObstacleMap,
} from '@navmap/engine';

import type {Draft, Segment} from './Draft';

const LOOK_EVERY_M = 20;

/** Whether someone who crosses the segment, anywhere along it, may cross tracks. */
function hasTracksAlong({from, to, way}: Segment, tracks: ObstacleMap) {
  const lengthM = metresBetween(from, to);
  const dx = ((to.y - from.y) / lengthM) * CARRIAGEWAY_HALF_M;
  const dy = ((from.x - to.x) / lengthM) * CARRIAGEWAY_HALF_M;
  const looks = Math.ceil(lengthM / LOOK_EVERY_M);
  const floor = nearestFloor(way, 0);
  for (let look = 0.5; look < looks; look++) {
    const {x, y} = between(from, to, look / looks);
    if (tracks.blocker({x: x - dx, y: y - dy}, {x: x + dx, y: y + dy}, floor)) {
      return true;
    }
  }
  return false;
}

/** A change of side is on no drawn way, so only the street itself can tell of the tracks that it passes over. */
export function markStreetTracks(draft: Draft, tracks: ObstacleMap) {
  for (const segment of draft.segments) {
    if (isStreet(segment.way) && hasTracksAlong(segment, tracks)) {
      segment.way = {...segment.way, hasTramTracks: true};
    }
  }
}
