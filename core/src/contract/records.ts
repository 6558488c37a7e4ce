import type {FeatureCollection, Point, Polygon, MultiPolygon} from 'geojson';
import {z} from 'zod';

import {
  accessSchema,
  editionSchema,
  floorSchema,
  idSchema,
  latLngSchema,
} from './common';

export const facilityTypes = [
  'entrance',
  'toilet',
  'lift',
  'ramp',
  'parking',
  'tactile_path',
  'service_desk',
] as const;
export const facilityTypeSchema = z.enum(facilityTypes);
export type FacilityType = z.infer<typeof facilityTypeSchema>;

const accessFields = {
  access: accessSchema,
  /** True only when `access` is `yes`. */
  accessible: z.boolean(),
};

/** Left out where it would be false. */
const flag = z.literal(true).optional();

/** As OpenStreetMap writes them: `Mo-Fr 08:00-18:00; PH off`. */
const openingHoursSchema = z.string().optional();

export const opennessSchema = z.enum(['open', 'shut', 'unknown']);
export type Openness = z.infer<typeof opennessSchema>;

/** A house or a street is somewhere to go, and no part of Radar or the layers. */
export const isHouseOrStreet = ({category}: {category: string}) =>
  category === 'address' || category === 'street';

export const isStop = ({category}: {category: string}) =>
  category === 'bus_stop' || category === 'tram_stop';

export const placeSchema = latLngSchema.extend({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  /** A lower-case word such as `library` or `fast_food`; a stand-alone facility's type. */
  category: z.string(),
  buildingId: idSchema.nullable(),
  ...accessFields,
  accessibilityNote: z.string(),
  /** The place exists only to hold one facility, such as "Toilet on Markt". */
  standalone: z.boolean(),
  updatedAt: z.string(),
  /** Left out where the map gives none, or several. */
  floor: floorSchema.unwrap().optional(),
  /** One number, as it was mapped. */
  phone: z.string().optional(),
  openingHours: openingHoursSchema,
  /** Old, short and foreign names, and its brand. */
  otherNames: z.array(z.string()).optional(),
  /** Of a stop: where its buses or trams go. */
  towards: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

/** `open` is a doorway with no door in it. */
export const doorKinds = [
  'hinged',
  'swinging',
  'sliding',
  'folding',
  'revolving',
  'open',
] as const;
export type DoorKind = (typeof doorKinds)[number];

/** A door as one place sees it. Places that share a door each have a record with the same `id`. */
export const entranceSchema = latLngSchema.extend({
  id: idSchema,
  placeId: idSchema,
  name: z.string(),
  floor: floorSchema,
  ...accessFields,
  /** True only when known. */
  stepFree: z.boolean(),
  /** No door is mapped: this is a spot on the place's street side. */
  approximate: z.boolean(),
  /** The door is the building's, not the place's own. */
  shared: z.boolean(),
  note: z.string(),
  /** `access` is what the place is marked as. Nothing is known of the door itself. */
  fromPlace: flag,
  doorKind: z.enum(doorKinds).optional(),
  /** It opens by itself, or at the press of a button. */
  opens: z.enum(['automatic', 'button']).optional(),
  stepCount: z.int().min(0).optional(),
  houseNumber: z.string().optional(),
});
export type Entrance = z.infer<typeof entranceSchema>;

export const facilitySchema = latLngSchema.extend({
  id: idSchema,
  placeId: idSchema,
  type: facilityTypeSchema,
  floor: floorSchema,
  ...accessFields,
  note: z.string(),
  editions: z.array(editionSchema),
  /** Few have one. */
  name: z.string().optional(),
  /** Its own. Without them, its place's hold. */
  openingHours: openingHoursSchema,
  /** An entrance whose `access` is what its place is marked as. */
  fromPlace: flag,
  /** Its own spot is not mapped: a guessed door, or a toilet that is somewhere in its place. */
  approximate: flag,
  /** Every known way into its place is marked not accessible. */
  wayInNotAccessible: flag,
});
export type Facility = z.infer<typeof facilitySchema>;

/** Where a road can be crossed. */
export const roadCrossingSchema = latLngSchema.extend({
  id: idSchema,
  kind: z.enum(['sound', 'signals', 'zebra', 'marked', 'unknown', 'unmarked']),
  /** The street that is crossed. */
  street: z.string().optional(),
});
export type RoadCrossing = z.infer<typeof roadCrossingSchema>;

export const beaconSchema = latLngSchema.extend({
  /** `uuid:major:minor`, with the UUID in lower case. */
  id: idSchema,
  placeId: idSchema,
  floor: floorSchema,
  announceText: z.string(),
});
export type Beacon = z.infer<typeof beaconSchema>;

export type IndoorKind =
  | 'outline'
  | 'room'
  | 'corridor'
  | 'area'
  | 'stairs'
  | 'lift'
  | 'toilet'
  | 'door';
export type FloorPlan = FeatureCollection<
  Point | Polygon | MultiPolygon,
  {kind: IndoorKind; name: string}
>;

export const indoorMapSchema = z.object({
  buildingId: idSchema,
  floors: z.array(
    z.object({
      level: z.int(),
      name: z.string(),
      geojson: z.custom<FloorPlan>().meta({type: 'object'}),
    }),
  ),
});
export type IndoorMap = z.infer<typeof indoorMapSchema>;
