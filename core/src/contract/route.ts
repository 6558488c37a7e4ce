import {z} from 'zod';

import {
  errorSchema,
  floorSchema,
  idSchema,
  latLngSchema,
  latSchema,
  lngLatSchema,
  lngSchema,
} from './common';
import {entranceSchema, placeSchema} from './records';

export const profileSchema = z.enum(['walk_blind', 'wheelchair']);
export type Profile = z.infer<typeof profileSchema>;

export const routeRequestSchema = z.object({
  origin: latLngSchema.extend({floor: floorSchema.optional()}),
  entranceId: idSchema,
  /** Which place is meant, where several share the door. */
  placeId: idSchema.optional(),
  profile: profileSchema,
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

const stepKinds = [
  'depart',
  'start_caution',
  'turn',
  'crossing',
  'stairs',
  'escalator',
  'lift',
  'caution',
  'unmapped',
  'arrive',
] as const;
export type StepKind = (typeof stepKinds)[number];

/** What to do at one point of the path. The first step is `depart` and the last `arrive`. */
const routeStepSchema = latLngSchema.extend({
  kind: z.enum(stepKinds),
  /** A command with no distance and no full stop: "Bear left about 30 degrees onto Markt". */
  instruction: z.string(),
  /** The same in a few words, for the moment itself: "Bear left". */
  brief: z.string(),
  /** From this step to the next. */
  distanceM: z.number(),
  /** Right is positive. */
  turnAngleDeg: z.number().min(-180).max(180),
  /** The floor that the traveller is on once the step is done. */
  floor: floorSchema,
  /** The vertex of `path` at which the step happens. */
  pathIndex: z.int(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeSchema = z.object({
  id: z.string(),
  originLat: latSchema,
  originLng: lngSchema,
  entranceId: idSchema,
  entrance: entranceSchema,
  placeName: z.string(),
  profile: profileSchema,
  distanceM: z.number(),
  durationS: z.number(),
  steps: z.array(routeStepSchema),
  /** From where the traveller joins the network, to the door. */
  path: z.array(lngLatSchema),
  notices: z.array(z.string()),
});
export type Route = z.infer<typeof routeSchema>;

/** Why there is no route. Every door that it offers can be reached. */
export const routeRefusalSchema = z.discriminatedUnion('code', [
  errorSchema.extend({
    code: z.literal('no_step_free_route'),
    otherEntrances: z.array(entranceSchema),
    alternative: z
      .object({place: placeSchema, entrance: entranceSchema})
      .nullable(),
  }),
  errorSchema.extend({
    code: z.literal('no_mapped_path'),
    otherEntrances: z.array(entranceSchema),
  }),
  errorSchema.extend({
    code: z.enum(['outside_city', 'far_from_path', 'route_too_long']),
  }),
]);
export type RouteRefusal = z.infer<typeof routeRefusalSchema>;
