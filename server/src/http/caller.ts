import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';

import {sha256} from '../accounts/hash';
import {HOUR_MS, type Quota} from '../accounts/quota';
import {signInNeeded} from '../accounts/sessions';
import type {Services} from './api';

/** Marks a call that needs a token, in the OpenAPI document. */
export const security = [{session: []}];

export const tokenIn = ({headers}: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

export function requiredToken(request: FastifyRequest): string {
  const token = tokenIn(request);
  if (!token) {
    throw signInNeeded();
  }
  return token;
}

export function hourlyQuotas(
  {settings}: Services,
  {ip = ''}: FastifyRequest,
  what: string,
  allowed: number,
): Quota[] {
  const name = `${what} from ${sha256(normalizeIP(ip))}`;
  return settings.rateLimit === 0 ? [] : [{name, allowed, periodMs: HOUR_MS}];
}
