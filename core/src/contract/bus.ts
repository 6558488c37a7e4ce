import {z} from 'zod';

import {accessSchema, latLngSchema} from './common';

const busStopSchema = latLngSchema.extend({
  id: z.string(),
  name: z.string(),
  /** The name spelled out for a speech engine, where the operator gives that. */
  spokenName: z.string().optional(),
  /** The place to ask a route to. A stop outside the map has none. */
  placeId: z.string().optional(),
  /** Whether a wheelchair can board here. */
  access: accessSchema,
  distanceM: z.number(),
  lineNames: z.array(z.string()),
  /** Where its buses go, the commonest first. It tells apart the stops on the two sides of a road. */
  headsigns: z.array(z.string()),
});
export type BusStop = z.infer<typeof busStopSchema>;

export const busStopsAnswerSchema = z.object({
  stops: z.array(busStopSchema),
  /** How many more are in range, where the list is cut short. */
  more: z.int().optional(),
  /** The city has no timetable, so an empty list says nothing about its stops. */
  noTimetable: z.literal(true).optional(),
});
export type BusStopsAnswer = z.infer<typeof busStopsAnswerSchema>;

const arrivalSchema = z.object({
  lineId: z.string(),
  lineName: z.string(),
  headsign: z.string(),
  /** Differs for each run of a frequency-based trip. */
  tripId: z.string(),
  /** Whether this bus takes a wheelchair. */
  access: accessSchema,
  /** Where waiting at the stop is not enough: it must be booked or hailed, or is for pupils. */
  boarding: z.enum(['book', 'hail', 'school']).optional(),
  etaS: z.int(),
  /** 1 means that this stop is the bus's next; null, that the feed does not say where it is. */
  stopsAway: z.int().nullable(),
  /** The feed has just put the bus at this stop, or pulling in to it. */
  atStop: z.literal(true).optional(),
  source: z.enum(['live', 'scheduled']),
  /** Null for a scheduled time. */
  ageS: z.int().nullable(),
  stale: z.boolean(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const arrivalsAnswerSchema = z.object({
  arrivals: z.array(arrivalSchema),
  /** The names of lines with buses left out because the operator reports no service. */
  noService: z.array(z.string()).optional(),
  timetableEnded: z.boolean(),
  /** `down`: a live feed is set up but is not answering. */
  feed: z.enum(['none', 'live', 'simulated', 'down']),
});
export type ArrivalsAnswer = z.infer<typeof arrivalsAnswerSchema>;

export const BUS_STALE_AFTER_S = 90;
