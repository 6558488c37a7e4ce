import {z} from 'zod';

import {errorSchema, floorSchema, idSchema, latLngSchema} from './common';
import {entranceSchema, facilitySchema, placeSchema} from './records';

export const profileSchema = z.enum(['walk_blind', 'wheelchair']);
export type Profile = z.infer<typeof profileSchema>;

/** What a request may ask for, from the strictest limit to the loosest. */
export const NEED_RANGES = {
  maxKerbCm: {min: 0, max: 15},
  maxSlopePercent: {min: 1, max: 20},
  minWidthCm: {min: 50, max: 200},
} as const;
export const MOST_AVOIDED_SPOTS = 20;

const within = ({min, max}: {min: number; max: number}) =>
  z.number().min(min).max(max);

export const needsSchema = z.object({
  maxKerbCm: within(NEED_RANGES.maxKerbCm),
  maxSlopePercent: within(NEED_RANGES.maxSlopePercent),
  minWidthCm: within(NEED_RANGES.minWidthCm),
  /** Cobbles are taken only where the way round is very much longer. */
  avoidCobbles: z.boolean(),
  /** No stairs and no escalator. A wheelchair route never has any. */
  avoidStairs: z.boolean(),
});
export type Needs = z.infer<typeof needsSchema>;

/** For what a wheelchair request leaves out. A blind request has only the limits that it gives. */
export const WHEELCHAIR_NEEDS: Needs = {
  maxKerbCm: 3,
  maxSlopePercent: 8.3,
  minWidthCm: 90,
  avoidCobbles: false,
  avoidStairs: true,
};

export const spotSchema = latLngSchema.extend({floor: floorSchema.optional()});
export type Spot = z.infer<typeof spotSchema>;

export const lesserHazards = ['cobbles', 'rough', 'slopes', 'kerbs'] as const;
export type LesserHazard = (typeof lesserHazards)[number];

export const routeRequestSchema = z
  .object({
    origin: spotSchema.extend({
      /** The bearing from the street's middle to the traveller's side of it. It overrules the position. */
      sideBearingDeg: z.number().min(0).max(360).optional(),
    }),
    entranceId: idSchema.optional(),
    /** Which place is meant, where several share the door. By itself: that place's best door that can be reached. */
    placeId: idSchema.optional(),
    facilityId: idSchema.optional(),
    /** The nearest by route that the traveller can use, and that is not known to be shut. */
    nearest: z.literal('toilet').optional(),
    profile: profileSchema,
    needs: needsSchema.partial().optional(),
    /** Without a floor, a spot is avoided on every floor. */
    avoid: z.array(spotSchema).max(MOST_AVOIDED_SPOTS).optional(),
    /** A step-free route up to a door that is itself not accessible. */
    anyway: z.boolean().optional(),
    /** Goes up to a third further to have less of this. */
    lessOf: z.enum(lesserHazards).optional(),
  })
  .refine(
    ({entranceId, facilityId, nearest, placeId}) =>
      [entranceId, facilityId, nearest].filter(Boolean).length === 1 ||
      (placeId !== undefined && !entranceId && !facilityId && !nearest),
    {
      path: ['entranceId'],
      message: 'Give one of entranceId, facilityId and nearest, or a placeId',
    },
  );
export type RouteRequest = z.infer<typeof routeRequestSchema>;

/** In centimetres or percent. `found` is null where the map gives no figure, as for a kerb that is just "raised". */
const limitSchema = z.object({
  kind: z.enum(['kerb', 'slope', 'width']),
  found: z.number().nullable(),
  limit: z.number(),
});

/** What stands in the way, where that is known. */
const causeSchema = z.discriminatedUnion('kind', [
  /** The door or the facility is itself marked not accessible. `anyway` leads up to it. */
  z.object({kind: z.literal('door')}),
  /** It is the start that is cut off. `nearestPath` is the closest point from which there is a route. */
  z.object({
    kind: z.literal('start'),
    nearestPath: latLngSchema
      .extend({name: z.string(), distanceM: z.number(), floor: floorSchema})
      .nullable(),
    limit: limitSchema.optional(),
  }),
  limitSchema,
  /** `avoided`: one of the request's spots. `closed`: by the team. `shut`: at this hour. */
  z.object({kind: z.enum(['stairs', 'avoided', 'closed', 'shut'])}),
]);
export type RefusalCause = z.infer<typeof causeSchema>;

const offers = {
  cause: causeSchema.optional(),
  otherEntrances: z.array(entranceSchema),
  /** Another building's accessible door; or, for a facility, the nearest of its type. */
  alternative: z
    .object({
      place: placeSchema,
      entrance: entranceSchema,
      facility: facilitySchema.optional(),
    })
    .nullable(),
};

/** Why there is no route. All that it offers can be reached. */
export const routeRefusalSchema = z.discriminatedUnion('code', [
  errorSchema.extend({
    code: z.literal('no_step_free_route'),
    ...offers,
    /** The same request with `anyway` has a route. */
    canGoAnyway: z.boolean(),
  }),
  errorSchema.extend({code: z.literal('no_mapped_path'), ...offers}),
  errorSchema.extend({
    code: z.enum([
      'outside_city',
      'far_from_path',
      'route_too_long',
      'none_nearby',
    ]),
  }),
]);
export type RouteRefusal = z.infer<typeof routeRefusalSchema>;
