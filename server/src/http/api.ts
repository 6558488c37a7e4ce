import type {IncomingMessage, Server, ServerResponse} from 'node:http';

import {errorSchema} from '@navmap/core';
import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import type {LiveCity} from '../serving/watchCity';
import type {Log} from '../log';
import type {Settings} from '../settings';
import type {Database} from '../store/database';

export interface Services {
  settings: Settings;
  database: Database;
  city: LiveCity;
  log: Log;
  /** Writes to the console of whoever started the server. */
  print(line: string): void;
}

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A call's answers by status. Any other status carries an error. */
export const answers = <T extends Record<number, z.ZodType>>(byStatus: T) =>
  ({...byStatus, default: errorSchema}) as T;

export const NO_CONTENT = answers({204: z.undefined().describe('Done')});

/** For the preview's own files and tiles, and for a load balancer's checks. */
export const NOT_RATE_LIMITED = {rateLimit: false} as const;
