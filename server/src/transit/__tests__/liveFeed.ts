import {transit_realtime as realtime} from 'gtfs-realtime-bindings';

import {decodeFeed} from '../decodeFeed';
import type {FeedState} from '../watchBusFeed';

export const NO_FEED = {
  current: (): FeedState => ({status: 'none', reports: []}),
};

/** Real GTFS-Realtime bytes. Enums may be given by name. */
export function encodeFeed(
  timestamp: number | undefined,
  entities: object[],
  incrementality = 'FULL_DATASET',
) {
  const message = realtime.FeedMessage.fromObject({
    header: {gtfsRealtimeVersion: '2.0', timestamp, incrementality},
    entity: entities.map((entity, i) => ({id: `${i}`, ...entity})),
  });
  return realtime.FeedMessage.encode(message).finish();
}

export function feedOf(fetchedS: number, ...messages: Uint8Array[]) {
  const state: FeedState = {
    status: 'live',
    reports: messages.map(bytes => decodeFeed(bytes, fetchedS)),
  };
  return {current: () => state};
}
