import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {LIMITS} from '@navmap/core';
import Fastify, {type FastifyServerOptions} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import {version} from '../../../package.json';
import {Refusal} from '../Refusal';
import {addFeedbackRoute, addSignInRoutes} from './accountRoutes';
import type {Api, Services} from './api';
import {addCityRoutes} from './cityRoutes';
import {errorHandler, found, refuseUnreadable} from './errors';
import {addFavouriteRoutes} from './favouriteRoutes';
import {addPreviewRoutes} from './previewRoutes';
import {addTravelRoutes} from './travelRoutes';

/** Fastify types its factories by Ajv's shapes, although it takes any compiler. */
type CompilersFactory =
  Required<FastifyServerOptions>['schemaController']['compilersFactory'];

const SLOW_REQUEST_MS = 15_000;
const CLIENTS_REMEMBERED = 100_000;
/** Above any id, so that one that is too long is told so, and not merely not found. */
const LONGEST_PATH_PART = 4096;

async function limitRate(api: Api, {settings, log}: Services) {
  await api.register(rateLimit, {
    max: settings.rateLimit,
    timeWindow: 60_000,
    cache: CLIENTS_REMEMBERED,
    errorResponseBuilder: (_request, {max, after}) =>
      new Refusal(
        429,
        'too_many_requests',
        `The limit is ${max} requests a minute. Try again in ${after}.`,
      ),
  });
  let hasWarned = settings.trustedProxies.length > 0;
  api.addHook('onRequest', ({headers}, _reply, done) => {
    if (!hasWarned && headers['x-forwarded-for']) {
      hasWarned = true;
      log(
        'A request seems to have come through a proxy. Set NAVMAP_TRUST_PROXY, or all its clients share one rate limit.',
      );
    }
    done();
  });
}

/** Many clients name a content type on every call, even on a DELETE that has no body. */
function readJsonBodies(api: Api) {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parse(request, body, done),
  );
}

export async function buildApi(
  services: Services,
  {
    previewDir,
    slowRequestMs = SLOW_REQUEST_MS,
  }: {previewDir: string; slowRequestMs?: number},
): Promise<Api> {
  const {settings, log} = services;
  const api = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: slowRequestMs,
    http: {
      // Node goes by the longer of its two limits, and looks only every 30 s unless it is told otherwise.
      headersTimeout: slowRequestMs,
      connectionsCheckingInterval: Math.ceil(slowRequestMs / 30),
    },
    routerOptions: {maxParamLength: LONGEST_PATH_PART},
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: errorHandler(log),
    clientErrorHandler: refuseUnreadable,
    return503OnClosing: false,
    // Given here, so that Fastify does not load compilers of its own.
    schemaController: {
      compilersFactory: {
        buildValidator: () => validatorCompiler,
        // The compiler and the tests hold answers to the contract. Checking each again would cost more than making it.
        buildSerializer: () => () => JSON.stringify,
      } as unknown as CompilersFactory,
    },
  }).withTypeProvider<ZodTypeProvider>();

  api.setErrorHandler(errorHandler(log));
  api.setNotFoundHandler(() => found(null, 'call'));
  readJsonBodies(api);
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-content-type-options', 'nosniff');
    // Otherwise a connection that was busy at shut-down would be kept alive, and hold it up.
    if (!api.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });
  if (settings.rateLimit > 0) {
    await limitRate(api, services);
  }

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'navmap', version},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', {schema: {hide: true}}, () => api.swagger());
  addCityRoutes(api, services.city);
  addTravelRoutes(api, services.city);
  addSignInRoutes(api, services);
  addFavouriteRoutes(api, services);
  addFeedbackRoute(api, services);
  // In a scope of its own, so that its headers cost the API's calls nothing.
  await api.register(preview => addPreviewRoutes(preview as Api, previewDir));
  return api;
}
