import {type FloorPlan, floorSchema} from '@navmap/core';
import {z} from 'zod';

import {InputError} from '../../InputError';
import {oneLine} from '../osm/notes';
import {BOTTOM_TO_TOP} from '../osm/recordRules';
import {isGarbled, type Row} from '../table/Row';
import {INDOOR} from './columns';
import {unguardText} from './spreadsheetCsv';
import {STAMP} from './stamp';

const MAX_NAME_LENGTH = 200;

/** One feature of an indoor floor. */
export interface Shape {
  buildingId: string;
  level: number;
  floorName?: string;
  file: string;
  stamp?: string;
  /** Undefined where the feature says that its whole floor is removed. */
  drawn?: FloorPlan['features'][number];
  fail(property: string, cause: string): never;
}

/** A height, which GIS programs may add, is dropped. */
const position = z
  .array(z.number('a coordinate must be a number'))
  .min(2)
  .transform(([lng, lat]) => [lng, lat]);
const ring = z
  .array(position)
  .min(4, 'a ring needs at least 4 positions')
  .refine(
    points => String(points[0]) === String(points.at(-1)),
    'a ring must end where it starts',
  );
const polygon = z.array(ring).min(1);
const geometrySchema = z.discriminatedUnion(
  'type',
  [
    z.object({type: z.literal('Point'), coordinates: position}),
    z.object({type: z.literal('Polygon'), coordinates: polygon}),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(polygon).min(1),
    }),
  ],
  'it must be a Point, Polygon or MultiPolygon',
);

const text = z
  .union([z.string(), z.number()], 'it must be text')
  .transform(value => oneLine(String(value)).normalize())
  .refine(value => !isGarbled(value), 'it is garbled. Save the file as UTF-8')
  .pipe(z.string().max(MAX_NAME_LENGTH));
const WHOLE_LEVEL = 'it must be one whole number, with 0 for the ground floor';

const featureSchema = z.object({
  properties: z.object({
    buildingId: text,
    level: z
      .union(
        [z.number(), z.string().regex(/^\s*-?\d+\s*$/, WHOLE_LEVEL)],
        WHOLE_LEVEL,
      )
      .transform(Number)
      .pipe(z.int(WHOLE_LEVEL))
      .pipe(floorSchema.unwrap()),
    floorName: text.nullish(),
    kind: text
      .transform(kind => kind.toLowerCase())
      .pipe(z.enum(BOTTOM_TO_TOP))
      .nullish(),
    name: text.nullish(),
    removed: z.boolean('it must be true or false').nullish(),
    [STAMP]: text.nullish(),
  }),
  geometry: geometrySchema.nullish(),
});

const features = z.array(
  z.looseObject({properties: z.looseObject({}).nullish()}),
);
const buildingId = z.unknown().optional();

/** Each form of file, as features that say their building and floor themselves. */
const documentSchema = z.union([
  z
    .object({features, buildingId})
    .transform(file =>
      file.features.map(one => inheriting(one, {buildingId: file.buildingId})),
    ),
  z.looseObject({type: z.literal('Feature')}).transform(one => [one]),
  // As `GET /indoor/{buildingId}` answers.
  z
    .object({
      buildingId,
      floors: z.array(z.looseObject({geojson: z.object({features})})),
    })
    .transform(map =>
      map.floors.flatMap(({level, name: floorName, geojson}) =>
        geojson.features.map(one =>
          inheriting(one, {buildingId: map.buildingId, level, floorName}),
        ),
      ),
    ),
]);

function inheriting(feature: {properties?: object | null}, from: object) {
  return {...feature, properties: {...from, ...feature.properties}};
}

type Fail = (where: string, cause: string) => never;

function shapeOf(feature: unknown, file: string, fail: Fail): Shape {
  const {data, error} = featureSchema.safeParse(feature, {reportInput: true});
  if (error) {
    const [{path, message, input}] = error.issues;
    const where = path[0] === 'properties' ? path.at(-1) : path[0];
    fail(
      String(where),
      input == null && path.length <= 2 ? 'it needs a value.' : `${message}.`,
    );
  }
  const {geometry, properties} = data;
  const {level, floorName, kind, name, removed} = properties;
  const shape = {
    buildingId: properties.buildingId,
    level,
    floorName: floorName || undefined,
    file,
    stamp: properties[STAMP] ?? undefined,
    fail,
  };
  if (removed) {
    return shape;
  }
  if (!geometry) {
    fail('geometry', 'it needs a value.');
  }
  return {
    ...shape,
    drawn: {
      type: 'Feature',
      properties: {
        kind: kind ?? (geometry.type === 'Point' ? 'door' : 'room'),
        name: name ?? '',
      },
      geometry,
    },
  };
}

/** `source` says where in the file the text is from, in the words of an error. */
export function shapesIn(json: string, file: string, source = file): Shape[] {
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch (error) {
    throw new InputError(
      `${source}: It is not JSON (${oneLine((error as Error).message)}).`,
    );
  }
  const {data} = documentSchema.safeParse(document);
  if (!data) {
    throw new InputError(`${source}: It is not a GeoJSON FeatureCollection.`);
  }
  return data.map((feature, index) =>
    shapeOf(feature, file, (where, cause) => {
      throw new InputError(
        `${source}, feature ${index + 1}, ${where}: ${cause}`,
      );
    }),
  );
}

export const shapesInRow = (row: Row) =>
  shapesIn(
    unguardText(row.required(INDOOR.column)),
    row.header.file,
    `${row.header.file}, row ${row.number}, column ${INDOOR.column}`,
  );
