import type {Beacon} from '../contract';
import type {Utterance} from '../speech';
import type {Positioning} from './fusion';

/** A beacon can be heard from much farther, where its text would mislead. */
const ANNOUNCE_RANGE_M = 10;
const ANNOUNCE_INTERVAL_MS = 60_000;
const ANNOUNCEMENT_FRESH_MS = 5000;

/** The nearest beacon, if it is close and has not been announced within the last minute. */
export function beaconToAnnounce(
  {position, heard}: Positioning,
  announcedAt: ReadonlyMap<Beacon['id'], number>,
  now: number,
): Beacon | null {
  const nearest = heard.find(({beacon}) => beacon === position?.beacon);
  if (!nearest?.beacon.announceText || nearest.distanceM > ANNOUNCE_RANGE_M) {
    return null;
  }
  const lastAt = announcedAt.get(nearest.beacon.id) ?? -Infinity;
  return now - lastAt >= ANNOUNCE_INTERVAL_MS ? nearest.beacon : null;
}

/** The lowest priority, so that it is never spoken over a turn. */
export function beaconAnnouncement({announceText}: Beacon): Utterance {
  return {
    text: announceText,
    priority: 'info',
    topic: 'beacon',
    freshForMs: ANNOUNCEMENT_FRESH_MS,
  };
}
