import {z} from 'zod';

import {latLngSchema} from './common';

const busStopSchema = latLngSchema.extend({
  id: z.string(),
  name: z.string(),
  distanceM: z.number(),
  lineNames: z.array(z.string()),
  /** Where its buses go, which tells apart the stops on the two sides of a road. */
  headsigns: z.array(z.string()),
});
export type BusStop = z.infer<typeof busStopSchema>;

export const busStopsAnswerSchema = z.object({stops: z.array(busStopSchema)});
export type BusStopsAnswer = z.infer<typeof busStopsAnswerSchema>;

const arrivalSchema = z.object({
  lineId: z.string(),
  lineName: z.string(),
  headsign: z.string(),
  /** Differs for each run of a frequency-based trip. */
  tripId: z.string(),
  etaS: z.int(),
  /** 1 means that this stop is the bus's next; null, that the feed does not say where it is. */
  stopsAway: z.int().nullable(),
  source: z.enum(['live', 'scheduled']),
  /** Null for a scheduled time. */
  ageS: z.int().nullable(),
  stale: z.boolean(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const arrivalsAnswerSchema = z.object({
  arrivals: z.array(arrivalSchema),
  timetableEnded: z.boolean(),
  /** `down`: a live feed is set up but is not answering. */
  feed: z.enum(['none', 'live', 'simulated', 'down']),
});
export type ArrivalsAnswer = z.infer<typeof arrivalsAnswerSchema>;

export const BUS_STALE_AFTER_S = 90;
