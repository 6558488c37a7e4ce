import {z} from 'zod';

import {LIMITS} from './limits';

export type {Bounds, LatLng, LngLat} from '../geometry/positions';

export const editions = ['blind', 'wheelchair'] as const;
export const editionSchema = z.enum(editions);
export type Edition = z.infer<typeof editionSchema>;

/** Wheelchair access. `unknown` is the usual state, and means neither yes nor no. */
export const accessStates = ['yes', 'limited', 'no', 'unknown'] as const;
export const accessSchema = z.enum(accessStates);
export type Access = z.infer<typeof accessSchema>;

/** Text that every database keeps as it is: no NUL, and no half of a surrogate pair. */
export const storableTextSchema = z
  .string()
  .refine(
    text => !/[\0\ud800-\udfff]/u.test(text),
    'Remove the characters that are not text',
  );

export const idSchema = storableTextSchema.min(1).max(120);
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

/** Floor 0 is the ground floor; null means that the data does not say. */
export const floorSchema = z
  .int()
  .min(LIMITS.lowestFloor)
  .max(LIMITS.highestFloor)
  .nullable();

export const latLngSchema = z.object({lat: latSchema, lng: lngSchema});

export const lngLatSchema = z.tuple([lngSchema, latSchema]);

/** West, south, east, north. */
export const boundsSchema = z.tuple([
  lngSchema,
  latSchema,
  lngSchema,
  latSchema,
]);

export const errorSchema = z.object({code: z.string(), message: z.string()});
export type ErrorBody = z.infer<typeof errorSchema>;
