import {z} from 'zod';

import {boundsSchema, floorSchema, idSchema, latLngSchema} from './common';
import {
  beaconSchema,
  entranceSchema,
  facilitySchema,
  opennessSchema,
  placeSchema,
  roadCrossingSchema,
} from './records';

export const cityInfoSchema = z.object({
  name: z.string(),
  bounds: boundsSchema,
  centre: latLngSchema,
  attribution: z.string(),
  /** Such as `Europe/Berlin`. */
  timeZone: z.string(),
  /** Such as `DE`. */
  country: z.string().nullable(),
});
export type CityInfo = z.infer<typeof cityInfoSchema>;

const foundPlaceSchema = placeSchema.extend({
  distanceM: z.number().optional(),
});

const searchResultSchema = foundPlaceSchema.extend({
  /** The place is listed for this facility, and `distanceM` is to it. */
  facility: facilitySchema.optional(),
});
export type FoundPlace = z.infer<typeof searchResultSchema>;

export const searchAnswerSchema = z.object({
  places: z.array(searchResultSchema),
  /** The text names a house that the map lacks. Its street is then the first of `places`. */
  missingHouse: z.object({street: z.string(), number: z.string()}).optional(),
});
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;

export const placeDetailSchema = placeSchema.extend({
  facilities: z.array(facilitySchema),
  entrances: z.array(entranceSchema),
  hasIndoorMap: z.boolean(),
  /** By `openingHours` and the city's clock, when this was asked. Left out with no hours. */
  openNow: opennessSchema.optional(),
});
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

/** A facility as the map and Radar need it: they name its place without loading it. */
const namedFacilitySchema = facilitySchema.extend({
  placeName: z.string(),
  placeCategory: z.string(),
  /** Its place exists only to hold it, and is named after it. */
  standalone: z.boolean(),
});
export type NamedFacility = z.infer<typeof namedFacilitySchema>;

export const facilitiesAnswerSchema = z.object({
  facilities: z.array(namedFacilitySchema),
});
export type FacilitiesAnswer = z.infer<typeof facilitiesAnswerSchema>;

/** A place as Radar tells it. It stands at its best door, or at its own spot if that door is the building's and far off. */
const surroundingPlaceSchema = placeSchema
  .pick({
    id: true,
    name: true,
    category: true,
    lat: true,
    lng: true,
    access: true,
    towards: true,
  })
  .extend({
    /** The place's own, and not its door's. */
    floor: floorSchema,
    entranceId: idSchema,
    /** That door is a guess. */
    approximate: z.boolean(),
  });
export type SurroundingPlace = z.infer<typeof surroundingPlaceSchema>;

export const surroundingsAnswerSchema = z.object({
  /** Without houses, streets and stand-alone facilities. */
  places: z.array(surroundingPlaceSchema),
  crossings: z.array(roadCrossingSchema),
});
export type SurroundingsAnswer = z.infer<typeof surroundingsAnswerSchema>;

export const nearbyAnswerSchema = z.object({
  here: z.object({
    /** The nearest address and street, or null where none is close enough to mean "here". */
    address: z.string().nullable(),
    street: z.string().nullable(),
    /** The closest point of that street. */
    streetPoint: latLngSchema.nullable(),
  }),
  /** Nearest first, without houses and streets. Stand-alone facilities are under `facilities` alone. */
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
