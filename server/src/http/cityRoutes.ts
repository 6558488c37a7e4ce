import {
  beaconsAnswerSchema,
  cityInfoSchema,
  editionQuerySchema,
  facilitiesAnswerSchema,
  facilitiesQuerySchema,
  healthAnswerSchema,
  idParamsSchema,
  indoorMapSchema,
  nearbyAnswerSchema,
  nearbyQuerySchema,
  placeDetailSchema,
  positionQuerySchema,
  searchAnswerSchema,
  searchQuerySchema,
  surroundingsAnswerSchema,
  surroundingsQuerySchema,
  tileParamsSchema,
  type FacilitiesAnswer,
  type SurroundingsAnswer,
} from '@navmap/core';

import type {LiveCity} from '../serving/watchCity';
import {answers, type Api, NOT_RATE_LIMITED} from './api';
import {areaAnswers} from './areaAnswers';
import {found} from './errors';

/** An hour fresh, then a week in which the last viewed tiles still show offline. */
const TILE_CACHING = 'max-age=3600, stale-while-revalidate=604800';

export function addCityRoutes(api: Api, city: LiveCity) {
  const sendArea = areaAnswers(city);

  api.get(
    '/health',
    {
      config: NOT_RATE_LIMITED,
      schema: {
        summary: 'Whether the server is ready',
        response: answers({200: healthAnswerSchema}),
      },
    },
    () => ({
      status: city.databaseIsUp() ? ('ok' as const) : ('degraded' as const),
      cityVersion: city.current().version,
    }),
  );

  api.get(
    '/city',
    {
      schema: {
        summary: 'The city that is served',
        response: answers({200: cityInfoSchema}),
      },
    },
    () => city.current().info,
  );

  api.get(
    '/places',
    {
      schema: {
        summary: 'Search for places',
        querystring: searchQuerySchema,
        response: answers({200: searchAnswerSchema}),
      },
    },
    ({query}) => city.current().directory.search(query),
  );

  api.get(
    '/places/:id',
    {
      schema: {
        summary: 'A place, with its facilities and entrances',
        params: idParamsSchema,
        querystring: editionQuerySchema,
        response: answers({200: placeDetailSchema}),
      },
    },
    ({params, query}) =>
      found(city.current().directory.place(params.id, query.edition), 'place'),
  );

  api.get(
    '/nearby',
    {
      schema: {
        summary: 'Where a position is, and what is around it',
        querystring: nearbyQuerySchema,
        response: answers({200: nearbyAnswerSchema}),
      },
    },
    ({query}) => {
      const {locate, directory} = city.current();
      return {here: locate(query), ...directory.nearby(query)};
    },
  );

  api.get(
    '/facilities',
    {
      schema: {
        summary: 'Every facility in a box',
        querystring: facilitiesQuerySchema,
        response: answers({200: facilitiesAnswerSchema}),
      },
    },
    ({query: {bbox, edition}}, reply) =>
      sendArea(reply, (directory): FacilitiesAnswer => ({
        facilities: directory.facilities(bbox, edition),
      })),
  );

  api.get(
    '/surroundings',
    {
      schema: {
        summary: 'Every place and road crossing in a box',
        querystring: surroundingsQuerySchema,
        response: answers({200: surroundingsAnswerSchema}),
      },
    },
    ({query}, reply) =>
      sendArea(reply, (directory): SurroundingsAnswer =>
        directory.surroundings(query.bbox),
      ),
  );

  api.get(
    '/indoor/:id',
    {
      schema: {
        summary: "A building's floors",
        params: idParamsSchema,
        response: answers({200: indoorMapSchema}),
      },
    },
    ({params}) =>
      found(city.current().directory.indoorMap(params.id), 'indoor map'),
  );

  api.get(
    '/beacons',
    {
      schema: {
        summary: 'The beacons around a position',
        querystring: positionQuerySchema,
        response: answers({200: beaconsAnswerSchema}),
      },
    },
    ({query}) => ({beacons: city.current().directory.beacons(query)}),
  );

  api.get(
    '/basemap/:z/:x/:y',
    {
      config: NOT_RATE_LIMITED,
      schema: {
        summary: "A vector tile of the preview's map, or 204 where it is empty",
        params: tileParamsSchema,
      },
    },
    async ({params: {z, x, y}}, reply) => {
      const tile = await city.current().tile(z, x, y);
      return tile
        ? reply
            .header('cache-control', TILE_CACHING)
            .type('application/vnd.mapbox-vector-tile')
            .send(tile)
        : reply.code(204).send();
    },
  );
}
