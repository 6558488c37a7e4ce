import {
  between,
  CARRIAGEWAY_HALF_M,
  leftOf,
  metresBetween,
  nearestFloor,
  type ObstacleMap,
} from '@navmap/engine';

import type {Draft, Segment} from './Draft';
import type {Street} from './readStreet';

const LOOK_EVERY_M = 20;

/** Whether someone who crosses the segment, anywhere along it, may cross tracks. */
function hasTracksAlong({from, to, way}: Segment, tracks: ObstacleMap) {
  const looks = Math.ceil(metresBetween(from, to) / LOOK_EVERY_M);
  for (let look = 0.5; look < looks; look++) {
    const middle = between(from, to, look / looks);
    const left = leftOf(middle, from, to, CARRIAGEWAY_HALF_M);
    const right = leftOf(middle, from, to, -CARRIAGEWAY_HALF_M);
    if (tracks.blocker(left, right, nearestFloor(way, 0))) {
      return true;
    }
  }
  return false;
}

/** A change of side is on no drawn way, so only the street itself can tell of the tracks that it passes over. */
export function markStreetTracks(draft: Draft, tracks: ObstacleMap) {
  const withTracks = new Map<Street, Street>();
  for (const segment of draft.segments) {
    const {street} = segment;
    if (street && hasTracksAlong(segment, tracks)) {
      segment.street = withTracks.get(street) ?? {
        ...street,
        crossing: {...street.crossing, rails: 'tram'},
      };
      withTracks.set(street, segment.street);
    }
  }
}
