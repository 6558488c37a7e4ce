import {
  arrivalsAnswerSchema,
  busStopsAnswerSchema,
  positionQuerySchema,
  routeRefusalSchema,
  routeRequestSchema,
  routeSchema,
  stopParamsSchema,
} from '@navmap/core';

import type {LiveCity} from '../serving/watchCity';
import {answers, type Api} from './api';
import {found} from './errors';

export function addTravelRoutes(api: Api, city: LiveCity) {
  api.post(
    '/routes',
    {
      schema: {
        summary: 'A route to an entrance, or why there is none',
        body: routeRequestSchema,
        response: answers({200: routeSchema, 422: routeRefusalSchema}),
      },
    },
    ({body}, reply) => {
      const answer = found(city.current().router.route(body), 'entrance');
      reply.code('code' in answer ? 422 : 200);
      return answer;
    },
  );

  api.get(
    '/bus/stops',
    {
      schema: {
        summary: 'The bus stops around a position',
        querystring: positionQuerySchema,
        response: answers({200: busStopsAnswerSchema}),
      },
    },
    ({query}) => city.current().buses.stopsNear(query),
  );

  api.get(
    '/bus/stops/:id/arrivals',
    {
      schema: {
        summary: 'The next buses at a stop',
        params: stopParamsSchema,
        response: answers({200: arrivalsAnswerSchema}),
      },
    },
    ({params}) => found(city.current().buses.arrivals(params.id), 'bus stop'),
  );
}
