import {z} from 'zod';

import {
  floorSchema,
  idSchema,
  latLngSchema,
  latSchema,
  lngLatSchema,
  lngSchema,
} from './common';
import {entranceSchema} from './records';
import {profileSchema} from './routeRequest';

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
