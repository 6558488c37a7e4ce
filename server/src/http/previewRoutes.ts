import {existsSync} from 'node:fs';
import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';

import {Refusal} from '../Refusal';
import {type Api, NOT_RATE_LIMITED} from './api';

const HIDDEN = {config: NOT_RATE_LIMITED, schema: {hide: true}};

/** The preview loads nothing from elsewhere. React Native for Web writes styles inline, and MapLibre draws from blobs. */
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** The preview has `/` and `/assets/` alone, so it cannot collide with the API. */
export async function addPreviewRoutes(api: Api, previewDir: string) {
  const root = path.resolve(previewDir);
  await api.register(fastifyStatic, {serve: false});
  await api.register(helmet, {
    contentSecurityPolicy: {useDefaults: false, directives: CONTENT_POLICY},
    frameguard: {action: 'deny'},
    // TLS is the proxy's to promise.
    hsts: false,
  });

  api.get('/', HIDDEN, (_request, reply) => {
    if (!existsSync(path.join(root, 'index.html'))) {
      throw new Refusal(
        404,
        'no_preview',
        'The preview has not been built. The API is described at /openapi.json.',
      );
    }
    // npm gives every packed file one date, so neither check would notice an update.
    return reply.sendFile('index.html', root, {
      etag: false,
      lastModified: false,
    });
  });

  api.get<{Params: {'*': string}}>('/assets/*', HIDDEN, ({params}, reply) =>
    reply.sendFile(params['*'], path.join(root, 'assets')),
  );
}
