import {z} from 'zod';

import {METRES_PER_DEGREE, metresPerDegreeLng} from '../geometry/sphere';
import {
  accessSchema,
  type Bounds,
  boundsSchema,
  editionSchema,
  idSchema,
  latSchema,
  lngSchema,
} from './common';
import {LIMITS} from './limits';

const DEFAULT_NEARBY_RADIUS_M = 200;
const DECIMAL = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

// Not `z.coerce`, which reads an empty `lat=` as 0: a place in the Atlantic.
const decimalText = z
  .string('Give one number')
  .regex(DECIMAL, 'Give one number')
  .transform(Number);

export const editionQuerySchema = z.object({edition: editionSchema.optional()});

export const positionQuerySchema = z.object({
  lat: decimalText.pipe(latSchema),
  lng: decimalText.pipe(lngSchema),
});

export const searchQuerySchema = editionQuerySchema
  .extend(positionQuerySchema.partial().shape)
  .extend({
    q: z
      .string()
      .max(
        LIMITS.searchTextLength,
        `Use at most ${LIMITS.searchTextLength} characters`,
      )
      .optional(),
    category: z
      .string()
      .max(60)
      .optional()
      .describe('A facility type, a place category, or `place`'),
    access: z
      .string('Give a list such as yes,limited')
      .describe('Only places with one of these, such as `yes,limited`')
      .transform(text => text.split(','))
      .pipe(z.array(accessSchema))
      .optional(),
  })
  .refine(
    ({lat, lng}) => (lat === undefined) === (lng === undefined),
    'Give both lat and lng, or neither',
  );
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const nearbyQuerySchema = editionQuerySchema
  .extend(positionQuerySchema.shape)
  .extend({
    radius: decimalText
      .pipe(
        z
          .number()
          .positive()
          .max(LIMITS.nearbyRadiusM, `Use at most ${LIMITS.nearbyRadiusM} m`),
      )
      .default(DEFAULT_NEARBY_RADIUS_M),
  });
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

function longerSideM([west, south, east, north]: Bounds): number {
  return Math.max(
    (north - south) * METRES_PER_DEGREE,
    (east - west) * metresPerDegreeLng((south + north) / 2),
  );
}

const boxSchema = (longestSideM: number) =>
  z
    .string('Give west,south,east,north')
    .describe('west,south,east,north')
    .transform(text => text.split(','))
    .pipe(z.array(decimalText).length(4, 'Give west,south,east,north'))
    .pipe(boundsSchema)
    .refine(
      ([west, south, east, north]) => west <= east && south <= north,
      'Give west,south,east,north, in that order',
    )
    .refine(
      box => longerSideM(box) <= longestSideM,
      `Ask for at most ${longestSideM / 1000} km a side`,
    );

export const facilitiesQuerySchema = editionQuerySchema.extend({
  bbox: boxSchema(LIMITS.facilitiesBoxSideM),
});

export const surroundingsQuerySchema = z.object({
  bbox: boxSchema(LIMITS.surroundingsBoxSideM),
});

export const idParamsSchema = z.object({id: idSchema});

/** Stop ids are the transit agency's own. */
export const stopParamsSchema = z.object({id: z.string().max(255)});

const tileIndex = decimalText.pipe(z.int().min(0));
export const tileParamsSchema = z
  .object({z: tileIndex, x: tileIndex, y: tileIndex})
  .refine(
    tile => tile.z <= 24 && Math.max(tile.x, tile.y) < 2 ** tile.z,
    'There is no such tile',
  );
