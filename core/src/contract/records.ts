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
const facilityTypeSchema = z.enum(facilityTypes);
export type FacilityType = z.infer<typeof facilityTypeSchema>;

const accessFields = {
  access: accessSchema,
  /** True only when `access` is `yes`. */
  accessible: z.boolean(),
};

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
});
export type Place = z.infer<typeof placeSchema>;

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
});
export type Facility = z.infer<typeof facilitySchema>;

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
