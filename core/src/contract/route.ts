import {z} from 'zod';

import {
  floorSchema,
  idSchema,
  latSchema,
  lngLatSchema,
  lngSchema,
} from './common';
import {entranceSchema, facilitySchema} from './records';
import {profileSchema} from './routeRequest';
import {
  dangersAndConditions,
  flagSchema,
  riseSchema,
  routeStepSchema,
  sideSchema,
} from './routeStep';

export * from './routeStep';

export const hazardKinds = [
  'cobbles',
  'rough',
  'slope',
  'kerb',
  'narrow',
  'limited',
  'no_sidewalk',
  'platform',
] as const;
export type HazardKind = (typeof hazardKinds)[number];

/** Something underfoot, with short gaps in it closed. A kerb has no length. */
const hazardSchema = z.object({
  kind: z.enum(hazardKinds),
  /** The vertices of `path` at which it begins and ends. */
  fromIndex: z.int(),
  toIndex: z.int(),
  /** How far along the route it begins. */
  atM: z.number(),
  lengthM: z.number(),
  /** Of a slope. Each is absent where the map does not give it. */
  rise: riseSchema.optional(),
  percent: z.number().optional(),
  /** A kerb's height, or a narrow stretch's width. */
  cm: z.number().optional(),
  /** A kerb that is known to be raised, by however much. */
  raised: flagSchema,
  /** A step tells of it, so it need not be spoken again. */
  inStep: flagSchema,
});
export type Hazard = z.infer<typeof hazardSchema>;

const noticeKinds = [
  'no_stairs',
  'stairs',
  'escalators',
  'lifts',
  'floor_change',
  'crossings',
  'unaided_crossings',
  'possible_crossings',
  'rail_crossings',
  'unknown_kerb_crossings',
  'unknown_kerbs',
  'raised_kerbs',
  'slope',
  'unknown_slope',
  'slopes_not_mapped',
  'cobbles',
  'rough',
  'narrow',
  'limited',
  'no_sidewalk',
  'unknown_sidewalk',
  'platform',
  'barriers',
  'unknown_barriers',
  ...dangersAndConditions,
  'indoors',
  'private',
  'start_door',
  'start_building',
  'start_gap',
  'start_floor',
  'unmapped_end',
  'guessed_door',
  'door_limited',
  'door_no',
  'door_unknown',
  'remainder',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

const noticeSchema = z.object({
  kind: z.enum(noticeKinds),
  /** `good` reassures, `info` describes, and `warning` may stop or endanger the traveller. */
  severity: z.enum(['good', 'info', 'warning']),
  count: z.int().optional(),
  /** How many of the crossings are known to have sound. */
  withSound: z.int().optional(),
  metres: z.number().optional(),
  percent: z.number().optional(),
  cm: z.number().optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

const startSchema = z.object({
  /** From a building or its yard, the path begins outside its `door`; or outside the `building`, where the map has no door of it. */
  from: z.enum(['path', 'door', 'building']),
  /** From the origin to the path's first vertex, by way of that door. */
  gapM: z.number(),
  /** The side of the street that the route sets off on. */
  side: sideSchema.optional(),
});
export type RouteStart = z.infer<typeof startSchema>;

/** The door itself is the route's `entrance`, whose `approximate` marks a guess. */
const destinationSchema = z.object({
  /** Where one was asked for. The path reaches it unless there is a `remainder`. */
  facility: facilitySchema.optional(),
  /** What is left from the path's end to the facility; or, with none, to a place on another floor. */
  remainder: z
    .object({
      inside: flagSchema,
      floor: z.int().optional(),
      metres: z.number().optional(),
    })
    .optional(),
  /** The path ends at a stop, a street or the facility itself, for which `entrance` stands. */
  noDoor: flagSchema,
  /** The length of the straight, unmapped stretch that ends the path. */
  unmappedM: z.number().optional(),
  /** For a wheelchair, where the door is known to be less than accessible. */
  doorAccess: z.enum(['limited', 'no']).optional(),
  /** The hand on which the door lies, from the last mapped way. */
  hand: sideSchema.optional(),
  /** The street from which the door is reached, and its side in the direction of travel. */
  street: z.string().optional(),
  side: sideSchema.optional(),
  /** The door is drawn in a street's middle. */
  sideUnknown: flagSchema,
  /** The places on each hand of someone who faces the door. */
  leftNeighbour: z.string().optional(),
  rightNeighbour: z.string().optional(),
});
export type RouteDestination = z.infer<typeof destinationSchema>;

export const routeSchema = z.object({
  id: z.string(),
  originLat: latSchema,
  originLng: lngSchema,
  entranceId: idSchema,
  entrance: entranceSchema,
  placeId: idSchema,
  placeName: z.string(),
  profile: profileSchema,
  distanceM: z.number(),
  durationS: z.number(),
  start: startSchema,
  destination: destinationSchema,
  steps: z.array(routeStepSchema),
  /** From where the traveller joins the network, to the door. It is not shifted to a side of the street. */
  path: z.array(lngLatSchema),
  /** The floor of each vertex of `path`; the street is 0. A lift's spot stands in the path twice, once for each end. */
  pathFloors: z.array(floorSchema),
  /** In the order in which they begin. */
  hazards: z.array(hazardSchema),
  notices: z.array(z.string()),
  /** The same notices as data, in the same order. */
  noticeFacts: z.array(noticeSchema),
});
export type Route = z.infer<typeof routeSchema>;
