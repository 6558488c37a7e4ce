import {tinyFeed} from '../../import/gtfs/__tests__/tinyFeed';
import {createBusService} from '../createBusService';
import type {Timetable} from '../timetable';
import type {FeedState} from '../watchBusFeed';
import {encodeFeed, feedOf} from './liveFeed';

export const at = (clock: string) =>
  Date.parse(`2025-06-10T${clock}+02:00`) / 1000;
export const trip = {tripId: 't', startDate: '20250610'};
export const update = (stopTimeUpdate: object[], more = {}) => ({
  tripUpdate: {trip, stopTimeUpdate, ...more},
});
export const late = (stopId: string, delay: number) => ({
  stopId,
  arrival: {delay},
});
export const due = (stopId: string, clock: string) => ({
  stopId,
  arrival: {time: at(clock)},
});
export const vehicle = (currentStopSequence: number, more = {}) => ({
  vehicle: {trip, currentStopSequence, ...more},
});

let line: Timetable;
beforeAll(async () => {
  line = await tinyFeed();
});

/** Today's buses at a stop, with the feed made at `clock` and read `laterS` after. */
export function answerAt(
  stop: string,
  clock: string,
  entities: object[],
  {timetable = line, laterS = 0, status = 'live' as FeedState['status']} = {},
) {
  const {reports} = feedOf(
    at(clock),
    encodeFeed(at(clock), entities),
  ).current();
  return createBusService(
    timetable,
    {current: () => ({status, reports})},
    () => (at(clock) + laterS) * 1000,
  ).arrivals(stop)!;
}

export const busesAt = (...question: Parameters<typeof answerAt>) =>
  answerAt(...question).arrivals;
