import {z} from 'zod';

import {floorSchema, latLngSchema} from './common';

/** Present only where it is known to hold. Its absence says nothing. */
export const flagSchema = z.literal(true).optional();

/** -1 is left and 1 is right, in the direction of travel. */
export const sideSchema = z.literal([-1, 1]);
export type Side = z.infer<typeof sideSchema>;

/** 1 is up and -1 is down. */
export const riseSchema = z.literal([-1, 1]);

const wayAheadSchema = z.object({
  noun: z.enum([
    'path',
    'sidewalk',
    'road',
    'square',
    'corridor',
    'tunnel',
    'bridge',
    'ramp',
    'platform',
  ]),
  name: z.string().optional(),
  /** The name is that of the street beside a mere path. */
  alongside: flagSchema,
  /** The traveller was on this way before the step. */
  staying: flagSchema,
  /** For a way with no name: the next thing on the route that has one. */
  towards: z.string().optional(),
  /** Tactile paving leads along it. */
  tactile: flagSchema,
});
export type WayAhead = z.infer<typeof wayAheadSchema>;

/** From most help to least. `unknown` is a mapped crossing of no stated kind; at `unmapped` there is none. */
export const crossingKinds = [
  'sound',
  'signals',
  'zebra',
  'marked',
  'unknown',
  'unmarked',
  'unmapped',
] as const;
export type CrossingKind = (typeof crossingKinds)[number];

/** A crossing of several parts has the least kind among them, and only the aids that all of them have. */
const crossingSchema = z.object({
  /** Of the streets that are crossed. */
  names: z.array(z.string()),
  /** Absent where only tracks are crossed. */
  road: z.enum(['road', 'service road', 'driveway', 'cycle path']).optional(),
  kind: z.enum(crossingKinds),
  button: flagSchema,
  vibration: flagSchema,
  tactile: flagSchema,
  island: flagSchema,
  /** How many carriageways, where there are several. */
  parts: z.int().optional(),
  rails: z.enum(['tram', 'train']).optional(),
  cycleLane: flagSchema,
  /** One-way traffic comes from this hand; over several parts, in the first. */
  trafficFrom: sideSchema.optional(),
  /** The worse of its kerbs. `low` is flush or lowered. */
  kerb: z.enum(['low', 'raised', 'unknown']).optional(),
  kerbCm: z.number().optional(),
  /** The street that is being followed is crossed, to this side of it. */
  toSide: sideSchema.optional(),
  /** It lies straight ahead, and the step's turn is made on its far side. */
  beforeTurn: flagSchema,
  /** With either of those, the turn to make on the far kerb. */
  turnAfterDeg: z.number().optional(),
  /** The vertex of `path` by which it is behind the traveller. It is the step's own where the path runs down a street's middle. */
  endIndex: z.int(),
});
export type RouteCrossing = z.infer<typeof crossingSchema>;

const junctionSchema = z.object({
  /** Three arms are a `side_street` to someone who heads along the street that runs through, else a `t`. `complex` has five arms or more. */
  shape: z.enum(['side_street', 't', 'crossroads', 'complex']),
  signals: flagSchema,
  /** For a side street that is passed and not crossed: the hand on which it opens, and its name. */
  side: sideSchema.optional(),
  name: z.string().optional(),
});
export type Junction = z.infer<typeof junctionSchema>;

const climbSchema = z.object({
  /** `unknown`: the floor changes, and the map does not show how. */
  by: z.enum([
    'stairs',
    'step',
    'escalator',
    'moving walkway',
    'lift',
    'ramp',
    'unknown',
  ]),
  rise: riseSchema.optional(),
  stepCount: z.int().optional(),
  /** Where it leads. A half floor is a landing between two. */
  toFloor: z.number().optional(),
  /** It leads out to the street, which has no floor on the map. */
  toStreet: flagSchema,
  endIndex: z.int(),
});
export type Climb = z.infer<typeof climbSchema>;

/** Each is both a step's caution and a notice. */
export const dangersAndConditions = [
  'ford',
  'stepping_stones',
  'tide',
  'hazard',
  'ladder',
  'climbing',
  'key',
  'fee',
  'customers',
  'hours',
] as const;

const cautionSchema = z.object({
  kind: z.enum([
    'barrier',
    ...dangersAndConditions,
    'no_sidewalk',
    'platform',
    'pier',
    'tracks',
    'street',
  ]),
  /** A barrier's name in plain words, such as "chain", where its kind is known; or that of the `street` that may lie before the path. */
  name: z.string().optional(),
});
export type Caution = z.infer<typeof cautionSchema>;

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
export const routeStepSchema = latLngSchema.extend({
  kind: z.enum(stepKinds),
  /** A command with no distance and no full stop: "Bear left about 30 degrees onto Markt". */
  instruction: z.string(),
  /** For the moment itself: "Bear left". At a crossing, it is the whole cue at the kerb. */
  brief: z.string(),
  /** From this step to the next. */
  distanceM: z.number(),
  /** Right is positive. */
  turnAngleDeg: z.number().min(-180).max(180),
  /** The floor that the traveller is on once the step is done. */
  floor: floorSchema,
  /** The vertex of `path` at which the step happens. */
  pathIndex: z.int(),
  /** The way that is followed once the step is done. `arrive` has none. */
  onward: wayAheadSchema.optional(),
  /** The side of the street that is then walked. The traffic is on the other hand. */
  side: sideSchema.optional(),
  /** How far right the path steps, where it then carries on as before. */
  shiftM: z.number().optional(),
  crossing: crossingSchema.optional(),
  junction: junctionSchema.optional(),
  climb: climbSchema.optional(),
  cautions: z.array(cautionSchema).optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;
