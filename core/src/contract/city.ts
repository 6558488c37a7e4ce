import {z} from 'zod';

import {boundsSchema, latLngSchema} from './common';
import {
  beaconSchema,
  entranceSchema,
  facilitySchema,
  placeSchema,
} from './records';

export const cityInfoSchema = z.object({
  name: z.string(),
  bounds: boundsSchema,
  centre: latLngSchema,
  attribution: z.string(),
});
export type CityInfo = z.infer<typeof cityInfoSchema>;

const foundPlaceSchema = placeSchema.extend({
  distanceM: z.number().optional(),
});

export const searchAnswerSchema = z.object({places: z.array(foundPlaceSchema)});
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;

export const placeDetailSchema = placeSchema.extend({
  facilities: z.array(facilitySchema),
  entrances: z.array(entranceSchema),
  hasIndoorMap: z.boolean(),
});
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

/** A facility as the map and Radar need it: they name its place without loading it. */
const namedFacilitySchema = facilitySchema.extend({
  placeName: z.string(),
});
export type NamedFacility = z.infer<typeof namedFacilitySchema>;

export const facilitiesAnswerSchema = z.object({
  facilities: z.array(namedFacilitySchema),
});
export type FacilitiesAnswer = z.infer<typeof facilitiesAnswerSchema>;

export const nearbyAnswerSchema = z.object({
  here: z.object({
    /** The nearest address and street, or null where none is close enough to mean "here". */
    address: z.string().nullable(),
    street: z.string().nullable(),
    /** The closest point of that street. */
    streetPoint: latLngSchema.nullable(),
  }),
  /** Nearest first. Stand-alone facilities are under `facilities` alone. */
  places: z.array(foundPlaceSchema),
  facilities: z.array(namedFacilitySchema),
  /** Farther places were left out. Facilities are never cut. */
  truncated: z.boolean(),
});
export type NearbyAnswer = z.infer<typeof nearbyAnswerSchema>;

export const beaconsAnswerSchema = z.object({beacons: z.array(beaconSchema)});
export type BeaconsAnswer = z.infer<typeof beaconsAnswerSchema>;

export const healthAnswerSchema = z.object({
  /** `degraded`: the map and routes work, but accounts and feedback have no database. */
  status: z.enum(['ok', 'degraded']),
  /** Goes up with each import. */
  cityVersion: z.int(),
});
